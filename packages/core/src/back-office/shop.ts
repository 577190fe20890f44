import * as z from 'zod';
import { listOf } from '../contract/fields';
import { defineRoute } from '../contract/route';

const upkeep = { method: 'GET', access: 'admin', tag: 'Upkeep' } as const;

export const checkBooks = defineRoute({
  ...upkeep,
  path: '/admin/check',
  summary: 'Balances, reservations and totals that differ from the records behind them',
  reply: listOf(
    z.object({ kind: z.string(), subject: z.string(), expected: z.number(), actual: z.number() })
  ),
});

export const getBackup = defineRoute({
  ...upkeep,
  path: '/admin/backup',
  summary: 'The whole database at one instant, as a file for `kids-store restore`',
  reply: z.string().meta({ format: 'binary', contentMediaType: 'application/gzip' }),
});
