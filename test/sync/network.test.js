// The real SDK behind connections that hang or fail.
import { firestore } from '@/functions/src/firebase';
import { getPositionAt } from '@/lib/pullCursor';
import { createEmulatorApi } from '@/test/helpers/emulatorApi';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import {
	createFirstPhone,
	listRecords,
	restartPhone,
	stopAllPhones,
	syncPhones,
} from '@/test/helpers/phones';

import { fetchServerRecords, READING, waitForState } from './fixtures';
import { startTcpProxy } from './tcpProxy';

const AUTH_TIMEOUT_MS = 30_000;

let proxies;
let phone;
let userId;

beforeEach(async () => {
	const emulatorNames = ['auth', 'firestore', 'functions'];
	proxies = await Promise.all(emulatorNames.map(startTcpProxy));
	const ports = Object.fromEntries(emulatorNames.map((name, index) => [name, proxies[index].port]));

	phone = await createFirstPhone();
	await phone.medications.createMedication(LOSARTAN);
	phone = await restartPhone(phone, {
		api: createEmulatorApi({ database: phone.database, ports }),
	});
	userId = phone.session.getState().userId;
});
afterEach(async () => {
	await stopAllPhones();
	proxies.forEach((proxy) => proxy.close());
});
afterAll(() => firestore.terminate());

describe('a cold start with requests that hang', () => {
	beforeEach(async () => {
		proxies.forEach((proxy) => proxy.pause());
		phone.sync.start();
		phone.pharmacy.start();
		await waitForState(phone.sync, ({ isRunning }) => isRunning);
	});

	test('loads the session and the records from SQLite', async () => {
		await phone.session.loadSession();

		expect(phone.session.getState().status).toBe('ready');
		expect(await listRecords(phone, 'medications')).toHaveLength(1);
	});

	test('uploads a save once the requests complete', async () => {
		await phone.measurements.createMeasurement(READING);
		proxies.forEach((proxy) => proxy.resume());
		await syncPhones(phone);

		expect(await fetchServerRecords(phone, 'measurements')).toHaveLength(1);
	});

	test(
		'signs out before the request of Auth times out',
		async () => {
			await phone.session.signOut({ shouldDiscardPending: true });

			expect(phone.session.getState().status).toBe('signedOut');
		},
		AUTH_TIMEOUT_MS - 5000,
	);
});

describe('with connections that fail', () => {
	beforeEach(() => proxies.forEach((proxy) => proxy.disconnect()));

	const reconnectProxies = () => proxies.forEach((proxy) => proxy.reconnect());

	/** Leaves the upload of a reading in the SDK's queue, as a timeout does. */
	async function queueUpload() {
		await phone.measurements.createMeasurement(READING);
		const records = await listRecords(phone, 'measurements');
		// The SDK never settles this promise after `close`, and its timeout is not under test.
		phone.api.records.pushBatch({ userId, resource: 'measurements', records }).catch(() => {});
		// The SDK handles requests in order, so the write is queued once this read has failed.
		await expect(phone.api.pharmacy.listConsents(userId)).rejects.toThrow();
	}

	test('a cold start keeps the session', async () => {
		await phone.sync.syncNow();

		expect(phone.sync.getState().errorCode).toBe('offline');
		expect(phone.session.getState()).toMatchObject({ status: 'ready', isAuthLost: false });
	});

	test.each([
		['sign-in', () => phone.api.auth.signIn(phone.credentials)],
		['callable', () => phone.api.callables.unlinkPharmacy()],
		['read', () => phone.api.pharmacy.listAccessLog(userId)],
	])('a %s rejects with the code offline', async (_, sendRequest) => {
		await expect(sendRequest()).rejects.toMatchObject({ code: 'offline' });
	});

	test('the link listener does not report the empty cache', async () => {
		const onChange = jest.fn();
		phone.api.pharmacy.subscribeToLink(userId, onChange, jest.fn());
		await phone.sync.syncNow();

		expect(onChange).not.toHaveBeenCalled();
	});

	test("a pull returns the server's copy of a queued write", async () => {
		await queueUpload();
		const query = { orderField: 'syncedAt', position: getPositionAt(0), pageSize: 1 };
		const page = phone.api.records.pullPage({ ...query, userId, resource: 'measurements' });
		reconnectProxies();

		expect((await page).records).toMatchObject([{ syncedAt: expect.any(Number) }]);
	});

	test('a queued write does not outlast the sign-out', async () => {
		await queueUpload();
		await phone.session.signOut({ shouldDiscardPending: true });
		reconnectProxies();
		await phone.session.signIn(phone.credentials);
		phone.sync.start();
		await waitForState(phone.sync, ({ lastSuccessAt }) => lastSuccessAt !== null);

		expect(await fetchServerRecords(phone, 'measurements')).toEqual([]);
	});
});
