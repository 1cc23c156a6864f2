import { createCodedError } from '@/lib/errors';

const createAbortError = () => createCodedError('aborted', 'The operation was aborted.');

// React Native's AbortSignal has no `throwIfAborted`.
export function assertNotAborted(signal) {
	if (signal.aborted) throw createAbortError();
}

/** Settles as `promise` does, or rejects with the code `aborted` if `signal` aborts first. */
export function raceWithAbort(promise, signal) {
	return new Promise((resolve, reject) => {
		const rejectAsAborted = () => reject(createAbortError());
		signal.addEventListener('abort', rejectAsAborted);
		promise
			.then(resolve, reject)
			.finally(() => signal.removeEventListener('abort', rejectAsAborted));
	});
}
