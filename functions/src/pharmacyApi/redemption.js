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

	return runSharingTransaction(userId, (transaction, { pendingCodes, openConsents: [consent] }) => {
		// A concurrent request may have used, replaced or revoked the code.
		if (!pendingCodes.some(({ id }) => id === code)) throw createInvalidCodeProblem();

		const linkReference = pharmacyLinks.doc();
		const link = { userId, pharmacyId, consentId: consent.id, customerId, status: 'active' };
		transaction.update(connectionCodes.doc(code), { status: 'used' });
		transaction.create(linkReference, { ...link, linkedAt: now, revokedAt: null });
		return {
			...link,
			linkId: linkReference.id,
			linkedAt: now.getTime(),
			categories: consent.get('categories'),
		};
	});
}
