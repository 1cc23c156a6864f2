import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/context/DependenciesProvider';

/**
 * Runs `read(db)` as a query that refetches when one of `resources` changes. Other options go to
 * `useQuery`. `read` returns `null`, not `undefined`, for a missing row.
 */
export function useDatabaseQuery({ resources, read, ...options }) {
	const { database } = useDependencies();
	return useQuery({ ...options, meta: { resources }, queryFn: () => database.read(read) });
}
