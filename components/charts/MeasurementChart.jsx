import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import ChartDrawing from '@/components/charts/ChartDrawing';
import Text from '@/components/ui/Text';
import { buildChartGeometry } from '@/lib/chart/geometry';
import { summarizeField } from '@/lib/measurementStatistics';

const BASE_FONT_SIZE = 13;
const BASE_HEIGHT = 160;
/** Larger axis labels would leave no width for the data. */
const MAX_FONT_SCALE = 1.4;

/** The chart of one result of `buildChartSeries`. A tap shows `renderSelection(measurement)` below. */
export default function MeasurementChart({ series, period, now, renderSelection }) {
	const { t } = useTranslation();
	const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
	const [width, setWidth] = useState(0);
	const [selectedId, setSelectedId] = useState(null);
	const selected = series.measurements.find(({ id }) => id === selectedId);

	const size = { width, height: BASE_HEIGHT * scale, fontSize: BASE_FONT_SIZE * scale };
	const geometry = width > 0 ? buildChartGeometry(series, { ...size, period, now }) : null;
	const title = t(`measurements.series.${series.key}`);
	const { count, ...statistics } = summarizeField(series.measurements, series.field);
	const summary = t('measurements.trend.summary', {
		...statistics,
		series: title,
		countText: t('measurements.count', { count }),
		last: series.measurements.at(-1)[series.field],
	});

	return (
		<View className="gap-1">
			<Text variant="label">{title}</Text>
			<View
				accessible
				role="img"
				aria-label={summary}
				style={{ height: size.height }}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				{geometry && (
					<ChartDrawing
						geometry={geometry}
						selectedId={selectedId}
						onSelect={setSelectedId}
						{...size}
					/>
				)}
			</View>
			{selected && renderSelection(selected)}
			{geometry && geometry.lineMode !== 'readings' && (
				<Text variant="caption" tone="muted">
					{t(`measurements.trend.lineModes.${geometry.lineMode}`)}
				</Text>
			)}
		</View>
	);
}
