import { SECOND_MS } from '@/constants/time';
import {
	createMeasurementSchema,
	suggestPressure,
	toMeasurementFormValues,
} from '@/schemas/measurement';
import { createFakeClock } from '@/test/fakes/clock';
import { toInstant } from '@/test/helpers/measurements';

const clock = createFakeClock('2027-01-07 10:00');
clock.advanceTime(42 * SECOND_MS);
const openedAt = clock.getNow().getTime();

const PRESSURE = { kind: 'bp', systolic: '200', diastolic: '50' };
const GLUCOSE = { kind: 'glucose', glucoseMgDl: '110', context: 'fasting' };

function parseForm(values) {
	const defaults = toMeasurementFormValues({ measuredAt: openedAt }, clock.getNow());
	return createMeasurementSchema(clock, openedAt).safeParse({ ...defaults, ...values });
}

function getErrors(values) {
	const issues = parseForm(values).error?.issues ?? [];
	return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}

describe.each([
	['systolic', PRESSURE, 60, 260],
	['diastolic', PRESSURE, 30, 160],
	['pulse', PRESSURE, 30, 220],
	['glucoseMgDl', GLUCOSE, 20, 600],
])('%s', (field, values, min, max) => {
	test.each([min, max])('accepts %i', (value) => {
		expect(parseForm({ ...values, [field]: String(value) }).data[field]).toBe(value);
	});

	test.each([min - 1, max + 1])('refuses %i and says to seek help if it is right', (value) => {
		expect(getErrors({ ...values, [field]: String(value) })).toEqual({
			[field]: `Valor fora da faixa de ${min} a ${max}. Se estiver certo, procure atendimento agora.`,
		});
	});

	test.each(['abc', '1e2', '0x64', '-90', '90,5', '1.000', '9 0'])(
		'refuses "%s" as not a whole number',
		(text) => {
			expect(getErrors({ ...values, [field]: text })).toEqual({
				[field]: expect.stringContaining('número inteiro'),
			});
		},
	);
});

test.each([' 110 ', '0110', '110,0', '110.'])('reads "%s" as 110', (glucoseMgDl) => {
	expect(parseForm({ ...GLUCOSE, glucoseMgDl }).data.glucoseMgDl).toBe(110);
});

test('stores a blank pulse and blank notes as null, and no field of the other kind', () => {
	expect(parseForm({ ...GLUCOSE, ...PRESSURE, notes: '  ' }).data).toEqual({
		kind: 'bp',
		systolic: 200,
		diastolic: 50,
		pulse: null,
		notes: null,
		source: 'manual',
		measuredAt: openedAt,
	});
});

test.each([
	['bp', ['diastolic', 'systolic']],
	['glucose', ['context', 'glucoseMgDl']],
])('an empty %s form names each required field', (kind, fields) => {
	expect(Object.keys(getErrors({ kind })).sort()).toEqual(fields);
});

test('refuses a diastolic value that is not below the systolic', () => {
	expect(getErrors({ kind: 'bp', systolic: '90', diastolic: '90' })).toEqual({
		diastolic: 'A diastólica deve ser menor que a sistólica.',
	});
});

test('asks for the full number, not for help, after 13 and 8', () => {
	expect(getErrors({ kind: 'bp', systolic: '13', diastolic: '8' })).toEqual({
		systolic: 'Digite o número completo, como 130.',
		diastolic: 'Digite o número completo, como 80.',
	});
});

test.each([
	['date', '2027-01-08'],
	['time', '10:01'],
])('refuses the future %s %s', (field, value) => {
	expect(getErrors({ ...GLUCOSE, [field]: value })).toEqual({
		[field]: expect.stringContaining('futuro'),
	});
});

test('uses a chosen date and time', () => {
	const { data } = parseForm({ ...GLUCOSE, date: '2027-01-06', time: '23:30' });
	expect(data.measuredAt).toBe(toInstant('2027-01-06 23:30'));
});

test('refuses notes that the server would reject as too long', () => {
	expect(getErrors({ ...GLUCOSE, notes: 'a'.repeat(1001) })).toHaveProperty('notes');
});

describe('suggestPressure', () => {
	test.each([
		['13', '8', 130, 80],
		['12,5', '8.5', 125, 85],
		['13', '85', 130, 85],
	])('expands %s and %s to %i/%i', (systolicText, diastolicText, systolic, diastolic) => {
		expect(suggestPressure(systolicText, diastolicText)).toEqual({ systolic, diastolic });
	});

	test.each([
		['130', '80'],
		['13', ''],
		['8', '13'],
		['27', '15'],
	])('offers nothing for "%s" and "%s"', (systolicText, diastolicText) => {
		expect(suggestPressure(systolicText, diastolicText)).toBeNull();
	});
});
