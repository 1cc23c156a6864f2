import { deleteRecord, findRecord, insertRecord, updateRecord } from '@/db/records';
import { measurements } from '@/db/tables';
import { classifyMeasurement } from '@/lib/classification';

export function createMeasurementService({ database, clock, generateId, events }) {
	async function writeMeasurement(callback) {
		const measurement = await database.write((db) => callback(db, clock.getNow()));
		events.emit('recordsChanged', { resources: ['measurements'], origin: 'local' });
		return measurement;
	}

	return {
		/** Stores `values` with their class and returns the row. */
		async createMeasurement(values) {
			const measurement = await writeMeasurement((db, now) => {
				const defaults = { source: 'manual', measuredAt: now.getTime() };
				const derived = { id: generateId(), class: classifyMeasurement(values) };
				return insertRecord(db, measurements, { ...defaults, ...values, ...derived }, now);
			});
			events.emit('measurementCreated', measurement);
			return measurement;
		},

		/**
		 * Applies `values`, classifies the result and returns the row. If a pull deleted the
		 * measurement while its form was open, this later edit restores it.
		 */
		updateMeasurement: (id, values) =>
			writeMeasurement(async (db, now) => {
				const edited = { ...(await findRecord(db, measurements, id)), ...values };
				const changes = { ...values, class: classifyMeasurement(edited), deletedAt: null };
				return updateRecord(db, measurements, id, changes, now);
			}),

		deleteMeasurement: (id) =>
			writeMeasurement((db, now) => deleteRecord(db, measurements, id, now)),
	};
}
