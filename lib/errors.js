/** Returns an `Error` for an expected failure, whose `code` the UI maps to text. */
export function createCodedError(code, message) {
	return Object.assign(new Error(message), { code });
}

/** Throws an error with the code `offline` when `network` reports no connection. */
export function assertOnline(network) {
	if (!network.isOnline()) throw createCodedError('offline', 'The network is disconnected.');
}
