import { CONSENT_VERSION } from '@/constants/consent';
import { NO_SHARING, updateSharing } from '@/db/pharmacy';
import { CONNECTION_CODE_LIFETIME_MS } from '@/lib/connectionCode';
import { assertOnline } from '@/lib/errors';

/** The access log has one entry per link and day, so this is at least a year. */
export const ACCESS_LOG_LIMIT = 366;

/**
 * Creates the service that mirrors the server's sharing state into SQLite and sends the patient's
 * sharing actions. No action is optimistic: SQLite changes only after the server confirms.
 */
export function createPharmacyService({
	api,
	clock,
	crashReporter,
	database,
	events,
	lifecycle,
	network,
	session,
	sync,
}) {
	let subscription = null;
	let triggerRemovers = [];

	async function storeSharing(userId, changes) {
		const hasChanged = await database.write((db) => updateSharing(db, userId, changes));
		if (hasChanged) events.emit('recordsChanged', { resources: ['pharmacy'], origin: 'sync' });
	}

	function subscribeToSharing(userId) {
		const storeChanges = (changes) =>
			storeSharing(userId, changes).catch(crashReporter.reportError);
		const listenerRemovers = [
			api.pharmacy.subscribeToLink(
				userId,
				(linkState) => storeChanges(linkState ?? { link: null, pharmacy: null }),
				handleListenerError,
			),
			api.pharmacy.subscribeToOpenConsent(
				userId,
				(consent) => storeChanges({ consent }),
				handleListenerError,
			),
			api.pharmacy.subscribeToPendingCode(
				userId,
				// A redeemed code stays stored, or the tab would look unlinked until the pharmacy loads.
				(connectionCode) => connectionCode && storeChanges({ connectionCode }),
				handleListenerError,
			),
		];
		subscription = { userId, listenerRemovers };
	}

	function endSubscription() {
		subscription?.listenerRemovers.forEach((removeListener) => removeListener());
		subscription = null;
	}

	// Firestore ends a listener that fails. The next trigger of `updateSubscription` replaces it.
	function handleListenerError(error) {
		endSubscription();
		// The rules refuse a lost session, which the session service already shows to the patient.
		if (error.code !== 'permission-denied') crashReporter.reportError(error);
	}

	function updateSubscription() {
		const { userId, isAuthLost } = session.getState();
		// This includes a restore, or a new phone would open with a linked account shown as unlinked.
		const canListen = userId !== null && !isAuthLost && network.isOnline();
		if (canListen && subscription?.userId === userId) return;
		endSubscription();
		if (canListen) subscribeToSharing(userId);
	}

	/** Runs `request(userId)`. Without a network it rejects at once with the code `offline`. */
	async function sendRequest(request) {
		assertOnline(network);
		try {
			return await request(session.getState().userId);
		} catch (error) {
			// A sync run is what detects a lost session and lets the patient sign in again.
			if (error.code?.endsWith('unauthenticated')) sync.syncNow();
			throw error;
		}
	}

	function endSharing(callable) {
		return sendRequest(async (userId) => {
			await callable();
			await storeSharing(userId, NO_SHARING);
		});
	}

	return {
		start() {
			triggerRemovers = [
				session.subscribe(updateSubscription),
				network.subscribe(updateSubscription),
				lifecycle.subscribeToForeground(updateSubscription),
			];
			updateSubscription();
		},

		async stop() {
			triggerRemovers.forEach((removeTrigger) => removeTrigger());
			endSubscription();
			// The database runs callbacks in order, so this waits for a write in flight.
			await database.read(() => {});
		},

		/** Records the consent to share `categories`, a non-empty subset of `CONSENT_CATEGORIES`. */
		acceptConsent: (categories) =>
			sendRequest(async (userId) => {
				const terms = { version: CONSENT_VERSION, categories };
				const { consentId, acceptedAt } = await api.callables.acceptConsent(terms);
				await storeSharing(userId, { consent: { id: consentId, ...terms, acceptedAt } });
			}),

		/** Creates a connection code, which replaces the pending one. Needs an open consent. */
		generateConnectionCode: () =>
			sendRequest(async (userId) => {
				const { code, expiresAt } = await api.callables.generateConnectionCode();
				const createdAt = expiresAt - CONNECTION_CODE_LIFETIME_MS;
				// Without the offset, a phone whose clock is a day ahead would show a new code as expired.
				const clockOffsetMs = createdAt - clock.getNow().getTime();
				await storeSharing(userId, {
					connectionCode: { code, createdAt, expiresAt },
					clockOffsetMs,
				});
			}),

		// A consent covers exactly one link, so either action ends the consent, code and link.
		unlinkPharmacy: () => endSharing(api.callables.unlinkPharmacy),
		withdrawConsent: () => endSharing(api.callables.withdrawConsent),

		/** Returns the newest `ACCESS_LOG_LIMIT` entries of the access log, from the server. */
		fetchAccessLog: () =>
			sendRequest((userId) => api.pharmacy.listAccessLog(userId, { limit: ACCESS_LOG_LIMIT })),
	};
}
