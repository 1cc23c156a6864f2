import { constructFrom } from 'date-fns/constructFrom';

import { calculateAdherence } from '@/lib/adherence';
import { formatMedicationName } from '@/lib/doseFormat';
import { formatDate } from '@/lib/format';
import { groupBy } from '@/lib/iterables';
import { markup } from '@/lib/report/markup';
import { renderRow, renderTableHead } from '@/lib/report/table';
import { isMedicationFinished } from '@/lib/schedule';
import { describeSchedule } from '@/lib/scheduleDescription';
import { normalizeText } from '@/lib/text';
import { t } from '@/locales';

const COLUMN_WIDTHS = {
	medication: 27,
	schedule: 36,
	taken: 8.5,
	skipped: 7.5,
	missed: 8.5,
	adherence: 12.5,
};

const translate = (key, values) => t(`report.document.medications.${key}`, values);

/** Returns whether `medication` had started by the end of `period` and is still prescribed. */
function isMedicationCurrent(medication, period, now) {
	return (
		!medication.deletedAt &&
		medication.startDate <= period.endDate &&
		!isMedicationFinished(medication, now)
	);
}

/** Returns why `medication` is not being taken at `now`, or `null` if it is. */
function describeStatus(medication, now) {
	if (medication.deletedAt) {
		return translate('deleted', { date: formatDate(constructFrom(now, medication.deletedAt)) });
	}
	if (isMedicationFinished(medication, now)) return translate('finished');
	return medication.status === 'paused' ? translate('paused') : null;
}

/** Returns the cells taken, skipped, missed and adherence. */
function listAdherenceCells(medication, doses, now) {
	const { takenCount, skippedCount, missedCount, percent } = calculateAdherence(doses, now);
	if (percent !== null) return [takenCount, skippedCount, missedCount, markup`<b>${percent}%</b>`];
	return ['–', '–', '–', translate(medication.isAsNeeded ? 'notApplicable' : 'noData')];
}

function renderMedicationRow(medication, doses, now) {
	const { name, strength, ingredient } = medication;
	const status = describeStatus(medication, now);
	const hasDistinctIngredient =
		Boolean(ingredient) && normalizeText(ingredient) !== normalizeText(name);
	// Counted from the doses, because the schedule kind can change within the period.
	const asNeededCount = doses.filter((dose) => dose.isAsNeeded).length;
	return renderRow([
		markup`<b>${formatMedicationName(name, strength)}</b>
			${hasDistinctIngredient && markup`<span class="note">${ingredient}</span>`}`,
		markup`${status && markup`<b>${status}</b>`} ${describeSchedule(medication, now)}
			${asNeededCount > 0 && markup`<b>${translate('asNeededCount', { count: asNeededCount })}</b>`}`,
		...listAdherenceCells(medication, doses, now),
	]);
}

/**
 * Renders the adherence in `period` of the current medications and of every other one that has
 * `doses` in it. `medications` includes tombstones. Those in use come first.
 */
export function renderMedicationSummary({ medications, doses, period, now }) {
	const dosesByMedicationId = groupBy(doses, (dose) => dose.medicationId);
	const getSortKey = (medication) =>
		`${describeStatus(medication, now) ? 1 : 0} ${normalizeText(medication.name)}`;
	const rows = medications
		.filter(
			(medication) =>
				dosesByMedicationId.has(medication.id) || isMedicationCurrent(medication, period, now),
		)
		.sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)))
		.map((medication) =>
			renderMedicationRow(medication, dosesByMedicationId.get(medication.id) ?? [], now),
		);

	const title = t('report.sections.medications');
	if (rows.length === 0)
		return markup`<h2>${title}</h2><p>${t('report.document.noMedications')}</p>`;

	const { percent } = calculateAdherence(doses, now);
	return markup`
		<h2>${title} ${percent !== null && markup`<small>${translate('overall', { percent })}</small>`}</h2>
		<table class="medications">${renderTableHead(COLUMN_WIDTHS)}<tbody>${rows}</tbody></table>
		<p class="note">${translate('formula')}</p>`;
}
