import {
	getLatestMeasurement,
	getMeasurement,
	listMeasurementPage,
	listMeasurementsBetween,
} from '@/db/measurements';
import { createMeasurementService } from '@/services/measurements';
import { buildGlucose, buildPressure } from '@/test/helpers/measurements';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';
import { createTestDatabase, openSqliteConnection } from '@/test/helpers/sqlite';

let connection;
let database;
let service;

beforeEach(() => {
	connection = openSqliteConnection();
	database = createTestDatabase(connection);
	service = createMeasurementService(createOfflinePhone('2027-01-07 12:00', { database }));
});

afterEach(() => connection.close());

test('a partial edit is classified with the stored values', async () => {
	const { id } = await service.createMeasurement(buildGlucose(130, 'fasting'));
	expect(await service.updateMeasurement(id, { context: 'postMeal' })).toMatchObject({
		glucoseMgDl: 130,
		class: 'normal',
	});
});

test('a deletion leaves a tombstone to upload', async () => {
	const { id } = await service.createMeasurement(buildPressure(120, 80));
	expect(await service.deleteMeasurement(id)).toMatchObject({
		deletedAt: expect.any(Number),
		isPendingSync: true,
	});
});

test('an edit restores a measurement that was deleted while its form was open', async () => {
	const { id } = await service.createMeasurement(buildPressure(120, 80));
	await service.deleteMeasurement(id);
	await service.updateMeasurement(id, { systolic: 125 });
	expect(await database.read((db) => getMeasurement(db, id))).toMatchObject({ systolic: 125 });
});

test('the latest measurement is the newest of its kind that is not deleted', async () => {
	await service.createMeasurement(buildPressure(121, 80, '2027-01-07 08:00'));
	await service.createMeasurement(buildPressure(122, 80, '2027-01-06 08:00'));
	await service.createMeasurement(buildGlucose(90, 'fasting', '2027-01-07 09:00'));
	const { id } = await service.createMeasurement(buildPressure(123, 80, '2027-01-07 10:00'));
	await service.deleteMeasurement(id);
	expect(await database.read((db) => getLatestMeasurement(db, 'bp'))).toMatchObject({
		systolic: 121,
	});
});

test('pages neither skip nor repeat measurements that share an instant', async () => {
	const values = [121, 122, 123, 124, 125];
	for (const systolic of values) await service.createMeasurement(buildPressure(systolic, 80));
	const readPage = (cursor) =>
		database.read((db) => listMeasurementPage(db, 'bp', { cursor, pageSize: 3 }));

	const firstPage = await readPage(null);
	const secondPage = await readPage(firstPage.at(-1));

	expect([...firstPage, ...secondPage].map(({ systolic }) => systolic).sort()).toEqual(values);
});

test.each([
	[
		'a page',
		(db) => listMeasurementPage(db, 'bp', { cursor: { measuredAt: 1, id: 'a' }, pageSize: 20 }),
	],
	['a period', (db) => listMeasurementsBetween(db, 'bp', 0, 1)],
])('reading %s uses one index range and no sort', async (name, read) => {
	const executeQuery = jest.spyOn(connection, 'executeQuery');
	await database.read(read);
	const [sql, params] = executeQuery.mock.lastCall;

	const plan = await connection.executeQuery(`EXPLAIN QUERY PLAN ${sql}`, params);

	expect(plan.map((row) => row.at(-1))).toEqual([
		expect.stringMatching(/^SEARCH .* USING INDEX .*\(kind=\? AND \(?measuredAt/),
	]);
});
