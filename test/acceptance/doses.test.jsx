import { screen, waitFor } from '@testing-library/react-native';

import { listDoses } from '@/test/helpers/doses';
import { pressButton } from '@/test/helpers/interactions';
import {
	fillMedicationForm,
	renderWithMedications,
	saveSchedule,
} from '@/test/helpers/medications';
import { renderApp } from '@/test/helpers/renderApp';

test('a new account is invited to add its first medication', async () => {
	await renderApp();

	expect(
		await screen.findByRole('button', { name: 'Adicionar seu primeiro remédio' }),
	).toBeOnTheScreen();
});

test('a new medication is reminded at its time, and Taken on the notification records the dose', async () => {
	const app = await renderApp({ now: '2027-01-07 07:00' });
	await fillMedicationForm({ name: 'Losartana', times: ['08:00', '20:00'] });
	await saveSchedule();
	await waitFor(() => expect(app.notifier.getScheduled()).not.toEqual([]));

	app.clock.setTime('2027-01-07 08:00');
	const [notification] = app.notifier.fireDue(app.clock.getNow());
	app.notifier.sendResponse(notification, 'taken');

	await screen.findByText('Tomada às 08:00');
	expect((await listDoses(app)).slice(0, 2)).toMatchObject([
		{ dateTime: '2027-01-07 08:00', status: 'taken' },
		{ dateTime: '2027-01-07 20:00', status: 'pending' },
	]);
});

test('a dose without an action is missed after two hours, while Today is open', async () => {
	const app = await renderWithMedications({ now: '2027-01-07 10:00' });
	await screen.findByText('Está na hora');

	app.clock.setTime('2027-01-07 10:01');

	expect(await screen.findByText('Esquecida')).toBeOnTheScreen();
});

test('a missed dose lowers adherence', async () => {
	const app = await renderWithMedications({
		now: '2027-01-07 08:00',
		route: '/medications',
		medications: [{ times: ['08:00'] }],
	});
	const [firstDose] = await listDoses(app);
	await app.services.doses.recordDoses([firstDose.id], 'taken');
	await pressButton(/^Losartana 50 mg/);
	await screen.findByText('100%');

	app.clock.setTime('2027-01-08 10:01');

	expect(await screen.findByText('50%')).toBeOnTheScreen();
});
