import { createCodedError } from '@/lib/errors';

/**
 * Binds the record calls of `api` to `userId` for one run. Once `signal` aborts, every call
 * rejects at once, so that neither a sign-out nor `stop` waits for the network.
 */
export function bindServer(api, userId, signal) {
	const bindCall = (name) => (parameters) =>
		new Promise((resolve, reject) => {
			const rejectAsAborted = () => reject(createCodedError('aborted', `${name} was aborted.`));
			if (signal.aborted) {
				rejectAsAborted();
				return;
			}
			signal.addEventListener('abort', rejectAsAborted);
			api.records[name]({ ...parameters, userId })
				.then(resolve, reject)
				.finally(() => signal.removeEventListener('abort', rejectAsAborted));
		});

	return {
		pullUser: bindCall('pullUser'),
		pullPage: bindCall('pullPage'),
		pushBatch: bindCall('pushBatch'),
		pushHeartbeat: bindCall('pushHeartbeat'),
	};
}
