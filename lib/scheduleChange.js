import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import {
	generateDoses,
	getNextDose,
	getScheduleStartValues,
	hasScheduleChanged,
} from '@/lib/schedule';

const serializeDoses = (doses) =>
	doses.map(({ id, doseAmount, doseUnit }) => `${id} ${doseAmount} ${doseUnit}`).join();

/**
 * Returns the next dose of `medication` if `schedule` applies from now and if it applies from
 * tomorrow, or `null` when today's remaining doses are the same either way.
 *
 * @param {object[]} storedDoses - The result of `listCurrentDoses`.
 * @returns {{today: object | null, tomorrow: object | null} | null}
 */
export function previewScheduleChange(medication, schedule, storedDoses, now) {
	if (!hasScheduleChanged(medication, schedule)) return null;

	const startAt = now.getTime();
	const tomorrow = startOfDay(addDays(now, 1));
	const changed = {
		...medication,
		...schedule,
		...getScheduleStartValues(startAt, now),
		courseEnd: null,
	};
	const remainingDoses = storedDoses.filter(
		({ medicationId, scheduledAt }) =>
			medicationId === medication.id && scheduledAt >= startAt && scheduledAt < tomorrow.getTime(),
	);
	const isRecorded = ({ id }) =>
		remainingDoses.some((dose) => dose.id === id && dose.status !== 'pending');

	const oldDoses = remainingDoses.filter((dose) => !isRecorded(dose));
	const newDoses = generateDoses(changed, startAt, tomorrow.getTime(), now).filter(
		(dose) => !isRecorded(dose),
	);
	if (serializeDoses(oldDoses) === serializeDoses(newDoses)) return null;

	const laterDose = getNextDose(changed, tomorrow);
	return { today: newDoses[0] ?? laterDose, tomorrow: oldDoses[0] ?? laterDose };
}
