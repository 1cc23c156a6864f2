import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import {
	buildAppointment,
	buildBloodPressure,
	buildDose,
	buildMedication,
	buildUser,
} from '@/test/helpers/serverDocuments';

import { createRulesEnvironment, isAllowed, uploadDocument } from './environment';

const EARLIER = new Date('2026-02-01T10:00:00.000Z');
const LATER = new Date('2026-02-01T10:00:00.001Z');

const userId = randomUUID();
const userPath = `users/${userId}`;

const DOCUMENT_TYPES = {
	user: { path: userPath, buildDocument: (overrides) => buildUser(userId, overrides) },
	medication: { path: `${userPath}/medications/a`, buildDocument: buildMedication },
	dose: { path: `${userPath}/doseEvents/a`, buildDocument: buildDose },
	measurement: { path: `${userPath}/measurements/a`, buildDocument: buildBloodPressure },
	appointment: { path: `${userPath}/appointments/a`, buildDocument: buildAppointment },
};

let environment;
let firestore;

beforeAll(async () => {
	environment = await createRulesEnvironment();
	firestore = environment.connectAs(userId);
});

afterAll(() => environment.close());

async function canReplace(documentType, storedValues, uploadedValues) {
	const { path, buildDocument } = DOCUMENT_TYPES[documentType];
	await environment.seedDocument(path, buildDocument(storedValues));
	return isAllowed(uploadDocument(firestore, path, buildDocument(uploadedValues)));
}

describe.each(Object.keys(DOCUMENT_TYPES))('%s', (documentType) => {
	test('accepts a later updatedAt', async () => {
		expect(await canReplace(documentType, { updatedAt: EARLIER }, { updatedAt: LATER })).toBe(true);
	});

	test('accepts a repeated upload', async () => {
		expect(await canReplace(documentType, { updatedAt: LATER }, { updatedAt: LATER })).toBe(true);
	});

	test('rejects an earlier updatedAt', async () => {
		expect(await canReplace(documentType, { updatedAt: LATER }, { updatedAt: EARLIER })).toBe(
			false,
		);
	});
});

describe('a recorded dose', () => {
	const takenDose = { status: 'taken', recordedAt: EARLIER, updatedAt: EARLIER };
	const cancelledDose = { deletedAt: LATER, updatedAt: LATER };

	test('is not replaced by a later generated dose', async () => {
		expect(await canReplace('dose', takenDose, { updatedAt: LATER })).toBe(false);
	});

	test('is not replaced by a later cancellation', async () => {
		expect(await canReplace('dose', takenDose, cancelledDose)).toBe(false);
	});

	test('is not replaced by a dose whose recordedAt is null', async () => {
		expect(await canReplace('dose', takenDose, { recordedAt: null, updatedAt: LATER })).toBe(false);
	});

	test('replaces a later cancellation', async () => {
		expect(await canReplace('dose', cancelledDose, takenDose)).toBe(true);
	});

	test('is replaced by a later undo', async () => {
		expect(await canReplace('dose', takenDose, { recordedAt: LATER })).toBe(true);
	});
});

test('rejects restoring a deleted medication', async () => {
	expect(await canReplace('medication', { deletedAt: EARLIER }, { updatedAt: LATER })).toBe(false);
});

test.each(['scheduleUpdatedAt', 'stockCountedAt'])(
	'rejects a later medication edit with an earlier %s',
	async (fieldName) => {
		const staleEdit = { [fieldName]: EARLIER, updatedAt: LATER };

		expect(await canReplace('medication', { [fieldName]: LATER }, staleEdit)).toBe(false);
	},
);

test('rejects a second onboarding over an existing profile', async () => {
	expect(await canReplace('user', {}, { createdAt: LATER, updatedAt: LATER })).toBe(false);
});

test('rejects a profile write that would remove deletionRequestedAt', async () => {
	expect(await canReplace('user', { deletionRequestedAt: EARLIER }, { updatedAt: LATER })).toBe(
		false,
	);
});

test('accepts a lastSyncAt update that leaves updatedAt unchanged', async () => {
	await environment.seedDocument(userPath, buildUser(userId));
	const heartbeat = { lastSyncAt: serverTimestamp(), syncedAt: serverTimestamp() };

	expect(await isAllowed(updateDoc(doc(firestore, userPath), heartbeat))).toBe(true);
});
