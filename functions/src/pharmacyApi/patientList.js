import { pharmacyLinks } from '../firebase';
import { fetchDoseCounts, isSyncStale, presentAdherence } from './adherence';
import { fetchPage } from './pagination';
import { fetchPatient, hasConsent, logAccess } from './patientAccess';
import { fetchLatestReadings, fetchRecentAlerts } from './recentReadings';

/** Returns the link and the profile fields that every consent covers. */
export function presentPatient(patient) {
	const { link, consent, user, now } = patient;
	return {
		...link,
		linkId: link.id,
		categories: consent.categories,
		displayName: user.displayName,
		birthYear: user.birthYear,
		timeZone: now.timeZone,
		lastSyncAt: user.lastSyncAt,
		isSyncStale: isSyncStale(patient),
	};
}

async function fetchOverview(patient) {
	const hasReadings = hasConsent(patient, 'readings');
	const [doseCounts, latestReadings, recentAlerts] = await Promise.all([
		hasConsent(patient, 'doses') ? fetchDoseCounts(patient) : null,
		hasReadings ? fetchLatestReadings(patient) : {},
		hasReadings ? fetchRecentAlerts(patient) : null,
	]);
	return {
		...presentPatient(patient),
		adherence: doseCounts && presentAdherence(doseCounts, patient),
		...latestReadings,
		recentAlerts,
	};
}

/** Lists the pharmacy's links, newest first. Nothing of a revoked link's patient is read. */
export async function listLinks({ pharmacyId, query, now }) {
	const { records: links, nextCursor } = await fetchPage(
		pharmacyLinks.where('pharmacyId', '==', pharmacyId),
		{ ...query, orderField: 'linkedAt', direction: 'desc' },
	);
	const activeLinks = links.filter((link) => link.status === 'active');
	const patients = await Promise.all(activeLinks.map((link) => fetchPatient(link, now)));
	const overviews = await Promise.all(patients.map(fetchOverview));
	await logAccess(pharmacyId, patients, ['doses', 'readings']);

	const overviewsByLinkId = new Map(overviews.map((overview) => [overview.linkId, overview]));
	const items = links.map((link) => overviewsByLinkId.get(link.id) ?? { ...link, linkId: link.id });
	return { items, nextCursor };
}
