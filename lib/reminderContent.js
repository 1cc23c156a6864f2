import { constructFrom } from 'date-fns/constructFrom';

import { formatDoseAmount, formatMedicationName } from '@/lib/doseFormat';
import { formatList, formatRelativeDateTime, formatRelativeDay, formatTime } from '@/lib/format';
import { t } from '@/locales';

/**
 * @typedef {object} Notification
 * @property {string} id - Scheduling the same id again replaces the notification.
 * @property {'dose' | 'followUp' | 'appointment' | 'lowStock' | 'openApp'} kind
 * @property {number} fireAt
 * @property {string} title
 * @property {string} body
 * @property {'dose' | 'doseGroup' | null} category - Selects the action buttons.
 * @property {{route: string, doseIds?: string[], medicationId?: string}} data - A tap opens `route`.
 */

function formatDoseLine({ medicationName, strength, doseAmount, doseUnit }) {
	return t('reminders.doseLine', {
		name: formatMedicationName(medicationName, strength),
		amount: formatDoseAmount(doseAmount, doseUnit),
	});
}

/**
 * Returns the notification that lists `doses`.
 *
 * @param {{kind: 'dose' | 'followUp', id: string, fireAt: number, doses: object[]}} group
 * @returns {Notification}
 */
export function buildDoseNotification({ kind, id, fireAt, doses }, settings, now) {
	const count = doses.length;
	const times = new Set(doses.map((dose) => formatTime(constructFrom(now, dose.scheduledAt))));
	const doseList = settings.hasMedicationNames
		? doses.map(formatDoseLine).join('\n')
		: t('reminders.hiddenNames', { count });
	return {
		id,
		kind,
		fireAt,
		title: t(`reminders.${kind}.title`, { count, time: formatList([...times]) }),
		body: t(`reminders.${kind}.body`, { doseList }),
		category: count === 1 ? 'dose' : 'doseGroup',
		data: { route: '/', doseIds: doses.map((dose) => dose.id) },
	};
}

/** @returns {Notification} */
export function buildAppointmentNotification(appointment, fireAt, settings, now) {
	const when = formatRelativeDateTime(appointment.startsAt, constructFrom(now, fireAt));
	return {
		id: `appointment_${appointment.id}`,
		kind: 'appointment',
		fireAt,
		title: t(`reminders.appointment.${appointment.type}`, { when }),
		// A title such as "Oncologista" reveals as much as the name of a medication.
		body: settings.hasMedicationNames
			? [appointment.title, appointment.place].filter(Boolean).join('\n')
			: t('reminders.appointment.hiddenDetails'),
		category: null,
		data: { route: '/agenda' },
	};
}

/** @returns {Notification} */
export function buildLowStockNotification({ medication, runOutAt }, fireAt, settings, now) {
	const name = settings.hasMedicationNames ? medication.name : t('reminders.lowStock.hiddenName');
	const day = formatRelativeDay(runOutAt, constructFrom(now, fireAt));
	return {
		id: `lowStock_${medication.id}`,
		kind: 'lowStock',
		fireAt,
		title: t('reminders.lowStock.title', { name }),
		body: t(runOutAt > fireAt ? 'reminders.lowStock.body' : 'reminders.lowStock.emptyBody', {
			day,
		}),
		category: null,
		data: { route: `/medication/${medication.id}`, medicationId: medication.id },
	};
}

/** @returns {Notification} */
export function buildOpenAppNotification(fireAt) {
	return {
		id: 'openApp',
		kind: 'openApp',
		fireAt,
		title: t('reminders.openApp.title'),
		body: t('reminders.openApp.body'),
		category: null,
		data: { route: '/' },
	};
}
