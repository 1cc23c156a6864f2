import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { PHARMACY_URL } from '@/dev/urls';
import { launchChromium } from '@/test/helpers/chromium';
import { createCredentials } from '@/test/helpers/emulatorRequests';
import {
	clickButton,
	fillField,
	openPreview,
	readConnectionCode,
	submitCredentials,
} from '@/test/helpers/preview';

// Metro builds the bundle on the first request, which takes minutes without a cache.
jest.setTimeout(900_000);

let devServer;
let browser;

/** Starts what `npm run dev` runs inside the emulators, and resolves when Expo listens. */
function startDevServer() {
	devServer = spawn('node', ['-r', './scripts/register.js', 'dev/serve.js'], {
		detached: true,
		stdio: ['ignore', 'pipe', 'inherit'],
		env: { ...process.env, NODE_ENV: 'development', JEST_WORKER_ID: undefined },
	});
	return new Promise((resolve, reject) => {
		devServer.stdout.on('data', (chunk) => String(chunk).includes('Waiting on') && resolve());
		devServer.on('exit', (exitCode) =>
			reject(new Error(`dev/serve.js exited with code ${exitCode}.`)),
		);
	});
}

beforeAll(async () => {
	browser = await launchChromium();
	await startDevServer();
});

afterAll(async () => {
	await browser.close();
	process.kill(-devServer.pid, 'SIGINT');
	await once(devServer, 'close');
});

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function createAccount(page) {
	await submitCredentials(page, 'Criar conta', createCredentials());
	await fillField(page, 'Nome', 'Maria');
	await clickButton(page, 'Continuar');
	await page.getByRole('checkbox', { name: 'Entendi' }).click();
	await page.getByRole('checkbox', { name: 'Autorizo' }).click();
	await clickButton(page, 'Aceitar e continuar');
	await clickButton(page, 'Começar');
}

async function addLosartan(page) {
	await clickButton(page, 'Adicionar seu primeiro remédio');
	await fillField(page, 'Nome do remédio', 'Losartana');
	await fillField(page, 'Concentração', '50 mg');
	await fillField(page, 'Quantidade por dose', '1');
	await page.getByRole('radio', { name: 'Todos os dias' }).click();
	await clickButton(page, 'Adicionar horário');
	for (const [label, time] of [
		['Horário 1', '08:00'],
		['Horário 2', '20:00'],
	]) {
		await clickButton(page, `${label}: Escolher`);
		await fillField(page, label, time);
		await clickButton(page, 'Pronto');
	}
	await clickButton(page, 'Salvar');
	await clickButton(page, 'Está certo');
}

async function saveReading(page) {
	await clickButton(page, 'Registrar pressão');
	await fillField(page, 'Sistólica (máxima)', '150');
	await fillField(page, 'Diastólica (mínima)', '95');
	await clickButton(page, 'Salvar');
	await openTab(page, 'Medições');
	await page.getByRole('heading', { name: 'Histórico' }).waitFor();
	await page.getByText('Aguardando envio').first().waitFor({ state: 'detached' });
}

async function generateCode(page) {
	await openTab(page, 'Farmácia');
	await clickButton(page, 'Gerar código');
	await clickButton(page, 'Autorizar e gerar código');
	return readConnectionCode(page);
}

async function redeemCode(code) {
	const page = await browser.newPage({ timezoneId: 'America/Sao_Paulo' });
	page.setDefaultTimeout(90_000);
	await page.goto(PHARMACY_URL);
	await clickButton(page, 'Entrar');
	await fillField(page, 'Código do paciente', code);
	await clickButton(page, 'Conectar');
	return page;
}

test("a pharmacy sees a new patient's dose and reading, until the patient unlinks", async () => {
	const page = await openPreview(browser);
	// Yesterday at 07:30, both doses are ahead for the phone and no record is in the server's future.
	await page.clock.setSystemTime(set(subDays(new Date(), 1), { hours: 7, minutes: 30 }));
	await createAccount(page);
	await addLosartan(page);
	await clickButton(page, 'Tomei: Losartana das 08:00');
	await saveReading(page);

	const pharmacyPage = await redeemCode(await generateCode(page));
	const patientPanel = pharmacyPage.getByRole('region', { name: 'Dados do paciente' });
	await patientPanel.getByText('150/95').first().waitFor();
	await patientPanel.getByText('Carregando').first().waitFor({ state: 'detached' });
	expect(await patientPanel.innerText()).toMatch(/08:00\s+Losartana · 50 mg.*\s+Tomada/);

	await clickButton(page, 'Desconectar da farmácia');
	await clickButton(page, 'Desconectar');
	await page.getByRole('button', { name: 'Gerar código' }).waitFor();
	await clickButton(pharmacyPage, 'Atualizar');
	await patientPanel.getByText('Acesso negado').waitFor();
	expect(await patientPanel.innerText()).not.toContain('150/95');
});
