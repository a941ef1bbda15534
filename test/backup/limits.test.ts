import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { ROWS_CONTENT_TYPE } from '@stockbook/protocol/format';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import { packRows } from '@stockbook/protocol/sync/packed-rows';
import { sendBatch } from '@stockbook/protocol/sync/routes';
import { beforeAll, expect, test } from 'vitest';
import { rowsOnServer } from '../support/backed-up-farm';
import { backedUpFarm, serverForFile } from './support';

const server = serverForFile();
let farm;
beforeAll(async () => {
  farm = await backedUpFarm(server);
});

const bodyOf = (rows) => ({ deviceId: randomUUID(), cursors: [], rows });
const send = (rows, { client, farmId } = farm) =>
  client.call(sendBatch, { params: { farmId }, body: bodyOf(rows) });
const record = (fields = {}) => ({ ...farm.purchase, id: randomUUID(), ...fields });
const nested = (levels) => (levels === 0 ? 1 : [nested(levels - 1)]);

test.each([
  ['long text', { notes: 'x'.repeat(4001) }, 'Notes: Keep this to 4000 characters.'],
  ['a day that never was', { date: '2026-02-30' }, 'Date: Enter a real date, from 1970 on.'],
  ['a null', { reference: null }, /^Reference: /],
  ['a place that is no id', { toLocationId: 'North' }, 'To location: Choose one from the list.'],
  ['an unknown basis', { weightBasis: 'wet' }, 'Weight basis: This must be "carcass" or "live"'],
  [
    'a fee with no label',
    { fees: [{ label: ' ', basis: 'amount', valueE4: 1 }] },
    'Fees 1 label: Say what the fee is for.',
  ],
  ['a NUL in an unknown field', { tag: { 'a\0': 1 } }, 'a character that cannot be saved'],
  ['half a character', { tag: '\ud83d' }, 'a character that cannot be saved'],
  ['deep nesting', { tag: nested(SYNC_LIMITS.rowNesting) }, 'more than 8 levels'],
  ['a huge unknown field', { tag: 'x'.repeat(SYNC_LIMITS.rowSize) }, 'limit of 400 kB'],
  ['a transfer to nowhere new', { kind: 'transfer', locationId: undefined }, 'two different'],
])('%s is refused by itself', async (_, fields, message) => {
  const [bad, good] = [record(fields), record()];
  const { refused } = await send({ transactions: [bad, good] });
  expect(refused).toEqual([
    { table: 'transactions', id: bad.id, message: expect.stringMatching(message) },
  ]);
  const ids = (await rowsOnServer(server, farm.farmId)).transactions.map(({ id }) => id);
  expect([ids.includes(bad.id), ids.includes(good.id)]).toEqual([false, true]);
});

test('what is no row, or is of no known table, is refused', async () => {
  const { refused } = await send({ transactions: [null, 7, []], users: [record()] });
  expect(refused.map(({ table }) => table)).toEqual([...Array(3).fill('transactions'), 'users']);
});

test('a batch over the limits is refused whole, however well it compresses', async () => {
  await expect(send({ transactions: Array.from({ length: 501 }, () => record()) })).rejects.toThrow(
    'at most 500 rows',
  );
  const reply = await fetch(farm.client.url(sendBatch, { params: { farmId: farm.farmId } }), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${farm.account.accessToken}`,
      'content-type': ROWS_CONTENT_TYPE,
      'content-encoding': 'gzip',
    },
    body: gzipSync(JSON.stringify(bodyOf({})) + ' '.repeat(SYNC_LIMITS.batchBytes)),
  });
  expect([reply.status, (await reply.json()).message]).toEqual([
    413,
    'This is larger than the limit of 4 MB.',
  ]);
});

test('packed rows are held to the same limits, once unpacked', async () => {
  const tag = 'x'.repeat(100_000);
  const packed = (count, fields) => packRows(Array.from({ length: count }, () => record(fields)));
  await expect(send({ transactions: packed(501) })).rejects.toThrow('at most 500 rows');
  const half = packed(30, { tag });
  await expect(send({ transactions: half, alarms: half })).rejects.toThrow('unpack to more');
  await expect(send({ transactions: packed(1, { ['__proto__']: {} }) })).rejects.toMatchObject({
    code: 'invalid',
  });
});

test('another account’s row ids and references reach nothing of that account’s', async () => {
  const before = await rowsOnServer(server, farm.farmId);
  const other = await backedUpFarm(server);
  const later = { updatedAt: Date.now() + 1000, updatedBy: 'other' };
  const { refused } = await send(
    {
      farms: [{ ...before.farms[0], ...later, name: 'Taken' }],
      transactions: [{ ...farm.purchase, ...later, quantityMilli: 1000 }],
    },
    other,
  );
  expect(refused.map(({ table }) => table)).toEqual(['farms']);
  expect(await rowsOnServer(server, farm.farmId)).toEqual(before);
  expect((await rowsOnServer(server, other.farmId)).revisions).toEqual([]);
});
