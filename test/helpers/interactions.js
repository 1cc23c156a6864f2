// Each helper finds its control as a screen reader does, and waits for it to appear.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses the control with `role` and the accessible `name`. */
export async function pressControl(role, name) {
	const control = await screen.findByRole(role, { name });
	await act(async () => void fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

export async function typeText(label, text) {
	const input = await screen.findByLabelText(label);
	await act(async () => void fireEvent.changeText(input, text));
}

/** Picks `value` (`yyyy-MM-dd` or `HH:mm`) in the date or time input with `label`. */
export async function pickDateTime(label, value) {
	await pressButton(new RegExp(`^${label}: `));
	await act(async () => void fireEvent.changeText(screen.getByTestId('dateTimeDialog'), value));
}

/** Chooses `actionLabel` in the overflow menu of the record `name`. */
export async function chooseMenuAction(name, actionLabel) {
	await pressButton(`Mais opções: ${name}`);
	await pressControl('menuitem', actionLabel);
}

export function waitUntilTextIsAbsent(text) {
	return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
