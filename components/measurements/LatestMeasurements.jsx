import { useTranslation } from 'react-i18next';

import CurrentAlerts from '@/components/measurements/CurrentAlerts';
import LatestMeasurementCard from '@/components/measurements/LatestMeasurementCard';
import QueryContent from '@/components/ui/QueryContent';
import SectionTitle from '@/components/ui/SectionTitle';
import { MEASUREMENT_KINDS } from '@/constants/records';
import { useLatestMeasurements } from '@/hooks/measurements';
import { useNow } from '@/hooks/useNow';

/** The measurement section of Today. */
export default function LatestMeasurements() {
	const { t } = useTranslation();
	const now = useNow();
	const query = useLatestMeasurements();

	return (
		<>
			<SectionTitle>{t('measurements.latestTitle')}</SectionTitle>
			<CurrentAlerts now={now} />
			<QueryContent query={query}>
				{(latestByKind) =>
					MEASUREMENT_KINDS.map((kind) => (
						<LatestMeasurementCard
							key={kind}
							kind={kind}
							measurement={latestByKind[kind]}
							now={now}
						/>
					))
				}
			</QueryContent>
		</>
	);
}
