import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import DoseForm from '@/components/doses/DoseForm';
import RecordSheet from '@/components/ui/RecordSheet';
import { useDose } from '@/hooks/doses';

export default function DoseFormScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	return (
		<RecordSheet title={t('today.form.title')} query={useDose(id)}>
			{(dose) => <DoseForm dose={dose} />}
		</RecordSheet>
	);
}
