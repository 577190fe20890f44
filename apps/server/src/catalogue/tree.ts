import type { Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { CatalogueTables } from './tables';

export type CategoryRow = Selectable<CatalogueTables['categories']>;

/** Every category, with siblings in display order. */
export const readCategories = (db: Db): Promise<CategoryRow[]> =>
  db.selectFrom('categories').selectAll().orderBy('position').orderBy('id').execute();
