import { CONSENT_CATEGORIES } from '@/constants/consent';
import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { listStockLevels } from '@/db/medications';
import { firestore } from '@/functions/src/firebase';
import { calculateAdherence } from '@/lib/adherence';
import { createFakeClock } from '@/test/fakes/clock';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import {
	createFirstPhone,
	createSecondPhone,
	findRow,
	listRecords,
	START_TIME,
	stopAllPhones,
	syncPhones,
	withholdResponse,
} from '@/test/helpers/phones';

import { fetchServerRecords, matchRequest, READING } from './fixtures';

let phoneA;
let phoneB;
let clock;
let medicationId;
let morningDoseId;
let readingId;

beforeEach(async () => {
	phoneA = await createFirstPhone();
	clock = phoneA.clock;
	medicationId = (await phoneA.medications.createMedication({ ...LOSARTAN, stockAmount: 30 })).id;
	morningDoseId = `${medicationId}_20270301_0800`;
	readingId = (await phoneA.measurements.createMeasurement(READING)).id;
	await syncPhones(phoneA);
	phoneB = await createSecondPhone(phoneA);
	clock.advanceTime(MINUTE_MS);
});
afterEach(stopAllPhones);
afterAll(() => firestore.terminate());

async function expectOnBothPhones(resource, id, expectedValues) {
	expect(await findRow(phoneA, resource, id)).toMatchObject(expectedValues);
	expect(await findRow(phoneB, resource, id)).toMatchObject(expectedValues);
}

describe('a dose taken on phone A', () => {
	test('stays taken, also for the pharmacy, when offline phone B generates it', async () => {
		const pharmacy = await createPharmacySystem();
		await phoneA.pharmacy.acceptConsent(CONSENT_CATEGORIES);
		const { code } = await phoneA.api.callables.generateConnectionCode();
		const { linkId } = await pharmacy.redeemCode(code);
		const doseId = `${medicationId}_20270311_0800`;

		clock.setTime('2027-03-11 08:00');
		await phoneA.doses.reconcileDoses();
		await phoneA.doses.recordDoses([doseId], 'taken');
		clock.advanceTime(MINUTE_MS);
		await phoneB.doses.reconcileDoses();
		await syncPhones(phoneA, phoneB, phoneA);

		await expectOnBothPhones('doseEvents', doseId, { status: 'taken' });
		expect(await pharmacy.listRecords(linkId, 'doses')).toContainEqual(
			expect.objectContaining({ id: doseId, status: 'taken' }),
		);
	});

	describe.each([
		['A', () => syncPhones(phoneA, phoneB, phoneA)],
		['B', () => syncPhones(phoneB, phoneA, phoneB)],
	])('when phone %s syncs first', (_, syncBothPhones) => {
		test.each([
			['cancels', () => phoneB.medications.pauseMedication(medicationId)],
			['snoozes', () => phoneB.doses.snoozeDoses([morningDoseId])],
		])('stays taken when offline phone B later %s it', async (_, changeDose) => {
			await phoneA.doses.recordDoses([morningDoseId], 'taken');
			clock.advanceTime(MINUTE_MS);
			await changeDose();
			await syncBothPhones();

			await expectOnBothPhones('doseEvents', morningDoseId, { status: 'taken', deletedAt: null });
		});
	});
});

describe('a schedule that phone A changed', () => {
	const countMissed = (doses) => calculateAdherence(doses, clock.getNow()).missedCount;

	async function expectMissedCount(phone, expectedCount) {
		expect(countMissed(await listRecords(phone, 'doseEvents'))).toBe(expectedCount);
		expect(countMissed(await fetchServerRecords(phone, 'doseEvents'))).toBe(expectedCount);
	}

	test('stays paused, without missed doses, when stale phone B edits its note', async () => {
		await phoneA.medications.pauseMedication(medicationId);
		await syncPhones(phoneA);
		clock.advanceTime(DAY_MS);
		await phoneB.medications.updateMedication(medicationId, { notes: 'Com água' });
		clock.advanceTime(21 * DAY_MS);
		await phoneB.doses.reconcileDoses();
		await syncPhones(phoneB, phoneA);

		await expectOnBothPhones('medications', medicationId, { status: 'paused', notes: 'Com água' });
		await expectMissedCount(phoneB, 0);
	});

	test('has no missed doses in a pause that ended before stale phone B returns', async () => {
		await phoneA.medications.pauseMedication(medicationId);
		clock.advanceTime(MINUTE_MS);
		await phoneB.medications.updateMedication(medicationId, { name: 'Aradois' });
		clock.advanceTime(21 * DAY_MS);
		await phoneB.doses.reconcileDoses();
		await phoneA.medications.resumeMedication(medicationId);
		await syncPhones(phoneA, phoneB);

		await expectMissedCount(phoneB, 0);
	});

	test('cancels the doses that phone B uploaded before the pause reached the server', async () => {
		await phoneA.medications.pauseMedication(medicationId);
		clock.advanceTime(21 * DAY_MS);
		await phoneA.doses.reconcileDoses();
		await syncPhones(phoneB, phoneA);

		await expectMissedCount(phoneA, 0);
	});

	test('cancels the doses that phone B uploaded during a pause that began and ended offline', async () => {
		await phoneA.medications.pauseMedication(medicationId);
		clock.advanceTime(21 * DAY_MS);
		await phoneA.medications.resumeMedication(medicationId);
		await syncPhones(phoneB, phoneA, phoneB);

		await expectMissedCount(phoneB, 0);
	});

	test('counts one dose a day between two offline changes of its time', async () => {
		await phoneA.medications.updateMedication(medicationId, { times: ['12:00'] });
		clock.advanceTime(21 * DAY_MS);
		await phoneA.medications.updateMedication(medicationId, { times: ['13:00'] });
		await syncPhones(phoneB, phoneA, phoneB);

		await expectMissedCount(phoneB, 21);
	});

	test.each(['A', 'B'])(
		"has no missed doses in a pause that phone B's later change ends, when phone %s syncs first",
		async (firstPhoneName) => {
			await phoneA.medications.pauseMedication(medicationId);
			clock.advanceTime(21 * DAY_MS);
			await phoneB.medications.updateMedication(medicationId, { times: ['12:00'] });
			if (firstPhoneName === 'A') await syncPhones(phoneA);
			await syncPhones(phoneB, phoneA, phoneB);

			await expectMissedCount(phoneB, 0);
		},
	);

	test('keeps the doses that were missed before one that stale phone B recorded', async () => {
		await phoneA.medications.updateMedication(medicationId, { times: ['08:00'] });
		await syncPhones(phoneA);
		clock.setTime('2027-03-21 08:00');
		await phoneB.doses.reconcileDoses();
		await phoneB.doses.recordDoses([`${medicationId}_20270321_0800`], 'taken');
		await syncPhones(phoneB);

		await expectMissedCount(phoneB, 20);
	});

	test('stays deleted when stale phone B later changes its times', async () => {
		await phoneA.medications.deleteMedication(medicationId);
		const deletedAt = clock.getNow().getTime();
		clock.advanceTime(MINUTE_MS);
		await phoneB.medications.updateMedication(medicationId, { times: ['09:00'] });
		await syncPhones(phoneB, phoneA, phoneB);

		await expectOnBothPhones('medications', medicationId, { deletedAt });
	});

	test("is merged when it reaches the server between phone B's pull and push", async () => {
		await phoneA.medications.pauseMedication(medicationId);
		clock.advanceTime(MINUTE_MS);
		await phoneB.medications.updateMedication(medicationId, { notes: 'Com água' });
		const lastPull = withholdResponse(phoneB, matchRequest('pullPage', 'appointments'));
		phoneB.sync.syncNow();
		const { releaseResponse } = await lastPull;
		await syncPhones(phoneA);
		releaseResponse();
		await syncPhones(phoneB, phoneA);

		await expectOnBothPhones('medications', medicationId, { status: 'paused', notes: 'Com água' });
	});
});

describe('a reading', () => {
	const editReading = (phone, systolic) =>
		phone.measurements.updateMeasurement(readingId, { ...READING, systolic });

	test('stays deleted when phone B returns a month later', async () => {
		await phoneA.measurements.deleteMeasurement(readingId);
		await syncPhones(phoneA);
		clock.advanceTime(30 * DAY_MS);
		await syncPhones(phoneB, phoneA);

		await expectOnBothPhones('measurements', readingId, { deletedAt: expect.any(Number) });
	});

	test('keeps the later edit, although the earlier one syncs last', async () => {
		await editReading(phoneB, 151);
		clock.advanceTime(MINUTE_MS);
		await editReading(phoneA, 152);
		await syncPhones(phoneA, phoneB, phoneA);

		await expectOnBothPhones('measurements', readingId, { systolic: 152 });
	});

	test('keeps the pending edit on a tie', async () => {
		await editReading(phoneA, 151);
		await editReading(phoneB, 152);
		await syncPhones(phoneA, phoneB, phoneA);

		await expectOnBothPhones('measurements', readingId, { systolic: 152 });
	});
});

describe.each([
	['ahead', DAY_MS],
	['behind', -DAY_MS],
])("with phone B's clock a day %s", (_, offsetMs) => {
	beforeEach(async () => {
		const skewedClock = createFakeClock(START_TIME);
		skewedClock.advanceTime(offsetMs);
		phoneB = await createSecondPhone(phoneA, { clock: skewedClock });
	});

	/** Awaits `applyEdit(phone, index)` on phones A, B and A, each of which returns what it expects. */
	async function expectAlternatingEditsToSync(resource, id, applyEdit) {
		for (const [index, phone] of [phoneA, phoneB, phoneA].entries()) {
			const expectedValues = await applyEdit(phone, index);
			await syncPhones(phone, phone === phoneA ? phoneB : phoneA);
			await expectOnBothPhones(resource, id, expectedValues);
		}
	}

	test('each later edit of a reading syncs', () =>
		expectAlternatingEditsToSync('measurements', readingId, async (phone, index) => {
			const values = { ...READING, systolic: 151 + index };
			await phone.measurements.updateMeasurement(readingId, values);
			return values;
		}));

	test('each later change of schedule and stock syncs', () =>
		expectAlternatingEditsToSync('medications', medicationId, async (phone, index) => {
			const values = { times: [`1${index}:00`], stockAmount: 10 + index };
			await phone.medications.updateMedication(medicationId, values);
			return values;
		}));

	test('each later action on a dose syncs', () =>
		expectAlternatingEditsToSync('doseEvents', morningDoseId, async ({ doses }, index) => {
			const status = ['taken', 'pending', 'skipped'][index];
			if (status === 'pending') await doses.undoDose(morningDoseId);
			else await doses.recordDoses([morningDoseId], status);
			return { status };
		}));
});

describe('stock', () => {
	async function expectRemainingAmount(remainingAmount) {
		for (const { database } of [phoneA, phoneB]) {
			const levels = await database.read((db) => listStockLevels(db, clock.getNow()));
			expect(levels).toMatchObject([{ remainingAmount }]);
		}
	}

	test('counts each dose once, whichever phones recorded it', async () => {
		await phoneA.doses.recordDoses([morningDoseId], 'taken');
		await phoneB.doses.recordDoses([morningDoseId, `${medicationId}_20270301_2000`], 'taken');
		await syncPhones(phoneA, phoneB, phoneA);

		await expectRemainingAmount(28);
	});

	test('is restored on both phones by an undo', async () => {
		await phoneA.doses.recordDoses([morningDoseId], 'taken');
		await syncPhones(phoneA, phoneB);
		await phoneB.doses.undoDose(morningDoseId);
		await syncPhones(phoneB, phoneA);

		await expectRemainingAmount(30);
	});

	test('keeps a refill when stale phone B later edits the note', async () => {
		await phoneA.medications.setStock(medicationId, 60);
		clock.advanceTime(MINUTE_MS);
		await phoneB.medications.updateMedication(medicationId, { notes: 'Com água' });
		await syncPhones(phoneB, phoneA, phoneB);

		await expectRemainingAmount(60);
	});
});
