import { DAY_MS } from '@/constants/time';
import { rewindReconciliation } from '@/db/doses';
import { mergePulledRecords } from '@/db/syncPull';
import { updateSyncState } from '@/db/syncState';
import { SYNCED_TABLES } from '@/db/syncTables';
import { ADHERENCE_DAY_COUNT } from '@/lib/adherence';
import { getPositionAt } from '@/lib/pullCursor';
import { pullPages } from '@/services/sync/pull';

const RECENT_WINDOW_MS = ADHERENCE_DAY_COUNT * DAY_MS;

/**
 * Gives a new phone what Today, the reminders and adherence need, ahead of the history. It commits
 * in one transaction, so that no dose is generated from a medication whose doses have not arrived.
 *
 * @param {object | null} user - The server's profile.
 */
export async function restoreRecentRecords(run, user) {
	// The server has every dose up to `lastSyncAt`. Later ones may need to be generated here.
	const windowStart =
		Math.min(run.clock.getNow().getTime(), user?.lastSyncAt ?? 0) - RECENT_WINDOW_MS;
	const queries = [
		{ resource: 'medications', orderField: 'syncedAt', position: getPositionAt(0) },
		{ resource: 'doseEvents', orderField: 'scheduledAt', position: getPositionAt(windowStart) },
		{ resource: 'measurements', orderField: 'measuredAt', position: getPositionAt(windowStart) },
		{ resource: 'appointments', orderField: 'startsAt', position: getPositionAt(windowStart) },
	];

	const pages = user ? [{ resource: 'users', records: [user] }] : [];
	let recordCount = pages.length;
	const saveProgress = (db, phase) => updateSyncState(db, { restore: { phase, recordCount } });

	for (const query of queries) {
		await pullPages(run.server, query, async ({ records }) => {
			pages.push({ resource: query.resource, records });
			recordCount += records.length;
			await run.database.write((db) => saveProgress(db, 'recent'));
			await run.refreshState();
		});
	}

	await run.database.write(async (db) => {
		for (const { resource, records } of pages) await mergePulledRecords(db, resource, records);
		await rewindReconciliation(db, windowStart);
		await saveProgress(db, 'history');
	});
	run.announceChanges(Object.keys(SYNCED_TABLES));
	await run.refreshState();
}
