import { HOUR_MS } from '@/constants/time';
import { isMedicationFinished } from '@/lib/schedule';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const FIRST_DOSE_AT = Date.parse('2027-01-07T14:00-03:00');
const AMOXICILLIN = {
	name: 'Amoxicilina',
	times: ['06:00', '14:00', '22:00'],
	firstDoseAt: FIRST_DOSE_AT,
	totalDoseCount: 21,
};
const ONE_HOUR_LATER = { times: ['07:00', '15:00', '23:00'], firstDoseAt: FIRST_DOSE_AT + HOUR_MS };

let phone;

beforeEach(() => {
	phone = createOfflinePhone('2027-01-07 05:00');
});

async function listDosesAfterCourse() {
	await phone.doses.reconcileDoses();
	phone.clock.setTime('2027-03-01 12:00');
	await phone.doses.reconcileDoses();
	return phone.listDoses();
}

test('every 8 hours for 7 days from 14:00 is exactly 21 doses', async () => {
	await phone.addMedication(AMOXICILLIN);
	const doses = await listDosesAfterCourse();

	expect(doses).toHaveLength(21);
	expect([doses[0].dateTime, doses[20].dateTime]).toEqual(['2027-01-07 14:00', '2027-01-14 06:00']);
});

test('a course has one reminder per dose and no notice to open the app', async () => {
	await phone.addMedication(AMOXICILLIN);

	expect(await phone.planNotifications('dose')).toHaveLength(21);
	expect(await phone.planNotifications('openApp')).toEqual([]);
});

test('a course that is saved just after its first dose keeps that dose', async () => {
	phone.clock.setTime('2027-01-07 14:05');
	await phone.addMedication(AMOXICILLIN);

	expect(await listDosesAfterCourse()).toHaveLength(21);
});

test('a course that is saved a day late ends on time and has no missed dose', async () => {
	phone.clock.setTime('2027-01-08 12:00');
	await phone.addMedication(AMOXICILLIN);
	const doses = await phone.listDoses();

	expect([doses[0].dateTime, doses.at(-1).dateTime]).toEqual([
		'2027-01-08 14:00',
		'2027-01-14 06:00',
	]);
});

test.each([
	['2027-01-14 05:59', false],
	['2027-01-14 06:00', true],
])('at %s, isMedicationFinished is %s', async (dateTime, expected) => {
	const medication = await phone.addMedication(AMOXICILLIN);
	phone.clock.setTime(dateTime);

	expect(isMedicationFinished(medication, phone.clock.getNow())).toBe(expected);
});

test('a course that has not started moves with its first dose', async () => {
	const { id } = await phone.addMedication(AMOXICILLIN);
	await phone.medications.updateMedication(id, { firstDoseAt: FIRST_DOSE_AT + 8 * HOUR_MS });
	const doses = await listDosesAfterCourse();

	expect(doses).toHaveLength(21);
	expect(doses[0].dateTime).toBe('2027-01-07 22:00');
});

describe('on the third day', () => {
	let id;

	beforeEach(async () => {
		({ id } = await phone.addMedication(AMOXICILLIN));
		phone.clock.setTime('2027-01-09 14:30');
	});

	test.each([false, true])(
		'new times keep 21 doses (startsTomorrow: %s)',
		async (startsTomorrow) => {
			await phone.medications.updateMedication(id, ONE_HOUR_LATER, { startsTomorrow });

			expect(await listDosesAfterCourse()).toHaveLength(21);
		},
	);

	test('a dose that was taken early counts after a change of times', async () => {
		await phone.takeDose('2027-01-09 22:00');
		await phone.medications.updateMedication(id, ONE_HOUR_LATER);

		expect(await listDosesAfterCourse()).toHaveLength(21);
	});

	test.each([
		[30, 30],
		[15, 15],
		[3, 7],
	])('a new total of %i gives %i doses', async (totalDoseCount, expectedCount) => {
		await phone.medications.updateMedication(id, { totalDoseCount });

		expect(await listDosesAfterCourse()).toHaveLength(expectedCount);
	});

	test('a dose that is undone after a change of times is replaced at the end', async () => {
		const dose = await phone.takeDose('2027-01-09 22:00');
		await phone.medications.updateMedication(id, ONE_HOUR_LATER);
		await phone.doses.undoDose(dose.id);

		expect(await listDosesAfterCourse()).toHaveLength(21);
	});

	test('a pause postpones the remaining doses', async () => {
		await phone.medications.pauseMedication(id);
		phone.clock.setTime('2027-01-20 12:00');
		await phone.medications.resumeMedication(id);

		expect(await listDosesAfterCourse()).toHaveLength(21);
	});

	test('a resume after travel to the east, while a change waits, keeps 21 doses', async () => {
		await phone.medications.pauseMedication(id);
		await phone.medications.updateMedication(id, ONE_HOUR_LATER, { startsTomorrow: true });
		phone.clock.setTimeZone('Asia/Tokyo');
		await phone.medications.resumeMedication(id);

		expect(await listDosesAfterCourse()).toHaveLength(21);
	});

	test('a paused course is not finished after its original end', async () => {
		const medication = await phone.medications.pauseMedication(id);
		phone.clock.setTime('2027-01-20 12:00');

		expect(isMedicationFinished(medication, phone.clock.getNow())).toBe(false);
	});

	test.each(['America/Manaus', 'Europe/Berlin', 'Asia/Tokyo', 'Pacific/Honolulu'])(
		'travel to %s keeps 21 doses',
		async (timeZone) => {
			phone.clock.setTimeZone(timeZone);

			expect(await listDosesAfterCourse()).toHaveLength(21);
		},
	);
});
