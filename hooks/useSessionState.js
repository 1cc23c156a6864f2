import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/DependenciesProvider';

export function useSessionState() {
	const { session } = useServices();
	return useSyncExternalStore(session.subscribe, session.getState);
}
