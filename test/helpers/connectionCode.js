import { screen } from '@testing-library/react-native';

export const CODE_LABEL_PATTERN = /^Código de conexão: /;

/** Waits for the connection code on the screen, and returns what a screen reader spells. */
export async function findDisplayedCode() {
	const { props } = await screen.findByLabelText(CODE_LABEL_PATTERN);
	return props['aria-label'].replace(CODE_LABEL_PATTERN, '').replaceAll(', ', '');
}
