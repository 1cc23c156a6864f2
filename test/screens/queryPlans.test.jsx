import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, typeText } from '@/test/helpers/interactions';
import { saveForm } from '@/test/helpers/medications';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import { renderApp } from '@/test/helpers/renderApp';
import { createTestDatabase, openSqliteConnection } from '@/test/helpers/sqlite';

async function performEverydayActions(database) {
	const app = await renderApp({
		database,
		now: '2027-01-07 07:30',
		seed: ({ services }) => services.medications.createMedication({ ...LOSARTAN, stockAmount: 30 }),
	});
	await pressButton('Tomei: Losartana das 08:00');
	await pressButton('Registrar pressão');
	await typeText('Sistólica (máxima)', '130');
	await typeText('Diastólica (mínima)', '80');
	await saveForm();
	act(() => router.navigate('/measurements'));
	await screen.findByText('Histórico');
	act(() => router.navigate('/medications'));
	await pressButton(/^Losartana 50 mg/);
	await pressButton('Histórico de doses');
	await screen.findByLabelText('Dia 7: Tomou todas');
	await app.services.sync.syncNow();
}

test('everyday use reads doses and readings only through index ranges', async () => {
	const connection = openSqliteConnection();
	const querySpy = jest.spyOn(connection, 'executeQuery');
	await performEverydayActions(createTestDatabase(connection));

	const planSteps = [];
	for (const [sql, params] of new Map(querySpy.mock.calls)) {
		if (!/^(select|update).*"(doseEvents|measurements)"/.test(sql)) continue;
		const rows = await connection.executeQuery(`explain query plan ${sql}`, params);
		planSteps.push(...rows.map((row) => row.at(-1)));
	}

	expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH doseEvents/));
	// The pendingSync indexes are partial: they hold only the rows that wait for an upload.
	expect(
		planSteps.filter((step) => /^SCAN (doseEvents|measurements)(?!.*_pendingSync)/.test(step)),
	).toEqual([]);
});
