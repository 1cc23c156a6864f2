import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/palettes';

/** Returns the colors of the phone's current theme, for props that take no class name. */
export function usePalette() {
	return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
