import { calculateAdherence, getAdherenceWindowStart } from '@/lib/adherence';
import { summarizeBloodPressure, summarizeGlucose } from '@/lib/measurementStatistics';

import { fetchRecords } from '../firebase';
import { presentAdherence, queryWindowDoses } from './adherence';
import { authorizeLink, hasConsent, logAccess } from './patientAccess';
import { presentPatient } from './patientList';
import { fetchLatestReadings } from './recentReadings';
import { presentMeasurement, presentMedication } from './records';
import { findSharedIngredients, listIngredients } from './sharedIngredients';

/** `doses` is `null` without the `doses` category, and so is the result. */
function summarizeAdherence(doses, patient) {
	return doses ? presentAdherence(calculateAdherence(doses, patient.syncedUntil), patient) : null;
}

async function fetchMedicationSummary(patient, doses) {
	const records = await fetchRecords(patient.reference.collection('medications'));
	const medications = records
		.filter((medication) => !medication.deletedAt)
		.sort((first, second) => first.name.localeCompare(second.name, 'pt-BR'))
		.map((medication) => {
			const ownDoses = doses?.filter((dose) => dose.medicationId === medication.id);
			return {
				...presentMedication(medication, patient),
				ingredients: listIngredients(medication),
				adherence: summarizeAdherence(ownDoses, patient),
			};
		});
	const unfinishedMedications = medications.filter((medication) => !medication.isFinished);
	return { medications, sharedIngredients: findSharedIngredients(unfinishedMedications) };
}

async function fetchReadingSummary(patient) {
	const { reference, now } = patient;
	const windowReadings = reference
		.collection('measurements')
		.where('measuredAt', '>=', new Date(getAdherenceWindowStart(now)))
		.orderBy('measuredAt', 'desc');
	const [records, latestReadings] = await Promise.all([
		fetchRecords(windowReadings),
		fetchLatestReadings(patient),
	]);
	const readings = records.filter((reading) => !reading.deletedAt).map(presentMeasurement);
	return {
		...latestReadings,
		recentAlerts: readings.filter((reading) => reading.alert),
		bloodPressure: summarizeBloodPressure(readings, now),
		glucose: summarizeGlucose(readings),
	};
}

/** Summarizes the last 30 days. The response schema sets the fields of an unshared category to null. */
export async function getSummary(request) {
	const patient = await authorizeLink(request);
	const doses = hasConsent(patient, 'doses') ? await fetchRecords(queryWindowDoses(patient)) : null;
	const [medicationSummary, readingSummary] = await Promise.all([
		hasConsent(patient, 'medications') ? fetchMedicationSummary(patient, doses) : {},
		hasConsent(patient, 'readings') ? fetchReadingSummary(patient) : {},
	]);
	await logAccess(request.pharmacyId, [patient], ['medications', 'doses', 'readings', 'allergies']);
	return {
		...presentPatient(patient),
		allergies: hasConsent(patient, 'allergies') ? patient.user.allergies : null,
		adherence: summarizeAdherence(doses, patient),
		...medicationSummary,
		...readingSummary,
	};
}
