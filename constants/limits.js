// firestore.rules repeats these limits, because rules cannot import them.

/** Maximum length of each text field, in UTF-16 code units. */
export const MAX_LENGTH = {
	displayName: 100,
	allergies: 500,
	medicationName: 150,
	ingredient: 1000,
	strength: 60,
	appointmentTitle: 150,
	place: 200,
	notes: 1000,
};

/** Inclusive range of each numeric field. */
export const RANGE = {
	birthYear: { min: 1900, max: 2100 },
	systolic: { min: 60, max: 260 },
	diastolic: { min: 30, max: 160 },
	pulse: { min: 30, max: 220 },
	glucoseMgDl: { min: 20, max: 600 },
	doseAmount: { min: 0.01, max: 1000 },
	intervalDays: { min: 2, max: 365 },
	totalDoseCount: { min: 1, max: 5000 },
	stockAmount: { min: 0, max: 100000 },
};

export const MAX_TIMES_PER_DAY = 12;
