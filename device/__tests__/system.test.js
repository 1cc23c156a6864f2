import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createClock } from '@/device/clock';
import { readProductionConfig } from '@/device/config';
import { createDialer } from '@/device/dialer';
import { createLifecycle } from '@/device/lifecycle';
import { createNetwork } from '@/device/network';
import { createFakeLifecycle } from '@/test/fakes/lifecycle';

jest.mock('@react-native-community/netinfo', () =>
	jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

let lifecycle;

beforeEach(() => {
	jest.clearAllMocks();
	lifecycle = createFakeLifecycle();
});

describe('clock', () => {
	const setSystemTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
	let clock;

	beforeEach(() => {
		setSystemTimeZone('America/Sao_Paulo');
		clock = createClock(lifecycle);
	});

	test('the app reloads when it enters the foreground in another time zone', () => {
		setSystemTimeZone('America/Manaus');
		lifecycle.enterForeground();

		expect(reloadAppAsync).toHaveBeenCalledTimes(1);
	});

	test('the app does not reload in the same time zone', () => {
		lifecycle.enterForeground();

		expect(reloadAppAsync).not.toHaveBeenCalled();
	});

	test('the time zone stays that of start-up until the reload', () => {
		setSystemTimeZone('America/Manaus');

		expect(clock.getTimeZone()).toBe('America/Sao_Paulo');
	});
});

describe('network', () => {
	const emitState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

	test.each([
		[{ isConnected: false }, false],
		[{ isConnected: null }, true],
		[{ isConnected: true, isInternetReachable: false }, true],
	])('the state %j gives isOnline %s', (state, expected) => {
		const network = createNetwork(lifecycle);
		emitState(state);

		expect(network.isOnline()).toBe(expected);
	});

	test('a subscriber is called only when the state changes', () => {
		const listener = jest.fn();
		createNetwork(lifecycle).subscribe(listener);
		[true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

		expect(listener.mock.calls).toEqual([[false], [true]]);
	});

	test('the reachability probe is off', () => {
		createNetwork(lifecycle);

		expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
	});

	test('the state is read again in the foreground', () => {
		createNetwork(lifecycle);
		lifecycle.enterForeground();

		expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
	});
});

test('only the active app state is the foreground', () => {
	const listener = jest.fn();
	createLifecycle().subscribeToForeground(listener);
	['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

	expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
	['192', 'tel:192'],
	['+55 (11) 3456-7890', 'tel:+551134567890'],
])('dialing %s opens %s', async (phoneNumber, expectedUrl) => {
	await createDialer().dialNumber(phoneNumber);

	expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

describe('production config', () => {
	test('the embedded settings are returned with the release name', () => {
		const extra = { firebaseConfig: { projectId: 'a' }, sentryDsn: 'https://k@sentry.invalid/1' };
		Constants.expoConfig = { slug: 'dozelo', version: '1.2.3', extra };

		expect(readProductionConfig()).toEqual({
			firebaseConfig: extra.firebaseConfig,
			sentryConfig: { dsn: extra.sentryDsn, release: 'dozelo@1.2.3' },
		});
	});

	test('a build without settings is an error', () => {
		Constants.expoConfig = { extra: {} };

		expect(readProductionConfig).toThrow('.env.example');
	});
});
