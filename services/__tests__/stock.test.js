import { listStockLevels } from '@/db/medications';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

let phone;

beforeEach(() => {
	phone = createOfflinePhone('2027-01-07 07:00');
});

async function getStockLevel() {
	const [level] = await phone.database.read((db) => listStockLevels(db, phone.clock.getNow()));
	return level ?? null;
}

/** Moves the clock to `dateTime`, with every dose before it taken on time. */
async function takeDosesUntil(dateTime) {
	phone.fireUntil(dateTime);
	await phone.doses.reconcileDoses();
	for (const dose of await phone.listDoses()) {
		if (dose.dateTime > dateTime) break;
		await phone.doses.recordDoses([dose.id], 'taken', { actedAt: dose.scheduledAt });
	}
}

describe('30 tablets at 2 a day', () => {
	let id;

	beforeEach(async () => {
		({ id } = await phone.addMedication({ stockAmount: 30 }));
	});

	test('last 15 days', async () => {
		expect(await getStockLevel()).toMatchObject({
			remainingAmount: 30,
			remainingDayCount: 15,
			isLow: false,
		});
	});

	test('are low with 5 days left', async () => {
		await takeDosesUntil('2027-01-17 07:00');

		expect(await getStockLevel()).toMatchObject({
			remainingAmount: 10,
			remainingDayCount: 5,
			isLow: true,
		});
	});

	test('do not decrease for a skipped or missed dose', async () => {
		phone.clock.setTime('2027-01-08 07:00');
		await phone.doses.recordDoses([(await phone.findDose('2027-01-07 08:00')).id], 'skipped');

		expect((await getStockLevel()).remainingAmount).toBe(30);
	});

	test('are restored by undo', async () => {
		await takeDosesUntil('2027-01-07 21:00');
		await phone.doses.undoDose((await phone.findDose('2027-01-07 20:00')).id);

		expect((await getStockLevel()).remainingAmount).toBe(29);
	});

	test('never fall below 0', async () => {
		await takeDosesUntil('2027-01-25 07:00');

		expect(await getStockLevel()).toMatchObject({ remainingAmount: 0, remainingDayCount: 0 });
	});

	test('ignore a dose that is recorded after a count but was taken before it', async () => {
		phone.clock.setTime('2027-01-07 12:00');
		await phone.medications.setStock(id, 60);
		await takeDosesUntil('2027-01-07 13:00');

		expect((await getStockLevel()).remainingAmount).toBe(60);
	});

	test('decrease for a dose that was due days before a count but taken after it', async () => {
		phone.clock.setTime('2027-01-10 12:00');
		await phone.medications.setStock(id, 60);
		phone.clock.setTime('2027-01-10 13:00');
		await phone.takeDose('2027-01-07 08:00');

		expect((await getStockLevel()).remainingAmount).toBe(59);
	});

	test('do not become 30 of another unit', async () => {
		await phone.medications.updateMedication(id, { doseUnit: 'ml' });

		expect(await getStockLevel()).toBeNull();
	});

	test('are not recounted by an edit that repeats the amount', async () => {
		await takeDosesUntil('2027-01-07 21:00');
		await phone.medications.updateMedication(id, { name: 'Aradois', stockAmount: 30 });

		expect((await getStockLevel()).remainingAmount).toBe(28);
	});

	test('have no level once tracking stops', async () => {
		await phone.medications.setStock(id, null);

		expect(await getStockLevel()).toBeNull();
	});

	test('get a notice 5 days before they run out, which opens the medication', async () => {
		expect(await phone.planNotifications('lowStock')).toMatchObject([
			{
				dateTime: '2027-01-17 09:00',
				title: 'Losartana está acabando',
				body: expect.stringContaining('22/01/2027'),
				data: { route: `/medication/${id}` },
			},
		]);
	});

	test('get no second notice', async () => {
		await phone.planNotifications();
		await takeDosesUntil('2027-01-17 10:00');

		expect(await phone.restartProcess().planNotifications('lowStock')).toEqual([]);
	});

	test('get a new notice after a refill', async () => {
		await phone.planNotifications();
		await takeDosesUntil('2027-01-17 10:00');
		await phone.medications.setStock(id, 40);

		expect(await phone.planNotifications('lowStock')).toMatchObject([
			{ dateTime: '2027-02-01 09:00' },
		]);
	});

	test('get no notice while the medication is paused', async () => {
		await phone.medications.pauseMedication(id);

		expect(await phone.planNotifications()).toEqual([]);
	});
});

test('a stock that is already low gets its notice the next morning', async () => {
	phone.clock.setTime('2027-01-07 12:00');
	await phone.addMedication({ stockAmount: 4 });

	expect(await phone.planNotifications('lowStock')).toMatchObject([
		{ dateTime: '2027-01-08 09:00' },
	]);
});

test('more than one page of taken doses is subtracted', async () => {
	await phone.addMedication({ stockAmount: 200 });
	await takeDosesUntil('2027-03-08 07:00');

	expect((await getStockLevel()).remainingAmount).toBe(80);
});

test.each([
	['amounts per time', { doseAmount: 20, amountByTime: { '20:00': 10 }, stockAmount: 300 }, 10],
	['an interval', { times: ['08:00'], doseAmount: 0.5, intervalDays: 2, stockAmount: 5 }, 20],
	['decimal amounts', { times: ['08:00'], doseAmount: 0.1, stockAmount: 0.3 }, 3],
	['a treatment that ends first', { endDate: '2027-01-08', stockAmount: 4 }, null],
	['more than a year of stock', { stockAmount: 100000 }, null],
])('the forecast follows %s', async (_, values, expectedDayCount) => {
	await phone.addMedication(values);

	expect((await getStockLevel()).remainingDayCount).toBe(expectedDayCount);
});

test('an as-needed medication is low when no whole dose remains', async () => {
	const { id } = await phone.addMedication({ isAsNeeded: true, times: [], stockAmount: 1 });
	await phone.doses.logAsNeededDose(id);

	expect(await getStockLevel()).toMatchObject({ remainingDayCount: null, isLow: true });
});
