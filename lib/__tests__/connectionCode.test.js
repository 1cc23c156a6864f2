import {
	CONNECTION_CODE_ALPHABET,
	createConnectionCode,
	isConnectionCode,
	normalizeConnectionCode,
} from '@/lib/connectionCode';

test('the alphabet has the 32 letters and digits other than O, 0, I and 1', () => {
	expect(CONNECTION_CODE_ALPHABET).toMatch(/^[A-HJ-NP-Z2-9]+$/);
	expect(new Set(CONNECTION_CODE_ALPHABET).size).toBe(32);
});

test('draws 8 characters from the whole alphabet', () => {
	expect(createConnectionCode(() => 0)).toBe('AAAAAAAA');
	expect(createConnectionCode((max) => max - 1)).toBe('99999999');
});

test.each(['abcd2345', 'ABCD-2345', ' abcd 2345\n', 'ABCD\u00a0–\u00a02345'])(
	'normalizes %j',
	(text) => {
		expect(normalizeConnectionCode(text)).toBe('ABCD2345');
	},
);

test.each([
	['ABCD2345', true],
	['ABCD234', false],
	['ABCD23456', false],
	['ABCD234O', false],
	['ABCD/345', false],
])('isConnectionCode(%j) is %s', (text, expected) => {
	expect(isConnectionCode(text)).toBe(expected);
});
