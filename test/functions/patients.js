// Set-up for the function tests. It calls the server's own modules in this process, because the
// Functions emulator starts a new process for each concurrent request.
import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { CONSENT_CATEGORIES, CONSENT_VERSION } from '@/constants/consent';
import { firestore, users } from '@/functions/src/firebase';
import { issueConnectionCode, recordConsent } from '@/functions/src/sharing/patientActions';
import {
	createSignedInAccount,
	FUNCTIONS_URL,
	sendJsonRequest,
} from '@/test/helpers/emulatorRequests';
import { buildUser } from '@/test/helpers/serverDocuments';

export const FULL_CONSENT = { version: CONSENT_VERSION, categories: CONSENT_CATEGORIES };

export const getDateAgo = (durationMs) => new Date(Date.now() - durationMs);

/** Returns the time zone in which it is about noon, so that a test cannot span midnight. */
export function getNoonTimeZone() {
	const offsetHours = new Date().getUTCHours() - 12;
	return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

/** Creates a signed-in patient with a profile and without a consent. */
export async function createPatient(profile) {
	const account = await createSignedInAccount();
	const { userId, idToken } = account;
	const reference = users.doc(userId);
	await reference.set(buildUser(userId, profile));

	return {
		...account,
		reference,
		/** Calls a callable on the emulator, and returns `{result}` or `{error}`. */
		async callFunction(name, data = null) {
			const request = { method: 'POST', token: idToken, body: { data } };
			return (await sendJsonRequest(`${FUNCTIONS_URL}/${name}`, request)).body;
		},
		/** Stores `records` in one batch, so with one `syncedAt`. A record may name its `id`. */
		storeRecords(collectionName, records) {
			const batch = firestore.batch();
			for (const { id = randomUUID(), ...fields } of records) {
				const data = { ...fields, userId, syncedAt: FieldValue.serverTimestamp() };
				batch.set(reference.collection(collectionName).doc(id), data);
			}
			return batch.commit();
		},
	};
}

/** Records a consent of `patient` for `categories`, and returns a new connection code. */
export async function createPendingCode(patient, categories = CONSENT_CATEGORIES) {
	await recordConsent(patient.userId, new Date(), { ...FULL_CONSENT, categories });
	return (await issueConnectionCode(patient.userId, new Date())).code;
}

/** Creates a patient that `pharmacy` has linked through the API, and adds its `linkId`. */
export async function createLinkedPatient(pharmacy, { categories, customerId, ...profile } = {}) {
	const patient = await createPatient(profile);
	const code = await createPendingCode(patient, categories);
	const { linkId } = await pharmacy.redeemCode(code, customerId);
	return { ...patient, linkId };
}

/** Returns the sorted `status` values of the documents of `patient` in `collection`. */
export async function listStatuses(collection, patient) {
	const { docs } = await collection.where('userId', '==', patient.userId).get();
	return docs.map((snapshot) => snapshot.get('status')).sort();
}
