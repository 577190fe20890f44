import { sql } from 'kysely';

/** For a query over `variants`: the most that one open store, or the warehouse too, can supply. */
export const bestSupply = ({ warehouse }: { warehouse: boolean }) => sql<number | null>`(
  select available
  from (select * from stock_levels where variant_id = variants.id order by available desc) shelf
  where (
    select active and kind in ('store', ${warehouse ? 'warehouse' : 'store'})
    from stores where id = shelf.store_id
  )
  order by available desc
  limit 1
)`;
