import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';

import { createCodedError } from '@/lib/errors';

const LOCALE = 'pt-BR';
const VOCABULARY = ['pressão', 'pulso', 'glicemia', 'glicose', 'jejum'];

/** These mean only that no more speech came. Any other error can truncate a number. */
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];
const CODE_BY_NATIVE_ERROR = { 'not-allowed': 'permission-denied', network: 'offline' };

/** Creates the `Speech` adapter. */
export function createSpeech() {
	let currentSession = null;

	return {
		/**
		 * Requests permission and recognizes one phrase. Rejects with the code `permission-denied`,
		 * `offline` or `unavailable`.
		 *
		 * @param {(transcript: string) => void} onTranscript - Receives `''` when the microphone opens,
		 *   and then each partial result.
		 * @returns {Promise<string>} The transcript, which is empty after silence.
		 */
		async start(onTranscript) {
			const session = { isStopped: false, isListening: false };
			currentSession = session;

			const { granted } = await Recognizer.requestPermissionsAsync();
			if (!granted) throw createCodedError('permission-denied', 'Microphone permission is denied.');
			const requiresOnDeviceRecognition = await hasOnDeviceModel();
			if (session.isStopped) return '';

			session.isListening = true;
			try {
				return await recognizePhrase(requiresOnDeviceRecognition, onTranscript);
			} finally {
				session.isListening = false;
			}
		},

		/** Closes the microphone. `start` then resolves with what was recognized so far. */
		stop() {
			if (!currentSession) return;
			currentSession.isStopped = true;
			// An idle iOS recognizer answers `stop` with an `end` event, which could end the next session.
			if (currentSession.isListening) Recognizer.stop();
		},
	};
}

async function hasOnDeviceModel() {
	try {
		const { installedLocales } = await Recognizer.getSupportedLocales({});
		return installedLocales.includes(LOCALE);
	} catch {
		// Some Android recognition services reject this query and still recognize over the network.
		return false;
	}
}

/** Settles on `end` with the last result, because a final result does not always arrive. */
function recognizePhrase(requiresOnDeviceRecognition, onTranscript) {
	return new Promise((resolve, reject) => {
		let transcript = '';
		const subscriptions = [
			Recognizer.addListener('start', () => onTranscript(transcript)),
			Recognizer.addListener('result', ({ results }) => {
				// iOS 18 follows its final result with an empty one.
				transcript = results[0]?.transcript.trim() || transcript;
				onTranscript(transcript);
			}),
			Recognizer.addListener('error', ({ error }) => {
				if (SILENCE_ERRORS.includes(error)) return;
				removeListeners();
				const code = CODE_BY_NATIVE_ERROR[error] ?? 'unavailable';
				reject(createCodedError(code, `Speech recognition failed with error "${error}".`));
			}),
			Recognizer.addListener('end', () => {
				removeListeners();
				resolve(transcript);
			}),
		];
		const removeListeners = () => subscriptions.forEach((subscription) => subscription.remove());

		Recognizer.start({
			lang: LOCALE,
			interimResults: true,
			maxAlternatives: 1,
			contextualStrings: VOCABULARY,
			requiresOnDeviceRecognition,
		});
	});
}
