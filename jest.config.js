process.env.TZ = 'America/Sao_Paulo';
process.env.METADATA_SERVER_DETECTION = 'none';
// Keeps Node's fetch, which the Firebase SDK needs to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/functions/dist/'];

/** Screen tests (`.test.jsx`) and device adapter tests run once per phone platform. */
function createPlatformProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['**/*.test.jsx', '<rootDir>/device/**/*.test.js'],
		resolver: '<rootDir>/test/setup/resolver.js',
		setupFilesAfterEnv: ['<rootDir>/test/setup/fetch.js', '<rootDir>/test/setup/nativeModules.js'],
		// `renderRouter` renders under fake timers. `StatusBar` later passes its fake handle to the real
		// `clearImmediate`, which corrupts Node's queue and stalls every following test.
		// A fake interval would never fire, which would freeze `useNow` on the first screen.
		fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'setInterval', 'clearInterval'] },
		// Tests run what Metro builds: the React Compiler's output can fail where its input does not.
		transform: {
			'\\.[jt]sx?$': [
				'babel-jest',
				{ caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
			],
		},
		transformIgnorePatterns: [
			'/node_modules/(?!(react-native|@react-native|expo|@expo|@rn-primitives|@sentry/react-native|@shopify/flash-list|standard-navigation))',
			'/node_modules/react-native-reanimated/plugin/',
			'/node_modules/@react-native/babel-preset/',
		],
		modulePathIgnorePatterns,
	};
}

const nodeProject = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' }, modulePathIgnorePatterns };

module.exports = {
	testTimeout: 120_000,
	projects: [
		{
			...nodeProject,
			displayName: 'node',
			testMatch: ['**/*.test.js'],
			testPathIgnorePatterns: ['/node_modules/', '<rootDir>/device/', '<rootDir>/test/browser/'],
		},
		createPlatformProject('android'),
		createPlatformProject('ios'),
		{ ...nodeProject, displayName: 'browser', testMatch: ['<rootDir>/test/browser/*.test.js'] },
	],
};
