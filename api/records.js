import {
	collection,
	doc,
	documentId,
	getDocFromServer,
	getDocsFromServer,
	limit,
	orderBy,
	query,
	serverTimestamp,
	startAfter,
	startAt,
	Timestamp,
	updateDoc,
	waitForPendingWrites,
	writeBatch,
} from 'firebase/firestore';

import { toDocumentData, toRecord } from '@/api/documents';
import { BULK_REQUEST_TIMEOUT_MS } from '@/api/requests';

/**
 * @typedef {object} Position - A point in the order `(instant, document id)`.
 * @property {number} microseconds - Epoch microseconds, the precision of a Firestore timestamp.
 * @property {string | null} id - The last document read, or `null` to include the whole instant.
 */

/** Creates the Firestore reads and writes of synced records. A `resource` is a table name. */
export function createRecordsApi({ getAuthenticatedSdk, awaitResponse }) {
	// A write that timed out stays queued, and a read would return it in place of the server's copy.
	async function getSettledFirestore(userId) {
		const { firestore } = await getAuthenticatedSdk(userId);
		await awaitResponse(waitForPendingWrites(firestore));
		return firestore;
	}

	return {
		/** Returns the user document, or `null` before onboarding. */
		async pullUser({ userId }) {
			const firestore = await getSettledFirestore(userId);
			const snapshot = await awaitResponse(getDocFromServer(doc(firestore, 'users', userId)));
			return snapshot.exists() ? toRecord(snapshot) : null;
		},

		/**
		 * Returns up to `pageSize` records that follow `position` in the order of `orderField`.
		 *
		 * @returns {Promise<{records: object[], position: Position}>} With the next page's position.
		 */
		async pullPage({ userId, resource, orderField, position, pageSize }) {
			const firestore = await getSettledFirestore(userId);
			const timestamp = toTimestamp(position.microseconds);
			const pageQuery = query(
				collection(firestore, 'users', userId, resource),
				orderBy(orderField),
				orderBy(documentId()),
				position.id === null ? startAt(timestamp) : startAfter(timestamp, position.id),
				limit(pageSize),
			);
			const { docs } = await awaitResponse(getDocsFromServer(pageQuery), BULK_REQUEST_TIMEOUT_MS);
			return {
				records: docs.map(toRecord),
				position: docs.length > 0 ? getDocumentPosition(docs.at(-1), orderField) : position,
			};
		},

		/** Writes all of `records` or, when the rules reject one, none of them. */
		async pushBatch({ userId, resource, records }) {
			const { firestore } = await getAuthenticatedSdk(userId);
			const userReference = doc(firestore, 'users', userId);
			const batch = writeBatch(firestore);
			for (const { id, ...fields } of records) {
				const data = { ...toDocumentData(fields), syncedAt: serverTimestamp() };
				// The merge keeps the user's `lastSyncAt`, which is not a column.
				if (resource === 'users') batch.set(userReference, data, { merge: true });
				else batch.set(doc(userReference, resource, id), { ...data, userId });
			}
			await awaitResponse(batch.commit(), BULK_REQUEST_TIMEOUT_MS);
		},

		/** Sets the user's `lastSyncAt` to the server's time, and `timeZone`. Keeps `updatedAt`. */
		async pushHeartbeat({ userId, timeZone }) {
			const { firestore } = await getAuthenticatedSdk(userId);
			const changes = { timeZone, lastSyncAt: serverTimestamp(), syncedAt: serverTimestamp() };
			await awaitResponse(updateDoc(doc(firestore, 'users', userId), changes));
		},
	};
}

function toTimestamp(microseconds) {
	const seconds = Math.floor(microseconds / 1e6);
	return new Timestamp(seconds, (microseconds - seconds * 1e6) * 1000);
}

function getDocumentPosition(snapshot, orderField) {
	const { seconds, nanoseconds } = snapshot.get(orderField);
	return { microseconds: seconds * 1e6 + Math.floor(nanoseconds / 1000), id: snapshot.id };
}
