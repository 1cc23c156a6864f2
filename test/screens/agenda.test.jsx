import { act, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { listUpcomingAppointments } from '@/db/appointments';
import { createFakeClock } from '@/test/fakes/clock';
import {
	chooseMenuAction,
	pickDateTime,
	pressButton,
	pressControl,
	typeText,
	waitUntilTextIsAbsent,
} from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

const NOW = '2027-01-07 10:00';

const toInstant = (dateTime) => createFakeClock(dateTime).getNow().getTime();

const CARDIOLOGIST = {
	type: 'appointment',
	title: 'Cardiologista',
	startsAt: toInstant('2027-01-14 09:30'),
	reminderOffsetMin: 1440,
};

function renderAgenda(appointments = [], route = '/agenda') {
	const seed = ({ services }) =>
		Promise.all(appointments.map(services.appointments.scheduleAppointment));
	return renderApp({ route, now: NOW, seed });
}

async function fillNewAppointment(title, date, time) {
	await pressButton('Adicionar consulta ou exame');
	await typeText('Título', title);
	await pickDateTime('Data', date);
	await pickDateTime('Hora', time);
}

function expectReminderTimes({ notifier }, dateTimes) {
	return waitFor(() =>
		expect(notifier.getScheduled().map(({ fireAt }) => fireAt)).toEqual(dateTimes.map(toInstant)),
	);
}

describe('adding', () => {
	test('a new exam is listed with its details', async () => {
		await renderAgenda();
		await fillNewAppointment(' Hemograma ', '2027-01-08', '07:15');
		await pressControl('radio', 'Exame');
		await typeText('Profissional ou local', 'Laboratório Central');
		await pressControl('radio', '1 hora antes');
		await typeText('Observações', 'Jejum de 8 horas');
		await pressButton('Salvar');

		expect(await screen.findByRole('button', { name: /^Hemograma/ })).toHaveTextContent(
			/Amanhã às 07:15.*Exame · Laboratório Central.*Jejum de 8 horas.*Lembrete 1 hora antes/,
		);
	});

	test('an empty form names each missing field', async () => {
		await renderAgenda();
		await pressButton('Adicionar consulta ou exame');
		await pressButton('Salvar');

		expect(await screen.findByText('Escreva qual é a consulta ou o exame.')).toBeOnTheScreen();
		expect(screen.getByText('Escolha a data.')).toBeOnTheScreen();
		expect(screen.getByText('Escolha a hora.')).toBeOnTheScreen();
	});

	test('a reminder whose time has passed can be changed before the save', async () => {
		const app = await renderAgenda();
		await fillNewAppointment('Dentista', '2027-01-07', '16:00');
		await pressButton('Salvar');
		await pressButton('Trocar o lembrete');
		await pressControl('radio', '1 hora antes');
		await pressButton('Salvar');

		await expectReminderTimes(app, ['2027-01-07 15:00']);
	});

	test('a past appointment is saved to the history after a confirmation', async () => {
		await renderAgenda();
		await fillNewAppointment('Dentista', '2027-01-04', '16:00');
		await pressButton('Salvar');
		await pressButton('Salvar assim mesmo');

		expect(await screen.findByText('Histórico')).toBeOnTheScreen();
		expect(screen.getByText('Nenhuma consulta ou exame pela frente.')).toBeOnTheScreen();
	});

	test('an appointment saved offline is pending sync until the connection returns', async () => {
		const { network } = await renderAgenda();
		await act(async () => network.setOnline(false));
		await fillNewAppointment('Dentista', '2027-01-20', '16:00');
		await pressButton('Salvar');
		expect(await screen.findByText('Aguardando envio')).toBeOnTheScreen();

		await act(async () => network.setOnline(true));

		await waitUntilTextIsAbsent('Aguardando envio');
	});
});

describe('changing', () => {
	test('a new time replaces the reminder', async () => {
		const app = await renderAgenda([CARDIOLOGIST]);
		await chooseMenuAction('Cardiologista', 'Editar');
		await pickDateTime('Hora', '14:00');
		await pressButton('Salvar');

		await expectReminderTimes(app, ['2027-01-13 14:00']);
	});

	test('a note is added to a past appointment without a confirmation', async () => {
		await renderAgenda([{ ...CARDIOLOGIST, startsAt: toInstant('2027-01-04 09:30') }]);
		await chooseMenuAction('Cardiologista', 'Editar');
		await typeText('Observações', 'Voltar em 6 meses');
		await pressButton('Salvar');

		expect(await screen.findByText('Voltar em 6 meses')).toBeOnTheScreen();
	});

	test.each([
		['Marcar como realizado', 'Realizada'],
		['Marcar como cancelado', 'Cancelada'],
	])('"%s" shows the status and removes the reminder', async (actionLabel, expectedBadge) => {
		const app = await renderAgenda([CARDIOLOGIST]);
		await expectReminderTimes(app, ['2027-01-13 09:30']);
		await chooseMenuAction('Cardiologista', actionLabel);

		expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
		await expectReminderTimes(app, []);
	});

	test('a reopened appointment has its reminder again', async () => {
		const app = await renderAgenda([{ ...CARDIOLOGIST, status: 'cancelled' }]);
		await chooseMenuAction('Cardiologista', 'Voltar para agendado');

		await expectReminderTimes(app, ['2027-01-13 09:30']);
	});

	test('a cancelled appointment that gets a new date has a reminder again', async () => {
		const app = await renderAgenda([{ ...CARDIOLOGIST, status: 'cancelled' }]);
		await chooseMenuAction('Cardiologista', 'Editar');
		await pickDateTime('Data', '2027-02-02');
		await pressButton('Salvar');

		await expectReminderTimes(app, ['2027-02-01 09:30']);
	});

	test('a confirmed deletion removes the appointment and its reminder', async () => {
		const app = await renderAgenda([CARDIOLOGIST]);
		await expectReminderTimes(app, ['2027-01-13 09:30']);
		await chooseMenuAction('Cardiologista', 'Excluir');
		await pressButton('Excluir');

		expect(await screen.findByText('Sua agenda está vazia')).toBeOnTheScreen();
		await expectReminderTimes(app, []);
	});

	test('a declined deletion keeps the appointment', async () => {
		const { database, clock } = await renderAgenda([CARDIOLOGIST]);
		await chooseMenuAction('Cardiologista', 'Excluir');
		await pressButton('Cancelar');

		expect(await database.read((db) => listUpcomingAppointments(db, clock.getNow()))).toHaveLength(
			1,
		);
	});
});

describe('from Today', () => {
	test('a tap on the fired reminder opens the Agenda', async () => {
		const app = await renderAgenda([CARDIOLOGIST], '/');
		await expectReminderTimes(app, ['2027-01-13 09:30']);
		app.clock.setTime('2027-01-13 09:30');
		const [notification] = app.notifier.fireDue(app.clock.getNow());

		await act(async () => app.notifier.sendResponse(notification, 'open'));

		expect(notification).toMatchObject({
			title: 'Consulta: amanhã às 09:30',
			body: 'Cardiologista',
		});
		await waitFor(() => expect(screen).toHavePathname('/agenda'));
	});

	test('the next appointment opens the Agenda', async () => {
		await renderAgenda([CARDIOLOGIST], '/');
		await pressButton(/^Cardiologista/);

		expect(screen).toHavePathname('/agenda');
	});

	test('the following appointment is shown once the next one has started', async () => {
		const exam = { type: 'exam', title: 'Hemograma', startsAt: toInstant('2027-01-07 11:00') };
		const { clock } = await renderAgenda([CARDIOLOGIST, exam], '/');
		expect(await screen.findByText('Hemograma')).toBeOnTheScreen();

		clock.setTime('2027-01-07 11:01');

		expect(await screen.findByText('Cardiologista')).toBeOnTheScreen();
	});
});
