import { classifyMeasurement, getMeasurementAlert } from '@/lib/classification';
import { getDisplayClass } from '@/lib/measurementFormat';
import { buildGlucose, buildPressure } from '@/test/helpers/measurements';

describe('classifyMeasurement', () => {
	test.each([
		[60, 'normal'],
		[119, 'normal'],
		[120, 'preHypertension'],
		[139, 'preHypertension'],
		[140, 'stage1'],
		[159, 'stage1'],
		[160, 'stage2'],
		[179, 'stage2'],
		[180, 'crisis'],
		[260, 'crisis'],
	])('classes systolic %i as %s', (systolic, expected) => {
		expect(classifyMeasurement(buildPressure(systolic, 50))).toBe(expected);
	});

	test.each([
		[30, 'normal'],
		[79, 'normal'],
		[80, 'preHypertension'],
		[89, 'preHypertension'],
		[90, 'stage1'],
		[99, 'stage1'],
		[100, 'stage2'],
		[109, 'stage2'],
		[110, 'crisis'],
	])('classes diastolic %i as %s', (diastolic, expected) => {
		expect(classifyMeasurement(buildPressure(119, diastolic))).toBe(expected);
	});

	test.each([
		[125, 105],
		[165, 85],
	])('classes %i/%i by its worse value', (systolic, diastolic) => {
		expect(classifyMeasurement(buildPressure(systolic, diastolic))).toBe('stage2');
	});

	test.each([
		[20, 'low'],
		[69, 'low'],
		[70, 'normal'],
		[99, 'normal'],
		[100, 'altered'],
		[125, 'altered'],
		[126, 'high'],
		[600, 'high'],
	])('classes fasting glucose %i as %s', (value, expected) => {
		expect(classifyMeasurement(buildGlucose(value, 'fasting'))).toBe(expected);
	});

	describe.each(['postMeal', 'random'])('with context %s', (context) => {
		test.each([
			[69, 'low'],
			[70, 'normal'],
			[139, 'normal'],
			[140, 'altered'],
			[199, 'altered'],
			[200, 'high'],
		])('classes glucose %i as %s', (value, expected) => {
			expect(classifyMeasurement(buildGlucose(value, context))).toBe(expected);
		});
	});
});

describe('getMeasurementAlert', () => {
	test.each([
		[179, 109, null],
		[180, 100, 'bpCrisis'],
		[150, 110, 'bpCrisis'],
		[90, 60, null],
		[89, 60, 'bpLow'],
		[89, 82, 'bpLow'],
	])('for pressure %i/%i returns %s', (systolic, diastolic, expected) => {
		expect(getMeasurementAlert(buildPressure(systolic, diastolic))).toBe(expected);
	});

	test.each([
		[69, 'glucoseLow'],
		[70, null],
		[299, null],
		[300, 'glucoseVeryHigh'],
	])('for glucose %i returns %s', (value, expected) => {
		expect(getMeasurementAlert(buildGlucose(value, 'random'))).toBe(expected);
	});
});

test('low pressure is never displayed as normal', () => {
	expect(getDisplayClass(buildPressure(70, 40))).toBe('bpLow');
});
