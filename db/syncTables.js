import { getTableColumns } from 'drizzle-orm';

import { appointments, doseEvents, measurements, medications, users } from '@/db/tables';

/** The synced tables by resource name, in sync order: a medication precedes its doses. */
export const SYNCED_TABLES = { users, medications, doseEvents, measurements, appointments };

const PHONE_ONLY_COLUMNS = ['revision', 'isPendingSync', 'isOnServer', 'rejectionCount', 'retryAt'];

/** Returns the columns of `resource` that the server also stores, by name. */
export function getSyncedColumns(resource) {
	// A profile is erased by the server and has no tombstone.
	const excludedNames = [...PHONE_ONLY_COLUMNS, ...(resource === 'users' ? ['deletedAt'] : [])];
	const entries = Object.entries(getTableColumns(SYNCED_TABLES[resource]));
	return Object.fromEntries(entries.filter(([name]) => !excludedNames.includes(name)));
}
