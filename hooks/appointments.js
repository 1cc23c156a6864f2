import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useServices } from '@/context/DependenciesProvider';
import { listPastAppointments, listUpcomingAppointments } from '@/db/appointments';
import { findRecord } from '@/db/records';
import { appointments as appointmentsTable } from '@/db/tables';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { toDateString } from '@/lib/dates';

const resources = ['appointments'];

/** Queries `{upcoming, past}`. An appointment stays upcoming all day, for a patient who is late. */
export function useAgenda(now) {
	return useDatabaseQuery({
		queryKey: ['appointments', 'agenda', toDateString(now)],
		resources,
		placeholderData: keepPreviousData,
		read: async (db) => ({
			upcoming: await listUpcomingAppointments(db, startOfDay(now)),
			past: await listPastAppointments(db, startOfDay(now)),
		}),
	});
}

/** Returns the first scheduled appointment that has not started at `now`, if there is one. */
export function useNextAppointment(now) {
	const { data } = useDatabaseQuery({
		queryKey: ['appointments', 'upcoming'],
		resources,
		read: (db) => listUpcomingAppointments(db, now),
	});
	return data?.find(({ startsAt }) => startsAt >= now.getTime());
}

export function useAppointment(id) {
	return useDatabaseQuery({
		queryKey: ['appointments', 'record', id],
		resources,
		read: (db) => findRecord(db, appointmentsTable, id),
	});
}

export function useSetAppointmentStatus() {
	const { t } = useTranslation();
	const { appointments } = useServices();
	return useMutation({
		mutationFn: ({ id, status }) => appointments.updateAppointment(id, { status }),
		// The card moves to another section, which can be out of view.
		onSuccess: ({ status }) =>
			Toast.show({ type: 'success', text1: t(`agenda.statusChanged.${status}`) }),
	});
}

export function useDeleteAppointment() {
	const { appointments } = useServices();
	return useMutation({ mutationFn: appointments.softDeleteAppointment });
}
