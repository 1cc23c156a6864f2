import { addDays } from 'date-fns/addDays';
import { constructFrom } from 'date-fns/constructFrom';
import { subDays } from 'date-fns/subDays';

import { MAX_TIMES_PER_DAY } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { getMissedCutoff } from '@/lib/adherence';
import { getReminderAt } from '@/lib/appointments';
import { parseLocalDateTime, toDateString } from '@/lib/dates';
import { groupBy, takeFirst } from '@/lib/iterables';
import {
	buildAppointmentNotification,
	buildDoseNotifications,
	buildLowStockNotification,
	buildOpenAppNotification,
} from '@/lib/reminderContent';
import { iteratePendingDoses } from '@/lib/schedule';
import { LOW_STOCK_DAY_COUNT } from '@/lib/stock';

const MAX_NOTIFICATION_COUNT = 60;
const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;
/** A follow-up for every dose time would halve the number of days that the plan covers. */
const MAX_FOLLOW_UP_COUNT = 8;
const LOW_STOCK_NOTICE_TIME = '09:00';

const compareByFireAt = (a, b) => a.fireAt - b.fireAt;

/** Returns the overdue pending doses, and more future ones per medication than a plan can hold. */
function listPendingDoses({ medications, storedDoses }, now) {
	const futureCount = MAX_NOTIFICATION_COUNT + MAX_TIMES_PER_DAY;
	const pastDoses = storedDoses.filter((dose) => dose.scheduledAt <= now.getTime());
	return medications
		.flatMap((medication) => {
			const pastCount = pastDoses.filter((dose) => dose.medicationId === medication.id).length;
			return takeFirst(
				iteratePendingDoses(medication, storedDoses, 0, now),
				pastCount + futureCount,
			);
		})
		.sort((a, b) => a.scheduledAt - b.scheduledAt);
}

function groupDoses(kind, doses, getFireAt) {
	return [...groupBy(doses, getFireAt)]
		.map(([fireAt, groupedDoses]) => ({
			kind,
			id: `${kind}_${fireAt}`,
			fireAt,
			doses: groupedDoses,
		}))
		.sort(compareByFireAt);
}

function planDoseNotifications(state, isUndelivered, now) {
	const doses = listPendingDoses(state, now);
	const getDueAt = (dose) => dose.snoozedUntil ?? dose.scheduledAt;
	const getFollowUpAt = (dose) => dose.scheduledAt + FOLLOW_UP_DELAY_MS;
	const followUpDoses = state.settings.hasFollowUp
		? doses.filter((dose) => getDueAt(dose) < getFollowUpAt(dose))
		: [];

	const reminders = groupDoses('dose', doses, getDueAt).filter(isUndelivered);
	const followUps = groupDoses('followUp', followUpDoses, getFollowUpAt).filter(isUndelivered);
	const groups = [
		...reminders.slice(0, MAX_NOTIFICATION_COUNT + 1),
		...followUps.slice(0, MAX_FOLLOW_UP_COUNT),
	];
	return buildDoseNotifications(groups, state.settings, now);
}

function planAppointmentNotifications({ appointments, settings }, now) {
	return appointments.flatMap((appointment) => {
		const fireAt = getReminderAt(appointment);
		return fireAt === null
			? []
			: [buildAppointmentNotification(appointment, fireAt, settings, now)];
	});
}

/** Returns 09:00 five days before `runOutAt`, or the next 09:00 if that has passed. */
function getLowStockNoticeAt(runOutAt, now) {
	const days = [subDays(constructFrom(now, runOutAt), LOW_STOCK_DAY_COUNT), now, addDays(now, 1)];
	return days
		.map((day) => parseLocalDateTime(toDateString(day), LOW_STOCK_NOTICE_TIME, now).getTime())
		.find((instant) => instant > now.getTime());
}

/** Each stock count gets one notice: a notice whose time has passed keeps that time. */
function planLowStockNotifications({ stockLevels, lowStockNoticeTimes, settings }, now) {
	return stockLevels
		.filter((level) => level.runOutAt !== null)
		.map((level) => {
			const plannedAt = lowStockNoticeTimes[level.medication.id];
			const hasPassed = plannedAt > level.medication.stockCountedAt && plannedAt <= now.getTime();
			const fireAt = hasPassed ? plannedAt : getLowStockNoticeAt(level.runOutAt, now);
			return buildLowStockNotification(level, fireAt, settings, now);
		});
}

/**
 * Returns the notifications that the phone must hold, nearest first. When more than 60 remain, the
 * 60th is replaced by a notice that asks the patient to open the app.
 *
 * @param {object} state
 * @param {object[]} state.medications
 * @param {object[]} state.storedDoses - The result of `listCurrentDoses`, after reconciliation.
 * @param {object[]} state.appointments - The upcoming ones.
 * @param {object[]} state.stockLevels
 * @param {Record<string, number>} state.lowStockNoticeTimes - Earlier plans' times, by medication.
 * @param {{isEnabled: boolean, hasFollowUp: boolean, hasMedicationNames: boolean}} state.settings
 * @param {string[]} state.scheduledIds - The notifications that the system has not delivered yet.
 *   Android delays inexact alarms, so one that is up to 2 h overdue stays in the plan.
 * @returns {import('./reminderContent').Notification[]}
 */
export function planReminders(state, now) {
	if (!state.settings.isEnabled) return [];
	const isUndelivered = ({ id, fireAt }) =>
		fireAt > now.getTime() || (fireAt >= getMissedCutoff(now) && state.scheduledIds.includes(id));

	const notifications = [
		...planDoseNotifications(state, isUndelivered, now),
		...planAppointmentNotifications(state, now).filter(isUndelivered),
		...planLowStockNotifications(state, now).filter(isUndelivered),
	].sort(compareByFireAt);
	if (notifications.length <= MAX_NOTIFICATION_COUNT) return notifications;

	const lastIndex = MAX_NOTIFICATION_COUNT - 1;
	const notice = buildOpenAppNotification(notifications[lastIndex].fireAt);
	return [...notifications.slice(0, lastIndex), notice];
}
