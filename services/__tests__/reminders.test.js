import { updateRecord } from '@/db/records';
import { doseEvents } from '@/db/tables';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const MORNING = '2027-01-07 08:00';

let phone;

beforeEach(async () => {
	phone = createOfflinePhone('2027-01-07 07:00');
	await phone.addMedication();
	await phone.addMedication({ name: 'Metformina', strength: '850 mg' });
	await phone.planNotifications();
});

/** Runs `callback` with the service started, and waits for the work that it causes. */
async function runWhileStarted(callback) {
	phone.reminders.start();
	await phone.reminders.refreshReminders();
	await callback();
	await phone.reminders.stop();
}

const listStatuses = async () => (await phone.listDoses(MORNING)).map(({ status }) => status);
const getFirstDateTime = () => phone.formatInstant(phone.notifier.getScheduled()[0].fireAt);

describe('applying the plan', () => {
	test('an unchanged plan schedules nothing', async () => {
		const schedule = jest.spyOn(phone.notifier, 'schedule');
		await phone.planNotifications();

		expect(schedule).not.toHaveBeenCalled();
	});

	test('a cold start reschedules everything', async () => {
		const schedule = jest.spyOn(phone.notifier, 'schedule');
		await phone.restartProcess().planNotifications();

		expect(schedule).toHaveBeenCalledTimes(60);
	});

	test('entering the foreground reschedules everything', async () => {
		const schedule = jest.spyOn(phone.notifier, 'schedule');
		await runWhileStarted(phone.lifecycle.enterForeground);

		expect(schedule).toHaveBeenCalledTimes(60);
	});

	test('a write replans', async () => {
		await runWhileStarted(() => phone.addMedication({ times: ['07:30'] }));

		expect(getFirstDateTime()).toBe('2027-01-07 07:30');
	});

	test('a reminder that the system has delayed is not cancelled', async () => {
		phone.clock.setTime('2027-01-07 08:20');

		expect((await phone.planNotifications())[0].dateTime).toBe(MORNING);
	});

	test('a delivered reminder is not scheduled again', async () => {
		phone.fireUntil(MORNING);

		expect((await phone.restartProcess().planNotifications())[0].dateTime).toBe('2027-01-07 08:30');
	});

	test('a failure is reported, and the next run completes the plan', async () => {
		const error = new Error('Injected failure');
		await runWhileStarted(() => {
			jest.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(error);
			return phone.addMedication({ times: ['07:30'] });
		});

		expect(phone.crashReporter.errors).toEqual([error]);
		expect((await phone.planNotifications())[0].dateTime).toBe('2027-01-07 07:30');
	});

	test('clearing the phone cancels what a run in flight schedules', async () => {
		await runWhileStarted(() => {
			phone.lifecycle.enterForeground();
			phone.events.emit('localDataCleared');
		});

		expect(phone.notifier.getScheduled()).toEqual([]);
	});
});

describe('a delivered reminder', () => {
	let reminder;

	beforeEach(() => {
		[reminder] = phone.fireUntil(MORNING);
	});

	test.each(['taken', 'skipped'])('records all of its doses as %s', async (action) => {
		await runWhileStarted(() => phone.notifier.sendResponse(reminder, action));

		expect(await listStatuses()).toEqual([action, action]);
	});

	test('changes only the doses that are not recorded yet', async () => {
		await phone.takeDose(MORNING);
		await phone.sendAction(reminder, 'skipped');

		expect(await listStatuses()).toEqual(['taken', 'skipped']);
	});

	test('does not repeat an action that was undone', async () => {
		await phone.sendAction(reminder, 'taken');
		await phone.doses.undoDose(reminder.data.doseIds[0]);
		await phone.restartProcess().sendAction(reminder, 'taken');

		expect(await listStatuses()).toEqual(['pending', 'taken']);
	});

	test('stays in the tray and accepts a retry after a failed write', async () => {
		jest.spyOn(phone.doses, 'recordDoses').mockRejectedValueOnce(new Error('Injected failure'));
		await expect(phone.sendAction(reminder, 'taken')).rejects.toThrow('Injected failure');
		const [presented] = await phone.notifier.listPresented();
		await phone.sendAction(presented, 'taken');

		expect(await listStatuses()).toEqual(['taken', 'taken']);
	});

	test('leaves the tray after a snooze', async () => {
		await phone.sendAction(reminder, 'snooze');

		expect(await phone.notifier.listPresented()).toEqual([]);
	});

	test('can be snoozed again from its snooze', async () => {
		await phone.sendAction(reminder, 'snooze');
		await phone.sendAction(phone.fireUntil('2027-01-07 08:10')[0], 'snooze');

		expect(getFirstDateTime()).toBe('2027-01-07 08:20');
	});

	test('stays in the tray while one of its doses is pending', async () => {
		await runWhileStarted(() => phone.takeDose(MORNING));

		expect(await phone.notifier.listPresented()).toEqual([reminder]);
	});

	test('leaves the tray when its doses are recorded in the app', async () => {
		await runWhileStarted(() => phone.doses.recordDoses(reminder.data.doseIds, 'taken'));

		expect(await phone.notifier.listPresented()).toEqual([]);
	});

	test('leaves the tray when a pull records its doses', async () => {
		await runWhileStarted(async () => {
			for (const id of reminder.data.doseIds) {
				await phone.database.write((db) =>
					updateRecord(db, doseEvents, id, { status: 'taken' }, phone.clock.getNow()),
				);
			}
			phone.events.emit('recordsChanged', { resources: ['doseEvents'], origin: 'sync' });
		});

		expect(await phone.notifier.listPresented()).toEqual([]);
	});

	test('opens Today on a tap, and records nothing', async () => {
		const listener = jest.fn();
		phone.reminders.subscribeToOpenRequests(listener);
		await phone.sendAction(reminder, 'open');

		expect(listener.mock.calls).toEqual([['/']]);
		expect(await listStatuses()).toEqual(['pending', 'pending']);
	});

	test('replays a tap that came before the subscription, once', async () => {
		const listener = jest.fn();
		await phone.sendAction(reminder, 'open');
		const unsubscribe = phone.reminders.subscribeToOpenRequests(listener);
		unsubscribe();
		phone.reminders.subscribeToOpenRequests(listener);

		expect(listener.mock.calls).toEqual([['/']]);
	});
});
