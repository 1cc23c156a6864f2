import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';

const EXPECTED_ERROR_CODES = ['permission-denied', 'offline', 'unavailable'];

/**
 * Recognizes one phrase, from mount until it ends or the component unmounts.
 *
 * @param {(result: {transcript: string, errorCode?: string}) => void} onEnd - Not called after unmount.
 * @returns {{transcript: ?string, stopRecognition: Function}} `transcript` is `null` until the
 *   microphone opens.
 */
export function useSpeechRecognition(onEnd) {
	const { speech, crashReporter } = useDependencies();
	const [transcript, setTranscript] = useState(null);
	const handleEnd = useEffectEvent(onEnd);

	useEffect(() => {
		let isMounted = true;

		function handleError(error) {
			const isExpected = EXPECTED_ERROR_CODES.includes(error.code);
			if (!isExpected) crashReporter.reportError(error);
			return { transcript: '', errorCode: isExpected ? error.code : 'unavailable' };
		}

		speech
			.start(setTranscript)
			.then((finalTranscript) => ({ transcript: finalTranscript }), handleError)
			.then((result) => isMounted && handleEnd(result));

		return () => {
			isMounted = false;
			speech.stop();
		};
	}, [speech, crashReporter]);

	return { transcript, stopRecognition: speech.stop };
}
