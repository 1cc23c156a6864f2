// An instant is epoch milliseconds in the app and a Timestamp in Firestore.
import { Timestamp } from 'firebase/firestore';

/** Returns `fields` as document data. Every field named `...At` is an instant. */
export function toDocumentData(fields) {
	const data = {};
	for (const [name, value] of Object.entries(fields)) {
		data[name] = name.endsWith('At') && value !== null ? Timestamp.fromMillis(value) : value;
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
