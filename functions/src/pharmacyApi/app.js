import express from 'express';

import { PHARMACY_API_OPERATIONS } from '@/schemas/pharmacyApiOperations';
import { MAX_BODY_BYTES } from '@/schemas/pharmacyApiRequests';

import { pharmacies } from '../firebase';
import { authenticatePharmacy } from './authentication';
import { getFhirBundle } from './fhir/bundle';
import { listLinks } from './patientList';
import { createValidationProblem, parseInput, ProblemError, sendProblem } from './problems';
import { createRecordHandler, RECORD_TYPES } from './records';
import { redeemCode } from './redemption';
import { getSummary } from './summary';

async function putPharmacy({ pharmacyId, body: profile }) {
	await pharmacies.doc(pharmacyId).set(profile);
	return profile;
}

/** Each handler takes `{pharmacyId, linkId, query, body, now}` and returns the response body. */
const HANDLERS = {
	putPharmacy,
	redeemCode,
	listLinks,
	getSummary,
	listMedications: createRecordHandler(RECORD_TYPES.medications),
	listDoses: createRecordHandler(RECORD_TYPES.doses),
	listMeasurements: createRecordHandler(RECORD_TYPES.measurements),
	listAppointments: createRecordHandler(RECORD_TYPES.appointments),
	getFhirBundle,
};

/** Cloud Functions parses the body before the app runs, so `express.json` could not limit it. */
function parseBody(schema, request) {
	if (request.rawBody?.length > MAX_BODY_BYTES) {
		throw new ProblemError('bodyTooLarge', `The body exceeds ${MAX_BODY_BYTES} bytes.`);
	}
	if (!request.is('application/json')) {
		const message = 'Expected JSON with "Content-Type: application/json"';
		throw createValidationProblem([{ field: 'body', message }]);
	}
	return parseInput(schema, request.body);
}

function createRoute({ querySchema, bodySchema, responseSchema, status, mediaType }, handler) {
	return async (request, response) => {
		const result = await handler({
			pharmacyId: await authenticatePharmacy(request.get('Authorization')),
			linkId: request.params.linkId,
			query: querySchema && parseInput(querySchema, request.query),
			body: bodySchema && parseBody(bodySchema, request),
			now: new Date(),
		});
		response.status(status).type(mediaType).json(responseSchema.parse(result));
	};
}

export function createPharmacyApp() {
	const app = express();
	app.disable('etag');
	app.use((request, response, next) => {
		// A cached response would stay readable after the patient unlinks.
		response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
		next();
	});
	for (const [operationId, operation] of Object.entries(PHARMACY_API_OPERATIONS)) {
		app[operation.method](operation.path, createRoute(operation, HANDLERS[operationId]));
	}
	app.use((request) => {
		throw new ProblemError('routeNotFound', `No route matches ${request.method} ${request.path}.`);
	});
	app.use(sendProblem);
	return app;
}
