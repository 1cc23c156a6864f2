/** Version of the text that the patient accepts before sharing with a pharmacy. */
export const CONSENT_VERSION = '2027-01';

export const CONSENT_CATEGORIES = ['medications', 'doses', 'readings', 'appointments', 'allergies'];

/** Version of the onboarding consent to store health data in the cloud (LGPD art. 11). */
export const STORAGE_CONSENT_VERSION = '2027-01';
