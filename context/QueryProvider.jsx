import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';

import { useDependencies, useServices } from '@/context/DependenciesProvider';
import { isExpectedError } from '@/lib/errorMessages';
import { t } from '@/locales';

function createQueryClient(crashReporter) {
	return new QueryClient({
		queryCache: new QueryCache({
			onError(error) {
				if (!isExpectedError(error)) crashReporter.reportError(error);
			},
		}),
		defaultOptions: {
			// Queries read SQLite: they need no network, and only `recordsChanged` makes them stale.
			queries: { networkMode: 'always', staleTime: Infinity, retry: false },
			mutations: {
				networkMode: 'always',
				onError(error) {
					crashReporter.reportError(error);
					Toast.show({ type: 'error', text1: t('common.saveError') });
				},
			},
		},
	});
}

/** Provides the query cache, and refetches each query whose `meta.resources` changed. */
export default function QueryProvider({ children }) {
	const { crashReporter } = useDependencies();
	const { events } = useServices();
	const [queryClient] = useState(() => createQueryClient(crashReporter));

	useEffect(() => {
		function invalidateResources({ resources }) {
			const predicate = (query) => resources.some((name) => query.meta?.resources.includes(name));
			// A form reads its record once, so a reopened one must not receive a stale cached copy.
			queryClient.removeQueries({ predicate, type: 'inactive' });
			queryClient.invalidateQueries({ predicate });
		}
		const clearCache = () => queryClient.clear();

		events.on('recordsChanged', invalidateResources);
		events.on('localDataCleared', clearCache);
		return () => {
			events.off('recordsChanged', invalidateResources);
			events.off('localDataCleared', clearCache);
			clearCache();
		};
	}, [events, queryClient]);

	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
