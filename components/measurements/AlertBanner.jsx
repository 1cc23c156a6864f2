import { useTranslation } from 'react-i18next';

import EmergencyBanner from '@/components/measurements/EmergencyBanner';
import { getMeasurementAlert } from '@/lib/classification';
import { describeMeasurement } from '@/lib/measurementFormat';

/** The emergency banner of `measurement`, or nothing if it has no alert. */
export default function AlertBanner({ measurement, now }) {
	const { t } = useTranslation();
	const alert = getMeasurementAlert(measurement);
	if (!alert) return null;

	return (
		<EmergencyBanner
			title={t(`measurements.alerts.${alert}`)}
			message={t('measurements.emergency.message', { name: describeMeasurement(measurement, now) })}
		/>
	);
}
