import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { getDoseStatus, getMissedCutoff } from '@/lib/adherence';

/** Returns the range of `scheduledAt` that Today can show: the day and the end of last night. */
export function getTodayRange(now) {
	return {
		startAt: getMissedCutoff(startOfDay(now)),
		endAt: startOfDay(addDays(now, 1)).getTime(),
	};
}

/**
 * Returns how `dose` is presented at `now`.
 *
 * @returns {'upcoming' | 'due' | 'snoozed' | 'taken' | 'skipped' | 'missed'}
 */
export function getDoseState(dose, now) {
	const status = getDoseStatus(dose, now);
	if (status !== 'pending') return status;
	if (dose.snoozedUntil > now.getTime()) return 'snoozed';
	return dose.scheduledAt <= now.getTime() ? 'due' : 'upcoming';
}

/**
 * Groups the scheduled `doses` of `getTodayRange` by time, and adds each one's `state`. Last
 * night's dose stays while it is pending, and after it is recorded today, so that it can be undone.
 *
 * @returns {{scheduledAt: number, isYesterday: boolean, isElapsed: boolean, doses: object[]}[]}
 *   `isElapsed` is whether the time for taking the group's doses has ended.
 */
export function groupTodayDoses(doses, now) {
	const dayStartAt = startOfDay(now).getTime();
	const groupByTime = new Map();

	for (const dose of doses) {
		const { scheduledAt } = dose;
		const isYesterday = scheduledAt < dayStartAt;
		const isCarriedOver = getDoseStatus(dose, now) === 'pending' || dose.recordedAt >= dayStartAt;
		if (dose.isAsNeeded || (isYesterday && !isCarriedOver)) continue;

		const isElapsed = scheduledAt < getMissedCutoff(now);
		const group = groupByTime.get(scheduledAt) ?? {
			scheduledAt,
			isYesterday,
			isElapsed,
			doses: [],
		};
		group.doses.push({ ...dose, state: getDoseState(dose, now) });
		groupByTime.set(scheduledAt, group);
	}
	return [...groupByTime.values()];
}
