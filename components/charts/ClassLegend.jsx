import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { getBandFill, listChartClasses } from '@/lib/chart/series';

/** Names the color of each class band. It means nothing without sight, so screen readers skip it. */
export default function ClassLegend({ kind }) {
	const { t } = useTranslation();
	const palette = usePalette();

	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
			{listChartClasses(kind).map((bandClass) => {
				const { color, opacity } = getBandFill(bandClass, palette);
				return (
					<View key={bandClass} className="max-w-full flex-row items-center gap-1.5">
						<View className="h-4 w-4 rounded" style={{ backgroundColor: color, opacity }} />
						<Text variant="caption" tone="muted" className="shrink">
							{t(`measurements.legend.${bandClass}`)}
						</Text>
					</View>
				);
			})}
		</View>
	);
}
