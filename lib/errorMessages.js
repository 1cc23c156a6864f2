import { t } from '@/locales';

/** Keyed by a callable's `details.reason`, or else by the error's `code`. */
const MESSAGE_KEY_BY_CAUSE = {
	offline: 'sync.errors.offline',
	'restore-incomplete': 'sync.errors.restoreIncomplete',
	unauthenticated: 'auth.errors.sessionLost',
	'functions/unauthenticated': 'auth.errors.sessionLost',
	'account-mismatch': 'auth.errors.accountMismatch',
	'auth/email-already-in-use': 'auth.errors.emailInUse',
	'auth/invalid-credential': 'auth.errors.wrongCredentials',
	'auth/user-not-found': 'auth.errors.wrongCredentials',
	'auth/wrong-password': 'auth.errors.wrongCredentials',
	'auth/invalid-email': 'auth.validation.emailInvalid',
	'auth/password-does-not-meet-requirements': 'auth.errors.weakPassword',
	'auth/weak-password': 'auth.errors.weakPassword',
	'auth/too-many-requests': 'auth.errors.tooManyAttempts',
	'auth/user-disabled': 'auth.errors.accountDisabled',
	deletionRequested: 'auth.errors.accountDisabled',
	notPatient: 'pharmacy.errors.notPatient',
	alreadyLinked: 'pharmacy.errors.alreadyLinked',
	consentRequired: 'pharmacy.errors.consentRequired',
	invalidConsent: 'pharmacy.errors.outdatedConsent',
	rateLimited: 'pharmacy.errors.rateLimited',
};

const findMessageKey = (error) => MESSAGE_KEY_BY_CAUSE[error.details?.reason ?? error.code];

/** Returns whether `error` is a refusal or a network failure, as opposed to a defect. */
export function isExpectedError(error) {
	return findMessageKey(error) !== undefined;
}

/** Returns the patient's explanation of `error`, or the text at `defaultKey` for a defect. */
export function getErrorText(error, defaultKey = 'sync.errors.unknown') {
	return t(findMessageKey(error) ?? defaultKey);
}
