import { screen } from '@testing-library/react-native';

import { listMedications } from '@/db/medications';
import { listDoses } from '@/test/helpers/doses';
import {
	chooseMenuAction,
	pickDateTime,
	pressButton,
	pressControl,
	typeText,
} from '@/test/helpers/interactions';
import {
	fillMedicationForm,
	listDoseReminders,
	renderWithMedications,
	saveForm,
	saveSchedule,
} from '@/test/helpers/medications';
import { renderApp, restartApp } from '@/test/helpers/renderApp';

const route = '/medications';

describe('a new medication', () => {
	let app;

	beforeEach(async () => {
		app = await renderApp({ now: '2027-01-07 07:00', route });
	});

	test('has no preselected days', async () => {
		await pressButton('Adicionar remédio');
		await pressButton('Salvar');

		expect(await screen.findByText('Escolha quando tomar.')).toBeOnTheScreen();
	});

	test('is read back in a sentence before it is saved', async () => {
		await fillMedicationForm({
			name: 'Alendronato',
			amount: ',5',
			kind: 'Alguns dias da semana',
			times: ['20:00', '08:00'],
		});
		await pressControl('checkbox', 'Sexta');
		await pressControl('checkbox', 'Segunda');
		await pressButton('Salvar');

		expect(
			await screen.findByText('Alendronato: ½ comprimido às 08:00 e 20:00, só segunda e sexta.'),
		).toBeOnTheScreen();
	});

	test('takes its active ingredients from the catalog', async () => {
		await fillMedicationForm({ name: 'diovan h', times: ['08:00'] });
		await pressButton(/^Diovan HCT/);
		await saveSchedule();

		expect(await app.database.read(listMedications)).toMatchObject([
			{ name: 'Diovan HCT', ingredient: 'Hidroclorotiazida; Valsartana' },
		]);
	});

	test('keeps its text when the patient cancels closing the form', async () => {
		await fillMedicationForm({ name: 'Chá de boldo' });

		await pressButton('Fechar');
		await pressButton('Continuar preenchendo');

		expect(screen.getByDisplayValue('Chá de boldo')).toBeOnTheScreen();
	});
});

describe('an edit', () => {
	let app;

	beforeEach(async () => {
		app = await renderWithMedications({
			now: '2027-01-07 12:00',
			route,
			medications: [{ times: ['16:00'], ingredient: 'Losartana potássica' }],
		});
		await chooseMenuAction('Losartana', 'Editar');
	});

	test('of the name drops the old ingredient', async () => {
		await typeText('Nome do remédio', 'Fórmula manipulada');
		await saveForm();

		expect(await app.database.read(listMedications)).toMatchObject([{ ingredient: null }]);
	});

	test('is shown when the form opens again', async () => {
		await typeText('Observações', 'Com água');
		await saveForm();

		await chooseMenuAction('Losartana', 'Editar');

		expect(await screen.findByDisplayValue('Com água')).toBeOnTheScreen();
	});

	test('of a time is not saved until the patient chooses when it starts', async () => {
		await pickDateTime('Horário 1', '17:50');
		await pressButton('Salvar');

		await screen.findByText(/^No fim da tela, escolha/);
		expect(await app.database.read(listMedications)).toMatchObject([{ times: ['16:00'] }]);
	});

	test.each([
		['Hoje', ['2027-01-07 17:50', '2027-01-08 17:50']],
		['Amanhã', ['2027-01-07 16:00', '2027-01-08 17:50']],
	])('of a time that starts "%s" leaves one dose a day', async (start, expectedDateTimes) => {
		await pickDateTime('Horário 1', '17:50');
		await pressControl('radio', start);
		await saveSchedule();

		const doses = await listDoses(app);
		expect(doses.slice(0, 2).map(({ dateTime }) => dateTime)).toEqual(expectedDateTimes);
	});
});

test('a paused medication has no reminder', async () => {
	const app = await renderWithMedications({ route });

	await chooseMenuAction('Losartana', 'Pausar');

	await screen.findByText('Pausado');
	expect(await listDoseReminders(app)).toEqual([]);
});

test('a resumed medication has its next dose again', async () => {
	await renderWithMedications({ route });
	await chooseMenuAction('Losartana', 'Pausar');
	await screen.findByText('Pausado');

	await chooseMenuAction('Losartana', 'Retomar');

	expect(await screen.findByText('Próxima dose: hoje às 08:00')).toBeOnTheScreen();
});

test('deleting a medication from its detail returns to the list', async () => {
	await renderWithMedications({ route });
	await pressButton(/^Losartana 50 mg/);

	await pressButton('Excluir');
	await pressButton('Excluir remédio');

	expect(await screen.findByText('Nenhum remédio ainda')).toBeOnTheScreen();
});

test('a notification tap that launches the app opens its medication', async () => {
	const app = await renderWithMedications();
	const [{ id }] = await app.database.read(listMedications);

	await restartApp(app, {
		seed: ({ services }) =>
			services.reminders.handleResponse({ action: 'open', data: { route: `/medication/${id}` } }),
	});

	expect(await screen.findByRole('button', { name: 'Histórico de doses' })).toBeOnTheScreen();
});

describe('the dose history', () => {
	beforeEach(async () => {
		const app = await renderWithMedications({ now: '2027-01-09 23:00', route });
		const takenIds = (await listDoses(app)).slice(0, 3).map(({ id }) => id);
		await app.services.doses.recordDoses(takenIds, 'taken');
		await pressButton(/^Losartana 50 mg/);
		await pressButton('Histórico de doses');
	});

	test('marks each day by how many doses were taken', async () => {
		const markedDays = await screen.findAllByLabelText(/^Dia \d+: .*tomou/i);

		expect(markedDays.map((day) => day.props.accessibilityLabel)).toEqual([
			'Dia 7: Tomou todas',
			'Dia 8: Tomou parte',
			'Dia 9: Não tomou',
		]);
	});

	test('lists only the doses of a selected day', async () => {
		await pressButton('Dia 8: Tomou parte');

		expect(screen.getAllByText('Esquecida')).toHaveLength(1);
	});
});
