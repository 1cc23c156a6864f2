// The server knows only what the phone has uploaded, so adherence ends at the last complete sync.
import { constructFrom } from 'date-fns/constructFrom';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';

import { HOUR_MS } from '@/constants/time';
import {
	ADHERENCE_DAY_COUNT,
	calculateAdherencePercent,
	getAdherenceWindowStart,
	getMissedCutoff,
} from '@/lib/adherence';

/** Allows a weekend without a connection. */
const STALE_AFTER_MS = 72 * HOUR_MS;

export function isSyncStale({ now, syncedUntil }) {
	return now.getTime() - syncedUntil.getTime() > STALE_AFTER_MS;
}

/**
 * Returns the query for the doses of the 30-day window, through the day of the last sync. As in the
 * app, a dose that was taken ahead of its time on that day counts.
 */
export function queryWindowDoses({ reference, now, syncedUntil }) {
	return reference
		.collection('doseEvents')
		.where('scheduledAt', '>=', new Date(getAdherenceWindowStart(now)))
		.where('scheduledAt', '<=', new Date(endOfDay(constructFrom(now, syncedUntil))));
}

/** Subtracts as-needed doses, because `isAsNeeded == false` would not match an absent field. */
async function countScheduledDoses(query) {
	const [allDoses, asNeededDoses] = await Promise.all([
		query.count().get(),
		query.where('isAsNeeded', '==', true).count().get(),
	]);
	return allDoses.data().count - asNeededDoses.data().count;
}

/** Returns the counts of `calculateAdherence` from six `count()` queries, without reading a dose. */
export async function fetchDoseCounts(patient) {
	const doses = queryWindowDoses(patient).where('deletedAt', '==', null);
	const missedCutoff = new Date(getMissedCutoff(patient.syncedUntil));
	const [takenCount, skippedCount, missedCount] = await Promise.all(
		[
			doses.where('status', '==', 'taken'),
			doses.where('status', '==', 'skipped'),
			doses.where('status', '==', 'pending').where('scheduledAt', '<', missedCutoff),
		].map(countScheduledDoses),
	);
	return { takenCount, skippedCount, missedCount };
}

/** Withholds `percent` once the sync is stale, so that such a patient never looks adherent. */
export function presentAdherence(counts, patient) {
	const { now, syncedUntil } = patient;
	const percentUntilLastSync = calculateAdherencePercent(counts);
	const daysSinceSync = differenceInCalendarDays(now, constructFrom(now, syncedUntil));
	return {
		...counts,
		percent: isSyncStale(patient) ? null : percentUntilLastSync,
		percentUntilLastSync,
		unknownDayCount: Math.min(daysSinceSync, ADHERENCE_DAY_COUNT),
	};
}
