import { z } from 'zod';

import { t } from '@/locales';

const createTrimmedText = (maxLength) =>
	z.string().trim().max(maxLength, t('common.validation.tooLong', { maxLength }));

/** Returns a schema for trimmed text that reports `requiredMessage` when it is blank. */
export function createRequiredText(maxLength, requiredMessage) {
	return createTrimmedText(maxLength).min(1, requiredMessage);
}

/** Returns a schema for trimmed text that becomes `null` when it is blank. */
export function createOptionalText(maxLength) {
	return createTrimmedText(maxLength).transform((text) => text || null);
}
