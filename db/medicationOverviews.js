import { listCurrentDoses } from '@/db/doses';
import { listMedications, listStockLevels } from '@/db/medications';
import { getNextDose, isMedicationFinished } from '@/lib/schedule';

/** Returns each medication with its `state` (active, paused or finished), next dose and stock. */
export async function listMedicationOverviews(db, now) {
	const storedDoses = await listCurrentDoses(db, now);
	const stockLevels = await listStockLevels(db, now);
	return (await listMedications(db)).map((medication) => ({
		medication,
		state: isMedicationFinished(medication, now) ? 'finished' : medication.status,
		nextDoseAt: getNextDose(medication, now, storedDoses)?.scheduledAt ?? null,
		stockLevel: stockLevels.find((level) => level.medication.id === medication.id) ?? null,
	}));
}
