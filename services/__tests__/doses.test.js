import { DAY_MS, HOUR_MS } from '@/constants/time';
import { discardGeneratedDoses, getLastTakenDose, rewindReconciliation } from '@/db/doses';
import { updateRecord } from '@/db/records';
import { doseEvents, medications } from '@/db/tables';
import { calculateAdherence } from '@/lib/adherence';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const MORNING = '2027-01-07 08:00';
const EVENING = '2027-01-07 20:00';

let phone;
let medication;
let dose;

beforeEach(async () => {
	phone = createOfflinePhone('2027-01-07 07:00');
	medication = await phone.addMedication();
	dose = await phone.findDose(MORNING);
	phone.clock.setTime('2027-01-07 08:05');
});

const getInstant = () => phone.clock.getNow().getTime();

describe('recording', () => {
	test('a taken dose stores when it was taken', async () => {
		await phone.doses.recordDoses([dose.id], 'taken');

		expect(await phone.findDose(MORNING)).toMatchObject({ status: 'taken', actedAt: getInstant() });
	});

	test('a missed dose is recorded late with its real time', async () => {
		const actedAt = getInstant();
		phone.clock.setTime('2027-01-09 12:00');
		await phone.doses.recordDoses([dose.id], 'taken', { actedAt });

		expect(await phone.findDose(MORNING)).toMatchObject({ actedAt, recordedAt: getInstant() });
	});

	test('a second action leaves a recorded dose as it is', async () => {
		await phone.doses.recordDoses([dose.id], 'taken');
		await phone.doses.recordDoses([dose.id], 'skipped');

		expect((await phone.findDose(MORNING)).status).toBe('taken');
	});

	test('an explicit actedAt corrects a recorded dose', async () => {
		await phone.doses.recordDoses([dose.id], 'taken');
		await phone.doses.recordDoses([dose.id], 'taken', { actedAt: dose.scheduledAt });

		expect((await phone.findDose(MORNING)).actedAt).toBe(dose.scheduledAt);
	});

	test('a future actedAt is refused', async () => {
		const result = phone.doses.recordDoses([dose.id], 'taken', { actedAt: getInstant() + HOUR_MS });

		await expect(result).rejects.toThrow('is in the future');
	});

	test('a derived status is refused', async () => {
		await expect(phone.doses.recordDoses([dose.id], 'missed')).rejects.toThrow('"missed"');
	});

	test('a dose that was taken counts although it had been cancelled', async () => {
		const { id } = await phone.findDose(EVENING);
		await phone.medications.pauseMedication(medication.id);
		await phone.doses.recordDoses([id], 'taken');
		await phone.doses.reconcileDoses();

		expect((await phone.findDose(EVENING)).status).toBe('taken');
	});

	test('the last taken dose is not a later skipped one', async () => {
		await phone.takeDose(MORNING);
		await phone.doses.recordDoses([(await phone.findDose(EVENING)).id], 'skipped');

		expect((await phone.database.read((db) => getLastTakenDose(db, medication.id))).id).toBe(
			dose.id,
		);
	});
});

describe('undo', () => {
	test('makes the dose pending, with a later recordedAt even when the clock is behind', async () => {
		const takenAt = getInstant();
		await phone.takeDose(MORNING);
		phone.clock.advanceTime(-HOUR_MS);
		await phone.doses.undoDose(dose.id);

		expect(await phone.findDose(MORNING)).toMatchObject({
			status: 'pending',
			actedAt: null,
			recordedAt: takenAt + 1,
		});
	});

	test('removes a dose that the schedule no longer has, also days later', async () => {
		const { id } = await phone.takeDose(EVENING);
		await phone.medications.updateMedication(medication.id, { times: ['08:00', '21:00'] });
		phone.clock.setTime('2027-01-12 12:00');
		await phone.doses.reconcileDoses();
		await phone.doses.undoDose(id);

		expect(await phone.listDoseTimes('2027-01-07')).toEqual(['08:00', '21:00']);
	});
});

describe('snooze', () => {
	test('leaves recordedAt unchanged', async () => {
		await phone.doses.snoozeDoses([dose.id]);

		expect((await phone.findDose(MORNING)).recordedAt).toBe(0);
	});

	test('ignores a dose that is more than a day old', async () => {
		phone.clock.setTime('2027-01-08 08:05');
		await phone.doses.snoozeDoses([dose.id]);

		expect((await phone.findDose(MORNING)).snoozedUntil).toBeNull();
	});

	test("counts from the dose's time when that is ahead", async () => {
		await phone.doses.snoozeDoses([(await phone.findDose(EVENING)).id]);

		const { snoozedUntil } = await phone.findDose(EVENING);
		expect(phone.formatInstant(snoozedUntil)).toBe('2027-01-07 20:10');
	});
});

test('the last taken dose follows the real times, not the scheduled ones', async () => {
	phone.clock.setTime(EVENING);
	await phone.takeDose(EVENING);
	phone.clock.setTime('2027-01-07 23:00');
	await phone.takeDose(MORNING);

	const lastDose = await phone.database.read((db) => getLastTakenDose(db, medication.id));
	expect(lastDose.id).toBe(dose.id);
});

describe('an as-needed dose', () => {
	let loggedDose;

	beforeEach(async () => {
		const { id } = await phone.addMedication({ name: 'Dipirona', isAsNeeded: true, times: [] });
		loggedDose = await phone.doses.logAsNeededDose(id);
	});

	test('is stored as taken now', () => {
		expect(loggedDose).toMatchObject({
			medicationName: 'Dipirona',
			status: 'taken',
			actedAt: getInstant(),
		});
	});

	test('moves to the day of its corrected time', async () => {
		await phone.doses.recordDoses([loggedDose.id], 'taken', { actedAt: getInstant() - DAY_MS });

		expect(await phone.listDoses('2027-01-06')).toMatchObject([{ id: loggedDose.id }]);
	});

	test('has no effect on adherence', async () => {
		expect(calculateAdherence(await phone.listDoses(), phone.clock.getNow()).percent).toBeNull();
	});

	test('is deleted by undo', async () => {
		await phone.doses.undoDose(loggedDose.id);

		expect(await phone.findDose('2027-01-07 08:05')).toBeNull();
	});
});

describe('reconciliation', () => {
	test('emits nothing when nothing changed', async () => {
		const listener = jest.fn();
		phone.events.on('recordsChanged', listener);
		await phone.doses.reconcileDoses();

		expect(listener).not.toHaveBeenCalled();
	});

	test('dates a generated dose by its schedule, not by the clock', async () => {
		phone.clock.setTime('2027-01-20 12:00');
		await phone.doses.reconcileDoses();

		expect((await phone.findDose('2027-01-20')).updatedAt).toBe(medication.scheduleUpdatedAt);
	});

	test('cancels past doses after a rewind to a pause that arrived late', async () => {
		const pause = {
			status: 'paused',
			scheduleEffectiveAt: getInstant(),
			scheduleUpdatedAt: getInstant(),
		};
		phone.clock.setTime('2027-01-20 12:00');
		await phone.doses.reconcileDoses();
		await phone.database.write(async (db) => {
			await updateRecord(db, medications, medication.id, pause, phone.clock.getNow());
			await rewindReconciliation(db, pause.scheduleEffectiveAt);
		});
		await phone.doses.reconcileDoses();

		expect(await phone.listDoses()).toMatchObject([{ dateTime: MORNING }]);
	});

	test('keeps the missed doses of a paused medication when the clock is reset', async () => {
		phone.clock.setTime('2027-01-09 12:00');
		await phone.medications.pauseMedication(medication.id);
		phone.clock.setTime('2020-01-01 00:00');
		await phone.doses.reconcileDoses();

		expect(await phone.listDoses()).toHaveLength(5);
	});

	test('discardGeneratedDoses keeps recorded and uploaded doses', async () => {
		await phone.takeDose(EVENING);
		await phone.database.write(async (db) => {
			await updateRecord(db, doseEvents, dose.id, { isOnServer: true }, phone.clock.getNow());
			await discardGeneratedDoses(db, medication.id);
		});

		expect(await phone.listDoses()).toMatchObject([{ dateTime: MORNING }, { dateTime: EVENING }]);
	});
});
