import { TZDate } from '@date-fns/tz';

import { HOUR_MS } from '@/constants/time';
import { fetchRecords, firestore } from '@/functions/src/firebase';
import { toDateString } from '@/lib/dates';
import { PHARMACY_API_OPERATIONS } from '@/schemas/pharmacyApiOperations';
import { createPharmacySystem, sendPharmacyRequest } from '@/test/helpers/pharmacySystem';
import {
	buildAppointment,
	buildDose,
	buildGlucose,
	buildMedication,
} from '@/test/helpers/serverDocuments';

import {
	createLinkedPatient,
	createPatient,
	createPendingCode,
	getDateAgo,
	getNoonTimeZone,
} from './patients';

const OPERATIONS = Object.values(PHARMACY_API_OPERATIONS);
const PATIENT_OPERATIONS = OPERATIONS.filter(({ path }) => path.includes(':linkId'));
const READ_OPERATIONS = OPERATIONS.filter(({ method }) => method === 'get');

/** A text that occurs only in the data of each consent category. */
const MARKERS = {
	medications: 'Aradois',
	doses: 'skipped',
	readings: 'Depois da caminhada',
	appointments: 'Cardiologista',
	allergies: 'Penicilina',
};

let pharmacy;

beforeEach(async () => {
	pharmacy = await createPharmacySystem();
});

afterAll(() => firestore.terminate());

async function createPatientWithData(options) {
	const patient = await createLinkedPatient(pharmacy, { allergies: MARKERS.allergies, ...options });
	const recentDate = getDateAgo(HOUR_MS);
	await patient.storeRecords('medications', [buildMedication()]);
	await patient.storeRecords('doseEvents', [
		buildDose({ status: 'skipped', scheduledAt: recentDate }),
	]);
	await patient.storeRecords('measurements', [
		buildGlucose({ glucoseMgDl: 55, measuredAt: recentDate, notes: MARKERS.readings }),
	]);
	await patient.storeRecords('appointments', [buildAppointment()]);
	return patient;
}

async function sendOperations(operations, idToken, linkId) {
	const responses = [];
	for (const { method, path } of operations) {
		responses.push(await sendPharmacyRequest(idToken, method, path.replace(':linkId', linkId)));
	}
	return responses;
}

/** Returns the distinct statuses and problem codes with which `operations` respond. */
async function listOutcomes(operations, idToken, linkId = 'unknown') {
	const responses = await sendOperations(operations, idToken, linkId);
	return [...new Set(responses.map(({ status, body }) => `${status} ${body.code}`))];
}

async function readAllRoutes(patient) {
	const responses = await sendOperations(READ_OPERATIONS, pharmacy.idToken, patient.linkId);
	return JSON.stringify(responses.map(({ body }) => body));
}

const listAccessLog = (patient) => fetchRecords(patient.reference.collection('accessLog'));

describe('authentication', () => {
	test.each([null, 'not-a-token'])('every route refuses the token %s', async (idToken) => {
		expect(await listOutcomes(OPERATIONS, idToken)).toEqual(['401 unauthenticated']);
	});

	test("every route refuses a patient's token", async () => {
		const { idToken } = await createPatient();

		expect(await listOutcomes(OPERATIONS, idToken)).toEqual(['403 notPharmacy']);
	});
});

describe('links', () => {
	test("another pharmacy's link is not found", async () => {
		const { linkId } = await createLinkedPatient(await createPharmacySystem());

		expect(await listOutcomes(PATIENT_OPERATIONS, pharmacy.idToken, linkId)).toEqual([
			'404 linkNotFound',
		]);
		expect(await pharmacy.listLinks()).toEqual([]);
	});

	test.each(['unlinkPharmacy', 'withdrawConsent', 'requestDataDeletion'])(
		'every route refuses at once after %s',
		async (callableName) => {
			const { linkId, callFunction } = await createPatientWithData();

			await callFunction(callableName);

			expect(await listOutcomes(PATIENT_OPERATIONS, pharmacy.idToken, linkId)).toEqual([
				'403 linkRevoked',
			]);
		},
	);

	test('a revoked link is listed with its ids and dates only', async () => {
		const { linkId, callFunction } = await createPatientWithData({ customerId: 'C-7' });

		await callFunction('unlinkPharmacy');

		expect(await pharmacy.listLinks()).toEqual([
			{
				linkId,
				customerId: 'C-7',
				status: 'revoked',
				linkedAt: expect.any(String),
				revokedAt: expect.any(String),
			},
		]);
	});

	test('relinking to another pharmacy gives the first one nothing', async () => {
		const patient = await createPatientWithData();
		await patient.callFunction('unlinkPharmacy');
		const secondPharmacy = await createPharmacySystem();

		const { linkId } = await secondPharmacy.redeemCode(await createPendingCode(patient));

		const firstPharmacyText = (await readAllRoutes(patient)) + (await readAllRoutes({ linkId }));
		expect(firstPharmacyText).not.toMatch(
			new RegExp(['Maria', ...Object.values(MARKERS)].join('|')),
		);
		expect(await secondPharmacy.listRecords(linkId, 'measurements')).toHaveLength(1);
	});

	test("no response contains the patient's uid", async () => {
		const patient = await createPatientWithData();

		expect(await readAllRoutes(patient)).not.toContain(patient.userId);
	});
});

describe.each(Object.keys(MARKERS))('a consent to %s only', (category) => {
	test('returns that category and no other', async () => {
		const responseText = await readAllRoutes(
			await createPatientWithData({ categories: [category] }),
		);

		const returnedCategories = Object.keys(MARKERS).filter((name) =>
			responseText.includes(MARKERS[name]),
		);
		expect(returnedCategories).toEqual([category]);
	});

	test('logs that category and no other', async () => {
		const patient = await createPatientWithData({ categories: [category] });

		await readAllRoutes(patient);

		const entries = await listAccessLog(patient);
		expect(new Set(entries.flatMap((entry) => entry.categories))).toEqual(new Set([category]));
	});
});

describe('access log', () => {
	test.each([
		['/v1/links', ['doses', 'readings']],
		['/v1/links/:linkId/summary', ['allergies', 'doses', 'medications', 'readings']],
		['/v1/links/:linkId/medications', ['medications']],
		['/v1/links/:linkId/doses', ['doses']],
		['/v1/links/:linkId/measurements', ['readings']],
		['/v1/links/:linkId/appointments', ['appointments']],
		['/v1/links/:linkId/fhir', Object.keys(MARKERS).sort()],
	])('%s records %j', async (path, expectedCategories) => {
		const patient = await createLinkedPatient(pharmacy);

		await pharmacy.sendRequest('GET', path.replace(':linkId', patient.linkId));

		const [entry] = await listAccessLog(patient);
		expect(entry.categories.sort()).toEqual(expectedCategories);
	});

	test("keeps one entry per link and day of the patient's time zone", async () => {
		const timeZone = getNoonTimeZone();
		const patient = await createLinkedPatient(pharmacy, { timeZone });

		for (const routeName of ['doses', 'medications', 'doses']) {
			await pharmacy.listRecords(patient.linkId, routeName);
		}

		const date = toDateString(TZDate.tz(timeZone));
		expect(await listAccessLog(patient)).toEqual([
			{
				id: `${patient.linkId}_${date}`,
				linkId: patient.linkId,
				pharmacyId: pharmacy.pharmacyId,
				pharmacyName: pharmacy.profile.name,
				date,
				categories: ['doses', 'medications'],
				lastReadAt: expect.any(Number),
			},
		]);
	});

	test('records a listing that showed only the name', async () => {
		const patient = await createLinkedPatient(pharmacy, { categories: ['appointments'] });

		await pharmacy.listLinks();

		expect(await listAccessLog(patient)).toMatchObject([{ categories: [] }]);
	});
});
