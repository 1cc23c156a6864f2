import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openEncryptedConnection } from '@/device/sqlite';

jest.mock('expo-crypto', () => ({
	getRandomBytesAsync: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
}));
jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const STORED_KEY = 'ab'.repeat(32);

let sqlite;

beforeEach(() => {
	jest.resetAllMocks();
	sqlite = {
		closeAsync: jest.fn(),
		execAsync: jest.fn(),
		getFirstAsync: jest.fn().mockResolvedValue({ cipher_version: '4.7.0 community' }),
		prepareAsync: jest.fn(),
	};
	openDatabaseAsync.mockResolvedValue(sqlite);
	SecureStore.getItemAsync.mockResolvedValue(STORED_KEY);
});

describe('with a stored key', () => {
	test('the key is the first statement on the connection', async () => {
		await openEncryptedConnection();

		expect(sqlite.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${STORED_KEY}'"`);
	});

	test('the database and the key are kept', async () => {
		await openEncryptedConnection();

		expect(deleteDatabaseAsync).not.toHaveBeenCalled();
		expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
	});
});

describe('without a stored key', () => {
	beforeEach(() => SecureStore.getItemAsync.mockResolvedValue(null));

	test('a 256-bit key is stored for this device only', async () => {
		await openEncryptedConnection();

		expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
			'databaseKey',
			expect.stringMatching(/^[\da-f]{64}$/),
			{ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
		);
	});

	test('the database opens with the key that was stored', async () => {
		await openEncryptedConnection();

		const [, key] = SecureStore.setItemAsync.mock.lastCall;
		expect(sqlite.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${key}'"`);
	});

	test('no key is stored while the unreadable database remains', async () => {
		deleteDatabaseAsync.mockRejectedValue(new Error('Unable to delete the database file'));

		await expect(openEncryptedConnection()).rejects.toThrow('Unable to delete');
		expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
	});
});

test('a locked SecureStore keeps the database and the key', async () => {
	SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

	await expect(openEncryptedConnection()).rejects.toThrow('not allowed');
	expect(deleteDatabaseAsync).not.toHaveBeenCalled();
	expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

test('a build without SQLCipher is refused', async () => {
	sqlite.getFirstAsync.mockResolvedValue(null);

	await expect(openEncryptedConnection()).rejects.toThrow('no SQLCipher');
});

test('a query returns the raw rows of its statement', async () => {
	sqlite.prepareAsync.mockResolvedValue({
		executeForRawResultAsync: async (params) => ({ getAllAsync: async () => [params] }),
		finalizeAsync: jest.fn(),
	});
	const connection = await openEncryptedConnection();

	expect(await connection.executeQuery('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('a failed statement is finalized', async () => {
	const statement = {
		executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
		finalizeAsync: jest.fn(),
	};
	sqlite.prepareAsync.mockResolvedValue(statement);
	const connection = await openEncryptedConnection();

	await expect(connection.executeQuery('commit', [])).rejects.toThrow('disk is full');
	expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
