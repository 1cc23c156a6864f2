import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { PHARMACY_TAB_URL } from '@/constants/links';
import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeShortcuts } from '@/test/fakes/shortcuts';
import { CODE_LABEL_PATTERN, findDisplayedCode } from '@/test/helpers/connectionCode';
import { pressButton, pressControl, typeText } from '@/test/helpers/interactions';
import { createPharmacySystem, PHARMACY_PROFILE } from '@/test/helpers/pharmacySystem';
import { renderSyncedApp, restartApp } from '@/test/helpers/renderApp';
import { generateCode, linkPharmacy } from '@/test/helpers/sharing';
import { test } from '@/test/helpers/sharingTest';

const OFFLINE_MESSAGE = /É preciso ter conexão com a internet/;

const renderPharmacyTab = (options) => renderSyncedApp({ route: '/pharmacy', ...options });

async function renderLinkedTab(options) {
	const app = await renderPharmacyTab({ seed: linkPharmacy, ...options });
	await screen.findByText(PHARMACY_PROFILE.name);
	return app;
}

describe('consent', () => {
	test('the pharmacy cannot read a category that the patient turned off', async () => {
		await renderPharmacyTab();
		await pressButton('Gerar código');
		await pressControl('switch', 'Agenda');
		await pressButton('Autorizar e gerar código');

		const { redeemCode, listRecords } = await createPharmacySystem();
		const { linkId } = await redeemCode(await findDisplayedCode());

		await expect(listRecords(linkId, 'appointments')).rejects.toThrow('returned 403');
		await expect(listRecords(linkId, 'measurements')).resolves.toEqual([]);
	});

	test('at least one category is required', async () => {
		await renderSyncedApp({ route: '/forms/consent' });

		for (const label of ['Remédios', 'Doses', 'Medições', 'Agenda', 'Alergias']) {
			await pressControl('switch', label);
		}

		expect(screen.getByText(/ligue pelo menos um item/)).toBeOnTheScreen();
		expect(screen.queryByText('Autorizar e gerar código')).not.toBeOnTheScreen();
	});

	test('offline, it asks for a connection and records nothing', async () => {
		const { api, network, services } = await renderSyncedApp({ route: '/forms/consent' });
		network.setOnline(false);

		await pressButton('Autorizar e gerar código');

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
		expect(await api.pharmacy.listConsents(services.session.getState().userId)).toEqual([]);
	});
});

describe('connection code', () => {
	test('the visible groups are the code that a screen reader spells', async () => {
		await renderPharmacyTab({ seed: generateCode });
		const code = await findDisplayedCode();

		expect(screen.getByLabelText(CODE_LABEL_PATTERN)).toHaveTextContent(code);
	});

	test('the countdown follows the clock', async () => {
		const { clock } = await renderPharmacyTab({ seed: generateCode });

		clock.advanceTime(61 * MINUTE_MS);

		expect(await screen.findByText('Vale por mais 22 horas e 59 minutos')).toBeOnTheScreen();
	});

	test('an expired code is hidden', async () => {
		const { clock } = await renderPharmacyTab({ seed: generateCode });

		clock.advanceTime(DAY_MS);

		expect(await screen.findByText('O código venceu')).toBeOnTheScreen();
		expect(screen.queryByLabelText(CODE_LABEL_PATTERN)).not.toBeOnTheScreen();
	});

	test('a phone whose clock is two days ahead still shows a new code', async () => {
		const clock = createFakeClock();
		clock.advanceTime(2 * DAY_MS);

		await renderPharmacyTab({ seed: generateCode, clock });

		expect(await screen.findByText('Vale por mais 24 horas')).toBeOnTheScreen();
	});

	test('it survives a restart without a network', async () => {
		const app = await renderPharmacyTab({ seed: generateCode });
		const code = await findDisplayedCode();
		app.network.setOnline(false);

		await restartApp(app, { route: '/pharmacy' });

		expect(await findDisplayedCode()).toBe(code);
	});

	test('regenerating shows a code that replaces the previous one', async () => {
		await renderPharmacyTab({ seed: generateCode });
		const previousCode = await findDisplayedCode();

		await pressButton('Gerar novo código');

		await waitFor(async () => expect(await findDisplayedCode()).not.toBe(previousCode));
		const { redeemCode } = await createPharmacySystem();
		await expect(redeemCode(previousCode)).rejects.toThrow('returned 404');
	});

	test('a code whose response never reached this phone replaces the stored one', async () => {
		const { api } = await renderPharmacyTab({ seed: generateCode });

		const { code } = await api.callables.generateConnectionCode();

		await waitFor(async () => expect(await findDisplayedCode()).toBe(code));
	});

	test('offline, regenerating asks for a connection and keeps the code', async () => {
		const { network } = await renderPharmacyTab({ seed: generateCode });
		const code = await findDisplayedCode();
		network.setOnline(false);

		await pressButton('Gerar novo código');

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
		expect(await findDisplayedCode()).toBe(code);
	});

	test('a lost session asks for sign-in, after which the tab follows the server again', async () => {
		const { api, credentials } = await renderPharmacyTab({ seed: generateCode });
		await api.auth.signOut();
		await pressButton('Gerar novo código');
		await pressButton('Entrar de novo');
		await typeText('Senha', credentials.password);
		await pressButton('Entrar');

		const { redeemCode } = await createPharmacySystem();
		await redeemCode(await findDisplayedCode());

		expect(await screen.findByText(PHARMACY_PROFILE.name)).toBeOnTheScreen();
	});

	test('a redemption while offline shows once the network returns', async () => {
		const { network } = await renderPharmacyTab({ seed: generateCode });
		network.setOnline(false);
		const { redeemCode } = await createPharmacySystem();
		await redeemCode(await findDisplayedCode());

		network.setOnline(true);

		expect(await screen.findByText(PHARMACY_PROFILE.name)).toBeOnTheScreen();
	});
});

describe('linked pharmacy', () => {
	test('its team shows after a restart without a network', async () => {
		const app = await renderLinkedTab();
		app.network.setOnline(false);

		await restartApp(app, { route: '/pharmacy' });

		expect(await screen.findByText('Ana Ribeiro')).toBeOnTheScreen();
	});

	test('a logo that the pharmacy adds later shows at once', async () => {
		const { sendRequest } = await linkPharmacy(await renderPharmacyTab());
		await screen.findByText(PHARMACY_PROFILE.name);
		const logoUrl = 'https://example.com/logo.png';

		await sendRequest('PUT', '/v1/pharmacy', { ...PHARMACY_PROFILE, logoUrl });

		expect(await screen.findByTestId('pharmacyLogo', { includeHiddenElements: true })).toHaveProp(
			'source',
			[{ uri: logoUrl }],
		);
	});

	test('the call button dials its number', async () => {
		const { dialer } = await renderLinkedTab();

		await pressButton('Ligar para a farmácia');

		expect(dialer.dialedNumbers).toEqual([PHARMACY_PROFILE.phone]);
	});

	test('a device that cannot call shows the number', async () => {
		await renderLinkedTab({ dialer: { dialNumber: () => Promise.reject(new Error('No dialer')) } });

		await pressButton('Ligar para a farmácia');

		expect(await screen.findByText(/O número é \(19\) 3000-0000/)).toBeOnTheScreen();
	});

	test('the home screen shortcut opens the Pharmacy tab', async () => {
		const app = await renderLinkedTab();

		await pressButton('Adicionar à tela inicial');
		await waitFor(() => expect(app.shortcuts.requests).toHaveLength(1));
		const [{ url }] = app.shortcuts.requests;
		// Without a `route`, the router asks for the launch URL: the first on Android, the second on iOS.
		jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
		jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
		await restartApp(app, { route: null });

		expect(await screen.findByText(PHARMACY_PROFILE.name)).toBeOnTheScreen();
	});

	test("without pinned shortcuts, the platform's instructions show", async () => {
		await renderLinkedTab({ shortcuts: createFakeShortcuts({ isSupported: false }) });

		await pressButton('Adicionar à tela inicial');

		const expectedText = Platform.OS === 'ios' ? PHARMACY_TAB_URL : /arraste para a tela inicial/;
		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	test('offline, unlinking asks for a connection and stays linked', async () => {
		const { network } = await renderLinkedTab();
		network.setOnline(false);

		await pressButton('Desconectar da farmácia');
		await pressButton('Desconectar');

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
		expect(screen.getByText(PHARMACY_PROFILE.name)).toBeOnTheScreen();
	});

	test('unlinking on another phone removes the pharmacy and the redeemed code', async () => {
		const { api } = await renderLinkedTab();

		await api.callables.unlinkPharmacy();

		expect(await screen.findByRole('button', { name: 'Gerar código' })).toBeOnTheScreen();
	});
});
