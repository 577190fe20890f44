import type { Section } from '@kids-store/core';
import { MAX_CATEGORY_LEVELS, type CategoryFields } from '@kids-store/core/back-office/catalogue';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/database';
import { badInput, notFound } from '../../errors';
import { readCategories, type CategoryRow } from '../tree';

/** The ids of a category and its descendants, a level at a time. */
function levelsFrom(ids: string[], all: CategoryRow[]): string[][] {
  if (ids.length === 0) return [];
  const children = all.filter(({ parentId }) => parentId && ids.includes(parentId));
  return [
    ids,
    ...levelsFrom(
      children.map((child) => child.id),
      all
    ),
  ];
}

/** Checks that `levels` fit under the parent, and returns the section that they then have. */
function sectionUnder(
  parentId: string,
  levels: string[][],
  all: CategoryRow[],
  asked: Section | null | undefined
): Section {
  const find = (id: string | null) => all.find((row) => row.id === id);
  const parent = find(parentId);
  if (!parent) throw badInput({ parentId: 'No such category' });
  if (levels.flat().includes(parentId)) {
    throw badInput({ parentId: 'A category cannot be put inside itself' });
  }
  let depth = levels.length;
  for (let above = find(parentId); above; above = find(above.parentId)) depth++;
  if (depth > MAX_CATEGORY_LEVELS) {
    throw badInput({ parentId: `Categories go at most ${MAX_CATEGORY_LEVELS} levels deep` });
  }
  if (asked && asked !== parent.section) {
    throw badInput({ section: `Must be its parent's, "${parent.section}"` });
  }
  return parent.section;
}

/** Adds a category, or with `editedId` changes one. Its subtree follows it into a new section. */
export function saveCategory(db: Db, fields: Partial<CategoryFields>, editedId?: string) {
  return db.transaction().execute(async (tx) => {
    // Two moves that are each fine alone could together make a cycle or a fourth level.
    await sql`lock table categories in share row exclusive mode`.execute(tx);
    const all = await readCategories(tx);
    const stored = all.find((row) => row.id === editedId);
    if (editedId && !stored) throw notFound('category');

    const id = editedId ?? randomUUID();
    const { parentId = stored?.parentId ?? null, name = stored?.name ?? '', imageKey } = fields;
    const levels = levelsFrom([id], all);
    const section = parentId
      ? sectionUnder(parentId, levels, all, fields.section)
      : (fields.section ?? stored?.section);
    if (!section) throw badInput({ section: 'A top-level category needs one' });

    if (stored && stored.section !== section) {
      await tx
        .updateTable('categories')
        .set({ section })
        .where('id', 'in', levels.flat())
        .execute();
    }
    const values = { parentId, section, name, imageKey, position: fields.position ?? undefined };
    return tx
      .insertInto('categories')
      .values({ id, ...values })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
