import * as z from 'zod';

import { CONSENT_CATEGORIES } from '@/constants/consent';
import { GLUCOSE_CONTEXTS } from '@/constants/records';

import {
	allowNull,
	deletionSchema,
	instantSchema,
	measurementSchema,
	medicationSchema,
} from './pharmacyApiRecords';

/** The HTTP status of each problem `code`. */
export const PROBLEM_STATUSES = {
	invalidRequest: 400,
	unauthenticated: 401,
	notPharmacy: 403,
	linkRevoked: 403,
	categoryNotShared: 403,
	invalidCode: 404,
	linkNotFound: 404,
	routeNotFound: 404,
	bodyTooLarge: 413,
	rateLimited: 429,
	internal: 500,
};

export const problemSchema = z.object({
	title: z.string(),
	status: z.number(),
	code: z.enum(Object.keys(PROBLEM_STATUSES)),
	detail: z.string(),
	errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
	retryAfterSeconds: z.number().optional(),
});

const definePage = (...itemSchemas) =>
	z.object({
		items: z.array(z.union(itemSchemas)),
		nextCursor: z.string().nullable().describe('Null on the last page.'),
	});

export const defineRecordPage = (recordSchema) => definePage(recordSchema, deletionSchema);

const linkShape = {
	linkId: z.string(),
	customerId: allowNull(z.string()),
	linkedAt: instantSchema,
};

export const linkSchema = z.object({
	...linkShape,
	status: z.literal('active'),
	categories: z.array(z.enum(CONSENT_CATEGORIES)).describe('What the patient agreed to share.'),
});

const revokedLinkSchema = z
	.object({ ...linkShape, status: z.literal('revoked'), revokedAt: instantSchema })
	.meta({ id: 'RevokedLink' });

const adherenceSchema = z
	.object({
		percent: allowNull(z.number()).describe('Null without a due dose, and while "isSyncStale".'),
		percentUntilLastSync: allowNull(z.number()),
		takenCount: z.number(),
		skippedCount: z.number(),
		missedCount: z.number(),
		unknownDayCount: z.number().describe('Days of the 30 that follow the day of the last sync.'),
	})
	.meta({ id: 'Adherence', description: 'The last 30 days, up to "lastSyncAt".' });

const patientSchema = linkSchema
	.extend({
		displayName: allowNull(z.string()),
		birthYear: allowNull(z.number()),
		timeZone: z.string(),
		lastSyncAt: allowNull(instantSchema),
		isSyncStale: z.boolean().describe('True after 72 hours without a complete sync.'),
		adherence: allowNull(adherenceSchema),
		latestBloodPressure: allowNull(measurementSchema),
		latestGlucose: allowNull(measurementSchema),
		recentAlerts: allowNull(z.array(measurementSchema)).describe(
			'Of the last 30 days, newest first. The list has up to 3 of each kind; the summary has all.',
		),
	})
	.meta({ id: 'Patient', description: 'The fields of a category that is not shared are null.' });

export const linkPageSchema = definePage(patientSchema, revokedLinkSchema);

const statisticsSchema = z
	.object({ count: z.number(), mean: z.number(), min: z.number(), max: z.number() })
	.meta({ id: 'Statistics' });

const pressureStatisticsSchema = z.object({
	count: z.number(),
	systolic: statisticsSchema,
	diastolic: statisticsSchema,
});

const sharedIngredientSchema = z.object({
	ingredient: z.string().describe('In lower case, without accents and salt form.'),
	medications: z.array(z.object({ id: z.string(), name: z.string() })),
});

export const summarySchema = patientSchema.extend({
	allergies: allowNull(z.string()),
	medications: allowNull(
		z.array(
			medicationSchema.extend({
				ingredients: z.array(z.string()).describe('Empty when the patient entered none.'),
				adherence: allowNull(adherenceSchema),
			}),
		),
	),
	sharedIngredients: allowNull(z.array(sharedIngredientSchema)).describe(
		'A comparison of names. An empty array rules out neither duplicates nor interactions.',
	),
	bloodPressure: allowNull(
		pressureStatisticsSchema.extend({
			pulse: allowNull(statisticsSchema),
			morning: allowNull(pressureStatisticsSchema).describe('04:00 to 11:59.'),
			evening: allowNull(pressureStatisticsSchema).describe('18:00 to 03:59.'),
		}),
	),
	glucose: allowNull(
		statisticsSchema.extend({
			byContext: z.record(z.enum(GLUCOSE_CONTEXTS), allowNull(statisticsSchema)),
		}),
	),
});

export const bundleSchema = z
	.looseObject({ resourceType: z.literal('Bundle') })
	.describe('A FHIR R4 Bundle of type "searchset".');
