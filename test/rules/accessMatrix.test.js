import { randomUUID } from 'node:crypto';

import {
	collection,
	collectionGroup,
	deleteDoc,
	doc,
	getDocFromServer,
	getDocsFromServer,
	query,
	where,
} from 'firebase/firestore';

import {
	buildAppointment,
	buildBloodPressure,
	buildDose,
	buildMedication,
	buildUser,
} from '@/test/helpers/serverDocuments';

import { createRulesEnvironment, isAllowed, uploadDocument } from './environment';

const userId = randomUUID();
const pharmacyId = randomUUID();
const linkId = randomUUID();
const userPath = `users/${userId}`;
const link = { userId, pharmacyId, status: 'active' };

const NO_ACCESS = { owner: [], otherPatient: [], linkedPharmacy: [], signedOut: [] };
const OWNER_READS = { ...NO_ACCESS, owner: ['get', 'list'] };
const OWNER_WRITES = { ...NO_ACCESS, owner: ['get', 'list', 'update', 'create'] };

/** Name, document path, a valid document, and the operations that each caller may perform. */
const MATRIX = [
	['users', userPath, buildUser(userId), { ...NO_ACCESS, owner: ['get', 'update', 'create'] }],
	['medications', `${userPath}/medications/a`, buildMedication(), OWNER_WRITES],
	['doseEvents', `${userPath}/doseEvents/a`, buildDose(), OWNER_WRITES],
	['measurements', `${userPath}/measurements/a`, buildBloodPressure(), OWNER_WRITES],
	['appointments', `${userPath}/appointments/a`, buildAppointment(), OWNER_WRITES],
	['consents', `${userPath}/consents/a`, { userId, categories: ['doses'] }, OWNER_READS],
	['accessLog', `${userPath}/accessLog/a`, { linkId, pharmacyId }, OWNER_READS],
	['connectionCodes', `connectionCodes/${randomUUID()}`, { userId }, OWNER_READS],
	['pharmacyLinks', `pharmacyLinks/${randomUUID()}`, link, OWNER_READS],
	[
		'pharmacies',
		`pharmacies/${pharmacyId}`,
		{ name: 'Farmácia' },
		{ owner: ['get'], otherPatient: ['get'], linkedPharmacy: ['get'], signedOut: [] },
	],
	["a user's rateLimits", `${userPath}/rateLimits/codeGeneration`, { userId }, NO_ACCESS],
	["a pharmacy's rateLimits", `pharmacies/${pharmacyId}/rateLimits/a`, { userId }, NO_ACCESS],
	['locks', `${userPath}/locks/sharing`, { userId }, NO_ACCESS],
	['erasureRequests', `erasureRequests/${userId}`, { userId }, NO_ACCESS],
	['an unknown collection', `roles/${userId}`, { userId }, NO_ACCESS],
	['a nested collection', `${userPath}/medications/a/doseEvents/a`, buildDose(), NO_ACCESS],
];

let environment;
let clients;

beforeAll(async () => {
	environment = await createRulesEnvironment();
	await environment.seedDocument(`pharmacyLinks/${linkId}`, link);
	clients = {
		owner: environment.connectAs(userId),
		otherPatient: environment.connectAs(randomUUID()),
		linkedPharmacy: environment.connectAs(randomUUID(), { role: 'pharmacy', pharmacyId }),
		signedOut: environment.connectSignedOut(),
	};
});

afterAll(() => environment.close());

async function listAllowedOperations(firestore, path, data) {
	const reference = doc(firestore, path);
	const operations = {
		get: () => getDocFromServer(reference),
		list: () => getDocsFromServer(query(reference.parent, where('userId', '==', userId))),
		update: () => uploadDocument(firestore, path, data),
		delete: () => deleteDoc(reference),
		async create() {
			await environment.removeDocument(path);
			await uploadDocument(firestore, path, data);
		},
	};

	await environment.seedDocument(path, data);
	const allowedNames = [];
	for (const [name, runOperation] of Object.entries(operations)) {
		if (await isAllowed(runOperation())) allowedNames.push(name);
	}
	return allowedNames;
}

test.each(MATRIX)('grants each caller only its access to %s', async (_, path, data, expected) => {
	const actual = {};
	for (const [callerName, firestore] of Object.entries(clients)) {
		actual[callerName] = await listAllowedOperations(firestore, path, data);
	}

	expect(actual).toEqual(expected);
});

test.each(['connectionCodes', 'pharmacyLinks'])('denies listing all of %s', async (name) => {
	expect(await isAllowed(getDocsFromServer(collection(clients.owner, name)))).toBe(false);
});

test('denies a collection group query across patients', async () => {
	const allMeasurements = collectionGroup(clients.owner, 'measurements');

	expect(await isAllowed(getDocsFromServer(allMeasurements))).toBe(false);
});

test('denies an unknown code as it denies a foreign one, so that codes cannot be probed', async () => {
	const unknownCode = doc(clients.otherPatient, 'connectionCodes', randomUUID());

	expect(await isAllowed(getDocFromServer(unknownCode))).toBe(false);
});

test('denies a pharmacy account a patient profile and records under its own uid', async () => {
	const accountId = randomUUID();
	const firestore = environment.connectAs(accountId, { role: 'pharmacy', pharmacyId });

	const results = await Promise.all([
		isAllowed(uploadDocument(firestore, `users/${accountId}`, buildUser(accountId))),
		isAllowed(uploadDocument(firestore, `users/${accountId}/medications/a`, buildMedication())),
	]);

	expect(results).toEqual([false, false]);
});
