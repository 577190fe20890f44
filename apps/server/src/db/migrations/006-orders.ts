export default `
create sequence order_numbers start 100001;

create table orders (
  id uuid primary key default gen_random_uuid(),
  number bigint not null unique default nextval('order_numbers'),
  user_id uuid not null references users,
  idempotency_key text unique,
  request_hash text,
  status text not null check (status in
    ('created', 'confirmed', 'assembling', 'shipped', 'readyForPickup', 'delivered', 'cancelled')),
  delivery_method text not null check (delivery_method in ('courier', 'store', 'pickupPoint')),
  store_id uuid references stores,
  address jsonb,
  phone text,
  subtotal bigint not null,
  discount bigint not null check (discount >= 0),
  bonus_spent bigint not null check (bonus_spent >= 0),
  bonus_earned bigint not null check (bonus_earned >= 0),
  delivery_fee integer not null check (delivery_fee >= 0),
  total bigint not null check (total = subtotal - discount - bonus_spent * 100 + delivery_fee),
  payment_on_receipt text not null check (payment_on_receipt in ('cash', 'card')),
  expected_on date not null,
  collect_by timestamptz,
  status_history jsonb not null,
  created_at timestamptz not null,
  check ((delivery_method = 'courier') = (store_id is null))
);
create index on orders (created_at, number);
create index on orders (status, created_at, number);
create index on orders (user_id, created_at, number);
create index on orders (store_id, created_at, number) where store_id is not null;
create index on orders (collect_by) where collect_by is not null;

create table order_lines (
  order_id uuid not null references orders,
  position integer not null,
  variant_id uuid not null references variants,
  product_id uuid not null,
  section text not null,
  title_snapshot text not null,
  size_snapshot text,
  image_key text,
  price_snapshot integer not null,
  bonus_rate integer not null,
  qty integer not null check (qty between 1 and 99),
  primary key (order_id, variant_id)
);

-- Counting orders would read them all. A count is the sum of its rows here: a writer adds to one that
-- nobody holds, or makes another, so checkouts never wait for each other on a counter.
create table order_tallies (
  id bigint primary key generated always as identity,
  status text not null,
  delivery_method text not null,
  orders bigint not null
);

create function tally_order(counted orders, change integer) returns void language plpgsql as $$
begin
  update order_tallies set orders = orders + change
  where id = (
    select id from order_tallies
    where status = counted.status and delivery_method = counted.delivery_method
    limit 1 for no key update skip locked
  );
  if not found then
    insert into order_tallies (status, delivery_method, orders)
    values (counted.status, counted.delivery_method, change);
  end if;
end $$;

create function tally_orders() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then perform tally_order(old, -1); end if;
  if tg_op <> 'DELETE' then perform tally_order(new, 1); end if;
  return null;
end $$;

create trigger tally after insert or delete or update of status, delivery_method on orders
  for each row execute function tally_orders();
`;
