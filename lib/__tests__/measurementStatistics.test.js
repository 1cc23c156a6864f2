import { summarizeBloodPressure, summarizeGlucose } from '@/lib/measurementStatistics';
import { createFakeClock } from '@/test/fakes/clock';
import { buildGlucose, buildPressure } from '@/test/helpers/measurements';

const now = createFakeClock('2027-01-08 12:00').getNow();

describe('summarizeBloodPressure', () => {
	test('gives the rounded mean and the extremes of each value', () => {
		const readings = [buildPressure(120, 95), buildPressure(151, 70), buildPressure(130, 80)];
		expect(summarizeBloodPressure(readings, now)).toMatchObject({
			count: 3,
			systolic: { mean: 134, min: 120, max: 151 },
			diastolic: { mean: 82, min: 70, max: 95 },
		});
	});

	test('averages the pulse over the readings that have one', () => {
		const readings = [70, null].map((pulse) => ({ ...buildPressure(120, 80), pulse }));
		expect(summarizeBloodPressure(readings, now).pulse).toMatchObject({ count: 1, mean: 70 });
	});

	test.each([
		['03:59', ['evening']],
		['04:00', ['morning']],
		['11:59', ['morning']],
		['12:00', []],
		['17:59', []],
		['18:00', ['evening']],
	])('counts a reading at %s in %j', (time, expectedPeriods) => {
		const summary = summarizeBloodPressure([buildPressure(120, 80, `2027-01-07 ${time}`)], now);
		expect(['morning', 'evening'].filter((period) => summary[period])).toEqual(expectedPeriods);
	});

	test('uses the time zone of now', () => {
		const clock = createFakeClock('2027-01-08 12:00');
		clock.setTimeZone('America/Manaus');
		const readings = [buildPressure(120, 80, '2027-01-07 12:30')];
		expect(summarizeBloodPressure(readings, clock.getNow()).morning.count).toBe(1);
	});

	test('ignores tombstones and glucose', () => {
		const readings = [{ ...buildPressure(120, 80), deletedAt: 1 }, buildGlucose(90, 'fasting')];
		expect(summarizeBloodPressure(readings, now)).toBeNull();
	});
});

test('summarizeGlucose gives a mean for each context that has readings', () => {
	const readings = [
		buildGlucose(90, 'fasting'),
		buildGlucose(110, 'fasting'),
		buildGlucose(190, 'postMeal'),
	];
	expect(summarizeGlucose(readings)).toMatchObject({
		mean: 130,
		min: 90,
		max: 190,
		byContext: { fasting: { mean: 100 }, postMeal: { mean: 190 }, random: null },
	});
});
