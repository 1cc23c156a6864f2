import { deleteAllRows, getAccount } from '@/db/account';
import { getSyncState, updateSyncState } from '@/db/syncState';
import { pullChanges } from '@/services/sync/pull';
import { pushChanges, pushHeartbeatIfDue } from '@/services/sync/push';
import { restoreRecentRecords } from '@/services/sync/restore';
import { bindServer } from '@/services/sync/server';

/**
 * Pulls, reconciles the doses and pushes, once. Does nothing without an account.
 *
 * @param {object} dependencies
 * @param {object} options
 * @param {AbortSignal} options.signal - Ends the run at its current or next request.
 * @param {() => Promise<void>} options.refreshState - Called after each page and batch.
 */
export async function runSync(dependencies, { signal, refreshState }) {
	const { clock, database, doses, events } = dependencies;
	const account = await database.read(getAccount);
	if (!account) return;

	const run = {
		...dependencies,
		server: bindServer(dependencies, account.userId, signal),
		refreshState,
		announceChanges: (resources) => events.emit('recordsChanged', { resources, origin: 'sync' }),
	};

	const user = await run.server.pullUser();
	if (user?.deletionRequestedAt) {
		await deleteLocalData(dependencies);
		return;
	}

	const { restore } = await database.read(getSyncState);
	if (restore?.phase === 'recent') await restoreRecentRecords(run, user);
	await pullChanges(run, user);
	if (restore) await database.write((db) => updateSyncState(db, { restore: null }));

	await doses.reconcileDoses();
	await pushChanges(run);
	await pushHeartbeatIfDue(run);
	await database.write((db) => updateSyncState(db, { lastSuccessAt: clock.getNow().getTime() }));
}

/**
 * Removes everything of the account from this phone. No other run may be in flight. The account
 * is deleted last, so a failure leaves the patient signed in and able to repeat the sign-out.
 */
export async function deleteLocalData({ api, database, documents, events, notifier }) {
	await documents.deleteAllFiles();
	await notifier.cancelAll();
	await api.close();
	await database.write(deleteAllRows);
	events.emit('localDataCleared');
}
