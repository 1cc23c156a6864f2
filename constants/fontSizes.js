/** Font size and line height of each Tailwind text class. */
export const FONT_SIZES = {
	sm: ['15px', '20px'],
	base: ['17px', '24px'],
	lg: ['20px', '26px'],
	xl: ['24px', '30px'],
	'2xl': ['30px', '36px'],
	'3xl': ['40px', '48px'],
};
