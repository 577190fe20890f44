import { getHealth, getShopInfo } from '@kids-store/core';
import { checkBooks, getBackup } from '@kids-store/core/back-office/shop';
import { sql } from 'kysely';
import { spooledBackup } from '../db/backup/dump';
import { reconcile } from '../orders/reconcile';
import type { Routes } from './serve';

export const shopRoutes: Routes = (serve, { db, settings }) => {
  serve(getHealth, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' } as const;
  });

  serve(getShopInfo, () => ({
    timeZone: settings.timeZone,
    signIn: settings.mode === 'demo' ? ('standIn' as const) : ('google' as const),
    googleWebClientId: settings.googleWebClientId,
  }));

  serve(checkBooks, async () => ({ items: await reconcile(db) }));

  serve(getBackup, async ({ reply }) => {
    const file = await spooledBackup(db);
    reply.type('application/gzip');
    return file;
  });
};
