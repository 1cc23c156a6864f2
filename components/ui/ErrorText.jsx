import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export default function ErrorText({ message, numberOfLines }) {
	useAnnouncement(message);
	if (!message) return null;

	return (
		<View className="flex-row gap-1.5">
			<Icon name="alert-circle" tone="danger" size={22} />
			<Text role="alert" tone="danger" numberOfLines={numberOfLines} className="flex-1">
				{message}
			</Text>
		</View>
	);
}
