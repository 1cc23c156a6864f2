import { normalizeText } from '@/lib/text';

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 6;
/** Generic names start with a salt ("Cloridrato de Metformina"), which patients leave out. */
const SALT_PATTERN = /^ \w+(?:ato|eto) de(?= )/;
/** A strength after the name, as in "losartana 50 mg". The catalog has no strengths. */
const STRENGTH_PATTERN = / \d[\d ]*(?:m|mc|mcg|mg|ml|g|u|ui)?$/;

let products;

/** Returns the words of `text`, each after a space, so that `includes` matches a word's start. */
const toSearchText = (text) => ` ${normalizeText(text)}`.replace(/[^a-z0-9]+/g, ' ').trimEnd();

function indexEntry([ingredient, ...names]) {
	const ingredientText = toSearchText(ingredient);
	return names.map((name) => {
		const nameText = toSearchText(name);
		return {
			name,
			ingredient,
			nameText,
			baseNameText: nameText.replace(SALT_PATTERN, ''),
			fullText: nameText + ingredientText,
			isGeneric: nameText === ingredientText,
			brandCount: names.length,
		};
	});
}

/** Generic names come first, and then ingredients with more brands, which are the common ones. */
function compareByPopularity(a, b) {
	return b.isGeneric - a.isGeneric || b.brandCount - a.brandCount || a.name.length - b.name.length;
}

function loadProducts() {
	// A `require` here defers the catalog's evaluation from start-up to the first search.
	const { entries } = require('@/assets/catalog.json');
	return entries.flatMap(indexEntry).sort(compareByPopularity);
}

function getMatchRank({ nameText, baseNameText }, { queryText, nameQuery, queryWords }) {
	if (nameText === queryText || baseNameText === queryText) return 0;
	if (nameText.startsWith(nameQuery) || baseNameText.startsWith(nameQuery)) return 1;
	return queryWords.every((word) => nameText.includes(word)) ? 2 : 3;
}

/**
 * Returns at most 6 products in which every word of `query` starts a word of the name or of an
 * ingredient, ignoring case, accents and punctuation.
 *
 * An equal name ranks first, then a name that starts with `query`, a name that contains it, and an
 * ingredient.
 *
 * @returns {{name: string, ingredient: string}[]}
 */
export function searchCatalog(query) {
	const queryText = toSearchText(query);
	const nameQuery = queryText.replace(STRENGTH_PATTERN, '');
	if (nameQuery.trim().length < MIN_QUERY_LENGTH) return [];
	const queryWords = nameQuery.match(/ \w+/g);

	products ??= loadProducts();
	return products
		.filter(({ fullText }) => queryWords.every((word) => fullText.includes(word)))
		.map((product) => ({
			product,
			rank: getMatchRank(product, { queryText, nameQuery, queryWords }),
		}))
		.sort((a, b) => a.rank - b.rank)
		.slice(0, MAX_RESULT_COUNT)
		.map(({ product }) => ({ name: product.name, ingredient: product.ingredient }));
}
