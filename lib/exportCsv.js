import { constructFrom } from 'date-fns/constructFrom';

import { getDoseStatus } from '@/lib/adherence';
import { buildCsv, toTextCell } from '@/lib/csv';
import { formatDate, formatDateString, formatDecimal, formatTime } from '@/lib/format';
import { getDisplayClass } from '@/lib/measurementFormat';
import { isMedicationFinished } from '@/lib/schedule';
import { describeSchedule } from '@/lib/scheduleDescription';
import { t } from '@/locales';

const buildDateTimeColumns = (fieldName, now) => ({
	date: (record) => formatDate(constructFrom(now, record[fieldName])),
	time: (record) => formatTime(constructFrom(now, record[fieldName])),
});

/** Translates the labels under `textKey` once, which halves the time of a long export. */
function buildLabelColumn(textKey, getValue) {
	const labelByValue = t(textKey, { returnObjects: true });
	return (record) => labelByValue[getValue(record)] ?? null;
}

const getNotesCell = ({ notes }) => toTextCell(notes);
const getStrengthCell = ({ strength }) => toTextCell(strength);

const getMedicationStatus = (medication, now) =>
	isMedicationFinished(medication, now) ? 'finished' : medication.status;

const buildMedicationColumns = (now) => ({
	medication: ({ name }) => toTextCell(name),
	ingredient: ({ ingredient }) => toTextCell(ingredient),
	strength: getStrengthCell,
	schedule: (medication) => describeSchedule(medication, now),
	startDate: ({ startDate }) => formatDateString(startDate),
	endDate: ({ endDate }) => endDate && formatDateString(endDate),
	status: buildLabelColumn('dataExport.statuses', (medication) =>
		getMedicationStatus(medication, now),
	),
	notes: getNotesCell,
});

const buildDoseColumns = (now) => ({
	...buildDateTimeColumns('scheduledAt', now),
	medication: ({ medicationName }) => toTextCell(medicationName),
	strength: getStrengthCell,
	doseAmount: ({ doseAmount }) => formatDecimal(doseAmount),
	doseUnit: ({ doseUnit }) => doseUnit,
	status: buildLabelColumn('dataExport.statuses', (dose) => getDoseStatus(dose, now)),
	actedDate: ({ actedAt }) => actedAt && formatDate(constructFrom(now, actedAt)),
	actedTime: ({ actedAt }) => actedAt && formatTime(constructFrom(now, actedAt)),
});

const buildMeasurementColumns = (now) => ({
	...buildDateTimeColumns('measuredAt', now),
	type: buildLabelColumn('measurements.kinds', ({ kind }) => kind),
	systolic: ({ systolic }) => systolic,
	diastolic: ({ diastolic }) => diastolic,
	pulse: ({ pulse }) => pulse,
	glucoseMgDl: ({ glucoseMgDl }) => glucoseMgDl,
	context: buildLabelColumn('measurements.contexts', ({ context }) => context),
	class: buildLabelColumn('measurements.classes', getDisplayClass),
	notes: getNotesCell,
});

const buildAppointmentColumns = (now) => ({
	...buildDateTimeColumns('startsAt', now),
	type: buildLabelColumn('agenda.types', ({ type }) => type),
	title: ({ title }) => toTextCell(title),
	place: ({ place }) => toTextCell(place),
	status: buildLabelColumn('agenda.statuses', ({ status }) => status),
	notes: getNotesCell,
});

/** `buildColumns(now)` maps each column's locale key to the function that returns its cell. */
const LAYOUT_BY_RESOURCE = {
	medications: { sortField: 'startDate', buildColumns: buildMedicationColumns },
	doseEvents: { sortField: 'scheduledAt', buildColumns: buildDoseColumns },
	measurements: { sortField: 'measuredAt', buildColumns: buildMeasurementColumns },
	appointments: { sortField: 'startsAt', buildColumns: buildAppointmentColumns },
};

export const EXPORT_RESOURCES = Object.keys(LAYOUT_BY_RESOURCE);

/**
 * Returns the spreadsheet of the `records` of `resource`, oldest first and without tombstones.
 * Dates and times are in the time zone of `now`.
 */
export function buildExportCsv(resource, records, now) {
	const { sortField, buildColumns } = LAYOUT_BY_RESOURCE[resource];
	const columns = Object.entries(buildColumns(now));
	const header = columns.map(([name]) => t(`dataExport.columns.${name}`));
	const rows = records
		.filter(({ deletedAt }) => !deletedAt)
		.sort((a, b) => Number(a[sortField] > b[sortField]) - Number(a[sortField] < b[sortField]))
		.map((record) => columns.map(([, getCell]) => getCell(record)));
	return buildCsv([header, ...rows]);
}
