/** Settles as `promise` does, or else, after `timeoutMs`, as `onTimeout()` returns or throws. */
export async function raceWithTimeout(promise, timeoutMs, onTimeout) {
	let timer;
	const timeout = new Promise((resolve) => {
		timer = setTimeout(resolve, timeoutMs);
	});
	try {
		return await Promise.race([promise, timeout.then(onTimeout)]);
	} finally {
		clearTimeout(timer);
	}
}
