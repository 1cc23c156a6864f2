import { addDays } from 'date-fns/addDays';

import { DAY_MS } from '@/constants/time';
import { parseLocalDateTime } from '@/lib/dates';
import { formatWithPattern } from '@/lib/format';
import { getPeriodBounds } from '@/lib/period';

export const DAY_LABEL_PATTERN = 'dd/MM';

/** Upper bounds for the digits of a sans-serif font, as multiples of the font size. */
const CHARACTER_WIDTH = 0.64;
const LINE_HEIGHT = 1.15;

const DOMAIN_STEP = 10;
const DOMAIN_PADDING = 5;
const ROUND_VALUES = [200, 300, 400, 500];
const DAYS_PER_WEEK = 7;

export function estimateTextWidth(text, fontSize) {
	return text.length * CHARACTER_WIDTH * fontSize;
}

/** Returns the linear map from the interval `domain` to the interval `range`, to one decimal. */
function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
	const ratio = (rangeEnd - rangeStart) / (domainEnd - domainStart);
	return (value) => Math.round(10 * (rangeStart + (value - domainStart) * ratio)) / 10;
}

/** Builds the axis that covers `min` to `max`. When labels would overlap, class bounds win. */
export function buildValueAxis({ min, max }, classBounds, plot, fontSize) {
	const lowest = Math.floor((min - DOMAIN_PADDING) / DOMAIN_STEP) * DOMAIN_STEP;
	const highest = Math.ceil((max + DOMAIN_PADDING) / DOMAIN_STEP) * DOMAIN_STEP;
	const getY = createScale([lowest, highest], [plot.bottom, plot.top]);

	const bands = classBounds
		.map((bound, index) => {
			const y = getY(Math.min(classBounds[index + 1]?.min ?? highest, highest));
			return { class: bound.class, y, height: getY(Math.max(bound.min, lowest)) - y };
		})
		.filter((band) => band.height > 0);

	const candidates = [...classBounds.map((bound) => bound.min), ...ROUND_VALUES, highest, lowest];
	const ticks = [];
	for (const value of candidates) {
		const y = getY(value);
		const hasOverlap = ticks.some((tick) => Math.abs(tick.y - y) < LINE_HEIGHT * fontSize);
		if (value >= lowest && value <= highest && !hasOverlap) ticks.push({ text: String(value), y });
	}
	return { getY, bands, ticks };
}

/** Builds the time axis of `period`. Its ticks are at noon, evenly spaced back from the last day. */
export function buildTimeAxis(period, plot, fontSize, now) {
	const { startAt, endAt } = getPeriodBounds(period, now);
	const getX = createScale([startAt, endAt], [plot.left, plot.right]);
	const dayCount = Math.round((endAt - startAt) / DAY_MS);
	const dayWidth = (plot.right - plot.left) / dayCount;

	const minimumStep = Math.ceil(
		(estimateTextWidth(DAY_LABEL_PATTERN, fontSize) + fontSize) / dayWidth,
	);
	const dayStep =
		minimumStep <= 3 ? minimumStep : Math.ceil(minimumStep / DAYS_PER_WEEK) * DAYS_PER_WEEK;

	const firstNoon = parseLocalDateTime(period.startDate, '12:00', now);
	const ticks = [];
	for (let dayIndex = (dayCount - 1) % dayStep; dayIndex < dayCount; dayIndex += dayStep) {
		const noon = addDays(firstNoon, dayIndex);
		ticks.push({ text: formatWithPattern(noon, DAY_LABEL_PATTERN), x: getX(noon.getTime()) });
	}
	return { getX, dayWidth, ticks };
}
