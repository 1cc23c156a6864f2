import { parse } from 'csv-parse/sync';

import { MAX_LENGTH } from '@/constants/limits';
import { INGREDIENT_SEPARATOR } from '@/constants/records';
import { groupBy } from '@/lib/iterables';
import { normalizeText } from '@/lib/text';

import { formatProductName, parseIngredients } from './names';

/** Header patterns, which match CMED's spreadsheet and its CSV conversions. */
const COLUMN_PATTERNS = {
	produto: /^produto$/,
	substancia: /^substancia$/,
	hospitalar: /hospitalar$/,
};
/** The published list contains placeholder rows, such as "PRODUTO TESTE 21.08". */
const PLACEHOLDER_PATTERN = /\bteste\b/i;
const HOSPITAL_FLAGS = { 1: true, sim: true, 0: false, nao: false };

const findColumnIndexes = (record) =>
	Object.values(COLUMN_PATTERNS).map((pattern) =>
		record.findIndex((cell) => pattern.test(normalizeText(cell))),
	);

/**
 * Returns the presentations of a CMED list that pharmacies sell. Rows above the header, where CMED
 * prints its notes, are skipped.
 *
 * @returns {{name: string, ingredients: string[]}[]}
 */
export function parsePresentations(csv, delimiter) {
	const rows = parse(csv, {
		delimiter,
		record_delimiter: ['\r\n', '\n', '\r'],
		bom: true,
		info: true,
		ltrim: true,
		relax_column_count: true,
		relax_quotes: true,
		skip_records_with_empty_values: true,
	});
	const headerIndex = rows.findIndex(({ record }) => !findColumnIndexes(record).includes(-1));
	if (headerIndex === -1) {
		const columns = Object.keys(COLUMN_PATTERNS).join(', ');
		throw new Error(`No row has the columns ${columns} with --delimiter "${delimiter}".`);
	}

	const columnIndexes = findColumnIndexes(rows[headerIndex].record);
	return rows.slice(headerIndex + 1).flatMap(({ record, info }) => {
		const [name, ingredients, hospitalFlag] = columnIndexes.map((index) => record[index] ?? '');
		const isHospitalOnly = HOSPITAL_FLAGS[normalizeText(hospitalFlag)];
		if (isHospitalOnly === undefined) {
			throw new Error(`Line ${info.lines}: hospitalar is "${hospitalFlag}", not 0, 1, Sim or Não.`);
		}
		if (isHospitalOnly || PLACEHOLDER_PATTERN.test(name)) return [];
		if (!name || !ingredients)
			throw new Error(`Line ${info.lines}: produto or substancia is empty.`);
		return [{ name: formatProductName(name), ingredients: parseIngredients(ingredients) }];
	});
}

/** Of several spellings of one text, returns the one with the most accents. */
function selectSpelling(spellings) {
	const countAccents = (text) => text.normalize('NFD').length - text.length;
	return spellings.toSorted((a, b) => countAccents(b) - countAccents(a) || a.localeCompare(b))[0];
}

/** Returns a product's most frequent ingredient list. Some rows omit one, so a tie goes to the longer. */
function selectIngredient(presentations) {
	const texts = presentations.map(({ ingredients }) => ingredients.join(INGREDIENT_SEPARATOR));
	const countIngredients = ([text]) => text.split(INGREDIENT_SEPARATOR).length;
	const [spellings] = [...groupBy(texts.sort(), normalizeText).values()].sort(
		(a, b) => b.length - a.length || countIngredients(b) - countIngredients(a),
	);
	return selectSpelling(spellings);
}

/** Returns one entry per ingredient list, in alphabetical order: `[ingredient, ...productNames]`. */
export function buildCatalogEntries(presentations) {
	const products = [...groupBy(presentations, ({ name }) => normalizeText(name)).values()]
		.map((group) => ({
			name: selectSpelling(group.map(({ name }) => name)),
			ingredient: selectIngredient(group),
		}))
		.filter(({ ingredient }) => ingredient.length <= MAX_LENGTH.ingredient);

	return [...groupBy(products, ({ ingredient }) => normalizeText(ingredient)).values()]
		.map((group) => [
			selectSpelling(group.map(({ ingredient }) => ingredient)),
			...group.map(({ name }) => name).sort(),
		])
		.sort(([a], [b]) => a.localeCompare(b, 'pt-BR'));
}
