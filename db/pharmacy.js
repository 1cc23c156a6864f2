// The phone's copy of the sharing documents, which only the server writes.
import { getAccount } from '@/db/account';
import { getLocalValue, setLocalValue } from '@/db/localValues';
import { isDeepEqual } from '@/lib/equality';

const SHARING_KEY = 'pharmacy.sharing';

/** The state without an open consent, a pending connection code or an active link. */
export const NO_SHARING = {
	consent: null,
	connectionCode: null,
	link: null,
	pharmacy: null,
	/** The server's clock minus the phone's, when this phone last generated a code. */
	clockOffsetMs: 0,
};

/** Returns the last sharing state that the server confirmed, in the shape of `NO_SHARING`. */
export async function getSharing(db) {
	return (await getLocalValue(db, SHARING_KEY)) ?? NO_SHARING;
}

/**
 * Merges `changes` into the sharing state and returns whether it changed. Stores nothing unless
 * the database still belongs to `userId`, because a response can arrive after sign-out.
 */
export async function updateSharing(db, userId, changes) {
	if ((await getAccount(db))?.userId !== userId) return false;
	const previous = await getSharing(db);
	const next = { ...previous, ...changes };
	if (isDeepEqual(next, previous)) return false;
	await setLocalValue(db, SHARING_KEY, next);
	return true;
}
