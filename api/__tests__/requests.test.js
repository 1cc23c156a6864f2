import { applyTimeout } from '@/api/requests';
import { createCodedError } from '@/lib/errors';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request that hangs rejects with the code offline', async () => {
	const result = applyTimeout(new Promise(() => {}), 1000);
	jest.advanceTimersByTime(1000);

	await expect(result).rejects.toMatchObject({ code: 'offline' });
});

test('a response cancels the timer', async () => {
	await applyTimeout(Promise.resolve());

	expect(jest.getTimerCount()).toBe(0);
});

test.each([
	['permission-denied', 'Missing or insufficient permissions.'],
	['functions/internal', 'INTERNAL'],
])("the server's error %s keeps its code", async (code, message) => {
	const result = applyTimeout(Promise.reject(createCodedError(code, message)));

	await expect(result).rejects.toMatchObject({ code });
});
