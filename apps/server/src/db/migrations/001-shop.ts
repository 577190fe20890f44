export default `
create table shop_facts (
  key text primary key,
  value text not null
);
`;
