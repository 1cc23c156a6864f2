// Keeps the doses that a phone generated from an outdated schedule from counting as missed.
import {
	discardGeneratedDoses,
	listMedicationDosesBetween,
	rewindReconciliation,
} from '@/db/doses';
import { findRecord, updateRecord } from '@/db/records';
import { addReplacedSchedule, listReplacedSchedules } from '@/db/replacedSchedules';
import { doseEvents, medications } from '@/db/tables';
import { groupBy } from '@/lib/iterables';
import { isScheduleReplaced } from '@/lib/merge';
import { isDoseCancelled } from '@/lib/reconciliation';
import { isDosePending } from '@/lib/schedule';

/**
 * Cancels those of a medication's `doses` that the schedule of their time did not have.
 * Reconciliation covers only the time since the current schedule began.
 */
async function cancelSupersededDoses(db, medication, doses) {
	const versions = await listReplacedSchedules(db, medication.id);
	for (const dose of doses.filter(isDosePending)) {
		if (dose.scheduledAt >= medication.scheduleEffectiveAt) continue;
		const version = versions.find(
			({ scheduleEffectiveAt }) => scheduleEffectiveAt <= dose.scheduledAt,
		);
		// A dose with a later `updatedAt` comes from a version that this phone never saw.
		if (!version || dose.updatedAt >= version.scheduleUpdatedAt) continue;
		if (!isDoseCancelled(version, dose)) continue;
		const deletedAt = version.scheduleUpdatedAt;
		await updateRecord(db, doseEvents, dose.id, { deletedAt }, new Date(deletedAt));
	}
}

/** Handles each of the medication `changes` in which the server's schedule replaced this phone's. */
export async function applyWinningSchedules(db, changes) {
	for (const { previous, current } of changes) {
		if (previous && !isScheduleReplaced(previous, current)) continue;
		if (previous) await addReplacedSchedule(db, previous);
		await discardGeneratedDoses(db, current.id);
		await rewindReconciliation(db, current.scheduleEffectiveAt);
	}
}

/** Applies each pulled schedule that lost the merge to the time before the winner began. */
export async function applyLosingSchedules(db, pulledMedications) {
	for (const pulled of pulledMedications) {
		const current = await findRecord(db, medications, pulled.id);
		const hasLost = pulled.scheduleUpdatedAt < current.scheduleUpdatedAt;
		if (!hasLost) continue;
		await addReplacedSchedule(db, pulled);
		const doses = await listMedicationDosesBetween(
			db,
			current.id,
			pulled.scheduleEffectiveAt,
			current.scheduleEffectiveAt,
		);
		await cancelSupersededDoses(db, current, doses);
	}
}

/** Checks the pending doses among `changes`, which another phone generated, perhaps while stale. */
export async function checkPulledDoses(db, changes) {
	const doses = changes.map(({ current }) => current).filter(({ status }) => status === 'pending');
	if (doses.length === 0) return;
	await rewindReconciliation(db, Math.min(...doses.map(({ scheduledAt }) => scheduledAt)));
	for (const [medicationId, medicationDoses] of groupBy(doses, (dose) => dose.medicationId)) {
		const medication = await findRecord(db, medications, medicationId);
		if (medication) await cancelSupersededDoses(db, medication, medicationDoses);
	}
}
