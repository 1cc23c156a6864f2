import { Mutex } from 'async-mutex';

import { countPendingRecords, getNextRetryAt, resetUploadBackoff } from '@/db/syncQueue';
import { getSyncState } from '@/db/syncState';
import { SYNCED_TABLES } from '@/db/syncTables';
import { calculateRetryDelay } from '@/lib/backoff';
import { createStore } from '@/lib/store';
import { deleteLocalData, runSync } from '@/services/sync/run';

const EXPECTED_ERROR_CODES = ['offline', 'unauthenticated'];

const INITIAL_STATE = {
	isRunning: false,
	lastSuccessAt: null,
	/** Of the last run: `offline`, `unauthenticated`, `rejected`, `unknown` or `null`. */
	errorCode: null,
	/** The pending records that the patient made. */
	pendingCount: 0,
	/** `{phase: 'recent' | 'history', recordCount}` until a new phone has the whole history. */
	restore: null,
};

/** Creates the service that decides when to sync and publishes the sync state. */
export function createSyncService(dependencies) {
	const { clock, crashReporter, database, events, lifecycle, network } = dependencies;
	const store = createStore(INITIAL_STATE);
	const mutex = new Mutex();
	let controller = new AbortController();
	let queuedRun = null;
	let failureCount = 0;
	let retryTimer;
	let unsubscribeFunctions = null;

	async function refreshState() {
		const changes = await database.read(async (db) => {
			const { lastSuccessAt, restore } = await getSyncState(db);
			return { lastSuccessAt, restore, pendingCount: await countPendingRecords(db) };
		});
		store.updateState(changes);
	}

	/** Resolves after a run that starts after this call. A failure goes to `errorCode`. */
	function syncNow() {
		const { signal } = controller;
		queuedRun ??= mutex.runExclusive(async () => {
			if (signal.aborted) return;
			queuedRun = null;
			await executeRun(signal);
		});
		return queuedRun;
	}

	async function executeRun(signal) {
		clearTimeout(retryTimer);
		store.updateState({ isRunning: true });
		try {
			await refreshState();
			await runSync(dependencies, { signal, refreshState });
			await refreshState();
			handleCompletion(await database.read(getNextRetryAt));
		} catch (error) {
			if (!signal.aborted) handleFailure(error);
		} finally {
			store.updateState({ isRunning: false });
		}
	}

	function handleCompletion(nextRetryAt) {
		failureCount = 0;
		store.updateState({ errorCode: nextRetryAt === null ? null : 'rejected' });
		if (nextRetryAt !== null) scheduleRetry(nextRetryAt - clock.getNow().getTime());
	}

	function handleFailure(error) {
		const isExpected = EXPECTED_ERROR_CODES.includes(error.code);
		if (!isExpected) crashReporter.reportError(error);
		store.updateState({ errorCode: isExpected ? error.code : 'unknown' });
		// Without a session or a connection, the sign-in or the reconnection starts the next run.
		if (error.code === 'unauthenticated') {
			events.emit('authLost');
		} else if (network.isOnline()) {
			failureCount += 1;
			scheduleRetry(calculateRetryDelay(failureCount));
		}
	}

	function scheduleRetry(delayMs) {
		const isStarted = unsubscribeFunctions !== null;
		if (isStarted) retryTimer = setTimeout(syncNow, Math.max(delayMs, 0));
	}

	function handleRecordsChanged({ resources, origin }) {
		if (origin !== 'local' || !resources.some((resource) => resource in SYNCED_TABLES)) return;
		// The queued run may wait for a slow request, and `pendingCount` must not.
		refreshState().catch(crashReporter.reportError);
		syncNow();
	}

	function abortRuns() {
		controller.abort();
		controller = new AbortController();
		queuedRun = null;
		clearTimeout(retryTimer);
	}

	return {
		getState: store.getState,
		subscribe: store.subscribe,
		syncNow,

		/** Like `syncNow`, and also uploads the rejected records that are in backoff. */
		async retryNow() {
			await database.write(resetUploadBackoff).then(syncNow, handleFailure);
		},

		/** Ends the run in flight, and removes everything of the account from this phone. */
		async clearLocalData() {
			abortRuns();
			await mutex.runExclusive(async () => {
				await deleteLocalData(dependencies);
				store.updateState(INITIAL_STATE);
			});
		},

		start() {
			events.on('recordsChanged', handleRecordsChanged);
			unsubscribeFunctions = [
				() => events.off('recordsChanged', handleRecordsChanged),
				network.subscribe(syncNow),
				lifecycle.subscribeToForeground(syncNow),
			];
			syncNow();
		},

		async stop() {
			unsubscribeFunctions?.forEach((unsubscribe) => unsubscribe());
			unsubscribeFunctions = null;
			abortRuns();
			await mutex.waitForUnlock();
		},
	};
}
