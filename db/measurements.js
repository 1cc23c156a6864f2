import { and, asc, desc, eq, gte, isNull, lt, sql } from 'drizzle-orm';

import { measurements } from '@/db/tables';

function selectMeasurements(db, ...conditions) {
	return db
		.select()
		.from(measurements)
		.where(and(isNull(measurements.deletedAt), ...conditions));
}

/** Returns the measurement with `id`, or `null` if it is unknown or deleted. */
export async function getMeasurement(db, id) {
	const [measurement] = await selectMeasurements(db, eq(measurements.id, id));
	return measurement ?? null;
}

/** Returns the measurements of `kind` from `startAt` to `endAt` (exclusive), oldest first. */
export function listMeasurementsBetween(db, kind, startAt, endAt) {
	return selectMeasurements(
		db,
		eq(measurements.kind, kind),
		gte(measurements.measuredAt, startAt),
		lt(measurements.measuredAt, endAt),
	).orderBy(asc(measurements.measuredAt), asc(measurements.id));
}

/**
 * Returns up to `pageSize` measurements of `kind`, newest first.
 *
 * @param {{measuredAt: number, id: string} | null} [page.cursor] - The previous page's last row.
 */
export function listMeasurementPage(db, kind, { cursor, pageSize }) {
	const isAfterCursor = cursor
		? sql`(${measurements.measuredAt}, ${measurements.id}) < (${cursor.measuredAt}, ${cursor.id})`
		: undefined;
	return selectMeasurements(db, eq(measurements.kind, kind), isAfterCursor)
		.orderBy(desc(measurements.measuredAt), desc(measurements.id))
		.limit(pageSize);
}

/** Returns the newest measurement of `kind`, or `null`. */
export async function getLatestMeasurement(db, kind) {
	const [measurement] = await listMeasurementPage(db, kind, { pageSize: 1 });
	return measurement ?? null;
}
