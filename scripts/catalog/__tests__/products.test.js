import { buildCatalogEntries, parsePresentations } from '@/scripts/catalog/products';

const HEADER = 'produto,substancia,hospitalar';

const buildEntries = (...lines) =>
	buildCatalogEntries(parsePresentations([HEADER, ...lines].join('\n'), ','));

test('names get readable capitalization, and ingredients an alphabetical order', () => {
	expect(buildEntries('DIOVAN® HCT,VALSARTANA;HIDROCLOROTIAZIDA,0')).toEqual([
		['Hidroclorotiazida; Valsartana', 'Diovan HCT'],
	]);
});

test('rows that differ in accents and hydration are one product', () => {
	expect(
		buildEntries('DIPIRONA SODICA,DIPIRONA,0', 'DIPIRONA SÓDICA,DIPIRONA MONOIDRATADA,0'),
	).toEqual([['Dipirona', 'Dipirona Sódica']]);
});

test('the most frequent ingredient list of a product wins', () => {
	expect(buildEntries('ALFA,BETA;GAMA,0', 'ALFA,BETA,0', 'ALFA,BETA,0')).toEqual([
		['Beta', 'Alfa'],
	]);
});

test('hospital-only and placeholder rows are left out', () => {
	expect(buildEntries('ORENCIA,ABATACEPTE,1', 'PRODUTO TESTE,DIPIRONA,0')).toEqual([]);
});

test('a spreadsheet export with notes, semicolons and mixed line ends is read', () => {
	const csv =
		'Lista de preços\r\n\nSUBSTÂNCIA;PRODUTO;RESTRIÇÃO HOSPITALAR\n"GAMA;BETA";ALFA;Não\r\nBETA;DELTA;Sim\n';

	expect(parsePresentations(csv, ';')).toEqual([{ name: 'Alfa', ingredients: ['Beta', 'Gama'] }]);
});

test('a wrong delimiter is an error that names the option', () => {
	expect(() => parsePresentations(HEADER, ';')).toThrow('--delimiter ";"');
});

test('an unknown hospital flag is an error that names the line', () => {
	expect(() => buildEntries('ALFA,BETA,talvez')).toThrow('Line 2: hospitalar is "talvez"');
});
