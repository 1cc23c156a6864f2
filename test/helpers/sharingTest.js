// The Firestore emulator can corrupt a client's Listen stream when it reports a write while that
// client opens or closes another query: https://github.com/firebase/firebase-tools/issues/8654
// The SDK then waits for up to 90 s. Only the sharing documents have listeners.
import { onLog } from 'firebase/app';

import { stopAllApps } from '@/test/helpers/renderApp';

const CORRUPT_FRAME_PATTERN = /'Listen' stream .*(RESOURCE_EXHAUSTED|INTERNAL)/;

/**
 * Replaces Jest's `test` where a rendered app's consent, code or link changes. A failure is retried
 * once, and only if the SDK received a corrupt frame during that attempt.
 */
export function test(name, runTest) {
	globalThis.test(name, async () => {
		let hasCorruptFrame = false;
		onLog(({ message }) => (hasCorruptFrame ||= CORRUPT_FRAME_PATTERN.test(message)));
		try {
			await runTest();
		} catch (error) {
			if (!hasCorruptFrame) throw error;
			await stopAllApps();
			await runTest();
		}
	});
}
