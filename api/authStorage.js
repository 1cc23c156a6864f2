import { deleteLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';

/**
 * Creates the key-value storage of the Auth session, in the encrypted `database`. After `close()`
 * it ignores writes, so that a late token refresh cannot restore the session after a sign-out.
 */
export function createAuthStorage(database) {
	let isClosed = false;
	const writeUnlessClosed = async (callback) => {
		if (!isClosed) await database.write(callback);
	};

	return {
		getItem: (key) => database.read((db) => getLocalValue(db, key)),
		setItem: (key, value) => writeUnlessClosed((db) => setLocalValue(db, key, value)),
		removeItem: (key) => writeUnlessClosed((db) => deleteLocalValue(db, key)),
		close() {
			isClosed = true;
		},
	};
}
