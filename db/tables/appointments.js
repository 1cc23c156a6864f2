import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { definePendingSyncIndex, defineSyncColumns } from './columns';

export const appointments = sqliteTable(
	'appointments',
	{
		id: text().primaryKey(),
		type: text().notNull(),
		title: text().notNull(),
		place: text(),
		startsAt: integer().notNull(),
		reminderOffsetMin: integer(),
		status: text().notNull(),
		notes: text(),
		...defineSyncColumns(),
	},
	(table) => [
		index('appointments_startsAt').on(table.startsAt),
		definePendingSyncIndex('appointments', table),
	],
);
