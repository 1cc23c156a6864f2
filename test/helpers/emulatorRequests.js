// Plain `fetch` calls to the emulators, so that they also run under the phone presets of Jest.
import { randomUUID } from 'node:crypto';

import { FUNCTIONS_REGION } from '@/constants/firebase';

import { assertEmulatorEnvironment, PROJECT_ID } from './emulators';

export const FUNCTIONS_URL = `http://127.0.0.1:5001/${PROJECT_ID}/${FUNCTIONS_REGION}`;

/** The emulators treat this bearer token as a project administrator. */
const ADMINISTRATOR_TOKEN = 'owner';

/** Sends `body` as JSON with the bearer `token`, and returns `{status, headers, body}`. */
export async function sendJsonRequest(url, { method, token, body }) {
	const response = await fetch(url, {
		method,
		headers: {
			'Content-Type': 'application/json',
			// On a busy machine, a reused connection races the emulator's 5 s idle timeout.
			Connection: 'close',
			...(token && { Authorization: `Bearer ${token}` }),
		},
		body: JSON.stringify(body),
	});
	return {
		status: response.status,
		headers: response.headers,
		body: JSON.parse(await response.text()),
	};
}

async function sendAuthRequest(path, body, token) {
	const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
	const url = `http://${host}/identitytoolkit.googleapis.com/v1/${path}`;
	const response = await sendJsonRequest(url, { method: 'POST', token, body });
	if (response.status !== 200) throw new Error(`${path} failed: ${response.body.error.message}`);
	return response.body;
}

export function createCredentials() {
	return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/** Signs in with `email` and `password`, and returns the ID token. */
export async function fetchIdToken({ email, password }) {
	const body = { email, password, returnSecureToken: true };
	const { idToken } = await sendAuthRequest('accounts:signInWithPassword?key=emulator', body);
	return idToken;
}

/** Creates a random account with the custom `claims` and signs it in. */
export async function createSignedInAccount(claims = {}) {
	assertEmulatorEnvironment();
	const credentials = createCredentials();
	const { localId } = await sendAuthRequest('accounts:signUp?key=emulator', credentials);
	await sendAuthRequest(
		`projects/${PROJECT_ID}/accounts:update`,
		{ localId, customAttributes: JSON.stringify(claims) },
		ADMINISTRATOR_TOKEN,
	);
	return { userId: localId, ...credentials, idToken: await fetchIdToken(credentials) };
}

/** Returns the fields of the document at `path` in the REST encoding, or `null` if it is absent. */
export async function fetchDocumentFields(path) {
	const host = process.env.FIRESTORE_EMULATOR_HOST;
	const url = `http://${host}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${path}`;
	const { status, body } = await sendJsonRequest(url, { token: ADMINISTRATOR_TOKEN });
	return status === 404 ? null : body.fields;
}
