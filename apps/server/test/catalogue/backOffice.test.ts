import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { startShop } from '../support/testShop';
import { listOf } from './support';

let shop, admin;
beforeAll(async () => {
  shop = await startShop({ env: { DEFAULT_BONUS_RATE: '0.02' } });
  admin = shop.admin;
});
afterAll(() => shop.close());

async function refusedFields(call) {
  const { status, body } = await call;
  expect(status).toBe(400);
  return Object.keys(body.fields);
}

describe('categories', () => {
  const under = (parent) => admin.post('/admin/categories', { name: 'Sub', parentId: parent.id });
  const edit = (category, fields) => admin.patch(`/admin/categories/${category.id}`, fields);

  test("go three levels deep, in their parent's section", async () => {
    const top = await shop.category({ section: 'pets' });
    const leaf = await ok(under(await ok(under(top))));
    expect(leaf.section).toBe('pets');
    expect(await refusedFields(under(leaf))).toEqual(['parentId']);
    expect(await refusedFields(under({ id: randomUUID() }))).toEqual(['parentId']);
    expect(await refusedFields(edit(leaf, { section: 'children' }))).toEqual(['section']);
    expect(await refusedFields(admin.post('/admin/categories', { name: 'A' }))).toEqual([
      'section',
    ]);
  });

  test('move with their subtree and its products, but never into it or too deep', async () => {
    const [pets, toys] = [await shop.category({ section: 'pets' }), await shop.category()];
    const [cats, balls] = [await ok(under(pets)), await ok(under(toys))];
    const { id } = await shop.product({ categoryId: balls.id });
    for (const parent of [toys, balls, cats]) {
      expect(await refusedFields(edit(toys, { parentId: parent.id }))).toEqual(['parentId']);
    }
    await ok(edit(toys, { parentId: pets.id }));
    expect((await ok(shop.guest.get(`/products/${id}`))).section).toBe('pets');
    expect((await listOf(shop, { section: 'pets', category: pets.id })).items).toMatchObject([
      { id },
    ]);
  });

  test('two moves at once cannot make a cycle', async () => {
    const [a, b] = [await shop.category(), await shop.category()];
    const replies = await Promise.all([edit(a, { parentId: b.id }), edit(b, { parentId: a.id })]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  test('are listed by position, each before its subtree, and an edit keeps the rest', async () => {
    const [a, b] = [await shop.category({ imageKey: 'k' }), await shop.category()];
    const child = await ok(under(a));
    expect(await ok(edit(a, { name: 'New' }))).toEqual({ ...a, name: 'New' });
    await ok(edit(b, { position: -1 }));
    const { items } = await ok(shop.guest.get('/categories'));
    const ids = [b.id, a.id, child.id];
    expect(items.map((item) => item.id).filter((id) => ids.includes(id))).toEqual(ids);
  });
});

describe('products', () => {
  let categoryId;
  beforeAll(async () => void (categoryId = (await shop.category()).id));
  const create = (fields) =>
    admin.post('/admin/products', { categoryId, title: 'Ball', ...fields });

  test('need only a category, a title, SKUs and prices', async () => {
    const variants = [
      { sku: 'Z', size: '104', price: 10.5 },
      { sku: 'A', size: '98', price: 20, bonusRate: 0, oldPrice: null },
    ];
    expect(await ok(create({ variants, description: null, brand: '' }))).toMatchObject({
      section: 'children',
      brand: null,
      gender: 'none',
      createdAt: shop.clock.now().toISOString(),
      variants: [
        { ...variants[0], bonusRate: 0.02, active: true },
        { ...variants[1], active: true },
      ],
    });
  });

  test('bad input names its field and stores nothing', async () => {
    const { sku, id } = await shop.variant();
    const fresh = { sku: 'FRESH', price: 1 };
    for (const [field, fields] of [
      ['variants.1.sku', { variants: [fresh, { sku, price: 1 }] }],
      ['variants.1.sku', { variants: [fresh, fresh] }],
      ['variants.0.price', { variants: [{ ...fresh, price: 0 }] }],
      ['variants.0.bonusRate', { variants: [{ ...fresh, bonusRate: 0.11 }] }],
      ['categoryId', { categoryId: randomUUID() }],
      ['ageMaxMonths', { ageMinMonths: 12, ageMaxMonths: 6 }],
    ]) {
      expect(await refusedFields(create({ variants: [fresh], ...fields }))).toEqual([field]);
    }
    expect((await ok(admin.get('/admin/variants?sku=FRESH'))).items).toEqual([]);
    const other = await shop.variant();
    const taken = admin.patch(`/admin/variants/${id}`, { sku: other.sku });
    expect(await refusedFields(taken)).toEqual(['sku']);
  });

  test('an edit changes only the fields it names, and null clears one', async () => {
    const fields = { gender: 'girl', ageMinMonths: 3, popularity: 7 };
    const product = await shop.product({ ...fields, variants: [{ oldPrice: 1500, size: 'S' }] });
    const [variant] = product.variants;
    const path = `/admin/products/${product.id}`;
    expect(await ok(admin.patch(path, {}))).toEqual(product);
    expect(await ok(admin.patch(path, { brand: null }))).toEqual({ ...product, brand: null });
    const edit = { price: 900, oldPrice: null };
    await ok(admin.patch(`/admin/variants/${variant.id}`, edit));
    expect(await ok(admin.get(`/admin/variants/${variant.id}`))).toEqual({ ...variant, ...edit });
  });

  test('a product that was read is sent back with edits to it and its variants', async () => {
    const { id } = await shop.product({ variants: [{ size: 'S' }, { size: 'M' }] });
    const path = `/admin/products/${id}`;
    const product = await ok(admin.get(path));
    const [small, medium] = product.variants;
    const edited = { ...product, title: 'Coat', variants: [{ ...small, price: 5 }, medium] };
    expect(await ok(admin.patch(path, edited))).toEqual(edited);

    const [foreign] = (await shop.product()).variants;
    const refused = (second) =>
      refusedFields(admin.patch(path, { title: 'Lost', variants: [small, second] }));
    expect(await refused(foreign)).toEqual(['variants.1.id']);
    expect(await refused({ id: medium.id, sku: foreign.sku })).toEqual(['variants.1.sku']);
    expect(await ok(admin.get(path))).toEqual(edited);
  });

  test('a variant is added, and found by its SKU', async () => {
    const { id } = await shop.product({ variants: [{ active: false }] });
    const add = () => admin.post(`/admin/products/${id}/variants`, { sku: 'MORE', price: 5 });
    const added = await ok(add());
    expect(await refusedFields(add())).toEqual(['sku']);
    expect((await ok(admin.get('/admin/variants?sku=MORE'))).items).toEqual([added]);
    const found = await ok(admin.get('/admin/products?sku=MORE'));
    expect(found).toMatchObject({ total: 1, items: [{ id, variants: [{}, {}] }] });
    expect((await listOf(shop, { q: 'more' })).items).toMatchObject([{ id, price: 5 }]);
  });
});

test.each(['categories', 'products', 'variants'])(
  '%s: 404 if unknown, 401 to a guest',
  async (kind) => {
    const path = `/admin/${kind}/${randomUUID()}`;
    const replies = [admin.get(path), admin.patch(path, {}), shop.guest.patch(path, {})];
    expect((await Promise.all(replies)).map((reply) => reply.status)).toEqual([404, 404, 401]);
  }
);
