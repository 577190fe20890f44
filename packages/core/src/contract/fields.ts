import * as z from 'zod';
import { toKopecks, toRoubles } from '../rules/money';
import { normalisePhone } from '../rules/phone';

export const PAGE_SIZE = 40;
export const MAX_PRICE = 9_999_999.99;

export const id = z.guid('Must be a UUID').toLowerCase();
export const idParams = z.object({ id });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text of `min` to `max` characters. */
export const text = (max: number, min = 1) =>
  z
    .string()
    .trim()
    .min(min, 'Must not be empty')
    .max(max, `Must be at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Holds a character that is not text');

/** Roubles, with at most two decimals. */
export const money = z
  .number()
  .min(0)
  .max(1e12)
  .refine((value) => toRoubles(toKopecks(value)) === value, 'Must have at most two decimals');

export const price = money.min(0.01, 'Must be above 0').max(MAX_PRICE);
export const points = z.int().min(0).max(1_000_000_000);
export const instant = z.iso.datetime();
export const day = z.iso.date();

export const phone = text(40).transform((typed, context) => {
  const number = normalisePhone(typed);
  if (!number) context.addIssue('Must be a Russian mobile number');
  return number ?? z.NEVER;
});

/** A number in a query string. */
export const queryNumber = <T extends z.ZodType<number>>(schema: T) =>
  z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && /^\d+(\.\d+)?$/.test(value) ? Number(value) : value,
    schema
  );

/** `true` or `false` in a query string. */
export const queryFlag = z.preprocess(
  (value: boolean | string) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean()
);

/** A query parameter that may be repeated. */
export const queryList = <T extends z.ZodType>(item: T) =>
  z.preprocess(
    (value: z.input<T> | z.input<T>[]) => (Array.isArray(value) ? value : [value]),
    z.array(item).max(200)
  );

export const pageQuery = z.object({ page: queryNumber(z.int().min(1).max(1_000_000)).default(1) });

export const listOf = <T extends z.ZodType>(item: T) => z.object({ items: z.array(item) });

export const pageOf = <T extends z.ZodType>(item: T) =>
  listOf(item).extend({ total: z.int(), page: z.int() });

/** Refusals add their own fields, such as `shortLineIds`. */
export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('On bad input: a message for each field, by path, such as `lines.0.qty`'),
});
export type ErrorBody = z.infer<typeof errorBody>;
