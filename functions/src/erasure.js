import { FieldValue } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/constants/time';

import {
	auth,
	connectionCodes,
	disableAccount,
	erasureRequests,
	firestore,
	pharmacyLinks,
	users,
} from './firebase';
import { revokeSharing, runSharingTransaction } from './sharing/state';

/** The rules accept an ID token until it expires, so an earlier erasure could be written over. */
const ID_TOKEN_LIFETIME_MS = HOUR_MS;

/** Stops all sharing, queues the erasure of `userId` and disables the account. Safe to repeat. */
export async function queueErasure(userId, now) {
	await runSharingTransaction(userId, (transaction, state) => {
		if (state.isDeletionRequested) return;
		revokeSharing(transaction, state, now);
		transaction.set(
			users.doc(userId),
			{ deletionRequestedAt: now, syncedAt: FieldValue.serverTimestamp() },
			{ merge: true },
		);
		transaction.set(erasureRequests.doc(userId), { requestedAt: now });
	});
	await disableAccount(userId);
}

/** Deletes the request last, so that the next run repeats an erasure that failed at any step. */
async function eraseAccount(userId, now) {
	const { users: accounts } = await auth.getUsers([{ uid: userId }]);
	const [account] = accounts;
	if (account && !account.disabled) {
		// `queueErasure` failed after its commit, so the account can still hold a valid ID token.
		await disableAccount(userId);
		await erasureRequests.doc(userId).update({ requestedAt: now });
		return;
	}

	await firestore.recursiveDelete(users.doc(userId));
	for (const collection of [connectionCodes, pharmacyLinks]) {
		const { docs } = await collection.where('userId', '==', userId).get();
		await Promise.all(docs.map(({ ref }) => ref.delete()));
	}
	if (account) await auth.deleteUser(userId);
	await erasureRequests.doc(userId).delete();
}

/**
 * Erases every account whose request is older than one hour at `now`. One failure does not stop
 * the other accounts; the failures are thrown together at the end.
 */
export async function processErasureQueue(now) {
	const cutoff = new Date(now.getTime() - ID_TOKEN_LIFETIME_MS);
	const { docs: requests } = await erasureRequests.where('requestedAt', '<', cutoff).get();
	const errors = [];
	for (const request of requests) {
		await eraseAccount(request.id, now).catch((error) => errors.push(error));
	}
	if (errors.length > 0) {
		throw new AggregateError(errors, `${errors.length} of ${requests.length} erasures failed.`);
	}
}
