import { Pressable } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/** One option of a wrapping row. `role` is `radio` or `checkbox`. */
export default function Chip({ label, role = 'radio', isSelected, ...props }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			aria-checked={isSelected}
			className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-3.5 py-2 active:opacity-60 ${isSelected ? 'border-tint bg-tint' : 'border-outline bg-card'}`}
			{...props}
		>
			{isSelected && <Icon name="checkmark" tone="onTint" size={20} />}
			<Text tone={isSelected ? 'onTint' : 'foreground'} className="shrink">
				{label}
			</Text>
		</Pressable>
	);
}
