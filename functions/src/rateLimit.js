import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { toRecord } from './firebase';

/** At most `maxCount` attempts in a window of `windowMs` that starts at the first attempt. */
export const RATE_LIMITS = {
	consentAcceptance: { maxCount: 20, windowMs: HOUR_MS },
	codeGeneration: { maxCount: 10, windowMs: HOUR_MS },
	failedRedemption: { maxCount: 10, windowMs: 10 * MINUTE_MS },
};

/**
 * Reads a counter in `transaction`, so that concurrent attempts cannot exceed the limit.
 *
 * @param ownerReference The user or pharmacy document under which the counter is stored.
 * @param {keyof RATE_LIMITS} limitName
 * @returns {Promise<{isExceeded: boolean, retryAfterSeconds: number, recordAttempt: () => void}>}
 */
export async function readRateLimit(transaction, ownerReference, limitName, now) {
	const { maxCount, windowMs } = RATE_LIMITS[limitName];
	const reference = ownerReference.collection('rateLimits').doc(limitName);
	const counter = toRecord(await transaction.get(reference));
	const { attemptCount, resetsAt } =
		counter.resetsAt > now.getTime()
			? counter
			: { attemptCount: 0, resetsAt: now.getTime() + windowMs };

	return {
		isExceeded: attemptCount >= maxCount,
		retryAfterSeconds: Math.ceil((resetsAt - now.getTime()) / SECOND_MS),
		recordAttempt() {
			transaction.set(reference, { attemptCount: attemptCount + 1, resetsAt: new Date(resetsAt) });
		},
	};
}
