import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Firebase throws as it loads in a build without its files, so it is loaded on demand. */
function crashlytics() {
  if (!Constants.expoConfig?.extra?.hasFirebase?.[Platform.OS]) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  return { sdk, reporter: sdk.getCrashlytics() };
}

/** Hooks Crashlytics into uncaught errors. Native crashes need no call. */
export function startCrashReports(): void {
  try {
    crashlytics();
  } catch {
    // The app works without reports.
  }
}

/** Sends an error's kind and stack. Its message stays here, since it may quote what was typed. */
export function reportError(error: unknown): void {
  try {
    const loaded = crashlytics();
    if (!loaded || !(error instanceof Error)) return;
    const report = new Error(error.name);
    report.stack = error.stack?.replace(error.message, '');
    loaded.sdk.recordError(loaded.reporter, report);
  } catch {
    // The report is dropped.
  }
}
