import { DAY_MS } from '@/constants/time';

/** A–Z and 2–9 without I and O, which are misread as 1 and 0. */
export const CONNECTION_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CONNECTION_CODE_LENGTH = 8;
export const CONNECTION_CODE_LIFETIME_MS = DAY_MS;

const CONNECTION_CODE_PATTERN = new RegExp(
	`^[${CONNECTION_CODE_ALPHABET}]{${CONNECTION_CODE_LENGTH}}$`,
);

/**
 * Returns a new connection code.
 *
 * @param {(max: number) => number} getRandomInteger Returns a secure random integer in [0, max).
 */
export function createConnectionCode(getRandomInteger) {
	return Array.from(
		{ length: CONNECTION_CODE_LENGTH },
		() => CONNECTION_CODE_ALPHABET[getRandomInteger(CONNECTION_CODE_ALPHABET.length)],
	).join('');
}

/** Returns `text` in upper case, without spaces and hyphens: `abcd-2345` becomes `ABCD2345`. */
export function normalizeConnectionCode(text) {
	return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Returns whether the normalized `text` has the length and the alphabet of a connection code. */
export function isConnectionCode(text) {
	return CONNECTION_CODE_PATTERN.test(text);
}
