import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { listDosesBetween } from '@/db/doses';
import { createFakeSpeech } from '@/test/fakes/speech';
import { fetchDocumentFields } from '@/test/helpers/emulatorRequests';
import {
	pressButton,
	pressControl,
	typeText,
	waitUntilTextIsAbsent,
} from '@/test/helpers/interactions';
import { getStoredMeasurement, typePressure } from '@/test/helpers/measurementScreens';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import { renderApp } from '@/test/helpers/renderApp';
import { extractText } from '@/test/helpers/report';

async function savePressure(systolic, diastolic) {
	await pressButton('Registrar pressão');
	await typePressure(systolic, diastolic);
	await pressButton('Salvar');
}

/** Each day has one of two doses taken, one pressure and one glucose reading. */
async function seedThirtyDays({ services, clock, database }) {
	await services.medications.createMedication({ ...LOSARTAN, startDate: '2026-12-09' });
	clock.setTime('2027-01-07 23:00');
	await services.doses.reconcileDoses();
	const doses = await database.read((db) => listDosesBetween(db, 0, clock.getNow().getTime()));
	const morningIds = doses.map(({ id }) => id).filter((id) => id.endsWith('_0800'));
	await services.doses.recordDoses(morningIds, 'taken');

	const { createMeasurement } = services.measurements;
	for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
		const measuredAt = clock.getNow().getTime() - dayIndex * DAY_MS;
		await createMeasurement({ kind: 'bp', systolic: 134, diastolic: 86, measuredAt });
		await createMeasurement({ kind: 'glucose', glucoseMgDl: 104, context: 'fasting', measuredAt });
	}
}

test('saving 150/95 stores it as stage 1', async () => {
	const app = await renderApp({ route: '/measurements' });
	await screen.findByText('Nenhuma medição ainda');

	await savePressure('150', '95');

	expect(await screen.findByRole('button', { name: 'Hipertensão estágio 1' })).toHaveTextContent(
		/150\/95/,
	);
	expect(await getStoredMeasurement(app, 'bp')).toMatchObject({
		systolic: 150,
		diastolic: 95,
		class: 'stage1',
		source: 'manual',
	});
});

test('saving 185/100 shows the emergency banner, which dials SAMU', async () => {
	const app = await renderApp({ route: '/measurements' });
	await screen.findByText('Nenhuma medição ainda');

	await savePressure('185', '100');
	await screen.findByText(/185\/100.*Procure atendimento médico agora/);
	await pressButton('Ligar para o SAMU (192)');

	expect(app.dialer.dialedNumbers).toEqual(['192']);
});

test('a spoken pressure fills the form and is saved only on confirmation', async () => {
	const speech = createFakeSpeech({ transcript: 'pressão 13 por 8' });
	const app = await renderApp({ route: '/measurements', speech });

	await pressButton('Falar uma medição');

	expect(await screen.findByLabelText('Sistólica (máxima)')).toHaveDisplayValue('130');
	expect(screen.getByLabelText('Diastólica (mínima)')).toHaveDisplayValue('80');
	expect(await getStoredMeasurement(app, 'bp')).toBeNull();

	await pressButton('Salvar');
	await screen.findByText('Histórico');

	expect(await getStoredMeasurement(app, 'bp')).toMatchObject({
		systolic: 130,
		diastolic: 80,
		source: 'voice',
	});
});

test('a 30-day report opens in the share sheet with medications, adherence and readings', async () => {
	const { documents } = await renderApp({
		route: '/measurements',
		now: '2026-12-09 07:00',
		seed: seedThirtyDays,
	});

	await pressButton('Relatório');
	await pressButton('Gerar PDF');

	await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
	const [{ content, ...file }] = documents.sharedFiles;
	expect(file).toEqual({
		fileName: 'dozelo-relatorio-2026-12-09-a-2027-01-07.pdf',
		mimeType: 'application/pdf',
	});
	const text = extractText(content);
	expect(text).toMatch(/Losartana 50 mg [^.]+\. 30 0 30 50%/);
	expect(text.match(/134\/86 Pré-hipertensão/g)).toHaveLength(30);
	expect(text.match(/104 Em jejum Alterada/g)).toHaveLength(30);
});

test('a glucose reading added offline is marked as pending until it uploads', async () => {
	const app = await renderApp({
		route: '/measurements?kind=glucose',
		seed: ({ network }) => network.setOnline(false),
	});
	await screen.findByText('Nenhuma medição ainda');

	await pressButton('Registrar glicemia');
	await typeText('Valor da glicemia', '110');
	await pressControl('radio', 'Em jejum');
	await pressButton('Salvar');

	await screen.findByText('Aguardando envio');
	const { id } = await getStoredMeasurement(app, 'glucose');
	const path = `users/${app.services.session.getState().userId}/measurements/${id}`;
	expect(await fetchDocumentFields(path)).toBeNull();

	app.network.setOnline(true);

	await waitUntilTextIsAbsent('Aguardando envio');
	expect(await fetchDocumentFields(path)).toMatchObject({ glucoseMgDl: { integerValue: '110' } });
});
