import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MeasurementValue from '@/components/measurements/MeasurementValue';
import Badge from '@/components/ui/Badge';
import Text from '@/components/ui/Text';
import { getMeasurementAlert } from '@/lib/classification';
import { capitalizeText, formatRelativeDateTime } from '@/lib/format';
import { formatMeasurementValue, getDisplayClass, TONE_BY_CLASS } from '@/lib/measurementFormat';

/** The value, class badge, time, and pulse or context of `measurement`. */
export default function MeasurementDetails({ measurement, now }) {
	const { t } = useTranslation();
	const { kind, measuredAt, pulse, context } = measurement;
	const displayClass = getDisplayClass(measurement);

	return (
		<>
			<View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
				<MeasurementValue kind={kind} text={formatMeasurementValue(measurement)} />
				<Badge
					label={t(`measurements.classes.${displayClass}`)}
					tone={TONE_BY_CLASS[displayClass]}
					icon={getMeasurementAlert(measurement) && 'warning'}
					className="self-center"
				/>
			</View>
			<View className="flex-row flex-wrap gap-x-4">
				<Text tone="muted" className="shrink">
					{capitalizeText(formatRelativeDateTime(measuredAt, now))}
				</Text>
				{pulse ? <Text>{t('measurements.pulseValue', { pulse })}</Text> : null}
				{context ? <Text>{t(`measurements.contexts.${context}`)}</Text> : null}
			</View>
		</>
	);
}
