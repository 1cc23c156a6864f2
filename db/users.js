import { users } from '@/db/tables';

/** Returns the signed-in patient's profile, or `null` before onboarding. */
export async function getUser(db) {
	const [user] = await db.select().from(users).limit(1);
	return user ?? null;
}
