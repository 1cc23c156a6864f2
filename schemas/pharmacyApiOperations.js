import {
	appointmentSchema,
	doseSchema,
	measurementSchema,
	medicationSchema,
} from './pharmacyApiRecords';
import {
	bundleQuerySchema,
	linkQuerySchema,
	pharmacyProfileSchema,
	recordQuerySchema,
	redemptionSchema,
} from './pharmacyApiRequests';
import {
	bundleSchema,
	defineRecordPage,
	linkPageSchema,
	linkSchema,
	summarySchema,
} from './pharmacyApiResponses';

const defineOperation = (operation) => ({
	method: 'get',
	status: 200,
	mediaType: 'application/json',
	...operation,
});

const defineRecordOperation = (routeName, recordSchema, timeField) =>
	defineOperation({
		path: `/v1/links/:linkId/${routeName}`,
		summary: `List the patient's ${routeName}, newest "${timeField}" first`,
		querySchema: recordQuerySchema,
		responseSchema: defineRecordPage(recordSchema),
	});

/** The API's operations by id. The Express routes and the OpenAPI document are built from it. */
export const PHARMACY_API_OPERATIONS = {
	putPharmacy: defineOperation({
		method: 'put',
		path: '/v1/pharmacy',
		summary: "Replace the pharmacy's own profile",
		bodySchema: pharmacyProfileSchema,
		responseSchema: pharmacyProfileSchema,
	}),
	redeemCode: defineOperation({
		method: 'post',
		path: '/v1/links',
		summary: 'Redeem a connection code',
		bodySchema: redemptionSchema,
		status: 201,
		responseSchema: linkSchema,
	}),
	listLinks: defineOperation({
		path: '/v1/links',
		summary: "List the pharmacy's patients, newest link first",
		querySchema: linkQuerySchema,
		responseSchema: linkPageSchema,
	}),
	getSummary: defineOperation({
		path: '/v1/links/:linkId/summary',
		summary: "Summarize the patient's last 30 days",
		responseSchema: summarySchema,
	}),
	listMedications: defineRecordOperation('medications', medicationSchema, 'updatedAt'),
	listDoses: defineRecordOperation('doses', doseSchema, 'scheduledAt'),
	listMeasurements: defineRecordOperation('measurements', measurementSchema, 'measuredAt'),
	listAppointments: defineRecordOperation('appointments', appointmentSchema, 'startsAt'),
	getFhirBundle: defineOperation({
		path: '/v1/links/:linkId/fhir',
		summary: "Export the patient's data as FHIR R4",
		querySchema: bundleQuerySchema,
		mediaType: 'application/fhir+json',
		responseSchema: bundleSchema,
	}),
};
