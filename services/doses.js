import { startOfMinute } from 'date-fns/startOfMinute';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { findDoses } from '@/db/doses';
import { requireMedication } from '@/db/medications';
import { findRecord, insertRecord, updateRecord } from '@/db/records';
import { doseEvents, medications } from '@/db/tables';
import { getCourseEndAfterUndo } from '@/lib/course';
import { getNextTimestamp } from '@/lib/dates';
import { getUndoChanges } from '@/lib/reconciliation';
import { getDoseDetails, isDosePending } from '@/lib/schedule';
import { reconcileStoredDoses } from '@/services/reconciliation';

const SNOOZE_MS = 10 * MINUTE_MS;
/** A reminder for an older dose, snoozed from a stale notification, would invite a double dose. */
const MAX_SNOOZE_AGE_MS = DAY_MS;

function resolveActedAt(actedAt, now) {
	if (actedAt > now.getTime()) throw new RangeError(`actedAt ${actedAt} is in the future.`);
	return actedAt ?? now.getTime();
}

async function undoStoredDose(db, id, now) {
	const dose = await findRecord(db, doseEvents, id);
	if (!dose || dose.deletedAt || dose.status === 'pending') return false;
	const medication = await findRecord(db, medications, dose.medicationId);
	const recordedAt = getNextTimestamp(dose.recordedAt, now);
	const changes = { ...getUndoChanges(medication, dose, now), recordedAt };
	const undoneDose = await updateRecord(db, doseEvents, id, changes, now);

	const courseEnd = getCourseEndAfterUndo(medication, undoneDose);
	if (courseEnd) {
		const scheduleUpdatedAt = getNextTimestamp(medication.scheduleUpdatedAt, now);
		await updateRecord(db, medications, medication.id, { courseEnd, scheduleUpdatedAt }, now);
	}
	return true;
}

export function createDoseService({ database, clock, generateId, events }) {
	/** Runs `callback(db, now)` in a transaction, and emits a change if its result is truthy. */
	async function writeDoses(callback, resources = ['doseEvents']) {
		const result = await database.write((db) => callback(db, clock.getNow()));
		if (result) events.emit('recordsChanged', { resources, origin: 'local' });
		return result;
	}

	/** Applies `getChanges(dose, now)` to each stored dose in `doseIds`, unless it returns `null`. */
	async function updateDoses(doseIds, getChanges) {
		await writeDoses(async (db, now) => {
			let hasChanged = false;
			for (const dose of await findDoses(db, doseIds)) {
				const changes = getChanges(dose, now);
				if (!changes) continue;
				await updateRecord(db, doseEvents, dose.id, changes, now);
				hasChanged = true;
			}
			return hasChanged;
		});
	}

	return {
		async reconcileDoses() {
			await writeDoses(reconcileStoredDoses);
		},

		/**
		 * Records the doses with `doseIds` as `taken` or `skipped`. A dose that is already recorded
		 * changes only when the patient states its time in `actedAt`.
		 */
		async recordDoses(doseIds, status, { actedAt } = {}) {
			if (status !== 'taken' && status !== 'skipped') {
				throw new RangeError(`status must be "taken" or "skipped", received "${status}".`);
			}
			await updateDoses(doseIds, (dose, now) => {
				if (dose.status !== 'pending' && actedAt === undefined) return null;
				// A dose that was taken counts even if another phone cancelled it in the meantime.
				if (dose.deletedAt && status !== 'taken') return null;
				return {
					status,
					actedAt: resolveActedAt(actedAt, now),
					// An as-needed dose has no planned time, so the history lists it when it was taken.
					scheduledAt: dose.isAsNeeded ? actedAt : dose.scheduledAt,
					recordedAt: getNextTimestamp(dose.recordedAt, now),
					snoozedUntil: null,
					deletedAt: null,
				};
			});
		},

		/**
		 * Makes a recorded dose pending again. It deletes an as-needed dose, and a dose that a later
		 * schedule change would have cancelled.
		 */
		async undoDose(id) {
			await writeDoses((db, now) => undoStoredDose(db, id, now), ['doseEvents', 'medications']);
		},

		/**
		 * Postpones the reminder of pending doses by 10 minutes from now, or from their time if that is
		 * later. `recordedAt` stays, or a snooze would overwrite Taken from another phone.
		 */
		snoozeDoses: (doseIds) =>
			updateDoses(doseIds, (dose, now) => {
				if (!isDosePending(dose) || dose.scheduledAt < now.getTime() - MAX_SNOOZE_AGE_MS)
					return null;
				const snoozedUntil = Math.max(startOfMinute(now).getTime(), dose.scheduledAt) + SNOOZE_MS;
				return snoozedUntil === dose.snoozedUntil ? null : { snoozedUntil };
			}),

		/** Stores one taken dose of a medication outside any schedule, and returns its row. */
		logAsNeededDose: (medicationId, { actedAt } = {}) =>
			writeDoses(async (db, now) => {
				const takenAt = resolveActedAt(actedAt, now);
				const dose = {
					...getDoseDetails(await requireMedication(db, medicationId)),
					id: generateId(),
					isAsNeeded: true,
					status: 'taken',
					scheduledAt: takenAt,
					actedAt: takenAt,
					recordedAt: now.getTime(),
				};
				return insertRecord(db, doseEvents, dose, now);
			}),
	};
}
