import type { Catalogue } from './catalogue/catalogue';
import type { Db } from './db/database';
import type { Settings } from './settings';

/** The only source of the time: no code reads `Date.now()` or SQL's `now()` for a rule. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What a domain's functions work with. */
export interface Shop {
  db: Db;
  clock: Clock;
  settings: Settings;
  catalogue: Catalogue;
}
