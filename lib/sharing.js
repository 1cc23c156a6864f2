import { CONSENT_CATEGORIES } from '@/constants/consent';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { CONNECTION_CODE_LIFETIME_MS } from '@/lib/connectionCode';
import { formatList } from '@/lib/format';
import { t } from '@/locales';

/**
 * Returns the state of the Pharmacy tab. The stored `connectionCode` is the last one seen, and it
 * is void unless it was created under the open `consent`.
 *
 * @returns {'linked' | 'pending' | 'unlinked'}
 */
export function getSharingStatus({ link, consent, connectionCode }) {
	if (link) return 'linked';
	if (!consent || !connectionCode) return 'unlinked';
	return connectionCode.createdAt >= consent.acceptedAt ? 'pending' : 'unlinked';
}

/** Lists `categories` in the order of the consent screen: `remédios, doses e medições`. */
export function formatConsentCategories(categories) {
	const labels = CONSENT_CATEGORIES.filter((category) => categories.includes(category)).map(
		(category) => t(`pharmacy.categories.${category}.label`),
	);
	return formatList(labels).toLowerCase();
}

/**
 * Formats the positive `remainingMs` of a connection code, rounded up to a minute and capped at
 * the code's lifetime: `23 horas e 59 minutos`.
 */
export function formatCodeCountdown(remainingMs) {
	const roundedMs = Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS;
	const durationMs = Math.min(roundedMs, CONNECTION_CODE_LIFETIME_MS);
	const countByUnit = {
		hours: Math.floor(durationMs / HOUR_MS),
		minutes: (durationMs % HOUR_MS) / MINUTE_MS,
	};
	const parts = Object.entries(countByUnit)
		.filter(([, count]) => count > 0)
		.map(([unit, count]) => t(`pharmacy.code.${unit}`, { count }));
	return formatList(parts);
}
