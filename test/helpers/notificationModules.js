const FUNCTION_NAMES_BY_MODULE = {
	ExpoBackgroundNotificationTasksModule: ['registerTaskAsync'],
	ExpoBackgroundTask: ['getStatusAsync', 'registerTaskAsync'],
	ExpoNotificationCategoriesModule: ['setNotificationCategoryAsync'],
	ExpoNotificationChannelGroupManager: [],
	ExpoNotificationChannelManager: ['getNotificationChannelAsync', 'setNotificationChannelAsync'],
	ExpoNotificationPermissionsModule: ['getPermissionsAsync', 'requestPermissionsAsync'],
	ExpoNotificationPresenter: ['dismissAllNotificationsAsync', 'getPresentedNotificationsAsync'],
	ExpoNotificationScheduler: [
		'cancelAllScheduledNotificationsAsync',
		'getAllScheduledNotificationsAsync',
		'scheduleNotificationAsync',
	],
	ExpoNotificationsEmitter: ['clearLastNotificationResponse', 'getLastNotificationResponse'],
	ExpoNotificationsHandlerModule: ['handleNotificationAsync'],
	ExpoTaskManager: ['isTaskRegisteredAsync', 'notifyTaskFinishedAsync'],
	ExpoTopicSubscriptionModule: [],
};

function createNativeModule(name, functionNames) {
	const listenersByEvent = new Map();
	return {
		...Object.fromEntries(functionNames.map((functionName) => [functionName, jest.fn()])),
		// A native module with this property is its own event emitter.
		__expo_module_name__: name,
		addListener(eventName, listener) {
			listenersByEvent.set(eventName, listener);
			return { remove: () => listenersByEvent.delete(eventName) };
		},
		/** Sends a native event, and returns what its listener returns. */
		emit: (eventName, payload) => listenersByEvent.get(eventName)?.(payload),
	};
}

/**
 * Replaces only the native side of expo-notifications and the task libraries, so that their real
 * JavaScript validates and converts what an adapter passes. Call it before loading the adapter.
 *
 * @returns {Record<string, object>} The native modules by name.
 */
export function mockNotificationModules() {
	const nativeModules = Object.fromEntries(
		Object.entries(FUNCTION_NAMES_BY_MODULE).map(([name, functionNames]) => [
			name,
			createNativeModule(name, functionNames),
		]),
	);
	nativeModules.ExpoTaskManager.EVENT_NAME = 'TaskManager.executeTask';

	const core = jest.requireMock('expo-modules-core');
	const { requireNativeModule } = core;
	core.requireNativeModule = (name) => {
		// jest-expo imitates Expo Go, in which these libraries disable features.
		if (name === 'ExpoGo') return null;
		return nativeModules[name] ?? requireNativeModule(name);
	};
	return nativeModules;
}

/** Returns the response to `notification` as the native side of `platform` serializes it. */
export function buildNativeResponse({ id, data }, actionIdentifier, platform) {
	const content = platform === 'android' ? { dataString: JSON.stringify(data) } : { data };
	return { actionIdentifier, notification: { date: 0, request: { identifier: id, content } } };
}
