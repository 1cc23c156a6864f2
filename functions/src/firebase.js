import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

// The clients connect on first use, so loading this module calls no Google API.
const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

export const users = firestore.collection('users');
export const connectionCodes = firestore.collection('connectionCodes');
export const pharmacyLinks = firestore.collection('pharmacyLinks');
export const pharmacies = firestore.collection('pharmacies');
/** Keyed by uid. It is outside `users`, so that it outlasts a partial erasure. */
export const erasureRequests = firestore.collection('erasureRequests');

/** A burst of requests for one document can exhaust the default of 5 attempts. */
export const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/**
 * Returns the fields of `snapshot` with its `id`, and Timestamps as epoch milliseconds, which is
 * the shape that `lib/` takes. A missing document yields only `id`.
 */
export function toRecord(snapshot) {
	const entries = Object.entries(snapshot.data() ?? {}).map(([fieldName, value]) => [
		fieldName,
		value instanceof Timestamp ? value.toMillis() : value,
	]);
	return { ...Object.fromEntries(entries), id: snapshot.id };
}

/** Runs `query` and returns its documents as records. */
export async function fetchRecords(query) {
	const { docs } = await query.get();
	return docs.map(toRecord);
}

/** Blocks sign-in and token refresh for `userId`. */
export async function disableAccount(userId) {
	await auth.updateUser(userId, { disabled: true });
	await auth.revokeRefreshTokens(userId);
}
