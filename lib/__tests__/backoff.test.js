import { calculateRetryDelay, MAX_RETRY_DELAY_MS } from '@/lib/backoff';

test('the delay doubles with each failure', () => {
	const delays = [1, 2, 3].map((failureCount) => calculateRetryDelay(failureCount, 0));

	expect(delays).toEqual([4000, 8000, 16000]);
});

test('the delay is capped', () => {
	expect(calculateRetryDelay(5000, 0)).toBe(MAX_RETRY_DELAY_MS);
});

test('jitter removes at most half of the delay', () => {
	expect(calculateRetryDelay(1, 1)).toBe(2000);
});
