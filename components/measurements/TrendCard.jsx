import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ClassLegend from '@/components/charts/ClassLegend';
import MeasurementChart from '@/components/charts/MeasurementChart';
import MeasurementDetails from '@/components/measurements/MeasurementDetails';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { buildChartSeries } from '@/lib/chart/series';

/** The newest of the non-empty `measurements`, and their charts. */
export default function TrendCard({ kind, period, measurements, now }) {
	const { t } = useTranslation();

	const renderSelection = (measurement) => (
		<View accessible className="gap-1 rounded-xl border-2 border-tint px-3 py-2">
			<MeasurementDetails measurement={measurement} now={now} />
		</View>
	);

	return (
		<Card>
			<View accessible className="gap-1">
				<MeasurementDetails measurement={measurements.at(-1)} now={now} />
			</View>
			{buildChartSeries(kind, measurements).map((series) => (
				<MeasurementChart
					key={series.key}
					series={series}
					period={period}
					now={now}
					renderSelection={renderSelection}
				/>
			))}
			<ClassLegend kind={kind} />
			<Text aria-hidden variant="caption" tone="muted">
				{t('measurements.trend.tapHint')}
			</Text>
		</Card>
	);
}
