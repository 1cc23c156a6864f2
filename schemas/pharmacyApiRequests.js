import * as z from 'zod';

import { isConnectionCode, normalizeConnectionCode } from '@/lib/connectionCode';

export const MAX_BODY_BYTES = 16 * 1024;

/** Firestore reserves the ids that match `__.*__`. */
export const DOCUMENT_ID_PATTERN = /^(?!__.*__$)[A-Za-z0-9_-]{1,64}$/;

const defineText = (maxLength) => z.string().trim().min(1).max(maxLength);

const definePageParameters = ({ defaultLimit, maxLimit }) => ({
	limit: z.coerce.number().int().min(1).max(maxLimit).default(defaultLimit).describe('Page size.'),
	cursor: z.string().max(256).optional().describe('The cursor that the previous page returned.'),
});

const instantParameter = z.iso
	.datetime({
		offset: true,
		error: 'Expected an ISO 8601 instant such as 2027-01-07T12:00:00Z, with "+" encoded as %2B',
	})
	.transform((text) => new Date(text))
	.refine(
		(date) => date.getUTCFullYear() >= 1 && date.getUTCFullYear() <= 9999,
		'Expected a year from 0001 to 9999',
	)
	.optional();

// The app dials this value, so `*`, `#`, `,` and `;` (carrier codes and pauses) are refused.
const phoneSchema = defineText(25)
	.regex(/^\+?(?:[ ().-]*\d){8,15}$/, 'Expected 8 to 15 digits, such as (11) 3456-7890')
	.describe('8 to 15 digits, with an optional leading "+", spaces, "(", ")", "." and "-".');

export const pharmacyProfileSchema = z
	.strictObject({
		name: defineText(100),
		logoUrl: z
			.url()
			.max(500)
			.regex(/^https:\/\/[^\s/@]+(\/\S*)?$/, 'Expected an https URL without credentials')
			.nullable()
			.default(null),
		addressLine: defineText(200),
		phone: phoneSchema,
		team: z
			.array(z.strictObject({ name: defineText(100), role: defineText(60) }))
			.max(30)
			.default([]),
	})
	.describe('What the patient sees on the Pharmacy tab.');

export const redemptionSchema = z.strictObject({
	code: z
		.string()
		.max(32)
		.transform(normalizeConnectionCode)
		.refine(isConnectionCode, 'Expected 8 characters from A-Z and 2-9; a code has no O, 0, I or 1')
		.describe('The code that the patient shows. Case, spaces and hyphens are ignored.'),
	customerId: defineText(64)
		.nullable()
		.default(null)
		.describe("The patient's id in the pharmacy's own system."),
});

export const linkQuerySchema = z.strictObject(
	definePageParameters({ defaultLimit: 50, maxLimit: 100 }),
);

export const bundleQuerySchema = z.strictObject(
	definePageParameters({ defaultLimit: 100, maxLimit: 500 }),
);

export const recordQuerySchema = bundleQuerySchema
	.extend({
		from: instantParameter.describe("Inclusive lower bound of the record's time."),
		to: instantParameter.describe("Exclusive upper bound of the record's time."),
		syncedAfter: instantParameter.describe(
			'Returns the changes and deletions that reached the server after this instant, oldest first.',
		),
	})
	.refine(({ syncedAfter, from, to }) => !syncedAfter || !(from || to), {
		path: ['syncedAfter'],
		error: 'Cannot be combined with "from" or "to"',
	})
	.refine(({ from, to }) => !(from > to), {
		path: ['to'],
		error: 'Must not be earlier than "from"',
	});
