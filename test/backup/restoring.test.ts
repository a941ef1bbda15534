import { deleteFarm, keepDeletedFarm } from '@stockbook/device/backup/delete-farm';
import { findUnsent, restoreFarm } from '@stockbook/device/backup/restore-farm';
import { keepMedia } from '@stockbook/device/media/keep-media';
import { editRecord } from '@stockbook/device/records/save-record';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { fetchChanges, listBackups } from '@stockbook/protocol/sync/routes';
import { expect, test } from 'vitest';
import { dumpFarm, restoredPhone, rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { setSubscription } from '../support/test-server';
import { backedUpFarm, serverForFile, writeRecords } from './support';

const server = serverForFile();
const recordIds = ({ transactions }) => transactions.map(({ id }) => id);

test('restore needs a subscription, but phones that have the farm go on getting changes', async () => {
  const farm = await backedUpFarm(server);
  const { client, farmId, device } = farm;
  const second = await farm.anotherPhone();
  await setSubscription(server, farm.account.id, 'canceled');
  expect((await client.call(listBackups, {})).farms).toMatchObject([
    { id: farmId, name: 'Test Hills' },
  ]);

  const locked = { code: 'subscriptionRequired' };
  await expect(farm.anotherPhone()).rejects.toMatchObject(locked);
  await expect(restoreFarm(device, client, farmId)).rejects.toMatchObject(locked);
  const body = { deviceId: device.newId(), pass: 'guessed', cursors: [], after: 0 };
  await expect(client.call(fetchChanges, { params: { farmId }, body })).rejects.toMatchObject(
    locked,
  );

  await writeRecords(farm, 2);
  await farm.sync(device, second);
  expect(second.workingSet.farms()[0].head).toBe(22);
});

test('a server put back is noticed even when its change number has caught up', async () => {
  const farm = await backedUpFarm(server);
  const second = await farm.anotherPhone();
  const putBack = await dumpFarm(server, farm.farmId);
  const third = await farm.anotherPhone();
  await writeRecords({ ...farm, device: third }, 3);
  await farm.backUp(third);

  await putBack();
  await setSubscription(server, farm.account.id, 'canceled');
  for (let batch = 0; batch < 2; batch++) {
    await writeRecords({ ...farm, device: second }, 1);
    await farm.backUp(second);
  }
  expect(await farm.backUp(third)).toMatchObject({
    status: 'ok',
    sent: { records: 4 },
    received: { records: 2 },
  });
  expect((await rowsOnServer(server, farm.farmId)).transactions).toHaveLength(6);
});

test('a farm that the server has lost altogether comes back from any phone', async () => {
  const farm = await backedUpFarm(server);
  const second = await farm.anotherPhone();
  await setSubscription(server, farm.account.id, 'canceled');
  await server.db.deleteFrom('farms').where('id', '=', farm.farmId).execute();
  await farm.sync(second, farm.device);
  expect(await rowsOnServer(server, farm.farmId)).toEqual(
    await rowsOnDevice(farm.device, farm.farmId),
  );
});

test('the confirmation counts what a server that was put back lacks', async () => {
  const farm = await backedUpFarm(server);
  const { device, client, farmId } = farm;
  const putBack = await dumpFarm(server, farmId);
  await writeRecords(farm, 3);
  await farm.backUp();
  const nothing = await findUnsent(device, client, farmId);
  expect(nothing.counts.records).toBe(0);

  await putBack();
  await restoreFarm(device, client, farmId, { discard: nothing });
  expect(device.workingSet.farms()[0].head).toBe(23);
  await farm.backUp();
  await putBack();
  expect((await findUnsent(device, client, farmId)).counts.records).toBe(4);
});

test('what a server put back lacks is uncertain, until it has been sent everything', async () => {
  const farm = await backedUpFarm(server);
  const unsent = () => findUnsent(farm.device, farm.client, farm.farmId);
  const putBack = await dumpFarm(server, farm.farmId);
  await writeRecords(farm, 1);
  await farm.backUp();
  await putBack();
  expect([await unsent(), await unsent()]).toMatchObject([
    { uncertain: true },
    { uncertain: true },
  ]);

  await farm.backUp();
  await writeRecords(farm, 1);
  expect(await unsent()).toMatchObject({ uncertain: false, counts: { records: 1 } });
});

test('restoring over a farm drops only what the user gave up', async () => {
  const farm = await backedUpFarm(server);
  const { device, client, farmId } = farm;
  const [refused] = await writeRecords(farm, 1, { quantityMilli: 0 });
  await farm.backUp();
  await editRecord(device, farmId, farm.purchase.id, { notes: 'Given up' });
  await farm.record('2026-04-01', 'death', 1);
  const goats = await addNamed(device, farmId, 'stockTypes', {
    name: 'Goats',
    category: 'livestock',
  });
  const pictured = await farm.record('2026-04-02', 'birth', 2, { stockTypeId: goats.id });
  await keepMedia(device, farmId, { kind: 'photo', bytes: new Uint8Array(9) }, (change, mediaId) =>
    change.add('attachments', {
      parentType: 'transaction',
      parentId: pictured.id,
      kind: 'photo',
      createdAt: 1,
      mediaId,
    }),
  );
  const discard = await findUnsent(device, client, farmId);
  expect(discard).toMatchObject({
    counts: { records: 3 },
    refused: 1,
    waitingMedia: '1 photo waiting',
  });
  const madeSince = await farm.record('2026-04-03', 'birth', 4);

  await restoreFarm(device, client, farmId, { discard });
  const rows = await rowsOnDevice(device, farmId);
  expect(recordIds(rows)).toEqual(
    [farm.purchase, refused, pictured, madeSince].map(({ id }) => id).sort(),
  );
  expect(rows.transactions).toContainEqual(farm.purchase);
  expect(device.workingSet.farms()[0].head).toBe(26);
  expect(await findUnsent(device, client, farmId)).toMatchObject({
    refused: 1,
    waitingMedia: '1 photo waiting',
  });
  // Those bytes are no picture, so the upload fails, and the records go up all the same.
  expect(await farm.backUp()).toMatchObject({
    sent: { records: 2 },
    waitingMedia: '1 photo waiting',
  });
});

test('a restore of many pages includes a record that is edited while it runs', async () => {
  const farm = await backedUpFarm(server);
  await writeRecords(farm, 900, { notes: 'x'.repeat(4000) });
  await farm.backUp();
  let edited;
  const client = farm.account.clientWith(async (url, init) => {
    if (url.endsWith('/changes')) {
      edited ??= editRecord(farm.device, farm.farmId, farm.purchase.id, { notes: 'Moved on' }).then(
        () => farm.backUp(),
      );
      await edited;
    }
    return fetch(url, init);
  });
  const second = await restoredPhone(client, farm.farmId);
  expect(await rowsOnDevice(second, farm.farmId)).toEqual(
    await rowsOnDevice(farm.device, farm.farmId),
  );
});

test('a deleted farm leaves the server, and stays on other phones until their user decides', async () => {
  const { device, client, farmId, anotherPhone, backUp } = await backedUpFarm(server);
  const second = await anotherPhone();
  await deleteFarm(device, client, farmId);
  expect(device.workingSet.farms()).toEqual([]);
  expect(await backUp(second)).toMatchObject({ status: 'failed', error: { code: 'farmDeleted' } });
  expect(await rowsOnServer(server, farmId)).toMatchObject({
    farms: [{ name: '' }],
    stockTypes: [],
    transactions: [],
  });
  expect((await client.call(listBackups, {})).farms).toEqual([]);

  await keepDeletedFarm(second, client, farmId);
  expect((await backUp(second)).status).toBe('ok');
  expect(await rowsOnServer(server, farmId)).toEqual(await rowsOnDevice(second, farmId));
});
