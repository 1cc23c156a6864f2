import mitt from 'mitt';

/** Creates a `Notifier` that records its calls and fires notifications on demand. */
export function createFakeNotifier({ permissionStatus = 'granted', hasExactAlarms = true } = {}) {
	const emitter = mitt();
	const scheduledById = new Map();
	const presentedById = new Map();

	const notifier = {
		permissionStatus,
		hasExactAlarms,
		openedSettings: [],

		schedule: async (notification) => void scheduledById.set(notification.id, notification),
		cancel: async (id) => void scheduledById.delete(id),
		async cancelAll() {
			scheduledById.clear();
			presentedById.clear();
		},
		listScheduledIds: async () => [...scheduledById.keys()],
		listPresented: async () => [...presentedById.values()],
		dismiss: async (id) => void presentedById.delete(id),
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
		/** Moves the notifications that are due at `now` to the tray, and returns them. */
		fireDue(now) {
			const due = notifier.getScheduled().filter(({ fireAt }) => fireAt <= now.getTime());
			for (const notification of due) {
				scheduledById.delete(notification.id);
				presentedById.set(notification.id, notification);
			}
			return due;
		},
		/** Delivers the patient's `action` (`taken`, `skipped`, `snooze` or `open`). */
		sendResponse({ id, data }, action) {
			emitter.emit('response', { notificationId: id, action, data });
		},
	};
	return notifier;
}
