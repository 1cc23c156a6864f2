import { and, asc, desc, eq, gte, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';

import { getLocalValue, setLocalValue } from '@/db/localValues';
import { getInsertSyncValues, getUpdateSyncValues } from '@/db/records';
import { doseEvents } from '@/db/tables';
import { TIME_ZONE_MARGIN_MS } from '@/lib/schedule';

const CHECKPOINT_KEY = 'dosesReconciledAt';
/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

const isNotDeleted = isNull(doseEvents.deletedAt);
const isTaken = eq(doseEvents.status, 'taken');
const matchMedication = (medicationId) => eq(doseEvents.medicationId, medicationId);
const matchRange = (startAt, endAt) =>
	and(gte(doseEvents.scheduledAt, startAt), lt(doseEvents.scheduledAt, endAt));

function selectDoses(db, ...conditions) {
	return db
		.select()
		.from(doseEvents)
		.where(and(isNotDeleted, ...conditions))
		.orderBy(asc(doseEvents.scheduledAt), asc(doseEvents.medicationName), asc(doseEvents.id));
}

/** Returns the doses from `startAt` to `endAt` (exclusive), by time and then by name. */
export function listDosesBetween(db, startAt, endAt) {
	return selectDoses(db, matchRange(startAt, endAt));
}

/** Returns the doses of one medication from `startAt` to `endAt` (exclusive), by time. */
export function listMedicationDosesBetween(db, medicationId, startAt, endAt) {
	return selectDoses(db, matchMedication(medicationId), matchRange(startAt, endAt));
}

/** Returns every dose whose wall-clock time is after the date `from` in some time zone, by time. */
export function listCurrentDoses(db, from) {
	return selectDoses(db, gte(doseEvents.scheduledAt, from.getTime() - TIME_ZONE_MARGIN_MS));
}

/** Returns the doses with `ids`, tombstones included. */
export function findDoses(db, ids) {
	return db.select().from(doseEvents).where(inArray(doseEvents.id, ids));
}

/** Returns the taken dose of a medication with the latest `actedAt`, or `null`. */
export async function getLastTakenDose(db, medicationId) {
	const [dose] = await db
		.select()
		.from(doseEvents)
		.where(and(isNotDeleted, isTaken, matchMedication(medicationId)))
		.orderBy(desc(doseEvents.actedAt))
		.limit(1);
	return dose ?? null;
}

/** Returns a page of the doses that were taken from the counted stock of `medication`. */
export function listDosesTakenFromStock(db, medication, { limit, offset }) {
	const isFromStock = and(
		gte(doseEvents.actedAt, medication.stockCountedAt),
		eq(doseEvents.doseUnit, medication.doseUnit),
	);
	return db
		.select()
		.from(doseEvents)
		.where(and(isNotDeleted, isTaken, matchMedication(medication.id), isFromStock))
		.orderBy(asc(doseEvents.actedAt))
		.limit(limit)
		.offset(offset);
}

/** Inserts the generated `doses`, and restores those whose id is a tombstone. */
export async function upsertGeneratedDoses(db, doses, changeDate) {
	const rows = doses.map((dose) => ({ ...dose, ...getInsertSyncValues(changeDate) }));
	for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
		await db
			.insert(doseEvents)
			.values(rows.slice(index, index + INSERT_BATCH_SIZE))
			.onConflictDoUpdate({
				target: doseEvents.id,
				setWhere: isNotNull(doseEvents.deletedAt),
				set: {
					deletedAt: null,
					scheduledAt: sql`excluded.scheduledAt`,
					medicationName: sql`excluded.medicationName`,
					strength: sql`excluded.strength`,
					doseAmount: sql`excluded.doseAmount`,
					doseUnit: sql`excluded.doseUnit`,
					...getUpdateSyncValues(doseEvents, changeDate),
				},
			});
	}
}

/**
 * Cancels the pending doses from `now` to the `scheduleEffectiveAt` of the paused `medication`. They
 * belong to an earlier schedule, so reconciliation can neither cancel nor regenerate them.
 */
export async function cancelPausedDoses(db, medication, now) {
	await db
		.update(doseEvents)
		.set({
			deletedAt: medication.scheduleUpdatedAt,
			snoozedUntil: null,
			...getUpdateSyncValues(doseEvents, now),
		})
		.where(
			and(
				isNotDeleted,
				matchMedication(medication.id),
				matchRange(now.getTime(), medication.scheduleEffectiveAt),
				eq(doseEvents.status, 'pending'),
			),
		);
}

/** Reverses `cancelPausedDoses` for the doses that are still ahead. */
export async function restorePausedDoses(db, medication, now) {
	await db
		.update(doseEvents)
		.set({ deletedAt: null, ...getUpdateSyncValues(doseEvents, now) })
		.where(
			and(
				matchMedication(medication.id),
				matchRange(now.getTime(), medication.scheduleEffectiveAt),
				eq(doseEvents.deletedAt, medication.scheduleUpdatedAt),
			),
		);
}

/**
 * Deletes the doses of a medication that this phone generated and never uploaded. When a pull
 * changes the schedule, they are the doses of an outdated one, and would count as missed.
 */
export async function discardGeneratedDoses(db, medicationId) {
	await db
		.delete(doseEvents)
		.where(
			and(
				matchMedication(medicationId),
				eq(doseEvents.recordedAt, 0),
				eq(doseEvents.isOnServer, false),
			),
		);
}

/** Returns the instant up to which doses are reconciled, or `null` before the first run. */
export function getReconciliationCheckpoint(db) {
	return getLocalValue(db, CHECKPOINT_KEY);
}

export function setReconciliationCheckpoint(db, instant) {
	return setLocalValue(db, CHECKPOINT_KEY, instant);
}

/** Makes the next reconciliation start at `instant`, unless its checkpoint is earlier. */
export async function rewindReconciliation(db, instant) {
	const checkpoint = await getReconciliationCheckpoint(db);
	await setReconciliationCheckpoint(db, Math.min(instant, checkpoint ?? instant));
}
