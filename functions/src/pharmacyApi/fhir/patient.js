import { hasConsent } from '../patientAccess';
import {
	createHl7Concept,
	createLoincConcept,
	createPatientReference,
	createResourceIdentity,
	toFhirString,
	toIsoString,
} from './resource';

const PATIENT_CONSENT_LOINC_CODE = '59284-0';

function toPatient(patient) {
	const { link, user } = patient;
	const name = toFhirString(user.displayName);
	return {
		...createResourceIdentity(patient, 'Patient', link.id),
		name: name && [{ text: name }],
		birthDate: user.birthYear?.toString(),
	};
}

function toConsent(patient) {
	const { link, consent } = patient;
	return {
		...createResourceIdentity(patient, 'Consent', consent.id),
		status: 'active',
		scope: createHl7Concept('consentscope', 'patient-privacy'),
		category: [createLoincConcept(PATIENT_CONSENT_LOINC_CODE)],
		patient: createPatientReference(patient),
		dateTime: toIsoString(consent.acceptedAt),
		policyRule: { text: `Consentimento Dozelo, versão ${consent.version} (LGPD, art. 11, I)` },
		provision: {
			period: { start: toIsoString(link.linkedAt) },
			actor: [
				{
					// IRCP is the information recipient.
					role: createHl7Concept('v3-ParticipationType', 'IRCP'),
					reference: { type: 'Organization', identifier: { value: link.pharmacyId } },
				},
			],
			code: consent.categories.map((category) => ({ text: category })),
		},
	};
}

/** The allergies are one free text that the patient wrote, so they are unconfirmed and uncoded. */
function toAllergyIntolerance(patient, allergies) {
	return {
		...createResourceIdentity(patient, 'AllergyIntolerance', patient.link.id),
		clinicalStatus: createHl7Concept('allergyintolerance-clinical', 'active'),
		verificationStatus: createHl7Concept('allergyintolerance-verification', 'unconfirmed'),
		code: { text: allergies },
		patient: createPatientReference(patient),
	};
}

/** Returns the Patient, the Consent and, when allergies are shared and present, those too. */
export function createPatientResources(patient) {
	const resources = [toPatient(patient), toConsent(patient)];
	const allergies = hasConsent(patient, 'allergies') && toFhirString(patient.user.allergies);
	return allergies ? [...resources, toAllergyIntolerance(patient, allergies)] : resources;
}
