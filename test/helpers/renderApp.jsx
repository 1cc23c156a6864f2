import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import AppProviders from '@/context/AppProviders';
import { createServices } from '@/services';
import { createFakeClock } from '@/test/fakes/clock';
import FakeDateTimeDialog from '@/test/fakes/DateTimeDialog';
import { createTestDependencies } from '@/test/helpers/dependencies';
import { createCredentials } from '@/test/helpers/emulatorRequests';

const runningApps = new Set();

async function stopApp(app) {
	runningApps.delete(app);
	cleanup();
	await app.services.stop();
	await app.api.close();
}

export function stopAllApps() {
	return Promise.all([...runningApps].map(stopApp));
}

afterEach(stopAllApps);

/**
 * Renders the real routes for a new patient, on real SQLite and the emulators.
 *
 * @param {object} [options] - Any other key overrides the dependency of that name.
 * @param {string} [options.route]
 * @param {string} [options.now] - The fake clock's start, as `yyyy-MM-dd HH:mm` in São Paulo.
 * @param {boolean} [options.isSignedIn] - `false` skips account creation and onboarding.
 * @param {(app: object) => Promise<void>} [options.seed] - Runs before the first render.
 * @returns The dependencies, with `services` and the account's `credentials`.
 */
export async function renderApp({ route = '/', now, isSignedIn = true, seed, ...overrides } = {}) {
	const dependencies = createTestDependencies({
		clock: createFakeClock(now),
		DateTimeDialog: FakeDateTimeDialog,
		...overrides,
	});
	const services = createServices(dependencies);
	const credentials = createCredentials();
	const app = { ...dependencies, services, credentials };
	runningApps.add(app);

	if (isSignedIn) {
		await services.session.loadSession();
		await services.session.signUp(credentials);
		await services.session.completeOnboarding({ displayName: 'Maria', birthYear: 1954 });
	}
	await seed?.(app);

	renderRouter('./app', {
		initialUrl: route,
		wrapper: ({ children }) => (
			<AppProviders dependencies={dependencies} services={services}>
				{children}
			</AppProviders>
		),
	});
	// `renderRouter` enables fake timers, under which the Firebase SDK stalls.
	await act(async () => {
		jest.runOnlyPendingTimers();
		jest.useRealTimers();
	});
	await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0));
	return app;
}

/** Like `renderApp`, and also waits until the start-up's requests have ended. */
export async function renderSyncedApp(options) {
	const app = await renderApp(options);
	await app.services.sync.syncNow();
	return app;
}

/** Terminates `app`, and starts a new process on the same database, clock, network and notifier. */
export async function restartApp(app, options) {
	await stopApp(app);
	const { database, clock, network, notifier, credentials } = app;
	const restartedApp = await renderApp({
		isSignedIn: false,
		database,
		clock,
		network,
		notifier,
		...options,
	});
	return { ...restartedApp, credentials };
}
