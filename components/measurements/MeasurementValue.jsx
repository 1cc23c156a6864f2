import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/ui/Text';

/** The large `text` of a value, followed by the unit of `kind`. */
export default function MeasurementValue({ kind, text }) {
	const { t } = useTranslation();
	return (
		<View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
			<Text variant="title">{text}</Text>
			<Text variant="caption" tone="muted">
				{t(`measurements.units.${kind}`)}
			</Text>
		</View>
	);
}
