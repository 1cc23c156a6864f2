import { constructFrom } from 'date-fns/constructFrom';
import * as z from 'zod';

import { MAX_LENGTH, RANGE } from '@/constants/limits';
import { GLUCOSE_CONTEXTS, MEASUREMENT_SOURCES } from '@/constants/records';
import { parseLocalDateTime, toDateString, toTimeString } from '@/lib/dates';
import { expandPressureShorthand } from '@/lib/pressureShorthand';
import { t } from '@/locales';
import { createOptionalText } from '@/schemas/fields';

export const NUMERIC_FIELDS = ['systolic', 'diastolic', 'pulse', 'glucoseMgDl'];
const PRESSURE_FIELDS = ['systolic', 'diastolic'];

const translate = (key, values) => t(`measurements.validation.${key}`, values);

/** Returns the value of digits with an optional decimal comma or point, or `NaN`. */
function parseNumber(text) {
	return /^\d+([.,]\d{0,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

/** Returns the pressure in mmHg that `text` means for `field`, or `null` if that is not valid. */
function interpretPressure(field, text) {
	const value = expandPressureShorthand(parseNumber(text));
	return Number.isInteger(value) && value >= RANGE[field].min && value <= RANGE[field].max
		? value
		: null;
}

/** Returns the message for `text` when it is not a whole number in the unit of `field`, or `null`. */
function findFormatError(field, text) {
	if (text === '') return field === 'pulse' ? null : translate(`required.${field}`);
	const pressure = PRESSURE_FIELDS.includes(field) ? interpretPressure(field, text) : null;
	if (pressure !== null && pressure !== parseNumber(text))
		return translate('shorthand', { value: pressure });
	return Number.isInteger(parseNumber(text)) ? null : translate('integer');
}

function createNumericField(field) {
	const { min, max } = RANGE[field];
	const rangeMessage = translate('range', { min, max });
	return z
		.string()
		.trim()
		.superRefine((text, context) => {
			const message = findFormatError(field, text);
			if (message) context.addIssue({ code: 'custom', message });
		})
		.transform((text) => (text === '' ? null : parseNumber(text)))
		.pipe(z.number().min(min, rangeMessage).max(max, rangeMessage).nullable());
}

const commonShape = {
	date: z.iso.date(),
	time: z.iso.time(),
	source: z.enum(MEASUREMENT_SOURCES),
	notes: createOptionalText(MAX_LENGTH.notes),
};

const valuesSchema = z.discriminatedUnion('kind', [
	z
		.object({
			kind: z.literal('bp'),
			systolic: createNumericField('systolic'),
			diastolic: createNumericField('diastolic'),
			pulse: createNumericField('pulse'),
			...commonShape,
		})
		.refine(({ systolic, diastolic }) => systolic > diastolic, {
			path: ['diastolic'],
			message: translate('order'),
			// A field that failed is still text, which must not be compared.
			when: ({ issues }) => issues.length === 0,
		}),
	z.object({
		kind: z.literal('glucose'),
		glucoseMgDl: createNumericField('glucoseMgDl'),
		context: z.enum(GLUCOSE_CONTEXTS, translate('context')),
		...commonShape,
	}),
]);

function toDateAndTime(instant, now) {
	const date = constructFrom(now, instant);
	return { date: toDateString(date), time: toTimeString(date) };
}

/**
 * Creates the schema that turns the form's text into the values of a measurement.
 *
 * @param {number} initialMeasuredAt - Kept when the date and time are unchanged. Its seconds order
 *   two measurements of the same minute.
 */
export function createMeasurementSchema(clock, initialMeasuredAt) {
	return valuesSchema.transform(({ date, time, ...values }, context) => {
		const now = clock.getNow();
		const initial = toDateAndTime(initialMeasuredAt, now);
		if (date === initial.date && time === initial.time)
			return { ...values, measuredAt: initialMeasuredAt };

		const measuredAt = parseLocalDateTime(date, time, now).getTime();
		if (measuredAt > now.getTime()) {
			const field = date > toDateString(now) ? 'date' : 'time';
			context.addIssue({ code: 'custom', path: [field], message: translate(`future.${field}`) });
		}
		return { ...values, measuredAt };
	});
}

/** Returns the form values of `measurement`, which needs only `kind` and `measuredAt`. */
export function toMeasurementFormValues(measurement, now) {
	return {
		kind: measurement.kind,
		...Object.fromEntries(NUMERIC_FIELDS.map((field) => [field, String(measurement[field] ?? '')])),
		context: measurement.context ?? null,
		...toDateAndTime(measurement.measuredAt, now),
		source: measurement.source ?? 'manual',
		notes: measurement.notes ?? '',
	};
}

/** Returns the valid pressure that the typed shorthand (13 and 8) stands for, or `null`. */
export function suggestPressure(systolicText, diastolicText) {
	const systolic = interpretPressure('systolic', systolicText);
	const diastolic = interpretPressure('diastolic', diastolicText);
	if (systolic === null || diastolic === null || systolic <= diastolic) return null;
	const isAsTyped =
		systolic === parseNumber(systolicText) && diastolic === parseNumber(diastolicText);
	return isAsTyped ? null : { systolic, diastolic };
}

/** Returns whether the form's `errors` refuse a value as out of range, which can be an emergency. */
export function hasRangeError(errors) {
	return NUMERIC_FIELDS.some((field) => ['too_small', 'too_big'].includes(errors[field]?.type));
}
