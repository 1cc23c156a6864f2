import { z } from 'zod';

import { isAmbiguousAmount, parseAmount } from '@/lib/amount';
import { formatDecimal } from '@/lib/format';
import { t } from '@/locales';

/** Returns a schema that parses a typed amount from `min` to `max`. */
export function createAmountSchema({ min, max }) {
	const rangeMessage = t('medications.errors.amountRange', {
		min: formatDecimal(min),
		max: formatDecimal(max),
	});
	return z
		.string()
		.refine((text) => !isAmbiguousAmount(text), t('medications.errors.amountAmbiguous'))
		.transform(parseAmount)
		.pipe(
			z.number(t('medications.errors.amountInvalid')).min(min, rangeMessage).max(max, rangeMessage),
		);
}
