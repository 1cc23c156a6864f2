import { keepPreviousData } from '@tanstack/react-query';

import { listCurrentDoses, getLastTakenDose } from '@/db/doses';
import { listMedicationOverviews } from '@/db/medicationOverviews';
import { getMedication } from '@/db/medications';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const RESOURCES = ['medications', 'doseEvents'];

/** Queries `{medication, state, nextDoseAt, stockLevel}` for every medication, as of `now`. */
export function useMedicationOverviews(now, select) {
	return useDatabaseQuery({
		queryKey: ['medicationOverviews', now.getTime()],
		resources: RESOURCES,
		read: (db) => listMedicationOverviews(db, now),
		// The key changes each minute, and an earlier one is never used again.
		placeholderData: keepPreviousData,
		gcTime: 0,
		select,
	});
}

/** Queries the overview of the medication with `id`, or `null`. */
export function useMedicationOverview(id, now) {
	return useMedicationOverviews(
		now,
		(overviews) => overviews.find(({ medication }) => medication.id === id) ?? null,
	);
}

/** Queries the medication with `id` and the doses that its form compares against, or `null`. */
export function useEditedMedication(id, now) {
	return useDatabaseQuery({
		queryKey: ['editedMedication', id],
		resources: RESOURCES,
		async read(db) {
			const medication = await getMedication(db, id);
			if (!medication) return null;
			return {
				medication,
				storedDoses: await listCurrentDoses(db, now),
				lastTakenDose: await getLastTakenDose(db, id),
			};
		},
	});
}
