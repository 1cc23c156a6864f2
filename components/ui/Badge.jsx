import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { BACKGROUND_CLASS_BY_TONE } from '@/components/ui/tones';

export default function Badge({ label, icon, tone = 'muted', className }) {
	return (
		<View
			className={twMerge(
				'max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-1',
				BACKGROUND_CLASS_BY_TONE[tone],
				className,
			)}
		>
			{icon && <Icon name={icon} tone={tone} size={17} />}
			<Text variant="caption" tone={tone} className="shrink font-semibold">
				{label}
			</Text>
		</View>
	);
}
