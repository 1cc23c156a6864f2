import {
	collection,
	doc,
	getDocsFromServer,
	limit,
	orderBy,
	query,
	where,
} from 'firebase/firestore';

import { toRecord } from '@/api/documents';
import { subscribeToServer } from '@/api/listeners';

/**
 * Creates the reads of the documents that only the server writes. Each `subscribeTo...` calls
 * `onChange` with `null` when there is no such document, and returns a function that unsubscribes.
 * `onError` ends the subscription.
 */
export function createPharmacyApi({ getSdk, getAuthenticatedSdk, awaitResponse }) {
	async function listRecords(userId, path, constraints = []) {
		const { firestore } = await getAuthenticatedSdk(userId);
		const listQuery = query(collection(firestore, path), ...constraints);
		return (await awaitResponse(getDocsFromServer(listQuery))).docs.map(toRecord);
	}

	function subscribeToFirstMatch(path, valueByField, onChange, onError) {
		const filters = Object.entries(valueByField).map(([field, value]) => where(field, '==', value));
		return subscribeToServer(
			query(collection(getSdk().firestore, path), ...filters),
			({ docs }) => onChange(docs.length > 0 ? toRecord(docs[0]) : null),
			onError,
		);
	}

	/** Calls `onChange({link, pharmacy})`. `pharmacy` is `null` until it has written its profile. */
	function subscribeToLink(userId, onChange, onError) {
		let unsubscribeFromPharmacy;
		const unsubscribeFromLink = subscribeToFirstMatch(
			'pharmacyLinks',
			{ userId, status: 'active' },
			handleLink,
			handleError,
		);

		function handleLink(link) {
			unsubscribeFromPharmacy?.();
			if (!link) {
				onChange(null);
				return;
			}
			unsubscribeFromPharmacy = subscribeToServer(
				doc(getSdk().firestore, 'pharmacies', link.pharmacyId),
				(snapshot) => onChange({ link, pharmacy: snapshot.exists() ? toRecord(snapshot) : null }),
				handleError,
			);
		}

		function handleError(error) {
			unsubscribe();
			onError(error);
		}

		function unsubscribe() {
			unsubscribeFromLink();
			unsubscribeFromPharmacy?.();
		}

		return unsubscribe;
	}

	return {
		listConsents: (userId) => listRecords(userId, `users/${userId}/consents`),

		listLinks: (userId) => listRecords(userId, 'pharmacyLinks', [where('userId', '==', userId)]),

		/** Returns the access log, newest first: all of it, or the first `options.limit` entries. */
		listAccessLog(userId, options = {}) {
			const constraints = [orderBy('lastReadAt', 'desc')];
			if (options.limit) constraints.push(limit(options.limit));
			return listRecords(userId, `users/${userId}/accessLog`, constraints);
		},

		subscribeToLink,

		subscribeToPendingCode: (userId, onChange, onError) =>
			subscribeToFirstMatch('connectionCodes', { userId, status: 'pending' }, onChange, onError),

		subscribeToOpenConsent: (userId, onChange, onError) =>
			subscribeToFirstMatch(`users/${userId}/consents`, { withdrawnAt: null }, onChange, onError),
	};
}
