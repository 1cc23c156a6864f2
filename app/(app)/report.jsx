import { useTranslation } from 'react-i18next';

import ReportRequestForm from '@/components/report/ReportRequestForm';
import Banner from '@/components/ui/Banner';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useSyncState } from '@/hooks/account';

export default function ReportRequestScreen() {
	const { t } = useTranslation();
	const { restore } = useSyncState();

	return (
		<Screen title={t('report.screenTitle')}>
			<Text tone="muted">{t('report.intro')}</Text>
			{restore && <Banner tone="caution" message={t('report.restoring')} />}
			<ReportRequestForm />
		</Screen>
	);
}
