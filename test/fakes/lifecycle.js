import mitt from 'mitt';

export function createFakeLifecycle() {
	const emitter = mitt();
	return {
		subscribeToForeground(listener) {
			emitter.on('foreground', listener);
			return () => emitter.off('foreground', listener);
		},
		enterForeground: () => emitter.emit('foreground'),
	};
}
