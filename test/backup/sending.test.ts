import { gunzipSync } from 'node:zlib';
import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import {
  discardRefused,
  readRefused,
  retryRefused,
} from '@stockbook/device/attention/refused-rows';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { describeRun, readBackupHistory } from '@stockbook/device/backup/runs';
import { readFarm } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import { editRecord } from '@stockbook/device/records/save-record';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from 'vitest';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { backedUpFarm, serverForFile, writeRecords } from './support';

const server = serverForFile();
const isBatch = (url) => url.endsWith('/backup');

test('a run reports records apart from setup changes, and an idle one leaves that result', async () => {
  const { device, farmId, backUp } = await backedUpFarm(server);
  await backUp(device, { automatic: true });
  const { runs } = await readFarm(device, farmId, readBackupHistory);
  expect(runs.map((run) => [run.status, describeRun(run, device.format)])).toEqual([
    ['ok', 'Sent 1 record and 7 setup changes.'],
  ]);
  expect(device.workingSet.farms()[0].unsent).toBe(0);
  expect(await rowsOnServer(server, farmId)).toEqual(await rowsOnDevice(device, farmId));
});

test('a run that loses signal is partial, and the next sends only the rest', async () => {
  const farm = await backedUpFarm(server);
  await writeRecords(farm, 1700);
  const sizes = [];
  let fetchedBack = 0;
  let signal = 1;
  const client = farm.account.clientWith(async (url, init) => {
    if (isBatch(url) && signal-- <= 0) throw new TypeError('No signal');
    if (isBatch(url)) sizes.push(JSON.parse(gunzipSync(init.body)).rows.transactions.rows.length);
    const reply = await fetch(url, init);
    if (url.endsWith('/changes')) fetchedBack += (await reply.clone().text()).length;
    return reply;
  });
  expect(await backUpFarm(farm.device, client, farm.farmId)).toMatchObject({
    status: 'partial',
    sent: { records: sizes[0] },
    error: { code: 'offline' },
  });
  expect((await backUpFarm(farm.device, client, farm.farmId)).status).toBe('failed');

  signal = Infinity;
  const progress = [];
  const run = await backUpFarm(farm.device, client, farm.farmId, {
    onProgress: (each) => progress.push(each),
  });
  const total = 1700 - sizes[0];
  expect(run).toMatchObject({ status: 'ok', sent: { records: total } });
  expect(sizes.reduce((sum, size) => sum + size)).toBe(1700);
  expect(progress).toContainEqual({ step: 'sending', done: sizes[1], total });
  expect(fetchedBack).toBeLessThan(200);
  expect((await rowsOnServer(server, farm.farmId)).transactions).toHaveLength(1701);
});

test('repeating a batch changes nothing, and an edit made while it is away is not cleared', async () => {
  const { device, farmId, account, record } = await backedUpFarm(server);
  const sale = await record('2026-04-01', 'sale', 5);
  const requests = [];
  const client = account.clientWith(async (url, init) => {
    if (isBatch(url) && requests.push([url, { ...init, signal: undefined }]) === 1) {
      await editRecord(device, farmId, sale.id, { notes: 'Typed meanwhile' });
    }
    return fetch(url, init);
  });
  await backUpFarm(device, client, farmId);
  const stored = await rowsOnServer(server, farmId);
  expect(stored.transactions.find(({ id }) => id === sale.id).notes).toBe('Typed meanwhile');

  const changes = () => server.db.selectFrom('farm_changes').selectAll().execute();
  const before = await changes();
  for (const request of requests) expect((await fetch(...request)).status).toBe(200);
  expect(await changes()).toEqual(before);
  expect(await rowsOnServer(server, farmId)).toEqual(stored);
});

test('a refused row keeps its reason, blocks no other, and has three ways out', async () => {
  const farm = await backedUpFarm(server);
  const { device, farmId, client, purchase, backUp } = farm;
  const [corrected, dropped] = await writeRecords(farm, 2, { quantityMilli: 0 });
  await changeFarm(device, farmId, (change) =>
    change.edit('transactions', purchase.id, { totalCents: undefined }),
  );
  await farm.record('2026-04-01', 'sale', 5);
  expect(await backUp()).toMatchObject({ status: 'partial', refused: 3, sent: { records: 1 } });
  await retryRefused(device, farmId);
  const refusedNow = () => readFarm(device, farmId, (copy) => readRefused(copy, 10));
  expect(await refusedNow()).toEqual([]);
  await backUp();
  const refused = await refusedNow();
  expect(refused.map(({ row, reason }) => [row.id, reason])).toEqual([
    [corrected.id, 'Quantity: Enter a number above zero.'],
    [dropped.id, 'Quantity: Enter a number above zero.'],
    [purchase.id, 'Total: Enter the price.'],
  ]);

  await editRecord(device, farmId, corrected.id, { quantityMilli: 3000 });
  for (const each of refused.slice(1)) await discardRefused(device, client, farmId, each);
  expect(await backUp()).toMatchObject({ status: 'ok', refused: 0 });
  const { transactions } = await rowsOnDevice(device, farmId);
  expect(transactions.filter(({ deletedAt }) => !deletedAt)).toEqual(
    (await rowsOnServer(server, farmId)).transactions,
  );
  expect(transactions).toContainEqual(purchase);
});

test('paddocks with the largest boundaries go up in smaller batches', async () => {
  const { device, farmId, backUp } = await backedUpFarm(server);
  const ring = Array.from({ length: 5000 }, (_, at) => [-175 - at / 7919, -41 - at / 7907]);
  for (let paddock = 0; paddock < 24; paddock++) {
    await addNamed(device, farmId, 'locations', { name: `Block ${paddock}`, boundary: [[ring]] });
  }
  expect(await backUp()).toMatchObject({ status: 'ok', sent: { setupChanges: 24 } });
});

test('how an upload is going stays on the phone, and makes nothing to send', async () => {
  const { device, farmId, purchase, account, backUp } = await backedUpFarm(server);
  const parent = { parentType: 'transaction', parentId: purchase.id };
  const file = await attachMedia(device, farmId, parent, {
    kind: 'file',
    bytes: new Uint8Array(9),
  });
  const withoutUploads = account.clientWith((url, init) =>
    url.includes('/upload') ? Promise.reject(new Error('No signal')) : fetch(url, init),
  );
  expect((await backUpFarm(device, withoutUploads, farmId)).waitingMedia).toBe('1 file waiting');
  expect(await backUp()).toMatchObject({ status: 'ok', sent: { attachments: 0 } });
  expect(file).not.toHaveProperty('uploadState');
  expect((await rowsOnDevice(device, farmId)).attachments).toEqual([file]);
  expect((await rowsOnServer(server, farmId)).attachments).toEqual([file]);
});
