import * as z from 'zod';

import { FUNCTIONS_REGION } from '@/constants/firebase';

import { PHARMACY_API_OPERATIONS } from './pharmacyApiOperations';
import { PROBLEM_STATUSES, problemSchema } from './pharmacyApiResponses';

const LINK_ID_PARAMETER = {
	name: 'linkId',
	in: 'path',
	required: true,
	schema: { type: 'string' },
};

/**
 * Converts `schema` to JSON Schema, and moves its named schemas into `componentSchemas`.
 *
 * @param {'input' | 'output'} io
 */
function toJsonSchema(schema, io, componentSchemas) {
	const json = JSON.stringify(z.toJSONSchema(schema, { io }));
	const { $schema, $defs, ...jsonSchema } = JSON.parse(
		json.replaceAll('#/$defs/', '#/components/schemas/'),
	);
	for (const { id, ...definition } of Object.values($defs ?? {})) componentSchemas[id] = definition;
	return jsonSchema;
}

function toQueryParameters({ properties }) {
	return Object.entries(properties).map(([name, { description, ...schema }]) => ({
		name,
		in: 'query',
		description,
		schema,
	}));
}

function toOperationObject(operation, componentSchemas) {
	const { path, summary, querySchema, bodySchema, status, mediaType, responseSchema } = operation;
	const convertSchema = (schema, io) => toJsonSchema(schema, io, componentSchemas);
	return {
		summary,
		parameters: [
			...(path.includes(':linkId') ? [LINK_ID_PARAMETER] : []),
			...(querySchema ? toQueryParameters(convertSchema(querySchema, 'input')) : []),
		],
		requestBody: bodySchema && {
			required: true,
			content: { 'application/json': { schema: convertSchema(bodySchema, 'input') } },
		},
		responses: {
			[status]: {
				description: 'Success',
				content: { [mediaType]: { schema: convertSchema(responseSchema, 'output') } },
			},
			default: { $ref: '#/components/responses/Problem' },
		},
	};
}

/** Returns the OpenAPI 3.1 document of the pharmacy API. */
export function createOpenApiDocument() {
	const schemas = {};
	const paths = {};
	for (const [operationId, operation] of Object.entries(PHARMACY_API_OPERATIONS)) {
		const path = operation.path.replace(':linkId', '{linkId}');
		paths[path] ??= {};
		paths[path][operation.method] = { operationId, ...toOperationObject(operation, schemas) };
	}
	const problemCodes = Object.entries(PROBLEM_STATUSES).map(
		([code, status]) => `${status} ${code}`,
	);

	return {
		openapi: '3.1.0',
		info: { title: 'Dozelo pharmacy API', version: '1' },
		servers: [
			{
				url: `https://${FUNCTIONS_REGION}-{projectId}.cloudfunctions.net/pharmacyApi`,
				variables: { projectId: { default: 'your-project-id' } },
			},
		],
		security: [{ firebaseIdToken: [] }],
		paths,
		components: {
			securitySchemes: { firebaseIdToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
			responses: {
				Problem: {
					description: problemCodes.join(', '),
					content: {
						'application/problem+json': { schema: toJsonSchema(problemSchema, 'output', schemas) },
					},
				},
			},
			schemas,
		},
	};
}
