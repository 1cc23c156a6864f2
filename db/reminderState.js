// What this phone remembers about its notifications, so that none is repeated after a restart.
import { getLocalValue, setLocalValue } from '@/db/localValues';

const LOW_STOCK_KEY = 'lowStockNoticeTimes';
const RESPONSES_KEY = 'handledNotificationResponses';
const MAX_RESPONSE_COUNT = 60;

/** Returns the time of each medication's latest low-stock notice, by medication id. */
export async function getLowStockNoticeTimes(db) {
	return (await getLocalValue(db, LOW_STOCK_KEY)) ?? {};
}

/** Replaces the future notice times by those of the planned `notifications`. */
export async function saveLowStockNoticeTimes(db, notifications, now) {
	const entries = Object.entries(await getLowStockNoticeTimes(db));
	const pastEntries = entries.filter(([, fireAt]) => fireAt <= now.getTime());
	const plannedEntries = notifications
		.filter(({ kind }) => kind === 'lowStock')
		.map(({ data, fireAt }) => [data.medicationId, fireAt]);
	await setLocalValue(db, LOW_STOCK_KEY, Object.fromEntries([...pastEntries, ...plannedEntries]));
}

export async function listHandledResponseKeys(db) {
	return (await getLocalValue(db, RESPONSES_KEY)) ?? [];
}

export async function addHandledResponseKey(db, key) {
	const keys = [...(await listHandledResponseKeys(db)), key];
	await setLocalValue(db, RESPONSES_KEY, keys.slice(-MAX_RESPONSE_COUNT));
}
