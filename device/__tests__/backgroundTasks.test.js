import { Platform } from 'react-native';

import { buildNativeResponse, mockNotificationModules } from '@/test/helpers/notificationModules';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const {
	ExpoBackgroundNotificationTasksModule: notificationTasks,
	ExpoBackgroundTask: periodicTasks,
	ExpoTaskManager: taskManager,
} = mockNotificationModules();
const { defineBackgroundTasks } = jest.requireActual('@/device/backgroundTasks');

let phone;
let medication;
let syncNow;

beforeEach(async () => {
	jest.clearAllMocks();
	phone = createOfflinePhone('2027-01-07 07:00');
	medication = await phone.addMedication();
	await phone.planNotifications();
	syncNow = jest.fn();
	const { reminders } = phone.restartProcess();
	await defineBackgroundTasks({
		reminders,
		session: { loadSession: jest.fn() },
		sync: { syncNow },
	});
});

const runTask = (taskName, data) =>
	taskManager.emit(taskManager.EVENT_NAME, { data, executionInfo: { taskName } });

test('the action task is registered on Android only', () => {
	const expectedCalls = Platform.OS === 'android' ? [['notification-action']] : [];

	expect(notificationTasks.registerTaskAsync.mock.calls).toEqual(expectedCalls);
});

test('the top-up is registered with an interval in minutes', () => {
	expect(periodicTasks.registerTaskAsync).toHaveBeenCalledWith('reminder-top-up', {
		minimumInterval: 360,
	});
});

test('Taken with the app closed records the dose before it syncs', async () => {
	syncNow.mockImplementation(() => phone.findDose('2027-01-07 08:00'));
	const [reminder] = phone.fireUntil('2027-01-07 08:01');
	await runTask('notification-action', buildNativeResponse(reminder, 'taken', 'android'));

	expect(await syncNow.mock.results[0].value).toMatchObject({ status: 'taken' });
});

test('the top-up refills the plan', async () => {
	phone.fireUntil('2027-01-20 12:00');
	await runTask('reminder-top-up');

	expect(phone.notifier.getScheduled()).toHaveLength(60);
});

test('the top-up replans after what the sync changed', async () => {
	syncNow.mockImplementation(() => phone.medications.pauseMedication(medication.id));
	await runTask('reminder-top-up');

	expect(phone.notifier.getScheduled()).toEqual([]);
});
