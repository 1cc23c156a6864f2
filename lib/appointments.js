import { constructFrom } from 'date-fns/constructFrom';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MINUTE_MS } from '@/constants/time';
import { formatLongDate, formatRelativeDateTime, formatTime } from '@/lib/format';
import { t } from '@/locales';

/** Returns the instant of the appointment's reminder, or `null` if it has none. */
export function getReminderAt({ startsAt, reminderOffsetMin }) {
	return reminderOffsetMin === null ? null : startsAt - reminderOffsetMin * MINUTE_MS;
}

/** Returns `pastStart` or `pastReminder` if that instant of `appointment` has passed, or `null`. */
export function getTimingWarning(appointment, now) {
	if (appointment.startsAt <= now.getTime()) return 'pastStart';
	const reminderAt = getReminderAt(appointment);
	return reminderAt !== null && reminderAt <= now.getTime() ? 'pastReminder' : null;
}

export function hasPendingReminder(appointment, now) {
	const reminderAt = getReminderAt(appointment);
	return appointment.status === 'scheduled' && reminderAt !== null && reminderAt > now.getTime();
}

/** `amanhã às 09:30`, `quinta-feira, 14 de janeiro às 09:30` or, in another year, the full date. */
export function formatAppointmentStart(startsAt, now) {
	const start = constructFrom(now, startsAt);
	const isWithinOneDay = Math.abs(differenceInCalendarDays(start, now)) <= 1;
	if (isWithinOneDay || start.getFullYear() !== now.getFullYear()) {
		return formatRelativeDateTime(start, now);
	}
	return t('common.dayAtTime', { day: formatLongDate(start), time: formatTime(start) });
}
