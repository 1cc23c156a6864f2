import { TZDate } from '@date-fns/tz';

import { parseLocalDateTime } from '@/lib/dates';

/**
 * Creates a clock that moves only when told to.
 *
 * @param {string} [localDateTime] - `yyyy-MM-dd HH:mm` in São Paulo. Defaults to the real time.
 */
export function createFakeClock(localDateTime) {
	let timeZone = 'America/Sao_Paulo';
	let instant = Date.now();

	const clock = {
		getNow: () => new TZDate(instant, timeZone),
		getTimeZone: () => timeZone,
		/** Moves to `dateTime` (`yyyy-MM-dd HH:mm`) in the current time zone. */
		setTime(dateTime) {
			const [dateString, timeString] = dateTime.split(' ');
			instant = parseLocalDateTime(dateString, timeString, clock.getNow()).getTime();
		},
		advanceTime(durationMs) {
			instant += durationMs;
		},
		setTimeZone(newTimeZone) {
			timeZone = newTimeZone;
		},
	};
	if (localDateTime) clock.setTime(localDateTime);
	return clock;
}
