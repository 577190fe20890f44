// Crashlytics has no browser version.
export const startCrashReports = () => {};

export const reportError = (error: unknown) => console.error(error);
