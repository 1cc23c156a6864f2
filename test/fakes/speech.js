import { createCodedError } from '@/lib/errors';

/**
 * Creates a `Speech` that recognizes `transcript`, or rejects with `errorCode`. Both can be
 * reassigned. With `shouldWaitForStop`, recognition stays open until `stop` is called.
 */
export function createFakeSpeech({
	transcript = '',
	errorCode = null,
	shouldWaitForStop = false,
} = {}) {
	let endRecognition;

	const speech = {
		transcript,
		errorCode,
		isListening: false,

		async start(onTranscript) {
			if (speech.errorCode) throw createCodedError(speech.errorCode, 'Speech recognition failed.');
			speech.isListening = true;
			onTranscript(speech.transcript);
			if (shouldWaitForStop) await new Promise((resolve) => (endRecognition = resolve));
			speech.isListening = false;
			return speech.transcript;
		},
		stop: () => endRecognition?.(),
	};
	return speech;
}
