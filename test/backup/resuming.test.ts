import { Backups } from '@stockbook/device/backup/backups';
import { findUnsent } from '@stockbook/device/backup/restore-farm';
import { Restores } from '@stockbook/device/backup/restores';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { dumpFarm, rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { diskImage } from '../support/disk-image';
import { shrinkBatches } from '../support/small-batches';
import { backedUpFarm, network, serverForFile, writeRecords } from './support';

const server = serverForFile();
beforeAll(shrinkBatches);

/** A farm of many pages, and a client whose signal lasts for `signal.pages` of them. */
async function farmOnWeakSignal() {
  const farm = await backedUpFarm(server);
  const putBack = await dumpFarm(server, farm.farmId);
  await writeRecords(farm, 80, { notes: 'x'.repeat(100) });
  await farm.backUp();
  const signal = { pages: 4, fetched: [] };
  const weak = farm.account.clientWith(async (url, init) => {
    if (url.endsWith('/changes')) {
      if (signal.pages-- <= 0) throw new TypeError('Network request failed');
      const { after, afterId } = JSON.parse(init.body);
      signal.fetched.push(`${after} ${afterId}`);
    }
    return fetch(url, init);
  });
  const restoresOn = (device) => new Restores(device, weak, network('cellular'));
  const resume = (restores) => {
    signal.pages = Infinity;
    return new Promise((ended) => onTestFinished(restores.start(ended)));
  };
  const expectAsServer = async (device) =>
    expect(await rowsOnDevice(device, farm.farmId)).toEqual(
      await rowsOnServer(server, farm.farmId),
    );
  return { ...farm, putBack, signal, restoresOn, resume, expectAsServer };
}

const countRecords = async ({ store }) =>
  (await store.read((sql) => sql.all('SELECT 1 FROM records'))).length;

test('a restore that is cut shows nothing, and goes on by itself after a restart', async () => {
  const { farmId, signal, restoresOn, resume, expectAsServer } = await farmOnWeakSignal();
  const phone = await openNodeDevice();
  const restores = restoresOn(phone);
  expect(await restores.restore(farmId)).toBe(false);
  const { fraction, pausedBy } = restores.get()[farmId];
  expect([fraction > 0, pausedBy]).toEqual([true, 'Waiting for signal.']);
  expect(phone.workingSet.farms()).toEqual([]);

  const restarted = await openNodeDevice({
    sqlite: openNodeSqlite(await phone.store.read(diskImage)),
  });
  expect(await resume(restoresOn(restarted))).toBeUndefined();
  await expectAsServer(restarted);
  expect(signal.fetched).toEqual([...new Set(signal.fetched)]);
});

test('a farm is used and backed up while its restore is paused, and loses nothing', async () => {
  const farm = await farmOnWeakSignal();
  const restores = farm.restoresOn(farm.device);
  await restores.restore(farm.farmId);
  await writeRecords(farm, 2);
  await farm.backUp();
  await writeRecords(farm, 1);

  await farm.resume(restores);
  expect(farm.device.workingSet.farms()).toMatchObject([{ head: 103, unsent: 1 }]);
  expect(await countRecords(farm.device)).toBe(84);
});

test('what a paused restore is giving up is not backed up meanwhile', async () => {
  const farm = await farmOnWeakSignal();
  const { device, client, farmId } = farm;
  await writeRecords(farm, 5);
  await farm.restoresOn(device).restore(farmId, await findUnsent(device, client, farmId));
  await writeRecords(farm, 1);
  expect(await new Backups(device, client, network('wifi')).backUpWhatIsDue()).toEqual([]);

  await farm.resume(farm.restoresOn(device));
  expect(device.workingSet.farms()).toMatchObject([{ head: 101, unsent: 1 }]);
});

test('a restore starts again if the server was put back while it was paused', async () => {
  const { farmId, putBack, restoresOn, resume, expectAsServer } = await farmOnWeakSignal();
  const phone = await openNodeDevice();
  await restoresOn(phone).restore(farmId);
  await putBack();
  await resume(restoresOn(phone));
  await expectAsServer(phone);
  expect(await countRecords(phone)).toBe(1);
});

test('a restore that is stopped, or whose farm has gone, leaves nothing behind', async () => {
  const { farmId, signal, restoresOn, resume } = await farmOnWeakSignal();
  const phone = await openNodeDevice();
  const restores = restoresOn(phone);
  const leftBehind = async () => [await countRecords(phone), restores.get()[farmId]];
  await restores.restore(farmId);
  await restores.stop(farmId);
  expect(await leftBehind()).toEqual([0, undefined]);

  signal.pages = Infinity;
  expect(await Promise.all([restores.restore(farmId), restores.stop(farmId)])).toContain(false);
  expect(await leftBehind()).toEqual([0, undefined]);

  signal.pages = 4;
  await restores.restore(farmId);
  await server.db.deleteFrom('farms').where('id', '=', farmId).execute();
  expect(await resume(restores)).toMatchObject({ code: 'notFound' });
  expect(await leftBehind()).toEqual([0, undefined]);
});
