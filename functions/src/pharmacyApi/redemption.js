import {
	connectionCodes,
	firestore,
	pharmacies,
	pharmacyLinks,
	toRecord,
	TRANSACTION_OPTIONS,
} from '../firebase';
import { readRateLimit } from '../rateLimit';
import { runSharingTransaction } from '../sharing/state';
import { ProblemError } from './problems';

/** Every unusable code fails alike, so a response never tells whether the code once existed. */
function createInvalidCodeProblem() {
	return new ProblemError('invalidCode', 'The code is unknown or no longer valid.');
}

/** Returns the user id of `code`. If it is not valid at `now`, counts a failure and returns `null`. */
function findCodeOwner(pharmacyId, code, now) {
	const pharmacyReference = pharmacies.doc(pharmacyId);
	return firestore.runTransaction(async (transaction) => {
		const rateLimit = await readRateLimit(transaction, pharmacyReference, 'failedRedemption', now);
		if (rateLimit.isExceeded) {
			const { retryAfterSeconds } = rateLimit;
			const detail = `Too many failed redemptions. Retry in ${retryAfterSeconds} seconds.`;
			throw new ProblemError('rateLimited', detail, { retryAfterSeconds });
		}

		const { userId, status, expiresAt } = toRecord(
			await transaction.get(connectionCodes.doc(code)),
		);
		if (status === 'pending' && expiresAt > now.getTime()) return userId;
		// Throwing here would roll the counter back.
		rateLimit.recordAttempt();
		return null;
	}, TRANSACTION_OPTIONS);
}

/** Marks the code as used and creates its link. */
export async function redeemCode({ pharmacyId, body: { code, customerId }, now }) {
	const userId = await findCodeOwner(pharmacyId, code, now);
	if (!userId) throw createInvalidCodeProblem();

	const linkReference = pharmacyLinks.doc();
	return runSharingTransaction(userId, (transaction, state) => {
		// A concurrent request may have used, replaced or revoked the code.
		const isPending = state.pendingCodes.some(({ id }) => id === code);
		// The SDK also retries a commit that was applied but whose response was lost.
		const isRetry = state.activeLinks.some(({ id }) => id === linkReference.id);
		if (!isPending && !isRetry) throw createInvalidCodeProblem();

		const [consent] = state.openConsents;
		const link = { userId, pharmacyId, consentId: consent.id, customerId, status: 'active' };
		if (isPending) {
			transaction.update(connectionCodes.doc(code), { status: 'used' });
			transaction.create(linkReference, { ...link, linkedAt: now, revokedAt: null });
		}
		return {
			...link,
			linkId: linkReference.id,
			linkedAt: now.getTime(),
			categories: consent.get('categories'),
		};
	});
}
