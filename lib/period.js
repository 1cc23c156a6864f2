// A `period` is `{startDate, endDate}`: whole local days as `yyyy-MM-dd`, both inclusive.
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { parseLocalDateTime, toDateString } from '@/lib/dates';

/** Returns the period of `dayCount` days that ends on the day of `lastDay`. */
export function getPeriodOfDays(dayCount, lastDay) {
	return {
		startDate: toDateString(subDays(lastDay, dayCount - 1)),
		endDate: toDateString(lastDay),
	};
}

/** Returns the period of `monthCount` months that ends on the day of `lastDay`. */
export function getPeriodOfMonths(monthCount, lastDay) {
	const firstDay = subMonths(addDays(lastDay, 1), monthCount);
	return { startDate: toDateString(firstDay), endDate: toDateString(lastDay) };
}

/** Returns the report's preset periods by name. Each ends on the day of `now`. */
export function getPresetPeriods(now) {
	return {
		last30Days: getPeriodOfDays(30, now),
		last3Months: getPeriodOfMonths(3, now),
		last6Months: getPeriodOfMonths(6, now),
		last12Months: getPeriodOfMonths(12, now),
	};
}

/** Returns the instants of `period` in the time zone of `now`. `endAt` is exclusive. */
export function getPeriodBounds({ startDate, endDate }, now) {
	return {
		startAt: parseLocalDateTime(startDate, '00:00', now).getTime(),
		endAt: startOfDay(addDays(parseLocalDateTime(endDate, '12:00', now), 1)).getTime(),
	};
}
