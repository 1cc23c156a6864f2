import { createDatabase } from '@/db/database';
import * as tables from '@/db/tables';
import { getUser } from '@/db/users';
import { firestore } from '@/functions/src/firebase';
import { createCodedError } from '@/lib/errors';
import { createCredentials } from '@/test/helpers/emulatorRequests';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import {
	createFirstPhone,
	createPhone,
	createSecondPhone,
	listRecords,
	restartPhone,
	stopAllPhones,
	syncPhones,
	withholdResponse,
} from '@/test/helpers/phones';
import { openSqliteConnection } from '@/test/helpers/sqlite';

import {
	fetchServerRecords,
	fetchServerUser,
	getUserReference,
	matchRequest,
	READING,
} from './fixtures';

afterEach(stopAllPhones);
afterAll(() => firestore.terminate());

const getStatus = (phone) => phone.session.getState().status;

/** Returns a phone with a synced medication, its reminders and one pending reading. */
async function createPhoneInUse() {
	const phone = await createFirstPhone();
	await phone.medications.createMedication(LOSARTAN);
	await phone.reminders.refreshReminders();
	await syncPhones(phone);
	await phone.measurements.createMeasurement(READING);
	return phone;
}

async function expectClearedPhone(phone) {
	expect(getStatus(phone)).toBe('signedOut');
	expect(phone.notifier.getScheduled()).toEqual([]);
	for (const table of Object.values(tables)) {
		expect(await phone.database.read((db) => db.select().from(table))).toEqual([]);
	}
}

describe('start-up', () => {
	test('a database that fails to open can be retried', async () => {
		const openConnection = jest.fn().mockRejectedValue(new Error('Injected failure'));
		const phone = await createPhone({ database: createDatabase(openConnection) });
		expect(getStatus(phone)).toBe('failed');

		openConnection.mockResolvedValue(openSqliteConnection());
		await phone.session.loadSession();

		expect(getStatus(phone)).toBe('signedOut');
	});

	test('a background task uploads without any started service', async () => {
		const phone = await restartPhone(await createPhoneInUse());
		await phone.stop();

		await phone.session.loadSession();
		await phone.sync.syncNow();

		expect(await fetchServerRecords(phone, 'measurements')).toHaveLength(1);
	});
});

describe('onboarding', () => {
	let phone;

	beforeEach(async () => {
		phone = await createPhone({ credentials: createCredentials() });
		await phone.session.signUp(phone.credentials);
	});

	test('completes without a network, also after a restart', async () => {
		phone.network.setOnline(false);
		phone = await restartPhone(phone);
		expect(getStatus(phone)).toBe('onboarding');

		await phone.session.completeOnboarding({ displayName: 'Maria', birthYear: null });

		expect(getStatus(phone)).toBe('ready');
	});

	test('follows a sign-in to an account without a profile', async () => {
		expect(getStatus(await createSecondPhone(phone))).toBe('onboarding');
	});

	test('never replaces the profile that another phone created', async () => {
		const otherPhone = await createSecondPhone(phone);
		await otherPhone.session.completeOnboarding({ displayName: 'Maria', birthYear: 1954 });
		await otherPhone.session.updateProfile({ allergies: 'Penicilina' });
		await syncPhones(otherPhone);

		phone.clock.advanceTime(1000);
		await phone.session.completeOnboarding({ displayName: 'M', birthYear: null });
		await syncPhones(phone);

		const expectedProfile = { displayName: 'Maria', birthYear: 1954, allergies: 'Penicilina' };
		expect(await fetchServerUser(phone)).toMatchObject(expectedProfile);
		expect(await phone.database.read(getUser)).toMatchObject(expectedProfile);
	});
});

describe('sign-in', () => {
	test('a wrong password leaves the phone signed out', async () => {
		const { credentials } = await createFirstPhone();
		const phone = await createPhone();

		const result = phone.session.signIn({ ...credentials, password: 'incorrect' });

		await expect(result).rejects.toMatchObject({ code: 'auth/wrong-password' });
		expect(getStatus(phone)).toBe('signedOut');
	});

	test('a network loss before the profile arrives does not lead to onboarding', async () => {
		const { credentials } = await createFirstPhone();
		const phone = await createPhone();
		phone.interceptRequest = () => Promise.reject(createCodedError('offline', 'Injected timeout'));

		await phone.session.signIn(credentials);
		await phone.sync.syncNow();

		expect(getStatus(phone)).toBe('restoring');
	});

	test.each(['signIn', 'signUp', 'resetPassword', 'requestDataDeletion'])(
		'%s rejects at once without a network',
		async (methodName) => {
			const phone = await createPhone();
			phone.network.setOnline(false);

			await expect(phone.session[methodName]()).rejects.toMatchObject({ code: 'offline' });
		},
	);
});

describe('sign-out', () => {
	let phone;

	beforeEach(async () => {
		phone = await createPhoneInUse();
	});

	test('uploads the pending records first', async () => {
		const readings = getUserReference(phone).collection('measurements');

		expect(await phone.session.signOut()).toEqual({ pendingCount: 0 });
		expect((await readings.get()).size).toBe(1);
	});

	test('clears the database, the notifications and the exported files', async () => {
		await phone.documents.writeTextFile({ content: '{}', fileName: 'dados.json' });
		await phone.session.signOut();

		await expectClearedPhone(phone);
		expect(phone.documents.listFiles()).toEqual([]);
	});

	test('returns the count of records that remain pending, and stays signed in', async () => {
		phone.network.setOnline(false);

		expect(await phone.session.signOut()).toEqual({ pendingCount: 1 });
		expect(getStatus(phone)).toBe('ready');
	});

	test('discards a page that arrives afterwards', async () => {
		const page = withholdResponse(phone, matchRequest('pullPage', 'medications'));
		const run = phone.sync.syncNow();
		const { releaseResponse } = await page;

		await phone.session.signOut({ shouldDiscardPending: true });
		releaseResponse();
		await run;

		await expectClearedPhone(phone);
	});

	test('does not pass a save that commits afterwards to the next account', async () => {
		await phone.session.signOut();
		await phone.measurements.createMeasurement(READING);

		await phone.session.signUp(createCredentials());

		expect(await listRecords(phone, 'measurements')).toEqual([]);
	});

	test('leaves nothing for the next account to show, schedule or upload', async () => {
		const firstAccountReadings = getUserReference(phone).collection('measurements');
		await phone.session.signOut({ shouldDiscardPending: true });

		await phone.session.signIn((await createFirstPhone()).credentials);
		await syncPhones(phone);
		await phone.reminders.refreshReminders();

		for (const resource of ['medications', 'doseEvents', 'measurements']) {
			expect(await listRecords(phone, resource)).toEqual([]);
			expect(await fetchServerRecords(phone, resource)).toEqual([]);
		}
		expect(phone.notifier.getScheduled()).toEqual([]);
		expect((await firstAccountReadings.get()).size).toBe(0);
	});
});

describe('a session that Auth dropped', () => {
	let phone;

	beforeEach(async () => {
		phone = await createPhoneInUse();
		await phone.api.auth.signOut();
		await phone.sync.syncNow();
	});

	test('keeps the data and the reminders', async () => {
		await phone.reminders.refreshReminders();

		expect(phone.session.getState()).toMatchObject({ status: 'ready', isAuthLost: true });
		expect(await listRecords(phone, 'measurements')).toHaveLength(1);
		expect(phone.notifier.getScheduled()).not.toEqual([]);
	});

	test('resumes sync after a sign-in', async () => {
		await phone.session.signIn(phone.credentials);
		await syncPhones(phone);

		expect(phone.session.getState()).toMatchObject({ status: 'ready', isAuthLost: false });
		expect(await fetchServerRecords(phone, 'measurements')).toHaveLength(1);
	});

	test('cannot be resumed by another account', async () => {
		const otherPhone = await createFirstPhone();

		const result = phone.session.signIn(otherPhone.credentials);
		await expect(result).rejects.toMatchObject({ code: 'account-mismatch' });
		await phone.sync.syncNow();

		expect(await fetchServerRecords(otherPhone, 'measurements')).toEqual([]);
	});

	test('cannot be replaced by a new account', async () => {
		const result = phone.session.signUp(createCredentials());

		await expect(result).rejects.toMatchObject({ code: 'account-mismatch' });
	});

	test('can be cleared', async () => {
		await phone.session.signOut({ shouldDiscardPending: true });

		await expectClearedPhone(phone);
	});
});

describe('a deletion request', () => {
	let phone;
	let requestingPhone;
	let readings;

	beforeEach(async () => {
		phone = await createPhoneInUse();
		readings = getUserReference(phone).collection('measurements');
		requestingPhone = await createSecondPhone(phone);
		await requestingPhone.session.requestDataDeletion();
	});

	test('clears the phone that sent it', () => expectClearedPhone(requestingPhone));

	test('clears another phone before it uploads anything', async () => {
		await phone.sync.syncNow();

		await expectClearedPhone(phone);
		expect((await readings.get()).size).toBe(0);
	});

	test('ends the session of a phone that restarts later', async () => {
		phone = await restartPhone(phone);
		await phone.sync.syncNow();

		expect(phone.session.getState().isAuthLost).toBe(true);
		expect((await readings.get()).size).toBe(0);
	});
});
