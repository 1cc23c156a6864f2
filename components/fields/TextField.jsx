import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Field from '@/components/fields/Field';
import { usePalette } from '@/hooks/usePalette';

/**
 * A text input for the string `name` of the surrounding form. `accessory` renders beside it, and
 * `onChangeText` runs after the form has the new value. Other props go to `TextInput`.
 */
export default function TextField({
	name,
	label,
	hint,
	isOptional,
	className,
	inputClassName,
	accessory,
	onChangeText,
	...inputProps
}) {
	const palette = usePalette();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ name });

	return (
		<Field label={label} hint={hint} isOptional={isOptional} error={error} className={className}>
			<View className="flex-row items-center gap-2">
				<TextInput
					ref={ref}
					aria-label={label}
					value={value}
					onChangeText={(text) => {
						onChange(text);
						onChangeText?.(text);
					}}
					onBlur={onBlur}
					placeholderTextColor={palette.muted}
					textAlignVertical={inputProps.multiline ? 'top' : 'center'}
					className={twMerge(
						'min-h-[52px] min-w-0 flex-1 rounded-xl border border-outline bg-card px-3.5 py-2.5 text-base text-foreground focus:border-tint',
						inputProps.multiline && 'min-h-24',
						error && 'border-danger focus:border-danger',
						inputClassName,
					)}
					{...inputProps}
				/>
				{accessory}
			</View>
		</Field>
	);
}
