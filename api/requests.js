import { SECOND_MS } from '@/constants/time';
import { createCodedError } from '@/lib/errors';
import { raceWithTimeout } from '@/lib/timeout';

export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** A page or batch of 500 records is about 450 kB, which takes over a minute on a weak signal. */
export const BULK_REQUEST_TIMEOUT_MS = 120 * SECOND_MS;

const NETWORK_ERROR_CODES = [
	'auth/network-request-failed',
	'unavailable',
	'deadline-exceeded',
	'functions/unavailable',
	'functions/deadline-exceeded',
];

/**
 * Resolves as the Firebase `request` does. Rejects with the code `offline` on a network failure
 * and after `timeoutMs`, because the SDK leaves some requests pending for as long as it is offline.
 * A request that timed out may still reach the server.
 */
export async function applyTimeout(request, timeoutMs = REQUEST_TIMEOUT_MS) {
	try {
		return await raceWithTimeout(request, timeoutMs, () => {
			throw createCodedError('offline', `The request timed out after ${timeoutMs} ms.`);
		});
	} catch (error) {
		if (!isNetworkError(error)) throw error;
		throw createCodedError('offline', `The request failed with code "${error.code}".`);
	}
}

function isNetworkError({ code, message }) {
	// A callable without a response has the message "internal"; a server crash has "INTERNAL".
	if (code === 'functions/internal') return message === 'internal';
	return NETWORK_ERROR_CODES.includes(code);
}
