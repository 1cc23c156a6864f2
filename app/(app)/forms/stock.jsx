import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import StockForm from '@/components/medications/StockForm';
import RecordSheet from '@/components/ui/RecordSheet';
import { useMedicationOverview } from '@/hooks/medications';
import { useNow } from '@/hooks/useNow';

export default function StockFormScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const query = useMedicationOverview(id, useNow());
	return (
		<RecordSheet title={t('medications.stock.title')} query={query}>
			{(overview) => <StockForm overview={overview} />}
		</RecordSheet>
	);
}
