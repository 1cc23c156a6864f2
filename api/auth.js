import {
	createUserWithEmailAndPassword,
	sendPasswordResetEmail,
	signInWithEmailAndPassword,
	signOut,
} from 'firebase/auth';

/** Creates the Firebase Auth calls. `signIn` and `signUp` resolve to `{userId, email}`. */
export function createAuthApi({ getSdk, awaitResponse }) {
	async function authenticateWith(sendCredentials, { email, password }) {
		const { user } = await awaitResponse(sendCredentials(getSdk().auth, email, password));
		return { userId: user.uid, email: user.email };
	}

	return {
		signIn: (credentials) => authenticateWith(signInWithEmailAndPassword, credentials),
		signUp: (credentials) => authenticateWith(createUserWithEmailAndPassword, credentials),
		signOut: () => awaitResponse(signOut(getSdk().auth)),

		async resetPassword(email) {
			const { auth } = getSdk();
			auth.languageCode = 'pt-BR';
			await awaitResponse(sendPasswordResetEmail(auth, email));
		},
	};
}
