// Maps between a medication's columns and the fields of its form.
import { parseLocalDateTime, toDateString } from '@/lib/dates';
import { formatDecimal } from '@/lib/format';
import { getCourseTerms, getCourseTimes, getScheduleKind } from '@/lib/scheduleKind';

export const EMPTY_TIME_ROW = { time: null, amount: '' };

/** Returns whether the form shows each field that depends on another one. */
export function getVisibleFields({ scheduleKind, hasAmountByTime, hasStock }) {
	const isCourse = scheduleKind === 'course';
	const hasTimes = !isCourse && scheduleKind !== 'asNeeded';
	return {
		doseAmount: !(hasTimes && hasAmountByTime),
		weekdays: scheduleKind === 'weekdays',
		intervalDays: scheduleKind === 'interval',
		intervalHours: isCourse,
		courseDayCount: isCourse,
		firstTime: isCourse,
		times: hasTimes,
		endDate: hasTimes,
		stockAmount: hasStock,
	};
}

export function getEmptyFormValues(now) {
	return {
		name: '',
		ingredient: '',
		strength: '',
		doseAmount: '',
		doseUnit: 'comprimido',
		scheduleKind: null,
		weekdays: [],
		intervalDays: '2',
		intervalHours: null,
		courseDayCount: '',
		firstTime: null,
		times: [EMPTY_TIME_ROW],
		hasAmountByTime: false,
		startDate: toDateString(now),
		endDate: null,
		hasStock: false,
		stockAmount: '',
		notes: '',
		changeStart: null,
	};
}

function getCourseFormValues(medication) {
	const { intervalHours, dayCount } = getCourseTerms(medication);
	const [startDate, firstTime] = medication.courseStart.split(' ');
	return { intervalHours, courseDayCount: String(dayCount), startDate, firstTime };
}

/** Returns the form values that edit `medication`. */
export function toFormValues(medication, now) {
	const { amountByTime, doseAmount, intervalDays, weekdays } = medication;
	const scheduleKind = getScheduleKind(medication);
	const times = medication.times.map((time) => ({
		time,
		amount: formatDecimal(amountByTime?.[time] ?? doseAmount),
	}));

	return {
		...getEmptyFormValues(now),
		name: medication.name,
		ingredient: medication.ingredient ?? '',
		strength: medication.strength ?? '',
		doseAmount: formatDecimal(doseAmount),
		doseUnit: medication.doseUnit,
		scheduleKind,
		hasAmountByTime: Boolean(amountByTime),
		startDate: medication.startDate,
		endDate: medication.endDate,
		notes: medication.notes ?? '',
		...(scheduleKind !== 'asNeeded' && { times }),
		...(scheduleKind === 'weekdays' && { weekdays }),
		...(scheduleKind === 'interval' && { intervalDays: String(intervalDays) }),
		...(scheduleKind === 'course' && getCourseFormValues(medication)),
	};
}

function getCourseColumns({ startDate, firstTime, intervalHours, courseDayCount }, now) {
	const times = getCourseTimes(firstTime, intervalHours);
	return {
		times,
		firstDoseAt: parseLocalDateTime(startDate, firstTime, now).getTime(),
		totalDoseCount: times.length * courseDayCount,
	};
}

function getTimeColumns({ times = [], doseAmount }) {
	const rows = [...times].sort((a, b) => a.time.localeCompare(b.time));
	const columns = { times: rows.map(({ time }) => time), doseAmount, amountByTime: null };
	if (doseAmount !== undefined) return columns;
	const amountByTime = Object.fromEntries(rows.map(({ time, amount }) => [time, amount]));
	return { ...columns, doseAmount: rows[0].amount, amountByTime };
}

/** Returns the column values for the validated `fields`, in which a hidden field is `undefined`. */
export function toMedicationValues(fields, now) {
	const { name, ingredient, strength, notes, stockAmount, doseUnit, scheduleKind, weekdays } =
		fields;
	return {
		name,
		ingredient,
		strength,
		notes,
		stockAmount,
		doseUnit,
		isAsNeeded: scheduleKind === 'asNeeded',
		weekdays: weekdays && weekdays.length < 7 ? [...weekdays].sort() : 'all',
		intervalDays: fields.intervalDays ?? null,
		startDate: fields.startDate,
		endDate: fields.endDate ?? null,
		firstDoseAt: null,
		totalDoseCount: null,
		...getTimeColumns(fields),
		...(scheduleKind === 'course' && getCourseColumns(fields, now)),
	};
}
