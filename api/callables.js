import { httpsCallable } from 'firebase/functions';

import { REQUEST_TIMEOUT_MS } from '@/api/requests';

/** Creates the Cloud Functions calls. Each is safe to repeat after a timeout. */
export function createCallablesApi({ getSdk, awaitResponse }) {
	const createCallable = (name) => async (data) => {
		const { auth, functions } = getSdk();
		// The SDK's own timeout does not cover Auth's start-up, so the call could be sent much later.
		await awaitResponse(auth.authStateReady());
		const callFunction = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
		return (await awaitResponse(callFunction(data))).data;
	};

	return {
		acceptConsent: createCallable('acceptConsent'),
		generateConnectionCode: createCallable('generateConnectionCode'),
		unlinkPharmacy: createCallable('unlinkPharmacy'),
		withdrawConsent: createCallable('withdrawConsent'),
		requestDataDeletion: createCallable('requestDataDeletion'),
	};
}
