import { toBasisPoints } from '@kids-store/core';
import { IANAZone } from 'luxon';
import * as z from 'zod';

const days = (usual: number) => z.coerce.number().int().min(0).max(60).default(usual);

const environment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  ADMIN_TOKEN: z.string().optional(),
  GOOGLE_CLIENT_IDS: z.string().default(''),
  SHOP_TIME_ZONE: z
    .string()
    .refine((zone) => IANAZone.isValidZone(zone), 'Must be a time zone such as Europe/Moscow')
    .default('Europe/Moscow'),
  DEFAULT_BONUS_RATE: z.coerce.number().min(0).max(0.1).default(0.03),
  LEAD_DAYS_COURIER: days(2),
  LEAD_DAYS_STORE: days(1),
  LEAD_DAYS_PICKUP_POINT: days(3),
});

export type Mode = 'demo' | 'serve';
export type Settings = ReturnType<typeof readSettings>;

export function readSettings(mode: Mode, env: NodeJS.ProcessEnv) {
  const values = environment.parse(env);
  return {
    mode,
    databaseUrl: values.DATABASE_URL,
    adminToken: values.ADMIN_TOKEN,
    googleClientIds: values.GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean),
    timeZone: values.SHOP_TIME_ZONE,
    defaultBonusRate: toBasisPoints(values.DEFAULT_BONUS_RATE),
    leadDays: {
      courier: values.LEAD_DAYS_COURIER,
      store: values.LEAD_DAYS_STORE,
      pickupPoint: values.LEAD_DAYS_PICKUP_POINT,
    },
  };
}
