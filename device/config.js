import Constants from 'expo-constants';

/** Returns the production settings that app.config.js embedded. Throws if the build has none. */
export function readProductionConfig() {
	const { extra, slug, version } = Constants.expoConfig;
	if (!extra?.firebaseConfig || !extra?.sentryDsn) {
		throw new Error(
			'This build lacks extra.firebaseConfig or extra.sentryDsn. Build it with the variables ' +
				'in .env.example, or run a development client with "npm run dev".',
		);
	}
	return {
		firebaseConfig: extra.firebaseConfig,
		sentryConfig: { dsn: extra.sentryDsn, release: `${slug}@${version}` },
	};
}
