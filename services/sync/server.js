import { assertNotAborted, raceWithAbort } from '@/lib/abort';
import { assertOnline } from '@/lib/errors';

/**
 * Binds the record calls of `api` to `userId` for one run. Once `signal` aborts, every call
 * rejects at once, so that neither a sign-out nor `stop` waits for the network.
 */
export function bindServer({ api, network }, userId, signal) {
	const bindCall = (name) => async (parameters) => {
		assertNotAborted(signal);
		// The connection can drop during a run, and an offline write would wait for its whole timeout.
		assertOnline(network);
		return raceWithAbort(api.records[name]({ ...parameters, userId }), signal);
	};

	return {
		pullUser: bindCall('pullUser'),
		pullPage: bindCall('pullPage'),
		pushBatch: bindCall('pushBatch'),
		pushHeartbeat: bindCall('pushHeartbeat'),
	};
}
