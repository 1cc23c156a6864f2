import { TZDate } from '@date-fns/tz';

import { DAY_MS } from '@/constants/time';
import { firestore } from '@/functions/src/firebase';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import {
	buildBloodPressure,
	buildDose,
	buildGlucose,
	buildMedication,
} from '@/test/helpers/serverDocuments';

import { createLinkedPatient, getDateAgo } from './patients';

const TIME_ZONE = 'America/Rio_Branco';

let pharmacy;
let patient;

beforeAll(async () => {
	pharmacy = await createPharmacySystem();
});

beforeEach(async () => {
	patient = await createLinkedPatient(pharmacy, { timeZone: TIME_ZONE });
});

afterAll(() => firestore.terminate());

function getYesterdayAt(hour) {
	return new Date(new TZDate(getDateAgo(DAY_MS), TIME_ZONE).setHours(hour));
}

test('lists each medication with its ingredients and its own adherence', async () => {
	const scheduledAt = getDateAgo(DAY_MS);
	await patient.storeRecords('medications', [
		buildMedication({ id: 'b', name: 'Diovan HCT', ingredient: 'hidroclorotiazida; valsartana' }),
		buildMedication({ id: 'a', name: 'Manipulado', ingredient: null }),
	]);
	await patient.storeRecords('doseEvents', [
		buildDose({ medicationId: 'b', scheduledAt, status: 'taken' }),
		buildDose({ medicationId: 'a', scheduledAt, status: 'skipped' }),
	]);

	expect((await pharmacy.getSummary(patient.linkId)).medications).toMatchObject([
		{
			name: 'Diovan HCT',
			ingredients: ['hidroclorotiazida', 'valsartana'],
			adherence: { percent: 100 },
		},
		{ name: 'Manipulado', ingredients: [], adherence: { percent: 0 } },
	]);
});

test('keeps the doses of a deleted medication in the overall adherence', async () => {
	await patient.storeRecords('medications', [buildMedication({ id: 'a', deletedAt: new Date() })]);
	await patient.storeRecords('doseEvents', [
		buildDose({ medicationId: 'a', scheduledAt: getDateAgo(DAY_MS) }),
	]);

	expect(await pharmacy.getSummary(patient.linkId)).toMatchObject({
		medications: [],
		adherence: { missedCount: 1 },
	});
});

test('names the unfinished medications that share an ingredient', async () => {
	await patient.storeRecords('medications', [
		buildMedication({ id: 'a', name: 'Aradois', ingredient: 'LOSARTANA POTÁSSICA' }),
		buildMedication({ id: 'b', name: 'Losartana', ingredient: null }),
		buildMedication({ id: 'c', name: 'Corus', ingredient: 'losartana', endDate: '2026-01-12' }),
	]);

	expect((await pharmacy.getSummary(patient.linkId)).sharedIngredients).toEqual([
		{
			ingredient: 'losartana',
			medications: [
				{ id: 'a', name: 'Aradois' },
				{ id: 'b', name: 'Losartana' },
			],
		},
	]);
});

test("computes the 30-day means by period of the patient's own day", async () => {
	await patient.storeRecords('measurements', [
		buildBloodPressure({ systolic: 120, measuredAt: getYesterdayAt(11) }),
		buildBloodPressure({ systolic: 140, measuredAt: getYesterdayAt(3) }),
		buildBloodPressure({ systolic: 250, measuredAt: getYesterdayAt(8), deletedAt: new Date() }),
		buildBloodPressure({ systolic: 250, measuredAt: getDateAgo(31 * DAY_MS) }),
	]);

	expect((await pharmacy.getSummary(patient.linkId)).bloodPressure).toMatchObject({
		systolic: { mean: 130, min: 120, max: 140 },
		morning: { systolic: { mean: 120 } },
		evening: { systolic: { mean: 140 } },
	});
});

test('computes the glucose means by context', async () => {
	const measuredAt = getDateAgo(DAY_MS);
	await patient.storeRecords('measurements', [
		buildGlucose({ glucoseMgDl: 100, measuredAt }),
		buildGlucose({ glucoseMgDl: 180, context: 'postMeal', measuredAt }),
	]);

	expect((await pharmacy.getSummary(patient.linkId)).glucose).toMatchObject({
		mean: 140,
		byContext: { fasting: { mean: 100 }, postMeal: { mean: 180 }, random: null },
	});
});
