import { z } from 'zod';

import { parseLocalDateTime } from '@/lib/dates';
import { t } from '@/locales';

/** Returns a schema that turns the late recording form into `{status, actedAt}`. */
export function createDoseSchema(now) {
	return z
		.object({
			status: z.enum(['taken', 'skipped'], t('today.form.statusRequired')),
			date: z.iso.date(),
			time: z.iso.time(),
		})
		.transform(({ status, date, time }) => ({
			status,
			actedAt: (status === 'taken' ? parseLocalDateTime(date, time, now) : now).getTime(),
		}))
		.refine(({ actedAt }) => actedAt <= now.getTime(), {
			path: ['time'],
			message: t('today.form.futureTime'),
		});
}
