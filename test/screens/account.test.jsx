import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STORAGE_CONSENT_VERSION } from '@/constants/consent';
import { getUser } from '@/db/users';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { sendJsonRequest } from '@/test/helpers/emulatorRequests';
import { PROJECT_ID } from '@/test/helpers/emulators';
import {
	pressButton,
	pressControl,
	typeText,
	waitUntilTextIsAbsent,
} from '@/test/helpers/interactions';
import { renderApp, restartApp } from '@/test/helpers/renderApp';
import { createTestDatabase } from '@/test/helpers/sqlite';

const DISCLAIMER = /não substitui consulta, diagnóstico nem tratamento/;
const LOST_SESSION_TITLE = 'Entre na sua conta de novo';
const BLOOD_PRESSURE = { kind: 'bp', systolic: 150, diastolic: 95 };

const renderSignedOutApp = (options) => renderApp({ isSignedIn: false, ...options });
const findWelcome = () => screen.findByRole('button', { name: 'Criar conta' });
const findToday = () => screen.findByRole('button', { name: 'Adicionar seu primeiro remédio' });

async function submitCredentials({ email, password }, buttonLabel) {
	await typeText('E-mail', email);
	await typeText('Senha', password);
	await pressButton(buttonLabel);
}

/** Creates an account with one uploaded reading, then starts a new phone at `route`. */
async function renderNewPhone(route) {
	const app = await renderApp();
	await app.services.measurements.createMeasurement(BLOOD_PRESSURE);
	await app.services.sync.syncNow();
	return restartApp(app, { route, database: createTestDatabase() });
}

async function listResetRecipients() {
	const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
	const { body } = await sendJsonRequest(url, { method: 'GET' });
	return body.oobCodes.map(({ email }) => email);
}

describe('welcome', () => {
	test('a first launch shows the disclaimer', async () => {
		await renderSignedOutApp();

		expect(await screen.findByText(DISCLAIMER)).toBeOnTheScreen();
	});

	test('the privacy notice needs no account', async () => {
		await renderSignedOutApp();

		await pressButton('Aviso de privacidade');

		expect(await screen.findByText('Seus direitos')).toBeOnTheScreen();
	});

	test.each([
		['/privacy', 'Entendi'],
		['/unknown', 'Ir para o início'],
	])('a link to %s leads back to Welcome', async (route, buttonLabel) => {
		await renderSignedOutApp({ route });

		await pressButton(buttonLabel);

		expect(await findWelcome()).toBeOnTheScreen();
	});
});

describe('account creation', () => {
	test('it leads to onboarding', async () => {
		const { credentials } = await renderSignedOutApp();

		await pressButton('Criar conta');
		await submitCredentials(credentials, 'Criar conta');

		expect(await screen.findByText('Qual é o seu nome?')).toBeOnTheScreen();
	});

	test('an email that has an account is pointed to sign-in', async () => {
		const { credentials } = await renderNewPhone('/sign-up');

		await submitCredentials(credentials, 'Criar conta');

		expect(await screen.findByText(/Este e-mail já tem uma conta/)).toBeOnTheScreen();
	});

	test('the password can be revealed', async () => {
		await renderSignedOutApp({ route: '/sign-up' });
		expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', true);

		await pressButton('Mostrar senha');

		expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', false);
	});
});

describe('sign-in', () => {
	test('a wrong password is explained and is not reported as a crash', async () => {
		const { credentials, crashReporter } = await renderNewPhone('/sign-in');

		await submitCredentials({ ...credentials, password: `${credentials.password}x` }, 'Entrar');

		expect(await screen.findByText(/O e-mail ou a senha não conferem/)).toBeOnTheScreen();
		expect(crashReporter.errors).toEqual([]);
	});

	test('after an offline refusal, the retry needs no retyping', async () => {
		const { credentials, network } = await renderNewPhone('/sign-in');
		network.setOnline(false);
		await submitCredentials(credentials, 'Entrar');
		await screen.findByText(/É preciso ter conexão com a internet/);

		network.setOnline(true);
		await pressButton('Tentar de novo');

		expect(await findToday()).toBeOnTheScreen();
	});

	test('a forgotten password sends a reset link to the typed email', async () => {
		const { credentials } = await renderNewPhone('/sign-in');
		await typeText('E-mail', credentials.email);

		await pressButton('Esqueci minha senha');
		await pressButton('Enviar link');

		await screen.findByText('Veja o seu e-mail');
		expect(await listResetRecipients()).toContain(credentials.email);
	});
});

describe('onboarding', () => {
	const renderOnboarding = (options) =>
		renderSignedOutApp({ seed: (app) => app.services.session.signUp(app.credentials), ...options });

	async function submitIdentity() {
		await typeText('Nome', 'Maria');
		await typeText('Ano de nascimento', '1954');
		await pressButton('Continuar');
	}

	async function reachRemindersStep() {
		await submitIdentity();
		await pressControl('checkbox', /não substitui o médico/);
		await pressControl('checkbox', /Autorizo guardar/);
		await pressButton('Aceitar e continuar');
	}

	test('it stores the profile with the storage consent, even offline', async () => {
		const { database, network } = await renderOnboarding();
		network.setOnline(false);

		await reachRemindersStep();
		await pressButton('Começar');

		await findToday();
		expect(await database.read(getUser)).toMatchObject({
			displayName: 'Maria',
			birthYear: 1954,
			storageConsentVersion: STORAGE_CONSENT_VERSION,
		});
	});

	test.each([
		['the storage consent', /não substitui o médico/, /precisa desta autorização/],
		['the disclaimer', /Autorizo guardar/, /^Marque que você entendeu/],
	])('it does not continue without %s', async (_name, checkedLabel, expectedError) => {
		await renderOnboarding();
		await submitIdentity();

		await pressControl('checkbox', checkedLabel);
		await pressButton('Aceitar e continuar');

		expect(await screen.findByText(expectedError)).toBeOnTheScreen();
	});

	test('a link to the last step starts from the first', async () => {
		await renderOnboarding({ route: '/onboarding/reminders' });

		expect(await screen.findByText('Qual é o seu nome?')).toBeOnTheScreen();
	});

	test('it asks for notifications and then for exact alarms', async () => {
		const notifier = createFakeNotifier({
			permissionStatus: 'undetermined',
			hasExactAlarms: false,
		});
		await renderOnboarding({ notifier });
		await reachRemindersStep();

		await pressButton('Permitir lembretes');
		await pressButton('Ativar alarmes');

		expect(notifier).toMatchObject({
			permissionStatus: 'granted',
			openedSettings: ['exactAlarms'],
		});
	});

	test('a denied notification permission does not block it', async () => {
		await renderOnboarding({ notifier: createFakeNotifier({ permissionStatus: 'denied' }) });
		await reachRemindersStep();

		await pressButton('Permitir depois e começar');

		expect(await findToday()).toBeOnTheScreen();
	});
});

describe('restore', () => {
	/** Signs in on a new phone whose restore requests fail. */
	async function renderFailedRestore() {
		const app = await renderNewPhone('/sign-in');
		jest.spyOn(app.api.records, 'pullUser').mockRejectedValue({ code: 'offline' });
		await submitCredentials(app.credentials, 'Entrar');
		await screen.findByText('A busca parou');
		return app;
	}

	test('a retry brings the records of the previous phone', async () => {
		const { api } = await renderFailedRestore();

		const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
		api.records.pullUser.mockRestore();
		fireEvent.press(retryButton);

		expect(await screen.findByText(/150\/95/)).toBeOnTheScreen();
	});

	test('signing out leaves a restore that keeps failing', async () => {
		await renderFailedRestore();

		await pressButton('Sair da conta');
		await pressButton('Sair');

		expect(await findWelcome()).toBeOnTheScreen();
	});

	/** Signs in on a new phone whose older history never arrives, and opens Profile. */
	async function renderUnfinishedRestore() {
		const { api, credentials, services } = await renderNewPhone('/sign-in');
		const { pullPage } = api.records;
		jest
			.spyOn(api.records, 'pullPage')
			.mockImplementation((query) =>
				services.sync.getState().restore.phase === 'history'
					? new Promise(() => {})
					: pullPage(query),
			);

		await submitCredentials(credentials, 'Entrar');
		await pressButton('Perfil');
	}

	test('Profile shows the progress while the older history is still arriving', async () => {
		await renderUnfinishedRestore();

		expect(await screen.findByText('2 registros recebidos')).toBeOnTheScreen();
	});

	test('a report says that it needs the older history', async () => {
		await renderUnfinishedRestore();

		await pressButton(/^Relatório/);
		await pressButton('Gerar PDF');

		expect(await screen.findByText(/^Espere seu histórico chegar/)).toBeOnTheScreen();
	});
});

describe('lost session', () => {
	/** Drops the Auth session, saves a reading that cannot upload, and opens the recovery screen. */
	async function renderLostSession() {
		const app = await renderApp({ seed: ({ services }) => services.sync.syncNow() });
		await app.api.auth.signOut();
		await app.services.measurements.createMeasurement(BLOOD_PRESSURE);
		await pressButton('Entrar de novo');
		return app;
	}

	test('signing in again removes the banner and uploads the pending reading', async () => {
		const { credentials, services } = await renderLostSession();

		await typeText('Senha', credentials.password);
		await pressButton('Entrar');

		await findToday();
		await waitUntilTextIsAbsent(LOST_SESSION_TITLE);
		await waitFor(() => expect(services.sync.getState().pendingCount).toBe(0));
	});

	test('the password can be reset without clearing the phone', async () => {
		const { credentials } = await renderLostSession();

		await pressButton('Esqueci minha senha');
		await pressButton('Enviar link');

		await screen.findByText('Veja o seu e-mail');
		expect(await listResetRecipients()).toContain(credentials.email);
	});

	test('the phone can be cleared after a warning about the pending reading', async () => {
		const { database } = await renderLostSession();

		await pressButton('Sair e limpar este celular');
		await pressButton('Sair e perder 1 registro');

		await findWelcome();
		expect(await database.read(getUser)).toBeNull();
	});
});
