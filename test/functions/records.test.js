import { DAY_MS, HOUR_MS } from '@/constants/time';
import { firestore } from '@/functions/src/firebase';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import {
	buildAppointment,
	buildBloodPressure,
	buildDose,
	buildMedication,
} from '@/test/helpers/serverDocuments';

import { createLinkedPatient, getDateAgo } from './patients';

const EPOCH = new Date(0).toISOString();

let pharmacy;
let patient;

beforeAll(async () => {
	pharmacy = await createPharmacySystem();
});

beforeEach(async () => {
	patient = await createLinkedPatient(pharmacy);
});

afterAll(() => firestore.terminate());

const listRecords = (routeName, parameters) =>
	pharmacy.listRecords(patient.linkId, routeName, parameters);

async function listIds(routeName, parameters) {
	return (await listRecords(routeName, parameters)).map(({ id }) => id);
}

describe.each([
	['medications', 'medications', buildMedication, 'updatedAt'],
	['doses', 'doseEvents', buildDose, 'scheduledAt'],
	['measurements', 'measurements', buildBloodPressure, 'measuredAt'],
	['appointments', 'appointments', buildAppointment, 'startsAt'],
])('%s', (routeName, collectionName, buildRecord, timeField) => {
	const storeRecords = (...overrides) =>
		patient.storeRecords(collectionName, overrides.map(buildRecord));

	test.each([{}, { syncedAfter: EPOCH }])(
		'pages records with equal times once each (%j)',
		async (parameters) => {
			const ids = ['a', 'b', 'c', 'd', 'e'];
			await storeRecords(...ids.map((id) => ({ id })));

			expect((await listIds(routeName, { ...parameters, limit: 2 })).sort()).toEqual(ids);
		},
	);

	test('lists from "from" until before "to", newest first', async () => {
		const dates = [4, 3, 2, 1].map((dayCount) => getDateAgo(dayCount * DAY_MS));
		await storeRecords(...dates.map((date, index) => ({ id: `day${index}`, [timeField]: date })));

		const ids = await listIds(routeName, {
			from: dates[1].toISOString(),
			to: dates[3].toISOString(),
		});

		expect(ids).toEqual(['day2', 'day1']);
	});

	test('omits a deleted record', async () => {
		await storeRecords({ id: 'a' }, { id: 'b', deletedAt: new Date() });

		expect(await listIds(routeName, { limit: 1 })).toEqual(['a']);
	});

	test('returns a deletion as its id and deletedAt only', async () => {
		const deletedAt = new Date();
		await storeRecords({ id: 'a', deletedAt });

		expect(await listRecords(routeName, { syncedAfter: EPOCH })).toEqual([
			{ id: 'a', deletedAt: deletedAt.toISOString() },
		]);
	});
});

test('syncedAfter returns only what reached the server later, whenever it was measured', async () => {
	await patient.storeRecords(
		'measurements',
		['early', 'late'].map((id) => buildBloodPressure({ id })),
	);
	await patient.reference
		.collection('measurements')
		.doc('early')
		.update({ syncedAt: getDateAgo(DAY_MS) });

	const ids = await listIds('measurements', { syncedAfter: getDateAgo(HOUR_MS).toISOString() });

	expect(ids).toEqual(['late']);
});

test('derives the class and the alert from the values instead of the stored class', async () => {
	await patient.storeRecords('measurements', [
		buildBloodPressure({ systolic: 185, diastolic: 100, class: 'normal' }),
	]);

	expect(await listRecords('measurements')).toMatchObject([{ class: 'crisis', alert: 'bpCrisis' }]);
});

test('reports an unrecorded dose as missed only if it was missed at the last sync', async () => {
	await patient.reference.update({ lastSyncAt: getDateAgo(5 * HOUR_MS) });
	await patient.storeRecords(
		'doseEvents',
		[1, 3, 6, 8].map((hourCount) => buildDose({ scheduledAt: getDateAgo(hourCount * HOUR_MS) })),
	);

	const doses = await listRecords('doses');

	expect(doses.map(({ status }) => status)).toEqual(['pending', 'unknown', 'unknown', 'missed']);
});

test.each([
	['as needed', { isAsNeeded: true, times: [] }],
	['with an amount per time', { times: ['07:00', '22:00'], amountByTime: { '22:00': 10 } }],
	['every other day', { intervalDays: 2, doseAmount: 0.5 }],
	['as a course', { totalDoseCount: 21 }],
	['with a stock', { stockAmount: 30 }],
])('returns a medication that is taken %s', async (_, fields) => {
	await patient.storeRecords('medications', [buildMedication(fields)]);

	expect(await listRecords('medications')).toMatchObject([fields]);
});

test.each([
	[{ endDate: '2026-01-12' }, true],
	[{ endDate: '2999-01-12' }, false],
	[{ courseEnd: '2026-01-12 06:00' }, true],
	[{ courseEnd: '2026-01-12 06:00', status: 'paused' }, false],
])('a medication with %j has isFinished %s', async (fields, isFinished) => {
	await patient.storeRecords('medications', [buildMedication(fields)]);

	expect(await listRecords('medications')).toMatchObject([{ isFinished }]);
});
