import { getLocalValue, setLocalValue } from '@/db/localValues';

const SETTINGS_KEY = 'reminderSettings';
const DEFAULT_SETTINGS = { isEnabled: true, hasFollowUp: true, hasMedicationNames: true };

/** Returns this phone's reminder settings, which are never synced. */
export async function getReminderSettings(db) {
	return { ...DEFAULT_SETTINGS, ...(await getLocalValue(db, SETTINGS_KEY)) };
}

export async function updateReminderSettings(db, changes) {
	await setLocalValue(db, SETTINGS_KEY, { ...(await getReminderSettings(db)), ...changes });
}
