import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { FUNCTIONS_REGION } from '@/constants/firebase';
import firebaseJson from '@/firebase.json';
import { PROJECT_ID } from '@/test/helpers/emulators';

import { DEMO_PHARMACY } from '../logins';

const HOST = '127.0.0.1';
const { auth, functions } = firebaseJson.emulators;

const PAGE_SETTINGS = {
	signInUrl: `http://${HOST}:${auth.port}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`,
	apiUrl: `http://${HOST}:${functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}/pharmacyApi`,
	demoLogin: DEMO_PHARMACY,
};

/**
 * Serves the stand-in pharmacy system, a static page that calls only the public pharmacy API.
 *
 * @param {{port: number}} options - Port 0 selects a free port.
 * @returns {Promise<{url: string, close: () => void}>}
 */
export async function startPharmacyServer({ port }) {
	const server = express()
		.get('/settings.json', (request, response) => response.json(PAGE_SETTINGS))
		.use(express.static(path.join(__dirname, 'public')))
		.listen(port, HOST);
	await once(server, 'listening');
	return { url: `http://${HOST}:${server.address().port}`, close: () => server.close() };
}
