import { GLUCOSE_CONTEXTS } from '@/constants/records';
import { summarizeBloodPressure, summarizeGlucose } from '@/lib/measurementStatistics';
import { t } from '@/locales';

const formatPressureMean = ({ systolic, diastolic }) => `${systolic.mean}/${diastolic.mean}`;
const formatMean = ({ mean }) => String(mean);
const formatRange = ({ min, max }) =>
	min === max ? String(min) : t('measurements.statistics.range', { min, max });

/** Formats each `[labelKey, summary, formatSummary]` whose `summary` is not `null`. */
function formatDetails(entries) {
	return entries
		.filter(([, summary]) => summary !== null)
		.map(([labelKey, summary, formatSummary]) => ({
			label: t(`measurements.statistics.${labelKey}`),
			value: formatSummary(summary),
		}));
}

function describeBloodPressure(summary) {
	return {
		mean: formatPressureMean(summary),
		details: formatDetails([
			['systolicRange', summary.systolic, formatRange],
			['diastolicRange', summary.diastolic, formatRange],
			['morning', summary.morning, formatPressureMean],
			['evening', summary.evening, formatPressureMean],
			['pulse', summary.pulse, formatMean],
		]),
	};
}

function describeGlucose(summary) {
	return {
		mean: formatMean(summary),
		details: formatDetails([
			['glucoseRange', summary, formatRange],
			...GLUCOSE_CONTEXTS.map((context) => [context, summary.byContext[context], formatMean]),
		]),
	};
}

/**
 * Returns the statistics of `measurements` as text, for the screen and the report.
 *
 * @param {object[]} measurements - At least one measurement of `kind`.
 * @returns {{mean: string, details: {label: string, value: string}[]}}
 */
export function describeStatistics(kind, measurements, now) {
	return kind === 'bp'
		? describeBloodPressure(summarizeBloodPressure(measurements, now))
		: describeGlucose(summarizeGlucose(measurements));
}
