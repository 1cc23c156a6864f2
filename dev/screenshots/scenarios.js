import { seedPatient } from '@/dev/seed/accounts';
import { createCredentials } from '@/test/helpers/emulatorRequests';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import {
	clickButton,
	fillField,
	openRoute,
	readConnectionCode,
	submitCredentials,
} from '@/test/helpers/preview';

const TAB_ROUTES = [
	'/measurements?kind=bp',
	'/measurements?kind=glucose',
	'/medications',
	'/agenda',
];
const STACK_ROUTES = [
	'/profile',
	'/reminder-settings',
	'/access-log',
	'/data-export',
	'/data-deletion',
	'/privacy',
	'/report',
	'/forms/profile',
	'/forms/appointment',
	'/forms/consent',
	'/forms/measurement?kind=bp',
	'/forms/measurement?kind=glucose',
	'/forms/voice?kind=bp',
	'/forms/medication',
	'/unknown',
];

const toScreenName = (prefix, route) => prefix + route.replace(/\W+/g, '-');
const goBack = (page) => page.evaluate(() => window.dozelo.router.back());

async function captureTabs(page, captureScreen, prefix) {
	await captureScreen(`${prefix}-today`);
	for (const route of TAB_ROUTES) {
		await openRoute(page, route);
		await captureScreen(toScreenName(prefix, route), 5);
	}
}

async function captureStackRoutes(page, captureScreen, prefix, routes) {
	for (const route of routes) {
		await openRoute(page, route);
		await captureScreen(toScreenName(prefix, route));
		await goBack(page);
	}
}

/** Captures the signed-out screens, onboarding, and each screen of an account without records. */
export async function captureEmptyAccount(page, captureScreen) {
	page.on('dialog', (dialog) => dialog.accept(dialog.defaultValue()));
	await captureScreen('start-welcome');
	await captureStackRoutes(page, captureScreen, 'start', [
		'/sign-in',
		'/sign-up',
		'/reset-password',
	]);

	await submitCredentials(page, 'Criar conta', createCredentials());
	await fillField(page, 'Nome', 'Maria');
	await captureScreen('start-onboarding-name');
	await clickButton(page, 'Continuar');
	await captureScreen('start-onboarding-terms');
	for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
	await clickButton(page, 'Aceitar e continuar');
	await captureScreen('start-onboarding-reminders');
	await clickButton(page, 'Começar');

	await captureTabs(page, captureScreen, 'empty');
	await openRoute(page, '/pharmacy');
	await captureScreen('empty-pharmacy');
	await captureStackRoutes(page, captureScreen, 'empty', STACK_ROUTES);

	await openRoute(page, '/forms/medication');
	await fillField(page, 'Nome do remédio', 'glifage');
	await clickButton(page, 'Salvar');
	await captureScreen('invalid-medication');
	await clickButton(page, 'Fechar');
	await captureScreen('invalid-medication-discard');
}

async function captureMedicationScreens(page, captureScreen) {
	await openRoute(page, '/medications');
	await clickButton(page, 'Mais opções: AAS');
	await captureScreen('full-medication-menu', 1);
	await page.keyboard.press('Escape');
	await clickButton(page, /^AAS/);
	await captureScreen('full-medication-detail');
	const buttonByScreen = {
		history: 'Histórico de doses',
		stock: 'Controlar estoque',
		edit: 'Editar',
	};
	for (const [name, button] of Object.entries(buttonByScreen)) {
		await clickButton(page, button);
		await captureScreen(`full-medication-${name}`, 5);
		await goBack(page);
	}

	await clickButton(page, 'Histórico de doses');
	await clickButton(page, 'Mês anterior');
	await clickButton(page, /^Dia 1:/);
	await clickButton(page, /^01\/.* às 13:00/);
	await captureScreen('full-dose-form');
	await page.evaluate(() => window.dozelo.router.dismiss(2));

	await clickButton(page, 'Editar');
	await clickButton(page, 'Horário 1: 13:00');
	await fillField(page, 'Horário 1', '23:59');
	await clickButton(page, 'Pronto');
	await page.getByRole('radio', { name: 'Amanhã' }).click();
	await captureScreen('full-medication-change', 1);
	await clickButton(page, 'Salvar');
	await captureScreen('full-medication-review');
	await clickButton(page, 'Está certo');
	await page.getByRole('button', { name: 'Editar' }).waitFor();
	await goBack(page);
}

async function capturePharmacyScreens(page, captureScreen) {
	await openRoute(page, '/pharmacy');
	await clickButton(page, 'Gerar código');
	await clickButton(page, 'Autorizar e gerar código');
	const code = await readConnectionCode(page);
	await captureScreen('full-pharmacy-code');

	const pharmacySystem = await createPharmacySystem();
	const { linkId } = await pharmacySystem.redeemCode(code);
	await pharmacySystem.getSummary(linkId);
	await page.getByText(pharmacySystem.profile.name).first().scrollIntoViewIfNeeded();
	await captureScreen('full-pharmacy-linked');
	await captureStackRoutes(page, captureScreen, 'full', [
		'/pharmacy-shortcut',
		'/access-log',
		'/profile',
	]);
}

/** Captures the screens of a patient with 90 days of history. */
export async function captureFullAccount(page, captureScreen) {
	const credentials = createCredentials();
	await seedPatient(credentials);
	await submitCredentials(page, 'Entrar', credentials);
	await captureScreen('start-restore', 1);
	await page.waitForFunction(() => window.dozelo.services.sync.getState().lastSuccessAt);

	await captureTabs(page, captureScreen, 'full');
	await captureMedicationScreens(page, captureScreen);
	await capturePharmacyScreens(page, captureScreen);

	await openRoute(page, '/forms/measurement?kind=bp');
	await fillField(page, 'Sistólica (máxima)', '185');
	await fillField(page, 'Diastólica (mínima)', '100');
	await clickButton(page, 'Salvar');
	await captureScreen('full-emergency');
	await clickButton(page, 'Pronto');

	await page.evaluate(async () => {
		await window.dozelo.dependencies.api.auth.signOut();
		await window.dozelo.services.sync.syncNow();
	});
	await captureStackRoutes(page, captureScreen, 'full', ['/lost-session']);
}
