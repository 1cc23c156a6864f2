import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { formatCodeCountdown, formatConsentCategories, getSharingStatus } from '@/lib/sharing';

describe('getSharingStatus', () => {
	const consent = { acceptedAt: 100 };
	const connectionCode = { createdAt: 200 };

	test('a code under the open consent is pending', () => {
		expect(getSharingStatus({ link: null, consent, connectionCode })).toBe('pending');
	});

	test('a link hides the code that it redeemed', () => {
		expect(getSharingStatus({ link: { id: 'link' }, consent, connectionCode })).toBe('linked');
	});

	test('a code is void once its consent is withdrawn', () => {
		expect(getSharingStatus({ link: null, consent: null, connectionCode })).toBe('unlinked');
	});

	test('a code is void under a later consent', () => {
		const laterConsent = { acceptedAt: 300 };

		expect(getSharingStatus({ link: null, consent: laterConsent, connectionCode })).toBe(
			'unlinked',
		);
	});
});

test.each([
	[24 * HOUR_MS + 500, '24 horas'],
	[24 * HOUR_MS - 1, '24 horas'],
	[24 * HOUR_MS - MINUTE_MS, '23 horas e 59 minutos'],
	[HOUR_MS + MINUTE_MS, '1 hora e 1 minuto'],
	[59 * MINUTE_MS, '59 minutos'],
	[1, '1 minuto'],
])('a countdown of %d ms reads "%s"', (remainingMs, expected) => {
	expect(formatCodeCountdown(remainingMs)).toBe(expected);
});

test('categories are listed in the order of the consent screen', () => {
	expect(formatConsentCategories(['allergies', 'medications', 'readings'])).toBe(
		'remédios, medições e alergias',
	);
});
