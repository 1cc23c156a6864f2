import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import MeasurementForm from '@/components/measurements/MeasurementForm';
import { useKindParameter } from '@/components/measurements/useKindParameter';
import RecordSheet from '@/components/ui/RecordSheet';
import { useMeasurement } from '@/hooks/measurements';

function StoredMeasurementForm({ id }) {
	const { t } = useTranslation();
	const query = useMeasurement(id);
	return (
		<RecordSheet title={t('measurements.form.editTitle')} query={query}>
			{(measurement) => <MeasurementForm measurement={measurement} />}
		</RecordSheet>
	);
}

export default function MeasurementSheet() {
	const { id } = useLocalSearchParams();
	const kind = useKindParameter();
	return id ? (
		<StoredMeasurementForm key={id} id={id} />
	) : (
		<MeasurementForm key={kind} measurement={{ kind }} />
	);
}
