import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { BACKGROUND_CLASS_BY_TONE } from '@/components/ui/tones';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A notice with optional buttons as `children`. A screen reader announces a `danger` one. */
export default function Banner({
	tone = 'tint',
	icon = 'information-circle',
	title,
	message,
	children,
}) {
	useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : null);

	return (
		<View className={`gap-2 rounded-2xl p-4 ${BACKGROUND_CLASS_BY_TONE[tone]}`}>
			<View className="flex-row gap-2.5">
				<Icon name={icon} tone={tone} />
				<Text
					variant={title ? 'label' : 'body'}
					tone={title ? tone : 'foreground'}
					className="flex-1"
				>
					{title ?? message}
				</Text>
			</View>
			{title && message ? <Text>{message}</Text> : null}
			{children}
		</View>
	);
}
