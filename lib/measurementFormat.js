import { classifyMeasurement, getMeasurementAlert } from '@/lib/classification';
import { formatRelativeDateTime } from '@/lib/format';
import { t } from '@/locales';

/** The palette tone of each result of `getDisplayClass`. */
export const TONE_BY_CLASS = {
	bpLow: 'danger',
	normal: 'success',
	preHypertension: 'caution',
	stage1: 'warning',
	stage2: 'danger',
	crisis: 'danger',
	low: 'danger',
	altered: 'caution',
	high: 'warning',
};

/** Returns the class of `measurement`, or `bpLow`, so that low pressure never reads as normal. */
export function getDisplayClass(measurement) {
	return getMeasurementAlert(measurement) === 'bpLow' ? 'bpLow' : classifyMeasurement(measurement);
}

/** `130/80` or `110`. */
export function formatMeasurementValue({ kind, systolic, diastolic, glucoseMgDl }) {
	return kind === 'bp' ? `${systolic}/${diastolic}` : String(glucoseMgDl);
}

/** `130/80 mmHg` or `110 mg/dL`. */
export function formatMeasurement(measurement) {
	return `${formatMeasurementValue(measurement)} ${t(`measurements.units.${measurement.kind}`)}`;
}

/** `130/80 mmHg, hoje às 08:05` */
export function describeMeasurement(measurement, now) {
	return `${formatMeasurement(measurement)}, ${formatRelativeDateTime(measurement.measuredAt, now)}`;
}
