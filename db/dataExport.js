import { gt } from 'drizzle-orm';

import { getSyncedColumns, SYNCED_TABLES } from '@/db/syncTables';

/** Returns at most `pageSize` records of `resource` whose id follows `afterId`, tombstones included. */
export function listExportPage(db, resource, { afterId, pageSize }) {
	const table = SYNCED_TABLES[resource];
	return db
		.select(getSyncedColumns(resource))
		.from(table)
		.where(gt(table.id, afterId))
		.orderBy(table.id)
		.limit(pageSize);
}
