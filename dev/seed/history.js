import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import { and, lt, sql } from 'drizzle-orm';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { insertRecord } from '@/db/records';
import { doseEvents, measurements } from '@/db/tables';
import { SAMPLE_MEDICATIONS } from '@/dev/seed/medications';
import { getMissedCutoff } from '@/lib/adherence';
import { classifyMeasurement } from '@/lib/classification';
import { parseLocalDateTime, toDateString } from '@/lib/dates';

/** Returns an integer within `amplitude` of `mean` that looks random but depends only on `seed`. */
function getSampleValue(mean, amplitude, seed) {
	return Math.round(mean + (amplitude * (Math.sin(seed * 2.3) + Math.sin(seed / 5))) / 2);
}

/** Returns the four readings of the day `dayOffset` days before `now`. */
function createDayMeasurements(dayOffset, now) {
	const dateString = toDateString(subDays(now, dayOffset));
	const createPressure = (seed) => ({
		kind: 'bp',
		systolic: getSampleValue(133, 19, seed),
		diastolic: getSampleValue(82, 10, seed + 0.2),
		pulse: getSampleValue(72, 8, seed + 1),
	});
	const readingByTime = {
		'07:10': {
			kind: 'glucose',
			context: 'fasting',
			glucoseMgDl: getSampleValue(110, 24, dayOffset),
		},
		'07:30': createPressure(dayOffset),
		'14:30': {
			kind: 'glucose',
			context: 'postMeal',
			glucoseMgDl: getSampleValue(156, 48, dayOffset + 3),
		},
		'19:30': createPressure(dayOffset + 0.4),
	};
	return Object.entries(readingByTime).map(([time, reading]) => ({
		...reading,
		id: randomUUID(),
		source: 'manual',
		class: classifyMeasurement(reading),
		measuredAt: parseLocalDateTime(dateString, time, now).getTime(),
	}));
}

async function insertMeasurements(db, dayCount, now) {
	for (let dayOffset = dayCount; dayOffset >= 0; dayOffset -= 1) {
		for (const measurement of createDayMeasurements(dayOffset, now)) {
			if (measurement.measuredAt < now.getTime())
				await insertRecord(db, measurements, measurement, now);
		}
	}
}

/** Takes most past doses, skips one in 41 and leaves one in 19 missed. */
async function recordPastDoses(db, now) {
	const actedAt = sql`${doseEvents.scheduledAt} + ${4 * MINUTE_MS}`;
	await db
		.update(doseEvents)
		.set({
			status: sql`iif(rowid % 41 = 0, 'skipped', 'taken')`,
			actedAt,
			recordedAt: actedAt,
			updatedAt: actedAt,
		})
		.where(and(lt(doseEvents.scheduledAt, getMissedCutoff(now)), sql`rowid % 19 != 0`));
}

/** Stores `dayCount` days of 14 doses and 4 readings, up to the present of the fake `clock`. */
export async function insertSampleHistory({ database, clock, services }, dayCount) {
	clock.advanceTime(-dayCount * DAY_MS);
	const startDate = toDateString(clock.getNow());
	for (const medication of SAMPLE_MEDICATIONS) {
		await services.medications.createMedication({ ...medication, startDate });
	}

	clock.advanceTime(dayCount * DAY_MS);
	await services.doses.reconcileDoses();
	await database.write(async (db) => {
		await recordPastDoses(db, clock.getNow());
		await insertMeasurements(db, dayCount, clock.getNow());
	});
}
