import { Mutex } from 'async-mutex';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import migrations from '@/db/migrations/migrations';

/**
 * @typedef {object} Connection
 * @property {(sql: string, params: unknown[]) => Promise<unknown[][]>} executeQuery
 *   Runs one statement and returns its rows as arrays of column values.
 */

/**
 * Creates the app's database, which opens and migrates on first use.
 *
 * One mutex guards the single connection. Without it, an unrelated query would join an open
 * transaction. A callback must therefore not call `read` or `write`, or wait for the network.
 *
 * @param {() => Promise<Connection>} openConnection
 */
export function createDatabase(openConnection) {
	const mutex = new Mutex();
	let db;

	function runExclusive(callback) {
		return mutex.runExclusive(async () => {
			db ??= await openMigratedDatabase(openConnection);
			return callback(db);
		});
	}

	return {
		/** Runs `callback(db)` and returns its result. */
		read: runExclusive,
		/** Runs `callback(db)` in a transaction, which rolls back if the callback throws. */
		write: (callback) => runExclusive(() => db.transaction(callback)),
	};
}

async function openMigratedDatabase(openConnection) {
	const connection = await openConnection();
	const db = drizzle(async (sql, params, method) => {
		const rows = await connection.executeQuery(sql, params);
		return { rows: method === 'get' ? rows[0] : rows };
	});
	await migrate(db, migrations);
	return db;
}
