import {
	createHl7Concept,
	createLoincConcept,
	createPatientReference,
	createResourceIdentity,
	toAnnotations,
	toIsoString,
} from './resource';

const LOINC_CODES = {
	bloodPressurePanel: '85354-9',
	systolic: '8480-6',
	diastolic: '8462-4',
	pulse: '8867-4',
	capillaryGlucose: '41653-7',
	fastingGlucose: '41604-0',
};

/** `postMeal` and `random` share a LOINC code, so the text tells them apart. */
const GLUCOSE_TEXTS = {
	fasting: 'Glicemia capilar em jejum',
	postMeal: 'Glicemia capilar após refeição',
	random: 'Glicemia capilar casual',
};

/** HL7 interpretation of each alert and class: critically high or low, high, or normal. */
const INTERPRETATION_CODES = {
	bpCrisis: 'HH',
	glucoseVeryHigh: 'HH',
	bpLow: 'LL',
	glucoseLow: 'LL',
	preHypertension: 'H',
	stage1: 'H',
	stage2: 'H',
	altered: 'H',
	high: 'H',
	normal: 'N',
};

function createQuantity(value, unit, ucumCode = unit) {
	return { value, unit, system: 'http://unitsofmeasure.org', code: ucumCode };
}

function createObservation(patient, recordId, { categoryCode, loincCode, measuredAt }) {
	return {
		...createResourceIdentity(patient, 'Observation', recordId),
		status: 'final',
		category: [createHl7Concept('observation-category', categoryCode)],
		code: createLoincConcept(loincCode),
		subject: createPatientReference(patient),
		performer: [createPatientReference(patient)],
		effectiveDateTime: toIsoString(measuredAt),
	};
}

/** The alert takes precedence, because a low blood pressure has the class `normal`. */
function toInterpretation(measurement) {
	const text = measurement.alert ?? measurement.class;
	return [
		{ ...createHl7Concept('v3-ObservationInterpretation', INTERPRETATION_CODES[text]), text },
	];
}

function toBloodPressure(measurement, patient) {
	const { id, measuredAt, notes } = measurement;
	const loincCode = LOINC_CODES.bloodPressurePanel;
	return {
		...createObservation(patient, id, { categoryCode: 'vital-signs', loincCode, measuredAt }),
		component: ['systolic', 'diastolic'].map((fieldName) => ({
			code: createLoincConcept(LOINC_CODES[fieldName]),
			valueQuantity: createQuantity(measurement[fieldName], 'mmHg', 'mm[Hg]'),
		})),
		interpretation: toInterpretation(measurement),
		note: toAnnotations(notes),
	};
}

function toPulse({ id, measuredAt, pulse }, patient) {
	const loincCode = LOINC_CODES.pulse;
	const recordId = `${id}.pulse`;
	return {
		...createObservation(patient, recordId, { categoryCode: 'vital-signs', loincCode, measuredAt }),
		valueQuantity: createQuantity(pulse, 'bpm', '/min'),
	};
}

function toGlucose(measurement, patient) {
	const { id, measuredAt, glucoseMgDl, context, notes } = measurement;
	const loincCode =
		context === 'fasting' ? LOINC_CODES.fastingGlucose : LOINC_CODES.capillaryGlucose;
	return {
		...createObservation(patient, id, { categoryCode: 'laboratory', loincCode, measuredAt }),
		code: { ...createLoincConcept(loincCode), text: GLUCOSE_TEXTS[context] },
		valueQuantity: createQuantity(glucoseMgDl, 'mg/dL'),
		interpretation: toInterpretation(measurement),
		note: toAnnotations(notes),
	};
}

/** Returns the Observations of `measurement`. The pulse is not part of the blood pressure panel. */
export function toObservations(measurement, patient) {
	if (measurement.kind === 'glucose') return [toGlucose(measurement, patient)];
	const bloodPressure = toBloodPressure(measurement, patient);
	return measurement.pulse ? [bloodPressure, toPulse(measurement, patient)] : [bloodPressure];
}
