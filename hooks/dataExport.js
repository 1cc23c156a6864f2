import { useServices } from '@/context/DependenciesProvider';
import { useRequestMutation } from '@/hooks/useRequestMutation';

/** `mutate('all')` exports everything as JSON, and `mutate(resource)` one resource as CSV. */
export function useExportData() {
	const { dataExport } = useServices();
	return useRequestMutation((scope) =>
		scope === 'all' ? dataExport.exportJson() : dataExport.exportCsv(scope),
	);
}
