import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifier } from '@/test/fakes/notifier';
import { pressButton, pressControl, waitUntilTextIsAbsent } from '@/test/helpers/interactions';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import { renderApp } from '@/test/helpers/renderApp';

const NOW = '2027-01-07 07:00';

function renderWithMedication(options) {
	const seed = ({ services }) => services.medications.createMedication(LOSARTAN);
	return renderApp({ now: NOW, seed, ...options });
}

describe('the banner on Today', () => {
	test('asks for a permission that was never requested', async () => {
		const notifier = createFakeNotifier({ permissionStatus: 'undetermined' });
		await renderWithMedication({ notifier });
		await pressButton('Permitir lembretes');

		await waitUntilTextIsAbsent('Permita os lembretes');
		expect(notifier.permissionStatus).toBe('granted');
	});

	test.each([
		[{ permissionStatus: 'denied' }, 'Abrir configurações', 'notifications'],
		[{ hasExactAlarms: false }, 'Ativar alarmes', 'exactAlarms'],
	])('with %j opens the system settings', async (notifierState, label, expectedPage) => {
		const { notifier } = await renderWithMedication({
			notifier: createFakeNotifier(notifierState),
		});
		await pressButton(label);

		await waitFor(() => expect(notifier.openedSettings).toEqual([expectedPage]));
	});

	test('disappears when the patient returns with the permission granted', async () => {
		const notifier = createFakeNotifier({ permissionStatus: 'denied' });
		const { lifecycle } = await renderWithMedication({ notifier });
		await screen.findByText('Os lembretes estão bloqueados');
		notifier.permissionStatus = 'granted';
		await act(async () => lifecycle.enterForeground());

		await waitUntilTextIsAbsent('Os lembretes estão bloqueados');
	});

	test('turns reminders back on', async () => {
		const { services, notifier } = await renderWithMedication();
		await act(() => services.reminders.updateSettings({ isEnabled: false }));
		await waitFor(() => expect(notifier.getScheduled()).toEqual([]));
		await pressButton('Ligar lembretes');

		await waitFor(() => expect(notifier.getScheduled()).toHaveLength(60));
	});
});

test.each([
	['Avisar neste celular', () => true],
	['Lembrar de novo', ({ kind }) => kind === 'followUp'],
	['Mostrar nomes nos avisos', ({ body }) => body.includes('Losartana')],
])('turning off "%s" changes the scheduled notifications', async (label, isAffected) => {
	const { notifier } = await renderWithMedication({ route: '/reminder-settings' });
	await waitFor(() => expect(notifier.getScheduled().some(isAffected)).toBe(true));
	await pressControl('switch', label);

	await screen.findByRole('switch', { name: label, checked: false });
	await waitFor(() => expect(notifier.getScheduled().some(isAffected)).toBe(false));
});

test('a tap on the low-stock notice opens its medication from a cold start', async () => {
	let medication;
	await renderApp({
		now: NOW,
		async seed({ services, notifier }) {
			medication = await services.medications.createMedication({ ...LOSARTAN, stockAmount: 4 });
			await services.reminders.refreshReminders();
			const { id, data } = notifier.getScheduled().find(({ kind }) => kind === 'lowStock');
			await services.reminders.handleResponse({ notificationId: id, action: 'open', data });
		},
	});

	await waitFor(() => expect(screen).toHavePathname(`/medication/${medication.id}`));
});
