import { deleteRecord, findRecord, insertRecord, updateRecord } from '@/db/records';
import { appointments } from '@/db/tables';
import { createTestDatabase } from '@/test/helpers/sqlite';

const NOW = new Date('2027-01-07T12:00:00Z');
const APPOINTMENT = { id: 'a', type: 'exam', title: 'Hemograma', startsAt: 1, status: 'scheduled' };

let database;

beforeEach(async () => {
	database = createTestDatabase();
	await database.write((db) => insertRecord(db, appointments, APPOINTMENT, NOW));
});

const findAppointment = () => database.read((db) => findRecord(db, appointments, 'a'));

test('an inserted record is pending sync', async () => {
	expect(await findAppointment()).toMatchObject({ isPendingSync: true, revision: 1 });
});

test('an edit increases updatedAt even when the clock is behind', async () => {
	const earlierNow = new Date('2027-01-06T12:00:00Z');
	await database.write((db) => updateRecord(db, appointments, 'a', { title: 'TSH' }, earlierNow));

	expect((await findAppointment()).updatedAt).toBe(NOW.getTime() + 1);
});

test('a deleted record remains as a tombstone', async () => {
	await database.write((db) => deleteRecord(db, appointments, 'a', NOW));

	expect((await findAppointment()).deletedAt).toBe(NOW.getTime());
});

test('an edit of an unknown id is an error', async () => {
	const result = database.write((db) => updateRecord(db, appointments, 'b', {}, NOW));

	await expect(result).rejects.toThrow('no row has id "b"');
});

test('a failed transaction does not roll back a concurrent one', async () => {
	await Promise.allSettled([
		database.write(async (db) => {
			await updateRecord(db, appointments, 'a', { title: 'TSH' }, NOW);
			throw new Error('Injected failure');
		}),
		database.write((db) => updateRecord(db, appointments, 'a', { status: 'done' }, NOW)),
	]);

	expect(await findAppointment()).toMatchObject({ title: 'Hemograma', status: 'done' });
});
