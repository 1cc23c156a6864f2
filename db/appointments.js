import { and, asc, desc, eq, gte, isNull, not } from 'drizzle-orm';

import { appointments } from '@/db/tables';

const buildUpcomingCondition = (from) =>
	and(eq(appointments.status, 'scheduled'), gte(appointments.startsAt, from.getTime()));

/** Returns the scheduled appointments that start at the date `from` or later, nearest first. */
export function listUpcomingAppointments(db, from) {
	return db
		.select()
		.from(appointments)
		.where(and(isNull(appointments.deletedAt), buildUpcomingCondition(from)))
		.orderBy(asc(appointments.startsAt), asc(appointments.id));
}

/**
 * Returns every appointment that `listUpcomingAppointments` leaves out, latest first: those that
 * started before the date `from`, and the done or cancelled ones of any date.
 */
export function listPastAppointments(db, from) {
	return db
		.select()
		.from(appointments)
		.where(and(isNull(appointments.deletedAt), not(buildUpcomingCondition(from))))
		.orderBy(desc(appointments.startsAt), asc(appointments.id));
}
