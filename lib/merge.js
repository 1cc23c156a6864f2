// The conflict rule. firestore.rules accepts every record that this merge produces.
import { isDeepEqual } from '@/lib/equality';

/** The medication fields that decide which doses exist. `scheduleUpdatedAt` orders their changes. */
export const SCHEDULE_FIELDS = [
	'times',
	'weekdays',
	'startDate',
	'endDate',
	'status',
	'doseAmount',
	'doseUnit',
	'isAsNeeded',
	'intervalDays',
	'amountByTime',
	'firstDoseAt',
	'totalDoseCount',
	'courseStart',
	'courseEnd',
];

/** Each group of medication fields merges on its own, by the timestamp that is its key. */
const FIELDS_BY_VERSION_FIELD = {
	scheduleUpdatedAt: [...SCHEDULE_FIELDS, 'scheduleEffectiveAt', 'scheduleStart'],
	stockCountedAt: ['stockAmount'],
};

/**
 * Merges this phone's copy of a record with the server's.
 *
 * @param {string} resource - The table name.
 * @param {{local: object, remote: object, isPendingSync: boolean}} copies - A tie goes to `remote`,
 *   unless `local` is pending sync.
 * @returns {object} The record to keep. It needs an upload if it differs from `remote`.
 */
export function mergeRecord(resource, copies) {
	if (resource === 'users') return mergeUser(copies);
	if (resource === 'medications') return mergeMedication(copies);
	if (resource === 'doseEvents') return selectLater(copies, ['recordedAt', 'updatedAt']);
	return selectLater(copies, ['updatedAt']);
}

/** Returns whether a merge gave the medication another version of its schedule, or deleted it. */
export function isScheduleReplaced(previous, current) {
	const fields = [...FIELDS_BY_VERSION_FIELD.scheduleUpdatedAt, 'deletedAt'];
	return fields.some((field) => !isDeepEqual(previous[field], current[field]));
}

function selectLater({ local, remote, isPendingSync }, versionFields) {
	for (const field of versionFields) {
		const difference = (local[field] ?? 0) - (remote[field] ?? 0);
		if (difference !== 0) return difference > 0 ? local : remote;
	}
	return isPendingSync ? local : remote;
}

function mergeUser(copies) {
	const isRepeatedOnboarding = copies.local.createdAt !== copies.remote.createdAt;
	return isRepeatedOnboarding ? copies.remote : selectLater(copies, ['updatedAt']);
}

function mergeMedication(copies) {
	if (copies.remote.deletedAt !== null) return copies.remote;

	const merged = { ...selectLater(copies, ['updatedAt']), deletedAt: copies.local.deletedAt };
	for (const [versionField, fields] of Object.entries(FIELDS_BY_VERSION_FIELD)) {
		const source = selectLater(copies, [versionField, 'updatedAt']);
		for (const field of [versionField, ...fields]) merged[field] = source[field];
	}
	return merged;
}
