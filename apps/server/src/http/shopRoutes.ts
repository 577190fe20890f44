import { getHealth, getShopInfo } from '@kids-store/core';
import { sql } from 'kysely';
import type { Routes } from './serve';

export const shopRoutes: Routes = (serve, { db, settings }) => {
  serve(getHealth, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' } as const;
  });

  serve(getShopInfo, () => ({
    timeZone: settings.timeZone,
    signIn: settings.mode === 'demo' ? ('standIn' as const) : ('google' as const),
  }));
};
