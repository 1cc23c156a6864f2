import {
	BLOOD_PRESSURE_THRESHOLDS,
	getGlucoseThresholds,
	LOW_SYSTOLIC_LIMIT,
} from '@/lib/classification';
import { TONE_BY_CLASS } from '@/lib/measurementFormat';
import { summarizeField } from '@/lib/measurementStatistics';

/** The classes with the `danger` tone differ by opacity. Those that are alerts are the strongest. */
const DANGER_OPACITY_BY_CLASS = { stage2: 0.22, crisis: 0.42, bpLow: 0.42, low: 0.42 };

const GLUCOSE_REFERENCE_RANGE = { min: 70, max: 200 };

const toClassBounds = (thresholds, field) =>
	thresholds.map((threshold) => ({ class: threshold.class, min: threshold[field] }));

/**
 * Each series has a chart of its own, because no two of them share their class bounds. A chart
 * always covers its `referenceRange`, so that even one value appears among its neighboring classes.
 */
const SERIES_BY_KIND = {
	bp: [
		{
			key: 'systolic',
			field: 'systolic',
			referenceRange: { min: 105, max: 145 },
			classBounds: [
				{ class: 'bpLow', min: 0 },
				{ class: 'normal', min: LOW_SYSTOLIC_LIMIT },
				...toClassBounds(BLOOD_PRESSURE_THRESHOLDS, 'systolic').slice(1),
			],
		},
		{
			key: 'diastolic',
			field: 'diastolic',
			referenceRange: { min: 65, max: 95 },
			classBounds: toClassBounds(BLOOD_PRESSURE_THRESHOLDS, 'diastolic'),
		},
	],
	glucose: [
		{
			key: 'fasting',
			field: 'glucoseMgDl',
			referenceRange: GLUCOSE_REFERENCE_RANGE,
			contexts: ['fasting'],
			classBounds: toClassBounds(getGlucoseThresholds('fasting'), 'glucoseMgDl'),
		},
		{
			key: 'nonFasting',
			field: 'glucoseMgDl',
			referenceRange: GLUCOSE_REFERENCE_RANGE,
			contexts: ['postMeal', 'random'],
			classBounds: toClassBounds(getGlucoseThresholds('postMeal'), 'glucoseMgDl'),
		},
	],
};

/**
 * Splits `measurements` of `kind` into the series that have at least one value. The
 * two glucose series share their `valueRange`, so that their charts can be compared by height.
 *
 * @returns {{key: string, field: string, classBounds: object[], valueRange: object, measurements: object[]}[]}
 */
export function buildChartSeries(kind, measurements) {
	return SERIES_BY_KIND[kind].flatMap(({ contexts, referenceRange, ...series }) => {
		const members = measurements.filter(({ context }) => !contexts || contexts.includes(context));
		if (members.length === 0) return [];
		const { min, max } = summarizeField(measurements, series.field);
		const valueRange = {
			min: Math.min(min, referenceRange.min),
			max: Math.max(max, referenceRange.max),
		};
		return [{ ...series, valueRange, measurements: members }];
	});
}

/** Returns every class that a chart of `kind` can show, from the lowest values to the highest. */
export function listChartClasses(kind) {
	return SERIES_BY_KIND[kind][0].classBounds.map((bound) => bound.class);
}

/** Returns the fill of the band of `displayClass`. */
export function getBandFill(displayClass, palette) {
	const dangerOpacity = DANGER_OPACITY_BY_CLASS[displayClass];
	if (dangerOpacity) return { color: palette.danger, opacity: dangerOpacity };
	return { color: palette[`${TONE_BY_CLASS[displayClass]}Soft`], opacity: 1 };
}
