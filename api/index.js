import { createAuthApi } from '@/api/auth';
import { createCallablesApi } from '@/api/callables';
import { createClient } from '@/api/client';
import { createPharmacyApi } from '@/api/pharmacy';
import { createRecordsApi } from '@/api/records';

/**
 * Creates the app's interface to Firebase. A call rejects with the code `offline`,
 * `unauthenticated` or Firebase's own.
 *
 * @param {object} options
 * @param {object} options.firebaseConfig
 * @param {object} options.database - Stores the Auth session.
 * @param {string} [options.appName] - Distinguishes several instances in one process.
 * @param {Function} [options.createPersistence] - Turns a key-value storage into an Auth
 *   persistence. Defaults to React Native's.
 * @param {Function} [options.onInitialize] - Receives `{auth, firestore, functions}` before their
 *   first request.
 */
export function createApi(options) {
	const client = createClient(options);
	return {
		auth: createAuthApi(client),
		callables: createCallablesApi(client),
		pharmacy: createPharmacyApi(client),
		records: createRecordsApi(client),
		close: client.close,
	};
}
