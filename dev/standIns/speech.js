/** Asks for the transcript in a prompt, instead of listening. */
export function createBrowserSpeech() {
	return {
		start: async () => window.prompt('O que o paciente diz?', 'pressão 13 por 8') ?? '',
		stop() {},
	};
}
