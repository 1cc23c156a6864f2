import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { takeFirst } from '@/lib/iterables';
import {
	addCourseBounds,
	calculateCourseBounds,
	getDoseDateTime,
	iterateDoses,
	toDateTime,
} from '@/lib/schedule';

/** A first dose that moves by a day or more, or to the future, starts a new course. */
function isSameCourse(previous, next) {
	if (!previous.totalDoseCount || !next.totalDoseCount) return false;
	if (previous.firstDoseAt === next.firstDoseAt) return true;
	const hasStarted = Math.max(previous.firstDoseAt, next.firstDoseAt) < next.scheduleEffectiveAt;
	return hasStarted && Math.abs(next.firstDoseAt - previous.firstDoseAt) < DAY_MS;
}

/** Yields the doses from `startAt` as if `medication` were active, except those recorded early. */
function* iterateUnrecordedDoses({ medication, doses }, startAt, now) {
	const recordedDoses = doses.filter((dose) => dose.status !== 'pending');
	const recordedIds = new Set(recordedDoses.map((dose) => dose.id));
	for (const dose of iterateDoses({ ...medication, status: 'active' }, startAt, now)) {
		if (!recordedIds.has(dose.id)) yield dose;
	}
}

/** Counts the doses of an earlier schedule that are still ahead while a change waits. */
function countDosesBeforeChange({ medication, doses }, now) {
	if (medication.status === 'paused') return 0;
	return doses.filter(
		({ status, scheduledAt }) =>
			status === 'pending' &&
			scheduledAt >= now.getTime() &&
			scheduledAt < medication.scheduleEffectiveAt,
	).length;
}

function countRemainingDoses(state, now) {
	const { status, scheduleEffectiveAt } = state.medication;
	const startAt = status === 'paused' ? scheduleEffectiveAt : now.getTime();
	const scheduledDoses = [...iterateUnrecordedDoses(state, startAt, now)];
	return countDosesBeforeChange(state, now) + scheduledDoses.length;
}

/**
 * Returns `courseStart` and `courseEnd` after a schedule change, such that the course keeps its
 * number of doses: what remained before an edit or a pause is spread over the new schedule.
 *
 * @param {{medication: object, doses: object[]}} previous - The medication and its current stored
 *   doses before the change.
 * @param {{medication: object, doses: object[]}} next - The same after the change.
 */
export function recalculateCourseBounds(previous, next, now) {
	const { medication } = next;
	if (!isSameCourse(previous.medication, medication)) return calculateCourseBounds(medication, now);

	const courseStart =
		medication.firstDoseAt === previous.medication.firstDoseAt
			? addCourseBounds(previous.medication, now).courseStart
			: toDateTime(medication.firstDoseAt, now);
	const addedCount = medication.totalDoseCount - previous.medication.totalDoseCount;
	const doseCount =
		countRemainingDoses(previous, now) + addedCount - countDosesBeforeChange(next, now);

	const unbounded = { ...medication, totalDoseCount: null, courseEnd: null };
	const doses = iterateUnrecordedDoses(
		{ ...next, medication: unbounded },
		medication.firstDoseAt,
		now,
	);
	const lastDose = takeFirst(doses, doseCount).at(-1);
	const courseEnd = lastDose
		? getDoseDateTime(lastDose)
		: toDateTime(medication.scheduleEffectiveAt - MINUTE_MS, now);
	return { courseStart, courseEnd };
}
