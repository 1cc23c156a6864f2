import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { updateRecord } from '@/db/records';
import { doseEvents, measurements } from '@/db/tables';
import { firestore } from '@/functions/src/firebase';
import { MAX_RETRY_DELAY_MS } from '@/lib/backoff';
import { createCodedError } from '@/lib/errors';
import { PULL_OVERLAP_MS } from '@/lib/pullCursor';
import { PAGE_SIZE } from '@/services/sync/pull';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import {
	countDocumentReads,
	createFirstPhone,
	findRow,
	listRecords,
	restartPhone,
	stopAllPhones,
	syncPhones,
	withholdResponse,
} from '@/test/helpers/phones';

import {
	fetchServerRecords,
	fetchServerUser,
	getUserReference,
	insertReadings,
	matchRequest,
	READING,
	waitForState,
} from './fixtures';

const isReadingUpload = matchRequest('pushBatch', 'measurements');
const isReadingPage = matchRequest('pullPage', 'measurements');

let phone;

beforeEach(async () => {
	phone = await createFirstPhone();
});
afterEach(stopAllPhones);
afterAll(() => firestore.terminate());

/** Runs one sync and returns its requests. */
async function captureSyncRequests() {
	phone.requests.length = 0;
	await phone.sync.syncNow();
	return phone.requests;
}

async function writeServerReadings(ids, syncedAt) {
	const batch = firestore.batch();
	const data = { ...READING, class: 'stage1', measuredAt: syncedAt, updatedAt: syncedAt, syncedAt };
	ids.forEach((id) => batch.set(getUserReference(phone).collection('measurements').doc(id), data));
	await batch.commit();
}

describe('upload', () => {
	test('an edit while the row is uploading stays pending until it reaches the server', async () => {
		const { id } = await phone.measurements.createMeasurement(READING);
		const upload = withholdResponse(phone, isReadingUpload);
		const run = phone.sync.syncNow();
		const { releaseResponse } = await upload;

		await phone.measurements.updateMeasurement(id, { ...READING, systolic: 155 });
		releaseResponse();
		await run;
		expect(await findRow(phone, 'measurements', id)).toMatchObject({ isPendingSync: true });

		await syncPhones(phone);
		expect(await fetchServerRecords(phone, 'measurements')).toMatchObject([{ systolic: 155 }]);
	});

	test('termination before the acknowledgement neither loses nor duplicates a record', async () => {
		const { id } = await phone.measurements.createMeasurement(READING);
		const upload = withholdResponse(phone, isReadingUpload);
		phone.sync.syncNow();
		await upload;

		phone = await restartPhone(phone);
		await syncPhones(phone);

		expect(await fetchServerRecords(phone, 'measurements')).toMatchObject([{ id }]);
		expect(await findRow(phone, 'measurements', id)).toMatchObject({ isPendingSync: false });
	});

	test('generated doses do not count as pending records', async () => {
		phone.network.setOnline(false);
		const { id } = await phone.medications.createMedication(LOSARTAN);
		await phone.doses.recordDoses([`${id}_20270301_0800`], 'taken');
		await phone.sync.syncNow();

		expect(phone.sync.getState()).toMatchObject({ pendingCount: 2, errorCode: 'offline' });
	});

	test('calls during a run share one further run', async () => {
		const profilePull = withholdResponse(phone, matchRequest('pullUser'));
		phone.sync.syncNow();
		const { releaseResponse } = await profilePull;
		phone.requests.length = 0;

		const runs = [phone.sync.syncNow(), phone.sync.syncNow(), phone.sync.syncNow()];
		releaseResponse();
		await Promise.all(runs);

		expect(phone.requests.filter(matchRequest('pullUser'))).toHaveLength(1);
	});
});

describe('a started service', () => {
	const waitForPendingCount = (expectedCount) =>
		waitForState(phone.sync, (state) => state.pendingCount === expectedCount && !state.isRunning);

	beforeEach(async () => {
		phone.sync.start();
		await syncPhones(phone);
	});

	test('uploads an offline save on reconnection', async () => {
		phone.network.setOnline(false);
		await phone.measurements.createMeasurement(READING);
		await waitForPendingCount(1);

		phone.network.setOnline(true);
		await waitForPendingCount(0);

		expect(await fetchServerRecords(phone, 'measurements')).toHaveLength(1);
	});

	test('retries after a timeout', async () => {
		phone.interceptRequest = () => {
			phone.interceptRequest = null;
			throw createCodedError('offline', 'Injected timeout');
		};
		await phone.measurements.createMeasurement(READING);
		await waitForPendingCount(1);
		await waitForPendingCount(0);

		expect(await fetchServerRecords(phone, 'measurements')).toHaveLength(1);
	});

	test('pulls when the app enters the foreground', async () => {
		await writeServerReadings(['a'], Timestamp.now());

		phone.lifecycle.enterForeground();
		await new Promise((resolve) => phone.events.on('recordsChanged', resolve));

		expect(await listRecords(phone, 'measurements')).toHaveLength(1);
	});
});

describe('a record that the rules reject', () => {
	const REJECTED_ID = 'reading-0';
	const findRejectedRow = () => findRow(phone, 'measurements', REJECTED_ID);

	async function syncInvalidChange(table, id, changes) {
		await phone.database.write((db) => updateRecord(db, table, id, changes, phone.clock.getNow()));
		await phone.sync.syncNow();
	}

	async function syncWithInvalidReading(readingCount = 1) {
		await insertReadings(phone, readingCount);
		await syncInvalidChange(measurements, REJECTED_ID, { systolic: 999 });
	}

	test('keeps its marker while the other 499 sync', async () => {
		await syncWithInvalidReading(500);

		expect(await fetchServerRecords(phone, 'measurements')).toHaveLength(499);
		expect(await findRejectedRow()).toMatchObject({ isPendingSync: true });
		expect(phone.sync.getState()).toMatchObject({ pendingCount: 1, errorCode: 'rejected' });
	});

	test('is not uploaded during its backoff', async () => {
		await syncWithInvalidReading();

		expect((await captureSyncRequests()).filter(isReadingUpload)).toEqual([]);
	});

	test.each([
		['after its backoff', MAX_RETRY_DELAY_MS],
		['when the clock is set back', -DAY_MS],
	])('is retried %s', async (_, clockChangeMs) => {
		await syncWithInvalidReading();
		phone.clock.advanceTime(clockChangeMs);
		await phone.sync.syncNow();

		expect(await findRejectedRow()).toMatchObject({ rejectionCount: 2 });
	});

	test('is retried at once on request', async () => {
		await syncWithInvalidReading();
		await phone.sync.retryNow();

		expect(await findRejectedRow()).toMatchObject({ rejectionCount: 2 });
	});

	test('is reported once', async () => {
		await syncWithInvalidReading();
		await phone.sync.retryNow();
		await phone.sync.retryNow();

		expect(phone.crashReporter.errors).toMatchObject([{ code: 'permission-denied' }]);
	});

	test('syncs as soon as it is corrected', async () => {
		await syncWithInvalidReading();
		await phone.measurements.updateMeasurement(REJECTED_ID, READING);
		await syncPhones(phone);

		expect(await fetchServerRecords(phone, 'measurements')).toMatchObject([READING]);
	});

	test('holds lastSyncAt back when it is a dose', async () => {
		const { lastSyncAt } = await fetchServerUser(phone);
		const { id } = await phone.medications.createMedication(LOSARTAN);
		await syncInvalidChange(doseEvents, `${id}_20270301_0800`, { status: 'invalid' });

		expect(await fetchServerUser(phone)).toMatchObject({ lastSyncAt });
	});
});

describe('pull', () => {
	const READING_IDS = Array.from({ length: PAGE_SIZE + 20 }, (_, index) => `reading-${index}`);

	test('gets more than a page of records with one server timestamp', async () => {
		await writeServerReadings(READING_IDS, new Timestamp(1_800_000_000, 123_456_000));
		await syncPhones(phone);

		expect(await listRecords(phone, 'measurements')).toHaveLength(READING_IDS.length);
	});

	test('resumes after the last stored page when the process is terminated', async () => {
		await writeServerReadings(READING_IDS, Timestamp.now());
		const isSecondPage = (request) => isReadingPage(request) && request.position.id !== null;
		const secondPage = withholdResponse(phone, isSecondPage);
		phone.sync.syncNow();
		await secondPage;

		phone = await restartPhone(phone);
		await syncPhones(phone);

		expect(phone.requests.find(isReadingPage).response.records).toHaveLength(20);
		expect(await listRecords(phone, 'measurements')).toHaveLength(READING_IDS.length);
	});

	test('gets a write that committed behind the cursor', async () => {
		await writeServerReadings(['first'], Timestamp.fromMillis(1_800_000_005_000));
		await syncPhones(phone);
		await writeServerReadings(['second'], Timestamp.fromMillis(1_800_000_000_000));

		phone.clock.advanceTime(PULL_OVERLAP_MS);
		await syncPhones(phone);

		expect(await listRecords(phone, 'measurements')).toHaveLength(2);
	});

	test.each([
		['within the overlap period', 0],
		['after the overlap was read', PULL_OVERLAP_MS],
	])('without changes reads 5 documents %s', async (_, intervalMs) => {
		await writeServerReadings(READING_IDS.slice(0, 30), Timestamp.now());
		for (let runIndex = 0; runIndex < 2; runIndex += 1) {
			await syncPhones(phone);
			phone.clock.advanceTime(intervalMs);
		}

		expect(countDocumentReads(await captureSyncRequests())).toBe(5);
	});

	test("announces no change for the phone's own uploads", async () => {
		await phone.medications.createMedication({ ...LOSARTAN, amountByTime: { '20:00': 2 } });
		await syncPhones(phone);
		const listener = jest.fn();
		phone.events.on('recordsChanged', listener);

		await syncPhones(phone);

		expect(listener).not.toHaveBeenCalled();
	});
});

describe('lastSyncAt', () => {
	const countHeartbeats = async () =>
		(await captureSyncRequests()).filter(matchRequest('pushHeartbeat')).length;

	test('is refreshed after an upload', async () => {
		const { lastSyncAt } = await fetchServerUser(phone);
		await phone.measurements.createMeasurement(READING);
		await syncPhones(phone);

		expect((await fetchServerUser(phone)).lastSyncAt).toBeGreaterThan(lastSyncAt);
	});

	test('is otherwise refreshed at most hourly', async () => {
		phone.clock.advanceTime(HOUR_MS - 1);
		expect(await countHeartbeats()).toBe(0);

		phone.clock.advanceTime(1);
		expect(await countHeartbeats()).toBe(1);
	});

	test('carries a new time zone to the server', async () => {
		phone.clock.setTimeZone('America/Manaus');
		await syncPhones(phone);

		expect(await fetchServerUser(phone)).toMatchObject({ timeZone: 'America/Manaus' });
	});
});

test('a run that loses its connection sends no further request', async () => {
	const offlinePhone = await createFirstPhone();
	await insertReadings(offlinePhone, 1);
	const lastPull = withholdResponse(offlinePhone, matchRequest('pullPage', 'appointments'));
	const run = offlinePhone.sync.syncNow();
	const { releaseResponse } = await lastPull;

	offlinePhone.network.setOnline(false);
	releaseResponse();
	await run;

	expect(await fetchServerRecords(offlinePhone, 'measurements')).toEqual([]);
});
