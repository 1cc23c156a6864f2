import { useTranslation } from 'react-i18next';

import RestoreProgressBanner from '@/components/account/RestoreProgressBanner';
import ExportButton from '@/components/privacy/ExportButton';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useExportData } from '@/hooks/dataExport';
import { EXPORT_RESOURCES } from '@/lib/exportCsv';

export default function DataExportScreen() {
	const { t } = useTranslation();
	const exportMutation = useExportData();

	return (
		<Screen title={t('dataExport.title')}>
			<Text>{t('dataExport.introduction')}</Text>
			<RestoreProgressBanner />
			<Card>
				<Text role="heading" variant="heading">
					{t('dataExport.csvTitle')}
				</Text>
				<Text tone="muted">{t('dataExport.csvMessage')}</Text>
				{EXPORT_RESOURCES.map((resource) => (
					<ExportButton key={resource} scope={resource} mutation={exportMutation} />
				))}
			</Card>
			<Card>
				<Text role="heading" variant="heading">
					{t('dataExport.jsonTitle')}
				</Text>
				<Text tone="muted">{t('dataExport.jsonMessage')}</Text>
				{exportMutation.data?.hasSharingHistory === false && (
					<Banner
						tone="warning"
						icon="warning"
						title={t('dataExport.partialTitle')}
						message={t('dataExport.partialMessage')}
					/>
				)}
				<ExportButton scope="all" mutation={exportMutation} />
			</Card>
		</Screen>
	);
}
