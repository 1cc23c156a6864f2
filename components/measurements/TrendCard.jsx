import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChartLegend from '@/components/charts/ChartLegend';
import MeasurementChart from '@/components/charts/MeasurementChart';
import MeasurementDetails from '@/components/measurements/MeasurementDetails';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { buildChartSeries } from '@/lib/chart/series';

/** The charts of the non-empty `measurements`, under the tapped one or else the newest. */
export default function TrendCard({ kind, period, measurements, now }) {
	const { t } = useTranslation();
	const [selectedId, setSelectedId] = useState(null);
	const selected = measurements.find(({ id }) => id === selectedId) ?? measurements.at(-1);

	return (
		<Card>
			<View accessible className="gap-1">
				<MeasurementDetails measurement={selected} now={now} />
			</View>
			{buildChartSeries(kind, measurements).map((series) => (
				<MeasurementChart
					key={series.key}
					series={series}
					period={period}
					now={now}
					selectedId={selected.id}
					onSelect={setSelectedId}
				/>
			))}
			<ChartLegend kind={kind} />
			<Text aria-hidden variant="caption" tone="muted">
				{t('measurements.trend.tapHint')}
			</Text>
		</Card>
	);
}
