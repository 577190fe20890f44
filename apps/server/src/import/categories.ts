import type { Section } from '@kids-store/core';
import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { nameKey } from './words';

export interface CategoryRow {
  id: string;
  parentId: string | null;
  section: Section;
  name: string;
}

/** The category tree, which finds categories by name and notes those that a file adds. */
export class CategoryTree {
  readonly added: CategoryRow[] = [];
  private readonly byId = new Map<string, CategoryRow>();
  private readonly children = new Map<string, CategoryRow>();

  static async load(db: Db): Promise<CategoryTree> {
    const tree = new CategoryTree();
    const rows = await db
      .selectFrom('categories')
      .select(['id', 'parentId', 'section', 'name'])
      .orderBy('position')
      .execute();
    for (const row of rows) tree.remember(row);
    return tree;
  }

  private remember(row: CategoryRow) {
    this.byId.set(row.id, row);
    const key = `${row.parentId ?? row.section}/${nameKey(row.name)}`;
    if (!this.children.has(key)) this.children.set(key, row);
  }

  /** From the root down to this category. */
  lineOf(id: string | null): CategoryRow[] {
    const row = id ? this.byId.get(id) : undefined;
    return row ? [...this.lineOf(row.parentId), row] : [];
  }

  isAt(id: string, path: string[], section: Section | undefined): boolean {
    const line = this.lineOf(id);
    return (
      line.length === path.length &&
      line.every((row, i) => nameKey(row.name) === nameKey(path[i] ?? '')) &&
      (!section || line[0]?.section === section)
    );
  }

  /** The path of the one category with this name at any level, or else of a root of that name. */
  pathNamed(name: string, section: Section | undefined): string[] {
    const [only, other] = [...this.byId.values()].filter(
      (row) => nameKey(row.name) === nameKey(name) && (!section || row.section === section)
    );
    return only && !other ? this.lineOf(only.id).map((row) => row.name) : [name];
  }

  /** The category at `path`, made if it is new. With no section, an existing root's is taken. */
  idAt(path: string[], wanted: Section | undefined): string {
    const isRootOf = (section: Section) =>
      this.children.has(`${section}/${nameKey(path[0] ?? '')}`);
    const section = wanted ?? (isRootOf('pets') && !isRootOf('children') ? 'pets' : 'children');
    let id: string = section;
    for (const name of path) {
      let row = this.children.get(`${id}/${nameKey(name)}`);
      if (!row) {
        row = { id: randomUUID(), parentId: id === section ? null : id, section, name };
        this.remember(row);
        this.added.push(row);
      }
      id = row.id;
    }
    return id;
  }
}
