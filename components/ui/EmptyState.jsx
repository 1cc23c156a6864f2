import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/** Explains why there is nothing to show. `children` are the buttons for the next step. */
export default function EmptyState({ icon, title, message, children }) {
	return (
		<View className="gap-3 py-6">
			<View className="h-20 w-20 items-center justify-center self-center rounded-full bg-tintSoft">
				<Icon name={icon} tone="tint" size={40} />
			</View>
			<Text role="heading" variant="heading" className="text-center">
				{title}
			</Text>
			{message ? (
				<Text tone="muted" className="pb-2 text-center">
					{message}
				</Text>
			) : null}
			{children}
		</View>
	);
}
