import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Field from '@/components/fields/Field';
import Chip from '@/components/ui/Chip';
import { capitalizeText } from '@/lib/format';

export default function WeekdaysField() {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ name: 'weekdays' });

	function toggleWeekday(weekday) {
		const otherWeekdays = field.value.filter((value) => value !== weekday);
		field.onChange(field.value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
	}

	return (
		<Field label={t('medications.form.weekdays')} error={fieldState.error}>
			<View className="flex-row flex-wrap gap-2">
				{t('medications.weekdays', { returnObjects: true }).map((name, weekday) => (
					<Chip
						key={name}
						role="checkbox"
						label={capitalizeText(name)}
						isSelected={field.value.includes(weekday)}
						onPress={() => toggleWeekday(weekday)}
					/>
				))}
			</View>
		</Field>
	);
}
