// Usage: node scripts/runWithEmulators.js COMMAND [ARGUMENT...]
// Starts the Firebase emulators, runs COMMAND, and stops them when it exits. With the argument
// `--lan`, they also accept connections from the local network.
const { execSync, spawn } = require('node:child_process');
const fs = require('node:fs');

const which = require('which');

const firebaseJson = require('../firebase.json');

const PREREQUISITES = {
	firebase: 'the Firebase CLI: npm install --global firebase-tools@14',
	java: 'Java 17 or later, which the Firestore emulator needs',
};

function assertPrerequisites() {
	for (const [command, description] of Object.entries(PREREQUISITES)) {
		if (which.sync(command, { nothrow: true })) continue;
		console.error(`"${command}" is not on PATH. Install ${description}`);
		process.exit(1);
	}
}

/** Writes a Firebase configuration whose emulators listen on every interface. Returns its path. */
function writeLanConfig() {
	const config = structuredClone(firebaseJson);
	for (const name of ['auth', 'firestore', 'functions']) config.emulators[name].host = '0.0.0.0';
	fs.writeFileSync('firebase.lan.json', JSON.stringify(config));
	return 'firebase.lan.json';
}

assertPrerequisites();
execSync('npm run --silent build:functions', { stdio: 'inherit' });

const [executable, ...commandArguments] = process.argv.slice(2);
const command = [executable, ...commandArguments.map((argument) => JSON.stringify(argument))].join(
	' ',
);
const isLan = process.argv.includes('--lan');
const emulators = spawn(
	'firebase',
	[
		'emulators:exec',
		'--project=demo-dozelo',
		`--config=${isLan ? writeLanConfig() : 'firebase.json'}`,
		'--log-verbosity=QUIET',
		command,
	],
	{ stdio: 'inherit', env: { ...process.env, METADATA_SERVER_DETECTION: 'none' } },
);

// Ctrl-C reaches the whole process group. This process exits last, when the ports are free.
process.on('SIGINT', () => {});
emulators.on('exit', (exitCode) => process.exit(exitCode ?? 1));
