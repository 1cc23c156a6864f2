import { countPendingRecords, getNextRetryAt, listDueUploads } from '@/db/syncQueue';
import { createTestDatabase, openSqliteConnection } from '@/test/helpers/sqlite';

const FIRST_BATCH = { afterId: '', limit: 500, now: new Date(0) };

test.each([
	['listDueUploads', (db) => listDueUploads(db, 'doseEvents', FIRST_BATCH)],
	['countPendingRecords', countPendingRecords],
	['getNextRetryAt', getNextRetryAt],
])('%s reads the pending doses and not the history', async (_, readQueue) => {
	const connection = openSqliteConnection();
	const executeQuery = jest.spyOn(connection, 'executeQuery');
	await createTestDatabase(connection).read(readQueue);
	const [sql, params] = executeQuery.mock.calls.find(([text]) =>
		text.includes('from "doseEvents"'),
	);

	const [[, , , planDetail]] = await connection.executeQuery(`EXPLAIN QUERY PLAN ${sql}`, params);

	expect(planDetail).toContain('INDEX doseEvents_pendingSync');
});
