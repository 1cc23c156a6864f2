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

function buildDoseText({ kind, times, details }, settings) {
	const count = details.length;
	const doseList = settings.hasMedicationNames
		? details.map(formatDoseLine).join('\n')
		: t('reminders.hiddenNames', { count });
	return {
		title: t(`reminders.${kind}.title`, { count, time: formatList(times) }),
		body: t(`reminders.${kind}.body`, { doseList }),
	};
}

/** Returns everything that the text of a group's notification depends on. */
function getDoseTextInput({ kind, doses }, now) {
	return {
		kind,
		times: [...new Set(doses.map((dose) => formatTime(constructFrom(now, dose.scheduledAt))))],
		details: doses.map(({ medicationName, strength, doseAmount, doseUnit }) => ({
			medicationName,
			strength,
			doseAmount,
			doseUnit,
		})),
	};
}

/**
 * Returns a notification for each of `groups`, which lists its doses. Each distinct text is built
 * once: the same ones recur daily, and translating them all takes half of a plan's time.
 *
 * @param {{kind: 'dose' | 'followUp', id: string, fireAt: number, doses: object[]}[]} groups
 * @returns {Notification[]}
 */
export function buildDoseNotifications(groups, settings, now) {
	const textByKey = new Map();
	return groups.map((group) => {
		const { kind, id, fireAt, doses } = group;
		const input = getDoseTextInput(group, now);
		const key = JSON.stringify(input);
		if (!textByKey.has(key)) textByKey.set(key, buildDoseText(input, settings));
		return {
			id,
			kind,
			fireAt,
			...textByKey.get(key),
			category: doses.length === 1 ? 'dose' : 'doseGroup',
			data: { route: '/', doseIds: doses.map((dose) => dose.id) },
		};
	});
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
