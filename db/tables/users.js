import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineSyncColumns } from './columns';

/** The signed-in patient's profile: at most one row, whose id is the Auth uid. */
export const users = sqliteTable('users', {
	id: text().primaryKey(),
	authSubject: text().notNull(),
	displayName: text().notNull(),
	birthYear: integer(),
	allergies: text(),
	timeZone: text().notNull(),
	createdAt: integer().notNull(),
	disclaimerAcceptedAt: integer().notNull(),
	storageConsentVersion: text().notNull(),
	storageConsentAcceptedAt: integer().notNull(),
	...defineSyncColumns(),
});
