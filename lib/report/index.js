import { MEASUREMENT_KINDS } from '@/constants/records';
import { formatDateString, formatDateTime } from '@/lib/format';
import { renderAlertSummary } from '@/lib/report/alertSummary';
import { renderDoseTable, renderMeasurementTable } from '@/lib/report/detailTables';
import { markup } from '@/lib/report/markup';
import { renderMeasurementSummary } from '@/lib/report/measurementSummary';
import { renderMedicationSummary } from '@/lib/report/medicationSummary';
import { REPORT_STYLES } from '@/lib/report/styles';
import { t } from '@/locales';

const translate = (key, values) => t(`report.document.${key}`, values);

function renderHeader({ user, period, now }) {
	const { displayName, birthYear, allergies } = user;
	const startDate = formatDateString(period.startDate);
	const endDate = formatDateString(period.endDate);
	return markup`
		<header>
			<div class="patient">
				<div class="title">${translate('title')}</div>
				<h1>${displayName}</h1>
				${birthYear && markup`<div>${translate('birthYear', { birthYear })}</div>`}
			</div>
			<div class="period">
				<b>${translate('period', { startDate, endDate })}</b>
				<div class="note">${translate('generatedAt', { dateTime: formatDateTime(now) })}</div>
			</div>
		</header>
		<p><b>${translate('allergies')}</b> ${allergies || translate('noAllergies')}</p>
		<p class="note">${translate('selfReported')} ${t('common.disclaimer')}</p>`;
}

/** Returns `[kind, measurements]` for each kind among `sections`. */
function groupSelectedMeasurements({ measurements, sections }) {
	return MEASUREMENT_KINDS.filter((kind) => sections.includes(kind)).map((kind) => [
		kind,
		measurements.filter((measurement) => measurement.kind === kind),
	]);
}

/** Medications come last: theirs is the only part without a size limit, and can cross the page. */
function renderSummary(report) {
	const { measurements, doses, sections, period, now } = report;
	const medicationSummary = sections.includes('medications') && renderMedicationSummary(report);
	if (measurements.length === 0 && doses.length === 0) {
		return [markup`<p class="empty">${translate('noRecords')}</p>`, medicationSummary];
	}
	return [
		measurements.length > 0 && renderAlertSummary(measurements, now),
		groupSelectedMeasurements(report).map(([kind, group]) =>
			renderMeasurementSummary(kind, group, period, now),
		),
		medicationSummary,
	];
}

function renderDetails(report) {
	const { doses, sections, now } = report;
	const blocks = [
		...groupSelectedMeasurements(report).flatMap(([kind, group]) =>
			renderMeasurementTable(kind, group, now),
		),
		...(sections.includes('doses') ? renderDoseTable(doses, now) : []),
	];
	return blocks.length > 0 && markup`<div class="details">${blocks}</div>`;
}

/**
 * Builds the report as one HTML document that loads no other resource.
 *
 * @param {object} report
 * @param {object} report.user
 * @param {{startDate: string, endDate: string}} report.period
 * @param {string[]} report.sections - Items of `REPORT_SECTIONS`.
 * @param {object[]} report.medications - Every medication, tombstones included.
 * @param {object[]} report.doses - Those of `period` that `sections` need, oldest first.
 * @param {object[]} report.measurements - Those of `period` that `sections` need, oldest first.
 * @param {Date} report.now
 */
export function buildReportHtml(report) {
	return markup`<!DOCTYPE html>
<html lang="pt-BR">
<head>
	<meta charset="utf-8">
	<title>${translate('title')}</title>
	<style>${REPORT_STYLES}</style>
</head>
<body>${renderHeader(report)}${renderSummary(report)}${renderDetails(report)}</body>
</html>`.source;
}
