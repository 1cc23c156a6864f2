import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { parseNotificationResponse } from '@/device/notifier';

const ACTION_TASK = 'notification-action';
const TOP_UP_TASK = 'reminder-top-up';
const TOP_UP_INTERVAL_MIN = 6 * 60;

/**
 * Defines and registers the tasks that run while the app is closed. An entry point must call it at
 * module scope: a task runs with no view mounted, and one that is undefined gets unregistered.
 */
export async function defineBackgroundTasks({ reminders, session, sync }) {
	// This follows the local work, because the system may end a task that waits for the network.
	async function syncAndReplan() {
		await session.loadSession();
		await sync.syncNow();
		// No service is started without a view, so nothing else reacts to what the pull changed.
		await reminders.refreshReminders();
	}

	defineTask(ACTION_TASK, async ({ data }) => {
		await reminders.handleResponse(parseNotificationResponse(data));
		await syncAndReplan();
	});
	defineTask(TOP_UP_TASK, async () => {
		await reminders.refreshReminders();
		await syncAndReplan();
		return BackgroundTask.BackgroundTaskResult.Success;
	});

	// iOS runs a notification task only for remote notifications.
	if (Platform.OS === 'android') await Notifications.registerTaskAsync(ACTION_TASK);
	await BackgroundTask.registerTaskAsync(TOP_UP_TASK, { minimumInterval: TOP_UP_INTERVAL_MIN });
}
