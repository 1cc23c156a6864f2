import { FlashList } from '@shopify/flash-list';
import { Stack } from 'expo-router';
import { View } from 'react-native';

import { useContentPadding } from '@/components/ui/useContentPadding';

function ItemSeparator() {
	return <View className="h-2.5" />;
}

/** A screen that is one virtualized list. Other props go to `FlashList`. */
export default function ListScreen({ title, header, addButton, ...listProps }) {
	const contentPadding = useContentPadding(Boolean(addButton));

	return (
		<View className="flex-1 bg-background">
			{title ? <Stack.Screen options={{ title }} /> : null}
			<FlashList
				contentContainerStyle={contentPadding}
				ItemSeparatorComponent={ItemSeparator}
				ListHeaderComponent={header ? <View className="gap-2.5 pb-2.5">{header}</View> : null}
				// The default keeps the first visible row in position, which hides a row added above it.
				maintainVisibleContentPosition={{ disabled: true }}
				{...listProps}
			/>
			{addButton}
		</View>
	);
}
