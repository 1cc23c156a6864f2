// Errors are sent as `application/problem+json` (RFC 9457).
import { STATUS_CODES } from 'node:http';

import * as logger from 'firebase-functions/logger';

import { PROBLEM_STATUSES } from '@/schemas/pharmacyApiResponses';

/** An expected refusal. `extensions` are added to the response body. */
export class ProblemError extends Error {
	/** @param {keyof PROBLEM_STATUSES} code */
	constructor(code, detail, extensions = {}) {
		super(detail);
		this.code = code;
		this.extensions = extensions;
	}
}

/** @param {{field: string, message: string}[]} errors */
export function createValidationProblem(errors) {
	const detail = errors.map(({ field, message }) => `${field}: ${message}.`).join(' ');
	return new ProblemError('invalidRequest', detail, { errors });
}

function toFieldErrors({ code, keys, path, message }) {
	if (code === 'unrecognized_keys') {
		return keys.map((key) => ({ field: [...path, key].join('.'), message: 'Unknown field' }));
	}
	return [{ field: path.join('.') || 'body', message }];
}

/** Returns `input` parsed with `schema`, or throws a 400 problem that names each invalid field. */
export function parseInput(schema, input) {
	const { data, error } = schema.safeParse(input);
	if (error) throw createValidationProblem(error.issues.flatMap(toFieldErrors));
	return data;
}

function toProblem(error) {
	if (error instanceof ProblemError) return error;
	logger.error(error);
	return new ProblemError('internal', 'The request failed on the server. Retry with backoff.');
}

/** Express error handler. An unexpected error is logged, and its message is not sent. */
export function sendProblem(error, request, response, next) {
	if (response.headersSent) return next(error);
	const { code, message, extensions } = toProblem(error);
	const status = PROBLEM_STATUSES[code];
	if (code === 'unauthenticated') response.set('WWW-Authenticate', 'Bearer');
	if (code === 'rateLimited') response.set('Retry-After', String(extensions.retryAfterSeconds));
	return response
		.status(status)
		.type('application/problem+json')
		.json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
}
