// Each query has a limit, so the reads per patient do not depend on how many readings there are.
import { Filter } from 'firebase-admin/firestore';

import { getAdherenceWindowStart } from '@/lib/adherence';
import {
	BLOOD_PRESSURE_THRESHOLDS,
	getGlucoseThresholds,
	LOW_SYSTOLIC_LIMIT,
	VERY_HIGH_GLUCOSE_LIMIT,
} from '@/lib/classification';

import { fetchRecords } from '../firebase';
import { presentMeasurement } from './records';

const MAX_ALERTS_PER_KIND = 3;

const crisisThreshold = BLOOD_PRESSURE_THRESHOLDS.find((threshold) => threshold.class === 'crisis');
const normalGlucoseThreshold = getGlucoseThresholds('random').find(
	(threshold) => threshold.class === 'normal',
);

function queryMeasurements(patient) {
	return patient.reference
		.collection('measurements')
		.where('deletedAt', '==', null)
		.orderBy('measuredAt', 'desc');
}

async function fetchLatestReading(patient, kind) {
	const [reading] = await fetchRecords(
		queryMeasurements(patient).where('kind', '==', kind).limit(1),
	);
	return reading ? presentMeasurement(reading) : null;
}

/** Returns the latest reading of each kind, however old, or `null` for a kind without any. */
export async function fetchLatestReadings(patient) {
	const [latestBloodPressure, latestGlucose] = await Promise.all([
		fetchLatestReading(patient, 'bp'),
		fetchLatestReading(patient, 'glucose'),
	]);
	return { latestBloodPressure, latestGlucose };
}

/** Returns the latest readings of the 30-day window that `getMeasurementAlert` flags, newest first. */
export async function fetchRecentAlerts(patient) {
	const recentReadings = queryMeasurements(patient)
		.where('measuredAt', '>=', new Date(getAdherenceWindowStart(patient.now)))
		.limit(MAX_ALERTS_PER_KIND);
	// The trailing `orderBy` fields select the composite indexes in firestore.indexes.json.
	const bloodPressureAlerts = recentReadings
		.where(
			Filter.or(
				Filter.where('systolic', '<', LOW_SYSTOLIC_LIMIT),
				Filter.where('systolic', '>=', crisisThreshold.systolic),
				Filter.where('diastolic', '>=', crisisThreshold.diastolic),
			),
		)
		.orderBy('systolic', 'desc')
		.orderBy('diastolic', 'desc');
	const glucoseAlerts = recentReadings
		.where(
			Filter.or(
				Filter.where('glucoseMgDl', '<', normalGlucoseThreshold.glucoseMgDl),
				Filter.where('glucoseMgDl', '>=', VERY_HIGH_GLUCOSE_LIMIT),
			),
		)
		.orderBy('glucoseMgDl', 'desc');

	const alertsByKind = await Promise.all([bloodPressureAlerts, glucoseAlerts].map(fetchRecords));
	return alertsByKind
		.flat()
		.map(presentMeasurement)
		.sort((first, second) => second.measuredAt - first.measuredAt);
}
