import { listCurrentDoses } from '@/db/doses';
import { getMedication, listMedications } from '@/db/medications';
import { getNextDose } from '@/lib/schedule';
import { createOfflinePhone, LOSARTAN } from '@/test/helpers/offlinePhone';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

let phone;
let medication;

beforeEach(async () => {
	phone = createOfflinePhone(`${TODAY} 07:00`);
	medication = await phone.addMedication({ times: ['08:00', '20:00'] });
	phone.clock.setTime(`${TODAY} 12:00`);
});

const updateMedication = (values, options) =>
	phone.medications.updateMedication(medication.id, values, options);
const pauseMedication = () => phone.medications.pauseMedication(medication.id);
const resumeMedication = () => phone.medications.resumeMedication(medication.id);

test('a new medication has doses for today and 7 more days', async () => {
	expect(await phone.listDoses()).toHaveLength(16);
});

test('medications are listed by name, ignoring case and accents', async () => {
	await phone.addMedication({ name: 'metformina' });
	await phone.addMedication({ name: 'Ácido fólico' });

	const names = (await phone.database.read(listMedications)).map(({ name }) => name);
	expect(names).toEqual(['Ácido fólico', 'Losartana', 'metformina']);
});

test('saving the same schedule in another order is not a schedule change', async () => {
	const row = await updateMedication({ ...LOSARTAN, times: ['20:00', '08:00'], notes: 'Em jejum' });

	expect(row.scheduleUpdatedAt).toBe(medication.scheduleUpdatedAt);
});

test('a schedule change advances scheduleUpdatedAt when the clock is behind', async () => {
	phone.clock.setTime('2027-01-06 12:00');

	expect((await pauseMedication()).scheduleUpdatedAt).toBe(medication.scheduleUpdatedAt + 1);
});

test('a new amount applies only to future doses', async () => {
	await updateMedication({ doseAmount: 2 });

	expect(await phone.listDoses(TODAY)).toMatchObject([{ doseAmount: 1 }, { doseAmount: 2 }]);
});

test('a change after a long absence leaves that absence on the old schedule', async () => {
	phone.clock.setTime('2027-01-27 12:00');
	await updateMedication({ times: ['09:00'] });

	expect(await phone.listDoseTimes('2027-01-20')).toEqual(['08:00', '20:00']);
});

test('a resume after 20 days invents no missed dose', async () => {
	await pauseMedication();
	phone.clock.setTime('2027-01-27 12:00');
	await resumeMedication();

	const dateTimes = (await phone.listDoses()).map(({ dateTime }) => dateTime);
	expect(dateTimes.slice(0, 2)).toEqual([`${TODAY} 08:00`, '2027-01-27 20:00']);
});

test('a change to as-needed cancels the future doses', async () => {
	await updateMedication({ isAsNeeded: true, times: [] });

	expect(await phone.listDoseTimes()).toEqual(['08:00']);
});

describe('a deleted medication', () => {
	beforeEach(() => phone.medications.deleteMedication(medication.id));

	test('keeps only its past doses', async () => {
		expect(await phone.listDoseTimes()).toEqual(['08:00']);
	});

	test('cannot be read', async () => {
		expect(await phone.database.read((db) => getMedication(db, medication.id))).toBeNull();
	});

	test('cannot be edited', async () => {
		await expect(updateMedication({ name: 'Aradois' })).rejects.toMatchObject({
			code: 'not-found',
		});
	});
});

describe('while a change to 09:00 and 21:00 waits for tomorrow', () => {
	beforeEach(async () => {
		const values = { times: ['09:00', '21:00'], strength: '100 mg', doseAmount: 0.5 };
		medication = await updateMedication(values, { startsTomorrow: true });
	});

	test('today keeps the old times, strength and amount', async () => {
		expect(await phone.listDoseTimes(TODAY)).toEqual(['08:00', '20:00']);
		expect(await phone.findDose(`${TODAY} 20:00`)).toMatchObject({
			strength: '50 mg',
			doseAmount: 1,
		});
	});

	test('tomorrow has the new times', async () => {
		expect(await phone.listDoseTimes(TOMORROW)).toEqual(['09:00', '21:00']);
	});

	test("the next dose is today's", async () => {
		const now = phone.clock.getNow();
		const storedDoses = await phone.database.read((db) => listCurrentDoses(db, now));

		const { scheduledAt } = getNextDose(medication, now, storedDoses);
		expect(phone.formatInstant(scheduledAt)).toBe(`${TODAY} 20:00`);
	});

	test("a rename reaches today's reminder and does not move it", async () => {
		await updateMedication({ name: 'Aradois' });

		expect((await phone.planNotifications())[0]).toMatchObject({
			dateTime: `${TODAY} 20:00`,
			body: 'Aradois 50 mg: 1 comprimido',
		});
	});

	test('another change for tomorrow replaces it and leaves today', async () => {
		await updateMedication({ times: ['10:00'] }, { startsTomorrow: true });

		expect(await phone.listDoseTimes(TODAY)).toEqual(['08:00', '20:00']);
		expect(await phone.listDoseTimes(TOMORROW)).toEqual(['10:00']);
	});

	test('a change for today replaces the rest of today', async () => {
		await updateMedication({ times: ['10:00', '22:00'] });

		expect(await phone.listDoseTimes(TODAY)).toEqual(['08:00', '22:00']);
	});

	test("a pause also cancels today's remaining dose", async () => {
		await pauseMedication();

		expect(await phone.listDoseTimes()).toEqual(['08:00']);
	});

	test("a pause and a resume restore today's old dose, not the new one", async () => {
		await pauseMedication();
		await resumeMedication();

		expect(await phone.listDoseTimes(TODAY)).toEqual(['08:00', '20:00']);
		expect(await phone.listDoseTimes(TOMORROW)).toEqual(['09:00', '21:00']);
	});
});

describe('in another time zone', () => {
	test('a dose that would move into the past keeps its instant', async () => {
		const { id, scheduledAt } = await phone.findDose(`${TODAY} 20:00`);
		phone.clock.setTime(`${TODAY} 19:30`);
		phone.clock.setTimeZone('America/Noronha');

		const [reminder] = await phone.planNotifications();
		expect(reminder).toMatchObject({ fireAt: scheduledAt, data: { doseIds: [id] } });
	});

	test('a dose whose time has passed is not reminded again', async () => {
		phone.clock.setTime(`${TODAY} 20:40`);
		phone.clock.setTimeZone('America/Manaus');

		expect((await phone.planNotifications())[0].dateTime).toBe(`${TOMORROW} 08:00`);
	});

	test('a time just before the schedule began does not become a missed dose', async () => {
		await updateMedication({ times: ['11:30'] });
		phone.clock.setTimeZone('America/Manaus');
		phone.clock.setTime(`${TODAY} 20:00`);
		await phone.doses.reconcileDoses();

		expect(await phone.findDose(`${TODAY} 11:30`)).toBeNull();
	});

	test('a change that starts tomorrow adds no dose tonight', async () => {
		await updateMedication({ times: ['23:30'] }, { startsTomorrow: true });
		phone.clock.setTimeZone('America/Manaus');
		await phone.doses.reconcileDoses();

		expect(await phone.findDose(`${TODAY} 23:30`)).toBeNull();
	});

	test('a resume restores a dose whose instant in the old zone has passed', async () => {
		await pauseMedication();
		phone.clock.setTimeZone('America/Manaus');
		phone.clock.setTime(`${TOMORROW} 07:30`);
		await resumeMedication();

		expect(await phone.listDoseTimes(TOMORROW)).toEqual(['08:00', '20:00']);
	});
});
