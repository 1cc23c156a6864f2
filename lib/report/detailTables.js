import { constructFrom } from 'date-fns/constructFrom';

import { getDoseStatus } from '@/lib/adherence';
import { getMeasurementAlert } from '@/lib/classification';
import { toDateString, toTimeString } from '@/lib/dates';
import { formatDoseAmount, formatMedicationName } from '@/lib/doseFormat';
import { formatDateString } from '@/lib/format';
import { formatMeasurementValue, getDisplayClass } from '@/lib/measurementFormat';
import { renderPagedTable, renderRow } from '@/lib/report/table';
import { t } from '@/locales';

const COLUMN_WIDTHS = {
	bp: { measuredAt: 17, bp: 10, pulse: 8, class: 21, notes: 44 },
	glucose: { measuredAt: 17, glucose: 8, context: 15, class: 16, notes: 44 },
	doses: { scheduledAt: 17, medication: 34, amount: 18, status: 14, takenAt: 17 },
};

// A call to `t` costs more than the rest of a row, so labels are translated once per table.
const getLabels = (key) => t(key, { returnObjects: true });

// `formatDate` and `formatTime` each copy the date, which adds about 10% to a 12-month report.
function formatTimestamp(instant, now) {
	const date = constructFrom(now, instant);
	return `${formatDateString(toDateString(date))} ${toTimeString(date)}`;
}

/** Renders one row for each of `measurements`, which are all of `kind`. */
export function renderMeasurementTable(kind, measurements, now) {
	const classLabels = getLabels('measurements.classes');
	const contextLabels = getLabels('measurements.contexts');
	const rows = measurements.map((measurement) =>
		renderRow(
			[
				formatTimestamp(measurement.measuredAt, now),
				formatMeasurementValue(measurement),
				kind === 'bp' ? measurement.pulse : contextLabels[measurement.context],
				classLabels[getDisplayClass(measurement)],
				measurement.notes,
			],
			{ isAlert: getMeasurementAlert(measurement) !== null },
		),
	);
	return renderPagedTable(t(`report.document.tables.${kind}`), COLUMN_WIDTHS[kind], rows);
}

/** Renders one row for each of `doses`, with the name and amount that it had at the time. */
export function renderDoseTable(doses, now) {
	const statusLabels = getLabels('report.document.doseStatuses');
	const amountLabels = {};
	const rows = doses.map((dose) => {
		const amountKey = `${dose.doseAmount} ${dose.doseUnit}`;
		amountLabels[amountKey] ??= formatDoseAmount(dose.doseAmount, dose.doseUnit);
		return renderRow([
			formatTimestamp(dose.scheduledAt, now),
			formatMedicationName(dose.medicationName, dose.strength),
			amountLabels[amountKey],
			statusLabels[dose.isAsNeeded ? 'asNeeded' : getDoseStatus(dose, now)],
			dose.status === 'taken' && formatTimestamp(dose.actedAt, now),
		]);
	});
	return renderPagedTable(t('report.document.tables.doses'), COLUMN_WIDTHS.doses, rows);
}
