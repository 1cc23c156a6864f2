import { constructFrom } from 'date-fns/constructFrom';

import { toDateString } from '@/lib/dates';
import { formatDoseAmount } from '@/lib/doseFormat';
import { formatDateString, formatDateTime, formatList } from '@/lib/format';
import { getCourseTerms, getScheduleKind } from '@/lib/scheduleKind';
import { t } from '@/locales';

const translate = (key, values) => t(`medications.description.${key}`, values);

/** Describes the schedule of `medication` in one sentence: `1 comprimido às 08:00, todos os dias.` */
export function describeSchedule(medication, now) {
	const kind = getScheduleKind(medication);
	const amount = formatDoseAmount(medication.doseAmount, medication.doseUnit);
	if (kind === 'asNeeded') return translate('asNeeded', { amount });
	if (kind === 'course') return describeCourse(medication, now);

	const { startDate, endDate } = medication;
	const clauses = [describeAmounts(medication), describeDays(medication, kind)];
	// An interval is counted from its start date, so that date matters even once it has passed.
	if (kind === 'interval' || startDate > toDateString(now)) {
		clauses.push(translate('from', { date: formatDateString(startDate) }));
	}
	if (endDate) clauses.push(translate('until', { date: formatDateString(endDate) }));
	return `${clauses.join(', ')}.`;
}

function describeAmounts({ times, doseAmount, doseUnit, amountByTime }) {
	const describeAmount = (amount, timesText) =>
		translate('amountAtTimes', { amount: formatDoseAmount(amount, doseUnit), times: timesText });

	if (!amountByTime) return describeAmount(doseAmount, formatList(times));
	return formatList(times.map((time) => describeAmount(amountByTime[time] ?? doseAmount, time)));
}

function describeDays({ weekdays, intervalDays }, kind) {
	if (kind === 'daily') return translate('daily');
	if (kind === 'interval') {
		return translate(intervalDays === 2 ? 'everyOtherDay' : 'everyNDays', { intervalDays });
	}
	const names = weekdays.map((weekday) => t(`medications.weekdays.${weekday}`));
	return translate('weekdays', { weekdays: formatList(names) });
}

function describeCourse(medication, now) {
	const { intervalHours, dayCount } = getCourseTerms(medication);
	return translate('course', {
		amounts: describeAmounts(medication),
		intervalHours,
		days: translate('dayCount', { count: dayCount }),
		doses: translate('doseCount', { count: medication.totalDoseCount }),
		start: formatDateTime(constructFrom(now, medication.firstDoseAt)),
	});
}
