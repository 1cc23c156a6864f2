import { Pressable, View } from 'react-native';

import Text from '@/components/ui/Text';

/** Switches between views. Its `options` (`{value, label}`) wrap when the text is large. */
export default function SegmentedControl({ label, options, value, onChange }) {
	return (
		<View
			role="tablist"
			aria-label={label}
			className="flex-row flex-wrap rounded-2xl bg-mutedSoft p-1"
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="tab"
						aria-label={option.label}
						aria-selected={isSelected}
						onPress={() => onChange(option.value)}
						className={`min-h-12 max-w-full grow items-center justify-center rounded-xl px-3 active:opacity-60 ${isSelected ? 'bg-card' : 'bg-mutedSoft'}`}
					>
						<Text
							variant={isSelected ? 'label' : 'body'}
							tone={isSelected ? 'tint' : 'muted'}
							className="text-center"
						>
							{option.label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
