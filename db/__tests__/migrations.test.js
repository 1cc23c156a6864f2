import Sqlite from 'better-sqlite3';

import { findRecord } from '@/db/records';
import { countPendingRecords } from '@/db/syncQueue';
import { SYNCED_TABLES } from '@/db/syncTables';
import { readSessionState } from '@/services/session/state';
import { createTestDatabase, openSqliteConnection } from '@/test/helpers/sqlite';

import initialDump from './fixtures/0000_initial.sql';

const SCHEMA_QUERY = `
	SELECT object.type, object.name, field.name, field.type, field."notnull", field.dflt_value
	FROM sqlite_schema AS object LEFT JOIN pragma_table_info(object.name) AS field
	ORDER BY 1, 2, 3`;

async function getMigratedSchema(connection) {
	return createTestDatabase(connection).read(() => connection.executeQuery(SCHEMA_QUERY));
}

describe.each([['0000_initial', initialDump]])('a database created at %s', (_, dump) => {
	const openFixture = () => openSqliteConnection(new Sqlite().exec(dump).serialize());
	const readFixture = (callback) => createTestDatabase(openFixture()).read(callback);

	test('migrates to the schema of a new database', async () => {
		const expectedSchema = await getMigratedSchema(openSqliteConnection());

		expect(await getMigratedSchema(openFixture())).toEqual(expectedSchema);
	});

	test.each([
		['users', 'patient', { displayName: 'Maria', birthYear: 1954 }],
		['medications', 'losartana', { times: ['08:00', '20:00'], amountByTime: { '20:00': 0.5 } }],
		['doseEvents', 'losartana_20270301_0800', { status: 'taken' }],
		['measurements', 'synced-reading', { systolic: 150, diastolic: 95, pulse: 72 }],
		['measurements', 'pending-reading', { glucoseMgDl: 110, notes: 'Antes do café' }],
		['appointments', 'hemograma', { title: 'Hemograma', reminderOffsetMin: 1440 }],
	])('keeps the row of %s with id %s', async (resource, id, expectedValues) => {
		const row = await readFixture((db) => findRecord(db, SYNCED_TABLES[resource], id));

		expect(row).toMatchObject(expectedValues);
	});

	test('keeps its upload queue', async () => {
		expect(await readFixture(countPendingRecords)).toBe(1);
	});

	test('keeps the patient signed in', async () => {
		expect(await readFixture(readSessionState)).toMatchObject({ status: 'ready' });
	});
});
