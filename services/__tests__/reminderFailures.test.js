// Failures that users of similar apps report.
import { calculateAdherence, getDoseStatus } from '@/lib/adherence';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const getDateTimes = (items) => items.map(({ dateTime }) => dateTime);
const getDistinctTimes = (items) => [...new Set(items.map(({ dateTime }) => dateTime.slice(11)))];

let phone;

beforeEach(() => {
	phone = createOfflinePhone('2027-01-07 07:00');
});

async function getFutureState() {
	const doses = await phone.listDoses();
	return { doses: getDateTimes(doses), notifications: await phone.planNotifications() };
}

async function fireFirstReminder() {
	const [{ dateTime }] = await phone.planNotifications();
	return phone.fireUntil(dateTime)[0];
}

test('after 16:00 is edited to 17:50, only 17:50 fires', async () => {
	const { id } = await phone.addMedication({ times: ['16:00'] });
	await phone.planNotifications();
	await phone.medications.updateMedication(id, { times: ['17:50'] });

	expect(getDistinctTimes(await phone.planNotifications('dose'))).toEqual(['17:50']);
});

test('after a pause and a resume, every future dose and reminder returns', async () => {
	const { id } = await phone.addMedication();
	const expectedState = await getFutureState();
	await phone.medications.pauseMedication(id);
	await phone.planNotifications();
	await phone.medications.resumeMedication(id);

	expect(await getFutureState()).toEqual(expectedState);
});

test('after 16:00 is edited to 17:50 and back, every future dose and reminder returns', async () => {
	const { id } = await phone.addMedication({ times: ['16:00'] });
	const expectedState = await getFutureState();
	await phone.medications.updateMedication(id, { times: ['17:50'] });
	await phone.planNotifications();
	await phone.medications.updateMedication(id, { times: ['16:00'] });

	expect(await getFutureState()).toEqual(expectedState);
});

test('a rename leaves a taken dose taken, with no new reminder', async () => {
	const { id } = await phone.addMedication({ times: ['08:00'] });
	await phone.takeDose('2027-01-07 08:00');
	await phone.medications.updateMedication(id, { name: 'Aradois' });

	expect(await phone.listDoses('2027-01-07')).toMatchObject([{ status: 'taken' }]);
	expect((await phone.planNotifications())[0].dateTime).toBe('2027-01-08 08:00');
});

test('there is no dose or reminder before a start date next week', async () => {
	await phone.addMedication({ startDate: '2027-01-14' });

	expect((await phone.listDoses())[0].dateTime).toBe('2027-01-14 08:00');
	expect((await phone.planNotifications())[0].dateTime).toBe('2027-01-14 08:00');
});

test('a medication saved at 14:00 has only its 20:00 dose that day', async () => {
	phone.clock.setTime('2027-01-07 14:00');
	await phone.addMedication();

	expect(await phone.listDoseTimes('2027-01-07')).toEqual(['20:00']);
	expect(calculateAdherence(await phone.listDoses(), phone.clock.getNow()).missedCount).toBe(0);
});

test('confirming the 23:00 dose at 00:20 leaves the next dose untouched', async () => {
	await phone.addMedication({ times: ['23:00'] });
	const reminder = await fireFirstReminder();
	phone.fireUntil('2027-01-08 00:20');
	await phone.sendAction(reminder, 'taken');

	expect((await phone.findDose('2027-01-07 23:00')).status).toBe('taken');
	expect((await phone.findDose('2027-01-08 23:00')).status).toBe('pending');
});

test('a snooze lists only the dose that was not taken', async () => {
	await phone.addMedication();
	await phone.addMedication({ name: 'Metformina', strength: '850 mg' });
	const reminder = await fireFirstReminder();
	await phone.takeDose('2027-01-07 08:00');
	await phone.sendAction(reminder, 'snooze');

	expect(phone.fireUntil('2027-01-07 08:10')).toMatchObject([
		{ body: 'Metformina 850 mg: 1 comprimido' },
	]);
});

test('a snooze fires once after the process is terminated', async () => {
	await phone.addMedication();
	await phone.sendAction(await fireFirstReminder(), 'snooze');
	await phone.restartProcess().planNotifications();

	expect(phone.fireUntil('2027-01-07 08:29')).toHaveLength(1);
});

test.each(['08:05', '08:15'])('a snooze that is delivered again at %s fires once', async (time) => {
	await phone.addMedication();
	const reminder = await fireFirstReminder();
	await phone.sendAction(reminder, 'snooze');
	const fired = phone.fireUntil(`2027-01-07 ${time}`);
	await phone.restartProcess().sendAction(reminder, 'snooze');
	fired.push(...phone.fireUntil('2027-01-07 08:29'));

	expect(fired.map(({ fireAt }) => phone.formatInstant(fireAt))).toEqual(['2027-01-07 08:10']);
});

test.each([
	['start', '2027-03-13', ['2027-03-13 02:30', '2027-03-14 03:30', '2027-03-15 02:30']],
	['end', '2027-11-06', ['2027-11-06 02:30', '2027-11-07 02:30', '2027-11-08 02:30']],
])('02:30 fires once a day across the %s of daylight saving', async (_, date, expectedTimes) => {
	phone.clock.setTimeZone('America/New_York');
	phone.clock.setTime(`${date} 00:00`);
	await phone.addMedication({ times: ['02:30'] });

	expect(getDateTimes(await phone.listDoses()).slice(0, 3)).toEqual(expectedTimes);
	expect(getDateTimes(await phone.planNotifications('dose')).slice(0, 3)).toEqual(expectedTimes);
});

test('02:30 fires once on a day on which it occurs twice', async () => {
	phone.clock.setTimeZone('Europe/Berlin');
	phone.clock.setTime('2027-10-30 12:00');
	await phone.addMedication({ times: ['02:30'] });
	await phone.planNotifications();

	expect(phone.fireUntil('2027-10-31 23:59').filter(({ kind }) => kind === 'dose')).toHaveLength(1);
});

test('after travel from São Paulo to Manaus, each day has one dose at local time', async () => {
	await phone.addMedication({ times: ['02:30'] });
	const expectedState = await getFutureState();
	phone.clock.setTimeZone('America/Manaus');
	const notifications = await phone.planNotifications();

	expect(getDateTimes(notifications)).toEqual(getDateTimes(expectedState.notifications));
	expect(getDateTimes(await phone.listDoses())).toEqual(expectedState.doses);
});

describe('with the app unopened for 20 days', () => {
	let fired;

	beforeEach(async () => {
		await phone.addMedication({ times: ['08:00', '12:00', '18:00', '22:00'] });
		await phone.planNotifications();
		fired = phone.fireUntil('2027-01-27 07:00');
	});

	test('the last notification asks to open the app', () => {
		expect(fired.at(-1)).toMatchObject({ kind: 'openApp', title: 'Abra o Dozelo agora' });
	});

	test('the history has no gap', async () => {
		await phone.planNotifications();
		const doses = await phone.listDoses();

		const missedDoses = doses.filter(
			(dose) => getDoseStatus(dose, phone.clock.getNow()) === 'missed',
		);
		expect(missedDoses).toHaveLength(20 * 4);
	});
});

test('Taken on a notification 10 days after the last open records that dose', async () => {
	await phone.addMedication();
	await phone.planNotifications();
	const reminder = phone.fireUntil('2027-01-17 08:01').at(-1);
	await phone.restartProcess().sendAction(reminder, 'taken');

	const takenDoses = (await phone.listDoses()).filter(({ status }) => status === 'taken');
	expect(getDateTimes(takenDoses)).toEqual(['2027-01-17 08:00']);
});
