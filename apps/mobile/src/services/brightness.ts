import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import { reportError } from './crashReports';

let before: number | undefined;
let changes = Promise.resolve();

async function raise() {
  before ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restore() {
  if (before === undefined) return;
  // Android only overrides the app's window, and a number would switch its auto-brightness off.
  await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
  before = undefined;
}

/** Changes run in order, so that a quick return never takes the maximum for the shopper's level. */
export function setFullBrightness(full: boolean): void {
  changes = changes.then(full ? raise : restore).catch(reportError);
}
