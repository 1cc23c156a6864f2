import { formatAppointmentStart, getTimingWarning, hasPendingReminder } from '@/lib/appointments';
import { createFakeClock } from '@/test/fakes/clock';

const toDate = (dateTime) => createFakeClock(dateTime).getNow();
const NOW = toDate('2027-01-07 10:00');

const buildAppointment = (start, reminderOffsetMin, status = 'scheduled') => ({
	startsAt: toDate(start).getTime(),
	reminderOffsetMin,
	status,
});

test.each([
	['2027-01-07 10:00', null, 'pastStart'],
	['2027-01-07 10:01', null, null],
	['2027-01-07 11:00', 60, 'pastReminder'],
	['2027-01-07 11:01', 60, null],
	['2027-01-08 09:00', 1440, 'pastReminder'],
])('a start at %s with offset %s has the warning %s', (start, offset, expected) => {
	expect(getTimingWarning(buildAppointment(start, offset), NOW)).toBe(expected);
});

test.each([
	['scheduled', 60, true],
	['scheduled', 1440, false],
	['scheduled', null, false],
	['cancelled', 60, false],
])(
	'tomorrow at 09:00, %s with offset %s has a pending reminder: %s',
	(status, offset, expected) => {
		expect(hasPendingReminder(buildAppointment('2027-01-08 09:00', offset, status), NOW)).toBe(
			expected,
		);
	},
);

test.each([
	['2027-01-06 23:59', 'ontem às 23:59'],
	['2027-01-08 00:00', 'amanhã às 00:00'],
	['2027-01-09 09:30', 'sábado, 9 de janeiro às 09:30'],
	['2028-01-09 09:30', '09/01/2028 às 09:30'],
])('a start at %s reads "%s"', (start, expected) => {
	expect(formatAppointmentStart(toDate(start).getTime(), NOW)).toBe(expected);
});
