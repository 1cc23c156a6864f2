import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { listMedications } from '@/db/medications';
import { parseLocalDateTime } from '@/lib/dates';
import { getCourseTimes } from '@/lib/scheduleKind';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: Number(process.env.REMINDER_RUN_COUNT ?? 15) };
const TIMES = ['00:00', '02:30', '03:30', '08:00', '08:30', '16:00', '23:50'];
const TIME_ZONES = ['America/Sao_Paulo', 'America/Manaus', 'America/New_York', 'Asia/Tokyo'];
const DAILY = {
	isAsNeeded: false,
	weekdays: 'all',
	intervalDays: null,
	amountByTime: null,
	firstDoseAt: null,
	totalDoseCount: null,
};

const timesArbitrary = fc.subarray(TIMES, { minLength: 1, maxLength: 4 });
const courseArbitrary = fc
	.tuple(fc.constantFrom(...TIMES), fc.constantFrom(6, 8, 12, 24), fc.integer({ min: 1, max: 90 }))
	.map(([time, hours, totalDoseCount]) => ({ times: getCourseTimes(time, hours), totalDoseCount }));
const scheduleArbitrary = fc.record({
	times: timesArbitrary,
	startDayOffset: fc.integer({ min: -3, max: 9 }),
	dayCount: fc.option(fc.nat(30), { freq: 2 }),
	kindValues: fc.oneof(
		fc.constantFrom({}, { amountByTime: { '08:00': 2 } }, { isAsNeeded: true, times: [] }),
		fc.record({ weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) }),
		fc.record({ intervalDays: fc.integer({ min: 2, max: 10 }) }),
		courseArbitrary,
	),
});

const minuteCountArbitrary = fc.oneof(fc.nat(60), fc.nat(24 * 60), fc.nat(20 * 24 * 60));
const PARAMETERS_BY_STEP = {
	create: { schedule: scheduleArbitrary },
	edit: { schedule: scheduleArbitrary, startsTomorrow: fc.boolean() },
	editTimes: { times: timesArbitrary, startsTomorrow: fc.boolean() },
	advance: { minuteCount: minuteCountArbitrary },
	rewind: { minuteCount: minuteCountArbitrary },
};

function createStepArbitrary(...types) {
	const createRecord = (type) =>
		fc.record({ type: fc.constant(type), index: fc.nat(50), ...PARAMETERS_BY_STEP[type] });
	return fc.oneof(...types.map(createRecord));
}

const selectItem = (items, index) => items[index % items.length];

function buildValues(phone, { times, startDayOffset, dayCount, kindValues }) {
	const now = phone.clock.getNow();
	const getDate = (dayOffset) =>
		phone.formatInstant(now.getTime() + dayOffset * DAY_MS).slice(0, 10);
	const endDate = dayCount === null ? null : getDate(startDayOffset + dayCount);
	const values = { ...DAILY, times, startDate: getDate(startDayOffset), endDate, ...kindValues };
	if (!values.totalDoseCount) return values;
	const firstDoseAt = parseLocalDateTime(values.startDate, values.times.at(-1), now).getTime();
	return { ...values, endDate: null, firstDoseAt };
}

async function runStep(phone, { type, index, schedule, times, startsTomorrow, minuteCount }) {
	const { clock, doses, medications, notifier } = phone;
	const id = selectItem(await phone.database.read(listMedications), index)?.id;
	const isNearby = ({ scheduledAt }) => Math.abs(scheduledAt - clock.getNow()) < DAY_MS;
	const dose = selectItem((await phone.listDoses()).filter(isNearby), index);
	const reminder = (await notifier.listPresented()).findLast(({ category }) => category);
	const steps = {
		create: () => phone.addMedication(buildValues(phone, schedule)),
		edit: () =>
			id && medications.updateMedication(id, buildValues(phone, schedule), { startsTomorrow }),
		editTimes: () => medications.updateMedication(id, { times }, { startsTomorrow }),
		rename: () => id && medications.updateMedication(id, { name: `Remédio ${index}` }),
		pause: () => id && medications.pauseMedication(id),
		resume: () => id && medications.resumeMedication(id),
		delete: () => id && medications.deleteMedication(id),
		record: () => dose && doses.recordDoses([dose.id], selectItem(['taken', 'skipped'], index)),
		undo: () => dose && doses.undoDose(dose.id),
		snooze: () => dose && doses.snoozeDoses([dose.id]),
		respond: () => reminder && phone.sendAction(reminder, selectItem(['taken', 'snooze'], index)),
		advance: () => clock.advanceTime(minuteCount * MINUTE_MS),
		rewind: () => clock.advanceTime(-minuteCount * MINUTE_MS),
		travel: () => clock.setTimeZone(selectItem(TIME_ZONES, index)),
	};
	await steps[type]();
	notifier.fireDue(clock.getNow());
	await doses.reconcileDoses();
}

async function listRemindableDoses(phone) {
	const medications = await phone.database.read(listMedications);
	const activeIds = medications.filter(({ status }) => status === 'active').map(({ id }) => id);
	const doses = await phone.listDoses();
	return doses.filter((dose) => dose.status === 'pending' && activeIds.includes(dose.medicationId));
}

/** Asserts that, between the two instants, the reminders and the pending doses match one to one. */
async function expectExactCoverage(phone, notifications, startAt, endAt) {
	const doses = await listRemindableDoses(phone);
	const noticeAt = notifications.find(({ kind }) => kind === 'openApp')?.fireAt ?? Infinity;
	const isInRange = ([instant]) => instant > startAt && instant < Math.min(endAt, noticeAt);
	const listPairs = (kind) =>
		notifications
			.filter((notification) => notification.kind === kind)
			.flatMap(({ fireAt, data }) => data.doseIds.map((id) => [fireAt, id]))
			.filter(isInRange);

	const expectedPairs = doses.map((dose) => [dose.snoozedUntil ?? dose.scheduledAt, dose.id]);
	expect(listPairs('dose').sort()).toEqual(expectedPairs.filter(isInRange).sort());
	const followUpIds = listPairs('followUp').map(([, id]) => id);
	expect(doses.map(({ id }) => id)).toEqual(expect.arrayContaining(followUpIds));
}

const COMMON_STEPS = [
	'pause',
	'resume',
	'record',
	'undo',
	'snooze',
	'advance',
	'advance',
	'travel',
];

test('at most 60 notifications cover each pending dose exactly once, and no other dose', () => {
	const stepArbitrary = createStepArbitrary(
		...COMMON_STEPS,
		'create',
		'edit',
		'edit',
		'rename',
		'delete',
		'respond',
		'rewind',
	);
	const schedules = fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 });
	const property = fc.asyncProperty(
		schedules,
		fc.array(stepArbitrary, { minLength: 4, maxLength: 16 }),
		async (initialSchedules, steps) => {
			// Daylight saving starts in New York three days later.
			const phone = createOfflinePhone('2027-03-11 07:00');
			for (const schedule of initialSchedules)
				await phone.addMedication(buildValues(phone, schedule));
			for (const step of steps) {
				await runStep(phone, step);
				const notifications = await phone.planNotifications();
				const startAt = phone.clock.getNow().getTime();
				expect(notifications.length).toBeLessThanOrEqual(60);
				await expectExactCoverage(phone, notifications, startAt, startAt + 6 * DAY_MS);
			}

			// The plan reaches past the stored days: compare it with the doses that are stored later.
			const notifications = await phone.planNotifications();
			const startAt = phone.clock.getNow().getTime();
			phone.clock.advanceTime((notifications.at(-1)?.fireAt ?? startAt) - startAt + 10 * DAY_MS);
			await phone.doses.reconcileDoses();
			await expectExactCoverage(phone, notifications, startAt, Infinity);
		},
	);
	return fc.assert(property, PROPERTY_OPTIONS);
});

test('a course keeps its number of doses through edits, pauses, dose actions and travel', () => {
	const stepArbitrary = createStepArbitrary(...COMMON_STEPS, 'editTimes', 'editTimes');
	const property = fc.asyncProperty(
		courseArbitrary,
		fc.array(stepArbitrary, { minLength: 4, maxLength: 16 }),
		async (kindValues, steps) => {
			const phone = createOfflinePhone('2027-03-11 00:00');
			const { id } = await phone.addMedication(
				buildValues(phone, { startDayOffset: 0, dayCount: null, kindValues }),
			);
			for (const step of steps) await runStep(phone, step);
			await phone.medications.resumeMedication(id);
			phone.clock.advanceTime(100 * DAY_MS);
			await phone.doses.reconcileDoses();

			expect((await phone.listDoses()).length).toBe(kindValues.totalDoseCount);
		},
	);
	return fc.assert(property, PROPERTY_OPTIONS);
});
