// Local writes to any synced table. Each one marks the row as pending sync.
import { eq, sql } from 'drizzle-orm';

/** Returns the row of `table` with `id`, even if it is a tombstone, or `null`. */
export async function findRecord(db, table, id) {
	const [row] = await db.select().from(table).where(eq(table.id, id));
	return row ?? null;
}

/** Returns the sync columns of a row that is created at `now`. */
export function getInsertSyncValues(now) {
	return { updatedAt: now.getTime(), revision: 1, isPendingSync: true };
}

/**
 * Returns the sync columns of a row of `table` that is edited at `now`. `updatedAt` exceeds its
 * previous value even when the phone's clock is behind.
 */
export function getUpdateSyncValues(table, now) {
	return {
		updatedAt: sql`max(${now.getTime()}, ${table.updatedAt} + 1)`,
		revision: sql`${table.revision} + 1`,
		isPendingSync: true,
		rejectionCount: 0,
		retryAt: 0,
	};
}

/** Inserts `values` into `table` and returns the row. */
export async function insertRecord(db, table, values, now) {
	const [row] = await db
		.insert(table)
		.values({ ...values, ...getInsertSyncValues(now) })
		.returning();
	return row;
}

/** Applies `changes` to the row of `table` with `id` and returns the row. Throws if none exists. */
export async function updateRecord(db, table, id, changes, now) {
	const [row] = await db
		.update(table)
		.set({ ...changes, ...getUpdateSyncValues(table, now) })
		.where(eq(table.id, id))
		.returning();
	if (!row) throw new Error(`Cannot update record: no row has id "${id}".`);
	return row;
}

/** Turns the row of `table` with `id` into a tombstone, so that the deletion syncs. */
export function deleteRecord(db, table, id, now) {
	return updateRecord(db, table, id, { deletedAt: now.getTime() }, now);
}
