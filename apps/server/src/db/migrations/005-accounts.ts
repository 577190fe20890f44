export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text unique,
  name text not null,
  phone text,
  email text,
  birth_date date,
  child_birth_years integer[] not null default '{}',
  favourite_store_ids uuid[] not null default '{}',
  push_opt_in boolean not null default true,
  cart_sync_ids uuid[] not null default '{}',
  deletion_requested_at timestamptz,
  created_at timestamptz not null
);

-- Deleted accounts whose orders may still hold a phone or an address.
create table pending_erasures (
  user_id uuid primary key references users,
  due_at timestamptz not null
);

create table token_pairs (
  session_hash text primary key,
  refresh_hash text not null unique,
  session_id uuid not null,
  user_id uuid not null references users,
  seq bigint generated always as identity,
  used boolean not null default false,
  issued_at timestamptz not null
);
create index on token_pairs (session_id);
create index on token_pairs (user_id);
create index on token_pairs (issued_at);

create table cart_lines (
  user_id uuid not null references users,
  variant_id uuid not null references variants,
  qty integer not null check (qty between 1 and 99),
  seq bigint generated always as identity,
  added_at timestamptz not null,
  primary key (user_id, variant_id)
);

create table favourites (
  user_id uuid not null references users,
  product_id uuid not null references products,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (user_id, product_id)
);
`;
