import { z } from 'zod';

import { t } from '@/locales';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
	.string()
	// A keyboard adds a capital at the start, and a space after a suggestion or a full stop.
	.overwrite((text) => text.replace(/\s/g, '').toLowerCase())
	.min(1, t('auth.validation.emailRequired'))
	.max(MAX_EMAIL_LENGTH, t('common.validation.tooLong', { maxLength: MAX_EMAIL_LENGTH }))
	.pipe(z.email(t('auth.validation.emailInvalid')));

export const passwordResetSchema = z.object({ email: emailSchema });

// Firebase's own reset page accepts shorter passwords, so sign-in has no minimum length.
export const signInSchema = z.object({
	email: emailSchema,
	password: z.string().min(1, t('auth.validation.passwordRequired')),
});

export const signUpSchema = z.object({
	email: emailSchema,
	password: z
		.string()
		.min(
			MIN_PASSWORD_LENGTH,
			t('auth.validation.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
		)
		.max(MAX_PASSWORD_LENGTH, t('common.validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH })),
});
