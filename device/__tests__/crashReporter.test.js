import * as Sentry from '@sentry/react-native';

import { insertRecord } from '@/db/records';
import { appointments } from '@/db/tables';
import { createCrashReporter } from '@/device/crashReporter';
import { createCodedError } from '@/lib/errors';
import { createTestDatabase } from '@/test/helpers/sqlite';

const HEALTH_TEXT = 'Losartana 150/95 tontura';
const HEALTH_PATTERN = /Losartana|150\/95|\/95|tontura/;

const sendRequest = jest.spyOn(globalThis, 'fetch');
const crashReporter = createCrashReporter({
	dsn: 'https://key@sentry.invalid/1',
	release: 'dozelo@1.2.3',
});

/** Returns the body of the next request that the real Sentry SDK makes. */
function waitForEnvelope() {
	return new Promise((resolve) => {
		sendRequest.mockImplementation(async (_url, { body }) => {
			resolve(body);
			return new Response('{}');
		});
	});
}

function captureEnvelope(error) {
	const envelope = waitForEnvelope();
	crashReporter.reportError(error);
	return envelope;
}

const parseEvent = (envelope) => JSON.parse(envelope.split('\n')[2]);

test('an event names the release, the error type and the code', async () => {
	const envelope = await captureEnvelope(createCodedError('auth/user-disabled', HEALTH_TEXT));

	expect(parseEvent(envelope)).toMatchObject({
		release: 'dozelo@1.2.3',
		exception: { values: [{ type: 'Error', value: 'auth/user-disabled' }] },
	});
});

test('an event keeps the frames of a Hermes stack', async () => {
	const error = new TypeError(HEALTH_TEXT);
	error.stack = `TypeError: ${HEALTH_TEXT}\n    at saveDose (address at index.android.bundle:1:5120)`;

	const [exception] = parseEvent(await captureEnvelope(error)).exception.values;

	expect(exception.stacktrace.frames).toMatchObject([
		{ function: 'saveDose', filename: expect.stringMatching(/^app:\/\/\//), colno: 5120 },
	]);
});

test('health data in the message, the cause and the context is not sent', async () => {
	Sentry.setContext('form', { notes: HEALTH_TEXT });
	Sentry.setTag('medication', HEALTH_TEXT);
	Sentry.setUser({ username: HEALTH_TEXT });
	Sentry.addBreadcrumb({ message: HEALTH_TEXT });
	const error = new Error(HEALTH_TEXT, { cause: new Error(HEALTH_TEXT) });

	expect(await captureEnvelope(error)).not.toMatch(HEALTH_PATTERN);
});

test.each([
	['a message line that parses as a frame', new Error(`Failed\nparams: ${HEALTH_TEXT}`)],
	['a message line that imitates a frame', new Error('Failed\n    at Losartana (tontura:150:95)')],
	['the name and the code', Object.assign(new Error(), { name: HEALTH_TEXT, code: HEALTH_TEXT })],
	['a thrown string', HEALTH_TEXT],
	['a thrown object', { notes: HEALTH_TEXT }],
	['a thrown medication', { name: 'Losartana', notes: 'tontura' }],
])('health data in %s is not sent', async (_description, error) => {
	expect(await captureEnvelope(error)).not.toMatch(HEALTH_PATTERN);
});

test('a failed query is reported by its SQLite code, without its parameters', async () => {
	const error = await createTestDatabase()
		.write((db) => insertRecord(db, appointments, { id: 'a', notes: HEALTH_TEXT }, new Date()))
		.catch((queryError) => queryError);

	const envelope = await captureEnvelope(error);

	expect(envelope).toContain('SQLITE_CONSTRAINT_NOTNULL');
	expect(envelope).not.toMatch(HEALTH_PATTERN);
});
