import { useController } from 'react-hook-form';
import { View } from 'react-native';

import Field from '@/components/fields/Field';
import Chip from '@/components/ui/Chip';

/** Selects one of `options` (`{value, label}`) for the form value `name`. */
export default function ChoiceField({ name, label, options, ...fieldProps }) {
	const { field, fieldState } = useController({ name });

	return (
		<Field label={label} error={fieldState.error} {...fieldProps}>
			<View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
				{options.map((option) => (
					<Chip
						key={option.label}
						label={option.label}
						isSelected={option.value === field.value}
						onPress={() => field.onChange(option.value)}
					/>
				))}
			</View>
		</Field>
	);
}
