import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import mitt from 'mitt';

import { createSpeech } from '@/device/speech';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

let emitter;

beforeEach(() => {
	emitter = mitt();
	Object.assign(Recognizer, {
		requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
		getSupportedLocales: jest.fn(async () => ({ locales: ['pt-BR'], installedLocales: [] })),
		start: jest.fn(() => emitter.emit('start', null)),
		stop: jest.fn(() => emitter.emit('end', null)),
		addListener(eventName, listener) {
			emitter.on(eventName, listener);
			return { remove: () => emitter.off(eventName, listener) };
		},
	});
});

const buildResultEvent = (transcript, isFinal = false) => [
	'result',
	{ isFinal, results: [{ transcript, confidence: 1, segments: [] }] },
];
const buildErrorEvent = (error) => ['error', { error, message: '' }];

/** Runs a session in which the recognizer emits `events` between `start` and `end`. */
function runSession(events, onTranscript = () => {}) {
	Recognizer.start.mockImplementation(() => {
		[['start', null], ...events, ['end', null]].forEach((event) => emitter.emit(...event));
	});
	return createSpeech().start(onTranscript);
}

test('reports the open microphone and then each result', async () => {
	const onTranscript = jest.fn();
	await runSession([buildResultEvent('13'), buildResultEvent('13 por 8', true)], onTranscript);
	expect(onTranscript.mock.calls.flat()).toEqual(['', '13', '13 por 8']);
});

test.each([
	['no final result follows', []],
	['an empty final result follows', [['result', { isFinal: true, results: [] }]]],
	['silence follows', [buildErrorEvent('no-speech')]],
])('resolves with the last partial result when %s', async (name, laterEvents) => {
	expect(await runSession([buildResultEvent('13 por 8'), ...laterEvents])).toBe('13 por 8');
});

test('resolves with an empty transcript after silence', async () => {
	expect(await runSession([buildErrorEvent('speech-timeout')])).toBe('');
});

test.each([
	['not-allowed', 'permission-denied'],
	['network', 'offline'],
	['service-not-allowed', 'unavailable'],
	['interrupted', 'unavailable'],
])('discards the partial result after the error %s and rejects as %s', async (error, code) => {
	await expect(
		runSession([buildResultEvent('glicemia 200'), buildErrorEvent(error)]),
	).rejects.toMatchObject({ code });
});

test('rejects without opening the microphone when permission is denied', async () => {
	Recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });
	await expect(runSession([])).rejects.toMatchObject({ code: 'permission-denied' });
	expect(Recognizer.start).not.toHaveBeenCalled();
});

test.each([
	[['pt-BR'], true],
	[['en-US'], false],
])(
	'with the installed locales %j, on-device recognition is %s',
	async (installedLocales, requiresOnDeviceRecognition) => {
		Recognizer.getSupportedLocales.mockResolvedValue({ installedLocales });
		await runSession([]);
		expect(Recognizer.start).toHaveBeenCalledWith(
			expect.objectContaining({ lang: 'pt-BR', requiresOnDeviceRecognition }),
		);
	},
);

test('still recognizes when the locale query fails', async () => {
	Recognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));
	expect(await runSession([buildResultEvent('13 por 8', true)])).toBe('13 por 8');
});

test('stop closes an open microphone, and does nothing afterwards', async () => {
	const speech = createSpeech();
	await speech.start(() => speech.stop());
	speech.stop();
	expect(Recognizer.stop).toHaveBeenCalledTimes(1);
});

test('stop during the permission prompt keeps the microphone closed', async () => {
	const speech = createSpeech();
	const transcriptPromise = speech.start(() => {});
	speech.stop();
	await transcriptPromise;
	expect(Recognizer.start).not.toHaveBeenCalled();
});

test('removes its listeners when the session ends', async () => {
	await runSession([]);
	expect([...emitter.all.values()].flat()).toEqual([]);
});
