import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDocuments } from '@/test/fakes/documents';
import { createFakeSpeech } from '@/test/fakes/speech';
import {
	chooseMenuAction,
	pickDateTime,
	pressButton,
	pressControl,
	typeText,
	waitUntilTextIsAbsent,
} from '@/test/helpers/interactions';
import { buildGlucose, buildPressure } from '@/test/helpers/measurements';
import { getStoredMeasurement, typePressure } from '@/test/helpers/measurementScreens';
import { renderApp } from '@/test/helpers/renderApp';
import { createTestDatabase, openSqliteConnection } from '@/test/helpers/sqlite';

const SAMU_BUTTON = { name: 'Ligar para o SAMU (192)' };

/** Renders `route` at 10:00 on 2027-01-07, with `measurements` stored. */
function renderRoute(route, { measurements = [], ...overrides } = {}) {
	return renderApp({
		route,
		now: '2027-01-07 10:00',
		seed: ({ services }) => Promise.all(measurements.map(services.measurements.createMeasurement)),
		...overrides,
	});
}

describe('form', () => {
	test('a glucose reading takes three taps from Today, which then shows its class', async () => {
		await renderRoute('/');

		await pressButton('Registrar glicemia');
		await typeText('Valor da glicemia', '145');
		await pressControl('radio', 'Após refeição');
		await pressButton('Salvar');

		expect(await screen.findByRole('button', { name: '145' })).toHaveTextContent(/Alterada/);
		expect(screen).toHavePathname('/');
	});

	test('typing 13 and 8 offers 130/80', async () => {
		const app = await renderRoute('/forms/measurement?kind=bp');

		await typePressure('13', '8');
		await pressButton('Usar 130/80');
		await pressButton('Salvar');

		await screen.findByText(/Medição salva: 130\/80.*Pré-hipertensão/);
		expect(await getStoredMeasurement(app, 'bp')).toMatchObject({ systolic: 130, diastolic: 80 });
	});

	test('270/150 is refused with the emergency banner, which a correction removes', async () => {
		const app = await renderRoute('/forms/measurement?kind=bp');

		await typePressure('270', '150');
		await pressButton('Salvar');
		await screen.findByRole('button', SAMU_BUTTON);
		await typeText('Sistólica (máxima)', '1');

		expect(screen.queryByRole('button', SAMU_BUTTON)).toBeNull();
		expect(await getStoredMeasurement(app, 'bp')).toBeNull();
	});

	test('a failed SQLite write shows an error and keeps the content for a retry', async () => {
		const connection = openSqliteConnection();
		const app = await renderRoute('/forms/measurement?kind=bp', {
			database: createTestDatabase(connection),
		});
		const setReadOnly = (isReadOnly) =>
			app.database.read(() => connection.executeQuery(`PRAGMA query_only = ${isReadOnly}`));
		await typePressure('150', '95');
		await typeText('Observações', 'Dor de cabeça');

		await setReadOnly(true);
		await pressButton('Salvar');
		await screen.findByText(/Não foi possível salvar/);
		expect(screen.getByLabelText('Sistólica (máxima)')).toHaveDisplayValue('150');

		await setReadOnly(false);
		await pressButton('Salvar');
		await screen.findByText(/Medição salva/);
		expect(await getStoredMeasurement(app, 'bp')).toMatchObject({
			systolic: 150,
			diastolic: 95,
			notes: 'Dor de cabeça',
		});
	});
});

describe('alerts', () => {
	const measurements = [buildPressure(70, 40, '2027-01-07 08:00')];

	test('Today shows low pressure as an alert, and drops the banner after a day', async () => {
		const { clock } = await renderRoute('/', { measurements });
		await screen.findByText('Pressão muito baixa');

		clock.setTime('2027-01-08 08:00');

		await waitUntilTextIsAbsent('Pressão muito baixa');
		expect(screen.getByText('Pressão baixa')).toBeOnTheScreen();
	});

	test('a device that cannot call says which number to dial', async () => {
		const dialer = { dialNumber: () => Promise.reject(new Error('No dialer is installed.')) };
		await renderRoute('/', { measurements, dialer });

		await pressButton(SAMU_BUTTON.name);

		expect(await screen.findByText(/Disque 192/)).toBeOnTheScreen();
	});
});

describe('history', () => {
	const measurements = [
		buildPressure(160, 100, '2026-11-01 08:00'),
		buildPressure(140, 90, '2026-12-10 20:00'),
		buildPressure(110, 70, '2027-01-06 08:00'),
		buildGlucose(90, 'fasting', '2027-01-05 07:00'),
		buildGlucose(170, 'postMeal', '2027-01-05 14:00'),
	];
	const findSystolicChart = (summary) =>
		screen.findByRole('img', { name: new RegExp(`Sistólica.* ${summary}`) });

	test('the chart summary follows the chosen period', async () => {
		await renderRoute('/measurements', { measurements });
		await findSystolicChart('2 medições, de 110 a 140, com média 125');

		await pressControl('tab', '90 dias');

		expect(await findSystolicChart('3 medições, de 110 a 160')).toBeOnTheScreen();
	});

	test('a tap on the chart shows the nearest reading', async () => {
		await renderRoute('/measurements', { measurements });
		const chart = await findSystolicChart('2 medições');
		fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
		const countMentions = () => screen.queryAllByText('10/12/2026 às 20:00').length;
		const initialCount = countMentions();

		const responder = chart.find((node) => node.props.onResponderRelease);
		fireEvent(responder, 'responderRelease', { nativeEvent: { locationX: 50, locationY: 40 } });

		expect(countMentions()).toBe(initialCount + 1);
	});

	test('glucose has a mean for each context', async () => {
		await renderRoute('/measurements', { measurements });

		await pressControl('tab', 'Glicemia');

		await screen.findByText('Média em jejum');
		expect(screen.root).toHaveTextContent(/Média em jejum90Média após refeição170/);
	});

	test('an edit reclassifies the reading and keeps its time', async () => {
		await renderRoute('/measurements', { measurements });

		await chooseMenuAction('110/70 mmHg, ontem às 08:00', 'Editar');
		await typeText('Sistólica (máxima)', '125');
		await pressButton('Salvar');

		expect(await screen.findByRole('button', { name: '125/70' })).toHaveTextContent(
			/Pré-hipertensão.*Ontem às 08:00/,
		);
	});

	test('a reading is deleted only after confirmation', async () => {
		const app = await renderRoute('/measurements', { measurements });

		await chooseMenuAction('110/70 mmHg, ontem às 08:00', 'Excluir');
		expect(await getStoredMeasurement(app, 'bp')).toMatchObject({ systolic: 110 });
		await pressButton('Excluir');

		await waitUntilTextIsAbsent('110/70');
		expect(await getStoredMeasurement(app, 'bp')).toMatchObject({ systolic: 140 });
	});

	test('scrolling loads readings beyond the first page', async () => {
		const recent = Array.from({ length: 30 }, () => buildPressure(120, 80));
		await renderRoute('/measurements', {
			measurements: [...recent, buildPressure(133, 77, '2017-01-07 08:00')],
		});
		await screen.findByText('Histórico');

		await waitFor(() => {
			fireEvent.scroll(screen.getByText('Histórico'), {
				nativeEvent: {
					contentOffset: { x: 0, y: 2300 },
					contentSize: { width: 400, height: 3200 },
					layoutMeasurement: { width: 400, height: 900 },
				},
			});
			expect(screen.getByText('133/77')).toBeOnTheScreen();
		});
	});
});

describe('voice entry', () => {
	test.each([
		['denied permission', { errorCode: 'permission-denied' }, /microfone está bloqueado/],
		['an unavailable recognizer', { errorCode: 'unavailable' }, /não está disponível/],
		['a recognizer without a network', { errorCode: 'offline' }, /precisa de internet/],
		['silence', { transcript: '' }, /Não deu para ouvir/],
		['a phrase without a reading', { transcript: 'bom dia' }, '“bom dia”'],
	])('%s leads to the empty form', async (name, speechOptions, expectedText) => {
		await renderRoute('/forms/voice?kind=glucose', { speech: createFakeSpeech(speechOptions) });

		await screen.findByText(expectedText);

		expect(screen.getByLabelText('Valor da glicemia')).toHaveDisplayValue('');
	});

	test('a second attempt can be of the other kind, which the tab then shows', async () => {
		const { speech } = await renderRoute('/measurements');
		await pressButton('Falar uma medição');
		await screen.findByText(/Não deu para ouvir/);

		speech.transcript = 'glicemia 110 em jejum';
		await pressButton('Falar de novo');
		await screen.findByLabelText('Valor da glicemia');
		await pressButton('Salvar');

		expect(await screen.findByRole('button', { name: '110' })).toHaveTextContent(/Em jejum/);
	});

	test('closing the sheet closes the microphone', async () => {
		const speech = createFakeSpeech({ shouldWaitForStop: true });
		await renderRoute('/forms/voice', { speech });
		await screen.findByText('Pode falar');

		await pressButton('Fechar');

		await waitFor(() => expect(speech.isListening).toBe(false));
	});
});

describe('report', () => {
	test('more than 12 months is refused with the earliest valid date', async () => {
		const { documents } = await renderRoute('/report');

		await pickDateTime('De', '2026-01-07');
		await pressButton('Gerar PDF');

		await screen.findAllByText(/no máximo 12 meses. Comece em 08\/01\/2026/);
		expect(documents.listFiles()).toEqual([]);
	});

	test('shows progress and ignores a second tap while it prints', async () => {
		const printPdf = jest.fn(() => new Promise(() => {}));
		await renderRoute('/report', { documents: { ...createFakeDocuments(), printPdf } });

		await pressButton('Gerar PDF');
		await screen.findByRole('progressbar', { name: 'Montando o PDF…' });
		await pressButton('Gerar PDF');

		expect(printPdf).toHaveBeenCalledTimes(1);
	});

	test('a printing failure replaces the progress with an error', async () => {
		const printPdf = () => Promise.reject(new Error('The disk is full.'));
		await renderRoute('/report', { documents: { ...createFakeDocuments(), printPdf } });

		await pressButton('Gerar PDF');

		await screen.findByText(/Não foi possível gerar o PDF/);
		expect(screen.queryByRole('progressbar')).toBeNull();
	});
});
