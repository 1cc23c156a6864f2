import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import {
	cancelPausedDoses,
	listMedicationDosesBetween,
	restorePausedDoses,
	rewindReconciliation,
} from '@/db/doses';
import { requireMedication } from '@/db/medications';
import { insertRecord, updateRecord } from '@/db/records';
import { addReplacedSchedule } from '@/db/replacedSchedules';
import { medications } from '@/db/tables';
import { getMissedCutoff } from '@/lib/adherence';
import { recalculateCourseBounds } from '@/lib/course';
import { getNextTimestamp } from '@/lib/dates';
import {
	calculateCourseBounds,
	getScheduleStartValues,
	hasScheduleChanged,
	TIME_ZONE_MARGIN_MS,
} from '@/lib/schedule';
import { hasStockUnitChanged } from '@/lib/stock';
import { reconcileStoredDoses } from '@/services/reconciliation';

/** Drops the `undefined` entries of `values` and sorts its `times`. */
function normalizeValues(values) {
	const times = values.times && [...new Set(values.times)].sort();
	const entries = Object.entries({ ...values, times });
	return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** A course that is entered just after its first dose keeps that dose, unless it is missed. */
function getInitialEffectiveAt({ firstDoseAt }, now) {
	const isFirstDoseDue = firstDoseAt >= getMissedCutoff(now) && firstDoseAt < now.getTime();
	return isFirstDoseDue ? firstDoseAt : now.getTime();
}

/** A change that waits for tomorrow keeps waiting, or today would get both schedules. */
function getStatusChangeStart({ scheduleEffectiveAt, scheduleStart }, now) {
	const startValues = getScheduleStartValues(now.getTime(), now);
	const hasStarted =
		scheduleEffectiveAt <= now.getTime() || scheduleStart <= startValues.scheduleStart;
	return hasStarted ? startValues : { scheduleEffectiveAt, scheduleStart };
}

/** `stockCountedAt` also advances when `stockAmount` is `null`, because it orders a merge. */
function getStockChanges(medication, stockAmount, now) {
	return { stockAmount, stockCountedAt: getNextTimestamp(medication.stockCountedAt, now) };
}

async function getCourseState(db, medication, now) {
	const { id, totalDoseCount, scheduleEffectiveAt } = medication;
	if (!totalDoseCount) return { medication, doses: [] };
	const startAt = Math.min(scheduleEffectiveAt, now.getTime()) - TIME_ZONE_MARGIN_MS;
	const doses = await listMedicationDosesBetween(db, id, startAt, Number.MAX_SAFE_INTEGER);
	return { medication, doses };
}

/** Returns the schedule `changes` with the fields that derive from them. */
async function prepareScheduleChange(db, medication, changes, now) {
	const scheduleUpdatedAt = getNextTimestamp(medication.scheduleUpdatedAt, now);
	const changedMedication = { ...medication, ...changes, scheduleUpdatedAt };
	await addReplacedSchedule(db, medication);

	const previous = await getCourseState(db, medication, now);
	if (changes.status === 'paused') await cancelPausedDoses(db, changedMedication, now);
	if (changes.status === 'active') await restorePausedDoses(db, medication, now);
	const next = await getCourseState(db, changedMedication, now);
	return { ...changes, ...recalculateCourseBounds(previous, next, now), scheduleUpdatedAt };
}

export function createMedicationService({ database, clock, generateId, events }) {
	/**
	 * Runs `callback(db, now)`, which returns a medication, between two reconciliations. The first
	 * one stores the doses of the outgoing schedule, so that the past stays as it was.
	 */
	async function writeMedication(callback) {
		const medication = await database.write(async (db) => {
			const now = clock.getNow();
			await reconcileStoredDoses(db, now);
			const row = await callback(db, now);
			await reconcileStoredDoses(db, now);
			return row;
		});
		events.emit('recordsChanged', { resources: ['medications', 'doseEvents'], origin: 'local' });
		return medication;
	}

	function editMedication(id, getChanges) {
		return writeMedication(async (db, now) => {
			const changes = await getChanges(db, await requireMedication(db, id), now);
			return updateRecord(db, medications, id, changes, now);
		});
	}

	function setStatus(id, status) {
		return editMedication(id, (db, medication, now) => {
			if (medication.status === status) return {};
			const startValues = getStatusChangeStart(medication, now);
			return prepareScheduleChange(db, medication, { status, ...startValues }, now);
		});
	}

	return {
		/** Stores an active medication and returns its row. Doses start now, so none is missed. */
		createMedication: (formValues) =>
			writeMedication(async (db, now) => {
				const values = { stockAmount: null, ...normalizeValues(formValues) };
				const medication = {
					...values,
					...calculateCourseBounds(values, now),
					id: generateId(),
					status: 'active',
					...getScheduleStartValues(getInitialEffectiveAt(values, now), now),
					scheduleUpdatedAt: now.getTime(),
					stockCountedAt: values.stockAmount === null ? null : now.getTime(),
				};
				await rewindReconciliation(db, medication.scheduleEffectiveAt);
				return insertRecord(db, medications, medication, now);
			}),

		/**
		 * Applies `formValues`, which may be partial, and returns the row. A schedule change starts now
		 * or, with `startsTomorrow`, at midnight. Only a different `stockAmount` is a new count, and a
		 * different `doseUnit` discards the old one.
		 */
		updateMedication: (id, formValues, { startsTomorrow = false } = {}) =>
			editMedication(id, (db, medication, now) => {
				const keptAmount = hasStockUnitChanged(medication, formValues)
					? null
					: medication.stockAmount;
				const { stockAmount = keptAmount, ...values } = normalizeValues(formValues);
				const changes =
					stockAmount === medication.stockAmount
						? values
						: { ...values, ...getStockChanges(medication, stockAmount, now) };
				if (!hasScheduleChanged(medication, values)) return changes;

				const effectiveDate = startsTomorrow ? startOfDay(addDays(now, 1)) : now;
				const startValues = getScheduleStartValues(effectiveDate.getTime(), now);
				return prepareScheduleChange(db, medication, { ...changes, ...startValues }, now);
			}),

		pauseMedication: (id) => setStatus(id, 'paused'),

		resumeMedication: (id) => setStatus(id, 'active'),

		/** Deletes a medication and its future doses. Past doses remain for reports. */
		deleteMedication: (id) =>
			editMedication(id, (db, medication, now) => ({ deletedAt: now.getTime() })),

		/** Stores a new count of the stock, or stops tracking it when `stockAmount` is `null`. */
		setStock: (id, stockAmount) =>
			editMedication(id, (db, medication, now) => getStockChanges(medication, stockAmount, now)),
	};
}
