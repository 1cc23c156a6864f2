import {
	BLOOD_PRESSURE_THRESHOLDS,
	getGlucoseThresholds,
	LOW_SYSTOLIC_LIMIT,
} from '@/lib/classification';
import { TONE_BY_CLASS } from '@/lib/measurementFormat';

const ALERT_CLASSES = ['bpLow', 'crisis', 'low'];

const toClassBounds = (thresholds, field) =>
	thresholds.map((threshold) => ({ class: threshold.class, min: threshold[field] }));

/** Each series has a chart of its own, because no two of them share their class bounds. */
const SERIES_BY_KIND = {
	bp: [
		{
			key: 'systolic',
			field: 'systolic',
			classBounds: [
				{ class: 'bpLow', min: 0 },
				{ class: 'normal', min: LOW_SYSTOLIC_LIMIT },
				...toClassBounds(BLOOD_PRESSURE_THRESHOLDS, 'systolic').slice(1),
			],
		},
		{
			key: 'diastolic',
			field: 'diastolic',
			classBounds: toClassBounds(BLOOD_PRESSURE_THRESHOLDS, 'diastolic'),
		},
	],
	glucose: [
		{
			key: 'fasting',
			field: 'glucoseMgDl',
			contexts: ['fasting'],
			classBounds: toClassBounds(getGlucoseThresholds('fasting'), 'glucoseMgDl'),
		},
		{
			key: 'nonFasting',
			field: 'glucoseMgDl',
			contexts: ['postMeal', 'random'],
			classBounds: toClassBounds(getGlucoseThresholds('postMeal'), 'glucoseMgDl'),
		},
	],
};

/**
 * Splits `measurements` of `kind` into the series that have at least one value.
 *
 * @returns {{key: string, field: string, classBounds: object[], measurements: object[]}[]}
 */
export function buildChartSeries(kind, measurements) {
	return SERIES_BY_KIND[kind]
		.map(({ contexts, ...series }) => ({
			...series,
			measurements: measurements.filter(({ context }) => !contexts || contexts.includes(context)),
		}))
		.filter((series) => series.measurements.length > 0);
}

/** Returns every class that a chart of `kind` can show, from the lowest values to the highest. */
export function listChartClasses(kind) {
	return SERIES_BY_KIND[kind][0].classBounds.map((bound) => bound.class);
}

/** Returns the fill of the band of `displayClass`. A class that is always an alert is stronger. */
export function getBandFill(displayClass, palette) {
	if (ALERT_CLASSES.includes(displayClass)) return { color: palette.danger, opacity: 0.38 };
	return { color: palette[`${TONE_BY_CLASS[displayClass]}Soft`], opacity: 1 };
}
