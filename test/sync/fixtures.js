import { getInsertSyncValues } from '@/db/records';
import { getSyncedColumns } from '@/db/syncTables';
import { measurements } from '@/db/tables';
import { fetchRecords, toRecord, users } from '@/functions/src/firebase';

export const READING = {
	kind: 'bp',
	systolic: 150,
	diastolic: 95,
	measuredAt: Date.parse('2027-02-01T12:00:00Z'),
	source: 'manual',
};

export const APPOINTMENT = {
	type: 'exam',
	title: 'Hemograma',
	startsAt: Date.parse('2027-06-01T12:00:00Z'),
};

/** Stores `count` pending readings, with ids from `reading-0`, in one statement. */
export async function insertReadings({ database, clock }, count) {
	const rows = Array.from({ length: count }, (_, index) => ({
		...READING,
		...getInsertSyncValues(clock.getNow()),
		id: `reading-${index}`,
		class: 'stage1',
	}));
	await database.write((db) => db.insert(measurements).values(rows));
}

/** Returns the Admin SDK's reference to the user document of `phone`. */
export const getUserReference = (phone) => users.doc(phone.session.getState().userId);

export async function fetchServerUser(phone) {
	return toRecord(await getUserReference(phone).get());
}

/** Returns the server's documents of `resource` in the shape and order of `listRecords`. */
export async function fetchServerRecords(phone, resource) {
	const records =
		resource === 'users'
			? [await fetchServerUser(phone)]
			: await fetchRecords(getUserReference(phone).collection(resource));
	const columnNames = Object.keys(getSyncedColumns(resource));
	return records.map((record) =>
		Object.fromEntries(columnNames.map((name) => [name, record[name]])),
	);
}

/** Resolves when the state of `service` satisfies `isExpected`. */
export function waitForState(service, isExpected) {
	return new Promise((resolve) => {
		const unsubscribe = service.subscribe(checkState);
		function checkState() {
			if (!isExpected(service.getState())) return;
			unsubscribe();
			resolve();
		}
		checkState();
	});
}

export const matchRequest = (name, resource) => (request) =>
	request.name === name && request.resource === resource;
