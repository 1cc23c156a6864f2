import { mergePulledRecords } from '@/db/syncPull';
import { getPullCursor, getSyncState, setPullCursor, updateSyncState } from '@/db/syncState';
import { advanceCursor, getStartCursor } from '@/lib/pullCursor';
import {
	applyLosingSchedules,
	applyWinningSchedules,
	checkPulledDoses,
} from '@/services/sync/staleDoses';

export const PAGE_SIZE = 500;

const PAGED_RESOURCES = ['medications', 'doseEvents', 'measurements', 'appointments'];

/** Awaits `onPage({records, position})` for each page of `query` that is not empty. */
export async function pullPages(server, query, onPage) {
	let page = { position: query.position };
	do {
		page = await server.pullPage({ ...query, position: page.position, pageSize: PAGE_SIZE });
		if (page.records.length > 0) await onPage(page);
	} while (page.records.length === PAGE_SIZE);
}

/** Merges `user` (the server's profile, or `null`) and every record changed since the last pull. */
export async function pullChanges(run, user) {
	const changedResources = new Set();
	try {
		if (user) {
			const changes = await run.database.write((db) => mergePulledRecords(db, 'users', [user]));
			if (changes.length > 0) changedResources.add('users');
		}
		for (const resource of PAGED_RESOURCES) {
			await pullResource(run, resource, () => changedResources.add(resource));
		}
	} finally {
		// One event at the end, so that no dose is generated between a medication and its doses.
		if (changedResources.size > 0) run.announceChanges([...changedResources]);
	}
}

async function pullResource({ server, database, clock, refreshState }, resource, onChange) {
	const storedCursor = await database.read((db) => getPullCursor(db, resource));
	const startCursor = getStartCursor(storedCursor, clock.getNow());
	const query = { resource, orderField: 'syncedAt', position: startCursor.position };

	await pullPages(server, query, async ({ records, position }) => {
		// The page and its cursor commit together, so a terminated process resumes after the page.
		const changes = await database.write(async (db) => {
			await setPullCursor(db, resource, advanceCursor(startCursor, position, clock.getNow()));
			return savePage(db, resource, records);
		});
		if (changes.length > 0) onChange();
		await refreshState();
	});
}

async function savePage(db, resource, records) {
	const changes = await mergePulledRecords(db, resource, records);
	const { restore } = await getSyncState(db);
	if (resource === 'medications') {
		await applyWinningSchedules(db, changes);
		await applyLosingSchedules(db, records);
	}
	// A restore is excluded because its missed doses reach back to the start of the history.
	if (resource === 'doseEvents' && !restore) await checkPulledDoses(db, changes);
	if (restore) {
		const recordCount = restore.recordCount + changes.length;
		await updateSyncState(db, { restore: { ...restore, recordCount } });
	}
	return changes;
}
