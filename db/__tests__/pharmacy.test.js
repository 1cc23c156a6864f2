import { deleteAllRows, setAccount } from '@/db/account';
import { getSharing, NO_SHARING, updateSharing } from '@/db/pharmacy';
import { createTestDatabase } from '@/test/helpers/sqlite';

const LINK = { id: 'link' };

let database;

beforeEach(async () => {
	database = createTestDatabase();
	await database.write((db) => setAccount(db, { userId: 'maria' }));
});

const storeChanges = (changes) => database.write((db) => updateSharing(db, 'maria', changes));

test('a change keeps the other parts of the state', async () => {
	await storeChanges({ link: LINK });
	await storeChanges({ consent: { id: 'consent' } });

	expect((await database.read(getSharing)).link).toEqual(LINK);
});

test('a repeated snapshot is not a change', async () => {
	await storeChanges({ link: LINK });

	expect(await storeChanges({ link: LINK })).toBe(false);
});

test('a response that arrives after sign-out is discarded', async () => {
	await database.write(deleteAllRows);
	await storeChanges({ link: LINK });

	expect(await database.read(getSharing)).toEqual(NO_SHARING);
});

test("a late response does not enter the next account's database", async () => {
	await database.write((db) => setAccount(db, { userId: 'joao' }));
	await storeChanges({ link: LINK });

	expect(await database.read(getSharing)).toEqual(NO_SHARING);
});
