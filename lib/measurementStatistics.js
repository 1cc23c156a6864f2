import { constructFrom } from 'date-fns/constructFrom';

import { GLUCOSE_CONTEXTS } from '@/constants/records';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** @typedef {{count: number, mean: number, min: number, max: number}} Summary */

/** Returns the `Summary` of `field`, with a rounded mean, or `null` if no measurement has it. */
export function summarizeField(measurements, field) {
	const values = measurements.map((measurement) => measurement[field]).filter(Number.isFinite);
	if (values.length === 0) return null;
	return {
		count: values.length,
		mean: Math.round(values.reduce((sum, value) => sum + value) / values.length),
		min: values.reduce((min, value) => Math.min(min, value)),
		max: values.reduce((max, value) => Math.max(max, value)),
	};
}

function selectKind(measurements, kind) {
	return measurements.filter((measurement) => measurement.kind === kind && !measurement.deletedAt);
}

function getDayPeriod(measuredAt, now) {
	const hour = constructFrom(now, measuredAt).getHours();
	if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
	return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

function summarizePressures(readings) {
	if (readings.length === 0) return null;
	return {
		count: readings.length,
		systolic: summarizeField(readings, 'systolic'),
		diastolic: summarizeField(readings, 'diastolic'),
	};
}

/**
 * Summarizes the blood pressure readings among `measurements`, or returns `null` without any.
 * `morning` is 04:00 to 11:59 and `evening` is 18:00 to 03:59, in the time zone of `now`. Each is
 * `{count, systolic, diastolic}` or `null`.
 *
 * @returns {?{count: number, systolic: Summary, diastolic: Summary, pulse: ?Summary, morning: ?object, evening: ?object}}
 */
export function summarizeBloodPressure(measurements, now) {
	const readings = selectKind(measurements, 'bp');
	if (readings.length === 0) return null;
	const summarizePeriod = (period) =>
		summarizePressures(
			readings.filter(({ measuredAt }) => getDayPeriod(measuredAt, now) === period),
		);
	return {
		...summarizePressures(readings),
		pulse: summarizeField(readings, 'pulse'),
		morning: summarizePeriod('morning'),
		evening: summarizePeriod('evening'),
	};
}

/**
 * Summarizes the glucose readings among `measurements`, or returns `null` without any.
 *
 * @returns {?(Summary & {byContext: {fasting: ?Summary, postMeal: ?Summary, random: ?Summary}})}
 */
export function summarizeGlucose(measurements) {
	const readings = selectKind(measurements, 'glucose');
	if (readings.length === 0) return null;
	const summarizeContext = (context) =>
		summarizeField(
			readings.filter((reading) => reading.context === context),
			'glucoseMgDl',
		);
	return {
		...summarizeField(readings, 'glucoseMgDl'),
		byContext: Object.fromEntries(
			GLUCOSE_CONTEXTS.map((context) => [context, summarizeContext(context)]),
		),
	};
}
