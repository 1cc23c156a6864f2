import { setLogLevel } from 'firebase/firestore';

import { findRecord } from '@/db/records';
import { getSyncedColumns, SYNCED_TABLES } from '@/db/syncTables';
import { createServices } from '@/services';
import { createFakeClock } from '@/test/fakes/clock';
import { createTestDependencies } from '@/test/helpers/dependencies';
import { createCredentials } from '@/test/helpers/emulatorRequests';

export const START_TIME = '2027-03-01 07:00';

const runningPhones = new Set();

// The SDK would log every rejection and connection failure that a test injects.
setLogLevel('silent');

/**
 * Starts the app's services without screens, on real SQLite and the emulators. It syncs only on
 * request, until a test calls `phone.start()`.
 *
 * @returns The dependencies and services. Each record request is logged in `requests` and goes
 *   through `interceptRequest(request, sendRequest)` when a test assigns that function.
 */
export async function createPhone({ credentials, ...overrides } = {}) {
	const dependencies = createTestDependencies({ clock: createFakeClock(START_TIME), ...overrides });
	const phone = { ...dependencies, ...createServices(dependencies), credentials, requests: [] };

	for (const [name, callApi] of Object.entries(phone.api.records)) {
		phone.api.records[name] = async (parameters) => {
			const request = { name, ...parameters };
			phone.requests.push(request);
			const sendRequest = async () => (request.response = await callApi(parameters));
			return phone.interceptRequest ? phone.interceptRequest(request, sendRequest) : sendRequest();
		};
	}

	runningPhones.add(phone);
	phone.session.start();
	await phone.session.loadSession();
	return phone;
}

/** Returns the phone of a new patient, who has completed onboarding and synced. */
export async function createFirstPhone(overrides) {
	const phone = await createPhone({ credentials: createCredentials(), ...overrides });
	await phone.session.signUp(phone.credentials);
	await phone.session.completeOnboarding({ displayName: 'Maria', birthYear: 1954 });
	await syncPhones(phone);
	return phone;
}

/** Returns a phone that has signed in to the account of `firstPhone` and restored it. */
export async function createSecondPhone(firstPhone, overrides) {
	const { credentials, clock } = firstPhone;
	const phone = await createPhone({ credentials, clock, ...overrides });
	await phone.session.signIn(credentials);
	await syncPhones(phone);
	return phone;
}

/** Syncs each of `phones` in turn, and throws if a run fails. */
export async function syncPhones(...phones) {
	for (const { sync, crashReporter } of phones) {
		await sync.syncNow();
		const { errorCode } = sync.getState();
		if (errorCode) throw crashReporter.errors.at(-1) ?? new Error(`Sync failed: "${errorCode}".`);
	}
}

async function stopPhone(phone) {
	runningPhones.delete(phone);
	await phone.stop();
	await phone.api.close();
}

export async function stopAllPhones() {
	await Promise.all([...runningPhones].map(stopPhone));
}

/** Terminates `phone`, and returns a new process with what the device keeps. */
export async function restartPhone(phone, overrides) {
	await stopPhone(phone);
	const { credentials, database, clock, network, notifier } = phone;
	return createPhone({ credentials, database, clock, network, notifier, ...overrides });
}

/** Lets the first request that `isMatch` accepts reach the server, and withholds its response. */
export function withholdResponse(phone, isMatch) {
	return new Promise((resolve) => {
		phone.interceptRequest = async (request, sendRequest) => {
			const response = await sendRequest();
			if (!isMatch(request)) return response;
			phone.interceptRequest = null;
			await new Promise((releaseResponse) => resolve({ releaseResponse }));
			return response;
		};
	});
}

/** Counts the documents that Firestore bills for `requests`. An empty query counts as one. */
export function countDocumentReads(requests) {
	return requests
		.filter(({ name }) => name.startsWith('pull'))
		.reduce((count, { response }) => count + Math.max(1, response?.records?.length ?? 0), 0);
}

export function findRow(phone, resource, id) {
	return phone.database.read((db) => findRecord(db, SYNCED_TABLES[resource], id));
}

/** Returns the synced columns of every row of `resource`, tombstones included, by id. */
export function listRecords(phone, resource) {
	const table = SYNCED_TABLES[resource];
	return phone.database.read((db) =>
		db.select(getSyncedColumns(resource)).from(table).orderBy(table.id),
	);
}
