const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer imports only from the layers after it and from `SHARED_DIRECTORIES`. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'db'];
const SHARED_DIRECTORIES = ['lib', 'schemas', 'constants', 'locales'];
/** Only an entry point creates these, and hands them in as dependencies. */
const ADAPTERS = ['api', 'device'];
const APP_DIRECTORIES = [...LAYERS, ...SHARED_DIRECTORIES, ...ADAPTERS, 'modules'];
const ENTRY_FILES = ['index.js', 'registerApp.jsx'];

const importZones = [
	...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
	{ target: [...SHARED_DIRECTORIES, 'functions'], from: LAYERS },
	{ target: [...LAYERS, ...SHARED_DIRECTORIES, 'functions'], from: [...ADAPTERS, 'modules'] },
	{ target: [...APP_DIRECTORIES, ...ENTRY_FILES], from: 'functions' },
	{ target: [...APP_DIRECTORIES, ...ENTRY_FILES, 'functions'], from: ['dev', 'test', 'bench'] },
];

const PACKAGE_ROOTS = {
	regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
	message: 'Import a single module: Metro bundles everything behind a package root.',
};
const TIME_ZONE_PACKAGE = {
	regex: '^@date-fns/tz',
	message: '@date-fns/tz needs Intl polyfills on Hermes. Derive dates from the `now` parameter.',
};
const FIREBASE_PACKAGES = { regex: '^@?firebase', message: 'Only api/ imports Firebase.' };
const UI_PACKAGES = {
	regex: '^@?(react|expo|nativewind)',
	message: 'This layer runs without React and Expo.',
};

function restrictPackages(directories, patterns) {
	return {
		files: directories.map((directory) => `${directory}/**/*.{js,jsx}`),
		ignores: ['**/__tests__/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{ patterns: [PACKAGE_ROOTS, TIME_ZONE_PACKAGE, ...patterns] },
			],
			'no-restricted-globals': ['error', '__DEV__'],
			'no-restricted-syntax': [
				'error',
				{
					selector: "Literal[value='web'], Property[key.name='web']",
					message: 'Product code has no web branch. Hand a stand-in in from dev/.',
				},
			],
		},
	};
}

module.exports = defineConfig([
	globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'artifacts/']),
	expoConfig,
	{
		languageOptions: { globals: globals.node },
		settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
		rules: {
			// fast-check and Express document access through their default export.
			'import/no-named-as-default-member': 'off',
			'no-nested-ternary': 'error',
			'prefer-const': 'error',
		},
	},
	{
		ignores: ['**/__tests__/**'],
		rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
	},
	restrictPackages(['api'], []),
	restrictPackages(
		['app', 'components', 'hooks', 'context', 'device', 'modules'],
		[FIREBASE_PACKAGES],
	),
	restrictPackages(['services', 'db', ...SHARED_DIRECTORIES], [FIREBASE_PACKAGES, UI_PACKAGES]),
	{ files: ['**/__tests__/**', 'test/**'], languageOptions: { globals: globals.jest } },
]);
