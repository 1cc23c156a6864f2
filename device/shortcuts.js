import { canPinShortcut, requestPinShortcut } from '@/modules/android-system';

export function createShortcuts() {
	return { canPinShortcut, requestPinShortcut };
}
