import { constructFrom } from 'date-fns/constructFrom';
import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';
import { APPOINTMENT_TYPES, REMINDER_OFFSETS_MIN } from '@/constants/records';
import { parseLocalDateTime, toDateString, toTimeString } from '@/lib/dates';
import { t } from '@/locales';
import { createOptionalText, createRequiredText } from '@/schemas/fields';

export const appointmentFormSchema = z.object({
	type: z.enum(APPOINTMENT_TYPES),
	title: createRequiredText(MAX_LENGTH.appointmentTitle, t('agenda.validation.title')),
	date: z.iso.date(t('agenda.validation.date')),
	time: z.iso.time(t('agenda.validation.time')),
	place: createOptionalText(MAX_LENGTH.place),
	reminderOffsetMin: z.literal(REMINDER_OFFSETS_MIN).nullable(),
	notes: createOptionalText(MAX_LENGTH.notes),
});

export const EMPTY_APPOINTMENT_FORM = {
	type: 'appointment',
	title: '',
	date: null,
	time: null,
	place: '',
	reminderOffsetMin: 1440,
	notes: '',
};

/** Converts a stored appointment to form values, in the time zone of `now`. */
export function toAppointmentForm({ type, title, startsAt, place, reminderOffsetMin, notes }, now) {
	const start = constructFrom(now, startsAt);
	return {
		type,
		title,
		date: toDateString(start),
		time: toTimeString(start),
		place: place ?? '',
		reminderOffsetMin,
		notes: notes ?? '',
	};
}

/** Converts parsed form values to the columns of an appointment, in the time zone of `now`. */
export function toAppointmentValues({ date, time, ...values }, now) {
	return { ...values, startsAt: parseLocalDateTime(date, time, now).getTime() };
}
