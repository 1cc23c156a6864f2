import mitt from 'mitt';

/** Creates a `Notifier` that records its calls and fires notifications on demand. */
export function createFakeNotifier({ permissionStatus = 'granted', hasExactAlarms = true } = {}) {
	const emitter = mitt();
	const scheduledById = new Map();

	const notifier = {
		permissionStatus,
		hasExactAlarms,
		dismissedIds: [],
		openedSettings: [],

		schedule: async (notification) => void scheduledById.set(notification.id, notification),
		cancel: async (id) => void scheduledById.delete(id),
		cancelAll: async () => scheduledById.clear(),
		listScheduledIds: async () => [...scheduledById.keys()],
		dismiss: async (id) => void notifier.dismissedIds.push(id),
		getPermissionStatus: async () => notifier.permissionStatus,
		async requestPermission() {
			if (notifier.permissionStatus === 'undetermined') notifier.permissionStatus = 'granted';
			return notifier.permissionStatus;
		},
		canScheduleExactAlarms: () => notifier.hasExactAlarms,
		openNotificationSettings: async () => void notifier.openedSettings.push('notifications'),
		openExactAlarmSettings: async () => void notifier.openedSettings.push('exactAlarms'),
		subscribeToResponses(listener) {
			emitter.on('response', listener);
			return () => emitter.off('response', listener);
		},

		getScheduled: () => [...scheduledById.values()].sort((a, b) => a.fireAt - b.fireAt),
		/** Removes and returns the notifications that are due at `now`. */
		fireDue(now) {
			const due = notifier.getScheduled().filter(({ fireAt }) => fireAt <= now.getTime());
			due.forEach(({ id }) => scheduledById.delete(id));
			return due;
		},
		/** Delivers the patient's `action` (`taken`, `skipped`, `snooze` or `open`). */
		sendResponse({ id, data }, action) {
			emitter.emit('response', { notificationId: id, action, data });
		},
	};
	return notifier;
}
