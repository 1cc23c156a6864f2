import AlertBanner from '@/components/measurements/AlertBanner';
import { DAY_MS } from '@/constants/time';
import { useLatestMeasurements } from '@/hooks/measurements';

/** An alert stays for a day, or until a newer measurement of its kind replaces it. */
export default function CurrentAlerts({ now }) {
	const { data: latestByKind = {} } = useLatestMeasurements();

	return Object.values(latestByKind)
		.filter((measurement) => measurement && now.getTime() - measurement.measuredAt < DAY_MS)
		.map((measurement) => <AlertBanner key={measurement.id} measurement={measurement} now={now} />);
}
