import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, definePendingSyncIndex, defineSyncColumns } from './columns';

export const medications = sqliteTable(
	'medications',
	{
		id: text().primaryKey(),
		name: text().notNull(),
		ingredient: text(),
		strength: text(),
		doseAmount: real().notNull(),
		doseUnit: text().notNull(),
		/** Sorted times of day. Empty when `isAsNeeded`. */
		times: text({ mode: 'json' }).notNull(),
		/** `'all'`, or an array of weekdays in which 0 is Sunday. */
		weekdays: text({ mode: 'json' }).notNull(),
		startDate: text().notNull(),
		/** Inclusive. */
		endDate: text(),
		status: text().notNull(),
		notes: text(),
		/** The instant from which the current times, days, amounts and status apply. */
		scheduleEffectiveAt: integer().notNull(),
		/** `scheduleEffectiveAt` as a wall-clock `yyyy-MM-dd HH:mm`, which travel does not move. */
		scheduleStart: text(),
		/** Orders schedule changes in a merge. Unlike `scheduleEffectiveAt`, it only increases. */
		scheduleUpdatedAt: integer().notNull(),
		isAsNeeded: defineBooleanColumn(),
		/** Doses fall on every Nth day, counted from `startDate`. */
		intervalDays: integer(),
		/** Overrides `doseAmount` per time of day: `{"22:00": 10}`. */
		amountByTime: text({ mode: 'json' }),
		/** A course is exactly `totalDoseCount` doses, of which the first is at `firstDoseAt`. */
		firstDoseAt: integer(),
		totalDoseCount: integer(),
		/** Derived wall-clock `yyyy-MM-dd HH:mm` of the first and last dose, which travel keeps. */
		courseStart: text(),
		courseEnd: text(),
		/** The stock, in `doseUnit`, when it was counted at `stockCountedAt`. */
		stockAmount: real(),
		stockCountedAt: integer(),
		...defineSyncColumns(),
	},
	(table) => [definePendingSyncIndex('medications', table)],
);
