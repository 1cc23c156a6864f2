import { AppState } from 'react-native';

export function createLifecycle() {
	return {
		/** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
		subscribeToForeground(listener) {
			const subscription = AppState.addEventListener('change', (state) => {
				if (state === 'active') listener();
			});
			return () => subscription.remove();
		},
	};
}
