import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const getSystemTimeZone = () => getCalendars()[0].timeZone;

/**
 * Creates the phone's clock. Hermes caches the time zone that `Date` uses, so `getTimeZone` keeps
 * the zone of start-up, and the app reloads when it enters the foreground in another zone.
 */
export function createClock(lifecycle) {
	const timeZone = getSystemTimeZone();

	lifecycle.subscribeToForeground(() => {
		if (getSystemTimeZone() !== timeZone) reloadAppAsync('The system time zone changed');
	});

	return { getNow: () => new Date(), getTimeZone: () => timeZone };
}
