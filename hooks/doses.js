import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useServices } from '@/context/DependenciesProvider';
import {
	findDoses,
	getLastTakenDose,
	listDosesBetween,
	listMedicationDosesBetween,
} from '@/db/doses';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { calculateAdherence, getAdherenceWindowStart } from '@/lib/adherence';
import { getTodayRange, groupTodayDoses } from '@/lib/todayDoses';

const resources = ['doseEvents'];

/** Queries today's dose groups. A group that did not change keeps its identity. */
export function useTodayDoseGroups(now) {
	const { startAt, endAt } = getTodayRange(now);
	return useDatabaseQuery({
		queryKey: ['todayDoses', startAt],
		resources,
		read: (db) => listDosesBetween(db, startAt, endAt),
		select: (doses) => groupTodayDoses(doses, now),
	});
}

export function useMonthDoses(medicationId, monthStart) {
	const startAt = monthStart.getTime();
	const endAt = addMonths(monthStart, 1).getTime();
	return useDatabaseQuery({
		queryKey: ['monthDoses', medicationId, startAt],
		resources,
		read: (db) => listMedicationDosesBetween(db, medicationId, startAt, endAt),
	});
}

export function useAdherence(medicationId, now) {
	const startAt = getAdherenceWindowStart(now);
	return useDatabaseQuery({
		queryKey: ['adherence', medicationId, startAt],
		resources,
		read: (db) => listMedicationDosesBetween(db, medicationId, startAt, getTodayRange(now).endAt),
		select: (doses) => calculateAdherence(doses, now),
		placeholderData: keepPreviousData,
	});
}

export function useLastTakenDose(medicationId) {
	return useDatabaseQuery({
		queryKey: ['lastTakenDose', medicationId],
		resources,
		read: (db) => getLastTakenDose(db, medicationId),
	});
}

export function useDose(id) {
	return useDatabaseQuery({
		queryKey: ['dose', id],
		resources,
		read: async (db) => (await findDoses(db, [id])).find((dose) => !dose.deletedAt) ?? null,
	});
}

/** Returns a mutation whose variable is a call on the dose service: `mutate((doses) => …)`. */
export function useDoseMutation() {
	const { doses } = useServices();
	return useMutation({
		mutationFn: (callService) => callService(doses),
		onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
	});
}
