// A first render can block the event loop past the emulators' 5 s idle timeout. The Firebase SDK
// would then reuse a connection that the emulator has closed, so no connection is kept alive.
const sendRequest = global.fetch;

global.fetch = (url, options = {}) => {
	const headers = new Headers(options.headers);
	headers.set('Connection', 'close');
	return sendRequest(url, { ...options, headers });
};
