import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { HOUR_MS } from '@/constants/time';

export const ADHERENCE_DAY_COUNT = 30;
const MISSED_AFTER_MS = 2 * HOUR_MS;

/** Returns the instant before which a pending dose is missed at `now`. */
export function getMissedCutoff(now) {
	return now.getTime() - MISSED_AFTER_MS;
}

/** Returns the stored status of `dose`, or `missed` when it is pending and over 2 h late. */
export function getDoseStatus(dose, now) {
	return dose.status === 'pending' && dose.scheduledAt < getMissedCutoff(now)
		? 'missed'
		: dose.status;
}

/** Returns the first instant of the 30 local days that end on the day of `now`. */
export function getAdherenceWindowStart(now) {
	return startOfDay(subDays(now, ADHERENCE_DAY_COUNT - 1)).getTime();
}

/**
 * Returns taken ÷ (taken + skipped + missed) as a whole percentage, or `null` without a due dose.
 * Rounding never yields 100 while a dose was not taken.
 */
export function calculateAdherencePercent({ takenCount, skippedCount, missedCount }) {
	const dueCount = takenCount + skippedCount + missedCount;
	if (dueCount === 0) return null;
	const percent = Math.round((100 * takenCount) / dueCount);
	return takenCount < dueCount ? Math.min(percent, 99) : percent;
}

/**
 * Counts `doses` by their status at `now`. Tombstones and as-needed doses do not count.
 *
 * @returns {{takenCount: number, skippedCount: number, missedCount: number, percent: number | null}}
 */
export function calculateAdherence(doses, now) {
	const countByStatus = { pending: 0, taken: 0, skipped: 0, missed: 0 };
	for (const dose of doses) {
		if (!dose.deletedAt && !dose.isAsNeeded) countByStatus[getDoseStatus(dose, now)] += 1;
	}
	const counts = {
		takenCount: countByStatus.taken,
		skippedCount: countByStatus.skipped,
		missedCount: countByStatus.missed,
	};
	return { ...counts, percent: calculateAdherencePercent(counts) };
}
