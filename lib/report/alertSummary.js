import { constructFrom } from 'date-fns/constructFrom';

import { getMeasurementAlert } from '@/lib/classification';
import { formatDateTime } from '@/lib/format';
import { groupBy } from '@/lib/iterables';
import { formatMeasurementValue } from '@/lib/measurementFormat';
import { markup } from '@/lib/report/markup';
import { t } from '@/locales';

/** Per alert type. It keeps the summary on one page; the tables highlight every alert. */
const MAX_LISTED_COUNT = 5;

const SEVERITY_BY_ALERT = {
	bpCrisis: ({ systolic, diastolic }) => systolic + diastolic,
	bpLow: ({ systolic }) => -systolic,
	glucoseLow: ({ glucoseMgDl }) => -glucoseMgDl,
	glucoseVeryHigh: ({ glucoseMgDl }) => glucoseMgDl,
};

/** Returns the latest of `measurements` and the most severe of the others, newest first. */
function selectListedAlerts(alert, measurements) {
	const getSeverity = SEVERITY_BY_ALERT[alert];
	const earlier = measurements.slice(0, -1).sort((a, b) => getSeverity(b) - getSeverity(a));
	return [measurements.at(-1), ...earlier]
		.slice(0, MAX_LISTED_COUNT)
		.sort((a, b) => b.measuredAt - a.measuredAt);
}

function renderAlertGroup(alert, measurements, now) {
	const listed = selectListedAlerts(alert, measurements);
	const unlistedCount = measurements.length - listed.length;
	const items = listed.map((measurement, index) => {
		const dateTime = formatDateTime(constructFrom(now, measurement.measuredAt));
		return markup`${index > 0 && '; '}<span><strong>${formatMeasurementValue(measurement)}</strong> (${dateTime})</span>`;
	});
	return markup`<p>
		<b>${t(`measurements.alerts.${alert}`)}, ${t('measurements.count', { count: measurements.length })}:</b>
		${items} ${unlistedCount > 0 && t('report.document.alerts.more', { unlistedCount })}
	</p>`;
}

/** Renders the count and a few readings of each alert type. `measurements` are oldest first. */
export function renderAlertSummary(measurements, now) {
	const groups = [...groupBy(measurements.filter(getMeasurementAlert), getMeasurementAlert)];
	return markup`<section class="alerts">
		<h2>${t('report.document.alerts.title')}</h2>
		${groups.map(([alert, group]) => renderAlertGroup(alert, group, now))}
		${groups.length === 0 && markup`<p>${t('report.document.alerts.none')}</p>`}
	</section>`;
}
