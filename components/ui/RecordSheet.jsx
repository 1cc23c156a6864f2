import NotFound from '@/components/ui/NotFound';
import QueryContent from '@/components/ui/QueryContent';
import SheetScreen from '@/components/ui/SheetScreen';

/**
 * Renders the form `children(record)` once `query` has loaded its record. Until then, or when the
 * record does not exist, it renders a sheet that can be closed.
 */
export default function RecordSheet({ title, query, children }) {
	if (query.data) return children(query.data);
	return (
		<SheetScreen title={title}>
			<QueryContent query={query}>{() => <NotFound />}</QueryContent>
		</SheetScreen>
	);
}
