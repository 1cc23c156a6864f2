import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqliteConnection } from '@/device/sqliteConnection';

const DATABASE_NAME = 'dozelo.db';
const KEY_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;
// Background tasks open the database while the phone is locked, and no backup carries the key away.
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Opens the SQLCipher database. Rejects, before any write, if the build lacks SQLCipher. */
export async function openEncryptedConnection() {
	// A locked SecureStore throws. That error must propagate, because a new key discards the data.
	const storedKey = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
	const key = storedKey ?? (await resetDatabaseKey());

	const sqlite = await openDatabaseAsync(DATABASE_NAME);
	// The x'…' form is a raw key, which skips SQLCipher's slow key derivation at each start.
	await sqlite.execAsync(`PRAGMA key = "x'${key}'"`);
	// Plain SQLite ignores `PRAGMA key` without an error.
	if (!(await sqlite.getFirstAsync('PRAGMA cipher_version'))) {
		throw new Error('This build has no SQLCipher. Set useSQLCipher in the expo-sqlite plugin.');
	}
	await sqlite.execAsync('PRAGMA journal_mode = WAL');
	return createSqliteConnection(sqlite);
}

/**
 * Stores and returns a new hexadecimal key. A database that a backup restored without its key is
 * unreadable, so it is deleted first; the next sign-in pulls its records again.
 */
async function resetDatabaseKey() {
	// `deleteDatabaseAsync` throws for a missing file, and opening a database creates its file.
	const sqlite = await openDatabaseAsync(DATABASE_NAME);
	await sqlite.closeAsync();
	await deleteDatabaseAsync(DATABASE_NAME);

	const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
	const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
	await SecureStore.setItemAsync(KEY_NAME, key, KEY_OPTIONS);
	return key;
}
