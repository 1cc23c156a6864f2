import { listUpcomingAppointments } from '@/db/appointments';
import { findDoses, listCurrentDoses } from '@/db/doses';
import { listMedications, listStockLevels } from '@/db/medications';
import { getReminderSettings } from '@/db/reminderSettings';
import { getLowStockNoticeTimes, saveLowStockNoticeTimes } from '@/db/reminderState';
import { isDeepEqual } from '@/lib/equality';
import { planReminders } from '@/lib/reminderPlan';
import { isDosePending } from '@/lib/schedule';

async function buildPlan(db, scheduledIds, now) {
	const state = {
		scheduledIds,
		medications: await listMedications(db),
		storedDoses: await listCurrentDoses(db, now),
		appointments: await listUpcomingAppointments(db, now),
		stockLevels: await listStockLevels(db, now),
		lowStockNoticeTimes: await getLowStockNoticeTimes(db),
		settings: await getReminderSettings(db),
	};
	const notifications = planReminders(state, now);
	await saveLowStockNoticeTimes(db, notifications, now);
	return notifications;
}

/** Makes the phone's notifications match the database. Calls must not overlap. */
export function createNotificationScheduler({ database, clock, notifier }) {
	// Empty at a cold start, which therefore reschedules everything: after a force-stop, Android
	// still lists notifications whose alarms it has cancelled.
	const appliedById = new Map();

	return {
		/** Makes the next `applyPlan` reschedule every notification. */
		invalidatePlan() {
			appliedById.clear();
		},

		async applyPlan() {
			const scheduledIds = await notifier.listScheduledIds();
			const plan = await database.write((db) => buildPlan(db, scheduledIds, clock.getNow()));

			// Cancelling comes first, because iOS drops whatever exceeds its limit.
			const plannedIds = new Set(plan.map(({ id }) => id));
			for (const id of scheduledIds) {
				if (!plannedIds.has(id)) await notifier.cancel(id);
			}
			for (const notification of plan) {
				const { id } = notification;
				if (scheduledIds.includes(id) && isDeepEqual(appliedById.get(id), notification)) continue;
				await notifier.schedule(notification);
				appliedById.set(id, notification);
			}
		},

		/** Removes each dose reminder from the tray once none of its doses is pending. */
		async dismissResolvedNotifications() {
			for (const { id, data } of await notifier.listPresented()) {
				if (!data.doseIds) continue;
				const doses = await database.read((db) => findDoses(db, data.doseIds));
				if (!doses.some(isDosePending)) await notifier.dismiss(id);
			}
		},
	};
}
