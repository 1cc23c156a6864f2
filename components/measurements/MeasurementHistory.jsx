import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RestoreProgressBanner from '@/components/account/RestoreProgressBanner';
import CurrentAlerts from '@/components/measurements/CurrentAlerts';
import KindControl from '@/components/measurements/KindControl';
import MeasurementActions from '@/components/measurements/MeasurementActions';
import MeasurementCard from '@/components/measurements/MeasurementCard';
import TrendSection from '@/components/measurements/TrendSection';
import AddButton from '@/components/ui/AddButton';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListScreen from '@/components/ui/ListScreen';
import QueryContent from '@/components/ui/QueryContent';
import SectionTitle from '@/components/ui/SectionTitle';
import {
	useDeleteMeasurement,
	useMeasurementHistory,
	useMeasurementTrend,
} from '@/hooks/measurements';
import { useNow } from '@/hooks/useNow';

const DEFAULT_DAY_COUNT = 30;
const ICON_BY_KIND = { bp: 'heart-outline', glucose: 'water-outline' };

/** The trend of `kind` above its whole history, as one virtualized list. */
export default function MeasurementHistory({ kind, onKindChange }) {
	const { t } = useTranslation();
	const router = useRouter();
	const now = useNow();
	const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
	const trendQuery = useMeasurementTrend(kind, dayCount, now);
	const historyQuery = useMeasurementHistory(kind);
	const { mutate: deleteMeasurement } = useDeleteMeasurement();

	const hasMeasurements = historyQuery.data?.length > 0;
	const isEmpty = historyQuery.data?.length === 0;
	const addButtonProps = {
		label: t(`measurements.add.${kind}`),
		onPress: () => router.navigate({ pathname: '/forms/measurement', params: { kind } }),
	};

	function loadNextPage() {
		// By default this call would cancel a refetch in flight, and leave the loaded pages stale.
		if (historyQuery.hasNextPage) historyQuery.fetchNextPage({ cancelRefetch: false });
	}

	return (
		<ListScreen
			data={historyQuery.data}
			keyExtractor={(measurement) => measurement.id}
			renderItem={({ item }) => (
				<MeasurementCard measurement={item} now={now} onDelete={deleteMeasurement} />
			)}
			onEndReached={loadNextPage}
			onEndReachedThreshold={1}
			addButton={!isEmpty && <AddButton {...addButtonProps} />}
			header={
				<>
					<KindControl value={kind} onChange={onKindChange} />
					<CurrentAlerts now={now} />
					<RestoreProgressBanner />
					<MeasurementActions kind={kind} />
					{hasMeasurements && (
						<>
							<TrendSection
								query={trendQuery}
								dayCount={dayCount}
								onDayCountChange={setDayCount}
								now={now}
							/>
							<SectionTitle>{t('measurements.historyTitle')}</SectionTitle>
						</>
					)}
				</>
			}
			ListFooterComponent={
				<QueryContent query={historyQuery}>
					{() =>
						isEmpty && (
							<EmptyState
								icon={ICON_BY_KIND[kind]}
								title={t('measurements.empty.title')}
								message={t(`measurements.empty.${kind}`)}
							>
								<Button icon="add" {...addButtonProps} />
							</EmptyState>
						)
					}
				</QueryContent>
			}
		/>
	);
}
