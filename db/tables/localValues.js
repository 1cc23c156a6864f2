import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** State that belongs to this phone and is never synced: session, cursors, caches, settings. */
export const localValues = sqliteTable('localValues', {
	key: text().primaryKey(),
	value: text({ mode: 'json' }).notNull(),
});
