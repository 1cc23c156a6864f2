import { DAY_MS, HOUR_MS } from '@/constants/time';
import { connectionCodes, fetchRecords, firestore, pharmacyLinks } from '@/functions/src/firebase';
import { RATE_LIMITS } from '@/functions/src/rateLimit';
import { issueConnectionCode, recordConsent } from '@/functions/src/sharing/patientActions';
import { FUNCTIONS_URL, sendJsonRequest } from '@/test/helpers/emulatorRequests';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';

import {
	createLinkedPatient,
	createPatient,
	createPendingCode,
	FULL_CONSENT,
	listStatuses,
} from './patients';

const SHARING_CALLABLES = [
	'acceptConsent',
	'generateConnectionCode',
	'unlinkPharmacy',
	'withdrawConsent',
];

let pharmacy;

beforeAll(async () => {
	pharmacy = await createPharmacySystem();
});

afterAll(() => firestore.terminate());

const listConsents = (patient) =>
	fetchRecords(patient.reference.collection('consents').orderBy('acceptedAt'));

describe.each([...SHARING_CALLABLES, 'requestDataDeletion'])('%s', (name) => {
	async function getErrorStatus(token) {
		const request = { method: 'POST', token, body: { data: FULL_CONSENT } };
		return (await sendJsonRequest(`${FUNCTIONS_URL}/${name}`, request)).body.error.status;
	}

	test('refuses a signed-out caller', async () => {
		expect(await getErrorStatus(null)).toBe('UNAUTHENTICATED');
	});

	test('refuses a pharmacy account', async () => {
		expect(await getErrorStatus(pharmacy.idToken)).toBe('PERMISSION_DENIED');
	});
});

test.each(SHARING_CALLABLES)('%s refuses a user who requested deletion', async (name) => {
	const patient = await createPatient({ deletionRequestedAt: new Date() });

	const { error } = await patient.callFunction(name, FULL_CONSENT);

	expect(error.details.reason).toBe('deletionRequested');
});

describe('acceptConsent', () => {
	test('records the version, the categories and the time', async () => {
		const patient = await createPatient();

		const { result } = await patient.callFunction('acceptConsent', FULL_CONSENT);

		const { consentId: id, acceptedAt } = result;
		expect(await listConsents(patient)).toEqual([
			{ id, userId: patient.userId, ...FULL_CONSENT, acceptedAt, withdrawnAt: null },
		]);
	});

	test('records a repeated call once', async () => {
		const patient = await createPatient();

		await patient.callFunction('acceptConsent', FULL_CONSENT);
		await patient.callFunction('acceptConsent', FULL_CONSENT);

		expect(await listConsents(patient)).toHaveLength(1);
	});

	test('revokes the code of a consent with other categories', async () => {
		const patient = await createPatient();
		await createPendingCode(patient);

		await patient.callFunction('acceptConsent', { ...FULL_CONSENT, categories: ['doses'] });

		expect(await listStatuses(connectionCodes, patient)).toEqual(['revoked']);
	});

	test.each([
		['version', '2020-01'],
		['categories', []],
		['categories', ['location']],
		['categories', 'doses'],
	])('refuses %s %j and names the field', async (fieldName, value) => {
		const patient = await createPatient();

		const { error } = await patient.callFunction('acceptConsent', {
			...FULL_CONSENT,
			[fieldName]: value,
		});

		expect(error).toMatchObject({
			status: 'INVALID_ARGUMENT',
			message: expect.stringContaining(fieldName),
		});
	});

	test('is rate-limited', async () => {
		const patient = await createPatient();
		for (let index = 0; index < RATE_LIMITS.consentAcceptance.maxCount; index += 1) {
			const categories = [FULL_CONSENT.categories[index % 2]];
			await recordConsent(patient.userId, new Date(), { ...FULL_CONSENT, categories });
		}

		const { error } = await patient.callFunction('acceptConsent', FULL_CONSENT);

		expect(error.status).toBe('RESOURCE_EXHAUSTED');
	});
});

describe('generateConnectionCode', () => {
	test('returns 8 unambiguous characters that expire after 24 hours', async () => {
		const patient = await createPatient();
		await patient.callFunction('acceptConsent', FULL_CONSENT);

		const { result } = await patient.callFunction('generateConnectionCode');

		const storedCode = await connectionCodes.doc(result.code).get();
		expect(result).toEqual({
			code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
			expiresAt: storedCode.get('createdAt').toMillis() + DAY_MS,
		});
	});

	test('creates nothing without a consent', async () => {
		const patient = await createPatient();

		const { error } = await patient.callFunction('generateConnectionCode');

		expect(error.details.reason).toBe('consentRequired');
		expect(await listStatuses(connectionCodes, patient)).toEqual([]);
	});

	test('refuses a consent to an earlier text', async () => {
		const patient = await createPatient();
		const outdatedConsent = { ...FULL_CONSENT, version: '2020-01', withdrawnAt: null };
		await patient.reference.collection('consents').add(outdatedConsent);

		const { error } = await patient.callFunction('generateConnectionCode');

		expect(error.details.reason).toBe('consentRequired');
	});

	test('expires the previous code', async () => {
		const patient = await createPatient();
		await createPendingCode(patient);

		await patient.callFunction('generateConnectionCode');

		expect(await listStatuses(connectionCodes, patient)).toEqual(['expired', 'pending']);
	});

	test('is rate-limited for the rest of the hour', async () => {
		const patient = await createPatient();
		for (let index = 0; index < RATE_LIMITS.codeGeneration.maxCount; index += 1) {
			await createPendingCode(patient);
		}

		const { error } = await patient.callFunction('generateConnectionCode');
		const laterAttempt = issueConnectionCode(patient.userId, new Date(Date.now() + HOUR_MS));

		expect(error.details).toEqual({ reason: 'rateLimited', retryAfterSeconds: expect.any(Number) });
		await expect(laterAttempt).resolves.toHaveProperty('code');
	});
});

test.each(['acceptConsent', 'generateConnectionCode'])(
	'%s is refused while linked',
	async (name) => {
		const patient = await createLinkedPatient(pharmacy);

		const { error } = await patient.callFunction(name, FULL_CONSENT);

		expect(error.details.reason).toBe('alreadyLinked');
	},
);

describe.each(['unlinkPharmacy', 'withdrawConsent'])('%s', (name) => {
	test('revokes the link and withdraws its consent', async () => {
		const patient = await createLinkedPatient(pharmacy);

		await patient.callFunction(name);

		expect(await listStatuses(pharmacyLinks, patient)).toEqual(['revoked']);
		expect(await listConsents(patient)).toMatchObject([{ withdrawnAt: expect.any(Number) }]);
	});

	test('makes the next link need a new consent', async () => {
		const patient = await createLinkedPatient(pharmacy);
		await patient.callFunction(name);

		const { error } = await patient.callFunction('generateConnectionCode');

		expect(error.details.reason).toBe('consentRequired');
	});

	test('succeeds when nothing is shared, so that it is safe to repeat', async () => {
		const patient = await createPatient();

		expect(await patient.callFunction(name)).toEqual({ result: null });
	});
});
