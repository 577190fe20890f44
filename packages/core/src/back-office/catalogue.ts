import * as z from 'zod';
import { category, GENDERS, product, SECTIONS } from '../contract/catalogue';
import { id, idParams, listOf, money, pageOf, pageQuery, price, text } from '../contract/fields';
import { defineRoute } from '../contract/route';
import { toBasisPoints, toRate } from '../rules/money';

export const MAX_CATEGORY_LEVELS = 3;
export const MAX_IMAGE_MB = 20;
export const MAX_IMAGE_MEGAPIXELS = 50;
const MAX_VARIANTS_SENT = 500;

/** Text that may be left out. Empty counts as none. */
const optionalText = (max: number) =>
  text(max, 0)
    .transform((value) => value || null)
    .nullish();

const months = z.int().min(0).max(1500).nullish();

const categoryFields = z.object({
  parentId: id.nullish(),
  section: z.enum(SECTIONS).nullish().describe("Needed at the top level; a child has its parent's"),
  name: text(200),
  imageKey: optionalText(200),
  position: z.int32().nullish().describe('Siblings are shown in this order; a new one goes last'),
});
export type CategoryFields = z.infer<typeof categoryFields>;

const variantFields = z.object({
  sku: text(100),
  size: optionalText(100),
  price,
  oldPrice: price.nullish(),
  bonusRate: z
    .number()
    .min(0)
    .max(0.1)
    .refine((rate) => toRate(toBasisPoints(rate)) === rate, 'Must have at most four decimals')
    .nullish()
    .describe("The shop's default rate if left out"),
  active: z.boolean().nullish(),
});
export type VariantFields = z.infer<typeof variantFields>;

const variantEdit = variantFields.partial().extend({ id });
export type VariantEdit = z.infer<typeof variantEdit>;

const productFields = z.object({
  categoryId: id,
  title: text(500),
  brand: optionalText(100),
  description: text(20_000, 0).nullish(),
  gender: z.enum(GENDERS).nullish(),
  ageMinMonths: months,
  ageMaxMonths: months,
  imageKeys: z.array(text(200)).max(50).nullish(),
  popularity: z.int32().nullish(),
  createdAt: z.iso
    .datetime({ offset: true })
    .refine((moment) => moment >= '1970', 'Must be in 1970 or later')
    .nullish()
    .describe('Now if left out'),
});
export type ProductFields = z.infer<typeof productFields>;

const storedCategory = category.omit({ productCount: true }).extend({ position: z.int() });

const storedVariant = z.object({
  id,
  productId: id,
  sku: z.string(),
  size: z.string().nullable(),
  price: money.describe('Before promotions'),
  oldPrice: money.nullable(),
  bonusRate: z.number(),
  active: z.boolean(),
});
export type StoredVariant = z.infer<typeof storedVariant>;

const storedProduct = product.extend({ variants: z.array(storedVariant) });
export type StoredProduct = z.infer<typeof storedProduct>;

const backOffice = { access: 'admin', tag: 'Back office' } as const;
const get = { ...backOffice, method: 'GET' } as const;
const post = { ...backOffice, method: 'POST' } as const;
const patch = { ...backOffice, method: 'PATCH', params: idParams } as const;

export const createCategory = defineRoute({
  ...post,
  path: '/admin/categories',
  summary: 'Add a category',
  body: categoryFields,
  reply: storedCategory,
});

export const editCategory = defineRoute({
  ...patch,
  path: '/admin/categories/:id',
  summary: 'Edit a category, or move it with its subtree',
  body: categoryFields.partial(),
  reply: storedCategory,
});

export const listStoredCategories = defineRoute({
  ...get,
  path: '/admin/categories',
  summary: 'Every category',
  reply: listOf(storedCategory),
});

export const getStoredCategory = defineRoute({
  ...get,
  path: '/admin/categories/:id',
  summary: 'One category',
  params: idParams,
  reply: storedCategory,
});

export const createProduct = defineRoute({
  ...post,
  path: '/admin/products',
  summary: 'Add a product with its variants, which come back in the order sent',
  body: productFields.extend({ variants: z.array(variantFields).max(MAX_VARIANTS_SENT) }),
  reply: storedProduct,
});

export const editProduct = defineRoute({
  ...patch,
  path: '/admin/products/:id',
  summary: 'Edit a product and any of its variants, all or nothing',
  body: productFields.partial().extend({
    variants: z
      .array(variantEdit)
      .max(MAX_VARIANTS_SENT)
      .nullish()
      .describe('Those left out stay as they are'),
  }),
  reply: storedProduct,
});

export const listStoredProducts = defineRoute({
  ...get,
  path: '/admin/products',
  summary: 'Products, unlisted ones too, newest first',
  query: pageQuery.extend({ sku: text(100).optional(), categoryId: id.optional() }),
  reply: pageOf(storedProduct),
});

export const getStoredProduct = defineRoute({
  ...get,
  path: '/admin/products/:id',
  summary: 'A product with all its variants, as stored',
  params: idParams,
  reply: storedProduct,
});

export const addVariant = defineRoute({
  ...post,
  path: '/admin/products/:id/variants',
  summary: 'Add a variant to a product',
  params: idParams,
  body: variantFields,
  reply: storedVariant,
});

export const editVariant = defineRoute({
  ...patch,
  path: '/admin/variants/:id',
  summary: 'Edit a variant, or withdraw it with `active: false`',
  body: variantFields.partial(),
  reply: storedVariant,
});

export const findVariants = defineRoute({
  ...get,
  path: '/admin/variants',
  summary: 'The variant with this SKU, if any',
  query: z.object({ sku: text(100) }),
  reply: listOf(storedVariant),
});

export const getStoredVariant = defineRoute({
  ...get,
  path: '/admin/variants/:id',
  summary: 'One variant, as stored',
  params: idParams,
  reply: storedVariant,
});

export const uploadImage = defineRoute({
  ...post,
  path: '/admin/media',
  summary: `Store a picture of up to ${MAX_IMAGE_MB} MB, sent as application/octet-stream`,
  reply: z.object({ key: z.string().describe('The same picture always gets the same key') }),
});
