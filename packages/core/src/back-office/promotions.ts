import * as z from 'zod';
import { id, idParams, money, pageOf, pageQuery, text } from '../contract/fields';
import { promotion } from '../contract/promotions';
import { defineRoute } from '../contract/route';

const MAX_ITEMS = 250_000;
const PERCENT_RULE = 'Must be a whole number from 1 to 99';
const state = z.enum(['upcoming', 'running', 'ended']);

const moment = text(40).describe(
  "Such as `2027-03-08` (that whole day) or `2027-03-08T10:00`, in the shop's time zone unless it has an offset"
);

const itemChoice = z.object({
  variantIds: z.array(id).max(MAX_ITEMS).nullish(),
  skus: z.array(text(200)).max(MAX_ITEMS).nullish(),
  categoryIds: z.array(id).max(1000).nullish().describe('With their subtrees'),
  brands: z.array(text(200)).max(1000).nullish().describe('Within `categoryIds`, if given'),
});
export type ItemChoice = z.infer<typeof itemChoice>;

const draft = itemChoice.extend({
  title: text(200),
  terms: text(5000, 0).nullish(),
  bannerKey: text(200, 0).nullish().describe('From `POST /admin/media`'),
  discountPercent: z.int(PERCENT_RULE).min(1, PERCENT_RULE).max(99, PERCENT_RULE).nullish(),
  startsAt: moment.nullish(),
  endsAt: moment,
});
export type PromotionDraft = z.infer<typeof draft>;

const previewed = draft
  .omit({ title: true })
  .extend({ id: id.nullish().describe('The saved promotion that this would replace') });
export type PreviewedPromotion = z.infer<typeof previewed>;

const withState = promotion.extend({ state });
const withItems = withState.extend({ variantIds: z.array(id) });
const office = { access: 'admin', tag: 'Back office' } as const;
const one = { ...office, params: idParams, reply: withItems } as const;

export const createPromotion = defineRoute({
  ...office,
  method: 'POST',
  path: '/admin/promotions',
  summary: 'Create a promotion. With no `startsAt` it starts now',
  body: draft,
  reply: withItems,
});

export const editPromotion = defineRoute({
  ...one,
  method: 'PATCH',
  path: '/admin/promotions/:id',
  summary: 'Change the fields sent. Any choice of items replaces all the items',
  body: draft.partial(),
});

export const inspectPromotion = defineRoute({
  ...one,
  method: 'GET',
  path: '/admin/promotions/:id',
  summary: 'A promotion with its variants',
});

export const endPromotion = defineRoute({
  ...one,
  method: 'POST',
  path: '/admin/promotions/:id/end',
  summary: 'End a promotion now. Repeating it changes nothing',
});

export const searchPromotions = defineRoute({
  ...office,
  method: 'GET',
  path: '/admin/promotions',
  summary: 'Promotions, the latest start first',
  query: pageQuery.extend({ state: state.optional() }),
  reply: pageOf(withState.extend({ variantCount: z.int() })),
});

export const previewPromotion = defineRoute({
  ...office,
  method: 'POST',
  path: '/admin/promotions/preview',
  summary: 'What a promotion would do to prices when it starts. Saves nothing',
  query: pageQuery,
  body: previewed,
  reply: pageOf(
    z.object({
      variantId: id,
      sku: z.string(),
      title: z.string(),
      priceBefore: money,
      priceAfter: money,
      beatenBy: promotion.pick({ id: true, title: true, discountPercent: true }).nullable(),
    })
  ).extend({ beatenCount: z.int().describe('Variants with another discount at least as deep') }),
});
