import type { Located } from './location';

/** The browser's own timeout starts only once its prompt is answered, which may be never. */
const PROMPT_MS = 20_000;

export const locate = (timeoutMs: number) =>
  new Promise<Located>((resolve) => {
    setTimeout(() => resolve('unavailable'), PROMPT_MS + timeoutMs);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { timeout: timeoutMs, maximumAge: 60_000 }
    );
  });
