import { eq } from 'drizzle-orm';

import { localValues } from '@/db/tables';

/** Returns the JSON value stored under `key`, or `null`. */
export async function getLocalValue(db, key) {
	const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
	return row ? row.value : null;
}

/** Stores the JSON `value` under `key`. `value` must not be `null`. */
export async function setLocalValue(db, key, value) {
	await db
		.insert(localValues)
		.values({ key, value })
		.onConflictDoUpdate({ target: localValues.key, set: { value } });
}

export async function deleteLocalValue(db, key) {
	await db.delete(localValues).where(eq(localValues.key, key));
}
