import NotFound from '@/components/ui/NotFound';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';

/** Renders the screen `children(record)` once `query` has loaded a record that exists. */
export default function RecordScreen({ query, children }) {
	if (query.data) return children(query.data);
	return (
		<Screen>
			<QueryContent query={query}>{() => <NotFound />}</QueryContent>
		</Screen>
	);
}
