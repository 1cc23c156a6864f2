import { UNKNOWN_NUMBER } from '@/lib/numberWords';
import { expandPressureShorthand } from '@/lib/pressureShorthand';
import {
	createPhrasePattern,
	GLUCOSE_WORD,
	normalizeTranscript,
	NUMBER,
	PLACEHOLDER,
	PRESSURE_SEPARATOR,
	PULSE_SUFFIX,
} from '@/lib/transcript';

const MAX_TRANSCRIPT_LENGTH = 500;

const PULSE_PREFIX = '(?:pulso|pulsacao|batimentos?|frequencia|coracao|bpm)';
const PULSE_FILLER = '(?:cardiac[oa]s?|de|em|a|e|era|foi|deu|esta|estava|ta|tava|ficou|marcou)';

const PRESSURE_KEYWORD = createPhrasePattern('pressao|mmhg|sistolica|diastolica');
const GLUCOSE_KEYWORD = createPhrasePattern(GLUCOSE_WORD);

/** Exactly two numbers: a chain of three is a date or a correction. */
const PRESSURE_PAIR = createPhrasePattern(
	`(?<!${PRESSURE_SEPARATOR} )(${NUMBER}) ${PRESSURE_SEPARATOR} (${NUMBER})(?! ${PRESSURE_SEPARATOR} ${NUMBER})`,
);
const PULSE = createPhrasePattern(
	`${PULSE_PREFIX}(?: ${PULSE_FILLER})* (${NUMBER})|(${NUMBER}) ${PULSE_SUFFIX}`,
);
const ANY_NUMBER = createPhrasePattern(NUMBER);
/** A number under 20 before an arbitrary word may only count that word, as in "2 pães". */
const ITEM_COUNT = createPhrasePattern(
	'1?[0-9](?= [a-z])(?! (?:em|de|depois|apos|antes|hoje|agora|jejum|mg|miligramas)\\b)',
);

const MEAL =
	'(?:almoco|almocar|almocei|janta|jantar|jantei|cafe|lanche|ceia|refeicao|comida|comer|comi|prandial)';
const PATTERN_BY_CONTEXT = {
	fasting: createPhrasePattern('jejum'),
	postMeal: createPhrasePattern(
		`(?:depois|apos|pos)(?: (?:d[eoa]|[oa]|que|eu|meu|minha|tomar))* ${MEAL}`,
	),
	random: createPhrasePattern('aleatori[oa]|casual|ao acaso|outro momento'),
};
const NEGATION = createPhrasePattern('nao|nem|sem|fora|quebrei|quebrar');

const BLANK_FIELDS = {
	systolic: null,
	diastolic: null,
	pulse: null,
	glucoseMgDl: null,
	context: null,
};

const hasMatch = (text, pattern) => text.search(pattern) >= 0;
const keepInteger = (value) => (Number.isInteger(value) ? value : null);

/** Returns the match of `pattern` in `text`, or an empty array if there are none or several. */
function findOnlyMatch(text, pattern) {
	const matches = [...text.matchAll(pattern)];
	return matches.length === 1 ? matches[0] : [];
}

function parseBloodPressure(text) {
	const [, systolic, diastolic] = findOnlyMatch(text, PRESSURE_PAIR);
	const [, prefixedPulse, suffixedPulse] = findOnlyMatch(
		text.replace(PRESSURE_PAIR, PLACEHOLDER),
		PULSE,
	);
	return {
		systolic: keepInteger(expandPressureShorthand(Number(systolic))),
		diastolic: keepInteger(expandPressureShorthand(Number(diastolic))),
		pulse: keepInteger(Number(prefixedPulse ?? suffixedPulse)),
	};
}

function parseGlucose(text) {
	const [value] = findOnlyMatch(
		text.replace(ITEM_COUNT, UNKNOWN_NUMBER).replace(PULSE, PLACEHOLDER),
		ANY_NUMBER,
	);
	const contexts = Object.keys(PATTERN_BY_CONTEXT).filter((context) =>
		hasMatch(text, PATTERN_BY_CONTEXT[context]),
	);
	return {
		glucoseMgDl: keepInteger(Number(value)),
		context: contexts.length === 1 && !hasMatch(text, NEGATION) ? contexts[0] : null,
	};
}

/** A keyword decides the kind before the shape of the phrase does. */
function detectKind(text) {
	if (hasMatch(text, PRESSURE_KEYWORD)) return 'bp';
	if (hasMatch(text, GLUCOSE_KEYWORD)) return 'glucose';
	if (hasMatch(text, PRESSURE_PAIR) || hasMatch(text, PULSE)) return 'bp';
	return hasMatch(text, PATTERN_BY_CONTEXT.fasting) ? 'glucose' : null;
}

/**
 * Reads one measurement from the Portuguese `transcript`. A field that was not said, or is
 * ambiguous, is `null`. Values are not checked against their ranges; the form does that.
 *
 * @returns {?{kind: string, systolic: ?number, diastolic: ?number, pulse: ?number, glucoseMgDl: ?number, context: ?string}}
 *   `null` if `transcript` is not about a measurement or exceeds `MAX_TRANSCRIPT_LENGTH`.
 */
export function parseTranscript(transcript) {
	if (transcript.length > MAX_TRANSCRIPT_LENGTH) return null;
	const text = normalizeTranscript(transcript);
	const kind = detectKind(text);
	if (!kind) return null;
	return {
		kind,
		...BLANK_FIELDS,
		...(kind === 'bp' ? parseBloodPressure(text) : parseGlucose(text)),
	};
}
