import { startPharmacyServer } from '@/dev/pharmacy/server';
import { firestore } from '@/functions/src/firebase';
import { createPharmacyAccount } from '@/scripts/pharmacyAccounts';
import { createPatient, createPendingCode } from '@/test/functions/patients';
import { launchChromium } from '@/test/helpers/chromium';
import { createCredentials } from '@/test/helpers/emulatorRequests';
import { PHARMACY_PROFILE } from '@/test/helpers/pharmacySystem';
import { buildBloodPressure } from '@/test/helpers/serverDocuments';

const NOTE = '<img src=x> & <b>';

let browser;
let server;
let page;
let patient;

async function clickAndWaitForData(buttonName) {
	await page.getByRole('button', { name: buttonName }).click();
	await page.getByText('Carregando').first().waitFor({ state: 'detached' });
}

beforeAll(async () => {
	[browser, server] = await Promise.all([launchChromium(), startPharmacyServer({ port: 0 })]);
});

beforeEach(async () => {
	patient = await createPatient();
	await patient.storeRecords('measurements', [buildBloodPressure({ notes: NOTE })]);
	const { email, password } = createCredentials();
	await createPharmacyAccount({ email, password, profile: PHARMACY_PROFILE });

	page = await browser.newPage();
	await page.goto(server.url);
	await page.getByLabel('E-mail').fill(email);
	await page.getByLabel('Senha').fill(password);
	await clickAndWaitForData('Entrar');
	await page.getByLabel('Código do paciente').fill(await createPendingCode(patient));
	await clickAndWaitForData('Conectar');
});

afterAll(async () => {
	await browser.close();
	server.close();
	await firestore.terminate();
});

test("shows a patient's note as text", async () => {
	expect(await page.getByRole('main').innerText()).toContain(NOTE);
});

test('replaces the data with a refusal after the patient unlinks', async () => {
	await patient.callFunction('unlinkPharmacy');

	await clickAndWaitForData('Atualizar');

	const text = await page.getByRole('main').innerText();
	expect(text).toContain('Acesso negado');
	expect(text).not.toMatch(/Maria|mmHg/);
});
