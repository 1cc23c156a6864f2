import fc from 'fast-check';

import { parseAmount } from '@/lib/amount';
import { formatDecimal } from '@/lib/format';

test.each([
	['2', 2],
	[' 20 ', 20],
	['0,5', 0.5],
	['0.5', 0.5],
	[',5', 0.5],
	['1.5', 1.5],
	['0.125', 0.125],
	['1/2', 0.5],
	['1 / 4', 0.25],
	['1 1/2', 1.5],
	['½', 0.5],
	['1½', 1.5],
	['Meio', 0.5],
	['1 e meio', 1.5],
])('parses %p as %p', (text, expected) => {
	expect(parseAmount(text)).toBe(expected);
});

test.each(['', ',', '-1', '1e3', '1,2,3', '1 2', '1/0', 'dois'])(
	'rejects the invalid %p',
	(text) => {
		expect(parseAmount(text)).toBeNull();
	},
);

test.each(['1.500', '11/2'])('rejects the ambiguous %p', (text) => {
	expect(parseAmount(text)).toBeNull();
});

test('any formatted amount parses back to itself', () => {
	fc.assert(
		fc.property(fc.integer({ min: 1, max: 1_000_000 }), (thousandths) => {
			expect(parseAmount(formatDecimal(thousandths / 1000))).toBe(thousandths / 1000);
		}),
		{ seed: 1 },
	);
});
