import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../db/database';
import type { Clock } from '../../shop';
import { DAY_MS } from '../../time';
import type { ReadModel } from '../model/readModel';
import { readCategories } from '../tree';
import { readChanges, type Position } from './changeLog';
import { readProductIds, readProducts, readPromotions, readStock, selectSources } from './rows';

const BATCH = 200;

/** Ended promotions are kept this long, in case the clock is put back. */
const REMEMBER_MS = 30 * DAY_MS;

/** Reads the next batch while this one is applied, and lets requests in between the two. */
async function inBatches<Row>(
  ids: string[],
  read: (batch: string[]) => Promise<Row[]>,
  apply: (row: Row) => void
) {
  let rows: Row[] = [];
  for (let from = 0; from < ids.length; from += BATCH) {
    const applying = setImmediate(rows).then((earlier) => earlier.forEach(apply));
    [rows] = await Promise.all([read(ids.slice(from, from + BATCH)), applying]);
  }
  rows.forEach(apply);
}

/**
 * Brings a read model up to the database. Each change is applied by reading its rows as they are
 * now, so a round that fails half-way can simply be run again.
 */
export class Follower {
  private position: Position | null = null;
  private horizon = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly model: ReadModel
  ) {}

  async round(): Promise<void> {
    const { db, model } = this;
    const { position, changes } = await readChanges(db, this.position);
    const everything = changes.everything !== undefined;

    if (everything || changes.categories) model.setCategories(await readCategories(db));
    if (everything || changes.stores) {
      model.setSources((await selectSources(db).execute()).map((store) => store.id));
    }
    await this.followPromotions(everything, changes.promotions);

    const productIds = everything
      ? [...new Set([...(await readProductIds(db)), ...model.byId.keys()])]
      : (changes.products ?? []);
    // A variant that has no place in the model yet gets its stock along with its product.
    const restocked = everything ? [] : (changes.stock ?? []);
    await inBatches(
      restocked.filter((id) => model.variants.byId.has(id)),
      (ids) => readStock(db, ids),
      (row) => model.setStock(row)
    );
    await inBatches(
      productIds,
      (ids) => readProducts(db, ids),
      ({ id, product }) => model.setProduct(id, product)
    );
    this.position = position;
  }

  private async followPromotions(everything: boolean, changedIds: string[] | undefined) {
    const wanted = this.clock.now().getTime() - REMEMBER_MS;
    const afresh = everything || Math.abs(wanted - this.horizon) > DAY_MS;
    if (!afresh && !changedIds) return;
    const horizon = afresh ? wanted : this.horizon;
    const ids = afresh ? undefined : changedIds;
    this.model.setPromotions(await readPromotions(this.db, new Date(horizon), ids), ids);
    this.horizon = horizon;
  }
}
