import { readProductionSettings } from '@/scripts/productionSettings';

const ENVIRONMENT = {
	FIREBASE_PROJECT_ID: 'dozelo-prod',
	FIREBASE_API_KEY: 'api-key',
	FIREBASE_APP_ID: '1:123:web:abc',
	SENTRY_DSN: 'https://key@sentry.invalid/1',
};

test('the variables become the Firebase and Sentry settings', () => {
	expect(readProductionSettings(ENVIRONMENT)).toEqual({
		firebaseConfig: { projectId: 'dozelo-prod', apiKey: 'api-key', appId: '1:123:web:abc' },
		sentryDsn: 'https://key@sentry.invalid/1',
	});
});

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', (name) => {
	expect(() => readProductionSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(
		`${name} is not set`,
	);
});

test.each([
	['FIREBASE_API_KEY', ' ', 'is not set'],
	['FIREBASE_PROJECT_ID', 'demo-dozelo', 'must be the id of a real Firebase project'],
	['FIREBASE_APP_ID', '1:123:android:abc', 'must be the appId of the Firebase web app'],
	['SENTRY_DSN', 'http://key@sentry.invalid/1', 'must be of the form https://'],
])('%s="%s" is refused', (name, value, expectedMessage) => {
	expect(() => readProductionSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
		`${name} ${expectedMessage}`,
	);
});
