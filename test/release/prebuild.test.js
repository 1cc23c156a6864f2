import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PROJECT_PATHS = [
	'app.config.js',
	'assets/images',
	'constants',
	'modules',
	'package.json',
	'plugins',
	'scripts',
];

let projectDirectory;

const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readText = (relativePath) => fs.readFileSync(resolvePath(relativePath), 'utf8');

/** Copies the project to a temporary directory, so that prebuild leaves the repository clean. */
function createProject() {
	projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dozelo-prebuild-'));
	for (const projectPath of PROJECT_PATHS) {
		fs.cpSync(path.join(ROOT_DIRECTORY, projectPath), resolvePath(projectPath), {
			recursive: true,
		});
	}
	fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
}

const deleteProject = () => fs.rmSync(projectDirectory, { recursive: true });

/** Runs a binary of node_modules with only `variables` set, and returns its output. */
function runBinary(binaryName, args, variables = {}) {
	return execFileSync(resolvePath(`node_modules/.bin/${binaryName}`), args, {
		cwd: projectDirectory,
		env: {
			PATH: process.env.PATH,
			CI: '1',
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1',
			...variables,
		},
		encoding: 'utf8',
		stdio: 'pipe',
	});
}

describe('a production prebuild', () => {
	let manifest;
	let infoPlist;

	beforeAll(async () => {
		createProject();
		fs.copyFileSync(path.join(ROOT_DIRECTORY, '.env.example'), resolvePath('.env'));
		runBinary('expo', ['prebuild', '--no-install']);
		manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
			resolvePath('android/app/src/main/AndroidManifest.xml'),
		);
		infoPlist = plist.parse(readText('ios/Dozelo/Info.plist'));
	});
	afterAll(deleteProject);

	function listAutolinkedProjects() {
		const output = runBinary('expo-modules-autolinking', ['resolve', '-p', 'android', '--json']);
		return JSON.parse(output).modules.flatMap(({ projects }) => projects ?? []);
	}

	test('the app and its Expo modules ask for only the Android permissions in use', async () => {
		const libraryManifests = await Promise.all(
			listAutolinkedProjects()
				.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
				.filter(fs.existsSync)
				.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
		);
		const entries = [manifest, ...libraryManifests]
			.flatMap((document) => document.manifest['uses-permission'] ?? [])
			.map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
		const permissions = new Set(entries.map(({ name }) => name));
		entries.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => permissions.delete(name));

		expect([...permissions].sort()).toEqual([
			'android.permission.ACCESS_NETWORK_STATE',
			'android.permission.INTERNET',
			'android.permission.POST_NOTIFICATIONS',
			'android.permission.RECEIVE_BOOT_COMPLETED',
			'android.permission.RECORD_AUDIO',
			'android.permission.SCHEDULE_EXACT_ALARM',
			'android.permission.VIBRATE',
			'com.android.launcher.permission.INSTALL_SHORTCUT',
		]);
	});

	test('the local Android module is autolinked', () => {
		expect(listAutolinkedProjects().flatMap(({ modules }) => modules)).toContainEqual(
			expect.objectContaining({ classifier: 'br.com.dozelo.androidsystem.AndroidSystemModule' }),
		);
	});

	test('Android backup is off', () => {
		expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest)).toBe(false);
	});

	test('both platforms open dozelo:// and no development scheme', () => {
		expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['dozelo']);
		expect(infoPlist.CFBundleURLTypes).toEqual([
			{ CFBundleURLSchemes: ['dozelo', 'br.com.dozelo.app'] },
		]);
	});

	test('both platforms build SQLCipher', () => {
		expect(readText('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
		expect(readText('ios/Podfile.properties.json')).toContain('"expo.sqlite.useSQLCipher": "true"');
	});

	test('the only iOS entitlement is time-sensitive notifications', () => {
		expect(plist.parse(readText('ios/Dozelo/Dozelo.entitlements'))).toEqual({
			'com.apple.developer.usernotifications.time-sensitive': true,
		});
	});

	test('iOS asks for the microphone and speech recognition only, in Portuguese', () => {
		// A build phase of expo-dev-launcher deletes its own description from release builds.
		const descriptions = Object.entries(infoPlist).filter(
			([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Expo Dev Launcher'),
		);

		expect(Object.fromEntries(descriptions)).toEqual({
			NSMicrophoneUsageDescription: expect.stringMatching(/^O Dozelo usa o microfone/),
			NSSpeechRecognitionUsageDescription: expect.stringMatching(/^O Dozelo transforma sua fala/),
		});
	});

	test('iOS system dialogs are in Portuguese', () => {
		expect(infoPlist.CFBundleLocalizations).toEqual(['pt-BR']);
	});

	test('iOS refuses plain HTTP', () => {
		expect(infoPlist.NSAppTransportSecurity).toEqual({
			NSAllowsArbitraryLoads: false,
			NSAllowsLocalNetworking: false,
		});
	});

	test('Android does not allow plain HTTP', () => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

		expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
	});

	test('iOS may run the periodic reminder task', () => {
		expect(infoPlist.UIBackgroundModes).toContain('processing');
	});
});

describe('without production variables', () => {
	beforeEach(createProject);
	afterEach(deleteProject);

	test('a production prebuild fails and names the missing variable', () => {
		expect(() => runBinary('expo', ['prebuild', '--no-install'])).toThrow('SENTRY_DSN is not set');
	});

	test('the development client prebuilds under its own application id', () => {
		runBinary('expo', ['prebuild', '--no-install', '--platform', 'android'], {
			APP_VARIANT: 'development',
		});

		expect(readText('android/app/build.gradle')).toContain("applicationId 'br.com.dozelo.app.dev'");
	});
});
