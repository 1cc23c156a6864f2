import Sqlite from 'better-sqlite3';

import { createDatabase } from '@/db/database';

/** Opens a real SQLite database at `filePath`, as a `Connection` that can also be closed. */
export function openSqliteConnection(filePath = ':memory:') {
	const sqlite = new Sqlite(filePath);
	return {
		async executeQuery(sql, params = []) {
			const statement = sqlite.prepare(sql);
			if (statement.reader) return statement.raw().all(params);
			statement.run(params);
			return [];
		},
		close: () => sqlite.close(),
	};
}

export function createTestDatabase(connection = openSqliteConnection()) {
	return createDatabase(async () => connection);
}
