import { screen } from '@testing-library/react-native';

import { CONSENT_CATEGORIES, CONSENT_VERSION } from '@/constants/consent';
import { CODE_LABEL_PATTERN, findDisplayedCode } from '@/test/helpers/connectionCode';
import { pressButton } from '@/test/helpers/interactions';
import { createPharmacySystem } from '@/test/helpers/pharmacySystem';
import { renderSyncedApp } from '@/test/helpers/renderApp';
import { generateCode, linkPharmacy } from '@/test/helpers/sharing';
import { test } from '@/test/helpers/sharingTest';

const getUserId = (app) => app.services.session.getState().userId;

test('no code appears without consent', async () => {
	const app = await renderSyncedApp({ route: '/pharmacy' });

	await pressButton('Gerar código');
	await pressButton('Não autorizo');

	expect(await screen.findByRole('button', { name: 'Gerar código' })).toBeOnTheScreen();
	expect(screen.queryByLabelText(CODE_LABEL_PATTERN)).not.toBeOnTheScreen();
	expect(await app.api.pharmacy.listConsents(getUserId(app))).toEqual([]);
});

test('a recorded consent yields an 8-character code that is valid for 24 hours', async () => {
	const app = await renderSyncedApp({ route: '/pharmacy' });

	await pressButton('Gerar código');
	await pressButton('Autorizar e gerar código');

	expect(await findDisplayedCode()).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
	expect(await screen.findByText('Vale por mais 24 horas')).toBeOnTheScreen();
	expect(await app.api.pharmacy.listConsents(getUserId(app))).toMatchObject([
		{ version: CONSENT_VERSION, categories: CONSENT_CATEGORIES, withdrawnAt: null },
	]);
});

test('the tab shows the pharmacy and its team once the code is redeemed', async () => {
	await renderSyncedApp({ route: '/pharmacy', seed: generateCode });
	const pharmacySystem = await createPharmacySystem();

	await pharmacySystem.redeemCode(await findDisplayedCode());

	expect(await screen.findByText('Farmácia Boa Saúde')).toBeOnTheScreen();
	expect(screen.getByText('Ana Ribeiro')).toBeOnTheScreen();
	expect(screen.getByText('Farmacêutica responsável')).toBeOnTheScreen();
});

test('unlinking revokes the link, and the pharmacy can no longer read the readings', async () => {
	const app = await renderSyncedApp({ route: '/pharmacy' });
	await app.services.measurements.createMeasurement({ kind: 'bp', systolic: 150, diastolic: 95 });
	const { linkId, listRecords } = await linkPharmacy(app);
	expect(await listRecords(linkId, 'measurements')).toHaveLength(1);

	await pressButton('Desconectar da farmácia');
	await pressButton('Desconectar');

	expect(await screen.findByRole('button', { name: 'Gerar código' })).toBeOnTheScreen();
	expect(await app.api.pharmacy.listLinks(getUserId(app))).toMatchObject([{ status: 'revoked' }]);
	await expect(listRecords(linkId, 'measurements')).rejects.toThrow('returned 403');
});
