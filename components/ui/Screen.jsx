import { Stack } from 'expo-router';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScreenFooter from '@/components/ui/ScreenFooter';
import { useContentPadding } from '@/components/ui/useContentPadding';

const KEYBOARD_CLEARANCE = 48;

/**
 * A scrolling screen. `title` sets the header of a stack screen; a tab has its title already.
 * With `hasHeader={false}`, the content starts below the status bar instead.
 */
export default function Screen({ title, hasHeader = true, footer, children }) {
	const insets = useSafeAreaInsets();
	const contentPadding = useContentPadding();

	return (
		<View className="flex-1 bg-background" style={{ paddingTop: hasHeader ? 0 : insets.top }}>
			{title ? <Stack.Screen options={{ title }} /> : null}
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ flexGrow: 1 }}
			>
				<View className="grow gap-2.5" style={contentPadding}>
					{children}
				</View>
			</KeyboardAwareScrollView>
			{footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
		</View>
	);
}
