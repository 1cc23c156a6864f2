import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import MedicationForm from '@/components/medicationForm/MedicationForm';
import RecordSheet from '@/components/ui/RecordSheet';
import { useEditedMedication } from '@/hooks/medications';
import { useNow } from '@/hooks/useNow';

function MedicationEditor({ id, now }) {
	const { t } = useTranslation();
	return (
		<RecordSheet title={t('medications.form.editTitle')} query={useEditedMedication(id, now)}>
			{(edited) => <MedicationForm edited={edited} now={now} />}
		</RecordSheet>
	);
}

export default function MedicationFormScreen() {
	const { id } = useLocalSearchParams();
	const now = useNow();
	return id ? <MedicationEditor id={id} now={now} /> : <MedicationForm now={now} />;
}
