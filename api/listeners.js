import { onSnapshot } from 'firebase/firestore';

/**
 * Listens to the document or query `target`, and reports only what the server has confirmed:
 * offline, a listener returns the empty memory cache. `onError` ends the subscription.
 *
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToServer(target, onServerSnapshot, onError) {
	return onSnapshot(
		target,
		{ includeMetadataChanges: true },
		(snapshot) => {
			if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
		},
		(error) => {
			// `api.close()` ends every listener with this code.
			if (error.code !== 'aborted') onError(error);
		},
	);
}
