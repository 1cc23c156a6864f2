import { MINUTE_MS, SECOND_MS } from '@/constants/time';

const FIRST_RETRY_DELAY_MS = 4 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/**
 * Returns the delay after `failureCount` (1 or more) consecutive failures. Its upper bound doubles
 * up to `MAX_RETRY_DELAY_MS`, and `jitter` (0 to 1) removes up to half of it, so that phones do not
 * all retry at once after an outage.
 */
export function calculateRetryDelay(failureCount, jitter = Math.random()) {
	const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
	return Math.round(maxDelayMs * (1 - jitter / 2));
}
