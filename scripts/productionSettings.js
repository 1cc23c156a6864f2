const { z } = require('zod');

const defineVariable = (pattern, expectation) =>
	z
		.string('is not set')
		.trim()
		.min(1, { error: 'is not set', abort: true })
		.regex(pattern, `must be ${expectation}`);

const environmentSchema = z.object({
	FIREBASE_PROJECT_ID: defineVariable(
		/^(?!demo-)[a-z][a-z\d-]+$/,
		'the id of a real Firebase project (a "demo-" id exists only in the emulators)',
	),
	FIREBASE_API_KEY: defineVariable(/^[\w-]+$/, 'the apiKey of the Firebase web app'),
	FIREBASE_APP_ID: defineVariable(/^1:\d+:web:\w+$/, 'the appId of the Firebase web app'),
	SENTRY_DSN: defineVariable(/^https:\/\/\w+@\S+\/\d+$/, 'of the form https://KEY@HOST/PROJECT'),
});

/** Returns the `extra` of app.config.js. Throws an error that names each missing or bad variable. */
function readProductionSettings(environment) {
	const { data: variables, error } = environmentSchema.safeParse(environment);
	if (error) {
		throw new Error(
			[
				'The production configuration is incomplete:',
				...error.issues.map((issue) => `  ${issue.path[0]} ${issue.message}`),
				'Copy .env.example to .env and fill it in.',
				'To develop without a Firebase project, use "npm run dev" and "npm run android" or "npm run ios".',
			].join('\n'),
		);
	}
	return {
		firebaseConfig: {
			projectId: variables.FIREBASE_PROJECT_ID,
			apiKey: variables.FIREBASE_API_KEY,
			appId: variables.FIREBASE_APP_ID,
		},
		sentryDsn: variables.SENTRY_DSN,
	};
}

module.exports = { readProductionSettings };
