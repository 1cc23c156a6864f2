import { openURL } from 'expo-linking';

export function createDialer() {
	return {
		/** Opens the dialer with `phoneNumber`. Rejects on a device that cannot place calls. */
		dialNumber: (phoneNumber) => openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
	};
}
