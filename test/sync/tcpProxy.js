import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import firebaseJson from '@/firebase.json';

/** Starts a loopback proxy to the emulator `emulatorName`. While paused, every request hangs. */
export async function startTcpProxy(emulatorName) {
	const sockets = new Set();
	let isPaused = false;

	function forwardData(source, destination) {
		sockets.add(source);
		source.on('data', (chunk) => destination.write(chunk));
		source.on('close', () => destination.destroy());
		source.on('error', () => destination.destroy());
		if (isPaused) source.pause();
	}

	const server = createServer((clientSocket) => {
		const emulatorSocket = connect(firebaseJson.emulators[emulatorName].port, '127.0.0.1');
		forwardData(clientSocket, emulatorSocket);
		forwardData(emulatorSocket, clientSocket);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	const destroySockets = () => sockets.forEach((socket) => socket.destroy());

	return {
		port: server.address().port,
		pause() {
			isPaused = true;
			sockets.forEach((socket) => socket.pause());
		},
		resume() {
			isPaused = false;
			sockets.forEach((socket) => socket.resume());
		},
		/** Resets the open connections and each new one, until `reconnect`. */
		disconnect() {
			server.on('connection', destroySockets);
			destroySockets();
		},
		reconnect: () => server.off('connection', destroySockets),
		close() {
			destroySockets();
			server.close();
		},
	};
}
