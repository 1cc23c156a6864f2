import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS } from '@/constants/time';
import { connectionCodes, firestore, pharmacyLinks } from '@/functions/src/firebase';
import { redeemCode } from '@/functions/src/pharmacyApi/redemption';
import { RATE_LIMITS } from '@/functions/src/rateLimit';
import { issueConnectionCode, stopSharing } from '@/functions/src/sharing/patientActions';
import { createConnectionCode } from '@/lib/connectionCode';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';

import { createPatient, createPendingCode, getDateAgo, listStatuses } from './patients';

const { maxCount: MAX_FAILURE_COUNT, windowMs: FAILURE_WINDOW_MS } = RATE_LIMITS.failedRedemption;

let patient;
let pharmacy;

beforeEach(async () => {
	[patient, pharmacy] = await Promise.all([createPatient(), createPharmacySystem()]);
});

afterAll(() => firestore.terminate());

const postCode = (code) => pharmacy.sendRequest('POST', '/v1/links', { code });

/** Runs the handler in this process, and returns `linked` or the code of its error. */
function attemptRedemption(code, pharmacyId, now = new Date()) {
	return redeemCode({ pharmacyId, body: { code, customerId: null }, now }).then(
		() => 'linked',
		(error) => error.code,
	);
}

async function exhaustFailureLimit() {
	for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
		await postCode(createConnectionCode(randomInt));
	}
}

test('creates the link and marks the code as used', async () => {
	const code = await createPendingCode(patient, ['readings']);

	const { status, body } = await pharmacy.sendRequest('POST', '/v1/links', {
		code,
		customerId: 'C-42',
	});

	expect(status).toBe(201);
	expect(body).toMatchObject({ status: 'active', customerId: 'C-42', categories: ['readings'] });
	expect((await pharmacyLinks.doc(body.linkId).get()).data()).toMatchObject({
		userId: patient.userId,
		pharmacyId: pharmacy.pharmacyId,
	});
	expect(await listStatuses(connectionCodes, patient)).toEqual(['used']);
});

test('ignores case, spaces and hyphens in the code', async () => {
	const code = (await createPendingCode(patient)).toLowerCase();

	const { status } = await postCode(` ${code.slice(0, 4)} - ${code.slice(4)} `);

	expect(status).toBe(201);
});

test('fails alike for unknown, revoked, replaced, expired and used codes', async () => {
	const responses = [await postCode(createConnectionCode(randomInt))];

	const revokedCode = await createPendingCode(patient);
	await stopSharing(patient.userId, new Date());
	const replacedCode = await createPendingCode(patient);
	const { code: expiredCode } = await issueConnectionCode(patient.userId, getDateAgo(DAY_MS));
	for (const code of [revokedCode, replacedCode, expiredCode]) responses.push(await postCode(code));

	const usedCode = await createPendingCode(patient);
	await pharmacy.redeemCode(usedCode);
	responses.push(await postCode(usedCode));

	expect(responses[0]).toMatchObject({ status: 404, body: { code: 'invalidCode' } });
	expect(responses.map(({ body }) => body)).toEqual(Array(5).fill(responses[0].body));
});

describe('after too many failures', () => {
	beforeEach(exhaustFailureLimit);

	test('refuses even a valid code, with Retry-After', async () => {
		const { status, headers } = await postCode(await createPendingCode(patient));

		expect(status).toBe(429);
		expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
	});

	test('accepts a code from another pharmacy', async () => {
		expect(await attemptRedemption(await createPendingCode(patient), randomUUID())).toBe('linked');
	});

	test('accepts a code once the window has ended', async () => {
		const code = await createPendingCode(patient);
		const windowEnd = new Date(Date.now() + FAILURE_WINDOW_MS);

		expect(await attemptRedemption(code, pharmacy.pharmacyId, windowEnd)).toBe('linked');
	});
});

describe('concurrency', () => {
	test('twenty redemptions of one code create one link', async () => {
		const code = await createPendingCode(patient);

		const results = await Promise.all(
			Array.from({ length: 20 }, () => attemptRedemption(code, randomUUID())),
		);

		expect(results.sort()).toEqual([...Array(19).fill('invalidCode'), 'linked']);
		expect(await listStatuses(pharmacyLinks, patient)).toEqual(['active']);
	});

	test('parallel failures do not exceed the limit', async () => {
		const results = await Promise.all(
			Array.from({ length: 2 * MAX_FAILURE_COUNT }, () =>
				attemptRedemption(createConnectionCode(randomInt), pharmacy.pharmacyId),
			),
		);

		expect(results.sort()).toEqual([
			...Array(MAX_FAILURE_COUNT).fill('invalidCode'),
			...Array(MAX_FAILURE_COUNT).fill('rateLimited'),
		]);
	});

	test('generations leave one pending code', async () => {
		await createPendingCode(patient);

		await Promise.all(
			Array.from({ length: 8 }, () => issueConnectionCode(patient.userId, new Date())),
		);

		expect(await listStatuses(connectionCodes, patient)).toEqual([
			...Array(8).fill('expired'),
			'pending',
		]);
	});

	test.each([0, 15, 30, 60])(
		'a withdrawal %i ms into a redemption leaves no active link',
		async (delayMs) => {
			const code = await createPendingCode(patient);

			await Promise.all([
				attemptRedemption(code, pharmacy.pharmacyId),
				setTimeout(delayMs).then(() => stopSharing(patient.userId, new Date())),
			]);

			expect(await listStatuses(pharmacyLinks, patient)).not.toContain('active');
		},
	);
});

test('a redemption that is retried after its commit was applied returns its link', async () => {
	const code = await createPendingCode(patient);
	const runTransaction = firestore.runTransaction.bind(firestore);
	const retrySpy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (callback) => {
		await runTransaction(callback);
		return runTransaction(callback);
	});

	const result = await attemptRedemption(code, pharmacy.pharmacyId);
	retrySpy.mockRestore();

	expect(result).toBe('linked');
	expect(await listStatuses(pharmacyLinks, patient)).toEqual(['active']);
});
