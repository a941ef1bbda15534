import { bringBack, keepCurrent, readConflicts } from '@stockbook/device/attention/conflicts';
import { readHistory } from '@stockbook/device/attention/history';
import { readFarm } from '@stockbook/device/device';
import { deleteRecord, editRecord, unreconcileRecord } from '@stockbook/device/records/save-record';
import { requireRow } from '@stockbook/device/store/rows';
import { writeServerFields } from '@stockbook/server/farms/server-fields';
import { goAhead } from '@stockbook/domain/corrections/question';
import { expect, test } from 'vitest';
import { rowsOnDevice } from '../support/backed-up-farm';
import { reconcileRecord } from '../support/reconcile-record';
import { backedUpFarm, serverForFile, writeRecords, YEAR_MS } from './support';

const server = serverForFile();
const clock = (offsetMs) => ({ now: () => Date.now() + offsetMs });

async function twoPhones(secondsClock = clock(60_000)) {
  const farm = await backedUpFarm(server);
  const { farmId, purchase } = farm;
  const read = (query) => (device) => readFarm(device, farmId, query);
  return {
    ...farm,
    first: farm.device,
    second: await farm.anotherPhone(secondsClock),
    edit: (device, patch) => editRecord(device, farmId, purchase.id, patch),
    current: read((copy) => requireRow(copy, 'transactions', purchase.id)),
    conflicts: read((copy) => readConflicts(copy, 10)),
    history: read((copy) => readHistory(copy, 'transactions', purchase.id)),
  };
}

test('rows arrive from a phone that was away for a week, or whose clock is set back', async () => {
  const farm = await twoPhones(clock(-YEAR_MS));
  await writeRecords({ ...farm, device: farm.second }, 7);
  await writeRecords(farm, 3);
  await farm.backUp();
  expect(await farm.backUp(farm.second)).toMatchObject({
    sent: { records: 7 },
    received: { records: 3 },
  });
  expect(await farm.backUp()).toMatchObject({ received: { records: 7 } });
  for (const device of [farm.first, farm.second])
    expect((await rowsOnDevice(device, farm.farmId)).transactions).toHaveLength(11);
});

test('a wrong clock cannot bury a later correction', async () => {
  const { first, second, edit, sync, current, conflicts } = await twoPhones(clock(YEAR_MS));
  await edit(second, { notes: 'From next year' });
  await sync(second, first);
  await edit(first, { notes: 'Corrected' });
  await sync(first, second);
  expect((await current(second)).notes).toBe('Corrected');
  expect(await conflicts(second)).toEqual([]);
});

test('the latest edit wins whole, and one tap brings the other back', async () => {
  const { first, second, farmId, edit, sync, current, conflicts, history } = await twoPhones();
  await edit(first, { quantityMilli: 22_000 });
  await edit(second, { notes: 'Later' });
  await sync(second, first);
  expect(await current(first)).toMatchObject({ quantityMilli: 20_000, notes: 'Later' });
  const [conflict, ...more] = await conflicts(second);
  expect([conflict.lost.quantityMilli, more]).toEqual([22_000, []]);
  expect(await conflicts(first)).toEqual([conflict]);

  await bringBack(first, farmId, conflict);
  await sync(first, second);
  const { quantityMilli, notes } = await current(second);
  expect([quantityMilli, notes]).toEqual([22_000, undefined]);
  expect(await conflicts(second)).toEqual([]);
  const steps = await history(second);
  expect(steps.map(({ outcome }) => outcome)).toEqual([
    'current',
    'replaced',
    'conflict',
    'replaced',
  ]);
  const [, later, , original] = steps.map(({ version }) => version.updatedAt);
  expect(steps.map(({ madeFrom }) => madeFrom?.updatedAt)).toEqual([
    later,
    original,
    original,
    undefined,
  ]);
});

test('bringing back a version that sells withheld stock needs the confirmation', async () => {
  const { first, second, farmId, record, sync, conflicts } = await twoPhones();
  await record('2026-03-02', 'treatment', 0, { product: 'Drench', meatDays: 14 });
  const sale = await record('2026-04-01', 'sale', 5);
  await sync(first, second);
  const confirmed = { answer: goAhead };
  await editRecord(first, farmId, sale.id, { date: '2026-03-10' }, confirmed);
  await editRecord(second, farmId, sale.id, { notes: 'Later' });
  await sync(first, second);

  const [conflict] = await conflicts(second);
  await expect(bringBack(second, farmId, conflict)).rejects.toThrow('clear on 17 Mar 2026');
  await bringBack(second, farmId, conflict, confirmed);
  expect(await conflicts(second)).toEqual([]);
});

test('two phones that made the same change have nothing to settle', async () => {
  const { first, second, farmId, purchase, sync, conflicts } = await twoPhones();
  for (const device of [first, second]) await deleteRecord(device, farmId, purchase.id);
  await sync(first, second);
  expect(await conflicts(first)).toEqual([]);
});

test.each(['before', 'after'])(
  'a later edit that arrives %s a reconciliation never undoes it',
  async (order) => {
    const { first, second, farmId, purchase, edit, sync, current, conflicts } = await twoPhones();
    await reconcileRecord(first, farmId, purchase.id, { totalCents: 210_000 });
    await edit(second, { totalCents: 5 });
    await sync(...(order === 'before' ? [second, first] : [first, second]));
    expect(await current(second)).toMatchObject({
      totalCents: 210_000,
      reconciledAt: expect.any(Number),
    });
    const [conflict] = await conflicts(second);
    await expect(bringBack(second, farmId, conflict)).rejects.toThrow('Unreconcile it');
    await keepCurrent(second, farmId, conflict);

    await unreconcileRecord(second, farmId, purchase.id);
    await sync(second, first);
    expect((await current(first)).reconciledAt).toBeUndefined();
    expect(await conflicts(first)).toEqual([]);
  },
);

test('Xero’s fields are the server’s, and a newer app’s fields outlast an older app’s edit', async () => {
  const { first, second, farmId, purchase, edit, sync, current, conflicts } = await twoPhones();
  await edit(first, { earTags: [{ eid: '982 0001' }], xeroStatus: 'sent', xeroId: 'made up' });
  await sync(first, second);
  expect((await current(first)).xeroId).toBeUndefined();

  await writeServerFields(server.db, farmId, [{ id: purchase.id, xeroStatus: 'failed' }]);
  await edit(second, { notes: 'Edited on an old app' });
  await sync(second, first);
  expect(await current(first)).toMatchObject({
    earTags: [{ eid: '982 0001' }],
    xeroStatus: 'failed',
    notes: 'Edited on an old app',
  });
  expect(await current(second)).toEqual(await current(first));
  expect(await conflicts(first)).toEqual([]);
});
