export const LOW_SYSTOLIC_LIMIT = 90;
export const VERY_HIGH_GLUCOSE_LIMIT = 300;

/** Inclusive lower bound of each blood pressure class in mmHg, in ascending severity. */
export const BLOOD_PRESSURE_THRESHOLDS = [
	{ class: 'normal', systolic: 0, diastolic: 0 },
	{ class: 'preHypertension', systolic: 120, diastolic: 80 },
	{ class: 'stage1', systolic: 140, diastolic: 90 },
	{ class: 'stage2', systolic: 160, diastolic: 100 },
	{ class: 'crisis', systolic: 180, diastolic: 110 },
];

/**
 * Returns the inclusive lower bound of each glucose class in mg/dL, in ascending order.
 *
 * @param {'fasting' | 'postMeal' | 'random'} context
 */
export function getGlucoseThresholds(context) {
	const isFasting = context === 'fasting';
	return [
		{ class: 'low', glucoseMgDl: 0 },
		{ class: 'normal', glucoseMgDl: 70 },
		{ class: 'altered', glucoseMgDl: isFasting ? 100 : 140 },
		{ class: 'high', glucoseMgDl: isFasting ? 126 : 200 },
	];
}

/** Returns the class of `measurement`. For blood pressure, the worse of the two values decides. */
export function classifyMeasurement({ kind, systolic, diastolic, glucoseMgDl, context }) {
	if (kind === 'bp') {
		return BLOOD_PRESSURE_THRESHOLDS.findLast(
			(threshold) => systolic >= threshold.systolic || diastolic >= threshold.diastolic,
		).class;
	}
	return getGlucoseThresholds(context).findLast((threshold) => glucoseMgDl >= threshold.glucoseMgDl)
		.class;
}

/**
 * Returns the reason to show the emergency banner for `measurement`, or `null`.
 * `bpLow` exists because the class table rates 70/40 as `normal`.
 *
 * @returns {'bpCrisis' | 'bpLow' | 'glucoseLow' | 'glucoseVeryHigh' | null}
 */
export function getMeasurementAlert(measurement) {
	const measurementClass = classifyMeasurement(measurement);
	if (measurement.kind === 'bp') {
		if (measurementClass === 'crisis') return 'bpCrisis';
		return measurement.systolic < LOW_SYSTOLIC_LIMIT ? 'bpLow' : null;
	}
	if (measurementClass === 'low') return 'glucoseLow';
	return measurement.glucoseMgDl >= VERY_HIGH_GLUCOSE_LIMIT ? 'glucoseVeryHigh' : null;
}
