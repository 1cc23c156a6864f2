import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/db/database';
import { consoleCrashReporter } from '@/dev/standIns/crashReporter';
import DateTimeDialog from '@/dev/standIns/DateTimeDialog';
import { createBrowserDocuments } from '@/dev/standIns/documents';
import { createBrowserNetwork } from '@/dev/standIns/network';
import { createBrowserNotifier } from '@/dev/standIns/notifier';
import { createBrowserSpeech } from '@/dev/standIns/speech';
import { createSqliteConnection } from '@/device/sqliteConnection';
import { registerApp } from '@/registerApp';
import { createServices } from '@/services';
import { createFakeLifecycle } from '@/test/fakes/lifecycle';
import { createFakeShortcuts } from '@/test/fakes/shortcuts';
import { createEmulatorApi } from '@/test/helpers/emulatorApi';

const database = createDatabase(async () =>
	createSqliteConnection(await openDatabaseAsync('dozelo.db')),
);

const lifecycle = createFakeLifecycle();
window.addEventListener('focus', lifecycle.enterForeground);

const dependencies = {
	database,
	lifecycle,
	DateTimeDialog,
	api: createEmulatorApi({ database }),
	clock: {
		getNow: () => new Date(),
		getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
	},
	crashReporter: consoleCrashReporter,
	dialer: { dialNumber: async (phoneNumber) => window.alert(`Ligando para ${phoneNumber}`) },
	documents: createBrowserDocuments(),
	generateId: () => crypto.randomUUID(),
	network: createBrowserNetwork(),
	notifier: createBrowserNotifier(),
	shortcuts: createFakeShortcuts({ isSupported: false }),
	speech: createBrowserSpeech(),
};
const services = createServices(dependencies);

// For the browser console and the screenshot script.
window.dozelo = { dependencies, services, router };

registerApp({ dependencies, services });
