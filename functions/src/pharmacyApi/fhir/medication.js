import { getDoseDetails } from '@/lib/schedule';

import {
	createPatientReference,
	createResourceIdentity,
	toAnnotations,
	toFhirString,
	toIsoString,
} from './resource';

const WEEKDAY_CODES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const ADMINISTRATION_STATUSES = {
	taken: { status: 'completed' },
	skipped: { status: 'not-done', statusReason: [{ text: 'skipped' }] },
	missed: { status: 'not-done', statusReason: [{ text: 'missed' }] },
	unknown: { status: 'unknown' },
};

function createMedicationConcept(...textParts) {
	return { text: toFhirString(textParts.filter(Boolean).join(' ')) ?? 'Não informado' };
}

function getRepeatDays({ intervalDays, weekdays }, timeCount) {
	if (intervalDays) return { frequency: timeCount, period: intervalDays, periodUnit: 'd' };
	if (weekdays === 'all') return { frequency: timeCount, period: 1, periodUnit: 'd' };
	return { dayOfWeek: weekdays.map((weekday) => WEEKDAY_CODES[weekday]) };
}

/** Returns one Dosage for each distinct amount, with the times of day at which it is taken. */
function toDosages(medication) {
	const { isAsNeeded, times, doseAmount, doseUnit } = medication;
	const toDoseAndRate = (value) => [{ doseQuantity: { value, unit: doseUnit } }];
	if (isAsNeeded) return [{ asNeededBoolean: true, doseAndRate: toDoseAndRate(doseAmount) }];

	const getAmount = (time) => getDoseDetails(medication, time).doseAmount;
	return [...new Set(times.map(getAmount))].map((amount) => {
		const timeOfDay = times
			.filter((time) => getAmount(time) === amount)
			.map((time) => `${time}:00`);
		return {
			timing: { repeat: { ...getRepeatDays(medication, timeOfDay.length), timeOfDay } },
			doseAndRate: toDoseAndRate(amount),
		};
	});
}

function getStatementStatus({ isFinished, status }) {
	if (isFinished) return 'completed';
	return status === 'paused' ? 'on-hold' : 'active';
}

export function toMedicationStatement(medication, patient) {
	const { id, name, strength, ingredient, startDate, lastDate, notes } = medication;
	return {
		...createResourceIdentity(patient, 'MedicationStatement', id),
		status: getStatementStatus(medication),
		medicationCodeableConcept: createMedicationConcept(
			name,
			strength,
			ingredient && `(${ingredient})`,
		),
		subject: createPatientReference(patient),
		informationSource: createPatientReference(patient),
		effectivePeriod: { start: startDate, end: lastDate ?? undefined },
		dateAsserted: toIsoString(medication.updatedAt),
		dosage: toDosages(medication),
		note: toAnnotations(notes),
	};
}

/** Returns `null` for a pending dose, which is not an event yet. */
export function toMedicationAdministration(dose, patient) {
	if (dose.status === 'pending') return null;
	const isTaken = dose.status === 'taken';
	const hasAmount = isTaken && Boolean(dose.doseAmount);
	return {
		...createResourceIdentity(patient, 'MedicationAdministration', dose.id),
		...ADMINISTRATION_STATUSES[dose.status],
		medicationCodeableConcept: createMedicationConcept(dose.medicationName, dose.strength),
		subject: createPatientReference(patient),
		supportingInformation: [
			{ type: 'MedicationStatement', identifier: { value: dose.medicationId } },
		],
		effectiveDateTime: toIsoString(isTaken && dose.actedAt ? dose.actedAt : dose.scheduledAt),
		dosage: hasAmount ? { dose: { value: dose.doseAmount, unit: dose.doseUnit } } : undefined,
	};
}
