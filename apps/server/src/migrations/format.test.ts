import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { FORMAT } from '@stockbook/domain/model/format';
import { readiness } from '@stockbook/protocol/health';
import { deleteBackup } from '@stockbook/protocol/sync/routes';
import { viewSetup } from '@stockbook/protocol/view';
import { sql } from 'kysely';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { everythingStored } from '../../../../test/access/everything-stored';
import { testFarm } from '../../../../test/support/test-farm';
import { createAccount, startTestServer } from '../../../../test/support/test-server';
import { migrate } from './migrate';

const server = await startTestServer({ log: pino({ level: 'silent' }) });
afterAll(server.close);
const { client } = await createAccount(server);
const { device, farmId, record } = await testFarm();
await record('2026-03-01', 'opening', 20);
await backUpFarm(device, client, farmId);

/** Like those of format 1, it does not say which format it knows. */
async function silentConnection() {
  const connection = new pg.Client(server.databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  return connection;
}

test('the migrations lead to the format that the code knows', async () => {
  const { rows } = await sql`SELECT number FROM format`.execute(server.db);
  expect(rows).toEqual([{ number: FORMAT }]);
});

test.each([
  'SELECT id FROM sessions WHERE id = gen_random_uuid()',
  'UPDATE transactions SET notes = NULL',
  'UPDATE farms SET last_change = last_change + 1',
  'UPDATE xero_sends SET tries = 1',
  'DELETE FROM users',
])('the database refuses a process of format 1: %s', async (statement) => {
  const old = await silentConnection();
  await expect(old.query(statement)).rejects.toThrow('this connection knows format 1');
});

test('once a later release has migrated the database, this one serves and erases nothing', async () => {
  const operator = await silentConnection();
  await operator.query('UPDATE format SET number = number + 1');
  const before = await everythingStored(server);
  await record('2026-03-02', 'death', 1);

  expect((await backUpFarm(device, client, farmId)).status).toBe('failed');
  for (const route of [viewSetup, deleteBackup]) {
    await expect(client.call(route, { params: { farmId } })).rejects.toThrow('being updated');
  }
  await expect(server.anonymous.call(readiness, {})).rejects.toMatchObject({ status: 503 });
  await expect(migrate(server.db)).rejects.toThrow('Update the server.');
  expect(await everythingStored(server)).toEqual(before);

  await operator.query('UPDATE format SET number = number - 1');
  expect((await backUpFarm(device, client, farmId)).status).toBe('ok');
});
