// The server holds only a medication's current schedule. Each phone remembers the earlier versions
// that it saw, to recognize doses that a stale phone generated while one of them applied.
import { getLocalValue, setLocalValue } from '@/db/localValues';

const MAX_VERSION_COUNT = 20;

const getKey = (medicationId) => `replacedSchedules:${medicationId}`;

/** Returns earlier versions of the medication with `medicationId`, newest first. */
export async function listReplacedSchedules(db, medicationId) {
	return (await getLocalValue(db, getKey(medicationId))) ?? [];
}

/** Remembers `medication`, a version whose schedule has been replaced. */
export async function addReplacedSchedule(db, medication) {
	const otherVersions = (await listReplacedSchedules(db, medication.id)).filter(
		({ scheduleUpdatedAt }) => scheduleUpdatedAt !== medication.scheduleUpdatedAt,
	);
	const versions = [medication, ...otherVersions].sort(
		(a, b) => b.scheduleUpdatedAt - a.scheduleUpdatedAt,
	);
	await setLocalValue(db, getKey(medication.id), versions.slice(0, MAX_VERSION_COUNT));
}
