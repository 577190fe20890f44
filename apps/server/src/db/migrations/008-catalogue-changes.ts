const EVENTS = { insert: ['new'], update: ['old', 'new'], delete: ['old'] };

/** One log row a statement, holding the `column` of every row that it wrote. */
function logStatements(table: string, kind: string, column: string, events = Object.keys(EVENTS)) {
  const triggers = Object.entries(EVENTS)
    .filter(([event]) => events.includes(event))
    .map(([event, sides]) => {
      const written = sides.map((side) => `select distinct ${column} from ${side}_rows`);
      return `
create function log_${table}_${event}() returns trigger language plpgsql as $$
begin
  insert into catalogue_changes (kind, ids)
  select '${kind}', array_agg(${column}) from (${written.join(' union ')}) written
  having count(*) > 0;
  return null;
end $$;
create trigger log_${event} after ${event} on ${table}
  referencing ${sides.map((side) => `${side} table as ${side}_rows`).join(' ')}
  for each statement execute function log_${table}_${event}();`;
    });
  return `${triggers.join('')}
create trigger log_truncate after truncate on ${table} execute function log_everything();`;
}

export default `
create table catalogue_changes (
  xid xid8 not null default pg_current_xact_id(),
  kind text not null,
  ids uuid[] not null default '{}'
);
create index on catalogue_changes (xid);

create table catalogue_pruning (
  done_below xid8 not null,
  next_below xid8 not null,
  at timestamptz not null
);
insert into catalogue_pruning values ('0', '0', 'epoch');

create function log_everything() returns trigger language plpgsql as $$
begin
  insert into catalogue_changes (kind) values ('everything');
  return null;
end $$;
${logStatements('categories', 'categories', 'id')}
${logStatements('products', 'products', 'id')}
${logStatements('variants', 'products', 'product_id')}
${logStatements('promotions', 'promotions', 'id')}
${logStatements('promotion_variants', 'promotions', 'promotion_id')}
${logStatements('stores', 'stores', 'id')}
${logStatements('stock_levels', 'stock', 'variant_id', ['insert', 'delete'])}

-- Orders update shelves all the time, and call no function unless one empties or fills again.
create function log_availability() returns trigger language plpgsql as $$
begin
  insert into catalogue_changes (kind, ids) values ('stock', array[old.variant_id, new.variant_id]);
  return null;
end $$;
create trigger log_update after update on stock_levels for each row
  when (
    (old.available > 0, old.variant_id, old.store_id)
      <> (new.available > 0, new.variant_id, new.store_id)
  )
  execute function log_availability();
`;
