import { randomUUID } from 'expo-crypto';

import { createDatabase } from '@/db/database';
import { createClock } from '@/device/clock';
import DateTimeDialog from '@/device/DateTimeDialog';
import { createDialer } from '@/device/dialer';
import { createDocuments } from '@/device/documents';
import { createLifecycle } from '@/device/lifecycle';
import { createNetwork } from '@/device/network';
import { createNotifier } from '@/device/notifier';
import { createShortcuts } from '@/device/shortcuts';
import { createSpeech } from '@/device/speech';
import { openEncryptedConnection } from '@/device/sqlite';

/** Creates every dependency that needs no hosted service: all but `api` and `crashReporter`. */
export function createDeviceDependencies() {
	const lifecycle = createLifecycle();
	return {
		clock: createClock(lifecycle),
		database: createDatabase(openEncryptedConnection),
		DateTimeDialog,
		dialer: createDialer(),
		documents: createDocuments(),
		generateId: randomUUID,
		lifecycle,
		network: createNetwork(lifecycle),
		notifier: createNotifier(),
		shortcuts: createShortcuts(),
		speech: createSpeech(),
	};
}
