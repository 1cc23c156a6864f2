import { STORAGE_CONSENT_VERSION } from '@/constants/consent';
import { getAccount } from '@/db/account';
import { insertRecord, updateRecord } from '@/db/records';
import { users } from '@/db/tables';
import { getUser } from '@/db/users';

/** Creates the account's profile, with the disclaimer and the storage consent accepted at `now`. */
export async function insertProfile(db, { displayName, birthYear, timeZone }, now) {
	// A pull may have brought the profile from another phone while the form was open.
	if (await getUser(db)) return;
	const { userId } = await getAccount(db);
	const profile = {
		id: userId,
		authSubject: userId,
		displayName,
		birthYear,
		timeZone,
		createdAt: now.getTime(),
		disclaimerAcceptedAt: now.getTime(),
		storageConsentVersion: STORAGE_CONSENT_VERSION,
		storageConsentAcceptedAt: now.getTime(),
	};
	await insertRecord(db, users, profile, now);
}

/** Changes the fields that the patient edits. An `undefined` field keeps its value. */
export async function updateProfileFields(db, { displayName, birthYear, allergies }, now) {
	const { userId } = await getAccount(db);
	await updateRecord(db, users, userId, { displayName, birthYear, allergies }, now);
}
