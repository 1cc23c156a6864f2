import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_PADDING = 16;
const ADD_BUTTON_CLEARANCE = 80;

/** Returns the padding that keeps scrolling content clear of the home bar and the add button. */
export function useContentPadding(hasAddButton = false) {
	const insets = useSafeAreaInsets();
	return {
		paddingTop: SCREEN_PADDING / 2,
		paddingHorizontal: SCREEN_PADDING,
		paddingBottom: SCREEN_PADDING + (hasAddButton ? ADD_BUTTON_CLEARANCE : insets.bottom),
	};
}
