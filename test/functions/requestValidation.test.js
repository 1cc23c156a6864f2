import { firestore, pharmacies } from '@/functions/src/firebase';
import { MAX_BODY_BYTES } from '@/schemas/pharmacyApiRequests';
import {
	createPharmacySystem,
	PHARMACY_API_URL,
	PHARMACY_PROFILE,
} from '@/test/helpers/pharmacySystem';

import { createLinkedPatient } from './patients';

let pharmacy;
let linkPath;

beforeAll(async () => {
	pharmacy = await createPharmacySystem();
	linkPath = `/v1/links/${(await createLinkedPatient(pharmacy)).linkId}`;
});

afterAll(() => firestore.terminate());

const putProfile = (overrides) =>
	pharmacy.sendRequest('PUT', '/v1/pharmacy', { ...PHARMACY_PROFILE, ...overrides });

const encodeCursor = (text) => Buffer.from(text).toString('base64url');

function expectInvalidField({ status, headers, body }, field) {
	expect(status).toBe(400);
	expect(headers.get('Content-Type')).toContain('application/problem+json');
	expect(body.errors[0].field).toBe(field);
}

describe('profile', () => {
	test("stores the trimmed profile as the caller's own", async () => {
		const logoUrl = 'https://example.com/logo.png';

		await putProfile({ name: ' Drogaria <São> José ', logoUrl });

		const snapshot = await pharmacies.doc(pharmacy.pharmacyId).get();
		expect(snapshot.data()).toEqual({ ...PHARMACY_PROFILE, name: 'Drogaria <São> José', logoUrl });
	});

	test.each(['(11) 3456-7890', '+55 (11) 93456-7890', '0800 123 4567', '1134567890'])(
		'accepts the phone %s',
		async (phone) => {
			expect(await putProfile({ phone })).toMatchObject({ status: 200, body: { phone } });
		},
	);

	test.each([
		['name', { name: '  ' }],
		['name', { name: 'a'.repeat(101) }],
		['addressLine', { addressLine: undefined }],
		['logoUrl', { logoUrl: 'http://example.com/logo.png' }],
		['logoUrl', { logoUrl: 'javascript:alert(1)' }],
		['logoUrl', { logoUrl: 'https://user:password@example.com/logo.png' }],
		['phone', { phone: '*21*11934567890#' }],
		['phone', { phone: '1134567890,123' }],
		['phone', { phone: '190' }],
		['team.0.role', { team: [{ name: 'Ana' }] }],
		['team', { team: Array(31).fill(PHARMACY_PROFILE.team[0]) }],
		['pharmacyId', { pharmacyId: 'another-pharmacy' }],
	])('names an invalid %s (%#)', async (field, overrides) => {
		expectInvalidField(await putProfile(overrides), field);
	});
});

describe('body', () => {
	test.each([
		['code', {}],
		['code', { code: 23456789 }],
		['code', { code: 'ABCD234' }],
		['code', { code: 'ABCD2340' }],
		['customerId', { code: 'ABCD2345', customerId: 'a'.repeat(65) }],
		['body', ['ABCD2345']],
	])('names %s in the redemption %j', async (field, body) => {
		expectInvalidField(await pharmacy.sendRequest('POST', '/v1/links', body), field);
	});

	test('names a missing JSON content type', async () => {
		const response = await fetch(`${PHARMACY_API_URL}/v1/links`, {
			method: 'POST',
			headers: { Authorization: `Bearer ${pharmacy.idToken}`, Connection: 'close' },
			body: new URLSearchParams({ code: 'ABCD2345' }),
		});

		expect(await response.json()).toMatchObject({
			status: 400,
			detail: expect.stringContaining('Content-Type'),
		});
	});

	test('refuses a body over the size limit', async () => {
		expect((await putProfile({ name: 'a'.repeat(MAX_BODY_BYTES) })).status).toBe(413);
	});
});

describe('query', () => {
	test.each([
		['limit', 'limit=0'],
		['limit', 'limit=501'],
		['limit', 'limit=1.5'],
		['limit', 'limit=1&limit=2'],
		['cursor', 'cursor='],
		['cursor', `cursor=${encodeCursor('measuredAt:0:0:a')}`],
		['cursor', `cursor=${encodeCursor('scheduledAt:0:0:a/b')}`],
		['cursor', `cursor=${encodeCursor('scheduledAt:999999999999:0:a')}`],
		['syncedAfter', 'syncedAfter=ontem'],
		['syncedAfter', 'syncedAfter=2027-02-30T00:00:00Z'],
		['syncedAfter', 'syncedAfter=2027-01-07T12:00:00'],
		['syncedAfter', 'syncedAfter=0000-01-01T00:00:00Z'],
		['syncedAfter', 'syncedAfter=2027-01-07T00:00:00Z&from=2027-01-01T00:00:00Z'],
		['from', 'from=07/01/2027'],
		['to', 'from=2027-01-02T00:00:00Z&to=2027-01-01T00:00:00Z'],
		['syncedafter', 'syncedafter=2027-01-07T00:00:00Z'],
	])('names %s in ?%s', async (field, query) => {
		expectInvalidField(await pharmacy.sendRequest('GET', `${linkPath}/doses?${query}`), field);
	});

	test('names a malformed cursor of the patient list', async () => {
		expectInvalidField(await pharmacy.sendRequest('GET', '/v1/links?cursor=abc'), 'cursor');
	});

	test('names a malformed cursor of the FHIR bundle', async () => {
		expectInvalidField(await pharmacy.sendRequest('GET', `${linkPath}/fhir?cursor=abc`), 'cursor');
	});

	test('limits a page of the patient list to 100', async () => {
		expectInvalidField(await pharmacy.sendRequest('GET', '/v1/links?limit=101'), 'limit');
	});
});

test.each([
	['/v1/links/a%2Fb/summary', 'linkNotFound'],
	['/v1/links/__a__/summary', 'linkNotFound'],
	['/v2/links', 'routeNotFound'],
])('%s is a 404 problem', async (path, code) => {
	expect((await pharmacy.sendRequest('GET', path)).body).toMatchObject({ status: 404, code });
});

test('forbids caching of patient data', async () => {
	const { headers } = await pharmacy.sendRequest('GET', `${linkPath}/summary`);

	expect(headers.get('Cache-Control')).toBe('no-store');
});
