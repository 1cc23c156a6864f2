// A `dateTime` is a wall-clock time, `yyyy-MM-dd HH:mm`. It identifies a dose in every time zone.
import { constructFrom } from 'date-fns/constructFrom';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { parseLocalDateTime, toDateString, toTimeString } from '@/lib/dates';
import { isDeepEqual } from '@/lib/equality';
import { takeFirst, takeWhile } from '@/lib/iterables';
import { SCHEDULE_FIELDS } from '@/lib/merge';

/** Exceeds the difference between any two time zones, and thus the distance that a dose moves. */
export const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

/** Returns the `dateTime` of `instant` in the time zone of `now`. */
export function toDateTime(instant, now) {
	const date = constructFrom(now, instant);
	return `${toDateString(date)} ${toTimeString(date)}`;
}

/** Returns the medication fields that make a schedule apply from `instant`. */
export function getScheduleStartValues(instant, now) {
	const nextMinute = Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
	return { scheduleEffectiveAt: instant, scheduleStart: toDateTime(nextMinute, now) };
}

/** Returns the `dateTime` in the id of a scheduled `dose`. */
export function getDoseDateTime(dose) {
	return dose.id.replace(/^.*_(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)$/, '$1-$2-$3 $4:$5');
}

/** Returns whether `dose` is neither recorded nor cancelled. A missed dose is pending. */
export function isDosePending(dose) {
	return dose.status === 'pending' && !dose.deletedAt;
}

/** Returns the fields that a dose at `time` (`HH:mm`, optional) copies from `medication`. */
export function getDoseDetails(medication, time) {
	return {
		medicationId: medication.id,
		medicationName: medication.name,
		strength: medication.strength ?? null,
		doseAmount: medication.amountByTime?.[time] ?? medication.doseAmount,
		doseUnit: medication.doseUnit,
	};
}

/** Returns the pending dose of `medication` at `dateTime`, in the time zone of `now`. */
export function createDose(medication, dateTime, now) {
	const [dateString, time] = dateTime.split(' ');
	return {
		id: `${medication.id}_${dateString.replaceAll('-', '')}_${time.replace(':', '')}`,
		scheduledAt: parseLocalDateTime(dateString, time, now).getTime(),
		status: 'pending',
		...getDoseDetails(medication, time),
	};
}

// `Date.parse` reads `yyyy-MM-dd` as UTC, where every day has 24 hours.
function isDoseDay({ startDate, intervalDays, weekdays }, dateString) {
	if (intervalDays) {
		return ((Date.parse(dateString) - Date.parse(startDate)) / DAY_MS) % intervalDays === 0;
	}
	return weekdays === 'all' || weekdays.includes(new Date(dateString).getUTCDay());
}

/** Returns whether the times and days of `medication` include `dateTime`, whatever its status. */
export function isInSchedule(medication, dateTime) {
	const { isAsNeeded, times, startDate, endDate, courseStart, courseEnd } = medication;
	const [dateString, time] = dateTime.split(' ');
	if (isAsNeeded || !times.includes(time)) return false;
	if (dateString < startDate || (endDate && dateString > endDate)) return false;
	if ((courseStart && dateTime < courseStart) || (courseEnd && dateTime > courseEnd)) return false;
	return isDoseDay(medication, dateString);
}

/**
 * Yields each `dateTime` in the schedule of `medication`, from the day of `fromDateTime`. None
 * precedes `scheduleStart`, although travel to the west moves one after `scheduleEffectiveAt`.
 */
export function* iterateDateTimes(medication, fromDateTime) {
	const { isAsNeeded, times, weekdays, intervalDays, startDate, endDate, courseEnd } = medication;
	const hasDoseDays = intervalDays || weekdays === 'all' || weekdays.length > 0;
	if (isAsNeeded || times.length === 0 || !hasDoseDays) return;

	const scheduleStart = medication.scheduleStart ?? startDate;
	const lastDate = courseEnd ? courseEnd.split(' ')[0] : endDate;
	const firstDay = Math.max(Date.parse(startDate), Date.parse(fromDateTime.split(' ')[0]));
	const lastDay = lastDate ? Date.parse(lastDate) : Infinity;
	for (let day = firstDay; day <= lastDay; day += DAY_MS) {
		const [dateString] = new Date(day).toISOString().split('T');
		yield* times
			.map((time) => `${dateString} ${time}`)
			.filter((dateTime) => dateTime >= scheduleStart && isInSchedule(medication, dateTime));
	}
}

/**
 * Returns the first and last `dateTime` of a course that runs without interruption from
 * `firstDoseAt`. Both are `null` when `medication` has no `totalDoseCount`.
 */
export function calculateCourseBounds(medication, now) {
	if (!medication.totalDoseCount) return { courseStart: null, courseEnd: null };
	const courseStart = toDateTime(medication.firstDoseAt, now);
	const course = { ...medication, courseStart, courseEnd: null, scheduleStart: null };
	const dateTimes = iterateDateTimes(course, courseStart);
	const courseEnd = takeFirst(dateTimes, medication.totalDoseCount).at(-1) ?? courseStart;
	return { courseStart, courseEnd };
}

/** Returns `medication` with its course bounds, which unsaved form values do not have yet. */
export function addCourseBounds(medication, now) {
	return medication.courseEnd
		? medication
		: { ...medication, ...calculateCourseBounds(medication, now) };
}

/** Returns whether `medication` is paused or deleted. */
export function isMedicationStopped(medication) {
	return medication.status === 'paused' || Boolean(medication.deletedAt);
}

/**
 * The dose generator. Yields the doses of `medication` from `startAt`, in order, in the time zone of
 * `now`. None precedes `scheduleStart` or, without it, `scheduleEffectiveAt`. The sequence can be
 * infinite. It is empty for a paused, deleted or as-needed medication.
 */
function* iterateDoses(medication, startAt, now) {
	if (isMedicationStopped(medication)) return;
	const { scheduleStart, scheduleEffectiveAt = startAt } = medication;
	const firstAt = scheduleStart ? startAt : Math.max(startAt, scheduleEffectiveAt);
	const schedule = addCourseBounds(medication, now);
	for (const dateTime of iterateDateTimes(schedule, toDateTime(firstAt, now))) {
		const dose = createDose(medication, dateTime, now);
		if (dose.scheduledAt >= firstAt) yield dose;
	}
}

/** Returns the doses that `iterateDoses` yields from `startAt` to `endAt` (exclusive). */
export function generateDoses(medication, startAt, endAt, now) {
	return takeWhile(iterateDoses(medication, startAt, now), (dose) => dose.scheduledAt < endAt);
}

/**
 * Yields the pending doses of `medication` from `startAt`: first the stored ones, then those that
 * the schedule produces after them.
 *
 * @param {object[]} storedDoses - The result of `listCurrentDoses`, for any medications.
 */
export function* iteratePendingDoses(medication, storedDoses, startAt, now) {
	if (isMedicationStopped(medication)) return;
	const ownDoses = storedDoses.filter((dose) => dose.medicationId === medication.id);
	yield* ownDoses.filter((dose) => isDosePending(dose) && dose.scheduledAt >= startAt);

	const storedIds = new Set(ownDoses.map((dose) => dose.id));
	const storedUntil = Math.max(now.getTime(), ownDoses.at(-1)?.scheduledAt ?? 0);
	for (const dose of iterateDoses(medication, storedUntil, now)) {
		if (!storedIds.has(dose.id)) yield dose;
	}
}

/**
 * Returns the first pending dose of `medication` at or after `now`, or `null`.
 *
 * @param {object[]} [storedDoses] - The result of `listCurrentDoses`. Without it, the result
 *   ignores doses that were taken early, and today's doses while a change waits for tomorrow.
 */
export function getNextDose(medication, now, storedDoses = []) {
	const [dose] = takeFirst(iteratePendingDoses(medication, storedDoses, now.getTime(), now), 1);
	return dose ?? null;
}

/** Returns whether the last dose or the end date of `medication` has passed. */
export function isMedicationFinished(medication, now) {
	const { endDate, totalDoseCount, isAsNeeded, status, scheduleEffectiveAt } = medication;
	if (endDate && endDate < toDateString(now)) return true;
	if (isAsNeeded || !(endDate || totalDoseCount)) return false;
	if (scheduleEffectiveAt > now.getTime()) return false;

	// A paused course keeps the doses that remained when it was paused.
	const isPausedCourse = status === 'paused' && Boolean(totalDoseCount);
	const startAt = isPausedCourse ? scheduleEffectiveAt : now.getTime() + 1;
	return iterateDoses({ ...medication, status: 'active' }, startAt, now).next().done;
}

/** Returns whether `values` change the times, days, amounts or status of `medication`. */
export function hasScheduleChanged(medication, values) {
	const ignoreOrder = (value = null) => (Array.isArray(value) ? [...value].sort() : value);
	return SCHEDULE_FIELDS.filter((field) => values[field] !== undefined).some(
		(field) => !isDeepEqual(ignoreOrder(values[field]), ignoreOrder(medication[field])),
	);
}
