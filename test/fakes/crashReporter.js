export function createFakeCrashReporter() {
	const errors = [];
	return { errors, reportError: (error) => void errors.push(error) };
}
