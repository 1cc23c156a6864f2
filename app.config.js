const { PALETTES } = require('./constants/palettes');
const { version } = require('./package.json');
const { readProductionSettings } = require('./scripts/productionSettings');

/** Increase for each upload to a store. */
const BUILD_NUMBER = 1;
const { light, dark } = PALETTES;

// The Expo template or a library declares these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
	'android.permission.ACCESS_WIFI_STATE',
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.SYSTEM_ALERT_WINDOW',
	'android.permission.USE_BIOMETRIC',
	'android.permission.USE_FINGERPRINT',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

module.exports = function createAppConfig() {
	// The development client loads dev/'s JavaScript, so it needs no production settings.
	const isDevelopmentClient = process.env.APP_VARIANT === 'development';
	const applicationId = isDevelopmentClient ? 'br.com.dozelo.app.dev' : 'br.com.dozelo.app';

	return {
		name: isDevelopmentClient ? 'Dozelo Dev' : 'Dozelo',
		slug: 'dozelo',
		scheme: 'dozelo',
		version,
		platforms: ['android', 'ios'],
		orientation: 'portrait',
		userInterfaceStyle: 'automatic',
		primaryColor: light.tint,
		icon: './assets/images/icon.png',
		extra: isDevelopmentClient ? {} : readProductionSettings(process.env),
		experiments: { reactCompiler: true },
		android: {
			package: applicationId,
			versionCode: BUILD_NUMBER,
			// A backup would hold the database without its key.
			allowBackup: false,
			blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
			adaptiveIcon: {
				backgroundColor: light.tint,
				foregroundImage: './assets/images/android-icon-foreground.png',
				monochromeImage: './assets/images/android-icon-monochrome.png',
			},
		},
		ios: {
			bundleIdentifier: applicationId,
			buildNumber: String(BUILD_NUMBER),
			// Lets dose reminders through a Focus. The expo-notifications plugin does not add it.
			entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
			infoPlist: {
				CFBundleDevelopmentRegion: 'pt-BR',
				NSAppTransportSecurity: {
					NSAllowsArbitraryLoads: false,
					NSAllowsLocalNetworking: isDevelopmentClient,
				},
			},
		},
		plugins: [
			'./modules/android-system/app.plugin.js',
			['./plugins/withAccentColor', { light: light.tint, dark: dark.tint }],
			'./plugins/withoutPushEntitlement',
			'expo-background-task',
			['expo-dev-client', { addGeneratedScheme: isDevelopmentClient }],
			['expo-localization', { supportedLocales: { ios: ['pt-BR'] } }],
			['expo-notifications', { icon: './assets/images/notification-icon.png', color: light.tint }],
			'expo-router',
			['expo-secure-store', { faceIDPermission: false }],
			[
				'expo-speech-recognition',
				{
					microphonePermission: 'O Dozelo usa o microfone para você ditar sua pressão ou glicemia.',
					speechRecognitionPermission:
						'O Dozelo transforma sua fala em texto para preencher a medição. A Apple pode processar o áudio.',
				},
			],
			[
				'expo-splash-screen',
				{
					image: './assets/images/splash-icon.png',
					imageWidth: 180,
					backgroundColor: light.background,
					dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: dark.background },
				},
			],
			['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
		],
	};
};
