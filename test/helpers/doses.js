import { listDosesBetween } from '@/db/doses';
import { toDateTime } from '@/lib/schedule';

/** Returns the stored doses whose local `dateTime` starts with `prefix`, with that field. */
export async function listDoses({ database, clock }, prefix = '') {
	const doses = await database.read((db) => listDosesBetween(db, 0, Number.MAX_SAFE_INTEGER));
	return doses
		.map((dose) => ({ ...dose, dateTime: toDateTime(dose.scheduledAt, clock.getNow()) }))
		.filter(({ dateTime }) => dateTime.startsWith(prefix));
}
