import { useEffect, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useDependencies } from '@/context/DependenciesProvider';

/** Returns the current date, and renders again each time the clock passes `resolutionMs`. */
export function useNow(resolutionMs = MINUTE_MS) {
	const { clock } = useDependencies();
	const [now, setNow] = useState(clock.getNow);

	useEffect(() => {
		const toTick = (date) => Math.floor(date.getTime() / resolutionMs);
		// Polling, unlike one long timer, also follows a suspended process and a changed clock.
		const intervalId = setInterval(() => {
			const current = clock.getNow();
			if (toTick(current) !== toTick(now)) setNow(current);
		}, SECOND_MS / 2);
		return () => clearInterval(intervalId);
	}, [clock, now, resolutionMs]);

	return now;
}
