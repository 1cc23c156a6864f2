import {
	createUserWithEmailAndPassword,
	sendPasswordResetEmail,
	signInWithEmailAndPassword,
	signOut,
} from 'firebase/auth';

import { awaitResponse } from '@/api/requests';

/** Creates the Firebase Auth calls. `signIn` and `signUp` resolve to `{userId, email}`. */
export function createAuthApi(client) {
	async function authenticateWith(sendCredentials, { email, password }) {
		const { user } = await awaitResponse(sendCredentials(client.getSdk().auth, email, password));
		return { userId: user.uid, email: user.email };
	}

	return {
		signIn: (credentials) => authenticateWith(signInWithEmailAndPassword, credentials),
		signUp: (credentials) => authenticateWith(createUserWithEmailAndPassword, credentials),
		signOut: () => awaitResponse(signOut(client.getSdk().auth)),

		async resetPassword(email) {
			const { auth } = client.getSdk();
			auth.languageCode = 'pt-BR';
			await awaitResponse(sendPasswordResetEmail(auth, email));
		},
	};
}
