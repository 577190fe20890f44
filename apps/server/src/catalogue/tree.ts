import type { Section } from '@kids-store/core';
import type { Selectable } from 'kysely';
import type { Db } from '../db/database';
import { entryOf } from '../maps';
import type { CatalogueTables } from './tables';

export type CategoryRow = Selectable<CatalogueTables['categories']>;

/** Every category, with siblings in display order. */
export const readCategories = (db: Db): Promise<CategoryRow[]> =>
  db.selectFrom('categories').selectAll().orderBy('position').orderBy('id').execute();

/** The category tree in display order: each category is followed by its subtree. */
export class Tree {
  readonly rows: CategoryRow[] = [];
  private readonly places = new Map<string, { index: number; line: string[] }>();

  constructor(all: CategoryRow[]) {
    const children = new Map<string | null, CategoryRow[]>();
    for (const row of all) entryOf(children, row.parentId, () => []).push(row);
    const walk = (parentId: string | null, above: string[]) => {
      for (const row of children.get(parentId) ?? []) {
        const line = [...above, row.id];
        this.places.set(row.id, { index: this.rows.push(row) - 1, line });
        walk(row.id, line);
      }
    };
    walk(null, []);
  }

  /** The ids from the top level down to this category. */
  lineOf(id: string): string[] {
    return this.places.get(id)?.line ?? [];
  }

  placeOf(id: string): number {
    return this.places.get(id)?.index ?? 0;
  }

  rootsOf(sections: Section[]): string[] {
    return this.rows
      .filter(({ parentId, section }) => !parentId && sections.includes(section))
      .map((row) => row.id);
  }
}
