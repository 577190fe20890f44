import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs';

const KEEP_MS = 10 * 60_000;

/** `stock` names variants; each other kind names rows of its own table. */
type Kind = 'categories' | 'products' | 'promotions' | 'stores' | 'stock' | 'everything';
export type Changes = Partial<Record<Kind, string[]>>;

/** How far a reader has got. */
export interface Position {
  /** The transactions that it has seen, as `xmin:xmax:running`. */
  snapshot: string;
  prunedBelow: string;
  /** Differs once the database has been restored from a dump. */
  logId: string;
}

function boundsOf({ snapshot }: Position) {
  const [xmin = '', xmax = '', running = ''] = snapshot.split(':');
  return { xmin: BigInt(xmin), xmax: BigInt(xmax), running: `{${running}}` };
}

function hasGap(from: Position, to: Position): boolean {
  const { xmin, xmax } = boundsOf(from);
  const pruned = to.prunedBelow !== from.prunedBelow && BigInt(to.prunedBelow) > xmin;
  return pruned || to.logId !== from.logId || boundsOf(to).xmax < xmax;
}

/**
 * What has been committed since `from`. Transactions commit out of order, so a counter would skip
 * slow ones; a snapshot names exactly those that were still to finish.
 */
export async function readChanges(db: Db, from: Position | null) {
  const seen = from && boundsOf(from);
  const { rows } = await sql<Position & { changes: Changes | null }>`
    select pg_current_snapshot()::text as snapshot, done_below::text as pruned_below,
      tableoid::text as log_id,
      (
        select json_object_agg(kind, ids) from (
          select kind, json_agg(distinct id) as ids
          from catalogue_changes left join lateral unnest(ids) id on true
          where xid = any(${seen?.running ?? null}::xid8[])
            or xid >= ${seen?.xmax.toString() ?? null}::xid8
              and xid < pg_snapshot_xmax(pg_current_snapshot())
          group by kind
        ) kinds
      ) as changes
    from catalogue_pruning limit 1`.execute(db);
  if (!rows[0]) throw new Error('The catalogue_pruning table has lost its row');
  const { changes, ...position } = rows[0];
  const complete = from && !hasGap(from, position);
  const found: Changes = complete ? (changes ?? {}) : { everything: [] };
  return { position, changes: found };
}

/** Drops what had been committed at the round before. A reader further behind loads everything. */
export const pruneChanges: Job = async ({ db, clock }) => {
  const now = clock.now();
  await sql`
    with round as (
      update catalogue_pruning
      set done_below = next_below, next_below = pg_snapshot_xmin(pg_current_snapshot()), at = ${now}
      where at not between ${new Date(+now - KEEP_MS)} and ${new Date(+now + KEEP_MS)}
      returning done_below
    )
    delete from catalogue_changes where xid < (select done_below from round)`.execute(db);
};
