import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import AppointmentFields from '@/components/agenda/AppointmentFields';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import FormScreen from '@/components/ui/FormScreen';
import { useDependencies, useServices } from '@/context/DependenciesProvider';
import { formatAppointmentStart, getTimingWarning } from '@/lib/appointments';
import {
	appointmentFormSchema,
	EMPTY_APPOINTMENT_FORM,
	toAppointmentForm,
	toAppointmentValues,
} from '@/schemas/appointment';

/** Edits `appointment`, or adds a new one when it is omitted. */
export default function AppointmentForm({ appointment }) {
	const { t } = useTranslation();
	const { clock } = useDependencies();
	const { appointments } = useServices();
	const requestConfirmation = useConfirmation();
	const form = useForm({
		resolver: zodResolver(appointmentFormSchema),
		defaultValues: appointment
			? toAppointmentForm(appointment, clock.getNow())
			: EMPTY_APPOINTMENT_FORM,
	});

	/** Resolves `false` if the patient chooses to correct a time at which no reminder can fire. */
	async function confirmTiming(values, now) {
		const isTimingUnchanged =
			values.startsAt === appointment?.startsAt &&
			values.reminderOffsetMin === appointment.reminderOffsetMin;
		const warning = getTimingWarning(values, now);
		if (isTimingUnchanged || !warning) return true;
		return requestConfirmation({
			title: t(`agenda.warnings.${warning}.title`),
			message: t(`agenda.warnings.${warning}.message`, {
				when: formatAppointmentStart(values.startsAt, now),
			}),
			confirmLabel: t(`agenda.warnings.${warning}.confirm`),
			cancelLabel: t(`agenda.warnings.${warning}.cancel`),
		});
	}

	function saveAppointment(values, now) {
		if (!appointment) return appointments.scheduleAppointment(values);
		// A done or cancelled appointment that moves to a future time needs its reminder again.
		const isRescheduled =
			values.startsAt !== appointment.startsAt && values.startsAt > now.getTime();
		const status = isRescheduled ? 'scheduled' : appointment.status;
		return appointments.updateAppointment(appointment.id, { ...values, status });
	}

	async function submitAppointment(formValues) {
		const now = clock.getNow();
		const values = toAppointmentValues(formValues, now);
		if (!(await confirmTiming(values, now))) return false;
		await saveAppointment(values, now);
		Toast.show({ type: 'success', text1: t('agenda.saved') });
		return true;
	}

	return (
		<FormScreen
			title={t(appointment ? 'agenda.form.editTitle' : 'agenda.form.addTitle')}
			form={form}
			onSubmit={submitAppointment}
		>
			<AppointmentFields />
		</FormScreen>
	);
}
