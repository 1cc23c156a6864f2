import { createBadge, createCaption } from './elements.js';
import {
	formatAmount,
	formatDateTime,
	formatPercent,
	formatReading,
	formatSchedule,
	joinParts,
} from './format.js';

/** The text and tone of each class, alert and status. */
const BADGES = {
	normal: ['Normal', 'success'],
	preHypertension: ['Pré-hipertensão', 'warning'],
	stage1: ['Hipertensão estágio 1', 'warning'],
	stage2: ['Hipertensão estágio 2', 'danger'],
	altered: ['Alterada', 'warning'],
	high: ['Alta', 'danger'],
	bpCrisis: ['Crise hipertensiva', 'danger'],
	bpLow: ['Pressão baixa', 'danger'],
	glucoseLow: ['Glicemia baixa', 'danger'],
	glucoseVeryHigh: ['Glicemia muito alta', 'danger'],
	taken: ['Tomada', 'success'],
	skipped: ['Pulada', 'warning'],
	missed: ['Esquecida', 'danger'],
	pending: ['Pendente', 'muted'],
	unknown: ['Sem informação', 'muted'],
	active: ['Em uso', 'success'],
	paused: ['Pausado', 'warning'],
	finished: ['Encerrado', 'muted'],
	scheduled: ['Agendado', 'muted'],
	done: ['Realizado', 'success'],
	cancelled: ['Cancelado', 'warning'],
};

const CONTEXT_LABELS = { fasting: 'Em jejum', postMeal: 'Após refeição', random: 'Outro momento' };

const createStatusBadge = (status) => createBadge(...BADGES[status]);

export const MEDICATION_COLUMNS = {
	Medicamento: ({ name, strength, ingredients }) => [
		joinParts(name, strength),
		createCaption(ingredients.join(' + ') || 'Princípio ativo não informado'),
	],
	Posologia: (medication) => [formatSchedule(medication), createCaption(medication.notes)],
	Situação: ({ isFinished, status }) => createStatusBadge(isFinished ? 'finished' : status),
	Adesão: ({ adherence }) => formatPercent(adherence),
};

export const MEASUREMENT_COLUMNS = {
	Data: ({ measuredAt }) => formatDateTime(measuredAt),
	Valor: (reading) => [
		formatReading(reading),
		createCaption(
			joinParts(
				CONTEXT_LABELS[reading.context],
				reading.pulse && `Pulso ${reading.pulse}`,
				reading.notes,
			),
		),
	],
	Classificação: (reading) => createStatusBadge(reading.alert ?? reading.class),
};

export const DOSE_COLUMNS = {
	Horário: ({ scheduledAt }) => formatDateTime(scheduledAt),
	Medicamento: ({ medicationName, strength, doseAmount, doseUnit }) =>
		medicationName
			? joinParts(medicationName, strength, formatAmount(doseAmount, doseUnit))
			: 'Não compartilhado',
	Situação: ({ status }) => createStatusBadge(status),
	Registro: ({ actedAt }) => actedAt && formatDateTime(actedAt),
};

export const APPOINTMENT_COLUMNS = {
	Data: ({ startsAt }) => formatDateTime(startsAt),
	Compromisso: ({ type, title, place, notes }) => [
		title,
		createCaption(joinParts(type === 'exam' ? 'Exame' : 'Consulta', place, notes)),
	],
	Situação: ({ status }) => createStatusBadge(status),
};
