import { inArray, sql } from 'drizzle-orm';

import { getSyncedColumns, SYNCED_TABLES } from '@/db/syncTables';
import { isDeepEqual } from '@/lib/equality';
import { mergeRecord } from '@/lib/merge';

/**
 * Merges one page of the server's `records` into the table of `resource`.
 *
 * @returns {Promise<{previous: object | undefined, current: object}[]>} The rows that were written.
 */
export async function mergePulledRecords(db, resource, records) {
	const table = SYNCED_TABLES[resource];
	const columns = getSyncedColumns(resource);
	const ids = records.map(({ id }) => id);
	const storedRows = await db
		.select({ record: columns, isPendingSync: table.isPendingSync, isOnServer: table.isOnServer })
		.from(table)
		.where(inArray(table.id, ids));
	const storedById = new Map(storedRows.map((row) => [row.record.id, row]));

	const changedRows = records
		.map((record) => mergeRow(resource, storedById.get(record.id), pickColumns(record, columns)))
		.filter((row) => !isDeepEqual(row, storedById.get(row.record.id)));
	if (changedRows.length > 0) await upsertRows(db, table, changedRows);

	return changedRows.map(({ record }) => ({
		previous: storedById.get(record.id)?.record,
		current: record,
	}));
}

/** Drops the fields of `record` that are not `columns`, and fills in those that it omits. */
function pickColumns(record, columns) {
	const values = {};
	for (const name in columns) values[name] = record[name] ?? columns[name].default ?? null;
	return values;
}

function mergeRow(resource, storedRow, remote) {
	if (!storedRow) return { record: remote, isPendingSync: false, isOnServer: true };
	const { record: local, isPendingSync } = storedRow;
	const record = mergeRecord(resource, { local, remote, isPendingSync });
	return { record, isPendingSync: !isDeepEqual(record, remote), isOnServer: true };
}

async function upsertRows(db, table, rows) {
	// A merge resolves the conflict for which an upload was rejected, so it also ends the backoff.
	const values = rows.map(({ record, ...flags }) => ({
		...record,
		...flags,
		rejectionCount: 0,
		retryAt: 0,
	}));
	const set = Object.fromEntries(
		Object.keys(values[0]).map((name) => [name, sql`excluded.${sql.identifier(name)}`]),
	);
	await db.insert(table).values(values).onConflictDoUpdate({ target: table.id, set });
}
