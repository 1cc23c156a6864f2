import { screen } from '@testing-library/react-native';

import DoseRow from '@/components/today/DoseRow';
import * as doseFormat from '@/lib/doseFormat';
import { listDoses } from '@/test/helpers/doses';
import {
	chooseMenuAction,
	pickDateTime,
	pressButton,
	pressControl,
} from '@/test/helpers/interactions';
import { renderWithMedications, saveForm } from '@/test/helpers/medications';
import { restartApp } from '@/test/helpers/renderApp';

// The real component, with its renders recorded.
jest.mock('@/components/today/DoseRow', () =>
	jest.fn(jest.requireActual('@/components/today/DoseRow').default),
);

test.each([
	['Tomei', 'Tomada às 08:05'],
	['Pular', 'Pulada'],
	['Adiar 10 min', 'Adiada até 08:15'],
])('"%s" on a due dose shows "%s"', async (action, expectedState) => {
	await renderWithMedications({ now: '2027-01-07 08:05' });

	await pressButton(`${action}: Losartana das 08:00`);

	expect(await screen.findByText(expectedState)).toBeOnTheScreen();
});

test('"take all" takes only the doses of its group', async () => {
	await renderWithMedications({ now: '2027-01-07 08:05', medications: [{}, { name: 'Glifage' }] });

	await pressButton('Tomei todos das 08:00');

	expect(await screen.findByLabelText('2 de 4 doses tomadas')).toBeOnTheScreen();
});

test('undo makes a taken dose due again', async () => {
	await renderWithMedications({ now: '2027-01-07 08:05' });
	await pressButton('Tomei: Losartana das 08:00');
	await screen.findByText('Tomada às 08:05');

	await chooseMenuAction('Losartana das 08:00', 'Desfazer');

	expect(await screen.findByText('Está na hora')).toBeOnTheScreen();
});

test('a dose that is hours ahead is not taken without a confirmation', async () => {
	const app = await renderWithMedications({ now: '2027-01-07 08:05' });

	await pressButton('Tomei: Losartana das 20:00');
	await pressButton('Cancelar');

	expect((await listDoses(app))[1].status).toBe('pending');
});

test('a missed dose is recorded with the time at which it was taken', async () => {
	await renderWithMedications({ now: '2027-01-07 12:00' });

	await pressButton('Registrar: Losartana das 08:00');
	await pressControl('radio', 'Tomei');
	await pickDateTime('Hora', '09:15');
	await saveForm();

	expect(await screen.findByText('Tomada às 09:15')).toBeOnTheScreen();
});

test('a late record refuses a future time', async () => {
	await renderWithMedications({ now: '2027-01-07 12:00' });

	await pressButton('Registrar: Losartana das 08:00');
	await pressControl('radio', 'Tomei');
	await pickDateTime('Hora', '12:01');
	await pressButton('Salvar');

	expect(await screen.findByText(/^Esse horário ainda não chegou/)).toBeOnTheScreen();
});

test("Today moves to the next day at midnight and keeps last night's pending dose", async () => {
	const app = await renderWithMedications({
		now: '2027-01-07 23:50',
		medications: [{ times: ['23:00'] }],
	});
	await screen.findByText('Está na hora');

	app.clock.setTime('2027-01-08 00:20');
	await screen.findByText('Ontem, 23:00');
	await pressButton('Tomei: Losartana de ontem, das 23:00');

	await screen.findByText('Tomada às 00:20');
	expect((await listDoses(app)).slice(0, 2).map(({ status }) => status)).toEqual([
		'taken',
		'pending',
	]);
});

test('a cold start without a network shows the doses', async () => {
	const app = await renderWithMedications({ now: '2027-01-07 08:05' });
	app.network.setOnline(false);

	await restartApp(app);

	expect(await screen.findByText('Está na hora')).toBeOnTheScreen();
});

test('a dose taken offline shows the pending-sync marker', async () => {
	const app = await renderWithMedications({ now: '2027-01-07 08:05' });
	await app.services.sync.syncNow();
	app.network.setOnline(false);

	await pressButton('Tomei: Losartana das 08:00');

	expect(await screen.findByText('Aguardando envio')).toBeOnTheScreen();
});

test('a dose that SQLite cannot store shows an error', async () => {
	const app = await renderWithMedications({ now: '2027-01-07 08:05' });
	await app.services.sync.syncNow();
	await app.database.read((db) => db.run('PRAGMA query_only = ON'));

	await pressButton('Tomei: Losartana das 08:00');

	expect(await screen.findByText(/^Não foi possível salvar/)).toBeOnTheScreen();
});

test('taking a dose does not render the other time groups again', async () => {
	const app = await renderWithMedications({
		now: '2027-01-07 08:05',
		medications: [{ times: ['08:00'] }, { name: 'Sinvastatina', times: ['22:00'] }],
	});
	await app.services.sync.syncNow();
	await screen.findByText('Sinvastatina 50 mg');
	// The snooze appears after a refetch, which also brings the acknowledged uploads.
	await pressButton('Adiar 10 min: Losartana das 08:00');
	await screen.findByText('Adiada até 08:15');
	DoseRow.mockClear();

	await pressButton('Tomei: Losartana das 08:00');
	await screen.findByText('Tomada às 08:05');

	const renderedNames = DoseRow.mock.calls.map(([{ dose }]) => dose.medicationName);
	expect(new Set(renderedNames)).toEqual(new Set(['Losartana']));
});

test('after a screen throws, the error boundary leads back to Today', async () => {
	await renderWithMedications({ now: '2027-01-07 08:05', route: '/medications' });
	await screen.findByText('Losartana 50 mg');
	const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
	const formatSpy = jest.spyOn(doseFormat, 'formatMedicationName').mockImplementation(() => {
		throw new Error('Injected render failure');
	});
	await pressButton(/^Losartana 50 mg/);
	await screen.findByText('Algo deu errado');
	formatSpy.mockRestore();
	consoleSpy.mockRestore();

	await pressButton('Ir para o início');

	expect(await screen.findByText('Está na hora')).toBeOnTheScreen();
});

test('an earlier group is collapsed to its counts, and expands on a tap', async () => {
	await renderWithMedications({ now: '2027-01-07 20:05', medications: [{}, { name: 'Glifage' }] });

	await pressButton('08:00: 2 esquecidas');

	expect(screen.getAllByText('Esquecida')).toHaveLength(2);
});
