import { DefaultTheme } from 'expo-router';

import { PALETTES } from '@/constants/palettes';
import { usePalette } from '@/hooks/usePalette';

/** Returns the palette in the shape that the navigators' headers and tab bar read. */
export function useNavigationTheme() {
	const palette = usePalette();
	return {
		...DefaultTheme,
		dark: palette === PALETTES.dark,
		colors: {
			primary: palette.tint,
			background: palette.background,
			card: palette.background,
			text: palette.foreground,
			border: palette.separator,
			notification: palette.danger,
		},
	};
}
