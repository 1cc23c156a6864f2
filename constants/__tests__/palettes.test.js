import { PALETTES } from '@/constants/palettes';

const TONES = ['muted', 'tint', 'success', 'caution', 'warning', 'danger'];
const SURFACES = ['background', 'card'];

const TEXT_PAIRS = [
	...['foreground', ...TONES].flatMap((tone) => SURFACES.map((surface) => [tone, surface])),
	...TONES.flatMap((tone) => [tone, 'foreground'].map((text) => [text, `${tone}Soft`])),
	['onTint', 'tint'],
	['onTint', 'danger'],
];

/** Relative luminance of `hexColor`, as WCAG 2 defines it. */
function getLuminance(hexColor) {
	const [red, green, blue] = hexColor
		.match(/\w\w/g)
		.map((hexByte) => parseInt(hexByte, 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
	const luminances = hexColors.map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
	test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, surface) => {
		expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
	});

	test.each(SURFACES)('the outline of a control on %s meets WCAG AA', (surface) => {
		expect(getContrastRatio(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
	});
});
