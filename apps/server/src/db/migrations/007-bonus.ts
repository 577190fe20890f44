export default `
create table bonus_accounts (
  user_id uuid primary key references users,
  card_number text not null unique check (card_number ~ '^[0-9]{13}$'),
  balance bigint not null default 0,
  closed_at timestamptz,
  updated_at timestamptz not null
);

create table bonus_transactions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references bonus_accounts,
  kind text not null check (kind in ('earn', 'spend', 'expire', 'refund')),
  points bigint not null check (points <> 0),
  source text not null check (source in ('online', 'store')),
  order_id uuid references orders,
  store_id uuid references stores,
  cause text not null,
  at timestamptz not null,
  unique (cause, kind)
);
create index on bonus_transactions (user_id, seq);
`;
