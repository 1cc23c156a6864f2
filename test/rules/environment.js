import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { assertEmulatorEnvironment, PROJECT_ID } from '@/test/helpers/emulators';

/** Connects to the Firestore emulator, which has loaded firestore.rules. */
export async function createRulesEnvironment() {
	assertEmulatorEnvironment();
	// The SDK logs every denied write.
	setLogLevel('silent');
	const environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
	const runAsServer = (action) =>
		environment.withSecurityRulesDisabled((context) => action(context.firestore()));

	return {
		connectAs: (userId, claims) => environment.authenticatedContext(userId, claims).firestore(),
		connectSignedOut: () => environment.unauthenticatedContext().firestore(),
		seedDocument: (path, data) => runAsServer((firestore) => uploadDocument(firestore, path, data)),
		removeDocument: (path) => runAsServer((firestore) => deleteDoc(doc(firestore, path))),
		close: () => environment.cleanup(),
	};
}

/** Writes `data` at `path` with a server `syncedAt`, unless `data` has its own. */
export function uploadDocument(firestore, path, data) {
	return setDoc(doc(firestore, path), { syncedAt: serverTimestamp(), ...data });
}

/** Returns whether the rules allowed `request`. Any error other than a denial is thrown. */
export async function isAllowed(request) {
	try {
		await request;
		return true;
	} catch (error) {
		if (error.code !== 'permission-denied') throw error;
		return false;
	}
}
