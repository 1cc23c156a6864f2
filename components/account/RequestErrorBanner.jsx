import Banner from '@/components/ui/Banner';
import { getErrorText } from '@/lib/errorMessages';

/** Explains why a server request failed. Renders nothing without an `error`. */
export default function RequestErrorBanner({ title, error }) {
	if (!error) return null;
	const icon = error.code === 'offline' ? 'cloud-offline' : 'alert-circle';
	return <Banner tone="danger" icon={icon} title={title} message={getErrorText(error)} />;
}
