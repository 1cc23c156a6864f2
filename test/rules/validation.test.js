import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { MAX_LENGTH, MAX_TIMES_PER_DAY, RANGE } from '@/constants/limits';
import * as enums from '@/constants/records';
import * as documents from '@/test/helpers/serverDocuments';

import { createRulesEnvironment, isAllowed, uploadDocument } from './environment';

const userId = randomUUID();
const createPath = (collectionName) => `users/${userId}/${collectionName}/${randomUUID()}`;

const DOCUMENT_FACTORIES = {
	user: () => [`users/${userId}`, documents.buildUser(userId)],
	medication: () => [createPath('medications'), documents.buildMedication()],
	dose: () => [createPath('doseEvents'), documents.buildDose()],
	// The widest pair, so that either value can reach its limits.
	bloodPressure: () => [
		createPath('measurements'),
		documents.buildBloodPressure({ systolic: RANGE.systolic.max, diastolic: RANGE.diastolic.min }),
	],
	glucose: () => [createPath('measurements'), documents.buildGlucose()],
	appointment: () => [createPath('appointments'), documents.buildAppointment()],
};

let environment;
let firestore;

beforeAll(async () => {
	environment = await createRulesEnvironment();
	firestore = environment.connectAs(userId);
});

afterAll(() => environment.close());

function canWrite(documentType, overrides) {
	const [path, data] = DOCUMENT_FACTORIES[documentType]();
	return isAllowed(uploadDocument(firestore, path, { ...data, ...overrides }));
}

async function filterAcceptedValues(documentType, fieldName, values) {
	const results = await Promise.all(
		values.map((value) => canWrite(documentType, { [fieldName]: value })),
	);
	return values.filter((_, index) => results[index]);
}

const createTimes = (length) => Array.from({ length }, (_, index) => `${index + 10}:00`);

test.each([
	['user', 'displayName', MAX_LENGTH.displayName],
	['user', 'allergies', MAX_LENGTH.allergies],
	['medication', 'name', MAX_LENGTH.medicationName],
	['medication', 'ingredient', MAX_LENGTH.ingredient],
	['medication', 'strength', MAX_LENGTH.strength],
	['medication', 'notes', MAX_LENGTH.notes],
	['dose', 'medicationName', MAX_LENGTH.medicationName],
	['dose', 'strength', MAX_LENGTH.strength],
	['glucose', 'notes', MAX_LENGTH.notes],
	['appointment', 'title', MAX_LENGTH.appointmentTitle],
	['appointment', 'place', MAX_LENGTH.place],
	['appointment', 'notes', MAX_LENGTH.notes],
])("limits %s.%s to the app's %i characters", async (documentType, fieldName, maxLength) => {
	const longestTexts = ['ã'.repeat(maxLength), '💊'.repeat(maxLength / 2)];
	const values = [...longestTexts, 'a'.repeat(maxLength + 1), 5, ['a']];

	expect(await filterAcceptedValues(documentType, fieldName, values)).toEqual(longestTexts);
});

test.each([
	['user', 'birthYear'],
	['medication', 'doseAmount'],
	['medication', 'intervalDays'],
	['medication', 'totalDoseCount'],
	['medication', 'stockAmount'],
	['dose', 'doseAmount'],
	['bloodPressure', 'systolic'],
	['bloodPressure', 'diastolic'],
	['bloodPressure', 'pulse'],
	['glucose', 'glucoseMgDl'],
])("limits %s.%s to the app's range", async (documentType, fieldName) => {
	const { min, max } = RANGE[fieldName];
	const values = [Math.ceil(min) - 1, min, max, max + 1, String(min), NaN];

	expect(await filterAcceptedValues(documentType, fieldName, values)).toEqual([min, max]);
});

test.each([
	['medication', 'doseUnit', enums.DOSE_UNITS],
	['medication', 'status', enums.MEDICATION_STATUSES],
	['dose', 'doseUnit', enums.DOSE_UNITS],
	['dose', 'status', enums.STORED_DOSE_STATUSES],
	['glucose', 'context', enums.GLUCOSE_CONTEXTS],
	['glucose', 'source', enums.MEASUREMENT_SOURCES],
	['glucose', 'class', ['low', 'normal', 'altered', 'high']],
	['bloodPressure', 'class', ['normal', 'preHypertension', 'stage1', 'stage2', 'crisis']],
	['appointment', 'type', enums.APPOINTMENT_TYPES],
	['appointment', 'status', enums.APPOINTMENT_STATUSES],
	['appointment', 'reminderOffsetMin', enums.REMINDER_OFFSETS_MIN],
])("limits %s.%s to the app's values", async (documentType, fieldName, enumValues) => {
	const values = [...enumValues, 'missed', 5];

	expect(await filterAcceptedValues(documentType, fieldName, values)).toEqual(enumValues);
});

test.each([
	['user', { role: 'pharmacy' }],
	['user', { plan: 'premium' }],
	['user', { deletionRequestedAt: new Date(0) }],
	['user', { authSubject: 'another-user' }],
	['user', { displayName: '' }],
	['user', { lastSyncAt: 1 }],
	['medication', { userId: 'another-user' }],
	['medication', { name: null }],
	['medication', { times: ['8:00'] }],
	['medication', { times: ['24:00'] }],
	['medication', { times: ['08:00,09:00'] }],
	['medication', { times: [800] }],
	['medication', { times: createTimes(MAX_TIMES_PER_DAY + 1) }],
	['medication', { weekdays: [7] }],
	['medication', { weekdays: 'none' }],
	['medication', { startDate: '05/01/2026' }],
	['medication', { endDate: '2026-13-01' }],
	['medication', { courseEnd: '2026-01-12' }],
	['medication', { amountByTime: { '08:00': 0 } }],
	['medication', { amountByTime: { '08:00': '1' } }],
	['medication', { amountByTime: { morning: 1 } }],
	['medication', { intervalDays: 2.5 }],
	['dose', { scheduledAt: 1 }],
	['dose', { deletedAt: true }],
	['dose', { isAsNeeded: 1 }],
	['dose', { medicationId: 'a/b' }],
	['bloodPressure', { systolic: 90, diastolic: 90 }],
	['bloodPressure', { systolic: 120.5 }],
	['bloodPressure', { glucoseMgDl: 100 }],
	['glucose', { context: null }],
	['glucose', { pulse: 70 }],
	['glucose', { kind: 'weight' }],
	['appointment', { startsAt: '2026-01-05' }],
])('rejects a %s with %j', async (documentType, overrides) => {
	expect(await canWrite(documentType, overrides)).toBe(false);
});

describe.each(Object.keys(DOCUMENT_FACTORIES))('%s', (documentType) => {
	test('rejects an unknown field', async () => {
		expect(await canWrite(documentType, { isPremium: true })).toBe(false);
	});

	test("rejects a syncedAt that is not the server's time", async () => {
		expect(await canWrite(documentType, { syncedAt: new Date(0) })).toBe(false);
	});

	test('accepts a document without its nullable and defaulted fields', async () => {
		const [path, { isAsNeeded, recordedAt, scheduleUpdatedAt, ...data }] =
			DOCUMENT_FACTORIES[documentType]();
		const entries = Object.entries(data).filter(([, value]) => value !== null);

		expect(await isAllowed(uploadDocument(firestore, path, Object.fromEntries(entries)))).toBe(
			true,
		);
	});
});

test('rejects a record id outside the allowed alphabet', async () => {
	const path = `users/${userId}/doseEvents/a:b`;

	expect(await isAllowed(uploadDocument(firestore, path, documents.buildDose()))).toBe(false);
});

test('evaluates 500 updates of the largest medication within the expression limit', async () => {
	const times = createTimes(MAX_TIMES_PER_DAY);
	const medication = documents.buildMedication({
		userId,
		times,
		amountByTime: Object.fromEntries(times.map((time) => [time, 0.5])),
		weekdays: [0, 1, 2, 3, 4, 5, 6],
		endDate: '2030-12-31',
		notes: 'Com água',
		intervalDays: 2,
		firstDoseAt: new Date(),
		totalDoseCount: 21,
		scheduleStart: '2026-01-05 09:00',
		courseStart: '2026-01-05 14:00',
		courseEnd: '2026-01-12 06:00',
		stockAmount: 30,
		stockCountedAt: new Date(),
		deletedAt: new Date(),
		syncedAt: serverTimestamp(),
	});
	const paths = Array.from({ length: 500 }, () => createPath('medications'));
	function commitBatch() {
		const batch = writeBatch(firestore);
		for (const path of paths) batch.set(doc(firestore, path), medication);
		return batch.commit();
	}
	await commitBatch();

	expect(await isAllowed(commitBatch())).toBe(true);
});
