import type { StoreKind } from '@kids-store/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';

export const STORE_COLUMNS = [
  'id',
  'name',
  'city',
  'address',
  'lat',
  'lng',
  'openHours',
  'kind',
] as const;

/** Stores and pick-up points, open or closed. The warehouse is not a place. */
export const places = (db: Db) =>
  db
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('kind', '<>', 'warehouse')
    .$narrowType<{ kind: StoreKind }>();

/** The row of `stores` in scope, as the JSON of a Store. */
export const storeJson = sql.raw(`json_build_object(
  'id', stores.id, 'name', stores.name, 'city', stores.city, 'address', stores.address,
  'lat', stores.lat, 'lng', stores.lng, 'openHours', stores.open_hours, 'kind', stores.kind
)`);

const collator = new Intl.Collator('ru', { numeric: true });

type Named = { id: string; city: string; name: string };

export const byCityAndName = (a: Named, b: Named): number =>
  collator.compare(a.city, b.city) || collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);
