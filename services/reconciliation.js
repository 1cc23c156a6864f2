import {
	getReconciliationCheckpoint,
	listCurrentDoses,
	setReconciliationCheckpoint,
	upsertGeneratedDoses,
} from '@/db/doses';
import { listMedicationsWithTombstones } from '@/db/medications';
import { updateRecord } from '@/db/records';
import { doseEvents } from '@/db/tables';
import { groupBy } from '@/lib/iterables';
import { planReconciliation } from '@/lib/reconciliation';

/**
 * Reconciles the doses of every medication since the previous run, inside the transaction `db`.
 *
 * @returns {Promise<boolean>} Whether any dose changed.
 */
export async function reconcileStoredDoses(db, now) {
	const startAt = Math.min((await getReconciliationCheckpoint(db)) ?? 0, now.getTime());
	const storedDoses = await listCurrentDoses(db, new Date(startAt));
	const dosesByMedicationId = groupBy(storedDoses, (dose) => dose.medicationId);

	let hasChanged = false;
	for (const medication of await listMedicationsWithTombstones(db)) {
		const doses = dosesByMedicationId.get(medication.id) ?? [];
		const { updates, missingDoses } = planReconciliation(medication, doses, startAt, now);
		// These writes are dated by their schedule, not by the clock. In a merge, what a stale phone
		// derives today then loses to what another phone derived from a newer schedule last week.
		const changeDate = new Date(medication.scheduleUpdatedAt);
		for (const { id, changes } of updates) {
			await updateRecord(db, doseEvents, id, changes, changeDate);
		}
		await upsertGeneratedDoses(db, missingDoses, changeDate);
		hasChanged ||= updates.length + missingDoses.length > 0;
	}
	await setReconciliationCheckpoint(db, now.getTime());
	return hasChanged;
}
