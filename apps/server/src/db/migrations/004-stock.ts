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
`;
