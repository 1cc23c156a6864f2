import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { appointments } from '@/db/tables';

export function createAppointmentService({ database, clock, generateId, events }) {
	async function writeAppointment(callback) {
		const appointment = await database.write((db) => callback(db, clock.getNow()));
		events.emit('recordsChanged', { resources: ['appointments'], origin: 'local' });
		return appointment;
	}

	return {
		/** Stores `values` as a scheduled appointment and returns its row. */
		scheduleAppointment: (values) =>
			writeAppointment((db, now) =>
				insertRecord(db, appointments, { status: 'scheduled', ...values, id: generateId() }, now),
			),

		/**
		 * Applies `changes` and returns the row. If a pull deleted the appointment while its form was
		 * open, this later edit restores it.
		 */
		updateAppointment: (id, changes) =>
			writeAppointment((db, now) =>
				updateRecord(db, appointments, id, { ...changes, deletedAt: null }, now),
			),

		softDeleteAppointment: (id) =>
			writeAppointment((db, now) => deleteRecord(db, appointments, id, now)),
	};
}
