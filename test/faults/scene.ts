import { readConflicts } from '@stockbook/device/attention/conflicts';
import { findUnsent } from '@stockbook/device/backup/restore-farm';
import { readFarm } from '@stockbook/device/device';
import { editRecord } from '@stockbook/device/records/save-record';
import { beforeAll } from 'vitest';
import { backedUpFarm, serverForFile, writeRecords } from '../backup/support';
import { dumpFarm } from '../support/backed-up-farm';
import { diskImage } from '../support/disk-image';
import { shrinkBatches } from '../support/small-batches';
import { NOW_MS } from './phone';

/**
 * A phone with a conflict to settle, two batches to send and two pages to fetch. One of its unsent
 * edits will lose to another phone's. Its user has agreed to give up one record in a restore.
 */
async function setScene(server) {
  const farm = await backedUpFarm(server, { now: () => NOW_MS - 2000 });
  const { device, farmId, purchase, ewes, north, account } = farm;
  const other = await farm.anotherPhone({ now: () => NOW_MS - 1000 });
  const editOnBoth = async (notes) => {
    await editRecord(device, farmId, purchase.id, { notes: `${notes} here` });
    await editRecord(other, farmId, purchase.id, { notes: `${notes} there` });
  };
  await editOnBoth('First');
  await farm.sync(device, other);
  const [conflict] = await readFarm(device, farmId, (copy) => readConflicts(copy, 1));

  await farm.record('2026-04-01', 'death', 1);
  const discard = await findUnsent(device, farm.client, farmId);
  await editOnBoth('Second');
  await writeRecords(farm, 9, { date: '2026-04-02' });
  await writeRecords({ ...farm, device: other }, 9, { date: '2026-03-20', notes: 'x'.repeat(300) });
  await farm.backUp(other);

  return {
    server,
    account,
    facts: { farmId, purchase, ewes, north, conflict, discard, newId: device.newId() },
    image: await device.store.read(diskImage),
    resetServer: await dumpFarm(server, farmId),
  };
}

/** One scene for a test file. Its fields are there once the tests start. */
export function sceneForFile() {
  const server = serverForFile();
  const scene = {};
  beforeAll(async () => {
    shrinkBatches();
    server.app.log.level = 'silent';
    Object.assign(scene, await setScene(server));
  });
  return scene;
}
