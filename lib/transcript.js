import { replaceNumberWords, UNKNOWN_NUMBER } from '@/lib/numberWords';
import { normalizeText } from '@/lib/text';

/** Matches one number token of a normalized transcript, `UNKNOWN_NUMBER` included. */
export const NUMBER = '(?:[0-9.]+|[?])';
export const PRESSURE_SEPARATOR = '(?:por|x|/|barra|sobre|vezes)';
export const GLUCOSE_WORD = '(?:glicemia|glicose|acucar|diabetes?|de[xs]tro|hgt|dl|decilitro)';
export const PULSE_SUFFIX = '(?:de pulso|de pulsacao|(?:de )?batimentos?|batidas|bpm)';

/** Replaces removed words, so that the numbers on either side do not become adjacent. */
export const PLACEHOLDER = '_';

/** Returns a global pattern that matches `source` only as whole, space-separated tokens. */
export function createPhrasePattern(source) {
	return new RegExp(`(?<![^ ])(?:${source})(?![^ ])`, 'g');
}

const HOUR = '(?:[01]?[0-9]|2[0-4])';
const MINUTES = '(?:[0-5]?[0-9]|meia)';
const MONTH =
	'(?:janeiro|fevereiro|marco|abril|maio|junho|julho|agosto|setembro|outubro|novembro|dezembro)';

/**
 * Times, dates and quantities of other things, removed in this order. None may end on the first
 * number of a pressure, as "7h 13" does in "7h 13 por 8".
 */
const UNRELATED_PHRASES = [
	// Fixed phrases that the patterns below would misread.
	`bom dia|meia hora|(?:meio dia|meia noite)(?: e ${MINUTES})?`,
	// "07/01/2027", "15 de março", "dia 15"
	'[0-9]+ / [0-9]+ / [0-9]{4}',
	`(?:dia )?[0-9]+ de ${MONTH}(?: de [0-9]{4})?`,
	`dia [0-3]?[0-9](?: / [0-9]+){0,2}`,
	// "7:30", "7 horas e meia", "7 da manhã", "às 7"
	`${HOUR} (?::|h) [0-5][0-9]`,
	`${HOUR} (?:h|horas?) e ${MINUTES}`,
	`(?<!${PRESSURE_SEPARATOR} )${HOUR}(?: e ${MINUTES})? da (?:manha|tarde|noite|madrugada)`,
	`d?as ${HOUR}(?: e ${MINUTES})?`,
	// "2 horas", "500 mg de", "20 de insulina", "tipo 2", "tomei losartana 50"
	`${NUMBER} (?:h|horas?|min|minutos?|dias?|anos?|unidades?|ui|comprimidos?|gotas?|ml|g|gramas?|kg|quilos?|graus?)`,
	`${NUMBER} (?:mg|miligramas) de(?! ${GLUCOSE_WORD}| manha| tarde| noite)`,
	`${NUMBER} de insulina|(?<!a )insulina ${NUMBER}`,
	'tipo [12]|1 (?:pouco|pouquinho|vez)',
	`(?:tomei|apliquei|comi|bebi)(?: [oa])?(?: (?!${GLUCOSE_WORD})[a-z]+)? ${NUMBER}`,
].map((source) => createPhrasePattern(`(?:${source})(?! ${PRESSURE_SEPARATOR} ${NUMBER})`));

/** Approximations, corrections, and numbers that the recognizer truncated or split. */
const UNCERTAIN_PHRASES = [
	// "1300", "1.000", "mais de 300"
	'[0-9]{4,}|[0-9]+[.][0-9]{2,}',
	`(?:(?:mais|menos|acima|abaixo|perto|passou) de|menos|quase) ${NUMBER}`,
	// "13 ou 14", "110, não, 120"
	`${NUMBER}(?:(?: (?:ou|a|nao|alias|digo|quer dizer|melhor))+(?: e| foi| deu)? ${NUMBER})+`,
	// "200 e pouco", "80 e", "oito meia" (86, digit by digit)
	`${NUMBER} (?:e poucos?|e tantos?|e alguma coisa|e$|meia|virgula|ponto)(?: ${NUMBER})?`,
	// "1 30", "100 e 20", "80 e 5"
	`(?:[12]|1[0-9]|[1-9]00|[?])(?:(?: e)? ${NUMBER})+(?! ${PULSE_SUFFIX})`,
	`${NUMBER}(?:(?: e)? [0-9?])+`,
].map(createPhrasePattern);

const SPOKEN_HALF = createPhrasePattern('([0-9]+) e mei[oa]');
const SPOKEN_DECIMAL = createPhrasePattern('([0-9]+) (?:virgula|ponto) ([0-9]+)');
const LABELED_PRESSURE = createPhrasePattern(
	`(?:sistolica|maxima) (${NUMBER})(?: e)?(?: a)? (?:diastolica|minima) (${NUMBER})`,
);

function replacePhrases(text, patterns, replacement) {
	return patterns.reduce((result, pattern) => result.replace(pattern, replacement), text);
}

function splitTokens(transcript) {
	const text = normalizeText(transcript).replace(/[×*]/g, 'x').replaceAll(',', '.');
	return text.match(/\d+(?:\.\d+)?|[a-z]+|\/|(?<=\d):(?=\d)/g) ?? [];
}

/**
 * Returns `transcript` as space-separated tokens without case, accents or punctuation. Each number
 * that could be a reading is in digits or is `UNKNOWN_NUMBER`, and other numbers are removed.
 */
export function normalizeTranscript(transcript) {
	const text = replaceNumberWords(splitTokens(transcript)).join(' ');
	const relevantText = replacePhrases(text, UNRELATED_PHRASES, PLACEHOLDER)
		.replace(SPOKEN_HALF, '$1.5')
		.replace(SPOKEN_DECIMAL, '$1.$2')
		.replace(LABELED_PRESSURE, '$1 por $2');
	return replacePhrases(relevantText, UNCERTAIN_PHRASES, UNKNOWN_NUMBER);
}
