import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AppointmentForm from '@/components/agenda/AppointmentForm';
import RecordSheet from '@/components/ui/RecordSheet';
import { useAppointment } from '@/hooks/appointments';

export default function AppointmentFormScreen() {
	const { id } = useLocalSearchParams();
	return id ? <StoredAppointmentForm id={id} /> : <AppointmentForm />;
}

function StoredAppointmentForm({ id }) {
	const { t } = useTranslation();
	const query = useAppointment(id);

	return (
		<RecordSheet title={t('agenda.form.editTitle')} query={query}>
			{(appointment) => <AppointmentForm appointment={appointment} />}
		</RecordSheet>
	);
}
