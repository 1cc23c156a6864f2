import NetInfo from '@react-native-community/netinfo';
import mitt from 'mitt';

export function createNetwork(lifecycle) {
	const emitter = mitt();
	let isOnline = true;

	// Stops iOS from probing a Google URL. `configure` drops listeners, so it comes first.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	NetInfo.addEventListener(({ isConnected }) => {
		const wasOnline = isOnline;
		// `null` means unknown, and a request is then worth trying.
		isOnline = isConnected !== false;
		if (isOnline !== wasOnline) emitter.emit('change', isOnline);
	});
	// iOS sends no connectivity event to an app in the background.
	lifecycle.subscribeToForeground(NetInfo.refresh);

	return {
		isOnline: () => isOnline,
		/** Calls `listener(isOnline)` on each change. Returns the unsubscribe function. */
		subscribe(listener) {
			emitter.on('change', listener);
			return () => emitter.off('change', listener);
		},
	};
}
