import { getLatestMeasurement } from '@/db/measurements';
import { typeText } from '@/test/helpers/interactions';

export async function typePressure(systolic, diastolic) {
	await typeText('Sistólica (máxima)', systolic);
	await typeText('Diastólica (mínima)', diastolic);
}

/** Returns the newest measurement of `kind` in the database of `app`, or `null`. */
export function getStoredMeasurement(app, kind) {
	return app.database.read((db) => getLatestMeasurement(db, kind));
}
