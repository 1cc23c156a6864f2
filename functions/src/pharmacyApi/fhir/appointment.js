import {
	createPatientReference,
	createResourceIdentity,
	toFhirString,
	toIsoString,
} from './resource';

const APPOINTMENT_STATUS_CODES = { scheduled: 'booked', done: 'fulfilled', cancelled: 'cancelled' };

export function toAppointment(appointment, patient) {
	const place = toFhirString(appointment.place);
	const actors = [createPatientReference(patient), ...(place ? [{ display: place }] : [])];
	return {
		...createResourceIdentity(patient, 'Appointment', appointment.id),
		status: APPOINTMENT_STATUS_CODES[appointment.status],
		appointmentType: { text: appointment.type },
		description: toFhirString(appointment.title),
		start: toIsoString(appointment.startsAt),
		// FHIR requires `end` together with `start`, and the app records no duration.
		end: toIsoString(appointment.startsAt),
		comment: toFhirString(appointment.notes),
		participant: actors.map((actor) => ({ actor, status: 'accepted' })),
	};
}
