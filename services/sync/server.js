import { assertNotAborted, raceWithAbort } from '@/lib/abort';

/**
 * Binds the record calls of `api` to `userId` for one run. Once `signal` aborts, every call
 * rejects at once, so that neither a sign-out nor `stop` waits for the network.
 */
export function bindServer(api, userId, signal) {
	const bindCall = (name) => async (parameters) => {
		assertNotAborted(signal);
		return raceWithAbort(api.records[name]({ ...parameters, userId }), signal);
	};

	return {
		pullUser: bindCall('pullUser'),
		pullPage: bindCall('pullPage'),
		pushBatch: bindCall('pushBatch'),
		pushHeartbeat: bindCall('pushHeartbeat'),
	};
}
