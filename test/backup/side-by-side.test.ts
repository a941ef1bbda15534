import { randomUUID } from 'node:crypto';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { unpackRows } from '@stockbook/protocol/sync/packed-rows';
import { deleteBackup, fetchChanges, sendBatch } from '@stockbook/protocol/sync/routes';
import { viewStock } from '@stockbook/protocol/view';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { backedUpFarm, serverForFile } from './support';

const server = serverForFile();
const sender = { deviceId: randomUUID(), cursors: [] };

beforeAll(async () => {
  await sql`
    CREATE FUNCTION hold() RETURNS trigger LANGUAGE plpgsql
      AS $$BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NEW; END$$;
    CREATE TRIGGER hold BEFORE INSERT ON transactions
      FOR EACH ROW WHEN (NEW.notes = 'hold') EXECUTE FUNCTION hold()`.execute(server.db);
});

const WAITING = sql`
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

async function racingFarm() {
  const farm = await backedUpFarm(server);
  const params = { farmId: farm.farmId };
  const birth = (fields = {}) => ({
    ...{ id: randomUUID(), updatedAt: 1, updatedBy: 'one', kind: 'birth', date: '2026-09-01' },
    ...{ dayOrder: 1, stockTypeId: farm.ewes, quantityMilli: 1000, ...fields },
  });
  const send = (transactions) =>
    farm.client.call(sendBatch, { params, body: { ...sender, rows: { transactions } } });

  /** Starts each batch in turn, and lets none past its `hold` row until `meanwhile` is done. */
  async function race(batches, meanwhile = async () => {}) {
    const replies = [];
    await server.db.transaction().execute(async (gate) => {
      await sql`SELECT pg_advisory_xact_lock(1)`.execute(gate);
      for (const batch of batches) {
        replies.push(send(batch).catch((error) => error));
        await expect
          .poll(async () => (await WAITING.execute(server.db)).rows.length)
          .toBe(replies.length);
      }
      await meanwhile();
    });
    return Promise.all(replies);
  }
  const stored = () => rowsOnServer(server, farm.farmId);
  return { ...farm, params, birth, hold: () => birth({ notes: 'hold' }), send, race, stored };
}

test('a batch that is overtaken is still fetched, and each change holds only its own rows', async () => {
  const farm = await racingFarm();
  const [slow, quick, later] = [farm.hold(), farm.birth(), farm.birth()];
  const [{ cursor }] = await farm.race([[slow]], async () => {
    await farm.send([quick]);
    expect(await farm.backUp()).toMatchObject({ received: { records: 1 } });
  });
  await farm.send([later]);

  const body = { ...sender, after: cursor.changeNumber - 1 };
  const { rows } = await farm.client.call(fetchChanges, { params: farm.params, body });
  expect(new Set(unpackRows(rows.transactions))).toEqual(new Set([slow, later]));
  await farm.backUp();
  expect(await rowsOnDevice(farm.device, farm.farmId)).toEqual(await farm.stored());
});

test('no checkpoint is kept from while a batch that outdates it is arriving', async () => {
  const { client, params, birth, send, race } = await racingFarm();
  const head = async () =>
    (await client.call(viewStock, { params, query: { day: '2026-09-30' } })).head;
  await send([birth()]);
  // It is held once it has dropped the checkpoints, and before it is numbered.
  await sql`
    CREATE TRIGGER hold AFTER DELETE ON ledger_checkpoints EXECUTE FUNCTION hold()`.execute(
    server.db,
  );
  await race([[birth({ date: '2026-04-01' })]], async () => expect(await head()).toBe(21));
  await sql`DROP TRIGGER hold ON ledger_checkpoints`.execute(server.db);
  expect(await head()).toBe(22);
});

test('a phone fetches the changes on both sides of its own in one page, without its own', async () => {
  const farm = await racingFarm();
  const [before, after] = [farm.birth(), farm.birth()];
  await farm.send([before]);
  await farm.record('2026-09-02', 'death', 1);
  const pages = [];
  const call = async (route, input) => {
    const reply = await farm.client.call(route, input);
    if (route === sendBatch) await farm.send([after]);
    if (route === fetchChanges) pages.push(new Set(unpackRows(reply.rows.transactions)));
    return reply;
  };
  await backUpFarm(farm.device, { ...farm.client, call }, farm.farmId);
  expect(pages).toEqual([new Set([before, after])]);
  expect(await rowsOnDevice(farm.device, farm.farmId)).toEqual(await farm.stored());
});

test('the same new rows, sent at once in opposite orders, are stored once', async () => {
  const { birth, hold, race, stored } = await racingFarm();
  const [first, second] = [birth(), birth()];
  const replies = await race([
    [first, hold(), second],
    [second, hold(), first],
  ]);
  expect(replies).toMatchObject([{ refused: [] }, { refused: [] }]);
  expect(await stored()).toMatchObject({ transactions: { length: 5 }, revisions: [] });
});

test.each([
  ['other new rows', () => []],
  ['a stored row', (farm) => [farm.purchase]],
])('a version sent with %s is weighed against one that is still arriving', async (_, others) => {
  const farm = await racingFarm();
  const latest = farm.birth({ updatedAt: 2, quantityMilli: 2000 });
  const earlier = farm.birth({ id: latest.id, updatedBy: 'two' });
  await farm.race([
    [latest, farm.hold()],
    [earlier, ...others(farm)],
  ]);
  const { transactions, revisions } = await farm.stored();
  expect(transactions).toContainEqual(expect.objectContaining(latest));
  expect(revisions).toMatchObject([{ outcome: 'conflict', version: earlier }]);
});

test('a farm that is deleted while a batch is arriving keeps none of it', async () => {
  const { client, params, birth, hold, race, stored } = await racingFarm();
  const replies = await race([[birth(), hold()]], () => client.call(deleteBackup, { params }));
  expect(replies).toMatchObject([{ code: 'farmDeleted' }]);
  expect((await stored()).transactions).toEqual([]);
});

test("a new farm's row is not taken for a new row to add", async () => {
  const { client } = await racingFarm();
  const farm = { id: randomUUID(), updatedAt: 1, updatedBy: 'one', name: 'Far Hills' };
  const body = { ...sender, rows: { farms: [{ ...farm, currency: 'NZD', weightUnit: 'kg' }] } };
  const reply = client.call(sendBatch, { params: { farmId: farm.id }, body });
  await expect(reply).rejects.toMatchObject({ code: 'notFound' });
});
