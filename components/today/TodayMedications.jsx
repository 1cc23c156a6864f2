import { useTranslation } from 'react-i18next';

import LowStockBanner from '@/components/medications/LowStockBanner';
import NoMedications from '@/components/medications/NoMedications';
import AsNeededRow from '@/components/today/AsNeededRow';
import DayProgress from '@/components/today/DayProgress';
import DoseGroup from '@/components/today/DoseGroup';
import QueryContent from '@/components/ui/QueryContent';
import RowGroup from '@/components/ui/RowGroup';
import SectionTitle from '@/components/ui/SectionTitle';
import { useTodayDoseGroups } from '@/hooks/doses';
import { useMedicationOverviews } from '@/hooks/medications';

/** The day's doses, the low-stock notices and the as-needed medications. */
export default function TodayMedications({ now }) {
	const { t } = useTranslation();
	const groupsQuery = useTodayDoseGroups(now);
	const overviewsQuery = useMedicationOverviews(now);

	const unloadedQuery = [groupsQuery, overviewsQuery].find((query) => !query.isSuccess);
	if (unloadedQuery) return <QueryContent query={unloadedQuery} />;
	if (overviewsQuery.data.length === 0) return <NoMedications />;

	const activeOverviews = overviewsQuery.data.filter(({ state }) => state === 'active');
	const lowStockOverviews = activeOverviews.filter(({ stockLevel }) => stockLevel?.isLow);
	const asNeededOverviews = activeOverviews.filter(({ medication }) => medication.isAsNeeded);

	return (
		<>
			<DayProgress groups={groupsQuery.data} />
			{groupsQuery.data.map((group) => (
				<DoseGroup key={group.scheduledAt} group={group} />
			))}
			{lowStockOverviews.map(({ medication, stockLevel }) => (
				<LowStockBanner key={medication.id} stockLevel={stockLevel} />
			))}
			{asNeededOverviews.length > 0 && (
				<>
					<SectionTitle>{t('today.asNeeded.title')}</SectionTitle>
					<RowGroup>
						{asNeededOverviews.map(({ medication }) => (
							<AsNeededRow key={medication.id} medication={medication} now={now} />
						))}
					</RowGroup>
				</>
			)}
		</>
	);
}
