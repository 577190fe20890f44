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

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The bonus ledger is append-only';
end $$;

create trigger append_only before update or delete on bonus_transactions
  for each row execute function refuse_ledger_change();

create table qr_keys (
  secret text primary key,
  retired_at timestamptz
);
create unique index on qr_keys ((true)) where retired_at is null;

create table tills (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  name text not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);

create table till_sales (
  till_id uuid not null references tills,
  receipt_id text not null,
  user_id uuid not null references bonus_accounts,
  request_hash text not null,
  bonus_spent bigint not null check (bonus_spent >= 0),
  bonus_earned bigint not null check (bonus_earned >= 0),
  balance bigint not null,
  at timestamptz not null,
  voided_at timestamptz,
  primary key (till_id, receipt_id)
);
`;
