import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DOCUMENT_ID_PATTERN } from '@/schemas/pharmacyApiRequests';

import { toRecord } from '../firebase';
import { createValidationProblem } from './problems';

/** Years 0001 to 9999, the range of a Firestore Timestamp. */
const TIMESTAMP_SECONDS_RANGE = { min: -62_135_596_800, max: 253_402_300_799 };

const cursorPartsSchema = z.tuple([
	z.string(),
	z.coerce.number().int().min(TIMESTAMP_SECONDS_RANGE.min).max(TIMESTAMP_SECONDS_RANGE.max),
	z.coerce.number().int().min(0).max(999_999_999),
	z.string().regex(DOCUMENT_ID_PATTERN),
]);

/** Keeps the nanoseconds, because a server timestamp is more precise than a millisecond. */
function encodeCursor(snapshot, orderField) {
	const { seconds, nanoseconds } = snapshot.get(orderField);
	const parts = [orderField, seconds, nanoseconds, snapshot.id];
	return Buffer.from(parts.join(':')).toString('base64url');
}

/** Decodes `cursor`, or throws a 400 problem unless it was made for one of `orderFields`. */
export function decodeCursor(cursor, orderFields) {
	const parts = Buffer.from(cursor, 'base64url').toString().split(':');
	const [orderField, seconds, nanoseconds, id] = cursorPartsSchema.safeParse(parts).data ?? [];
	if (!orderFields.includes(orderField)) {
		const message = 'Expected the cursor of a previous page of the same request';
		throw createValidationProblem([{ field: 'cursor', message }]);
	}
	return { orderField, orderValues: [new Timestamp(seconds, nanoseconds), id] };
}

/**
 * Fetches one page of `query`, ordered by the Timestamp in `orderField` and then by document id.
 *
 * @returns {Promise<{records: object[], nextCursor: string | null}>}
 */
export async function fetchPage(query, { orderField, direction, cursor, limit }) {
	let pageQuery = query.orderBy(orderField, direction).orderBy(FieldPath.documentId(), direction);
	if (cursor !== undefined) {
		pageQuery = pageQuery.startAfter(...decodeCursor(cursor, [orderField]).orderValues);
	}
	// The extra document shows whether a next page exists.
	const { docs } = await pageQuery.limit(limit + 1).get();
	return {
		records: docs.slice(0, limit).map(toRecord),
		nextCursor: docs.length > limit ? encodeCursor(docs[limit - 1], orderField) : null,
	};
}
