import { utils, write } from '@e965/xlsx';
import { ok } from '../support/client';

export const csv = (...lines) => Buffer.from(lines.join('\n'));

export function xlsx(rows, edit = () => {}) {
  const sheet = utils.aoa_to_sheet(rows);
  const book = utils.book_new(sheet, 'Прайс');
  edit(sheet, book);
  return write(book, { type: 'buffer', bookType: 'xlsx', compression: true });
}

export const yml = (offers, categories = '<category id="1">Игрушки</category>', prolog = '') =>
  Buffer.from(
    `<?xml version="1.0" encoding="UTF-8"?>${prolog}\n<yml_catalog><shop>\n` +
      `<categories>${categories}</categories><offers>\n${offers.join('\n')}\n</offers></shop></yml_catalog>`
  );

export const loaderOf =
  (shop) =>
  (file, query = '') =>
    shop.admin.post(`/admin/import?${query}`, file);

export const exported = async (shop) => ok(shop.admin.get('/admin/export'));

/** A variant as it is stored, with its product and category. */
export const storedSku = (shop, sku) =>
  shop.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .innerJoin('categories', 'categories.id', 'categoryId')
    .selectAll('products')
    .selectAll('variants')
    .select(['name as category', 'section'])
    .where('sku', '=', sku)
    .executeTakeFirst();
