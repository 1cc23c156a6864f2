import { getDoseStatus } from '@/lib/adherence';
import { classifyMeasurement, getMeasurementAlert } from '@/lib/classification';
import { toDateString } from '@/lib/dates';

import { fetchPage } from './pagination';
import { authorizeLink, hasConsent, logAccess } from './patientAccess';
import { ProblemError } from './problems';

/** A dose copies these fields from its medication, so they belong to the `medications` category. */
const REDACTED_MEDICATION_FIELDS = {
	medicationName: null,
	strength: null,
	doseAmount: null,
	doseUnit: null,
};

/**
 * Adds `lastDate` and `isFinished` from the stored bounds. The server never runs the dose
 * generator, whose cost would depend on client input. A paused course continues when resumed.
 */
export function presentMedication(medication, patient) {
	const { status, courseEnd, endDate } = medication;
	const lastDate = status === 'active' && courseEnd ? courseEnd.split(' ')[0] : endDate;
	const isFinished = Boolean(lastDate) && lastDate < toDateString(patient.now);
	return { ...medication, lastDate, isFinished };
}

/** A dose that passed the 2 h limit after the last sync may be recorded on the phone. */
function getSharedDoseStatus(dose, patient) {
	const statusAtLastSync = getDoseStatus(dose, patient.syncedUntil);
	return statusAtLastSync === getDoseStatus(dose, patient.now) ? statusAtLastSync : 'unknown';
}

function presentDose(dose, patient) {
	const redactedFields = hasConsent(patient, 'medications') ? {} : REDACTED_MEDICATION_FIELDS;
	return { ...dose, ...redactedFields, status: getSharedDoseStatus(dose, patient) };
}

/** Derives `class` and `alert` from the values, because the stored `class` is client input. */
export function presentMeasurement(measurement) {
	return {
		...measurement,
		class: classifyMeasurement(measurement),
		alert: getMeasurementAlert(measurement),
	};
}

/** The record types by route name. `timeField` orders a listing and is what `from` and `to` bound. */
export const RECORD_TYPES = {
	medications: {
		collectionName: 'medications',
		category: 'medications',
		timeField: 'updatedAt',
		presentRecord: presentMedication,
	},
	doses: {
		collectionName: 'doseEvents',
		category: 'doses',
		timeField: 'scheduledAt',
		presentRecord: presentDose,
	},
	measurements: {
		collectionName: 'measurements',
		category: 'readings',
		timeField: 'measuredAt',
		presentRecord: presentMeasurement,
	},
	appointments: {
		collectionName: 'appointments',
		category: 'appointments',
		timeField: 'startsAt',
		presentRecord: (appointment) => appointment,
	},
};

/** Fetches a page, newest first. Tombstones count toward `limit` and are left out. */
export async function fetchRecordPage(patient, recordType, { from, to, cursor, limit }) {
	const { collectionName, timeField, presentRecord } = recordType;
	let query = patient.reference.collection(collectionName);
	if (from) query = query.where(timeField, '>=', from);
	if (to) query = query.where(timeField, '<', to);
	const page = await fetchPage(query, { orderField: timeField, direction: 'desc', cursor, limit });
	const items = page.records
		.filter((record) => !record.deletedAt)
		.map((record) => presentRecord(record, patient));
	return { items, nextCursor: page.nextCursor };
}

async function fetchChangePage(patient, recordType, { syncedAfter, cursor, limit }) {
	const { collectionName, presentRecord } = recordType;
	const query = patient.reference.collection(collectionName).where('syncedAt', '>', syncedAfter);
	const page = await fetchPage(query, { orderField: 'syncedAt', direction: 'asc', cursor, limit });
	const items = page.records.map((record) => {
		const { id, deletedAt } = record;
		return deletedAt ? { id, deletedAt } : presentRecord(record, patient);
	});
	return { items, nextCursor: page.nextCursor };
}

/** Returns the handler that lists the records of `recordType`. */
export function createRecordHandler(recordType) {
	const { category } = recordType;
	return async function listRecords(request) {
		const patient = await authorizeLink(request);
		if (!hasConsent(patient, category)) {
			throw new ProblemError('categoryNotShared', `The consent does not include "${category}".`);
		}
		const page = request.query.syncedAfter
			? await fetchChangePage(patient, recordType, request.query)
			: await fetchRecordPage(patient, recordType, request.query);
		await logAccess(request.pharmacyId, [patient], [category]);
		return page;
	};
}
