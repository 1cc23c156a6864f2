const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

const NODE_PACKAGE_PATTERN = /^(@firebase\/|firebase\/)/;

module.exports = function resolveModule(request, options) {
	// Firebase's Node builds reach the emulators from Jest. Its React Native builds need XHR.
	if (NODE_PACKAGE_PATTERN.test(request)) {
		const conditions = ['node', 'require', 'default'];
		return options.defaultResolver(request, { ...options, conditions });
	}
	// The `.native` files of react-native-worklets need its native module.
	if (`${options.basedir}/${request}`.includes('react-native-worklets')) {
		const extensions = options.extensions.filter((extension) => !extension.includes('native'));
		return resolveReactNativeModule(request, { ...options, extensions });
	}
	return resolveReactNativeModule(request, options);
};
