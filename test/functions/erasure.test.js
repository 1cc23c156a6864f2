// The handler erases every due request in the project. Each test makes only its own request due,
// and never advances the clock, so the accounts of tests that run in parallel stay intact.
import { MINUTE_MS } from '@/constants/time';
import { eraseDueAccounts } from '@/functions/src';
import { queueErasure } from '@/functions/src/erasure';
import { auth, erasureRequests, firestore } from '@/functions/src/firebase';
import { fetchIdToken } from '@/test/helpers/emulatorRequests';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import {
	buildAppointment,
	buildDose,
	buildGlucose,
	buildMedication,
} from '@/test/helpers/serverDocuments';

import { createLinkedPatient, createPatient, createPendingCode, getDateAgo } from './patients';

let pharmacy;

beforeAll(async () => {
	pharmacy = await createPharmacySystem();
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => firestore.terminate());

async function createPatientWithHistory() {
	const patient = await createLinkedPatient(pharmacy, { customerId: 'C-1' });
	await patient.storeRecords('medications', [buildMedication()]);
	await patient.storeRecords('doseEvents', [buildDose(), buildDose()]);
	await patient.storeRecords('measurements', [buildGlucose()]);
	await patient.storeRecords('appointments', [buildAppointment()]);
	await pharmacy.getSummary(patient.linkId);
	return patient;
}

function setRequestAge({ userId }, ageMinutes) {
	return erasureRequests.doc(userId).update({ requestedAt: getDateAgo(ageMinutes * MINUTE_MS) });
}

async function createDueRequest(ageMinutes = 61) {
	const patient = await createPatientWithHistory();
	await patient.callFunction('requestDataDeletion');
	await setRequestAge(patient, ageMinutes);
	return patient;
}

/** Searches every collection, so that one which the erasure does not know of is found too. */
async function listReferences({ userId, reference }) {
	const { users: accounts } = await auth.getUsers([{ uid: userId }]);
	const snapshots = [];
	for (const collection of await firestore.listCollections()) {
		snapshots.push(await collection.doc(userId).get());
		snapshots.push(...(await collection.where('userId', '==', userId).get()).docs);
	}
	for (const collection of await reference.listCollections()) {
		snapshots.push(...(await collection.get()).docs);
	}
	const paths = snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
	return [...accounts.map(({ email }) => email), ...paths];
}

describe('requestDataDeletion', () => {
	test('blocks sign-in', async () => {
		const patient = await createPatient();

		await patient.callFunction('requestDataDeletion');

		await expect(fetchIdToken(patient)).rejects.toThrow('USER_DISABLED');
	});

	test('revokes the pending code', async () => {
		const patient = await createPatient();
		const code = await createPendingCode(patient);

		await patient.callFunction('requestDataDeletion');

		await expect(pharmacy.redeemCode(code)).rejects.toThrow('404');
	});

	test('keeps the first deletionRequestedAt when it is repeated', async () => {
		const patient = await createPatient();
		const requestedAt = getDateAgo(MINUTE_MS);
		await queueErasure(patient.userId, requestedAt);

		const response = await patient.callFunction('requestDataDeletion');

		expect(response).toEqual({ result: null });
		expect((await patient.reference.get()).get('deletionRequestedAt').toDate()).toEqual(
			requestedAt,
		);
	});
});

describe('eraseDueAccounts', () => {
	test('leaves no document or account that refers to the user', async () => {
		const patient = await createDueRequest();

		await eraseDueAccounts.run();

		expect(await listReferences(patient)).toEqual([]);
	});

	test('keeps another patient of the same pharmacy', async () => {
		await createDueRequest();
		const otherPatient = await createPatientWithHistory();
		const references = await listReferences(otherPatient);

		await eraseDueAccounts.run();

		expect(references.length).toBeGreaterThan(10);
		expect(await listReferences(otherPatient)).toEqual(references);
	});

	test('waits until the last ID token has expired', async () => {
		const patient = await createPatient();
		await queueErasure(patient.userId, getDateAgo(55 * MINUTE_MS));

		await eraseDueAccounts.run();

		expect(await listReferences(patient)).toContain(patient.reference.path);
	});

	test('completes an erasure that deleted the user document but not its subcollections', async () => {
		const patient = await createDueRequest();
		const recursiveDelete = jest
			.spyOn(firestore, 'recursiveDelete')
			.mockImplementation(async (reference) => {
				await reference.delete();
				throw new Error('UNAVAILABLE');
			});
		await expect(eraseDueAccounts.run()).rejects.toThrow('erasures failed');
		recursiveDelete.mockRestore();

		await eraseDueAccounts.run();

		expect(await listReferences(patient)).toEqual([]);
	});

	test('completes an erasure that already deleted the Auth account', async () => {
		const patient = await createDueRequest();
		await auth.deleteUser(patient.userId);

		await eraseDueAccounts.run();

		expect(await listReferences(patient)).toEqual([]);
	});

	test('erases the other accounts when an earlier one fails', async () => {
		await createDueRequest(120);
		const laterPatient = await createDueRequest();
		jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('UNAVAILABLE'));

		await expect(eraseDueAccounts.run()).rejects.toThrow('erasures failed');

		expect(await listReferences(laterPatient)).toEqual([]);
	});

	test('first disables an account that the request failed to disable', async () => {
		const patient = await createPatient();
		jest.spyOn(auth, 'updateUser').mockRejectedValueOnce(new Error('UNAVAILABLE'));
		await expect(queueErasure(patient.userId, getDateAgo(61 * MINUTE_MS))).rejects.toThrow();

		await eraseDueAccounts.run();
		await eraseDueAccounts.run();

		expect(await auth.getUser(patient.userId)).toMatchObject({ disabled: true });
	});
});
