import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/constants/firebase';

import { processErasureQueue, queueErasure } from './erasure';
import { createPharmacyApp } from './pharmacyApi/app';
import { issueConnectionCode, recordConsent, stopSharing } from './sharing/patientActions';

setGlobalOptions({ region: FUNCTIONS_REGION });

/** Defines a callable that runs `action(userId, now, data)` for a signed-in patient. */
function definePatientCallable(action) {
	return onCall(({ auth, data }) => {
		if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
		if ('role' in auth.token) {
			const message = `An account with role "${auth.token.role}" is not a patient.`;
			throw new HttpsError('permission-denied', message, { reason: 'notPatient' });
		}
		return action(auth.uid, new Date(), data);
	});
}

export const acceptConsent = definePatientCallable(recordConsent);
export const generateConnectionCode = definePatientCallable(issueConnectionCode);
// A consent covers exactly one link, so ending either one ends both.
export const unlinkPharmacy = definePatientCallable(stopSharing);
export const withdrawConsent = definePatientCallable(stopSharing);
export const requestDataDeletion = definePatientCallable(queueErasure);

// Any origin may call it, because the credential is a bearer token and never a cookie.
export const pharmacyApi = onRequest({ cors: true, memory: '512MiB' }, createPharmacyApp());

export const eraseDueAccounts = onSchedule(
	{ schedule: '0 3 * * *', timeZone: 'America/Sao_Paulo', retryCount: 3, timeoutSeconds: 1800 },
	() => processErasureQueue(new Date()),
);
