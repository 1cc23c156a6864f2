import { z } from 'zod';

import { MAX_LENGTH, RANGE } from '@/constants/limits';
import { t } from '@/locales';
import { createOptionalText, createRequiredText } from '@/schemas/fields';

function createBirthYearSchema(now) {
	const range = { min: RANGE.birthYear.min, max: now.getFullYear() };
	const message = t('profile.validation.birthYearInvalid', range);
	return z
		.string()
		.trim()
		.regex(/^(\d{4})?$/, message)
		.transform((text) => (text === '' ? null : Number(text)))
		.pipe(z.number().min(range.min, message).max(range.max, message).nullable());
}

/** Parses the name and the birth year, which is `null` when blank and at most the year of `now`. */
export function createIdentitySchema(now) {
	return z.object({
		displayName: createRequiredText(MAX_LENGTH.displayName, t('profile.validation.nameRequired')),
		birthYear: createBirthYearSchema(now),
	});
}

export function createProfileSchema(now) {
	return createIdentitySchema(now).extend({ allergies: createOptionalText(MAX_LENGTH.allergies) });
}

export const termsSchema = z.object({
	hasAcceptedDisclaimer: z.literal(true, t('auth.validation.disclaimerRequired')),
	hasAcceptedStorage: z.literal(true, t('auth.validation.storageConsentRequired')),
});
