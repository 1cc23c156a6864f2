// The dev entry also imports this file, in the browser and on a phone, so it uses no Node API.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createApi } from '@/api';
import firebaseJson from '@/firebase.json';
import { PROJECT_ID } from '@/test/helpers/emulators';

const { emulators } = firebaseJson;

let instanceCount = 0;

/**
 * Creates the real api, connected to the emulators at `host`. A later instance on the same
 * `database` resumes the Auth session, as a restarted app does.
 *
 * @param {{database: object, host?: string, ports?: {auth?: number, firestore?: number, functions?: number}}} options
 */
export function createEmulatorApi({ database, host = '127.0.0.1', ports = {} }) {
	instanceCount += 1;
	const appName = `emulator-${instanceCount}`;
	const getPort = (name) => ports[name] ?? emulators[name].port;

	return createApi({
		firebaseConfig: { projectId: PROJECT_ID, apiKey: 'emulator' },
		database,
		appName,
		createPersistence: (storage) => createStoragePersistence(storage, appName),
		onInitialize({ auth, firestore, functions }) {
			connectAuthEmulator(auth, `http://${host}:${getPort('auth')}`, { disableWarnings: true });
			connectFirestoreEmulator(firestore, host, getPort('firestore'));
			connectFunctionsEmulator(functions, host, getPort('functions'));
		},
	});
}

/**
 * Stands in for `getReactNativePersistence`, which the SDK's Node and browser builds lack. Its keys
 * omit `appName`, which differs in each instance.
 */
function createStoragePersistence(storage, appName) {
	const toStorageKey = (key) => key.replace(`:${appName}`, '');

	return class StoragePersistence {
		type = 'LOCAL';
		_isAvailable = async () => true;
		_get = async (key) => JSON.parse(await storage.getItem(toStorageKey(key)));
		_set = (key, value) => storage.setItem(toStorageKey(key), JSON.stringify(value));
		_remove = (key) => storage.removeItem(toStorageKey(key));
		_addListener() {}
		_removeListener() {}
	};
}
