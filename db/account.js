import { getLocalValue, setLocalValue } from '@/db/localValues';
import * as tables from '@/db/tables';

const ACCOUNT_KEY = 'account';

/** Returns `{userId, email}` of the account that owns every row in the database, or `null`. */
export function getAccount(db) {
	return getLocalValue(db, ACCOUNT_KEY);
}

/**
 * Returns the account. Without one it empties the database, because a save that committed just
 * after a sign-out must not pass to the next account.
 */
export async function getAccountOrClear(db) {
	const account = await getAccount(db);
	if (!account) await deleteAllRows(db);
	return account;
}

export function setAccount(db, account) {
	return setLocalValue(db, ACCOUNT_KEY, account);
}

/** Empties every table, which also removes the account and its Auth session. */
export async function deleteAllRows(db) {
	for (const table of Object.values(tables)) await db.delete(table);
}
