const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind evaluates the root app.config.js, which otherwise requires the production settings.
process.env.APP_VARIANT = 'development';

const rootDirectory = path.join(__dirname, '..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
config.resolver.sourceExts.push('sql');
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
	input: path.join(rootDirectory, 'global.css'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
