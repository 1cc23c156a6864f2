import { HOUR_MS } from '@/constants/time';
import {
	acknowledgeUploads,
	hasRejectedDoses,
	listDueUploads,
	postponeUpload,
} from '@/db/syncQueue';
import { getSyncState, updateSyncState } from '@/db/syncState';
import { SYNCED_TABLES } from '@/db/syncTables';
import { getUser } from '@/db/users';

export const BATCH_SIZE = 500;

const REJECTION_CODES = ['permission-denied', 'invalid-argument'];

/** Uploads every pending row that is not in backoff. */
export async function pushChanges(run) {
	for (const resource of Object.keys(SYNCED_TABLES)) await pushResource(run, resource);
}

async function pushResource(run, resource) {
	const listUploadsAfter = (afterId) =>
		run.database.read((db) =>
			listDueUploads(db, resource, { afterId, limit: BATCH_SIZE, now: run.clock.getNow() }),
		);

	let uploads = await listUploadsAfter('');
	while (uploads.length > 0) {
		await pushUploads(run, resource, uploads);
		await run.refreshState();
		uploads = await listUploadsAfter(uploads.at(-1).record.id);
	}
}

async function pushUploads(run, resource, uploads) {
	try {
		await run.server.pushBatch({ resource, records: uploads.map(({ record }) => record) });
	} catch (error) {
		if (!REJECTION_CODES.includes(error.code)) throw error;
		await bisectRejectedUploads(run, resource, uploads, error);
		return;
	}
	await run.database.write(async (db) => {
		await acknowledgeUploads(db, resource, uploads);
		await updateSyncState(db, { heartbeat: null });
	});
	run.announceChanges([resource]);
}

/** A batch fails as a whole, so it is halved until the rejected record is alone. */
async function bisectRejectedUploads(run, resource, uploads, error) {
	if (uploads.length > 1) {
		const middleIndex = Math.ceil(uploads.length / 2);
		await pushUploads(run, resource, uploads.slice(0, middleIndex));
		await pushUploads(run, resource, uploads.slice(middleIndex));
		return;
	}
	const [upload] = uploads;
	await run.database.write((db) => postponeUpload(db, resource, upload, run.clock.getNow()));
	// A first rejection is normally a conflict, which the next pull merges. A second is a defect.
	if (upload.rejectionCount === 1) run.crashReporter.reportError(error);
}

/** Refreshes the server's `lastSyncAt` after an upload or a time zone change, or else hourly. */
export async function pushHeartbeatIfDue({ server, database, clock }) {
	const next = { sentAt: clock.getNow().getTime(), timeZone: clock.getTimeZone() };
	if (!(await database.read((db) => isHeartbeatDue(db, next)))) return;
	await server.pushHeartbeat({ timeZone: next.timeZone });
	await database.write((db) => updateSyncState(db, { heartbeat: next }));
}

async function isHeartbeatDue(db, { sentAt, timeZone }) {
	const user = await getUser(db);
	// The pharmacy would count a taken dose that is missing before `lastSyncAt` as missed.
	if (!user?.isOnServer || (await hasRejectedDoses(db))) return false;
	const { heartbeat } = await getSyncState(db);
	if (!heartbeat) return true;
	return heartbeat.timeZone !== timeZone || Math.abs(sentAt - heartbeat.sentAt) >= HOUR_MS;
}
