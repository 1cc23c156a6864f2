import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import MeasurementDetails from '@/components/measurements/MeasurementDetails';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import PendingSyncMarker from '@/components/ui/PendingSyncMarker';
import RecordCard from '@/components/ui/RecordCard';
import Text from '@/components/ui/Text';
import { describeMeasurement } from '@/lib/measurementFormat';

/** A row of the history. `onDelete` receives the id once the patient has confirmed. */
export default function MeasurementCard({ measurement, now, onDelete }) {
	const { t } = useTranslation();
	const router = useRouter();
	const requestConfirmation = useConfirmation();
	const name = describeMeasurement(measurement, now);

	const openForm = () =>
		router.navigate({ pathname: '/forms/measurement', params: { id: measurement.id } });

	async function confirmDeletion() {
		const isConfirmed = await requestConfirmation({
			title: t('measurements.deletion.title'),
			message: t('measurements.deletion.message', { name }),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) onDelete(measurement.id);
	}

	return (
		<RecordCard
			name={name}
			onPress={openForm}
			actions={[
				{ label: t('common.edit'), icon: 'create-outline', onPress: openForm },
				{
					label: t('common.delete'),
					icon: 'trash-outline',
					onPress: confirmDeletion,
					isDestructive: true,
				},
			]}
		>
			<MeasurementDetails measurement={measurement} now={now} />
			{measurement.notes ? <Text numberOfLines={3}>{measurement.notes}</Text> : null}
			{measurement.isPendingSync && <PendingSyncMarker />}
		</RecordCard>
	);
}
