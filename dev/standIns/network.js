import { createFakeNetwork } from '@/test/fakes/network';

/** Follows the browser's connection, including the Offline switch of its developer tools. */
export function createBrowserNetwork() {
	const network = createFakeNetwork();
	window.addEventListener('online', () => network.setOnline(true));
	window.addEventListener('offline', () => network.setOnline(false));
	return network;
}
