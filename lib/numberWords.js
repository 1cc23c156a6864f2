/** Stands for a number that was spoken but whose value is uncertain. */
export const UNKNOWN_NUMBER = '?';

const UNITS = 'zero um|uma dois|duas tres quatro cinco seis sete oito nove';
const TEENS = 'dez onze doze treze catorze|quatorze quinze dezesseis dezessete dezoito dezenove';
const TENS = 'vinte trinta quarenta cinquenta sessenta setenta oitenta noventa';
const HUNDRED_STEMS = 'duzent trezent quatrocent quinhent seiscent setecent oitocent novecent';

/** `cento` and the words that recognizers confuse with it. None is a number on its own. */
const HUNDRED_PREFIXES = ['cento', 'sento', 'centro'];

/** Returns `[word, value]` for the space-separated `words`, in which `|` separates synonyms. */
function enumerateWords(words, firstValue, step) {
	return words
		.split(' ')
		.flatMap((synonyms, index) =>
			synonyms.split('|').map((word) => [word, firstValue + index * step]),
		);
}

const VALUE_BY_WORD = new Map([
	...enumerateWords(`${UNITS} ${TEENS}`, 0, 1),
	...enumerateWords(`${TENS} cem`, 20, 10),
	...HUNDRED_PREFIXES.map((word) => [word, 100]),
	...enumerateWords(HUNDRED_STEMS.replace(/\w+/g, '$&os|$&as'), 200, 100),
]);

/** Returns the exclusive upper bound of the value that can follow `word` and an `e`. */
function getAddendLimit(word) {
	const value = VALUE_BY_WORD.get(word);
	if (word === 'cem' || value < 20) return 0;
	return value < 100 ? 10 : 100;
}

/** Reads the longest number that starts at `words[startIndex]`. `endIndex` is its last word. */
function readNumber(words, startIndex) {
	const word = words[startIndex];
	const value = VALUE_BY_WORD.get(word);
	const isPrefix = HUNDRED_PREFIXES.includes(word);
	const hasConjunction = words[startIndex + 1] === 'e';
	const addendIndex = startIndex + (hasConjunction ? 2 : 1);
	const addendValue = VALUE_BY_WORD.get(words[addendIndex]);

	if ((hasConjunction || isPrefix) && addendValue > 0 && addendValue < getAddendLimit(word)) {
		const addend = readNumber(words, addendIndex);
		return { value: value + addend.value, endIndex: addend.endIndex };
	}
	return { value: isPrefix ? UNKNOWN_NUMBER : value, endIndex: startIndex };
}

/**
 * Replaces each number from 0 to 999 that is spelled out in `words` with its digits. `mil` and an
 * incomplete `cento` become `UNKNOWN_NUMBER`.
 *
 * @param {string[]} words - In lower case and without accents.
 */
export function replaceNumberWords(words) {
	const result = [];
	for (let index = 0; index < words.length; index += 1) {
		if (VALUE_BY_WORD.has(words[index])) {
			const { value, endIndex } = readNumber(words, index);
			result.push(String(value));
			index = endIndex;
		} else {
			result.push(words[index] === 'mil' ? UNKNOWN_NUMBER : words[index]);
		}
	}
	return result;
}
