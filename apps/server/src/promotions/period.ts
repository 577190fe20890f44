import { DateTime } from 'luxon';
import { badInput } from '../errors';

export interface Period {
  startsAt: Date;
  endsAt: Date;
}

// Luxon alone would also take a bare year or a bare time.
const DAY_AND_TIME = /^([1-9]\d{3}-\d\d-\d\d)(?:[T ](\d\d:\d\d[^[]*))?$/;

/** A bare date is that whole day, and whatever has no offset is in `zone`. */
export function readMoment(field: keyof Period, typed: string, zone: string): Date {
  const [, day = '', time] = DAY_AND_TIME.exec(typed) ?? [];
  const read = DateTime.fromISO(time ? `${day}T${time}` : day, { zone });
  const moment = field === 'endsAt' && !time ? read.plus({ days: 1 }).startOf('day') : read;
  if (!moment.isValid || moment.toUTC().year > 9999) {
    throw badInput({
      [field]: 'Must be a date such as 2027-03-08, or a time such as 2027-03-08T10:00',
    });
  }
  return moment.toJSDate();
}

/** `current` with the ends that were typed. */
export function readPeriod(
  typed: { startsAt?: string | null; endsAt?: string },
  current: Period,
  zone: string
): Period {
  const startsAt = typed.startsAt ? readMoment('startsAt', typed.startsAt, zone) : current.startsAt;
  const endsAt = typed.endsAt ? readMoment('endsAt', typed.endsAt, zone) : current.endsAt;
  if ((typed.startsAt || typed.endsAt) && endsAt <= startsAt) {
    throw badInput(
      typed.endsAt ? { endsAt: 'Must be after the start' } : { startsAt: 'Must be before the end' }
    );
  }
  return { startsAt, endsAt };
}
