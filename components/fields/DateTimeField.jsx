import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DateTimeInput from '@/components/fields/DateTimeInput';
import Field from '@/components/fields/Field';
import IconButton from '@/components/ui/IconButton';

/** A `date` (`yyyy-MM-dd`) or `time` (`HH:mm`) field, by `mode`. An optional one clears to `null`. */
export default function DateTimeField({
	name,
	label,
	mode,
	isOptional = false,
	accessory,
	...fieldProps
}) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ name });

	return (
		<Field label={label} isOptional={isOptional} error={fieldState.error} {...fieldProps}>
			<View className="flex-row items-center gap-1">
				<DateTimeInput mode={mode} label={label} value={field.value} onChange={field.onChange} />
				{isOptional && field.value ? (
					<IconButton
						icon="close-circle"
						tone="muted"
						label={t('common.clearField', { label })}
						onPress={() => field.onChange(null)}
					/>
				) : null}
				{accessory}
			</View>
		</Field>
	);
}
