import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { auth, firestore, pharmacies } from '@/functions/src/firebase';
import {
	addPharmacyAccount,
	createPharmacyAccount,
	disablePharmacyAccount,
} from '@/scripts/pharmacyAccounts';
import { createCredentials, fetchIdToken } from '@/test/helpers/emulatorRequests';
import { assertEmulatorEnvironment } from '@/test/helpers/emulators';
import {
	createPharmacySystem,
	PHARMACY_PROFILE,
	sendPharmacyRequest,
} from '@/test/helpers/pharmacySystem';

import { createLinkedPatient, createPatient } from './patients';

assertEmulatorEnvironment();

afterAll(() => firestore.terminate());

function runScript(...args) {
	return promisify(execFile)(process.execPath, [
		'-r',
		'./scripts/register.js',
		'scripts/managePharmacy.js',
		...args,
	]);
}

const getLinks = (idToken) => sendPharmacyRequest(idToken, 'GET', '/v1/links');

test('the create command stores the profile and prints credentials that the API accepts', async () => {
	const { email } = createCredentials();

	const { stdout } = await runScript(
		'create',
		`--email=${email}`,
		'--name=Drogaria Sol',
		'--address=Rua A, 1',
		'--phone=1134567890',
	);

	const account = JSON.parse(stdout);
	expect((await getLinks(await fetchIdToken(account))).status).toBe(200);
	expect((await pharmacies.doc(account.pharmacyId).get()).get('name')).toBe('Drogaria Sol');
});

test('the script names a missing option', async () => {
	await expect(runScript('disable')).rejects.toThrow('--email is required');
});

test('creates no account for an invalid profile', async () => {
	const credentials = createCredentials();
	const profile = { ...PHARMACY_PROFILE, phone: 'none' };

	await expect(createPharmacyAccount({ ...credentials, profile })).rejects.toThrow('phone');
	await expect(auth.getUserByEmail(credentials.email)).rejects.toHaveProperty(
		'code',
		'auth/user-not-found',
	);
});

test("never gives the role to a patient's account", async () => {
	const { email, password, userId } = await createPatient();

	await expect(
		createPharmacyAccount({ email, password, profile: PHARMACY_PROFILE }),
	).rejects.toThrow('already in use');
	expect((await auth.getUser(userId)).customClaims).toEqual({});
});

test("never disables a patient's account", async () => {
	const { email } = await createPatient();

	await expect(disablePharmacyAccount(email)).rejects.toThrow('"pharmacy" role');
});

test('the API refuses the unexpired token of a disabled account', async () => {
	const credentials = createCredentials();
	await createPharmacyAccount({ ...credentials, profile: PHARMACY_PROFILE });
	const idToken = await fetchIdToken(credentials);

	await runScript('disable', `--email=${credentials.email}`);

	expect((await getLinks(idToken)).status).toBe(401);
});

test("an added account reads the pharmacy's existing links", async () => {
	const pharmacy = await createPharmacySystem();
	const { linkId } = await createLinkedPatient(pharmacy);
	const { email } = createCredentials();

	const { stdout } = await runScript(
		'add-account',
		`--email=${email}`,
		`--pharmacy-id=${pharmacy.pharmacyId}`,
	);

	const { body } = await getLinks(await fetchIdToken(JSON.parse(stdout)));
	expect(body.items).toMatchObject([{ linkId }]);
});

test('adds no account to an unknown pharmacy', async () => {
	const account = { ...createCredentials(), pharmacyId: randomUUID() };

	await expect(addPharmacyAccount(account)).rejects.toThrow(account.pharmacyId);
});
