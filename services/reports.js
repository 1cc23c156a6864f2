import { MEASUREMENT_KINDS } from '@/constants/records';
import { listDosesBetween } from '@/db/doses';
import { listMeasurementsBetween } from '@/db/measurements';
import { listMedicationsWithTombstones } from '@/db/medications';
import { assertRestoreComplete } from '@/db/syncState';
import { getUser } from '@/db/users';
import { getPeriodBounds } from '@/lib/period';
import { buildReportHtml } from '@/lib/report';
import { t } from '@/locales';
import { createReportSchema } from '@/schemas/report';

/** Reads the records of `period` that `sections` need. */
async function readReportRecords(db, period, sections, now) {
	await assertRestoreComplete(db);
	const { startAt, endAt } = getPeriodBounds(period, now);
	const hasDoses = sections.includes('medications') || sections.includes('doses');
	const doses = hasDoses ? await listDosesBetween(db, startAt, endAt) : [];

	let measurements = [];
	for (const kind of MEASUREMENT_KINDS.filter((item) => sections.includes(item))) {
		measurements = measurements.concat(await listMeasurementsBetween(db, kind, startAt, endAt));
	}

	return {
		user: await getUser(db),
		medications: await listMedicationsWithTombstones(db),
		// A dose that is scheduled for later today is not a record yet.
		doses: doses.filter((dose) => dose.status !== 'pending' || dose.scheduledAt <= now.getTime()),
		measurements,
	};
}

export function createReportService({ database, clock, documents }) {
	return {
		/**
		 * Builds the PDF of `request` and opens the share sheet. Throws a `ZodError` before it reads
		 * anything if `request` is invalid.
		 *
		 * @param {{startDate: string, endDate: string, sections: string[]}} request
		 * @param {(step: 'reading' | 'printing' | 'sharing') => void} [onProgress]
		 */
		async shareReport(request, onProgress) {
			const { sections, ...period } = createReportSchema(clock).parse(request);
			const now = clock.getNow();

			onProgress?.('reading');
			const records = await database.read((db) => readReportRecords(db, period, sections, now));

			onProgress?.('printing');
			const uri = await documents.printPdf({
				html: buildReportHtml({ ...records, period, sections, now }),
				fileName: t('report.document.fileName', period),
			});

			onProgress?.('sharing');
			await documents.shareFile({ uri, mimeType: 'application/pdf' });
		},
	};
}
