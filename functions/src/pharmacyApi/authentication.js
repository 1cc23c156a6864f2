import { auth } from '../firebase';
import { ProblemError } from './problems';

/** Any other error is a server failure, which must not make the caller discard its token. */
const INVALID_TOKEN_ERROR_CODES = [
	'auth/argument-error',
	'auth/id-token-expired',
	'auth/id-token-revoked',
	'auth/invalid-id-token',
	'auth/user-disabled',
	'auth/user-not-found',
];

async function verifyIdToken(idToken) {
	try {
		// `checkRevoked` refuses a disabled account at once, not when its token expires.
		return await auth.verifyIdToken(idToken, true);
	} catch (error) {
		if (!INVALID_TOKEN_ERROR_CODES.includes(error.code)) throw error;
		throw new ProblemError('unauthenticated', `The ID token was refused (${error.code}).`);
	}
}

/** Returns the `pharmacyId` claim of the ID token in `authorizationHeader`, or throws 401 or 403. */
export async function authenticatePharmacy(authorizationHeader = '') {
	const idToken = authorizationHeader.match(/^Bearer +(\S+)$/i)?.[1];
	if (!idToken) {
		throw new ProblemError('unauthenticated', 'Expected "Authorization: Bearer <ID token>".');
	}
	const { role, pharmacyId } = await verifyIdToken(idToken);
	if (role !== 'pharmacy' || !pharmacyId) {
		throw new ProblemError('notPharmacy', 'The account does not have the "pharmacy" role.');
	}
	return pharmacyId;
}
