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
/** The part of the normal band that every chart shows, in the unit of its series. */
const VISIBLE_NORMAL_SPAN = 20;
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

/** Covers `values`, and always the normal class and the two above it, as a reference. */
function getValueDomain({ min, max }, classBounds) {
	const normalIndex = classBounds.findIndex((bound) => bound.class === 'normal');
	const lowest = Math.min(
		min - DOMAIN_PADDING,
		classBounds[normalIndex + 1].min - VISIBLE_NORMAL_SPAN,
	);
	const highest = Math.max(max, classBounds[normalIndex + 2].min) + DOMAIN_PADDING;
	return [
		Math.floor(lowest / DOMAIN_STEP) * DOMAIN_STEP,
		Math.ceil(highest / DOMAIN_STEP) * DOMAIN_STEP,
	];
}

/**
 * Builds the vertical axis. When labels would overlap, class bounds have priority.
 *
 * @param {{min: number, max: number}} valueRange - The extremes of the series.
 */
export function buildValueAxis(valueRange, classBounds, plot, fontSize) {
	const [lowest, highest] = getValueDomain(valueRange, classBounds);
	const getY = createScale([lowest, highest], [plot.bottom, plot.top]);

	const bands = classBounds
		.map((bound, index) => {
			const y = getY(Math.min(classBounds[index + 1]?.min ?? highest, highest));
			return { class: bound.class, y, height: getY(Math.max(bound.min, lowest)) - y };
		})
		.filter((band) => band.height > 0);

	const ticks = [];
	for (const value of [...classBounds.map(({ min }) => min), ...ROUND_VALUES, highest, lowest]) {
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
