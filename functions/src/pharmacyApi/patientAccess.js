// Every read of patient data goes through this module, which checks the link and logs the access.
import { TZDate } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { FieldValue } from 'firebase-admin/firestore';

import { toDateString } from '@/lib/dates';
import { DOCUMENT_ID_PATTERN } from '@/schemas/pharmacyApiRequests';

import { firestore, pharmacies, pharmacyLinks, toRecord, users } from '../firebase';
import { ProblemError } from './problems';

const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

/**
 * @typedef {object} Patient
 * @property {object} link
 * @property {object} consent
 * @property {object} user Has only `id` until the phone has uploaded the profile.
 * @property {import('firebase-admin/firestore').DocumentReference} reference The user's document.
 * @property {TZDate} now The time of the request, in the patient's time zone.
 * @property {Date} syncedUntil The last complete sync, or the epoch when there was none.
 */

/** The phone writes `timeZone`, and one unknown name must not fail a whole page of patients. */
function toPatientTime(now, timeZone = DEFAULT_TIME_ZONE) {
	const date = new TZDate(now, timeZone);
	return isValid(date) ? date : new TZDate(now, DEFAULT_TIME_ZONE);
}

/** Returns the {@link Patient} of the active `link`. */
export async function fetchPatient(link, now) {
	const reference = users.doc(link.userId);
	const consentReference = reference.collection('consents').doc(link.consentId);
	const [user, consent] = (await firestore.getAll(reference, consentReference)).map(toRecord);
	return {
		link,
		consent,
		user,
		reference,
		now: toPatientTime(now, user.timeZone),
		syncedUntil: new Date(Math.min(user.lastSyncAt ?? 0, now.getTime())),
	};
}

/** Returns the {@link Patient} of `linkId`. Throws unless the link is active and the caller's. */
export async function authorizeLink({ pharmacyId, linkId, now }) {
	const link = DOCUMENT_ID_PATTERN.test(linkId)
		? toRecord(await pharmacyLinks.doc(linkId).get())
		: null;
	if (link?.pharmacyId !== pharmacyId) {
		throw new ProblemError('linkNotFound', 'The pharmacy has no link with this linkId.');
	}
	if (link.status !== 'active') {
		throw new ProblemError('linkRevoked', 'The patient has revoked this link.');
	}
	return fetchPatient(link, now);
}

export function hasConsent(patient, category) {
	return patient.consent.categories.includes(category);
}

/** `arrayUnion` refuses zero elements. `arrayRemove` also initializes a missing field to `[]`. */
function createArrayUnion(elements) {
	return elements.length > 0 ? FieldValue.arrayUnion(...elements) : FieldValue.arrayRemove(null);
}

/**
 * Adds `categories` to today's access log entry of each of `patients`, leaving out those that the
 * patient does not share. Handlers await it, so no data is sent without its log entry.
 */
export async function logAccess(pharmacyId, patients, categories) {
	const pharmacy = await pharmacies.doc(pharmacyId).get();
	const batch = firestore.batch();
	for (const patient of patients) {
		const date = toDateString(patient.now);
		const sharedCategories = categories.filter((category) => hasConsent(patient, category));
		batch.set(
			patient.reference.collection('accessLog').doc(`${patient.link.id}_${date}`),
			{
				linkId: patient.link.id,
				pharmacyId,
				pharmacyName: pharmacy.get('name') ?? null,
				date,
				categories: createArrayUnion(sharedCategories),
				lastReadAt: FieldValue.serverTimestamp(),
			},
			{ merge: true },
		);
	}
	await batch.commit();
}
