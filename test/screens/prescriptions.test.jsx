import { screen } from '@testing-library/react-native';

import { listMedications } from '@/db/medications';
import { calculateAdherence } from '@/lib/adherence';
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
import { renderApp } from '@/test/helpers/renderApp';
import { linkPharmacy } from '@/test/helpers/sharing';

let app;

describe('an as-needed medication', () => {
	beforeEach(async () => {
		app = await renderApp({ now: '2027-01-07 15:30' });
		await fillMedicationForm({ name: 'Dipirona', kind: 'Só quando precisar' });
		await saveSchedule();
	});

	test('has no reminder', async () => {
		expect(await listDoseReminders(app)).toEqual([]);
	});

	test('is logged from Today, without an effect on adherence', async () => {
		await pressButton('Tomei agora: Dipirona');

		await screen.findByText('Última vez: hoje às 15:30');
		expect(calculateAdherence(await listDoses(app), app.clock.getNow()).percent).toBeNull();
	});

	test('is not logged twice by a repeated tap', async () => {
		await pressButton('Tomei agora: Dipirona');
		await screen.findByText('Última vez: hoje às 15:30');

		await pressButton('Tomei agora: Dipirona');
		await pressButton('Cancelar');

		expect(await listDoses(app)).toHaveLength(1);
	});
});

describe('a course every 8 hours for 7 days', () => {
	beforeEach(async () => {
		app = await renderApp({ now: '2027-01-07 14:05', route: '/medications' });
		await fillMedicationForm({ name: 'Amoxicilina', kind: 'De horas em horas, por alguns dias' });
		await pressControl('radio', '8 em 8');
		await typeText('Por quantos dias', '7');
		await pickDateTime('Hora da primeira dose', '14:00');
		await saveSchedule();
	});

	test('has exactly 21 doses', async () => {
		app.clock.setTime('2027-01-20 12:00');
		await app.services.doses.reconcileDoses();

		const dateTimes = (await listDoses(app)).map(({ dateTime }) => dateTime);
		expect([dateTimes.length, dateTimes[0], dateTimes.at(-1)]).toEqual([
			21,
			'2027-01-07 14:00',
			'2027-01-14 06:00',
		]);
	});

	test('shows as finished after its last dose', async () => {
		app.clock.setTime('2027-01-14 09:00');

		expect(await screen.findByText('Tratamento concluído')).toBeOnTheScreen();
	});
});

test('a medication with an amount per time has the right amount in each reminder', async () => {
	app = await renderApp({ now: '2027-01-07 06:00' });
	await fillMedicationForm({ name: 'Insulina NPH', times: ['07:00', '22:00'] });
	await pressControl('radio', 'UI');
	await pressControl('checkbox', 'A quantidade muda conforme o horário');
	await typeText('Quantidade no horário 1', '20');
	await typeText('Quantidade no horário 2', '10');
	await saveSchedule();

	const [morning, night] = await listDoseReminders(app);
	expect([morning.body, night.body]).toEqual([
		expect.stringContaining('20 UI'),
		expect.stringContaining('10 UI'),
	]);
});

test('a medication every other day keeps its interval across the end of a month', async () => {
	app = await renderApp({ now: '2027-01-29 07:00' });
	await fillMedicationForm({
		name: 'Varfarina',
		amount: '1/2',
		kind: 'Dia sim, dia não ou outro intervalo',
		times: ['18:00'],
	});
	await saveSchedule();

	expect((await listDoses(app)).slice(0, 3)).toMatchObject([
		{ dateTime: '2027-01-29 18:00', doseAmount: 0.5 },
		{ dateTime: '2027-01-31 18:00', doseAmount: 0.5 },
		{ dateTime: '2027-02-02 18:00', doseAmount: 0.5 },
	]);
});

test('30 tablets at 2 a day last 15 days', async () => {
	await renderApp({ now: '2027-01-07 07:00', route: '/medications' });
	await fillMedicationForm({ name: 'Losartana', times: ['08:00', '20:00'] });
	await pressControl('checkbox', 'Avisar quando estiver acabando');
	await typeText('Quanto você tem agora', '30');
	await saveSchedule();

	await pressButton(/^Losartana/);

	expect(await screen.findByText('Em estoque: 30 comprimidos, para 15 dias')).toBeOnTheScreen();
});

test('a change of unit says that the stock needs a new count', async () => {
	await renderWithMedications({ route: '/medications', medications: [{ stockAmount: 30 }] });

	await chooseMenuAction('Losartana', 'Editar');
	await pressControl('radio', 'ml');
	await pressControl('radio', 'Hoje');
	await pressButton('Salvar');

	expect(await screen.findByText(/A unidade mudou.*conte de novo/)).toBeOnTheScreen();
});

test('a low stock has a notice that calls the linked pharmacy', async () => {
	const { dialer } = await renderWithMedications({
		medications: [{ stockAmount: 10 }],
		seed: linkPharmacy,
	});

	await pressButton('Ligar para a farmácia');

	expect(dialer.dialedNumbers).toEqual([expect.stringContaining('3000')]);
});

describe('a stock for 5 days', () => {
	beforeEach(async () => {
		app = await renderWithMedications({
			now: '2027-01-07 07:30',
			medications: [{ stockAmount: 10 }],
		});
		await screen.findByText('Losartana está acabando');
	});

	test('is restored when a dose is undone', async () => {
		await pressButton('Tomei: Losartana das 08:00');
		await screen.findByText(/^Em estoque: 9 comprimidos/);

		await chooseMenuAction('Losartana das 08:00', 'Desfazer');

		expect(await screen.findByText(/^Em estoque: 10 comprimidos/)).toBeOnTheScreen();
	});

	test('grows by a refill', async () => {
		await pressButton('Repor estoque');
		await typeText('Quanto você comprou', '30');
		await saveForm();

		expect(await app.database.read(listMedications)).toMatchObject([{ stockAmount: 40 }]);
	});
});
