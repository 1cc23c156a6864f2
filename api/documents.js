// An instant is epoch milliseconds in the app and a Timestamp in Firestore.
import { Timestamp } from 'firebase/firestore';

const INSTANT_FIELD_PATTERN = /(At|Until)$/;

/** Returns `fields` as document data. A field named `...At` or `...Until` is an instant. */
export function toDocumentData(fields) {
	const data = {};
	for (const [name, value] of Object.entries(fields)) {
		const isInstant = value !== null && INSTANT_FIELD_PATTERN.test(name);
		data[name] = isInstant ? Timestamp.fromMillis(value) : value;
	}
	return data;
}

/** Returns the document in `snapshot` as a record with its `id`. */
export function toRecord(snapshot) {
	const record = { id: snapshot.id };
	for (const [name, value] of Object.entries(snapshot.data())) {
		record[name] = value instanceof Timestamp ? Math.floor(value.toMillis()) : value;
	}
	return record;
}
