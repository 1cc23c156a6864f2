import { getLocalValue, setLocalValue } from '@/db/localValues';
import { createCodedError } from '@/lib/errors';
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

/** Throws an error with the code `restore-incomplete` while this phone lacks part of the history. */
export async function assertRestoreComplete(db) {
	const { restore } = await getSyncState(db);
	if (!restore) return;
	throw createCodedError('restore-incomplete', `The restore is in phase "${restore.phase}".`);
}

export async function getPullCursor(db, resource) {
	return (await getLocalValue(db, `pullCursor:${resource}`)) ?? INITIAL_CURSOR;
}

export function setPullCursor(db, resource, cursor) {
	return setLocalValue(db, `pullCursor:${resource}`, cursor);
}
