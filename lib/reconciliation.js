import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { getDoseStatus } from '@/lib/adherence';
import {
	addCourseBounds,
	createDose,
	generateDoses,
	getDoseDateTime,
	isDosePending,
	isInSchedule,
} from '@/lib/schedule';

/** Doses are stored for today and for this many days after it. */
const GENERATED_DAY_COUNT = 7;

/** A pause applies at once, even if its `scheduleEffectiveAt` is that of a change for tomorrow. */
function getStoppedAt({ status, scheduleEffectiveAt, scheduleUpdatedAt, deletedAt }) {
	const pausedAt = status === 'paused' ? Math.min(scheduleEffectiveAt, scheduleUpdatedAt) : null;
	return Math.min(pausedAt ?? Infinity, deletedAt ?? Infinity);
}

/** Returns whether the schedule or status of `medication` cancels its stored, pending `dose`. */
export function isDoseCancelled(medication, dose) {
	if (dose.scheduledAt >= getStoppedAt(medication)) return true;
	if (dose.scheduledAt < medication.scheduleEffectiveAt) return false;
	return !isInSchedule(medication, getDoseDateTime(dose));
}

/** Returns the values that the pending `dose` must have under the schedule of `medication`. */
function getExpectedValues(medication, dose, now) {
	// `deletedAt` identifies the change that cancelled the dose, so that a resume can find it.
	if (isDoseCancelled(medication, dose)) {
		return { deletedAt: medication.scheduleUpdatedAt, snoozedUntil: null };
	}
	if (getDoseStatus(dose, now) === 'missed') return {};
	// A dose of the earlier schedule keeps its strength, because its amount refers to that strength.
	if (dose.scheduledAt < medication.scheduleEffectiveAt) return { medicationName: medication.name };

	const { scheduledAt, ...details } = createDose(medication, getDoseDateTime(dose), now);
	// A new time zone moves no dose into the past (no reminder) or out of it (a second reminder).
	const canMove = Math.min(scheduledAt, dose.scheduledAt) > now.getTime();
	if (scheduledAt === dose.scheduledAt || !canMove) return details;
	return { ...details, scheduledAt, snoozedUntil: null };
}

function listUpdates(medication, storedDoses, now) {
	return storedDoses.filter(isDosePending).flatMap((dose) => {
		const changes = getExpectedValues(medication, dose, now);
		const hasChanged = Object.keys(changes).some((field) => changes[field] !== dose[field]);
		return hasChanged ? [{ id: dose.id, changes }] : [];
	});
}

function listMissingDoses(medication, storedDoses, startAt, now) {
	const storedIds = new Set(storedDoses.map((dose) => dose.id));
	const horizonAt = startOfDay(addDays(now, GENERATED_DAY_COUNT + 1)).getTime();
	// Stored doses never have a gap, also where a clock that was ahead generated further days.
	const endAt = Math.max(horizonAt, storedDoses.at(-1)?.scheduledAt ?? 0);
	return generateDoses(medication, startAt, endAt, now).filter((dose) => !storedIds.has(dose.id));
}

/**
 * Returns the writes that make the pending doses of `medication` equal to what its schedule
 * produces. Taken and skipped doses never change.
 *
 * @param {object[]} storedDoses - Its doses from `startAt - TIME_ZONE_MARGIN_MS`, in order and
 *   without tombstones.
 * @param {number} startAt - The instant from which missing doses are generated.
 * @returns {{updates: {id: string, changes: object}[], missingDoses: object[]}}
 */
export function planReconciliation(medication, storedDoses, startAt, now) {
	const schedule = addCourseBounds(medication, now);
	return {
		updates: listUpdates(schedule, storedDoses, now),
		missingDoses: listMissingDoses(schedule, storedDoses, startAt, now),
	};
}

/**
 * Returns the changes that undo the recorded `dose`. The dose can be older than the next
 * reconciliation reaches, so this also cancels it if the schedule no longer has it.
 *
 * @param {object | null} medication - `null` if sync has not delivered it yet.
 */
export function getUndoChanges(medication, dose, now) {
	if (dose.isAsNeeded) return { deletedAt: now.getTime() };
	const changes = { status: 'pending', actedAt: null };
	if (!medication) return changes;
	const schedule = addCourseBounds(medication, now);
	return { ...changes, ...getExpectedValues(schedule, { ...dose, ...changes }, now) };
}
