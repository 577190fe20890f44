import { randomUUID } from 'node:crypto';
import { postEntry } from '../../src/bonus/ledger';
import { openCatalogue } from '../../src/catalogue/catalogue';
import { buildApp } from '../../src/http/app';
import { runJobs } from '../../src/jobs';
import { readSettings } from '../../src/settings';
import { freshDatabase } from './databases';
import { fixturesOf } from './fixtures';

export const ADMIN_TOKEN = 'admin-token-of-the-test-shop';

/** Stands still at `start`; with no `start` it follows the real time. Both can be moved. */
function testClock(start) {
  const base = start ? () => new Date(start).getTime() : Date.now;
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    set: (moment) => void (offset = new Date(moment).getTime() - base()),
    advance: (ms) => void (offset += ms),
  };
}

/** Turns a reply that breaks the contract into a 500. */
async function checkReply(request, reply, payload) {
  const schema = request.routeOptions.schema?.response?.[reply.statusCode];
  if (payload && reply.getHeader('content-type')?.includes('json')) {
    schema?.parse?.(JSON.parse(payload.toString()));
  }
  return payload;
}

/** The real server on a free loopback port, over an empty database. */
export async function startShop({
  mode = 'demo',
  env = {},
  now = '2027-03-01T09:00:00Z',
  database = undefined,
  ...appOptions
} = {}) {
  const own = database ? undefined : await freshDatabase();
  const { db } = database ?? own;
  const clock = testClock(now);
  const settings = readSettings(mode, { ADMIN_TOKEN, ...env });
  const shop = { db, clock, settings, catalogue: await openCatalogue(db, clock) };
  const app = await buildApp(shop, { logger: { level: 'error' }, ...appOptions });
  app.addHook('onSend', checkReply);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...shop,
    ...fixturesOf(url, ADMIN_TOKEN, clock.now),
    url,
    runJobs: () => runJobs(shop),
    givePoints: (userId, points) =>
      db.transaction().execute((tx) =>
        postEntry(tx, {
          userId,
          kind: 'earn',
          points,
          source: 'store',
          cause: `gift:${randomUUID()}`,
          at: clock.now(),
        })
      ),
    async close() {
      await app.close();
      await shop.catalogue.close();
      await own?.close();
    },
  };
}
