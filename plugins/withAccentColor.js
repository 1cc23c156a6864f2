const {
	AndroidConfig: { Colors, Styles },
	withAndroidColors,
	withAndroidColorsNight,
	withAndroidStyles,
} = require('expo/config-plugins');

const assignAccentColor = (value) => (config) => ({
	...config,
	modResults: Colors.assignColorValue(config.modResults, { name: 'colorAccent', value }),
});

const assignAccentStyle = (config) => ({
	...config,
	modResults: Styles.assignStylesValue(config.modResults, {
		add: true,
		parent: Styles.getAppThemeGroup(),
		name: 'colorAccent',
		value: '@color/colorAccent',
	}),
});

/** Colors Android's date and time pickers and its text cursor, which default to teal. */
module.exports = function withAccentColor(config, { light, dark }) {
	config = withAndroidColors(config, assignAccentColor(light));
	config = withAndroidColorsNight(config, assignAccentColor(dark));
	return withAndroidStyles(config, assignAccentStyle);
};
