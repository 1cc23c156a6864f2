import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MeasurementValue from '@/components/measurements/MeasurementValue';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { describeStatistics } from '@/lib/statisticsDescription';

export default function StatisticsCard({ kind, measurements, now }) {
	const { t } = useTranslation();
	const { mean, details } = describeStatistics(kind, measurements, now);

	return (
		<Card className="gap-1.5">
			<View accessible>
				<Text variant="label">
					{t('measurements.statistics.meanOf', { measurementCount: measurements.length })}
				</Text>
				<MeasurementValue kind={kind} text={mean} />
			</View>
			{details.map(({ label, value }) => (
				<View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
					<Text tone="muted" className="shrink">
						{label}
					</Text>
					<Text variant="label">{value}</Text>
				</View>
			))}
		</Card>
	);
}
