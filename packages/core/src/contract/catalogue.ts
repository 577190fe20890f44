import * as z from 'zod';
import { AGE_BANDS } from '../rules/ages';
import {
  id,
  idParams,
  instant,
  listOf,
  money,
  pageOf,
  pageQuery,
  queryFlag,
  queryList,
  queryNumber,
  text,
} from './fields';
import { appliedPromotion } from './promotions';
import { defineRoute } from './route';

export const SECTIONS = ['children', 'pets'] as const;
export const GENDERS = ['boy', 'girl', 'unisex', 'none'] as const;
export const SORTS = ['popularity', 'priceAsc', 'priceDesc', 'newest'] as const;
export const MEDIA_WIDTHS = [96, 192, 384, 768, 1152] as const;

export type Section = (typeof SECTIONS)[number];
export type Gender = (typeof GENDERS)[number];
export type Sort = (typeof SORTS)[number];

export const category = z.object({
  id,
  parentId: id.nullable(),
  section: z.enum(SECTIONS),
  name: z.string(),
  imageKey: z.string().nullable(),
  productCount: z.int().describe('Listed products in its whole subtree'),
});
export type Category = z.infer<typeof category>;

export const productCard = z.object({
  id,
  title: z.string(),
  brand: z.string().nullable(),
  imageKey: z.string().nullable(),
  price: money.describe('The lowest effective price among the variants that match'),
  oldPrice: money.nullable().describe('The crossed-out price'),
  inStock: z.boolean(),
  priceFrom: z.boolean().describe('The matching variants differ in price'),
  variantId: id.nullable().describe('Set when the product has exactly one active variant'),
});
export type ProductCard = z.infer<typeof productCard>;

export const productVariant = z.object({
  id,
  sku: z.string(),
  size: z.string().nullable(),
  price: money,
  oldPrice: money.nullable(),
  bonusRate: z.number(),
  bonusPoints: z.int().describe('Earned by one unit'),
  maxQty: z.int().describe('The most that any one source can supply, 99 at most; 0 when sold out'),
  promotion: appliedPromotion.nullable(),
});
export type ProductVariant = z.infer<typeof productVariant>;

export const product = z.object({
  id,
  section: z.enum(SECTIONS),
  categoryId: id,
  brand: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  gender: z.enum(GENDERS),
  ageMinMonths: z.int().nullable(),
  ageMaxMonths: z.int().nullable(),
  imageKeys: z.array(z.string()),
  popularity: z.int(),
  createdAt: instant,
  variants: z.array(productVariant).describe('The active ones, in natural size order'),
});
export type Product = z.infer<typeof product>;

export const productQuery = pageQuery.extend({
  sort: z.enum(SORTS).optional(),
  q: text(200, 0).optional(),
  section: queryList(z.enum(SECTIONS)).optional(),
  category: queryList(id).optional(),
  brand: queryList(text(100)).optional(),
  gender: queryList(z.enum(GENDERS)).optional(),
  age: queryList(z.enum(AGE_BANDS)).optional(),
  size: queryList(text(100)).optional(),
  priceMin: queryNumber(money).optional(),
  priceMax: queryNumber(money).optional(),
  promotion: queryList(id).optional(),
  onSale: queryFlag.optional(),
  inStock: queryFlag.optional(),
  store: queryList(id).optional(),
});
export type ProductQuery = z.infer<typeof productQuery>;

const counts = z.array(z.object({ value: z.string(), count: z.int() }));

export const facets = z.object({
  category: counts,
  brand: counts,
  gender: counts,
  age: counts,
  size: counts.describe('In natural order'),
  price: z.object({ min: money.nullable(), max: money.nullable() }),
});

export const productPage = pageOf(productCard).extend({ facets });
export type ProductPage = z.infer<typeof productPage>;

export const suggestion = z.object({
  text: z.string(),
  kind: z.enum(['phrase', 'category', 'brand']),
  categoryId: id.optional(),
});
export type Suggestion = z.infer<typeof suggestion>;

const open = { method: 'GET', access: 'public', tag: 'Catalogue' } as const;

export const listCategories = defineRoute({
  ...open,
  path: '/categories',
  summary: 'The whole category tree, flat, in display order',
  reply: listOf(category),
});

export const listProducts = defineRoute({
  ...open,
  path: '/products',
  summary: 'A page of products with the counts of every filter',
  priced: true,
  query: productQuery,
  reply: productPage,
});

export const getProduct = defineRoute({
  ...open,
  path: '/products/:id',
  summary: 'One product with its variants',
  priced: true,
  params: idParams,
  reply: product,
});

export const suggestSearches = defineRoute({
  ...open,
  path: '/search/suggest',
  summary: 'Phrases, categories and brands for what has been typed so far',
  query: z.object({ q: text(200, 0) }),
  reply: listOf(suggestion),
});

export const getImage = defineRoute({
  ...open,
  path: '/media/:key',
  summary: 'A picture as WebP, no wider than `w`',
  params: z.object({ key: text(200) }),
  query: z.object({ w: queryNumber(z.literal(MEDIA_WIDTHS)).optional() }),
  reply: z.string().meta({ format: 'binary', contentMediaType: 'image/webp' }),
});
