const SHORTCUT = { id: 'pharmacy', label: 'Farmácia', url: 'dozelo://pharmacy' };

function loadWithNativeModule(nativeModule) {
	jest.resetModules();
	jest.doMock('expo', () => ({ requireOptionalNativeModule: () => nativeModule }));
	return {
		shortcuts: jest.requireActual('@/device/shortcuts').createShortcuts(),
		canScheduleExactAlarms: jest.requireActual('@/modules/android-system').canScheduleExactAlarms,
	};
}

describe('with the Android module', () => {
	test('a shortcut request passes its arguments in the order of the Kotlin function', async () => {
		const requestPinShortcut = jest.fn();
		await loadWithNativeModule({ requestPinShortcut }).shortcuts.requestPinShortcut(SHORTCUT);

		expect(requestPinShortcut).toHaveBeenCalledWith('pharmacy', 'Farmácia', 'dozelo://pharmacy');
	});

	test('denied exact alarms are reported', () => {
		const nativeModule = { canScheduleExactAlarms: () => false };

		expect(loadWithNativeModule(nativeModule).canScheduleExactAlarms()).toBe(false);
	});
});

describe('without the Android module', () => {
	test('a shortcut cannot be pinned', () => {
		expect(loadWithNativeModule(null).shortcuts.canPinShortcut()).toBe(false);
	});

	test('a shortcut request is declined', async () => {
		expect(await loadWithNativeModule(null).shortcuts.requestPinShortcut(SHORTCUT)).toBe(false);
	});

	test('alarms are exact', () => {
		expect(loadWithNativeModule(null).canScheduleExactAlarms()).toBe(true);
	});
});
