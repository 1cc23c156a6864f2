import { isDeepEqual } from '@/lib/equality';

/** Creates a store for `useSyncExternalStore`. Its state keeps its identity until a value changes. */
export function createStore(initialState) {
	const listeners = new Set();
	let state = initialState;

	return {
		getState: () => state,
		updateState(changes) {
			const nextState = { ...state, ...changes };
			if (isDeepEqual(nextState, state)) return;
			state = nextState;
			listeners.forEach((listener) => listener());
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
