// Valid Firestore documents, as the app uploads them. Both SDKs store a Date as a Timestamp.
const CREATED_AT = new Date('2026-01-05T12:00:00Z');
const SYNC_FIELDS = { updatedAt: CREATED_AT, deletedAt: null };

export function buildUser(userId, overrides) {
	return {
		authSubject: userId,
		displayName: 'Maria Aparecida',
		birthYear: 1954,
		allergies: null,
		timeZone: 'America/Sao_Paulo',
		createdAt: CREATED_AT,
		disclaimerAcceptedAt: CREATED_AT,
		storageConsentVersion: '2027-01',
		storageConsentAcceptedAt: CREATED_AT,
		lastSyncAt: new Date(),
		updatedAt: CREATED_AT,
		...overrides,
	};
}

export function buildMedication(overrides) {
	return {
		name: 'Aradois',
		ingredient: 'losartana potássica',
		strength: '50 mg',
		doseAmount: 1,
		doseUnit: 'comprimido',
		times: ['08:00', '20:00'],
		weekdays: 'all',
		startDate: '2026-01-05',
		endDate: null,
		status: 'active',
		notes: null,
		scheduleEffectiveAt: CREATED_AT,
		scheduleUpdatedAt: CREATED_AT,
		isAsNeeded: false,
		intervalDays: null,
		amountByTime: null,
		firstDoseAt: null,
		totalDoseCount: null,
		scheduleStart: null,
		courseStart: null,
		courseEnd: null,
		stockAmount: null,
		stockCountedAt: null,
		...SYNC_FIELDS,
		...overrides,
	};
}

export function buildDose(overrides) {
	return {
		medicationId: 'aradois',
		scheduledAt: CREATED_AT,
		status: 'pending',
		actedAt: null,
		snoozedUntil: null,
		recordedAt: new Date(0),
		isAsNeeded: false,
		medicationName: 'Aradois',
		strength: '50 mg',
		doseAmount: 1,
		doseUnit: 'comprimido',
		...SYNC_FIELDS,
		...overrides,
	};
}

export function buildBloodPressure(overrides) {
	return {
		kind: 'bp',
		systolic: 118,
		diastolic: 76,
		pulse: null,
		glucoseMgDl: null,
		context: null,
		measuredAt: CREATED_AT,
		source: 'manual',
		class: 'normal',
		notes: null,
		...SYNC_FIELDS,
		...overrides,
	};
}

export function buildGlucose(overrides) {
	const values = { systolic: null, diastolic: null, glucoseMgDl: 92, context: 'fasting' };
	return buildBloodPressure({ kind: 'glucose', ...values, ...overrides });
}

export function buildAppointment(overrides) {
	return {
		type: 'appointment',
		title: 'Cardiologista',
		place: null,
		startsAt: CREATED_AT,
		reminderOffsetMin: null,
		status: 'scheduled',
		notes: null,
		...SYNC_FIELDS,
		...overrides,
	};
}
