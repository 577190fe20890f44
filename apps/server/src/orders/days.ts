import type { DeliveryMethod } from '@kids-store/core';
import { DateTime } from 'luxon';
import type { Settings } from '../settings';
import { DAY_MS } from '../time';

/** The moments at which a day, such as `2027-03-08`, starts and is over in the shop's time zone. */
export function boundsOf(day: string, { timeZone }: Settings) {
  const start = DateTime.fromISO(day, { zone: timeZone });
  return { start: start.toJSDate(), end: start.plus({ days: 1 }).startOf('day').toJSDate() };
}

/** The day on which an order placed at `now` should arrive or be ready. */
export function expectedDay(method: DeliveryMethod, now: Date, settings: Settings): string {
  const { year, month, day } = DateTime.fromJSDate(now, { zone: settings.timeZone });
  const expected = Date.UTC(year, month - 1, day) + settings.leadDays[method] * DAY_MS;
  return new Date(expected).toISOString().slice(0, 10);
}
