import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import ErrorText from '@/components/ui/ErrorText';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/** Toggles the boolean form value `name`. */
export default function CheckboxField({ name, label }) {
	const { field, fieldState } = useController({ name });

	return (
		<View className="gap-1.5">
			<Pressable
				role="checkbox"
				aria-label={label}
				aria-checked={field.value}
				onPress={() => field.onChange(!field.value)}
				className="min-h-12 flex-row items-center gap-3 active:opacity-60"
			>
				<Icon
					name={field.value ? 'checkbox' : 'square-outline'}
					tone={field.value ? 'tint' : 'muted'}
					size={30}
				/>
				<Text className="flex-1">{label}</Text>
			</Pressable>
			<ErrorText message={fieldState.error?.message} />
		</View>
	);
}
