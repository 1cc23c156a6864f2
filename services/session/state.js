import { getAccount } from '@/db/account';
import { getSyncState } from '@/db/syncState';
import { getUser } from '@/db/users';

export const INITIAL_STATE = { status: 'loading', userId: null, email: null, isAuthLost: false };

export const SIGNED_OUT_STATE = { ...INITIAL_STATE, status: 'signedOut' };

/** Derives the session from SQLite alone, so that start-up never waits for Firebase. */
export async function readSessionState(db) {
	const account = await getAccount(db);
	if (!account) return SIGNED_OUT_STATE;
	const { restore } = await getSyncState(db);
	if (restore?.phase === 'recent') return { ...account, status: 'restoring' };
	return { ...account, status: (await getUser(db)) ? 'ready' : 'onboarding' };
}
