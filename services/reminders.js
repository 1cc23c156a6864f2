import { Mutex } from 'async-mutex';

import { updateReminderSettings } from '@/db/reminderSettings';
import { addHandledResponseKey, listHandledResponseKeys } from '@/db/reminderState';
import { createNotificationScheduler } from '@/services/notificationScheduler';

const PLANNED_RESOURCES = ['medications', 'doseEvents', 'appointments', 'reminderSettings'];

export function createReminderService(dependencies) {
	const { database, notifier, lifecycle, crashReporter, events, doses } = dependencies;
	const scheduler = createNotificationScheduler(dependencies);
	const mutex = new Mutex();
	let queuedRefresh = null;
	let unsubscribers = [];
	let openListener = null;
	let undeliveredRoute = null;

	async function updateNotifications() {
		await doses.reconcileDoses();
		await scheduler.applyPlan();
		await scheduler.dismissResolvedNotifications();
	}

	/** Reconciles doses and applies the plan. Calls that wait for the same run share the next one. */
	function refreshReminders() {
		queuedRefresh ??= mutex.runExclusive(() => {
			queuedRefresh = null;
			return updateNotifications();
		});
		return queuedRefresh;
	}

	async function applyDoseAction({ notificationId, action, data }) {
		// Android delivers a response to the background task and again at the next start, when a
		// second snooze would be a second reminder.
		const responseKey = `${notificationId} ${action}`;
		if ((await database.read(listHandledResponseKeys)).includes(responseKey)) return;

		// The plan reaches past the stored days, so the doses may not have rows yet.
		await doses.reconcileDoses();
		if (action === 'snooze') await doses.snoozeDoses(data.doseIds);
		else await doses.recordDoses(data.doseIds, action);
		await database.write((db) => addHandledResponseKey(db, responseKey));
		// Android leaves a notification up after an action. After a failed write, that allows a retry.
		await notifier.dismiss(notificationId);
	}

	function requestOpen(route) {
		undeliveredRoute = openListener ? null : route;
		openListener?.(route);
	}

	/**
	 * Handles a tap on a notification or on one of its buttons. A repeated button has no effect.
	 *
	 * @param {object} response
	 * @param {string} response.notificationId
	 * @param {'open' | 'taken' | 'skipped' | 'snooze'} response.action
	 * @param {{route: string, doseIds?: string[]}} response.data
	 */
	async function handleResponse(response) {
		if (response.action === 'open') return requestOpen(response.data.route ?? '/');
		await mutex.runExclusive(async () => {
			await applyDoseAction(response);
			await updateNotifications();
		});
	}

	const runInBackground = (promise) => promise.catch((error) => crashReporter.reportError(error));
	const refreshInBackground = () => runInBackground(refreshReminders());

	function subscribeToEvent(type, listener) {
		events.on(type, listener);
		return () => events.off(type, listener);
	}

	return {
		refreshReminders,
		handleResponse,

		start() {
			unsubscribers = [
				subscribeToEvent('recordsChanged', ({ resources }) => {
					if (resources.some((name) => PLANNED_RESOURCES.includes(name))) refreshInBackground();
				}),
				// This waits for a refresh in flight, which could still schedule the old account's doses.
				subscribeToEvent('localDataCleared', () =>
					runInBackground(mutex.runExclusive(() => notifier.cancelAll())),
				),
				lifecycle.subscribeToForeground(() => {
					// Alarms that were set before the patient allowed exact ones would stay inexact.
					scheduler.invalidatePlan();
					refreshInBackground();
				}),
				notifier.subscribeToResponses((response) => runInBackground(handleResponse(response))),
			];
			refreshInBackground();
		},

		async stop() {
			unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
			await mutex.waitForUnlock();
		},

		async updateSettings(changes) {
			await database.write((db) => updateReminderSettings(db, changes));
			events.emit('recordsChanged', { resources: ['reminderSettings'], origin: 'local' });
		},

		/** Calls `listener(route)` for each tap, starting with one that launched the app. */
		subscribeToOpenRequests(listener) {
			openListener = listener;
			if (undeliveredRoute) requestOpen(undeliveredRoute);
			return () => {
				openListener = null;
			};
		},
	};
}
