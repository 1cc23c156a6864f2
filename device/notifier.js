import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/constants/time';
import { t } from '@/locales';
import { canScheduleExactAlarms, openExactAlarmSettings } from '@/modules/android-system';

const CHANNEL_ID = 'reminders';
const CATEGORIES = ['dose', 'doseGroup'];
const DOSE_ACTIONS = ['taken', 'snooze', 'skipped'];
/** Android drops a notification whose date has passed, and iOS throws. */
const MIN_LEAD_MS = 3 * SECOND_MS;

/** Converts a response of expo-notifications to the shape that `handleResponse` takes. */
export function parseNotificationResponse({ actionIdentifier, notification }) {
	const { identifier, content } = notification.request;
	return {
		notificationId: identifier,
		action: DOSE_ACTIONS.includes(actionIdentifier) ? actionIdentifier : 'open',
		// A background task gets the native shape, in which `data` is not parsed yet.
		data: content.data ?? JSON.parse(content.dataString ?? '{}'),
	};
}

async function createChannel() {
	if (Platform.OS !== 'android') return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: t('reminders.channel.name'),
		description: t('reminders.channel.description'),
		importance: Notifications.AndroidImportance.HIGH,
		enableVibrate: true,
	});
}

function createCategory(category) {
	const actions = DOSE_ACTIONS.map((identifier) => ({
		identifier,
		buttonTitle: t(`reminders.actions.${category}.${identifier}`),
		// iOS runs no task for a background action, and loses it when the app has been killed.
		options: { opensAppToForeground: Platform.OS === 'ios' },
	}));
	return Notifications.setNotificationCategoryAsync(category, actions);
}

async function isChannelBlocked() {
	if (Platform.OS !== 'android') return false;
	const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
	return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** @returns {Promise<'granted' | 'undetermined' | 'denied'>} `denied` needs the system settings. */
async function getPermissionStatus() {
	const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
	if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
	// Android 13 reports the status `denied` before it has asked. It also sets `granted` when the
	// permission is held but notifications are switched off, which no prompt can change.
	return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function subscribeToResponses(listener) {
	function handleResponse(response) {
		listener(parseNotificationResponse(response));
		// The library keeps the last response, and would replay it after a reload.
		Notifications.clearLastNotificationResponse();
	}

	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	const launchResponse = Notifications.getLastNotificationResponse();
	if (launchResponse) handleResponse(launchResponse);
	return () => subscription.remove();
}

export function createNotifier() {
	let isConfigured = false;

	async function configureNotifications() {
		if (isConfigured) return;
		await createChannel();
		for (const category of CATEGORIES) await createCategory(category);
		isConfigured = true;
	}

	// The handler has 3 s to answer, and without sound Android shows no banner.
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		/** Schedules a notification, or replaces the one with its id. An overdue one fires at once. */
		async schedule({ id, fireAt, title, body, category, data }) {
			await configureNotifications();
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: {
					title,
					body,
					data,
					sound: true,
					priority: Notifications.AndroidNotificationPriority.HIGH,
					...(category && { categoryIdentifier: category, interruptionLevel: 'timeSensitive' }),
				},
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: Math.max(fireAt, Date.now() + MIN_LEAD_MS),
					channelId: CHANNEL_ID,
				},
			});
		},

		cancel: Notifications.cancelScheduledNotificationAsync,

		/** Cancels every scheduled notification and empties the tray. */
		async cancelAll() {
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Notifications.dismissAllNotificationsAsync();
		},

		async listScheduledIds() {
			const requests = await Notifications.getAllScheduledNotificationsAsync();
			return requests.map(({ identifier }) => identifier);
		},

		/** Returns the notifications in the tray. Android's own group summary has no `data`. */
		async listPresented() {
			const notifications = await Notifications.getPresentedNotificationsAsync();
			return notifications.map(({ request }) => ({
				id: request.identifier,
				data: request.content.data ?? {},
			}));
		},

		dismiss: Notifications.dismissNotificationAsync,
		getPermissionStatus,

		async requestPermission() {
			// Android 13 prompts only after a channel exists.
			await configureNotifications();
			await Notifications.requestPermissionsAsync();
			return getPermissionStatus();
		},

		canScheduleExactAlarms,
		openNotificationSettings: openSettings,
		openExactAlarmSettings,
		subscribeToResponses,
	};
}
