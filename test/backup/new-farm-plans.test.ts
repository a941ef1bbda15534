import { randomUUID } from 'node:crypto';
import { holdsAny, readRowsById } from '@stockbook/server/farms/read-rows';
import { ledgerSource } from '@stockbook/server/view/ledger-source';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backedUpFarm, serverForFile, writeRecords } from './support';

const server = serverForFile();

const ROWS_READ = sql`
  SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables
  WHERE relname = 'transactions'`;

const rowsReadBy = (read) =>
  server.db.transaction().execute(async (db) => {
    const soFar = async () => (await ROWS_READ.execute(db)).rows[0].count;
    const before = await soFar();
    await read(db);
    return (await soFar()) - before;
  });

test('a farm that PostgreSQL has no statistics on is not read whole to find a few rows', async () => {
  const older = await backedUpFarm(server);
  await writeRecords(older, 50);
  await older.backUp();
  await sql`
    ALTER TABLE transactions SET (autovacuum_enabled = false);
    ANALYZE transactions`.execute(server.db);
  const farm = await backedUpFarm(server);
  const [{ id }] = await writeRecords(farm, 800);
  await farm.backUp();

  const { farmId } = farm;
  const march = { from: '2026-03-01', to: '2026-03-31' };
  expect({
    byId: await rowsReadBy((db) => readRowsById(db, farmId, 'transactions', [id])),
    isNew: await rowsReadBy((db) => holdsAny(db, farmId, 'transactions', [randomUUID()])),
    byDate: await rowsReadBy((db) => ledgerSource(db, farmId).records(march)),
  }).toEqual({ byId: 1, isNew: 0, byDate: 1 });
});
