// The other tests hand in a stand-in persistence. This one runs Auth's React Native build.
import { connectAuthEmulator, updateCurrentUser } from 'firebase/auth';

import { createAuthApi } from '@/api/auth';
import { createClient } from '@/api/client';
import { deleteAllRows } from '@/db/account';
import { assertEmulatorEnvironment, PROJECT_ID } from '@/test/helpers/emulators';
import { createCredentials } from '@/test/helpers/emulatorRequests';
import { createTestDatabase } from '@/test/helpers/sqlite';

jest.mock('firebase/auth', () => {
	const manifestPath = require.resolve('@firebase/auth/package.json');
	const entryPath = jest.requireActual(manifestPath)['react-native'];
	return jest.requireActual(require('node:path').join(manifestPath, '..', entryPath));
});

let database;
let client;
let userId;

beforeEach(async () => {
	assertEmulatorEnvironment();
	const emulatorUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
	database = createTestDatabase();
	client = createClient({
		firebaseConfig: { projectId: PROJECT_ID, apiKey: 'emulator' },
		database,
		onInitialize: ({ auth }) => connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true }),
	});
	({ userId } = await createAuthApi(client).signUp(createCredentials()));
});
afterEach(() => client.close());

test('a new SDK instance resumes the session from the database', async () => {
	await client.close();

	const { auth } = await client.getAuthenticatedSdk(userId);
	expect(auth.currentUser.uid).toBe(userId);
});

test('a closed SDK instance cannot store its session again', async () => {
	const { auth } = client.getSdk();
	await client.close();
	await database.write(deleteAllRows);
	await updateCurrentUser(auth, auth.currentUser);

	await expect(client.getAuthenticatedSdk(userId)).rejects.toMatchObject({
		code: 'unauthenticated',
	});
});
