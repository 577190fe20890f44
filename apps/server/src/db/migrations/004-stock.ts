export default `
create table stores (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('store', 'pickupPoint', 'warehouse')),
  name text not null,
  city text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  open_hours text not null,
  active boolean not null default true
);

insert into stores values
  ('00000000-0000-4000-8000-000000000000', 'warehouse', 'Warehouse', '', '', 0, 0, '');

create table stock_levels (
  variant_id uuid not null references variants,
  store_id uuid not null references stores,
  qty integer not null check (qty >= 0),
  reserved integer not null default 0 check (reserved >= 0),
  available integer not null generated always as (greatest(0, qty - reserved)) stored,
  updated_at timestamptz not null,
  primary key (variant_id, store_id)
);

-- One update at a time, since a joined update locks rows in whatever order the planner likes.
create function change_shelves(changes json, at timestamptz) returns void language plpgsql as $$
declare
  change record;
begin
  for change in
    select * from json_to_recordset(changes)
      as given ("variantId" uuid, "storeId" uuid, qty integer, reserved integer)
    order by "variantId", "storeId"
  loop
    update stock_levels
    set qty = greatest(0, qty + change.qty), reserved = reserved + change.reserved, updated_at = at
    where variant_id = change."variantId" and store_id = change."storeId"
      and available >= change.reserved;
    if not found then
      raise 'too little of variant % is available', change."variantId" using errcode = 'KS001';
    end if;
  end loop;
end $$;
`;
