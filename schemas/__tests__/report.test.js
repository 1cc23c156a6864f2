import { getPresetPeriods } from '@/lib/period';
import { createReportSchema } from '@/schemas/report';
import { createFakeClock } from '@/test/fakes/clock';

function describeError(request, clock = createFakeClock('2027-01-07 10:00')) {
	return createReportSchema(clock).safeParse({ sections: ['bp'], ...request }).error?.issues[0]
		.message;
}

test.each([
	['2027-01-07', '2027-01-07'],
	['2026-01-01', '2026-12-31'],
	['2023-03-01', '2024-02-29'],
])('accepts the period from %s to %s', (startDate, endDate) => {
	expect(describeError({ startDate, endDate })).toBeUndefined();
});

test.each([
	['2026-01-01', '2027-01-01', 'no máximo 12 meses. Comece em 02/01/2026'],
	['2027-01-07', '2027-01-06', 'depois da data final'],
	['2027-01-01', '2027-01-08', 'no futuro'],
])('refuses the period from %s to %s', (startDate, endDate, expectedText) => {
	expect(describeError({ startDate, endDate })).toContain(expectedText);
});

test('refuses a request without sections', () => {
	expect(describeError({ startDate: '2027-01-01', endDate: '2027-01-07', sections: [] })).toContain(
		'pelo menos um',
	);
});

test.each(['2028-02-28', '2028-02-29', '2027-12-31'])(
	'accepts the 12-month preset on %s',
	(date) => {
		const clock = createFakeClock(`${date} 23:59`);
		expect(describeError(getPresetPeriods(clock.getNow()).last12Months, clock)).toBeUndefined();
	},
);
