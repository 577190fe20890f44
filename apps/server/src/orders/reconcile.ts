import { DELIVERY_METHODS, holdsReservation, ORDER_STATUSES } from '@kids-store/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { WAREHOUSE_ID } from '../stock/tables';

/** A stored figure that differs from what the records behind it add up to. */
export interface Discrepancy {
  kind: 'reservation' | 'balance' | 'orderPoints' | 'orderGoods' | 'orderCount';
  /** Names the figure for a person, such as `points refunded for order 100042`. */
  subject: string;
  expected: number;
  actual: number;
}

const reservingStates = DELIVERY_METHODS.flatMap((method) =>
  ORDER_STATUSES.filter((status) => holdsReservation(method, status)).map(
    (status) => sql`(${method}, ${status})`
  )
);

const reservations = sql`
  select 'reservation' as kind,
    format('units of %s reserved at %s', variants.sku, stores.name) as subject,
    coalesce(ordered.qty, 0) as expected, coalesce(shelf.reserved, 0) as actual
  from (select * from stock_levels where reserved <> 0) shelf
  full join (
    select variant_id, sum(qty) as qty,
      case when delivery_method = 'store' then store_id else ${WAREHOUSE_ID} end as store_id
    from orders join order_lines on order_id = id
    where (delivery_method, status) in (${sql.join(reservingStates)})
    group by 1, 3
  ) ordered using (variant_id, store_id)
  join variants on variants.id = variant_id
  join stores on stores.id = store_id`;

const balances = sql`
  select 'balance', format('balance of card %s', card_number), coalesce(points, 0), balance
  from bonus_accounts left join (
    select user_id, sum(points) as points from bonus_transactions group by 1
  ) ledger using (user_id)`;

// A closed card takes no earning or refund, so one that is missing there is in order.
const orderPoints = sql`
  select 'orderPoints', format('points %s for order %s', due.verb, number),
    due.points, coalesce(posted.points, 0)
  from orders
  join bonus_accounts using (user_id)
  cross join lateral (values
    ('spend', 'spent', -bonus_spent),
    ('refund', 'refunded', case when status = 'cancelled' then bonus_spent else 0 end),
    ('earn', 'earned', case when status = 'delivered' then bonus_earned else 0 end)
  ) due (kind, verb, points)
  left join (
    select order_id, kind, sum(points) as points from bonus_transactions group by 1, 2
  ) posted on (posted.order_id, posted.kind) = (orders.id, due.kind)
  where closed_at is null or due.kind = 'spend' or posted.points is not null`;

const orderGoods = sql`
  select 'orderGoods', format('kopecks of goods in order %s', number),
    coalesce(goods, 0), subtotal - discount
  from orders left join (
    select order_id, sum(price_snapshot::bigint * qty) as goods from order_lines group by 1
  ) lines on order_id = id`;

const orderCounts = sql`
  select 'orderCount', format('count of %s orders that are %s', delivery_method, status),
    sum(counted), sum(tallied)
  from (
    select delivery_method, status, 1 as counted, 0 as tallied from orders
    union all select delivery_method, status, 0, orders from order_tallies
  ) both_counts
  group by delivery_method, status`;

/** Audits stock, points and orders. It is one statement, so it is right while the shop trades. */
export async function reconcile(db: Db): Promise<Discrepancy[]> {
  const checks = [reservations, balances, orderPoints, orderGoods, orderCounts];
  const { rows } = await sql<Discrepancy>`
    select kind, subject, expected::bigint, actual::bigint
    from (${sql.join(checks, sql` union all `)}) figures
    where expected <> actual
    order by kind, subject`.execute(db);
  return rows;
}
