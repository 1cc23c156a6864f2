import { capitalizeText } from '@/lib/format';

/** Trademark signs and controlled-substance notes, such as `(PORT. 344/98, L-C1)`. */
const ANNOTATION_PATTERN = /[®™]|\(\s*PORT\b[^)]*\)?/gi;
/** Hydration and particle size vary between the rows of one product and change no effect. */
const PHYSICAL_FORM_PATTERN = / (?:[a-z-]*idratad[oa]|anidr[oa]|micronizad[oa])\b/g;
const LOWER_CASE_WORDS = new Set(['com', 'da', 'de', 'do', 'e', 'em', 'para']);
/** Abbreviations that contain a vowel. Those without one are recognized by that. */
const ABBREVIATIONS = new Set(
	'aas acwy ad ap ec ed ems er es hfa ii iii im iv la lqfex od odg odt'.split(' '),
);

const cleanText = (text) =>
	text.normalize('NFC').replace(ANNOTATION_PATTERN, ' ').replace(/\s+/g, ' ').trim().toLowerCase();

function formatWord(word, offset, name) {
	const isInnerWord = offset > 0 && offset + word.length < name.length;
	if (isInnerWord && LOWER_CASE_WORDS.has(word)) return word;
	const hasVowel = /[aeiouy]/.test(word.normalize('NFD'));
	return hasVowel && !ABBREVIATIONS.has(word) ? capitalizeText(word) : word.toUpperCase();
}

/** `DIOVAN® HCT` becomes `Diovan HCT`. */
export function formatProductName(text) {
	return cleanText(text.replaceAll('+', ' + ')).replace(/\p{L}+/gu, formatWord);
}

/** `VALSARTANA;CAFEÍNA ANIDRA` becomes `['Cafeína', 'Valsartana']`. */
export function parseIngredients(text) {
	const ingredients = text
		.split(';')
		.map((ingredient) => capitalizeText(cleanText(ingredient).replace(PHYSICAL_FORM_PATTERN, '')))
		.filter(Boolean);
	return [...new Set(ingredients)].sort((a, b) => a.localeCompare(b, 'pt-BR'));
}
