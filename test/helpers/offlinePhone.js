import { randomUUID } from 'node:crypto';

import mitt from 'mitt';

import { toDateTime } from '@/lib/schedule';
import { createAppointmentService } from '@/services/appointments';
import { createDoseService } from '@/services/doses';
import { createMedicationService } from '@/services/medications';
import { createReminderService } from '@/services/reminders';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeCrashReporter } from '@/test/fakes/crashReporter';
import { createFakeLifecycle } from '@/test/fakes/lifecycle';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { listDoses } from '@/test/helpers/doses';
import { createTestDatabase } from '@/test/helpers/sqlite';

export const LOSARTAN = {
	name: 'Losartana',
	strength: '50 mg',
	doseAmount: 1,
	doseUnit: 'comprimido',
	times: ['08:00', '20:00'],
	weekdays: 'all',
	startDate: '2027-01-07',
};

/**
 * Creates the dose, medication and reminder services on real SQLite, without an account or sync.
 * No service is started.
 *
 * @param {string} [now] - `yyyy-MM-dd HH:mm` in São Paulo.
 * @param {object} [overrides] - Dependencies, such as the `database` of a terminated process.
 */
export function createOfflinePhone(now = '2027-01-07 07:00', overrides = {}) {
	const dependencies = {
		database: overrides.database ?? createTestDatabase(),
		clock: createFakeClock(now),
		notifier: createFakeNotifier(),
		lifecycle: createFakeLifecycle(),
		crashReporter: createFakeCrashReporter(),
		generateId: randomUUID,
		events: mitt(),
		...overrides,
	};
	const { database, clock, notifier } = dependencies;
	const doses = createDoseService(dependencies);

	const phone = {
		...dependencies,
		doses,
		medications: createMedicationService(dependencies),
		appointments: createAppointmentService(dependencies),
		reminders: createReminderService({ ...dependencies, doses }),

		/** Returns a new process on the same database, clock and notifications. */
		restartProcess: () => createOfflinePhone(now, { database, clock, notifier }),
		addMedication: (values) => phone.medications.createMedication({ ...LOSARTAN, ...values }),
		formatInstant: (instant) => toDateTime(instant, clock.getNow()),

		listDoses: (prefix) => listDoses(dependencies, prefix),
		findDose: async (dateTime) => (await phone.listDoses(dateTime))[0] ?? null,
		listDoseTimes: async (dateString) =>
			(await phone.listDoses(dateString)).map(({ dateTime }) => dateTime.split(' ')[1]),

		async takeDose(dateTime) {
			const dose = await phone.findDose(dateTime);
			await doses.recordDoses([dose.id], 'taken');
			return dose;
		},

		/** Applies the plan, and returns the scheduled notifications (of `kind`) with a `dateTime`. */
		async planNotifications(kind) {
			await phone.reminders.refreshReminders();
			return notifier
				.getScheduled()
				.filter((notification) => !kind || notification.kind === kind)
				.map((notification) => ({
					...notification,
					dateTime: phone.formatInstant(notification.fireAt),
				}));
		},

		/** Moves the clock to `dateTime` with the app closed, and returns what fires until then. */
		fireUntil(dateTime) {
			clock.setTime(dateTime);
			return notifier.fireDue(clock.getNow());
		},

		sendAction: ({ id, data }, action) =>
			phone.reminders.handleResponse({ notificationId: id, action, data }),
	};
	return phone;
}
