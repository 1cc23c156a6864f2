import { createProfileSchema } from '@/schemas/profile';

const schema = createProfileSchema(new Date('2027-01-07T12:00:00Z'));

const parseProfile = (overrides) =>
	schema.safeParse({ displayName: ' Maria ', birthYear: '', allergies: ' ', ...overrides });

test('text is trimmed, and blank optional fields become null', () => {
	expect(parseProfile().data).toEqual({ displayName: 'Maria', birthYear: null, allergies: null });
});

test('a blank name is refused', () => {
	expect(parseProfile({ displayName: '  ' }).error.issues[0].message).toBe('Digite o seu nome.');
});

test.each([
	['1900', 1900],
	[' 1954 ', 1954],
	['2027', 2027],
])('the birth year %j is %d', (birthYear, expected) => {
	expect(parseProfile({ birthYear }).data.birthYear).toBe(expected);
});

test.each(['54', '1899', '2028', '19540', '12/03/1954', '2e3'])(
	'the birth year %j is refused with the valid range',
	(birthYear) => {
		expect(parseProfile({ birthYear }).error.issues[0].message).toBe(
			'Digite o ano com 4 números, entre 1900 e 2027.',
		);
	},
);

test('allergies beyond the length limit are refused', () => {
	expect(parseProfile({ allergies: 'a'.repeat(501) }).error.issues[0].message).toBe(
		'Use no máximo 500 caracteres.',
	);
});
