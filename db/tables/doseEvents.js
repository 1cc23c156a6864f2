import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, definePendingSyncIndex, defineSyncColumns } from './columns';

export const doseEvents = sqliteTable(
	'doseEvents',
	{
		/** `{medicationId}_{yyyyMMdd}_{HHmm}`, or a UUID when `isAsNeeded`. */
		id: text().primaryKey(),
		medicationId: text().notNull(),
		scheduledAt: integer().notNull(),
		status: text().notNull(),
		/** When the dose was taken or skipped. */
		actedAt: integer(),
		snoozedUntil: integer(),
		/** The patient's last action on the dose, undo included. 0 for a generated dose. */
		recordedAt: integer().notNull().default(0),
		isAsNeeded: defineBooleanColumn(),
		// Copied from the medication, so that history outlasts its edits and deletion.
		medicationName: text().notNull(),
		strength: text(),
		doseAmount: real().notNull(),
		doseUnit: text().notNull(),
		...defineSyncColumns(),
	},
	(table) => [
		index('doseEvents_scheduledAt').on(table.scheduledAt),
		index('doseEvents_medicationId_scheduledAt').on(table.medicationId, table.scheduledAt),
		index('doseEvents_medicationId_actedAt').on(table.medicationId, table.actedAt),
		definePendingSyncIndex('doseEvents', table),
	],
);
