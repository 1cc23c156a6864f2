import { FieldValue } from 'firebase-admin/firestore';

import { connectionCodes, firestore, pharmacyLinks, TRANSACTION_OPTIONS, users } from '../firebase';

async function readSharingState(userId) {
	const userReference = users.doc(userId);
	const [user, consents, codes, links] = await Promise.all([
		userReference.get(),
		userReference.collection('consents').where('withdrawnAt', '==', null).get(),
		connectionCodes.where('userId', '==', userId).where('status', '==', 'pending').get(),
		pharmacyLinks.where('userId', '==', userId).where('status', '==', 'active').get(),
	]);
	return {
		isDeletionRequested: Boolean(user.get('deletionRequestedAt')),
		openConsents: consents.docs,
		pendingCodes: codes.docs,
		activeLinks: links.docs,
	};
}

/**
 * Runs `action(transaction, state)`, where `state` has the snapshots of the open consents, pending
 * codes and active links of `userId`. Every change to them goes through here.
 *
 * Each transaction reads and writes the patient's lock document, so one patient's changes
 * serialize. The queries run outside the transaction, so that they lock no shared collection.
 */
export function runSharingTransaction(userId, action) {
	const lockReference = users.doc(userId).collection('locks').doc('sharing');
	return firestore.runTransaction(async (transaction) => {
		await transaction.get(lockReference);
		const result = await action(transaction, await readSharingState(userId));
		transaction.set(lockReference, { updatedAt: FieldValue.serverTimestamp() });
		return result;
	}, TRANSACTION_OPTIONS);
}

/** Withdraws the consent and revokes the code and the link in `state`. */
export function revokeSharing(transaction, state, now) {
	for (const consent of state.openConsents) transaction.update(consent.ref, { withdrawnAt: now });
	for (const code of state.pendingCodes) transaction.update(code.ref, { status: 'revoked' });
	for (const link of state.activeLinks) {
		transaction.update(link.ref, { status: 'revoked', revokedAt: now });
	}
}
