import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Point } from './map/camera';

export type Located = Point | 'denied' | 'unavailable';

/** Asks for permission if need be, then waits up to `timeoutMs` for a position. */
export async function locate(timeoutMs: number): Promise<Located> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await hasServicesEnabledAsync())) return 'unavailable';
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const found = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }),
      new Promise<void>((resolve) => (timer = setTimeout(resolve, timeoutMs))),
    ]);
    return found ? { lat: found.coords.latitude, lng: found.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
