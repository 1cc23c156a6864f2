import catalog from '@/assets/catalog.json';
import { MAX_LENGTH } from '@/constants/limits';
import { searchCatalog } from '@/lib/catalog';

const listNames = (query) => searchCatalog(query).map(({ name }) => name);

test.each([
	['aradois', 'Aradois', 'Losartana potássica'],
	['GLIFAGE', 'Glifage', 'Cloridrato de metformina'],
	['puran t4', 'Puran T4', 'Levotiroxina sódica'],
	['losartana potassica', 'Losartana Potássica', 'Losartana potássica'],
	['diovan hct', 'Diovan HCT', 'Hidroclorotiazida; Valsartana'],
	['  LOSARTÁNA  50mg ', 'Losartana Potássica', 'Losartana potássica'],
	['metformina', 'Cloridrato de Metformina', 'Cloridrato de metformina'],
	['sinv', 'Sinvastatina', 'Sinvastatina'],
])('"%s" finds %s first', (query, name, ingredient) => {
	expect(searchCatalog(query)[0]).toEqual({ name, ingredient });
});

test('an ingredient also finds its brands, after the generic name', () => {
	expect(listNames('varfarina')).toEqual(['Varfarina Sódica', 'Marevan']);
});

test('a common prefix returns 6 products', () => {
	expect(searchCatalog('clo')).toHaveLength(6);
});

test.each(['', 'a', ' + ', '(.*', 'chá da vovó'])('"%s" finds nothing', (query) => {
	expect(searchCatalog(query)).toEqual([]);
});

test('every name and ingredient fits its field', () => {
	const isTooLong = ([ingredient, ...names]) =>
		ingredient.length > MAX_LENGTH.ingredient ||
		names.some((name) => name.length > MAX_LENGTH.medicationName);

	expect(catalog.entries.filter(isTooLong)).toEqual([]);
});
