export function createFakeShortcuts({ isSupported = true } = {}) {
	const requests = [];
	return {
		requests,
		canPinShortcut: () => isSupported,
		async requestPinShortcut({ id, label, url }) {
			requests.push({ id, label, url });
			return isSupported;
		},
	};
}
