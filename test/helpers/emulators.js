export const PROJECT_ID = 'demo-dozelo';

/** Throws unless the process runs under the Firebase emulators, so no test can reach production. */
export function assertEmulatorEnvironment() {
	for (const variableName of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
		if (!process.env[variableName]) {
			throw new Error(`${variableName} is not set. Run the tests with "npm test".`);
		}
	}
}
