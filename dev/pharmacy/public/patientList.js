import { callApi } from './api.js';
import {
	createBadge,
	createCaption,
	createElement,
	createNotice,
	createToggleButton,
} from './elements.js';
import {
	formatDateTime,
	formatLastSync,
	formatPatientName,
	formatPercent,
	formatReading,
	joinParts,
} from './format.js';

function describeRevokedLink({ customerId, revokedAt }) {
	return [
		createBadge('Compartilhamento encerrado', 'muted'),
		createCaption(joinParts(customerId && `Cliente ${customerId}`, formatDateTime(revokedAt))),
	];
}

function describePatient(patient) {
	const { adherence, latestBloodPressure, latestGlucose, recentAlerts, isSyncStale } = patient;
	const readingTexts = [latestBloodPressure, latestGlucose].filter(Boolean).map(formatReading);
	return [
		createElement('strong', {}, formatPatientName(patient)),
		createCaption(joinParts(`Adesão ${formatPercent(adherence)}`, ...readingTexts)),
		createCaption(formatLastSync(patient)),
		recentAlerts?.length > 0 && createBadge('Medições em alerta', 'danger'),
		isSyncStale && createBadge('Sem dados recentes', 'warning'),
	];
}

async function fetchLinks(query = '') {
	const { items, nextCursor } = await callApi(`/v1/links${query}`);
	return nextCursor ? [...items, ...(await fetchLinks(`?cursor=${nextCursor}`))] : items;
}

/** Returns a button for each link, which calls `onSelect` with its id. */
export async function loadPatientList(selectedLinkId, onSelect) {
	const links = await fetchLinks();
	if (links.length === 0) return [createNotice('Nenhum paciente conectado ainda.', 'muted')];
	return links.map((link) =>
		createToggleButton(
			link.status === 'active' ? describePatient(link) : describeRevokedLink(link),
			() => onSelect(link.linkId),
			link.linkId === selectedLinkId,
		),
	);
}
