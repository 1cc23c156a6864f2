import { useTranslation } from 'react-i18next';
import { Platform, Text, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/ui/IconButton';
import ScreenFooter from '@/components/ui/ScreenFooter';
import { useCloseScreen } from '@/hooks/useCloseScreen';

/** Keeps the focused field and its error above the keyboard and the footer. */
const KEYBOARD_CLEARANCE = 130;

/** The frame of a modal route: close button, title, scrolling content and a fixed `footer`. */
export default function SheetScreen({ title, footer, children }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const closeScreen = useCloseScreen();

	return (
		// An iOS sheet starts below the status bar. An Android modal covers the whole window.
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: Platform.OS === 'ios' ? 0 : insets.top }}
		>
			<View className="flex-row items-center py-1.5 pl-2 pr-14">
				<IconButton
					icon="close"
					label={t('common.close')}
					tone="muted"
					size={30}
					onPress={closeScreen}
				/>
				<Text
					role="heading"
					maxFontSizeMultiplier={1.3}
					className="flex-1 text-center text-[20px] font-semibold text-foreground"
				>
					{title}
				</Text>
			</View>
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_CLEARANCE}
				keyboardShouldPersistTaps="handled"
			>
				<View className="gap-5 px-4 pt-2" style={{ paddingBottom: 24 + insets.bottom }}>
					{children}
				</View>
			</KeyboardAwareScrollView>
			{footer ? (
				<KeyboardStickyView offset={{ opened: insets.bottom }}>
					<ScreenFooter>{footer}</ScreenFooter>
				</KeyboardStickyView>
			) : null}
		</View>
	);
}
