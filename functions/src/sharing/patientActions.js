// A client that timed out cannot know whether its call ran, so each action is safe to repeat.
import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { HttpsError } from 'firebase-functions/https';
import * as z from 'zod';

import { CONSENT_CATEGORIES, CONSENT_VERSION } from '@/constants/consent';
import { CONNECTION_CODE_LIFETIME_MS, createConnectionCode } from '@/lib/connectionCode';

import { connectionCodes, toRecord, users } from '../firebase';
import { readRateLimit } from '../rateLimit';
import { revokeSharing, runSharingTransaction } from './state';

const consentSchema = z.object({
	version: z.literal(CONSENT_VERSION),
	categories: z.array(z.enum(CONSENT_CATEGORIES)).min(1).max(CONSENT_CATEGORIES.length),
});

/** Returns the categories of the `acceptConsent` payload `data`, in canonical order. */
function parseConsentCategories(data) {
	const { data: consent, error } = consentSchema.safeParse(data);
	if (error) {
		throw new HttpsError('invalid-argument', z.prettifyError(error), { reason: 'invalidConsent' });
	}
	return CONSENT_CATEGORIES.filter((category) => consent.categories.includes(category));
}

function assertNoDeletionRequest(state) {
	if (!state.isDeletionRequested) return;
	throw new HttpsError('permission-denied', 'The user has deletionRequestedAt set.', {
		reason: 'deletionRequested',
	});
}

function assertNoActiveLink(state) {
	if (state.activeLinks.length === 0) return;
	throw new HttpsError('failed-precondition', 'The user has an active pharmacy link.', {
		reason: 'alreadyLinked',
	});
}

async function consumeRateLimit(transaction, userId, limitName, now) {
	const rateLimit = await readRateLimit(transaction, users.doc(userId), limitName, now);
	if (rateLimit.isExceeded) {
		throw new HttpsError('resource-exhausted', `Rate limit "${limitName}" is exceeded.`, {
			reason: 'rateLimited',
			retryAfterSeconds: rateLimit.retryAfterSeconds,
		});
	}
	rateLimit.recordAttempt();
}

function findCurrentConsent(state) {
	return state.openConsents.map(toRecord).find(({ version }) => version === CONSENT_VERSION);
}

/**
 * Records the consent for the next link. A different open consent is withdrawn with its code.
 *
 * @param {{version: string, categories: string[]}} data
 * @returns {Promise<{consentId: string, acceptedAt: number}>}
 */
export async function recordConsent(userId, now, data) {
	const categories = parseConsentCategories(data);
	return runSharingTransaction(userId, async (transaction, state) => {
		assertNoDeletionRequest(state);
		assertNoActiveLink(state);
		const consent = findCurrentConsent(state);
		if (isDeepStrictEqual(consent?.categories, categories)) {
			return { consentId: consent.id, acceptedAt: consent.acceptedAt };
		}

		await consumeRateLimit(transaction, userId, 'consentAcceptance', now);
		revokeSharing(transaction, state, now);
		const reference = users.doc(userId).collection('consents').doc();
		transaction.create(reference, {
			userId,
			version: CONSENT_VERSION,
			categories,
			acceptedAt: now,
			withdrawnAt: null,
		});
		return { consentId: reference.id, acceptedAt: now.getTime() };
	});
}

/**
 * Creates the pending code of `userId` and expires the previous one.
 *
 * @returns {Promise<{code: string, expiresAt: number}>}
 */
export function issueConnectionCode(userId, now) {
	return runSharingTransaction(userId, async (transaction, state) => {
		assertNoDeletionRequest(state);
		assertNoActiveLink(state);
		if (!findCurrentConsent(state)) {
			const message = `The user has no open consent of version "${CONSENT_VERSION}".`;
			throw new HttpsError('failed-precondition', message, { reason: 'consentRequired' });
		}

		await consumeRateLimit(transaction, userId, 'codeGeneration', now);
		for (const { ref } of state.pendingCodes) transaction.update(ref, { status: 'expired' });
		const code = createConnectionCode(randomInt);
		const expiresAt = now.getTime() + CONNECTION_CODE_LIFETIME_MS;
		// On a collision `create` fails, so one patient's code never overwrites another's.
		transaction.create(connectionCodes.doc(code), {
			code,
			userId,
			status: 'pending',
			createdAt: now,
			expiresAt: new Date(expiresAt),
		});
		return { code, expiresAt };
	});
}

/** Revokes the link and the code of `userId` and withdraws the consent that they depend on. */
export function stopSharing(userId, now) {
	return runSharingTransaction(userId, (transaction, state) => {
		assertNoDeletionRequest(state);
		revokeSharing(transaction, state, now);
	});
}
