import { SECOND_MS } from '@/constants/time';
import { getAccountOrClear, setAccount } from '@/db/account';
import { countPendingRecords } from '@/db/syncQueue';
import { updateSyncState } from '@/db/syncState';
import { assertOnline, createCodedError } from '@/lib/errors';
import { createStore } from '@/lib/store';
import { raceWithTimeout } from '@/lib/timeout';
import { insertProfile, updateProfileFields } from '@/services/session/profile';
import { INITIAL_STATE, readSessionState, SIGNED_OUT_STATE } from '@/services/session/state';

const SIGN_OUT_UPLOAD_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Creates the service of the signed-in account. Its `status` is `loading`, `failed`, `signedOut`,
 * `restoring`, `onboarding` or `ready`.
 */
export function createSessionService({
	api,
	clock,
	crashReporter,
	database,
	events,
	network,
	sync,
}) {
	const store = createStore(INITIAL_STATE);
	let latestLoad;

	/** Reads the session from the database. A failure sets the status `failed`. */
	function loadSession() {
		latestLoad = database.read(readSessionState).then(store.updateState, (error) => {
			crashReporter.reportError(error);
			store.updateState({ status: 'failed' });
		});
		return latestLoad;
	}

	async function saveAccount(account, syncState) {
		await database.write(async (db) => {
			await setAccount(db, account);
			await updateSyncState(db, syncState);
		});
		await loadSession();
	}

	async function writeProfile(writeValues, values) {
		await database.write((db) => writeValues(db, values, clock.getNow()));
		events.emit('recordsChanged', { resources: ['users'], origin: 'local' });
		await loadSession();
	}

	function handleRecordsChanged({ resources, origin }) {
		if (origin === 'sync' && resources.includes('users')) loadSession();
	}

	const handleAuthLost = () => store.updateState({ isAuthLost: true });
	const handleLocalDataCleared = () => store.updateState(SIGNED_OUT_STATE);

	return {
		getState: store.getState,
		subscribe: store.subscribe,
		loadSession,

		/** Signs in and restores, or resumes a lost session. Another account cannot resume it. */
		async signIn(credentials) {
			assertOnline(network);
			const storedAccount = await database.write(getAccountOrClear);
			const account = await api.auth.signIn(credentials);
			if (storedAccount && storedAccount.userId !== account.userId) {
				await api.auth.signOut();
				throw createAccountMismatchError();
			}
			const syncState = storedAccount ? {} : { restore: { phase: 'recent', recordCount: 0 } };
			await saveAccount(account, syncState);
			store.updateState({ isAuthLost: false });
			sync.syncNow();
		},

		/** Creates an account. It has nothing to restore, so onboarding needs no further request. */
		async signUp(credentials) {
			assertOnline(network);
			if (await database.write(getAccountOrClear)) throw createAccountMismatchError();
			await saveAccount(await api.auth.signUp(credentials), {});
		},

		async resetPassword(email) {
			assertOnline(network);
			await api.auth.resetPassword(email);
		},

		completeOnboarding: (values) =>
			writeProfile(insertProfile, { ...values, timeZone: clock.getTimeZone() }),

		updateProfile: (changes) => writeProfile(updateProfileFields, changes),

		/**
		 * Uploads the pending records and clears the phone.
		 *
		 * @returns {Promise<{pendingCount: number}>} Above 0, the patient is still signed in.
		 */
		async signOut({ shouldDiscardPending = false } = {}) {
			if (!shouldDiscardPending && (await database.read(countPendingRecords)) > 0) {
				await raceWithTimeout(sync.retryNow(), SIGN_OUT_UPLOAD_TIMEOUT_MS);
				const pendingCount = await database.read(countPendingRecords);
				if (pendingCount > 0) return { pendingCount };
			}
			await sync.clearLocalData();
			await loadSession();
			return { pendingCount: 0 };
		},

		/** Clears the phone once the server has accepted the request. */
		async requestDataDeletion() {
			assertOnline(network);
			await api.callables.requestDataDeletion();
			await sync.clearLocalData();
			await loadSession();
		},

		start() {
			events.on('recordsChanged', handleRecordsChanged);
			events.on('localDataCleared', handleLocalDataCleared);
			events.on('authLost', handleAuthLost);
			loadSession();
		},

		async stop() {
			events.off('recordsChanged', handleRecordsChanged);
			events.off('localDataCleared', handleLocalDataCleared);
			events.off('authLost', handleAuthLost);
			await latestLoad;
		},
	};
}

function createAccountMismatchError() {
	return createCodedError('account-mismatch', 'The database belongs to another account.');
}
