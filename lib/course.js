import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { takeFirst } from '@/lib/iterables';
import { isDoseCancelled } from '@/lib/reconciliation';
import {
	addCourseBounds,
	calculateCourseBounds,
	getDoseDateTime,
	isDosePending,
	isInSchedule,
	iterateDateTimes,
	iteratePendingDoses,
	toDateTime,
} from '@/lib/schedule';

/** A first dose that moves by a day or more, or to the future, starts a new course. */
function isSameCourse(previous, next) {
	if (!previous.totalDoseCount || !next.totalDoseCount) return false;
	if (previous.firstDoseAt === next.firstDoseAt) return true;
	const hasStarted = Math.max(previous.firstDoseAt, next.firstDoseAt) < next.scheduleEffectiveAt;
	return hasStarted && Math.abs(next.firstDoseAt - previous.firstDoseAt) < DAY_MS;
}

/** Yields each `dateTime` since the schedule of `medication` began, except those of `doses`. */
function* iterateOtherDateTimes(medication, doses, now) {
	const excludedDateTimes = new Set(doses.map(getDoseDateTime));
	const scheduleStart = medication.scheduleStart ?? toDateTime(medication.scheduleEffectiveAt, now);
	for (const dateTime of iterateDateTimes({ ...medication, scheduleStart }, scheduleStart)) {
		if (!excludedDateTimes.has(dateTime)) yield dateTime;
	}
}

function countRemainingDoses(medication, doses, now) {
	const remaining =
		medication.status === 'paused'
			? iterateOtherDateTimes(medication, doses, now)
			: iteratePendingDoses(medication, doses, now.getTime(), now);
	return [...remaining].length;
}

/** Returns the `dateTime` at which `remainingCount` more doses of `medication` end. */
function findCourseEnd(medication, doses, remainingCount, now) {
	const { scheduleEffectiveAt, scheduleStart } = medication;
	const isInNewSchedule = (dose) =>
		isDosePending(dose) &&
		dose.scheduledAt >= scheduleEffectiveAt &&
		getDoseDateTime(dose) >= scheduleStart;
	const earlierDoses = doses.filter((dose) => !isInNewSchedule(dose));
	// While a change waits for tomorrow, some of the remaining doses keep their old times.
	const keptDoses = earlierDoses.filter(
		(dose) =>
			isDosePending(dose) &&
			dose.scheduledAt >= now.getTime() &&
			!isDoseCancelled(medication, dose),
	);

	const dateTimes = iterateOtherDateTimes(medication, earlierDoses, now);
	const lastDateTime = takeFirst(dateTimes, remainingCount - keptDoses.length).at(-1);
	return lastDateTime ?? toDateTime(scheduleEffectiveAt - MINUTE_MS, now);
}

/**
 * Returns `courseStart` and `courseEnd` after a schedule change, such that the course keeps its
 * number of doses: what remained before an edit or a pause is spread over the new schedule.
 *
 * @param {{medication: object, doses: object[]}} previous - The medication before the change, and
 *   its stored doses since its schedule began.
 * @param {{medication: object, doses: object[]}} next - The same after the change.
 */
export function recalculateCourseBounds(previous, next, now) {
	const before = addCourseBounds(previous.medication, now);
	const after = next.medication;
	if (!isSameCourse(before, after)) return calculateCourseBounds(after, now);

	const hasSameStart = after.firstDoseAt === before.firstDoseAt;
	const courseStart = hasSameStart ? before.courseStart : toDateTime(after.firstDoseAt, now);
	const addedCount = after.totalDoseCount - before.totalDoseCount;
	const remainingCount = countRemainingDoses(before, previous.doses, now) + addedCount;
	const unbounded = { ...after, courseStart, courseEnd: null };
	return { courseStart, courseEnd: findCourseEnd(unbounded, next.doses, remainingCount, now) };
}

/**
 * Returns the `courseEnd` that replaces the undone `dose`, or `null` if none is needed. A dose that
 * was recorded before a change of times counted toward the course, and its undo cancels it.
 */
export function getCourseEndAfterUndo(medication, dose) {
	if (!medication?.courseEnd || !dose.deletedAt || dose.isAsNeeded) return null;
	if (isInSchedule(medication, getDoseDateTime(dose))) return null;
	const { courseEnd } = medication;
	for (const dateTime of iterateDateTimes({ ...medication, courseEnd: null }, courseEnd)) {
		if (dateTime > courseEnd) return dateTime;
	}
	return null;
}
