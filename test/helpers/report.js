import { REPORT_SECTIONS } from '@/constants/report';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { getPeriodBounds, getPeriodOfDays } from '@/lib/period';
import { generateDoses } from '@/lib/schedule';

/** Eight medications with 14 doses a day. */
const PRESCRIPTIONS = [
	['Aradois', '50 mg', 'Losartana potássica', ['08:00', '20:00']],
	['Glifage', '850 mg', 'Cloridrato de metformina', ['08:00', '12:00', '20:00']],
	['Hidroclorotiazida', '25 mg', 'Hidroclorotiazida', ['08:00']],
	['Anlodipino', '5 mg', null, ['08:00', '20:00']],
	['Gliclazida', '30 mg', null, ['08:00', '12:00']],
	['Atenolol', '25 mg', null, ['08:00', '20:00']],
	['AAS', '100 mg', 'Ácido acetilsalicílico', ['12:00']],
	['Sinvastatina', '20 mg', null, ['22:00']],
];

/** Returns the text of the body of `html`, with a single space between words and cells. */
export function extractText(html) {
	return html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

function buildMeasurements(startAt, dayCount) {
	return Array.from({ length: 2 * dayCount }, (_, index) => {
		const measuredAt = startAt + 7 * HOUR_MS + (index * DAY_MS) / 2;
		// Visits every value from 0 to 100, so that each type of alert occurs.
		const level = (index * 37) % 101;
		const context = index % 2 === 0 ? 'fasting' : 'postMeal';
		return [
			{
				kind: 'bp',
				systolic: 85 + level,
				diastolic: 55 + Math.floor(level / 2),
				pulse: 72,
				measuredAt,
			},
			{ kind: 'glucose', glucoseMgDl: 50 + 3 * level, context, measuredAt: measuredAt + MINUTE_MS },
		];
	}).flat();
}

/** Returns the input of `buildReportHtml` for `dayCount` days of 14 doses and 4 measurements. */
export function buildSampleReport(dayCount) {
	const now = new Date(2027, 0, 7, 23, 0);
	const period = getPeriodOfDays(dayCount, now);
	const { startAt, endAt } = getPeriodBounds(period, now);
	const medications = PRESCRIPTIONS.map(([name, strength, ingredient, times]) => ({
		id: name,
		name,
		strength,
		ingredient,
		times,
		doseAmount: 1,
		doseUnit: 'comprimido',
		weekdays: 'all',
		startDate: period.startDate,
		status: 'active',
	}));
	const doses = medications
		.flatMap((medication) => generateDoses(medication, startAt, endAt, now))
		.sort((a, b) => a.scheduledAt - b.scheduledAt)
		.map((dose, index) =>
			index % 11 === 0
				? dose
				: { ...dose, status: 'taken', actedAt: dose.scheduledAt + 5 * MINUTE_MS },
		);

	return {
		user: { displayName: 'Maria Aparecida da Silva', birthYear: 1954, allergies: 'Penicilina' },
		sections: REPORT_SECTIONS,
		measurements: buildMeasurements(startAt, dayCount),
		period,
		medications,
		doses,
		now,
	};
}
