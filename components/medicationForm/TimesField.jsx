import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CheckboxField from '@/components/fields/CheckboxField';
import DateTimeField from '@/components/fields/DateTimeField';
import TextField from '@/components/fields/TextField';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { MAX_TIMES_PER_DAY } from '@/constants/limits';
import { EMPTY_TIME_ROW } from '@/lib/medicationForm';

export default function TimesField({ hasAmountByTime }) {
	const { t } = useTranslation();
	const { fields: rows, append, remove } = useFieldArray({ name: 'times' });
	const getLabel = (key, index) => t(`medications.form.${key}`, { position: index + 1 });

	return (
		<View className="gap-3">
			{rows.map((row, index) => (
				<View key={row.id} className="gap-2">
					<DateTimeField
						name={`times.${index}.time`}
						mode="time"
						label={getLabel('time', index)}
						accessory={
							rows.length > 1 && (
								<IconButton
									icon="trash-outline"
									tone="danger"
									label={getLabel('removeTime', index)}
									onPress={() => remove(index)}
								/>
							)
						}
					/>
					{hasAmountByTime && (
						<TextField
							name={`times.${index}.amount`}
							inputMode="decimal"
							label={getLabel('timeAmount', index)}
						/>
					)}
				</View>
			))}
			{rows.length < MAX_TIMES_PER_DAY && (
				<Button
					variant="secondary"
					icon="add"
					label={t('medications.form.addTime')}
					onPress={() => append(EMPTY_TIME_ROW, { shouldFocus: false })}
				/>
			)}
			{(rows.length > 1 || hasAmountByTime) && (
				<CheckboxField name="hasAmountByTime" label={t('medications.form.hasAmountByTime')} />
			)}
		</View>
	);
}
