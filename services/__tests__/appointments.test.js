import { randomUUID } from 'node:crypto';

import mitt from 'mitt';

import { DAY_MS } from '@/constants/time';
import { listPastAppointments, listUpcomingAppointments } from '@/db/appointments';
import { createAppointmentService } from '@/services/appointments';
import { createFakeClock } from '@/test/fakes/clock';
import { createTestDatabase } from '@/test/helpers/sqlite';

const clock = createFakeClock('2027-01-07 10:00');

let database;
let onRecordsChanged;
let service;

beforeEach(() => {
	database = createTestDatabase();
	onRecordsChanged = jest.fn();
	const events = mitt();
	events.on('recordsChanged', onRecordsChanged);
	service = createAppointmentService({ database, clock, events, generateId: randomUUID });
});

const createExam = (title, dayOffset) =>
	service.scheduleAppointment({
		type: 'exam',
		title,
		startsAt: clock.getNow().getTime() + dayOffset * DAY_MS,
	});

async function listTitles(listAppointments) {
	const rows = await database.read((db) => listAppointments(db, clock.getNow()));
	return rows.map(({ title }) => title);
}

test('upcoming appointments are listed nearest first', async () => {
	await Promise.all([createExam('B', 2), createExam('past', -1), createExam('A', 0)]);

	expect(await listTitles(listUpcomingAppointments)).toEqual(['A', 'B']);
});

test('past appointments are listed latest first', async () => {
	await Promise.all([createExam('B', -2), createExam('upcoming', 0), createExam('A', -1)]);

	expect(await listTitles(listPastAppointments)).toEqual(['A', 'B']);
});

test('a cancelled future appointment moves to the past list', async () => {
	const { id } = await createExam('A', 1);
	await service.updateAppointment(id, { status: 'cancelled' });

	expect(await listTitles(listUpcomingAppointments)).toEqual([]);
	expect(await listTitles(listPastAppointments)).toEqual(['A']);
});

test.each([-1, 1])(
	'a deleted appointment %i day from now is in neither list',
	async (dayOffset) => {
		const { id } = await createExam('A', dayOffset);
		await service.softDeleteAppointment(id);

		expect(await listTitles(listUpcomingAppointments)).toEqual([]);
		expect(await listTitles(listPastAppointments)).toEqual([]);
	},
);

test('an edit that follows a deletion restores the appointment', async () => {
	const { id } = await createExam('A', 1);
	await service.softDeleteAppointment(id);
	await service.updateAppointment(id, { title: 'B' });

	expect(await listTitles(listUpcomingAppointments)).toEqual(['B']);
});

test('a committed write emits a local change', async () => {
	await createExam('A', 1);

	expect(onRecordsChanged.mock.calls).toEqual([[{ resources: ['appointments'], origin: 'local' }]]);
});

test('a failed write emits nothing', async () => {
	await expect(service.updateAppointment('unknown', { title: 'A' })).rejects.toThrow('no row');

	expect(onRecordsChanged).not.toHaveBeenCalled();
});
