import { useTranslation } from 'react-i18next';

import StatisticsCard from '@/components/measurements/StatisticsCard';
import TrendCard from '@/components/measurements/TrendCard';
import Card from '@/components/ui/Card';
import QueryContent from '@/components/ui/QueryContent';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Text from '@/components/ui/Text';

const DAY_COUNTS = [7, 30, 90];

function TrendContent({ kind, dayCount, period, measurements, now }) {
	const { t } = useTranslation();
	if (measurements.length === 0) {
		return (
			<Card>
				<Text tone="muted">{t('measurements.trend.empty', { dayCount })}</Text>
			</Card>
		);
	}
	return (
		<>
			<TrendCard kind={kind} period={period} measurements={measurements} now={now} />
			{measurements.length > 1 && (
				<StatisticsCard kind={kind} measurements={measurements} now={now} />
			)}
		</>
	);
}

/** The period control, charts and statistics. `query` is the result of `useMeasurementTrend`. */
export default function TrendSection({ query, dayCount, onDayCountChange, now }) {
	const { t } = useTranslation();
	const options = DAY_COUNTS.map((value) => ({
		value,
		label: t('measurements.trend.days', { dayCount: value }),
	}));

	return (
		<>
			<SegmentedControl
				label={t('measurements.trend.periodLabel')}
				options={options}
				value={dayCount}
				onChange={onDayCountChange}
			/>
			<QueryContent query={query}>{(trend) => <TrendContent {...trend} now={now} />}</QueryContent>
		</>
	);
}
