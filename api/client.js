import { deleteApp, initializeApp } from 'firebase/app';
// Only the React Native build of this module exports `getReactNativePersistence`.
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import {
	initializeFirestore,
	memoryEagerGarbageCollector,
	memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createAuthStorage } from '@/api/authStorage';
import { applyTimeout } from '@/api/requests';
import { FUNCTIONS_REGION } from '@/constants/firebase';
import { SECOND_MS } from '@/constants/time';
import { raceWithAbort } from '@/lib/abort';
import { createCodedError } from '@/lib/errors';
import { raceWithTimeout } from '@/lib/timeout';

const CLOSE_TIMEOUT_MS = SECOND_MS;

/** Creates the owner of the Firebase SDK instances, which are initialized on first use. */
export function createClient({
	firebaseConfig,
	database,
	appName,
	createPersistence = getReactNativePersistence,
	onInitialize,
}) {
	let sdk = null;
	let controller = new AbortController();

	function initializeSdk() {
		const app = initializeApp(firebaseConfig, appName);
		const authStorage = createAuthStorage(database);
		const auth = initializeAuth(app, { persistence: createPersistence(authStorage) });
		// SQLite is the cache. By default Firestore would also keep up to 40 MB in memory.
		const firestore = initializeFirestore(app, {
			localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
		});
		const functions = getFunctions(app, FUNCTIONS_REGION);
		onInitialize?.({ auth, firestore, functions });
		return { app, authStorage, auth, firestore, functions };
	}

	function getSdk() {
		sdk ??= initializeSdk();
		return sdk;
	}

	/** Settles as the SDK's `request` does, unless `timeoutMs` passes or the client closes first. */
	function awaitResponse(request, timeoutMs) {
		return applyTimeout(raceWithAbort(request, controller.signal), timeoutMs);
	}

	return {
		getSdk,
		awaitResponse,

		/** Returns the SDK, or rejects with the code `unauthenticated` unless `userId` is signed in. */
		async getAuthenticatedSdk(userId) {
			const currentSdk = getSdk();
			await awaitResponse(currentSdk.auth.authStateReady());
			if (currentSdk.auth.currentUser?.uid !== userId) {
				throw createCodedError('unauthenticated', 'Auth has no session for userId.');
			}
			return currentSdk;
		},

		/** Discards the SDK instances with their queued writes. The next request creates new ones. */
		async close() {
			if (!sdk) return;
			const { app, authStorage } = sdk;
			sdk = null;
			authStorage.close();
			controller.abort();
			controller = new AbortController();
			// Firestore stops its work at once, but confirms only after Auth's start-up, which can hang.
			await raceWithTimeout(deleteApp(app), CLOSE_TIMEOUT_MS);
		},
	};
}
