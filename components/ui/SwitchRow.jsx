import { Pressable, Switch, View } from 'react-native';

import Text from '@/components/ui/Text';
import { PALETTES } from '@/constants/palettes';
import { usePalette } from '@/hooks/usePalette';

/** A row of a `RowGroup` that toggles `value`. The whole row is the touch target. */
export default function SwitchRow({ label, description, value, onChange }) {
	const palette = usePalette();

	return (
		<Pressable
			role="switch"
			aria-label={label}
			aria-checked={value}
			accessibilityHint={description}
			onPress={() => onChange(!value)}
			className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
		>
			<View className="flex-1">
				<Text>{label}</Text>
				{description ? (
					<Text variant="caption" tone="muted">
						{description}
					</Text>
				) : null}
			</View>
			<View aria-hidden pointerEvents="none">
				<Switch
					value={value}
					thumbColor={PALETTES.light.card}
					trackColor={{ false: palette.outline, true: palette.tint }}
				/>
			</View>
		</Pressable>
	);
}
