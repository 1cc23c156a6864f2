import { parse } from 'csv-parse/sync';
import { array, assert, constantFrom, property, string } from 'fast-check';

import { buildCsv, toTextCell } from '@/lib/csv';

describe('buildCsv', () => {
	test('writes a byte order mark, semicolons and CRLF line ends', () => {
		expect(
			buildCsv([
				['Remédio', 'Pulso'],
				['AAS', 72],
			]),
		).toBe('\uFEFFRemédio;Pulso\r\nAAS;72\r\n');
	});

	test('writes null as an empty cell', () => {
		expect(buildCsv([[null, 0, null]])).toBe('\uFEFF;0;\r\n');
	});

	test('any cells parse back unchanged', () => {
		const cell = string({
			unit: constantFrom('a', 'ç', '💊', ' ', '"', ';', ',', '\t', '\r', '\n'),
		});
		const table = array(array(cell, { minLength: 3, maxLength: 3 }), { minLength: 1 });

		assert(
			property(table, (rows) => {
				expect(parse(buildCsv(rows), { bom: true, delimiter: ';' })).toEqual(rows);
			}),
			{ seed: 1 },
		);
	});
});

describe('toTextCell', () => {
	test.each([
		'=1+1',
		'+ cansada',
		'- tontura',
		'@SOMA(A1)',
		' =A1',
		'\t=A1',
		'\n=A1',
		'＝A1',
		'#N/D',
	])('keeps %j from running as a formula', (text) => {
		expect(toTextCell(text)).toBe(`'${text}`);
	});

	test.each([
		'13/8',
		'1/2',
		'007',
		'12,5',
		'10:30',
		'8 pm',
		'50%',
		'1e5',
		'R$ 25',
		'5 de março',
		'Dez/26',
		'sáb 9/1',
		'FALSO',
	])('keeps %j from becoming a number, date or boolean', (text) => {
		expect(toTextCell(text)).toBe(`'${text}`);
	});

	test.each(['50 mg', '2 horas após o almoço', 'Dor de cabeça - leve', 'Marco', 'a=b', null])(
		'leaves %j as typed',
		(text) => {
			expect(toTextCell(text)).toBe(text);
		},
	);
});
