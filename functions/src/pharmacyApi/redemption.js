import { connectionCodes, firestore, pharmacies, pharmacyLinks, toRecord } from '../firebase';
import { readRateLimit } from '../rateLimit';
import { readSharingState } from '../sharing/state';
import { ProblemError } from './problems';

/** Returns the user and the consent of `code`, or `null` when it cannot be redeemed at `now`. */
async function findRedeemableCode(transaction, code, now) {
	const { userId, status, expiresAt } = toRecord(await transaction.get(connectionCodes.doc(code)));
	if (status !== 'pending' || expiresAt <= now.getTime()) return null;
	const { openConsents, activeLinks } = await readSharingState(transaction, userId);
	if (openConsents.length === 0 || activeLinks.length > 0) return null;
	return { userId, consent: toRecord(openConsents[0]) };
}

/** Marks the code as used and creates its link. Every unusable code fails with the same problem. */
export async function redeemCode({ pharmacyId, body: { code, customerId }, now }) {
	const link = await firestore.runTransaction(async (transaction) => {
		const pharmacyReference = pharmacies.doc(pharmacyId);
		const rateLimit = await readRateLimit(transaction, pharmacyReference, 'failedRedemption', now);
		if (rateLimit.isExceeded) {
			const { retryAfterSeconds } = rateLimit;
			const detail = `Too many failed redemptions. Retry in ${retryAfterSeconds} seconds.`;
			throw new ProblemError('rateLimited', detail, { retryAfterSeconds });
		}

		const redeemableCode = await findRedeemableCode(transaction, code, now);
		if (!redeemableCode) {
			// Throwing here would roll the counter back.
			rateLimit.recordAttempt();
			return null;
		}

		const { userId, consent } = redeemableCode;
		const linkReference = pharmacyLinks.doc();
		transaction.update(connectionCodes.doc(code), { status: 'used' });
		transaction.create(linkReference, {
			userId,
			pharmacyId,
			consentId: consent.id,
			customerId,
			status: 'active',
			linkedAt: now,
			revokedAt: null,
		});
		return { linkId: linkReference.id, categories: consent.categories };
	});

	if (!link) throw new ProblemError('invalidCode', 'The code is unknown or no longer valid.');
	return { ...link, customerId, status: 'active', linkedAt: now.getTime() };
}
