// A response is parsed with its schema before it is sent. That converts epoch milliseconds to
// ISO 8601, turns an absent field into `null` and drops every unlisted field, such as `userId`.
import * as z from 'zod';

import {
	APPOINTMENT_STATUSES,
	APPOINTMENT_TYPES,
	DOSE_UNITS,
	GLUCOSE_CONTEXTS,
	MEASUREMENT_KINDS,
	MEASUREMENT_SOURCES,
	MEDICATION_STATUSES,
	STORED_DOSE_STATUSES,
} from '@/constants/records';
import { BLOOD_PRESSURE_THRESHOLDS, getGlucoseThresholds } from '@/lib/classification';

const MEASUREMENT_CLASSES = [...BLOOD_PRESSURE_THRESHOLDS, ...getGlucoseThresholds('fasting')].map(
	(threshold) => threshold.class,
);

export const allowNull = (schema) => schema.nullable().prefault(null);

export const instantSchema = z
	.number()
	.transform((instant) => new Date(instant).toISOString())
	.pipe(z.string().meta({ format: 'date-time' }));

const dateSchema = z.string().meta({ format: 'date' });

const defineRecord = (id, shape) =>
	z
		.object({ id: z.string(), ...shape, updatedAt: instantSchema, syncedAt: instantSchema })
		.meta({ id });

export const deletionSchema = z
	.object({ id: z.string(), deletedAt: instantSchema })
	.meta({ id: 'Deletion', description: 'A deleted record. Returned only with "syncedAfter".' });

export const medicationSchema = defineRecord('Medication', {
	name: z.string(),
	ingredient: allowNull(z.string()).describe('Active ingredients, joined with "; ".'),
	strength: allowNull(z.string()),
	doseAmount: z.number(),
	doseUnit: z.enum(DOSE_UNITS),
	times: z.array(z.string()).describe("HH:mm in the patient's time zone."),
	amountByTime: allowNull(z.record(z.string(), z.number())).describe('Overrides "doseAmount".'),
	weekdays: z.union([z.literal('all'), z.array(z.number())]).describe('0 is Sunday.'),
	intervalDays: allowNull(z.number()).describe('Doses fall on every Nth day from "startDate".'),
	isAsNeeded: z.boolean().nullish().transform(Boolean).pipe(z.boolean()),
	startDate: dateSchema,
	endDate: allowNull(dateSchema).describe('Inclusive.'),
	firstDoseAt: allowNull(instantSchema),
	totalDoseCount: allowNull(z.number()).describe(
		'Length of a course that starts at "firstDoseAt".',
	),
	status: z.enum(MEDICATION_STATUSES),
	isFinished: z.boolean().describe('Whether "endDate" or the last day of the course has passed.'),
	stockAmount: allowNull(z.number()).describe('Stock in "doseUnit" at "stockCountedAt".'),
	stockCountedAt: allowNull(instantSchema),
	notes: allowNull(z.string()),
});

export const doseSchema = defineRecord('Dose', {
	medicationId: z.string(),
	medicationName: allowNull(z.string()).describe('Null without the "medications" category.'),
	strength: allowNull(z.string()),
	doseAmount: allowNull(z.number()),
	doseUnit: allowNull(z.enum(DOSE_UNITS)),
	isAsNeeded: medicationSchema.shape.isAsNeeded,
	scheduledAt: instantSchema,
	status: z
		.enum([...STORED_DOSE_STATUSES, 'missed', 'unknown'])
		.describe('"unknown" is over 2 h late, but the phone has not synced since that limit.'),
	actedAt: allowNull(instantSchema).describe('When the dose was taken or skipped.'),
});

export const measurementSchema = defineRecord('Measurement', {
	kind: z.enum(MEASUREMENT_KINDS),
	systolic: allowNull(z.number()),
	diastolic: allowNull(z.number()),
	pulse: allowNull(z.number()),
	glucoseMgDl: allowNull(z.number()),
	context: allowNull(z.enum(GLUCOSE_CONTEXTS)),
	measuredAt: instantSchema,
	source: z.enum(MEASUREMENT_SOURCES),
	class: z.enum(MEASUREMENT_CLASSES),
	alert: allowNull(z.enum(['bpCrisis', 'bpLow', 'glucoseLow', 'glucoseVeryHigh'])).describe(
		'Takes precedence over "class", which is "normal" for a low blood pressure.',
	),
	notes: allowNull(z.string()),
});

export const appointmentSchema = defineRecord('Appointment', {
	type: z.enum(APPOINTMENT_TYPES),
	title: z.string(),
	place: allowNull(z.string()),
	startsAt: instantSchema,
	status: z.enum(APPOINTMENT_STATUSES),
	notes: allowNull(z.string()),
});
