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

-- Placing in one call, so that no shelf stays locked while the server is waited for. It returns the
-- order's number, or null if the card has closed or no longer has the points, or the key is taken.
create function record_order(draft jsonb, reservations json) returns bigint language plpgsql as $$
declare
  placed orders;
begin
  perform from bonus_accounts
  where user_id = (draft->>'userId')::uuid and closed_at is null
    and greatest(balance, 0) >= (draft->>'bonusSpent')::bigint
  for no key update;
  if not found then return null; end if;

  insert into orders (
    id, user_id, idempotency_key, request_hash, status, delivery_method, store_id, address, phone,
    subtotal, discount, bonus_spent, bonus_earned, delivery_fee, total, payment_on_receipt,
    expected_on, status_history, created_at
  )
  select * from jsonb_to_record(draft) as given (
    id uuid, "userId" uuid, "idempotencyKey" text, "requestHash" text, status text,
    "deliveryMethod" text, "storeId" uuid, address jsonb, phone text, subtotal bigint,
    discount bigint, "bonusSpent" bigint, "bonusEarned" bigint, "deliveryFee" integer, total bigint,
    "paymentOnReceipt" text, "expectedOn" date, "statusHistory" jsonb, "createdAt" timestamptz
  )
  on conflict (idempotency_key) do nothing
  returning * into placed;
  if not found then return null; end if;

  with listed as (
    insert into order_lines (
      order_id, variant_id, product_id, section, title_snapshot, size_snapshot, image_key,
      price_snapshot, bonus_rate, qty, position
    )
    select placed.id, * from rows from (
      jsonb_to_recordset(draft->'lines') as (
        "variantId" uuid, "productId" uuid, section text, "titleSnapshot" text, "sizeSnapshot" text,
        "imageKey" text, "priceSnapshot" integer, "bonusRate" integer, qty integer
      )
    ) with ordinality
    returning variant_id
  )
  delete from cart_lines
  where user_id = placed.user_id and variant_id = any(array(select variant_id from listed));

  perform change_shelves(reservations, placed.created_at);
  return placed.number;
end $$;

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
