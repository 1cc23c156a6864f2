import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useSyncState } from '@/hooks/account';

/** Warns that the history is incomplete while a new phone is still downloading it. */
export default function RestoreProgressBanner() {
	const { t } = useTranslation();
	const { restore } = useSyncState();
	if (!restore) return null;

	return (
		<Banner
			icon="cloud-download"
			title={t('sync.restore.progress', { count: restore.recordCount })}
			message={t('sync.restore.historyMessage')}
		/>
	);
}
