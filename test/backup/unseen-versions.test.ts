import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readHistory } from '@stockbook/device/attention/history';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { findUnsent, restoreFarm } from '@stockbook/device/backup/restore-farm';
import { readFarm } from '@stockbook/device/device';
import { editRecord } from '@stockbook/device/records/save-record';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { sendBatch } from '@stockbook/protocol/sync/routes';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { dumpFarm, rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { diskImage } from '../support/disk-image';
import { shrinkBatches } from '../support/small-batches';
import { backedUpFarm, serverForFile } from './support';

const server = serverForFile();

const note = ({ farmId, purchase }, device, notes, options?) =>
  editRecord(device, farmId, purchase.id, { notes }, options);

const conflictsOn = (device, { farmId }) =>
  readFarm(device, farmId, (copy) => readConflicts(copy, 10));

test('a phone set up from a copy of another cannot overwrite that one’s edit unseen', async () => {
  const farm = await backedUpFarm(server);
  const image = await farm.device.store.read(diskImage);
  const twin = await openNodeDevice({ sqlite: openNodeSqlite(image), now: () => Date.now() + 9 });
  await note(farm, farm.device, 'On the original');
  await note(farm, twin, 'On the copy');
  await note(farm, twin, 'On the copy again');
  await farm.sync(farm.device, twin);
  expect(await conflictsOn(twin, farm)).toMatchObject([{ lost: { notes: 'On the original' } }]);
});

test('a record can be edited in any number of runs of the app', async () => {
  const sqlite = openNodeSqlite();
  const farm = await backedUpFarm(server, { sqlite });
  for (let run = 1; run <= 240; run++) {
    const device = await openNodeDevice({ sqlite });
    await note(farm, device, `Run ${run}`);
    if (run % 20 === 0) expect((await farm.backUp(device)).status).toBe('ok');
  }
  expect((await rowsOnServer(server, farm.farmId)).transactions[0].notes).toBe('Run 240');
  expect(await conflictsOn(farm.device, farm)).toEqual([]);
});

test('an edit that arrives while a form is open is kept as a conflict', async () => {
  const farm = await backedUpFarm(server);
  const { device, farmId, north } = farm;
  const rename = (phone, name, opened?) =>
    editNamed(phone, farmId, 'locations', north, { name }, opened);
  const location = device.workingSet.setup(farmId).location(north);
  const second = await farm.anotherPhone();
  await note(farm, second, 'Arrived meanwhile');
  await rename(second, 'Top');
  await farm.sync(second, device);

  const saved = await note(farm, device, 'Typed slowly', { opened: farm.purchase });
  await note(farm, device, 'Typed again', { opened: saved });
  await rename(device, 'Hill', location);
  expect(await conflictsOn(device, farm)).toMatchObject([
    { lost: { name: 'Top' }, current: { name: 'Hill' } },
    { lost: { notes: 'Arrived meanwhile' }, current: { notes: 'Typed again' } },
  ]);
  await farm.sync(device, second);
  expect(await conflictsOn(second, farm)).toHaveLength(2);
});

test('the server keeps a version whose history never arrives', async () => {
  const farm = await backedUpFarm(server);
  const { device, client, farmId } = farm;
  const [first, second] = [await note(farm, device, 'First'), await note(farm, device, 'Second')];
  for (const row of [second, first, first]) {
    const body = { deviceId: device.newId(), cursors: [], rows: { transactions: [row] } };
    await client.call(sendBatch, { params: { farmId }, body });
  }
  const { transactions, revisions } = await rowsOnServer(server, farmId);
  expect(transactions).toEqual([second]);
  expect(revisions.map(({ version }) => version.notes).sort()).toEqual(['First', undefined]);
});

test('a change that survives a restore keeps its history', async () => {
  const farm = await backedUpFarm(server);
  const { device, client, farmId, purchase } = farm;
  await note(farm, device, 'Before the question');
  const discard = await findUnsent(device, client, farmId);
  await note(farm, device, 'After the question');
  await restoreFarm(device, client, farmId, { discard });
  const history = await readFarm(device, farmId, (copy) =>
    readHistory(copy, 'transactions', purchase.id),
  );
  expect(history.map(({ version }) => version.notes)).toEqual([
    'After the question',
    'Before the question',
    undefined,
  ]);
});

test('a conflict is kept although the server is put back and the winner’s phone is lost', async () => {
  shrinkBatches();
  const farm = await backedUpFarm(server);
  const { device: winner, farmId, north } = farm;
  const loser = await farm.anotherPhone({ now: () => Date.now() - 60_000 });
  const rename = (device, name) => editNamed(device, farmId, 'locations', north, { name });
  const backUpOneBatch = (device) => {
    let stored = false;
    const client = farm.account.clientWith(async (url, init) => {
      if (stored) throw new Error('No signal');
      const reply = await fetch(url, init);
      stored = reply.ok && url.endsWith('/backup');
      return reply;
    });
    return backUpFarm(device, client, farmId);
  };
  for (let count = 0; count < 9; count++) {
    await addNamed(winner, farmId, 'locations', { name: `Paddock ${count}` });
  }
  const putBack = await dumpFarm(server, farmId);
  await rename(loser, 'Top');
  await backUpOneBatch(loser);
  await rename(winner, 'Hill');
  await farm.backUp(winner);

  await putBack();
  await backUpOneBatch(winner);
  await farm.backUp(loser);
  expect(await conflictsOn(loser, farm)).toMatchObject([
    { lost: { name: 'Top' }, current: { name: 'Hill' } },
  ]);
  expect(await rowsOnDevice(loser, farmId)).toEqual(await rowsOnServer(server, farmId));
});
