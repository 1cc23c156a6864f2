// A patient has at most one open consent, one pending code and one active link. Every change to
// them is a transaction that starts with `readSharingState`, so concurrent changes serialize.
import { connectionCodes, pharmacyLinks, users } from '../firebase';

/** Reads the snapshots of the open consents, pending codes and active links of `userId`. */
export async function readSharingState(transaction, userId) {
	const userReference = users.doc(userId);
	const [user, consents, codes, links] = await Promise.all([
		transaction.get(userReference),
		transaction.get(userReference.collection('consents').where('withdrawnAt', '==', null)),
		transaction.get(connectionCodes.where('userId', '==', userId).where('status', '==', 'pending')),
		transaction.get(pharmacyLinks.where('userId', '==', userId).where('status', '==', 'active')),
	]);
	return {
		isDeletionRequested: Boolean(user.get('deletionRequestedAt')),
		openConsents: consents.docs,
		pendingCodes: codes.docs,
		activeLinks: links.docs,
	};
}

/** Withdraws the consent and revokes the code and the link in `state`. */
export function revokeSharing(transaction, state, now) {
	for (const consent of state.openConsents) transaction.update(consent.ref, { withdrawnAt: now });
	for (const code of state.pendingCodes) transaction.update(code.ref, { status: 'revoked' });
	for (const link of state.activeLinks) {
		transaction.update(link.ref, { status: 'revoked', revokedAt: now });
	}
}
