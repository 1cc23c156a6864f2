import { z } from 'zod';

import { RANGE } from '@/constants/limits';
import { createAmountSchema } from '@/schemas/amount';

/** Returns a schema whose `stockAmount` is a new count, or a refill added to `remainingAmount`. */
export function createStockSchema(remainingAmount) {
	const { min, max } = RANGE.stockAmount;
	return z
		.discriminatedUnion('mode', [
			z.object({ mode: z.literal('count'), amount: createAmountSchema({ min, max }) }),
			z.object({
				mode: z.literal('refill'),
				amount: createAmountSchema({ min, max: max - remainingAmount }),
			}),
		])
		.transform(({ mode, amount }) => ({
			stockAmount: mode === 'refill' ? remainingAmount + amount : amount,
		}));
}
