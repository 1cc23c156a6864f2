import { getLocalValue, setLocalValue } from '@/db/localValues';
import { INITIAL_CURSOR } from '@/lib/pullCursor';

const SYNC_STATE_KEY = 'syncState';

const INITIAL_SYNC_STATE = {
	/** `{phase: 'recent' | 'history', recordCount}` until a new phone has the whole history. */
	restore: null,
	lastSuccessAt: null,
	/** `{sentAt, timeZone}` of the last heartbeat. `null` when an upload has followed it. */
	heartbeat: null,
};

export async function getSyncState(db) {
	return (await getLocalValue(db, SYNC_STATE_KEY)) ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(db, changes) {
	await setLocalValue(db, SYNC_STATE_KEY, { ...(await getSyncState(db)), ...changes });
}

export async function getPullCursor(db, resource) {
	return (await getLocalValue(db, `pullCursor:${resource}`)) ?? INITIAL_CURSOR;
}

export function setPullCursor(db, resource, cursor) {
	return setLocalValue(db, `pullCursor:${resource}`, cursor);
}
