import { getEmptyFormValues, toFormValues } from '@/lib/medicationForm';
import { hasScheduleChanged } from '@/lib/schedule';
import { describeSchedule } from '@/lib/scheduleDescription';
import { createMedicationSchema } from '@/schemas/medication';
import { createFakeClock } from '@/test/fakes/clock';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const now = createFakeClock('2027-01-07 07:00').getNow();
const createTimeRow = (time, amount = '') => ({ time, amount });

function parseForm(overrides) {
	return createMedicationSchema(now).safeParse({
		...getEmptyFormValues(now),
		name: 'Losartana',
		doseAmount: '1',
		scheduleKind: 'daily',
		times: [createTimeRow('08:00')],
		...overrides,
	});
}

const SCHEDULES = [
	['1 comprimido às 08:00, todos os dias.', {}],
	[
		'1 comprimido às 08:00, todos os dias, a partir de 14/01/2027, até 14/02/2027.',
		{ startDate: '2027-01-14', endDate: '2027-02-14' },
	],
	['1 comprimido às 08:00, só domingo e quarta.', { scheduleKind: 'weekdays', weekdays: [3, 0] }],
	[
		'½ comprimido às 08:00, dia sim, dia não, a partir de 07/01/2027.',
		{ scheduleKind: 'interval', doseAmount: '1/2' },
	],
	['20 gotas quando precisar.', { scheduleKind: 'asNeeded', doseAmount: '20', doseUnit: 'gotas' }],
	[
		'20 UI às 07:00 e 10 UI às 22:00, todos os dias.',
		{
			doseUnit: 'UI',
			hasAmountByTime: true,
			times: [createTimeRow('22:00', '10'), createTimeRow('07:00', '20')],
		},
	],
	[
		'1 comprimido às 06:00, 14:00 e 22:00 (de 8 em 8 horas), por 7 dias: 21 doses a partir de 07/01/2027 às 14:00.',
		{ scheduleKind: 'course', intervalHours: 8, courseDayCount: '7', firstTime: '14:00' },
	],
];

describe.each(SCHEDULES)('%s', (expectedSentence, overrides) => {
	test('is read back as entered', () => {
		expect(describeSchedule(parseForm(overrides).data, now)).toBe(expectedSentence);
	});

	test('is unchanged by opening and saving its form', async () => {
		const medication = await createOfflinePhone().medications.createMedication(
			parseForm(overrides).data,
		);

		const { data: values } = parseForm(toFormValues(medication, now));

		expect(hasScheduleChanged(medication, values)).toBe(false);
	});
});

test.each([
	['a blank name', { name: '  ' }, 'name'],
	['a name over the limit', { name: 'a'.repeat(151) }, 'name'],
	['an amount of zero', { doseAmount: '0' }, 'doseAmount'],
	['no weekday', { scheduleKind: 'weekdays' }, 'weekdays'],
	['an interval of one day', { scheduleKind: 'interval', intervalDays: '1' }, 'intervalDays'],
	['a missing time', { times: [createTimeRow(null)] }, 'times.0.time'],
	['a repeated time', { times: [createTimeRow('08:00'), createTimeRow('08:00')] }, 'times.1.time'],
	['a missing amount for a time', { hasAmountByTime: true }, 'times.0.amount'],
	['an end before the start', { endDate: '2027-01-06' }, 'endDate'],
])('reports %s at its field', (_description, overrides, expectedPath) => {
	const { issues } = parseForm(overrides).error;

	expect(issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});

test('names the cause of an ambiguous amount', () => {
	expect(parseForm({ doseAmount: '1.500' }).error.issues[0].message).toMatch(/de milhar/);
});

test('ignores an invalid value in a hidden field', () => {
	expect(parseForm({ intervalDays: 'x', stockAmount: 'x' }).success).toBe(true);
});
