import { decodeCursor } from '../pagination';
import { authorizeLink, hasConsent, logAccess } from '../patientAccess';
import { fetchRecordPage, RECORD_TYPES } from '../records';
import { toAppointment } from './appointment';
import { toMedicationAdministration, toMedicationStatement } from './medication';
import { toObservations } from './observation';
import { createPatientResources } from './patient';

/** In page order. `toResources` returns a resource, an array of them, or `null`. */
const SECTIONS = [
	{ ...RECORD_TYPES.medications, toResources: toMedicationStatement },
	{ ...RECORD_TYPES.appointments, toResources: toAppointment },
	{ ...RECORD_TYPES.measurements, toResources: toObservations },
	{ ...RECORD_TYPES.doses, toResources: toMedicationAdministration },
];

/** Returns the shared sections from that of `cursor` on. Each has a different `timeField`. */
function listRemainingSections(patient, cursor) {
	const sections = SECTIONS.filter(({ category }) => hasConsent(patient, category));
	if (cursor === undefined) return sections;
	const timeFields = sections.map(({ timeField }) => timeField);
	return sections.slice(timeFields.indexOf(decodeCursor(cursor, timeFields).orderField));
}

/** Reads up to `limit` records of each section, and stops at the first section that has more. */
async function fetchResourcePage(patient, { cursor, limit }) {
	const resources = [];
	const categories = [];
	for (const [index, section] of listRemainingSections(patient, cursor).entries()) {
		const sectionQuery = { limit, cursor: index === 0 ? cursor : undefined };
		const { items, nextCursor } = await fetchRecordPage(patient, section, sectionQuery);
		resources.push(...items.flatMap((item) => section.toResources(item, patient) ?? []));
		categories.push(section.category);
		if (nextCursor) return { resources, categories, nextCursor };
	}
	return { resources, categories, nextCursor: null };
}

/** The URL is relative, because Cloud Functions strips the function's own path from the request. */
function createPageLink(relation, query) {
	return { relation, url: `fhir?${new URLSearchParams(query)}` };
}

/** Returns a page of the patient's data as a FHIR R4 Bundle. The first page has the Patient. */
export async function getFhirBundle(request) {
	const { pharmacyId, query, now } = request;
	const patient = await authorizeLink(request);
	const { resources, categories, nextCursor } = await fetchResourcePage(patient, query);
	if (query.cursor === undefined) {
		resources.unshift(...createPatientResources(patient));
		categories.push('allergies');
	}
	await logAccess(pharmacyId, [patient], categories);

	const entries = resources.map((resource) => ({ fullUrl: `urn:uuid:${resource.id}`, resource }));
	const nextLinks = nextCursor ? [createPageLink('next', { ...query, cursor: nextCursor })] : [];
	return {
		resourceType: 'Bundle',
		type: 'searchset',
		timestamp: now.toISOString(),
		link: [createPageLink('self', query), ...nextLinks],
		// FHIR forbids an empty array.
		entry: entries.length > 0 ? entries : undefined,
	};
}
