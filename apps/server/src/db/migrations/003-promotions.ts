export default `
create table promotions (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  terms text not null default '',
  banner_key text,
  discount_percent integer check (discount_percent between 1 and 99),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at)
);

create table promotion_variants (
  promotion_id uuid not null references promotions on delete cascade,
  variant_id uuid not null references variants,
  primary key (promotion_id, variant_id)
);
create index on promotion_variants (variant_id);
`;
