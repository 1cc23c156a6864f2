import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DateTimeField from '@/components/fields/DateTimeField';
import Field from '@/components/fields/Field';
import Chip from '@/components/ui/Chip';
import { useNow } from '@/hooks/useNow';
import { getPresetPeriods } from '@/lib/period';

/** The start and end dates, with presets that fill both. */
export default function PeriodFields() {
	const { t } = useTranslation();
	const { setValue } = useFormContext();
	const [startDate, endDate] = useWatch({ name: ['startDate', 'endDate'] });
	const presetPeriods = getPresetPeriods(useNow());

	function selectPeriod(period) {
		setValue('startDate', period.startDate);
		setValue('endDate', period.endDate);
	}

	return (
		<>
			<Field label={t('report.periodLabel')}>
				<View
					role="radiogroup"
					aria-label={t('report.periodLabel')}
					className="flex-row flex-wrap gap-2"
				>
					{Object.entries(presetPeriods).map(([name, period]) => (
						<Chip
							key={name}
							label={t(`report.presets.${name}`)}
							isSelected={period.startDate === startDate && period.endDate === endDate}
							onPress={() => selectPeriod(period)}
						/>
					))}
				</View>
			</Field>
			<View className="flex-row flex-wrap gap-2.5">
				{['startDate', 'endDate'].map((name) => (
					<DateTimeField
						key={name}
						name={name}
						mode="date"
						label={t(`report.${name}`)}
						className="max-w-full grow"
					/>
				))}
			</View>
		</>
	);
}
