import { DAY_MS } from '@/constants/time';
import { firestore } from '@/functions/src/firebase';
import { calculateAdherence } from '@/lib/adherence';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import {
	createFirstPhone,
	createPhone,
	createSecondPhone,
	findRow,
	listRecords,
	restartPhone,
	stopAllPhones,
	syncPhones,
	withholdResponse,
} from '@/test/helpers/phones';

import { APPOINTMENT, getUserReference, insertReadings, matchRequest } from './fixtures';

let oldPhone;
let takenDoseId;

beforeEach(async () => {
	oldPhone = await createFirstPhone();
	const { id } = await oldPhone.medications.createMedication(LOSARTAN);
	await oldPhone.appointments.scheduleAppointment(APPOINTMENT);
	await insertReadings(oldPhone, 3);
	oldPhone.clock.setTime('2027-03-31 08:00');
	await oldPhone.doses.reconcileDoses();
	takenDoseId = `${id}_20270331_0800`;
	await oldPhone.doses.recordDoses([takenDoseId], 'taken');
	await syncPhones(oldPhone);
	// The emulator stamps `lastSyncAt` with the real time, which differs from the fake clock's.
	await getUserReference(oldPhone).update({ lastSyncAt: new Date(oldPhone.clock.getNow()) });
});
afterEach(stopAllPhones);
afterAll(() => firestore.terminate());

/** Signs a new phone in, and stalls its restore at the first request that `isMatch` accepts. */
async function startRestore(isMatch) {
	const phone = await createPhone({ clock: oldPhone.clock });
	const stalledRequest = withholdResponse(phone, isMatch);
	await phone.session.signIn(oldPhone.credentials);
	await stalledRequest;
	return phone;
}

const isRecentDosePage = ({ orderField }) => orderField === 'scheduledAt';
const isDoseHistoryPage = (request) =>
	request.resource === 'doseEvents' && request.orderField === 'syncedAt';

async function expectWholeHistory(phone) {
	for (const resource of ['users', 'medications', 'doseEvents', 'measurements', 'appointments']) {
		expect(await listRecords(phone, resource)).toEqual(await listRecords(oldPhone, resource));
	}
	expect(phone.sync.getState().restore).toBeNull();
}

test('a new phone restores the whole history', async () => {
	await expectWholeHistory(await createSecondPhone(oldPhone));
});

test('a restore uploads no record', async () => {
	const { requests } = await createSecondPhone(oldPhone);

	expect(requests.filter(({ name }) => name === 'pushBatch')).toEqual([]);
});

test('no dose is generated before the recent ones have arrived', async () => {
	const phone = await startRestore(isRecentDosePage);
	await phone.reminders.refreshReminders();

	expect(phone.session.getState().status).toBe('restoring');
	expect(await listRecords(phone, 'doseEvents')).toEqual([]);
});

test("today's doses and the reminders are ready before the history", async () => {
	const phone = await startRestore(isDoseHistoryPage);
	await phone.reminders.refreshReminders();

	expect(phone.session.getState().status).toBe('ready');
	expect(await findRow(phone, 'doseEvents', takenDoseId)).toMatchObject({ status: 'taken' });
	expect(phone.notifier.getScheduled()[0].fireAt).toBe(Date.parse('2027-03-31T20:00:00-03:00'));
});

test('the history is not generated again while it downloads', async () => {
	const phone = await startRestore(isDoseHistoryPage);
	const recentDoses = await listRecords(phone, 'doseEvents');
	await phone.doses.reconcileDoses();

	expect(await listRecords(phone, 'doseEvents')).toEqual(recentDoses);
});

test('progress counts each restored record once', async () => {
	const phone = await startRestore(
		(request) => request.resource === 'appointments' && request.orderField === 'syncedAt',
	);

	const doseCount = (await listRecords(oldPhone, 'doseEvents')).length;
	expect(phone.sync.getState().restore).toEqual({ phase: 'history', recordCount: doseCount + 6 });
});

test.each([
	['profile', matchRequest('pullUser')],
	['recent records', isRecentDosePage],
	['history', isDoseHistoryPage],
])('a restore that is terminated while it pulls the %s resumes', async (_, isMatch) => {
	const phone = await restartPhone(await startRestore(isMatch));
	await syncPhones(phone);

	await expectWholeHistory(phone);
});

test('the days since the old phone last synced have no gap', async () => {
	oldPhone.clock.advanceTime(60 * DAY_MS);
	const phone = await createSecondPhone(oldPhone);

	const adherence = calculateAdherence(
		await listRecords(phone, 'doseEvents'),
		phone.clock.getNow(),
	);
	expect(adherence).toMatchObject({ takenCount: 1, missedCount: 90 * 2 - 1 });
});
