import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a screen's main action below its scrolling content, clear of the home bar. */
export default function ScreenFooter({ children }) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="gap-2 border-t border-separator bg-background px-4 pt-2.5"
			style={{ paddingBottom: 10 + insets.bottom }}
		>
			{children}
		</View>
	);
}
