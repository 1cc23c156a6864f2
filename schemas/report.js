import * as z from 'zod';

import { MAX_REPORT_MONTH_COUNT, REPORT_SECTIONS } from '@/constants/report';
import { parseLocalDateTime, toDateString } from '@/lib/dates';
import { formatDateString } from '@/lib/format';
import { getPeriodOfMonths } from '@/lib/period';
import { t } from '@/locales';

/** Returns the Zod issue of `period` at `now`, or `null` if it is valid. */
function findPeriodIssue({ startDate, endDate }, now) {
	if (endDate > toDateString(now)) {
		return { path: ['endDate'], message: t('report.validation.future') };
	}
	if (startDate > endDate) return { path: ['startDate'], message: t('report.validation.order') };

	const longestPeriod = getPeriodOfMonths(
		MAX_REPORT_MONTH_COUNT,
		parseLocalDateTime(endDate, '12:00', now),
	);
	if (startDate >= longestPeriod.startDate) return null;
	const message = t('report.validation.tooLong', {
		monthCount: MAX_REPORT_MONTH_COUNT,
		date: formatDateString(longestPeriod.startDate),
	});
	return { path: ['startDate'], message };
}

/** Creates the schema of a report request. `clock` decides which dates are in the future. */
export function createReportSchema(clock) {
	return z
		.object({
			startDate: z.iso.date(),
			endDate: z.iso.date(),
			sections: z.array(z.enum(REPORT_SECTIONS)).min(1, t('report.validation.noSection')),
		})
		.superRefine((period, context) => {
			const issue = findPeriodIssue(period, clock.getNow());
			if (issue) context.addIssue({ code: 'custom', ...issue });
		});
}
