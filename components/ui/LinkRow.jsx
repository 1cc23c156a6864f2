import { Pressable, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/** A row of a `RowGroup` that opens a screen or starts an action. */
export default function LinkRow({ label, description, icon, isDestructive = false, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			accessibilityHint={description}
			onPress={onPress}
			className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
		>
			<Icon name={icon} tone={isDestructive ? 'danger' : 'tint'} />
			<View className="flex-1">
				<Text tone={isDestructive ? 'danger' : 'foreground'}>{label}</Text>
				{description ? (
					<Text variant="caption" tone="muted">
						{description}
					</Text>
				) : null}
			</View>
			<Icon name="chevron-forward" tone="muted" size={20} />
		</Pressable>
	);
}
