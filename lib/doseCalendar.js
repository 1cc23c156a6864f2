import { constructFrom } from 'date-fns/constructFrom';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getDoseStatus } from '@/lib/adherence';

/** @returns {'complete' | 'partial' | 'none' | 'empty'} How many of the due `doses` were taken. */
function getDayOutcome(doses, now) {
	const statuses = doses
		.map((dose) => getDoseStatus(dose, now))
		.filter((status) => status !== 'pending');
	if (statuses.length === 0) return 'empty';
	if (!statuses.includes('taken')) return 'none';
	return statuses.every((status) => status === 'taken') ? 'complete' : 'partial';
}

/** Returns the `doses` of one month that fall on its local `dayOfMonth`. */
export function filterDosesByDay(doses, dayOfMonth, now) {
	return doses.filter((dose) => constructFrom(now, dose.scheduledAt).getDate() === dayOfMonth);
}

/**
 * Lays out the month that starts at `monthStart`, with its `doses`, in weeks from Sunday.
 *
 * @returns {({dayOfMonth: number, outcome: string} | null)[][]} `null` is a day of another month.
 */
export function buildCalendarWeeks(monthStart, doses, now) {
	const dayCount = getDaysInMonth(monthStart);
	const firstWeekday = monthStart.getDay();
	const weekCount = Math.ceil((firstWeekday + dayCount) / 7);

	return Array.from({ length: weekCount }, (_week, weekIndex) =>
		Array.from({ length: 7 }, (_day, weekday) => {
			const dayOfMonth = weekIndex * 7 + weekday - firstWeekday + 1;
			if (dayOfMonth < 1 || dayOfMonth > dayCount) return null;
			return { dayOfMonth, outcome: getDayOutcome(filterDosesByDay(doses, dayOfMonth, now), now) };
		}),
	);
}
