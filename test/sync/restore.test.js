import { DAY_MS } from '@/constants/time';
import { listDosesBetween } from '@/db/doses';
import { getSharing } from '@/db/pharmacy';
import { firestore } from '@/functions/src/firebase';
import { calculateAdherence, getAdherenceWindowStart } from '@/lib/adherence';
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
import { linkPharmacy } from '@/test/helpers/sharing';

import { APPOINTMENT, getUserReference, insertReadings, matchRequest } from './fixtures';

const REPORT_REQUEST = { startDate: '2027-03-01', endDate: '2027-03-31', sections: ['doses'] };

let oldPhone;
let takenDoseId;

beforeEach(async () => {
	oldPhone = await createFirstPhone();
	const { id } = await oldPhone.medications.createMedication(LOSARTAN);
	await oldPhone.appointments.scheduleAppointment(APPOINTMENT);
	await insertReadings(oldPhone, 3);
	oldPhone.clock.setTime('2027-04-30 08:00');
	await oldPhone.doses.reconcileDoses();
	takenDoseId = `${id}_20270430_0800`;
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
	phone.pharmacy.start();
	const stalledRequest = withholdResponse(phone, isMatch);
	await phone.session.signIn(oldPhone.credentials);
	await stalledRequest;
	return phone;
}

const isRecentDosePage = ({ orderField }) => orderField === 'scheduledAt';
const isLastRecentPage = ({ orderField }) => orderField === 'startsAt';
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
	expect(phone.notifier.getScheduled()[0].fireAt).toBe(Date.parse('2027-04-30T20:00:00-03:00'));
});

test('the 30-day adherence is complete before the history', async () => {
	const phone = await startRestore(isDoseHistoryPage);

	const now = phone.clock.getNow();
	const doses = await phone.database.read((db) =>
		listDosesBetween(db, getAdherenceWindowStart(now), Number.MAX_SAFE_INTEGER),
	);
	expect(calculateAdherence(doses, now)).toMatchObject({ takenCount: 1, missedCount: 29 * 2 });
});

test('the pharmacy link is known before the app opens', async () => {
	const { linkId } = await linkPharmacy({ services: oldPhone, database: oldPhone.database });

	const phone = await startRestore(isLastRecentPage);

	expect(await phone.database.read(getSharing)).toMatchObject({
		link: { id: linkId },
		consent: { withdrawnAt: null },
	});
});

test.each([
	['report', ({ reports }) => reports.shareReport(REPORT_REQUEST)],
	['CSV export', ({ dataExport }) => dataExport.exportCsv('doseEvents')],
	['JSON export', ({ dataExport }) => dataExport.exportJson()],
])('a %s is refused until the history is complete', async (_, shareDocument) => {
	const phone = await startRestore(isDoseHistoryPage);

	await expect(shareDocument(phone)).rejects.toMatchObject({ code: 'restore-incomplete' });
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
	expect(adherence).toMatchObject({ takenCount: 1, missedCount: 120 * 2 - 1 });
});
