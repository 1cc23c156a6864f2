import { DAY_MS } from '@/constants/time';
import {
	generateDoses,
	getDoseDateTime,
	getNextDose,
	hasScheduleChanged,
	isMedicationFinished,
} from '@/lib/schedule';
import { createFakeClock } from '@/test/fakes/clock';

// A Thursday.
const NOW = createFakeClock('2027-01-28 07:00').getNow();
const MEDICATION = {
	id: 'med',
	name: 'Varfarina',
	doseAmount: 1,
	doseUnit: 'comprimido',
	times: ['08:00'],
	weekdays: 'all',
	startDate: '2027-01-01',
	endDate: null,
	status: 'active',
	scheduleEffectiveAt: 0,
};

const listWeekDoses = (values) =>
	generateDoses({ ...MEDICATION, ...values }, NOW.getTime(), NOW.getTime() + 7 * DAY_MS, NOW);
const listWeekDays = (values) =>
	listWeekDoses(values).map((dose) => getDoseDateTime(dose).slice(5, 10));

describe('generateDoses', () => {
	test('builds the id from the local date and time', () => {
		expect(listWeekDoses({ times: ['23:30'] })[0]).toMatchObject({
			id: 'med_20270128_2330',
			scheduledAt: Date.parse('2027-01-29T02:30Z'),
		});
	});

	test('treats weekday 0 as Sunday', () => {
		expect(listWeekDays({ weekdays: [0, 5] })).toEqual(['01-29', '01-31']);
	});

	test('counts an interval from the start date, across a month end', () => {
		expect(listWeekDays({ intervalDays: 2 })).toEqual(['01-29', '01-31', '02-02']);
	});

	test('includes the end date', () => {
		expect(listWeekDays({ endDate: '2027-01-29' })).toEqual(['01-28', '01-29']);
	});

	test.each([
		{ status: 'paused' },
		{ deletedAt: 1 },
		{ isAsNeeded: true },
		{ times: [] },
		{ weekdays: [] },
	])('returns nothing for %j', (values) => {
		expect(listWeekDoses(values)).toEqual([]);
	});
});

describe('getNextDose', () => {
	test('finds a dose that is months away', () => {
		expect(getNextDose({ ...MEDICATION, intervalDays: 90 }, NOW).id).toBe('med_20270401_0800');
	});

	test('returns null after the last dose', () => {
		expect(getNextDose({ ...MEDICATION, endDate: '2027-01-27' }, NOW)).toBeNull();
	});
});

test.each([
	[{}, false],
	[{ endDate: '2027-01-27' }, true],
	[{ endDate: '2027-01-28' }, false],
	[{ endDate: '2027-01-28', times: ['06:00'] }, true],
	[{ endDate: '2027-01-28', isAsNeeded: true, times: [] }, false],
	[{ endDate: '2027-02-28', status: 'paused' }, false],
])('isMedicationFinished with %j is %s', (values, expected) => {
	expect(isMedicationFinished({ ...MEDICATION, ...values }, NOW)).toBe(expected);
});

test.each([
	[{ name: 'Marevan', notes: 'À noite' }, false],
	[{ times: ['08:00'], intervalDays: null }, false],
	[{ times: ['08:00', '20:00'] }, true],
	[{ doseAmount: 0.5 }, true],
	[{ amountByTime: { '08:00': 2 } }, true],
	[{ endDate: '2027-02-01' }, true],
])('hasScheduleChanged with %j is %s', (values, expected) => {
	expect(hasScheduleChanged(MEDICATION, values)).toBe(expected);
});
