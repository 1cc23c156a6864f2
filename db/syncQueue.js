// The upload queue is the set of rows whose `isPendingSync` is set.
import { and, eq, gt, inArray, lte, min, or, sql } from 'drizzle-orm';

import { getSyncedColumns, SYNCED_TABLES } from '@/db/syncTables';
import { doseEvents } from '@/db/tables';
import { calculateRetryDelay, MAX_RETRY_DELAY_MS } from '@/lib/backoff';

/** @typedef {{record: object, revision: number, rejectionCount: number}} Upload */

// A literal, not a parameter, so that SQLite matches it to the partial index.
const isPending = (table) => sql`${table.isPendingSync} = 1`;

const isRejected = (table) => and(isPending(table), gt(table.rejectionCount, 0));

/**
 * Returns up to `limit` pending rows after `afterId`, without those in backoff at `now`.
 *
 * @returns {Promise<Upload[]>}
 */
export function listDueUploads(db, resource, { afterId, limit, now }) {
	const table = SYNCED_TABLES[resource];
	// A `retryAt` beyond the longest delay means that the clock was set back.
	const isDue = or(
		lte(table.retryAt, now.getTime()),
		gt(table.retryAt, now.getTime() + MAX_RETRY_DELAY_MS),
	);
	return db
		.select({
			record: getSyncedColumns(resource),
			revision: table.revision,
			rejectionCount: table.rejectionCount,
		})
		.from(table)
		.where(and(isPending(table), gt(table.id, afterId), isDue))
		.orderBy(table.id)
		.limit(limit);
}

/** Clears the pending flag of each of `uploads`, unless its row was edited in the meantime. */
export async function acknowledgeUploads(db, resource, uploads) {
	const table = SYNCED_TABLES[resource];
	for (const revision of new Set(uploads.map((upload) => upload.revision))) {
		const ids = uploads
			.filter((upload) => upload.revision === revision)
			.map(({ record }) => record.id);
		await db
			.update(table)
			.set({
				isPendingSync: sql`${table.revision} <> ${revision}`,
				isOnServer: true,
				rejectionCount: 0,
				retryAt: 0,
			})
			.where(inArray(table.id, ids));
	}
}

/** Puts the row of a rejected `upload` in backoff, unless it was edited in the meantime. */
export async function postponeUpload(db, resource, upload, now) {
	const table = SYNCED_TABLES[resource];
	const rejectionCount = upload.rejectionCount + 1;
	await db
		.update(table)
		.set({ rejectionCount, retryAt: now.getTime() + calculateRetryDelay(rejectionCount) })
		.where(and(eq(table.id, upload.record.id), eq(table.revision, upload.revision)));
}

/** Makes every rejected row due. */
export async function resetUploadBackoff(db) {
	for (const table of Object.values(SYNCED_TABLES)) {
		await db.update(table).set({ retryAt: 0 }).where(isRejected(table));
	}
}

export async function hasRejectedDoses(db) {
	return (await db.$count(doseEvents, isRejected(doseEvents))) > 0;
}

/** Returns the earliest `retryAt` of a rejected row, or `null` when no row is rejected. */
export async function getNextRetryAt(db) {
	const instants = [];
	for (const table of Object.values(SYNCED_TABLES)) {
		const [{ retryAt }] = await db
			.select({ retryAt: min(table.retryAt) })
			.from(table)
			.where(isRejected(table));
		if (retryAt !== null) instants.push(retryAt);
	}
	return instants.length > 0 ? Math.min(...instants) : null;
}

/** Counts the pending rows that the patient made. Any phone can generate a dose again. */
export async function countPendingRecords(db) {
	let pendingCount = 0;
	for (const table of Object.values(SYNCED_TABLES)) {
		const isPatientRecord = table === doseEvents ? gt(doseEvents.recordedAt, 0) : undefined;
		pendingCount += await db.$count(table, and(isPending(table), isPatientRecord));
	}
	return pendingCount;
}
