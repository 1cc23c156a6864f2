export const DOSE_UNITS = ['comprimido', 'ml', 'gotas', 'UI', 'outro'];
export const MEDICATION_STATUSES = ['active', 'paused'];

/** `missed` is derived by `getDoseStatus` and never stored. */
export const STORED_DOSE_STATUSES = ['pending', 'taken', 'skipped'];

export const MEASUREMENT_KINDS = ['bp', 'glucose'];
export const GLUCOSE_CONTEXTS = ['fasting', 'postMeal', 'random'];
export const MEASUREMENT_SOURCES = ['manual', 'voice'];

export const APPOINTMENT_TYPES = ['appointment', 'exam'];
export const APPOINTMENT_STATUSES = ['scheduled', 'done', 'cancelled'];
export const REMINDER_OFFSETS_MIN = [60, 1440, 2880];

/** Joins several active ingredients in `Medication.ingredient`. */
export const INGREDIENT_SEPARATOR = '; ';
