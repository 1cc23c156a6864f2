import { v5 as createNameUuid } from 'uuid';

/** Random and fixed: changing it would change the id of every resource. */
const UUID_NAMESPACE = '5b0c6f0e-7d1a-4c63-9a52-0e3b8f41d7c9';

/** A record id can contain `_`, which a FHIR id cannot. The UUID is stable within one link. */
function getResourceId(patient, resourceType, recordId) {
	return createNameUuid(`${patient.link.id}/${resourceType}/${recordId}`, UUID_NAMESPACE);
}

/** Returns the identity elements of a resource. `identifier` is the id in the other routes. */
export function createResourceIdentity(patient, resourceType, recordId) {
	const id = getResourceId(patient, resourceType, recordId);
	return { resourceType, id, identifier: [{ value: recordId }] };
}

export function createPatientReference(patient) {
	return { reference: `Patient/${getResourceId(patient, 'Patient', patient.link.id)}` };
}

export function createLoincConcept(code) {
	return { coding: [{ system: 'http://loinc.org', code }] };
}

export function createHl7Concept(codeSystemName, code) {
	return { coding: [{ system: `http://terminology.hl7.org/CodeSystem/${codeSystemName}`, code }] };
}

export function toIsoString(instant) {
	return new Date(instant).toISOString();
}

/**
 * Returns `text` as a FHIR string, or `undefined` to omit the element. FHIR forbids `null`, blank
 * strings and control characters other than tab and line breaks.
 */
export function toFhirString(text) {
	return text?.replace(/[^\P{Cc}\t\n\r]/gu, ' ').trim() || undefined;
}

export function toAnnotations(notes) {
	const text = toFhirString(notes);
	return text && [{ text }];
}
