import { sql } from 'drizzle-orm';
import { index, integer } from 'drizzle-orm/sqlite-core';

export const defineBooleanColumn = () => integer({ mode: 'boolean' }).notNull().default(false);

export const defineSyncColumns = () => ({
	updatedAt: integer().notNull(),
	deletedAt: integer(),
	// The columns below never leave the phone.
	/** Increases with each local write, so that an upload acknowledges only what it sent. */
	revision: integer().notNull().default(0),
	isPendingSync: defineBooleanColumn(),
	/** Whether the server is known to hold some version of the row. */
	isOnServer: defineBooleanColumn(),
	rejectionCount: integer().notNull().default(0),
	retryAt: integer().notNull().default(0),
});

export const definePendingSyncIndex = (tableName, table) =>
	index(`${tableName}_pendingSync`)
		.on(table.id)
		.where(sql`isPendingSync = 1`);
