import { randomUUID } from 'node:crypto';

import { createSignedInAccount, FUNCTIONS_URL, sendJsonRequest } from './emulatorRequests';

export const PHARMACY_API_URL = `${FUNCTIONS_URL}/pharmacyApi`;

export const PHARMACY_PROFILE = {
	name: 'Farmácia Boa Saúde',
	logoUrl: null,
	addressLine: 'Rua das Acácias, 120, Campinas - SP',
	phone: '(19) 3000-0000',
	team: [
		{ name: 'Ana Ribeiro', role: 'Farmacêutica responsável' },
		{ name: 'Carlos Menezes', role: 'Atendente' },
	],
};

/** Calls the pharmacy API with `idToken`, and returns `{status, headers, body}`. */
export function sendPharmacyRequest(idToken, method, path, body) {
	return sendJsonRequest(PHARMACY_API_URL + path, { method, token: idToken, body });
}

/**
 * Creates a random pharmacy account with a profile, and returns a client of the public API.
 * `sendRequest` returns any response; the other methods throw on an error status.
 */
export async function createPharmacySystem(profileOverrides = {}) {
	const pharmacyId = randomUUID();
	const { idToken } = await createSignedInAccount({ role: 'pharmacy', pharmacyId });
	const sendRequest = (method, path, body) => sendPharmacyRequest(idToken, method, path, body);

	async function fetchBody(method, path, requestBody) {
		const { status, body } = await sendRequest(method, path, requestBody);
		if (status >= 400) throw new Error(`${method} ${path} returned ${status}: ${body.detail}`);
		return body;
	}

	/** Returns the items of every page of `path`. */
	async function listItems(path, parameters = {}) {
		const page = await fetchBody('GET', `${path}?${new URLSearchParams(parameters)}`);
		if (!page.nextCursor) return page.items;
		return page.items.concat(await listItems(path, { ...parameters, cursor: page.nextCursor }));
	}

	return {
		pharmacyId,
		idToken,
		profile: await fetchBody('PUT', '/v1/pharmacy', { ...PHARMACY_PROFILE, ...profileOverrides }),
		sendRequest,
		redeemCode: (code, customerId) => fetchBody('POST', '/v1/links', { code, customerId }),
		listLinks: (parameters) => listItems('/v1/links', parameters),
		getSummary: (linkId) => fetchBody('GET', `/v1/links/${linkId}/summary`),
		listRecords: (linkId, routeName, parameters) =>
			listItems(`/v1/links/${linkId}/${routeName}`, parameters),
	};
}
