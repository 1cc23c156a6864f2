import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { definePendingSyncIndex, defineSyncColumns } from './columns';

export const measurements = sqliteTable(
	'measurements',
	{
		id: text().primaryKey(),
		kind: text().notNull(),
		systolic: integer(),
		diastolic: integer(),
		pulse: integer(),
		glucoseMgDl: integer(),
		context: text(),
		measuredAt: integer().notNull(),
		source: text().notNull(),
		class: text().notNull(),
		notes: text(),
		...defineSyncColumns(),
	},
	(table) => [
		index('measurements_kind_measuredAt').on(table.kind, table.measuredAt, table.id),
		definePendingSyncIndex('measurements', table),
	],
);
