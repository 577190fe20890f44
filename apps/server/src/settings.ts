import { toBasisPoints } from '@kids-store/core';
import { IANAZone } from 'luxon';
import { isIP } from 'node:net';
import * as z from 'zod';
import { CommandError } from './errors';
import { hashToken } from './tokens';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

function whole(min: number, max: number, usual: number) {
  const rule = `Must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule).default(usual);
}

const days = (usual: number) => whole(0, 60, usual);

/** Values set apart by commas or spaces. */
const list = (accepts: (value: string) => boolean, rule: string) =>
  z
    .string()
    .default('')
    .transform((values) => values.split(/[\s,]+/).filter(Boolean))
    .refine((values) => values.every(accepts), rule);

const isNetwork = (value: string) =>
  NAMED_NETWORKS.includes(value) ||
  isIP(value) > 0 ||
  (z.union([z.cidrv4(), z.cidrv6()]).safeParse(value).success && !value.endsWith('/0'));

const isClientId = (value: string) => /^[\w.-]+$/.test(value);

const isOrigin = (value: string) => URL.canParse(value) && new URL(value).origin === value;

const RATE_RULE = 'Must be a number from 0 to 0.1, such as 0.03';

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must look like postgres://user:password@host:5432/database')
    .optional(),
  DATABASE_POOL_SIZE: whole(2, 200, 10),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'Must be Latin letters, digits and signs, with no spaces')
    .optional(),
  GOOGLE_CLIENT_IDS: list(isClientId, 'Must be OAuth client ids, set apart by commas'),
  GOOGLE_WEB_CLIENT_ID: z.string().refine(isClientId, 'Must be an OAuth client id').optional(),
  GOOGLE_KEYS_URL: z
    .url({ protocol: /^https?$/, error: 'Must be an https address' })
    .default(GOOGLE_KEYS_URL),
  TRUSTED_PROXIES: list(isNetwork, 'Must be addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8'),
  CORS_ORIGINS: list(isOrigin, 'Must be origins with no path, such as https://shop.example'),
  RATE_LIMIT: whole(1, 100_000_000, 60_000),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'Must be info, warn, error or silent')
    .optional(),
  SHOP_TIME_ZONE: z
    .string()
    .refine((zone) => IANAZone.isValidZone(zone), 'Must be a time zone such as Europe/Moscow')
    .default('Europe/Moscow'),
  DEFAULT_BONUS_RATE: z.coerce
    .number(RATE_RULE)
    .min(0, RATE_RULE)
    .max(0.1, RATE_RULE)
    .default(0.03),
  LEAD_DAYS_COURIER: days(2),
  LEAD_DAYS_STORE: days(1),
  LEAD_DAYS_PICKUP_POINT: days(3),
});

export type Mode = 'demo' | 'serve';
export type Settings = ReturnType<typeof readSettings>;

/** An empty variable counts as unset. Messages never repeat a value, which may be a secret. */
export function readEnvironment(env: NodeJS.ProcessEnv) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new CommandError([...new Set(problems)].join('\n'));
}

export function readSettings(mode: Mode, env: NodeJS.ProcessEnv) {
  const values = readEnvironment(env);
  return {
    mode,
    adminTokenHash: values.ADMIN_TOKEN && hashToken(values.ADMIN_TOKEN),
    googleClientIds: values.GOOGLE_CLIENT_IDS.concat(values.GOOGLE_WEB_CLIENT_ID ?? []),
    googleWebClientId: values.GOOGLE_WEB_CLIENT_ID,
    googleKeysUrl: values.GOOGLE_KEYS_URL,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
    requestsPerMinute: values.RATE_LIMIT,
    logLevel: values.LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info'),
    timeZone: values.SHOP_TIME_ZONE,
    defaultBonusRate: toBasisPoints(values.DEFAULT_BONUS_RATE),
    leadDays: {
      courier: values.LEAD_DAYS_COURIER,
      store: values.LEAD_DAYS_STORE,
      pickupPoint: values.LEAD_DAYS_PICKUP_POINT,
    },
  };
}
