import { callApi } from './api.js';
import {
	APPOINTMENT_COLUMNS,
	DOSE_COLUMNS,
	MEASUREMENT_COLUMNS,
	MEDICATION_COLUMNS,
} from './columns.js';
import {
	createCaption,
	createElement,
	createNotice,
	createTable,
	renderResult,
} from './elements.js';
import { formatLastSync, formatPatientName, formatPercent, joinParts } from './format.js';

const PAGE_SIZE = 10;

const createHeading = (text) => createElement('h3', {}, text);

function createFigure(label, value, caption) {
	const description = createElement(
		'dd',
		{},
		createElement('strong', {}, value ?? '—'),
		createCaption(caption),
	);
	return createElement('div', {}, createElement('dt', {}, label), description);
}

function createFigures({ adherence, bloodPressure, glucose }) {
	const doseCounts =
		adherence &&
		`Tomadas: ${adherence.takenCount} · puladas: ${adherence.skippedCount} · esquecidas: ${adherence.missedCount}`;
	const meanPressure =
		bloodPressure && `${bloodPressure.systolic.mean}/${bloodPressure.diastolic.mean}`;
	return createElement(
		'dl',
		{},
		createFigure('Adesão em 30 dias', formatPercent(adherence), doseCounts),
		createFigure('Pressão média', meanPressure, 'mmHg, em 30 dias'),
		createFigure('Glicemia média', glucose?.mean, 'mg/dL, em 30 dias'),
	);
}

function createWarnings({ isSyncStale, allergies, sharedIngredients }) {
	const texts = [
		isSyncStale && 'O celular não enviou dados nos últimos 3 dias. A adesão é desconhecida.',
		allergies && `Alergias: ${allergies}`,
		...(sharedIngredients ?? []).map(
			({ ingredient, medications }) =>
				`Mesmo princípio ativo (${ingredient}): ${medications.map(({ name }) => name).join(', ')}`,
		),
	];
	return texts.filter(Boolean).map((text) => createNotice(text, 'warning'));
}

/** Shows one page of records, with a button that replaces it with the next page. */
function createRecordList(path, columns, parameters = {}) {
	const container = createElement('div', { className: 'records' });
	const showPage = (pageParameters) =>
		renderResult(container, async () => {
			const query = new URLSearchParams({ limit: PAGE_SIZE, ...parameters, ...pageParameters });
			const { items, nextCursor } = await callApi(`${path}?${query}`);
			const createPageButton = (text, target) =>
				createElement('button', { onclick: () => showPage(target) }, text);
			const buttons = [
				pageParameters.cursor && createPageButton('Voltar ao início', {}),
				nextCursor && createPageButton('Ver anteriores', { cursor: nextCursor }),
			];
			return [createTable(columns, items), createElement('nav', {}, buttons)];
		});
	showPage({});
	return container;
}

/** Returns the summary and the records of the patient of `linkId`. */
export async function loadPatientDetail(linkId) {
	const linkPath = `/v1/links/${linkId}`;
	const summary = await callApi(`${linkPath}/summary`);
	const { birthYear, customerId, medications, recentAlerts } = summary;
	// Doses are generated a week ahead, and those of later days would fill the first pages.
	const endOfToday = new Date(new Date().setHours(24, 0, 0, 0)).toISOString();
	const details = [
		birthYear && `Nasceu em ${birthYear}`,
		customerId && `Cliente ${customerId}`,
		formatLastSync(summary),
	];
	const createSection = (title, category, createContent) => [
		createHeading(title),
		summary.categories.includes(category)
			? createContent()
			: createNotice('O paciente não compartilha estes dados.', 'muted'),
	];

	return [
		createElement(
			'header',
			{},
			createElement('h2', {}, formatPatientName(summary)),
			createCaption(joinParts(...details)),
		),
		...createWarnings(summary),
		createFigures(summary),
		...(recentAlerts?.length > 0
			? [createHeading('Alertas em 30 dias'), createTable(MEASUREMENT_COLUMNS, recentAlerts)]
			: []),
		...createSection('Medicamentos', 'medications', () =>
			createTable(MEDICATION_COLUMNS, medications),
		),
		createCaption('O Dozelo não verifica interações medicamentosas.'),
		...createSection('Medições', 'readings', () =>
			createRecordList(`${linkPath}/measurements`, MEASUREMENT_COLUMNS),
		),
		...createSection('Doses', 'doses', () =>
			createRecordList(`${linkPath}/doses`, DOSE_COLUMNS, { to: endOfToday }),
		),
		...createSection('Consultas e exames', 'appointments', () =>
			createRecordList(`${linkPath}/appointments`, APPOINTMENT_COLUMNS),
		),
	];
}
