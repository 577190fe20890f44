import { sql } from 'kysely';
import fs from 'node:fs';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../src/db/embedded';

const folder = fs.mkdtempSync(join(tmpdir(), 'kids-store-test-'));
let database;
const run = async (query) => (await query.execute(database.db)).rows;

beforeAll(async () => {
  database = await openEmbedded(folder);
  await run(sql`create table notes as
    select id, repeat('x', 100) as text from generate_series(1, 5000) id`);
});

afterAll(async () => {
  await database.close();
  fs.rmSync(folder, { recursive: true });
});

test('every commit is synced to disk before it returns', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let id = 1; id <= 20; id++) {
    fsync.mockClear();
    await run(sql`update notes set text = 'y' where id = ${id}`);
    expect(fsync).toHaveReturned();
  }
  fsync.mockRestore();
});

test('upkeep stops a busy table from growing, and checkpoints', async () => {
  const measure = async () =>
    (
      await run(
        sql`select pg_relation_size('notes') as size, checkpoint_lsn from pg_control_checkpoint()`
      )
    )[0];
  const before = await measure();
  for (let round = 0; round < 10; round++) {
    await run(sql`update notes set id = id`);
    await database.maintain();
  }
  const after = await measure();
  expect(after.size).toBeLessThan(before.size * 3);
  expect(after.checkpointLsn).not.toBe(before.checkpointLsn);
});

test('a queue of queries leaves the event loop its turns', async () => {
  let turns = 0;
  let timer = setImmediate(function turn() {
    turns++;
    timer = setImmediate(turn);
  });
  await Promise.all(Array.from({ length: 50 }, () => run(sql`select 1`)));
  clearImmediate(timer);
  expect(turns).toBeGreaterThanOrEqual(49);
});

test('a repeated statement is prepared, and survives its own failure', async () => {
  const divide = (by) => run(sql`select 6 / ${by}::int as share`);
  for (const by of [1, 2, 3]) expect(await divide(by)).toEqual([{ share: 6 / by }]);
  await expect(divide(0)).rejects.toMatchObject({ code: '22012' });
  expect(await divide(6)).toEqual([{ share: 1 }]);
  expect(
    await run(sql`select from pg_prepared_statements where statement like 'select 6 /%'`)
  ).toHaveLength(1);
});
