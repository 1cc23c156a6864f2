import { randomUUID } from 'node:crypto';

import { createFakeClock } from '@/test/fakes/clock';
import { createFakeCrashReporter } from '@/test/fakes/crashReporter';
import { createFakeDialer } from '@/test/fakes/dialer';
import { createFakeDocuments } from '@/test/fakes/documents';
import { createFakeLifecycle } from '@/test/fakes/lifecycle';
import { createFakeNetwork } from '@/test/fakes/network';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { createFakeShortcuts } from '@/test/fakes/shortcuts';
import { createFakeSpeech } from '@/test/fakes/speech';
import { createEmulatorApi } from '@/test/helpers/emulatorApi';
import { assertEmulatorEnvironment } from '@/test/helpers/emulators';
import { createTestDatabase } from '@/test/helpers/sqlite';

/** Returns real SQLite, the real api on the emulators and a fake device, with `overrides` applied. */
export function createTestDependencies({ database = createTestDatabase(), ...overrides } = {}) {
	assertEmulatorEnvironment();
	return {
		database,
		api: overrides.api ?? createEmulatorApi({ database }),
		clock: createFakeClock(),
		crashReporter: createFakeCrashReporter(),
		dialer: createFakeDialer(),
		documents: createFakeDocuments(),
		generateId: randomUUID,
		lifecycle: createFakeLifecycle(),
		network: createFakeNetwork(),
		notifier: createFakeNotifier(),
		shortcuts: createFakeShortcuts(),
		speech: createFakeSpeech(),
		...overrides,
	};
}
