import { INGREDIENT_SEPARATOR } from '@/constants/records';
import { normalizeText } from '@/lib/text';

const SALT_NAMES = `
	acetato aspartato benzoato besilato brometo bromidrato carbonato cipionato citrato cloreto
	cloridrato decanoato embonato enantato fosfato fumarato furoato glicinato gliconato gluconato
	hidroxido lactato lisinato malato maleato mesilato nitrato oxalato oxido palmitato pamoato
	propionato succinato sulfato tartarato tosilato undecilato valerato
`.match(/\w+/g);

/** Normalized words that name the form of an ingredient instead of the ingredient. */
const FORM_WORD_PATTERNS = [
	new RegExp(`^(21-|bis?|butil|di|hemi|mono)?(${SALT_NAMES.join('|')})$`),
	/^(calcic|dissodic|magnesic|potassic|sodic)[ao]$/,
	/^(anidr|(mono|di|tri)basic|micronizad|[a-z-]*idratad)[ao]$/,
	/^(cilexetila|de|dietilamonio|hcl|medoxomila|trometamol)$/,
];

/** The ingredient in `carbonato de cálcio`, but only the salt form in `alendronato de sódio`. */
const CATION_NAMES = ['calcio', 'magnesio', 'potassio', 'sodio'];

/** `50 mg`, `12,5mg/ml` or `850`, but not the digits of `ômega 3` and `vitamina B12`. */
const STRENGTH_PATTERN = /\b\d[\d.,/]* ?(%|(mcg|mg|g|ml|ui)\b)(\/\w+)?|\b\d[\d.,/]+(?![\w-])/g;

/** Returns the names in `medication.ingredient`, as they were entered. */
export function listIngredients(medication) {
	return medication.ingredient ? medication.ingredient.split(INGREDIENT_SEPARATOR) : [];
}

function toBaseName(normalizedIngredient) {
	const words = normalizedIngredient
		.split(/[ ()]+/)
		.filter((word) => word && !FORM_WORD_PATTERNS.some((pattern) => pattern.test(word)));
	const wordsWithoutCations = words.filter((word) => !CATION_NAMES.includes(word));
	return (wordsWithoutCations.length > 0 ? wordsWithoutCations : words).join(' ');
}

/** A free-text medication has no `ingredient`, and its name is often the generic name. */
function getBaseNames({ ingredient, name }) {
	const baseNames = normalizeText(ingredient || name)
		.replace(STRENGTH_PATTERN, ' ')
		.split(/[;,+/]| e /)
		.map(toBaseName);
	return new Set(baseNames.filter(Boolean));
}

/**
 * Returns the ingredients that occur in more than one of `medications`, ignoring case, accents,
 * strengths and salt forms. It compares names only, so an empty result rules nothing out.
 *
 * @returns {{ingredient: string, medications: {id: string, name: string}[]}[]}
 */
export function findSharedIngredients(medications) {
	const medicationsByIngredient = new Map();
	for (const { id, name, ingredient } of medications) {
		for (const baseName of getBaseNames({ ingredient, name })) {
			if (!medicationsByIngredient.has(baseName)) medicationsByIngredient.set(baseName, []);
			medicationsByIngredient.get(baseName).push({ id, name });
		}
	}
	return [...medicationsByIngredient]
		.filter(([, matches]) => matches.length > 1)
		.map(([ingredient, matches]) => ({ ingredient, medications: matches }));
}
