import extenso from 'extenso';
import fc from 'fast-check';

import { RANGE } from '@/constants/limits';
import { normalizeText } from '@/lib/text';
import { parseTranscript } from '@/lib/voiceParser';

const RUN_OPTIONS = { seed: 4, numRuns: 1000 };
const PHRASE_BY_CONTEXT = { fasting: 'em jejum', postMeal: 'após o almoço', random: 'ao acaso' };

const spellNumber = (value, gender = 'm') => extenso(String(value), { number: { gender } });

const textTransformArbitrary = fc.constantFrom(String, normalizeText, (text) => text.toUpperCase());

test.each(['m', 'f'])('reads every number from 0 to 999 in gender %s', (gender) => {
	const values = Array.from({ length: 1000 }, (_, value) => value);
	const parsedValues = values.map(
		(value) => parseTranscript(`glicemia ${spellNumber(value, gender)}`).glucoseMgDl,
	);
	expect(parsedValues).toEqual(values);
});

test('any valid pressure, spoken in words, parses back to itself', () => {
	const readingArbitrary = fc
		.record({
			systolic: fc.integer(RANGE.systolic),
			diastolic: fc.integer(RANGE.diastolic),
			pulse: fc.option(fc.integer(RANGE.pulse)),
		})
		.filter(({ systolic, diastolic }) => systolic > diastolic);
	const prefixArbitrary = fc.constantFrom('', 'pressão', 'às oito horas minha pressão deu');

	fc.assert(
		fc.property(
			readingArbitrary,
			prefixArbitrary,
			textTransformArbitrary,
			(reading, prefix, transformText) => {
				const pressure = `${spellNumber(reading.systolic)} por ${spellNumber(reading.diastolic)}`;
				const pulse = reading.pulse ? `e pulso ${spellNumber(reading.pulse)}` : '';
				expect(parseTranscript(transformText(`${prefix} ${pressure} ${pulse}`))).toMatchObject(
					reading,
				);
			},
		),
		RUN_OPTIONS,
	);
});

test('any valid glucose reading, spoken in words, parses back to itself', () => {
	const readingArbitrary = fc.record({
		glucoseMgDl: fc.integer(RANGE.glucoseMgDl),
		context: fc.constantFrom(...Object.keys(PHRASE_BY_CONTEXT)),
	});
	const prefixArbitrary = fc.constantFrom('glicemia', 'açúcar', 'às sete a glicose estava');

	fc.assert(
		fc.property(
			readingArbitrary,
			prefixArbitrary,
			textTransformArbitrary,
			(reading, prefix, transformText) => {
				const transcript = `${prefix} ${spellNumber(reading.glucoseMgDl)} ${PHRASE_BY_CONTEXT[reading.context]}`;
				expect(parseTranscript(transformText(transcript))).toMatchObject(reading);
			},
		),
		RUN_OPTIONS,
	);
});
