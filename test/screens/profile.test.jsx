import { screen, waitFor } from '@testing-library/react-native';

import { getSharing, NO_SHARING } from '@/db/pharmacy';
import { getUser } from '@/db/users';
import { fetchIdToken } from '@/test/helpers/emulatorRequests';
import { pressButton, typeText } from '@/test/helpers/interactions';
import { renderSyncedApp } from '@/test/helpers/renderApp';
import { linkPharmacy } from '@/test/helpers/sharing';
import { test } from '@/test/helpers/sharingTest';

const OFFLINE_MESSAGE = /É preciso ter conexão com a internet/;
const BLOOD_PRESSURE = { kind: 'bp', systolic: 150, diastolic: 95 };

const findWelcome = () => screen.findByRole('button', { name: 'Criar conta' });

/** Waits for the first sync, which would otherwise upload a record that is saved offline. */
async function renderProfile() {
	const app = await renderSyncedApp({ route: '/profile' });
	await screen.findByText('Tudo guardado na nuvem');
	return app;
}

async function renderProfileWithPendingReadings() {
	const app = await renderProfile();
	app.network.setOnline(false);
	await app.services.measurements.createMeasurement(BLOOD_PRESSURE);
	await app.services.measurements.createMeasurement(BLOOD_PRESSURE);
	await app.services.sync.syncNow();
	await screen.findByText('2 registros aguardando envio');
	return app;
}

async function pressButtons(...labels) {
	for (const label of labels) await pressButton(label);
}

describe('personal data', () => {
	test('saved allergies show in Profile', async () => {
		await renderProfile();

		await pressButton('Editar meus dados');
		await typeText('Alergias', 'Penicilina');
		await pressButton('Salvar');

		expect(await screen.findByText('Penicilina')).toBeOnTheScreen();
	});

	test('the birth year can be removed', async () => {
		const { database } = await renderProfile();

		await pressButton('Editar meus dados');
		await typeText('Ano de nascimento', '');
		await pressButton('Salvar');

		await waitFor(async () => expect((await database.read(getUser)).birthYear).toBeNull());
	});
});

describe('sync status', () => {
	test('offline, it counts the pending records and names the cause', async () => {
		await renderProfileWithPendingReadings();

		expect(await screen.findByText('2 registros aguardando envio')).toBeOnTheScreen();
		expect(await screen.findByText(/^Sem internet/)).toBeOnTheScreen();
	});

	test('the retry button uploads the pending records', async () => {
		const { network } = await renderProfileWithPendingReadings();
		// Unlike `setOnline`, this sends no event, so only the button can start the upload.
		jest.spyOn(network, 'isOnline').mockReturnValue(true);
		await screen.findByRole('button', { name: 'Tentar de novo', busy: false });

		await pressButton('Tentar de novo');

		expect(await screen.findByText('Tudo guardado na nuvem')).toBeOnTheScreen();
	});
});

describe('sign-out', () => {
	test('it returns to Welcome and leaves nothing of the pharmacy on the phone', async () => {
		const app = await renderProfile();
		await linkPharmacy(app);

		await pressButtons('Sair da conta', 'Sair');

		await findWelcome();
		expect(await app.database.read(getSharing)).toEqual(NO_SHARING);
	});

	test('pending records are counted, and staying signed in keeps them', async () => {
		await renderProfileWithPendingReadings();

		await pressButton('Sair da conta');
		await screen.findByText('2 registros ainda não foram enviados');
		await pressButton('Continuar na conta');

		expect(await screen.findByText('2 registros aguardando envio')).toBeOnTheScreen();
	});

	test('a record that is saved while the prompt is open gets its own warning', async () => {
		const { network, services } = await renderProfile();
		network.setOnline(false);
		await pressButton('Sair da conta');

		await services.measurements.createMeasurement(BLOOD_PRESSURE);
		await pressButton('Sair');

		expect(await screen.findByText('1 registro ainda não foi enviado')).toBeOnTheScreen();
	});

	test('pending records can be discarded', async () => {
		await renderProfileWithPendingReadings();

		await pressButtons('Sair da conta', 'Sair e perder 2 registros');

		expect(await findWelcome()).toBeOnTheScreen();
	});
});

describe('consent withdrawal', () => {
	test("it ends the pharmacy's access", async () => {
		const { linkId, listRecords } = await linkPharmacy(await renderProfile());

		await pressButtons('Retirar autorização', 'Retirar');

		await screen.findByText(/^Autorização retirada/);
		await expect(listRecords(linkId, 'measurements')).rejects.toThrow('returned 403');
	});

	test('offline, it asks for a connection and still shows the consent', async () => {
		const app = await renderProfile();
		await linkPharmacy(app);
		app.network.setOnline(false);

		await pressButtons('Retirar autorização', 'Retirar');

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
		expect(screen.getByText(/você autorizou mostrar: remédios, doses/)).toBeOnTheScreen();
	});
});

describe('access log', () => {
	test('it says when nobody has read the data', async () => {
		await renderProfile();

		await pressButton('Quem viu meus dados');

		expect(await screen.findByText('Ninguém viu seus dados')).toBeOnTheScreen();
	});

	test('it names the pharmacy, the categories that it read, and when', async () => {
		const { linkId, listRecords } = await linkPharmacy(await renderProfile());
		await listRecords(linkId, 'measurements');
		await listRecords(linkId, 'medications');

		await pressButton('Quem viu meus dados');

		expect(await screen.findByText('Viu: remédios e medições')).toBeOnTheScreen();
		expect(screen.getByText('Farmácia Boa Saúde')).toBeOnTheScreen();
		expect(screen.getByText(/^Último acesso: .+ às \d\d:\d\d$/)).toBeOnTheScreen();
	});

	test('offline, it offers a retry instead of an empty log', async () => {
		const { network } = await renderProfile();
		network.setOnline(false);
		await pressButton('Quem viu meus dados');
		await screen.findByText(OFFLINE_MESSAGE);

		network.setOnline(true);
		await pressButton('Tentar de novo');

		expect(await screen.findByText('Ninguém viu seus dados')).toBeOnTheScreen();
	});
});

describe('data export', () => {
	async function exportFile(documents, label) {
		await pressButtons('Exportar meus dados', label);
		await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
		return documents.sharedFiles[0].content;
	}

	test('a spreadsheet opens in the share sheet without a network', async () => {
		const { documents } = await renderProfileWithPendingReadings();

		expect(await exportFile(documents, 'Planilha de medições')).toContain(';Pressão;150;95;');
	});

	test('the complete copy has the consents, links and access log', async () => {
		const app = await renderProfile();
		const { linkId, listRecords } = await linkPharmacy(app);
		await listRecords(linkId, 'measurements');

		const { sharingHistory } = JSON.parse(await exportFile(app.documents, 'Exportar tudo'));

		expect(sharingHistory).toMatchObject({
			consents: [{ withdrawnAt: null }],
			pharmacyLinks: [{ id: linkId }],
			accessLog: [{ categories: ['readings'] }],
		});
	});

	test('offline, the complete copy says what it lacks', async () => {
		const { documents } = await renderProfileWithPendingReadings();

		await exportFile(documents, 'Exportar tudo');

		expect(await screen.findByText('Faltou uma parte no arquivo')).toBeOnTheScreen();
	});

	test('a file that cannot be written shows an error', async () => {
		const { documents } = await renderProfile();
		jest.spyOn(documents, 'writeTextFile').mockRejectedValue(new Error('Disk full'));

		await pressButtons('Exportar meus dados', 'Planilha de doses');

		expect(await screen.findByText(/^Não foi possível exportar/)).toBeOnTheScreen();
	});
});

describe('data deletion', () => {
	const answerDeletionPrompt = (label) =>
		pressButtons('Pedir exclusão dos dados', 'Excluir conta e dados', label);

	test('it disables the account and clears the phone', async () => {
		const { credentials, database } = await renderProfile();

		await answerDeletionPrompt('Sim, excluir tudo');

		await screen.findByText(/^Pedido recebido/);
		await findWelcome();
		expect(await database.read(getUser)).toBeNull();
		await expect(fetchIdToken(credentials)).rejects.toThrow('USER_DISABLED');
	});

	test('declining the confirmation keeps the account', async () => {
		const { api } = await renderProfile();
		const deletionSpy = jest.spyOn(api.callables, 'requestDataDeletion');

		await answerDeletionPrompt('Manter minha conta');

		expect(deletionSpy).not.toHaveBeenCalled();
	});

	test('offline, it asks for a connection and keeps the data', async () => {
		const { database, network } = await renderProfile();
		network.setOnline(false);

		await answerDeletionPrompt('Sim, excluir tudo');

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
		expect(await database.read(getUser)).toMatchObject({ displayName: 'Maria' });
	});
});
