import { Platform } from 'react-native';

import { HOUR_MS } from '@/constants/time';
import { buildNativeResponse, mockNotificationModules } from '@/test/helpers/notificationModules';

const {
	ExpoNotificationCategoriesModule: categories,
	ExpoNotificationChannelManager: channels,
	ExpoNotificationPermissionsModule: permissions,
	ExpoNotificationPresenter: presenter,
	ExpoNotificationScheduler: scheduler,
	ExpoNotificationsEmitter: emitter,
	ExpoNotificationsHandlerModule: handler,
} = mockNotificationModules();
const { AndroidImportance, DEFAULT_ACTION_IDENTIFIER } = jest.requireActual('expo-notifications');
const { createNotifier } = jest.requireActual('@/device/notifier');

const IS_ANDROID = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REMINDER = {
	id: 'dose_1',
	fireAt: Date.now() + HOUR_MS,
	title: 'Hora do remédio das 08:00',
	body: 'Losartana 50 mg: 1 comprimido',
	category: 'dose',
	data: { route: '/', doseIds: ['med_20270107_0800'] },
};

let notifier;

beforeEach(() => {
	jest.clearAllMocks();
	permissions.getPermissionsAsync.mockResolvedValue(GRANTED);
	notifier = createNotifier();
});

describe('schedule', () => {
	async function scheduleNatively(values) {
		await notifier.schedule({ ...REMINDER, ...values });
		const [identifier, content, trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
		return { identifier, content, trigger };
	}

	test('passes a date trigger on the channel, with sound and buttons', async () => {
		const { id, fireAt, title, body, data } = REMINDER;

		expect(await scheduleNatively()).toEqual({
			identifier: id,
			content: {
				title,
				body,
				data,
				sound: true,
				priority: 'high',
				categoryIdentifier: 'dose',
				interruptionLevel: 'timeSensitive',
			},
			trigger: { type: 'date', timestamp: fireAt, channelId: 'reminders' },
		});
	});

	test('moves a past date into the future', async () => {
		const startTime = Date.now();

		expect((await scheduleNatively({ fireAt: 0 })).trigger.timestamp).toBeGreaterThan(startTime);
	});

	test('passes no category for a notification without buttons', async () => {
		const { content } = await scheduleNatively({ category: null });

		expect(content).not.toHaveProperty('categoryIdentifier');
	});

	test('registers buttons that open the app on iOS only', async () => {
		await scheduleNatively();

		const options = { opensAppToForeground: !IS_ANDROID };
		expect(categories.setNotificationCategoryAsync.mock.lastCall.slice(0, 2)).toEqual([
			'doseGroup',
			[
				{ identifier: 'taken', buttonTitle: 'Tomei todos', options },
				{ identifier: 'snooze', buttonTitle: 'Adiar 10 min', options },
				{ identifier: 'skipped', buttonTitle: 'Pular todos', options },
			],
		]);
	});
});

describe('permission', () => {
	test.each([
		[GRANTED, 'granted'],
		[{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
		[{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
		[{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
		[{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
	])('%j is %s', async (response, expectedStatus) => {
		permissions.getPermissionsAsync.mockResolvedValue(response);

		expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
	});

	test('a blocked channel denies it on Android only', async () => {
		channels.getNotificationChannelAsync.mockResolvedValueOnce({
			importance: AndroidImportance.NONE,
		});

		expect(await notifier.getPermissionStatus()).toBe(IS_ANDROID ? 'denied' : 'granted');
	});

	test('Android has a high-importance channel before the prompt', async () => {
		let importances;
		permissions.requestPermissionsAsync.mockImplementationOnce(() => {
			importances = channels.setNotificationChannelAsync.mock.calls.map(
				([, channel]) => channel.importance,
			);
		});
		await notifier.requestPermission();

		expect(importances).toEqual(IS_ANDROID ? [AndroidImportance.HIGH] : []);
	});
});

describe('responses', () => {
	test('a button reaches the listener with parsed data', () => {
		const listener = jest.fn();
		notifier.subscribeToResponses(listener);
		emitter.emit(
			'onDidReceiveNotificationResponse',
			buildNativeResponse(REMINDER, 'taken', Platform.OS),
		);

		expect(listener.mock.calls).toEqual([
			[{ notificationId: 'dose_1', action: 'taken', data: REMINDER.data }],
		]);
	});

	test('the tap that launched the app is delivered and cleared', () => {
		const listener = jest.fn();
		emitter.getLastNotificationResponse.mockReturnValueOnce(
			buildNativeResponse(REMINDER, DEFAULT_ACTION_IDENTIFIER, Platform.OS),
		);
		notifier.subscribeToResponses(listener);

		expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'open' }));
		expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
	});
});

test('a notification in the foreground shows a banner with sound', async () => {
	const { notification } = buildNativeResponse(REMINDER, null, Platform.OS);
	await handler.emit('onHandleNotification', { id: 'dose_1', notification });

	expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
		'dose_1',
		expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
	);
});

test('listScheduledIds returns the identifiers', async () => {
	const { request } = buildNativeResponse(REMINDER, null, Platform.OS).notification;
	scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

	expect(await notifier.listScheduledIds()).toEqual(['dose_1']);
});

test('listPresented gives empty data to a notification that the system added', async () => {
	presenter.getPresentedNotificationsAsync.mockResolvedValueOnce([
		buildNativeResponse(REMINDER, null, Platform.OS).notification,
		{ request: { identifier: 'summary', content: {} } },
	]);

	expect(await notifier.listPresented()).toEqual([
		{ id: 'dose_1', data: REMINDER.data },
		{ id: 'summary', data: {} },
	]);
});

test('cancelAll also empties the tray', async () => {
	await notifier.cancelAll();

	expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
	expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});
