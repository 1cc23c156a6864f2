import * as z from 'zod';

import { CONSENT_CATEGORIES } from '@/constants/consent';

import { allowNull, deletionSchema, instantSchema } from './pharmacyApiRecords';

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

export const problemSchema = z
	.object({
		title: z.string(),
		status: z.int(),
		code: z.enum(Object.keys(PROBLEM_STATUSES)),
		detail: z.string(),
		errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
		retryAfterSeconds: z.int().optional(),
	})
	.meta({ id: 'Problem' });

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

export const linkSchema = z
	.object({
		...linkShape,
		status: z.literal('active'),
		categories: z.array(z.enum(CONSENT_CATEGORIES)).describe('What the patient agreed to share.'),
	})
	.meta({ id: 'Link' });
