import mitt from 'mitt';

export function createFakeNetwork() {
	const emitter = mitt();
	let isOnline = true;
	return {
		isOnline: () => isOnline,
		subscribe(listener) {
			emitter.on('change', listener);
			return () => emitter.off('change', listener);
		},
		setOnline(value) {
			isOnline = value;
			emitter.emit('change', value);
		},
	};
}
