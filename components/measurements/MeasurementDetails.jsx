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
	const captions = [
		capitalizeText(formatRelativeDateTime(measuredAt, now)),
		pulse && t('measurements.pulseValue', { pulse }),
		context && t(`measurements.contexts.${context}`),
	];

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
			<Text tone="muted">{captions.filter(Boolean).join(' · ')}</Text>
		</>
	);
}
