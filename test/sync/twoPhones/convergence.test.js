import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { listStockLevels } from '@/db/medications';
import { SYNCED_TABLES } from '@/db/syncTables';
import { firestore } from '@/functions/src/firebase';
import { groupBy } from '@/lib/iterables';
import { getDoseDateTime, isDosePending, isInSchedule } from '@/lib/schedule';
import { listRecords, stopAllPhones, syncPhones } from '@/test/helpers/phones';

import { fetchServerRecords } from '../fixtures';
import { createSimulation, FAULTS } from './simulation';
import { WRITES } from './writes';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 8);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const phoneIndex = fc.nat(1);
const writeFields = {
	writeName: fc.constantFrom(...Object.keys(WRITES)),
	// Mostly small, so that both phones edit the same records.
	index: fc.oneof(fc.nat(1), fc.nat(1), fc.nat(99)),
	value: fc.nat(9999),
};

function defineStep(weight, type, fields = {}) {
	return { weight, arbitrary: fc.record({ type: fc.constant(type), phoneIndex, ...fields }) };
}

const step = fc.oneof(
	defineStep(14, 'write', writeFields),
	defineStep(7, 'sync', {
		...writeFields,
		faultName: fc.constantFrom(...Object.keys(FAULTS)),
		direction: fc.constantFrom('pull', 'push', 'push'),
		requestIndex: fc.constantFrom(0, 0, 1, 2, 3),
	}),
	defineStep(4, 'advanceTime', {
		durationMs: fc.constantFrom(SECOND_MS, MINUTE_MS, 3 * HOUR_MS, DAY_MS, 10 * DAY_MS),
	}),
	defineStep(1, 'setOnline', { isOnline: fc.boolean() }),
	defineStep(1, 'deliverDelayedRequests'),
	defineStep(1, 'restart'),
);

const sequence = fc.record({
	clockOffsetMs: fc.constantFrom(0, DAY_MS, -DAY_MS),
	initialValue: writeFields.value,
	steps: fc.array(step, { maxLength: 60, size: 'max' }),
});

/** For each resource, the fields that a patient saves, by the timestamp that orders them. */
const SAVED_FIELDS = {
	users: { updatedAt: ['allergies'] },
	measurements: { updatedAt: ['systolic', 'notes', 'deletedAt'] },
	appointments: { updatedAt: ['title', 'notes', 'deletedAt'] },
	doseEvents: { recordedAt: ['status', 'actedAt'] },
	medications: {
		updatedAt: ['name', 'notes'],
		scheduleUpdatedAt: ['status', 'times', 'intervalDays', 'amountByTime', 'totalDoseCount'],
		stockCountedAt: ['stockAmount'],
	},
};

async function settleSimulation(simulation) {
	const { phones } = simulation;
	phones.forEach(({ network }) => network.setOnline(true));
	await syncPhones(...phones);
	for (const index of phones.keys()) await simulation.deliverDelayedRequests({ phoneIndex: index });
	await syncPhones(...phones, ...phones, ...phones);
}

function expectLatestSave(resource, savedRows, finalRecord) {
	if (resource === 'medications' && savedRows.some(({ deletedAt }) => deletedAt)) {
		expect(finalRecord.deletedAt).not.toBeNull();
		return;
	}
	for (const [versionField, fields] of Object.entries(SAVED_FIELDS[resource])) {
		const getValues = (record) => [record.id, ...fields.map((field) => record[field])];
		const latestVersion = Math.max(...savedRows.map((row) => row[versionField]));
		const latestRows = savedRows.filter((row) => (row[versionField] ?? 0) === latestVersion);
		expect(latestRows.map(getValues)).toContainEqual(getValues(finalRecord));
	}
	// A schedule change may cancel a dose whose action was undone.
	const canBeDeleted = finalRecord.status === 'pending' || savedRows.some((row) => row.deletedAt);
	if (!canBeDeleted) expect(finalRecord.deletedAt).toBeFalsy();
}

function expectNoLostSave(saves, serverRecords) {
	// A snooze leaves `recordedAt` at 0. It is a reminder setting, not a record.
	const recordSaves = saves.filter(({ row }) => row.recordedAt !== 0);
	for (const [id, group] of groupBy(recordSaves, ({ row }) => row.id)) {
		const [{ resource }] = group;
		const savedRows = group.map(({ row }) => row);
		const finalRecord = serverRecords[resource].find((record) => record.id === id);
		expect(finalRecord).toBeDefined();
		expectLatestSave(resource, savedRows, finalRecord);
	}
}

function expectNoUnscheduledDose({ medications, doseEvents }) {
	const unscheduledDoses = doseEvents.filter(isDosePending).filter((dose) => {
		const medication = medications.find(({ id }) => id === dose.medicationId);
		if (medication.deletedAt) return dose.scheduledAt >= medication.deletedAt;
		if (dose.scheduledAt < medication.scheduleEffectiveAt) return false;
		return medication.status === 'paused' || !isInSchedule(medication, getDoseDateTime(dose));
	});
	expect(unscheduledDoses).toEqual([]);
}

async function listRemainingAmounts({ database, clock }) {
	const levels = await database.read((db) => listStockLevels(db, clock.getNow()));
	return Object.fromEntries(levels.map((level) => [level.medication.id, level.remainingAmount]));
}

async function checkSequence({ clockOffsetMs, initialValue, steps }) {
	const simulation = await createSimulation(clockOffsetMs);
	const { phones, saves } = simulation;
	for (const writeName of ['createMedication', 'createReading', 'scheduleAppointment']) {
		await simulation.write({ phoneIndex: 0, writeName, value: initialValue });
	}
	await syncPhones(...phones);

	for (const currentStep of steps) await simulation[currentStep.type](currentStep);
	await settleSimulation(simulation);

	const serverRecords = {};
	for (const resource of Object.keys(SYNCED_TABLES)) {
		serverRecords[resource] = await fetchServerRecords(phones[0], resource);
		for (const phone of phones) {
			expect(await listRecords(phone, resource)).toEqual(serverRecords[resource]);
		}
	}
	expectNoLostSave(saves, serverRecords);
	expectNoUnscheduledDose(serverRecords);
	expect(await listRemainingAmounts(phones[0])).toEqual(await listRemainingAmounts(phones[1]));
	expect(phones.flatMap(({ crashReporter }) => crashReporter.errors)).toEqual([]);
}

afterAll(() => firestore.terminate());

test(
	'two phones and the server agree and lose no save, whatever the faults',
	async () => {
		const property = fc.asyncProperty(sequence, checkSequence).afterEach(stopAllPhones);
		// Shrinking would repeat a sequence hundreds of times on the emulators.
		await fc.assert(property, {
			seed: SEED,
			numRuns: SEQUENCE_COUNT,
			endOnFailure: true,
			unbiased: true,
		});
	},
	(SEQUENCE_COUNT + 1) * MINUTE_MS,
);
