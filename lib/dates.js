import { constructFrom } from 'date-fns/constructFrom';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns the local day of `date` as `yyyy-MM-dd`. */
export function toDateString(date) {
	return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the local time of `date` as `HH:mm`. */
export function toTimeString(date) {
	return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/**
 * Returns the date at `timeString` (`HH:mm`) on `dateString` (`yyyy-MM-dd`), in the time zone of
 * `now`. A time that a daylight-saving change skips moves forward.
 */
export function parseLocalDateTime(dateString, timeString, now) {
	const [year, month, day] = dateString.split('-').map(Number);
	const [hours, minutes] = timeString.split(':').map(Number);
	const date = constructFrom(now, now.getTime());
	// Noon exists on every day, so setting the day cannot overflow into the next one.
	date.setHours(12);
	date.setFullYear(year, month - 1, day);
	date.setHours(hours, minutes, 0, 0);
	return date;
}

/** Returns the instant of `now`, or one after `previous` (nullable) if the clock is behind it. */
export function getNextTimestamp(previous, now) {
	return Math.max(now.getTime(), (previous ?? 0) + 1);
}
