import { z } from 'zod';

import { MAX_LENGTH, MAX_TIMES_PER_DAY, RANGE } from '@/constants/limits';
import { DOSE_UNITS } from '@/constants/records';
import { getVisibleFields, toMedicationValues } from '@/lib/medicationForm';
import { SCHEDULE_KINDS } from '@/lib/scheduleKind';
import { t } from '@/locales';
import { createAmountSchema } from '@/schemas/amount';
import { createOptionalText, createRequiredText } from '@/schemas/fields';

const COURSE_DAY_RANGE = { min: 1, max: 365 };

const getMessage = (key, values) => t(`medications.errors.${key}`, values);

function createDayCountSchema({ min, max }) {
	const message = getMessage('dayCountRange', { min, max });
	return z
		.string()
		.trim()
		.regex(/^\d+$/, message)
		.transform(Number)
		.pipe(z.number().min(min, message).max(max, message));
}

function rejectRepeatedTimes(rows, context) {
	rows.forEach(({ time }, index) => {
		if (rows.findIndex((row) => row.time === time) === index) return;
		context.addIssue({ path: [index, 'time'], message: getMessage('timeRepeated', { time }) });
	});
}

function omitHiddenFields(values) {
	const visibleFields = getVisibleFields(values);
	const times = values.hasAmountByTime ? values.times : values.times.map(({ time }) => ({ time }));
	return Object.fromEntries(
		Object.entries({ ...values, times }).filter(([name]) => visibleFields[name] !== false),
	);
}

const doseAmountSchema = createAmountSchema(RANGE.doseAmount).optional();
const timeSchema = z.string(getMessage('timeRequired'));

// A field is optional here when the form can hide it.
const scheduleShape = {
	doseAmount: doseAmountSchema,
	doseUnit: z.enum(DOSE_UNITS),
	scheduleKind: z.enum(SCHEDULE_KINDS, getMessage('scheduleKindRequired')),
	weekdays: z.array(z.int()).min(1, getMessage('weekdaysRequired')).optional(),
	intervalDays: createDayCountSchema(RANGE.intervalDays).optional(),
	intervalHours: z.number(getMessage('intervalHoursRequired')).optional(),
	courseDayCount: createDayCountSchema(COURSE_DAY_RANGE).optional(),
	firstTime: timeSchema.optional(),
	times: z
		.array(z.object({ time: timeSchema, amount: doseAmountSchema }))
		.min(1, getMessage('timeRequired'))
		.max(MAX_TIMES_PER_DAY)
		.superRefine(rejectRepeatedTimes)
		.optional(),
	startDate: z.iso.date(),
	endDate: z.iso.date().nullish(),
};

function createSchema(shape, now) {
	const fieldsSchema = z
		.object(shape)
		.refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
			path: ['endDate'],
			message: getMessage('endBeforeStart'),
		});
	return z
		.preprocess(omitHiddenFields, fieldsSchema)
		.transform((fields) => toMedicationValues(fields, now));
}

/** Returns a schema that parses only the schedule in the medication form, for its preview. */
export function createScheduleSchema(now) {
	return createSchema(scheduleShape, now);
}

/** Returns a schema that turns the medication form into column values, in the time zone of `now`. */
export function createMedicationSchema(now) {
	return createSchema(
		{
			name: createRequiredText(MAX_LENGTH.medicationName, getMessage('nameRequired')),
			ingredient: createOptionalText(MAX_LENGTH.ingredient),
			strength: createOptionalText(MAX_LENGTH.strength),
			...scheduleShape,
			stockAmount: createAmountSchema(RANGE.stockAmount).optional(),
			notes: createOptionalText(MAX_LENGTH.notes),
		},
		now,
	);
}
