// The patient list uses count() and limit() queries and the summary uses lib/. They must agree.
import { DAY_MS, HOUR_MS } from '@/constants/time';
import { firestore } from '@/functions/src/firebase';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import { buildBloodPressure, buildDose, buildGlucose } from '@/test/helpers/serverDocuments';

import { createLinkedPatient, getDateAgo, getNoonTimeZone } from './patients';

let pharmacy;
let patient;

beforeEach(async () => {
	pharmacy = await createPharmacySystem();
	patient = await createLinkedPatient(pharmacy, { customerId: 'C-42' });
});

afterAll(() => firestore.terminate());

const buildPastDose = (ageMs, status, overrides) =>
	buildDose({ scheduledAt: getDateAgo(ageMs), status, ...overrides });

/** Stores `readings` as measured one hour apart, newest first. */
function storeRecentReadings(readings) {
	return patient.storeRecords(
		'measurements',
		readings.map((reading, index) => ({
			...reading,
			measuredAt: getDateAgo((index + 1) * HOUR_MS),
		})),
	);
}

describe.each([
	['patient list', async () => (await pharmacy.listLinks())[0]],
	['summary', () => pharmacy.getSummary(patient.linkId)],
])('%s', (_, fetchOverview) => {
	test('identifies the patient, and has no percentage without a due dose', async () => {
		expect(await fetchOverview()).toMatchObject({
			linkId: patient.linkId,
			customerId: 'C-42',
			displayName: 'Maria Aparecida',
			birthYear: 1954,
			lastSyncAt: expect.any(String),
			isSyncStale: false,
			adherence: { percent: null },
			latestBloodPressure: null,
			recentAlerts: [],
		});
	});

	test('counts taken, skipped and missed doses', async () => {
		await patient.storeRecords('doseEvents', [
			buildPastDose(HOUR_MS, 'taken'),
			buildPastDose(28 * DAY_MS, 'taken', { isAsNeeded: null }),
			buildPastDose(DAY_MS, 'skipped'),
			buildPastDose(3 * HOUR_MS, 'pending'),
		]);

		expect((await fetchOverview()).adherence).toMatchObject({
			percent: 50,
			takenCount: 2,
			skippedCount: 1,
			missedCount: 1,
		});
	});

	test('counts a dose that was taken ahead of its time', async () => {
		await patient.reference.update({ timeZone: getNoonTimeZone() });
		const scheduledAt = new Date(Date.now() + HOUR_MS);
		await patient.storeRecords('doseEvents', [buildDose({ scheduledAt, status: 'taken' })]);

		expect((await fetchOverview()).adherence.takenCount).toBe(1);
	});

	test('does not count old, not yet due, deleted and as-needed doses', async () => {
		await patient.storeRecords('doseEvents', [
			buildPastDose(31 * DAY_MS, 'taken'),
			buildPastDose(HOUR_MS, 'pending'),
			buildPastDose(DAY_MS, 'pending', { deletedAt: new Date() }),
			buildPastDose(DAY_MS, 'taken', { isAsNeeded: true }),
			buildPastDose(DAY_MS, 'taken', { isAsNeeded: true, deletedAt: new Date() }),
		]);

		expect((await fetchOverview()).adherence).toMatchObject({
			takenCount: 0,
			skippedCount: 0,
			missedCount: 0,
		});
	});

	test('shows a patient who stopped syncing as neither adherent nor missing doses', async () => {
		await patient.reference.update({ lastSyncAt: getDateAgo(10 * DAY_MS) });
		await patient.storeRecords('doseEvents', [
			buildPastDose(11 * DAY_MS, 'taken'),
			buildPastDose(9 * DAY_MS, 'pending'),
		]);

		const { isSyncStale, adherence } = await fetchOverview();

		expect(isSyncStale).toBe(true);
		expect(adherence).toMatchObject({ percent: null, percentUntilLastSync: 100, missedCount: 0 });
		// It is 11 when midnight passes during the test.
		expect([10, 11]).toContain(adherence.unknownDayCount);
	});

	test('reports 30 unknown days for a patient whose profile never synced', async () => {
		await patient.reference.delete();

		expect(await fetchOverview()).toMatchObject({
			displayName: null,
			lastSyncAt: null,
			isSyncStale: true,
			adherence: { percent: null, unknownDayCount: 30 },
		});
	});

	test('uses the time zone of São Paulo instead of an unknown one', async () => {
		await patient.reference.update({ timeZone: 'America/Atlantida' });

		expect((await fetchOverview()).timeZone).toBe('America/Sao_Paulo');
	});

	test('shows the latest reading of each kind that is not deleted', async () => {
		await storeRecentReadings([
			buildBloodPressure({ systolic: 190, deletedAt: new Date() }),
			buildBloodPressure({ systolic: 150 }),
			buildBloodPressure({ systolic: 110 }),
			buildGlucose({ glucoseMgDl: 110 }),
		]);

		expect(await fetchOverview()).toMatchObject({
			latestBloodPressure: { systolic: 150, class: 'stage1' },
			latestGlucose: { glucoseMgDl: 110, class: 'altered' },
			recentAlerts: [],
		});
	});

	test('flags the readings at each alert boundary, newest first', async () => {
		await storeRecentReadings([
			buildBloodPressure({ systolic: 179, diastolic: 109 }),
			buildBloodPressure({ systolic: 90, diastolic: 60 }),
			buildGlucose({ glucoseMgDl: 70 }),
			buildGlucose({ glucoseMgDl: 299 }),
			buildBloodPressure({ systolic: 180, diastolic: 80 }),
			buildGlucose({ glucoseMgDl: 69 }),
			buildBloodPressure({ systolic: 150, diastolic: 110 }),
			buildGlucose({ glucoseMgDl: 300 }),
			buildBloodPressure({ systolic: 89, diastolic: 60 }),
		]);

		const { recentAlerts } = await fetchOverview();

		expect(recentAlerts.map(({ alert }) => alert)).toEqual([
			'bpCrisis',
			'glucoseLow',
			'bpCrisis',
			'glucoseVeryHigh',
			'bpLow',
		]);
	});

	test('omits an alert from before the 30 days', async () => {
		const oldReading = buildGlucose({ glucoseMgDl: 50, measuredAt: getDateAgo(31 * DAY_MS) });
		await patient.storeRecords('measurements', [oldReading]);

		expect((await fetchOverview()).recentAlerts).toEqual([]);
	});
});

test('the patient list has at most three alerts of each kind', async () => {
	await storeRecentReadings(Array(10).fill(buildBloodPressure({ systolic: 200 })));

	const [{ recentAlerts }] = await pharmacy.listLinks();

	expect(recentAlerts).toHaveLength(3);
});

test('the patient list is paged, newest link first', async () => {
	const secondPatient = await createLinkedPatient(pharmacy);
	const thirdPatient = await createLinkedPatient(pharmacy);

	const links = await pharmacy.listLinks({ limit: 2 });

	expect(links.map(({ linkId }) => linkId)).toEqual(
		[thirdPatient, secondPatient, patient].map(({ linkId }) => linkId),
	);
});
