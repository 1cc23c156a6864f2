import nativewindPreset from 'nativewind/preset';

import { FONT_SIZES } from './constants/fontSizes';
import { PALETTES } from './constants/palettes';

const colorNames = Object.keys(PALETTES.light);

const toCssVariables = (palette) =>
	Object.fromEntries(colorNames.map((name) => [`--${name}`, palette[name]]));

export default {
	content: ['./{app,components,device}/**/*.{js,jsx}', './dev/standIns/*.jsx'],
	presets: [nativewindPreset],
	// No class uses `dark:`. The default, `media`, makes NativeWind throw when its CSS loads late.
	darkMode: 'class',
	theme: {
		fontSize: FONT_SIZES,
		extend: {
			colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
		},
	},
	plugins: [
		({ addBase }) =>
			addBase({
				':root': toCssVariables(PALETTES.light),
				'@media (prefers-color-scheme: dark)': { ':root': toCssVariables(PALETTES.dark) },
			}),
	],
};
