export default `
create sequence order_numbers start 100001;

create table orders (
  id uuid primary key default gen_random_uuid(),
  number bigint not null unique default nextval('order_numbers'),
  user_id uuid not null references users,
  idempotency_key text not null,
  request_hash text not null,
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
  unique (user_id, idempotency_key),
  check ((delivery_method = 'courier') = (store_id is null))
);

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
`;
