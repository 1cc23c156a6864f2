import { createDeviceDependencies } from '@/device';
import FakeDateTimeDialog from '@/test/fakes/DateTimeDialog';
import { createTestDependencies } from '@/test/helpers/dependencies';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
	jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-sqlite', () => ({}));

/** Returns each key of `dependencies`, and `key.member` for each of its members. */
function listMemberPaths(dependencies) {
	return Object.entries(dependencies).flatMap(([key, dependency]) => [
		key,
		...Object.keys(dependency).map((member) => `${key}.${member}`),
	]);
}

const { api, crashReporter, ...fakeDevice } = createTestDependencies({
	api: {},
	DateTimeDialog: FakeDateTimeDialog,
});

test('the phone provides every device dependency that tests provide', () => {
	expect(Object.keys(createDeviceDependencies()).sort()).toEqual(Object.keys(fakeDevice).sort());
});

test('each fake has every method of its adapter', () => {
	expect(listMemberPaths(fakeDevice)).toEqual(
		expect.arrayContaining(listMemberPaths(createDeviceDependencies())),
	);
});
