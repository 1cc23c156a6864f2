// Steps that the screen tests of medications and doses share.

import {
	pickDateTime,
	pressButton,
	pressControl,
	typeText,
	waitUntilTextIsAbsent,
} from '@/test/helpers/interactions';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import { renderApp } from '@/test/helpers/renderApp';

/** Renders `route` at `now`, with medications (overrides of `LOSARTAN`) saved on 7 January, 07:00. */
export function renderWithMedications({ now, route, medications = [{}], seed } = {}) {
	return renderApp({
		route,
		now: '2027-01-07 07:00',
		async seed(app) {
			for (const values of medications) {
				await app.services.medications.createMedication({ ...LOSARTAN, ...values });
			}
			if (now) app.clock.setTime(now);
			await seed?.(app);
		},
	});
}

/** Opens the form from the empty state and fills it. `kind` is the label of a schedule kind. */
export async function fillMedicationForm({
	name,
	amount = '1',
	kind = 'Todos os dias',
	times = [],
}) {
	await pressButton('Adicionar seu primeiro remédio');
	await typeText('Nome do remédio', name);
	await typeText('Quantidade por dose', amount);
	await pressButton('Outras formas de tomar');
	await pressControl('radio', kind);
	for (const [index, time] of times.entries()) {
		if (index > 0) await pressButton('Adicionar horário');
		await pickDateTime(`Horário ${index + 1}`, time);
	}
}

export async function saveForm() {
	await pressButton('Salvar');
	await waitUntilTextIsAbsent('Salvar');
}

/** Saves the medication form and confirms the schedule that it reads back. */
export async function saveSchedule() {
	await pressButton('Salvar');
	await pressButton('Está certo');
	await waitUntilTextIsAbsent('Salvar');
}

/** Returns the scheduled dose reminders, once the plan is applied. */
export async function listDoseReminders({ services, notifier }) {
	await services.reminders.refreshReminders();
	return notifier.getScheduled().filter(({ kind }) => kind === 'dose');
}
