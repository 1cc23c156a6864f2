import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

// Matches constants such as `TypeError`, `ERR_INTERNAL_SQLITE_ERROR` and `auth/user-disabled`.
const IDENTIFIER_PATTERN = /^[a-z][\w/-]{0,79}$/i;

/**
 * Starts Sentry, which from then on also reports uncaught errors and unhandled rejections.
 * Messages, breadcrumbs and context can hold health data, so an event keeps only an allowlist.
 */
export function createCrashReporter({ dsn, release }) {
	Sentry.init({
		dsn,
		release,
		dist: Platform.OS,
		// Native events would skip the allowlist. There is then no disk cache: offline events drop.
		enableNative: false,
		defaultIntegrations: false,
		integrations: [
			Sentry.reactNativeErrorHandlersIntegration(),
			{ name: 'Allowlist', processEvent: buildAllowlistedEvent },
			// Runs after the allowlist, to give its frames the file names that source maps use.
			Sentry.createReactNativeRewriteFrames(),
		],
	});

	return { reportError: (error) => void Sentry.captureException(error) };
}

function buildAllowlistedEvent(event, { originalException }, client) {
	// Nothing is read from another thrown value: the `name` of a record is health data.
	const error = originalException instanceof Error ? originalException : {};
	return {
		event_id: event.event_id,
		timestamp: event.timestamp,
		level: event.level,
		release: event.release,
		dist: event.dist,
		environment: event.environment,
		platform: 'javascript',
		contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
		exception: {
			values: [
				{
					type: findIdentifier([error.name]) ?? 'Error',
					value: findIdentifier([error.code, error.cause?.code]) ?? 'no code',
					stacktrace: { frames: client.getOptions().stackParser(extractFrameLines(error)) },
				},
			],
		},
	};
}

function findIdentifier(values) {
	return values.find((value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value));
}

/** `error.stack` starts with the message, and Sentry parses a line such as `a 150/95` as a frame. */
function extractFrameLines(error) {
	return String(error.stack)
		.replace(error.message, '')
		.split('\n')
		.filter((line) => line.startsWith('    at '))
		.join('\n');
}
