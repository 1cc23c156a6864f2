import LoadError from '@/components/ui/LoadError';
import LoadingCards from '@/components/ui/LoadingCards';

/** Renders the loading or error state of `query`, and `children(data)` once it has loaded. */
export default function QueryContent({ query, children }) {
	if (query.isError) return <LoadError onRetry={query.refetch} />;
	if (query.isPending) return <LoadingCards />;
	return children(query.data);
}
