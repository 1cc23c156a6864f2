export const consoleCrashReporter = { reportError: (error) => console.warn(error) };
