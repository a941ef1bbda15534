import { keepBoth, readConflicts } from '@stockbook/device/attention/conflicts';
import { readDatedAhead } from '@stockbook/device/attention/dated-ahead';
import { readDoubles } from '@stockbook/device/attention/doubles';
import { acceptFindings } from '@stockbook/device/attention/findings';
import { readPutRight, settleNotice } from '@stockbook/device/attention/notices';
import { readShortfalls, recordsBehind } from '@stockbook/device/attention/shortfalls';
import { readFarm } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import {
  addRecord,
  deleteRecord,
  editRecord,
  undoDeleteRecord,
} from '@stockbook/device/records/save-record';
import { editFarm } from '@stockbook/device/setup/farms';
import { mergeNamed } from '@stockbook/device/setup/merge';
import { addNamed, deleteNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { requireRow } from '@stockbook/device/store/rows';
import { goAhead } from '@stockbook/domain/corrections/question';
import { namesakes, reasonNotToMerge } from '@stockbook/domain/setup/merge';
import { describe, expect, test } from 'vitest';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { reconcileRecord } from '../support/reconcile-record';
import { backedUpFarm, serverForFile, YEAR_MS } from './support';

const server = serverForFile();
const asEntered = { answer: goAhead };

/** Two phones that hold 20 ewes at North. */
async function twoPhones(secondsClockMs = 60_000) {
  const farm = await backedUpFarm(server);
  const { farmId, ewes, north } = farm;
  const phone = (device) => ({
    device,
    run: (command, ...rest) => command(device, farmId, ...rest),
    list: (read, ...rest) => readFarm(device, farmId, (copy) => read(copy, 10, ...rest)),
    current: ({ id }) => readFarm(device, farmId, (copy) => requireRow(copy, 'transactions', id)),
    setup: () => device.workingSet.setup(farmId),
    head: () => device.workingSet.farms()[0].head,
    record: (date, kind, head, fields = {}) =>
      addRecord(
        device,
        farmId,
        { date, kind, quantityMilli: head * 1000, stockTypeId: ewes, locationId: north, ...fields },
        asEntered,
      ),
  });
  const another = async () =>
    phone(await farm.anotherPhone({ now: () => Date.now() + secondsClockMs }));
  const [a, b] = [phone(farm.device), await another()];
  const sync = async (first = 'a') => {
    await farm.sync(...(first === 'a' ? [a, b] : [b, a]).map(({ device }) => device));
    const stored = await rowsOnServer(server, farmId);
    for (const { device } of [a, b]) expect(await rowsOnDevice(device, farmId)).toEqual(stored);
  };
  return { ...farm, a, b, sync, another };
}

test('an oversell stays listed when later stock covers it, until it is corrected or accepted', async () => {
  const { a, b, sync, another, purchase } = await twoPhones();
  const sales = [
    await a.record('2026-04-01', 'sale', 15),
    await b.record('2026-04-02', 'sale', 15),
  ];
  await sync();
  expect([a.head(), b.head()]).toEqual([-10, -10]);
  await a.record('2026-06-01', 'purchase', 50);
  await sync();
  for (const phone of [a, b, await another()]) {
    const [shortfall, ...more] = await phone.list(readShortfalls);
    expect([shortfall.quantityMilli, more, phone.head()]).toEqual([10_000, [], 40]);
    expect(await phone.run(recordsBehind, shortfall)).toEqual(sales);
  }

  await a.run(editRecord, purchase.id, { quantityMilli: 26_000 }, asEntered);
  const [smaller] = await a.list(readShortfalls);
  expect(smaller.quantityMilli).toBe(4000);
  await a.run(acceptFindings, smaller.findings);
  await sync();
  for (const phone of [a, b, await another()]) expect(await phone.list(readShortfalls)).toEqual([]);
});

test('an accepted shortfall is listed again if it grows, and goes when it is corrected', async () => {
  const { a, b, sync, another, backUp } = await twoPhones();
  const late = await another();
  const death = await late.record('2026-03-20', 'death', 2);
  await a.record('2026-04-01', 'sale', 15);
  await b.record('2026-04-02', 'sale', 15);
  await sync();
  await a.run(acceptFindings, (await a.list(readShortfalls))[0].findings);
  await backUp(late.device);
  await sync();
  expect(await b.list(readShortfalls)).toMatchObject([{ quantityMilli: 12_000 }]);
  await b.run(deleteRecord, death.id, asEntered);
  expect(await b.list(readShortfalls)).toEqual([]);
});

test('a mob or a fuel that is overdrawn is listed, and one that is not is not', async () => {
  const { a, b, sync, diesel } = await twoPhones();
  await a.record('2026-03-02', 'purchase', 10, { mob: 'Tops' });
  await a.record('2026-03-02', 'purchase', 100, { stockTypeId: diesel });
  await sync();
  for (const phone of [a, b]) {
    await phone.record('2026-04-01', 'sale', 8, { mob: 'Tops' });
    await phone.record('2026-04-02', 'used', 62.5, { stockTypeId: diesel });
    expect(await phone.list(readShortfalls)).toEqual([]);
  }
  await sync();
  expect(await a.list(readShortfalls)).toMatchObject([
    { quantityMilli: 25_000 },
    { quantityMilli: 6000 },
  ]);
});

test('a record that a wrong clock dated ahead is listed', async () => {
  const { a, b, sync } = await twoPhones(YEAR_MS);
  const ahead = await b.record(b.device.today(), 'birth', 5);
  await sync();
  expect(await a.list(readDatedAhead, a.device.today())).toEqual([ahead]);
});

describe.each(['a', 'b'])('when phone %s backs up first', (first) => {
  test('the same move on both is one likely double, and both offer to remove the same record', async () => {
    const { a, b, sync, another, south } = await twoPhones();
    const plain = await a.record('2026-04-01', 'transfer', 12, { toLocationId: south });
    const noted = await b.record('2026-04-01', 'transfer', 12, {
      toLocationId: south,
      notes: 'Wet',
    });
    await sync(first);
    for (const phone of [a, b, await another()]) {
      expect(await phone.list(readDoubles)).toMatchObject([{ kept: noted, spare: plain }]);
    }
    for (const phone of [a, b]) await phone.run(deleteRecord, plain.id, asEntered);
    await sync();
    for (const read of [readDoubles, readShortfalls, readConflicts])
      expect(await b.list(read)).toEqual([]);
  });

  test('alike records are no double if one phone had seen the other, or someone says so', async () => {
    const { a, b, sync } = await twoPhones();
    for (const phone of [a, a, b, a]) {
      await phone.record('2026-04-01', 'death', 1);
      await sync(first);
    }
    await a.record('2026-04-02', 'treatment', 0, { product: 'Drench', meatDays: 7 });
    await b.record('2026-04-02', 'treatment', 0, { product: 'Dip', meatDays: 7 });
    await sync(first);
    expect(await a.list(readDoubles)).toEqual([]);

    for (const phone of [a, b]) await phone.record('2026-04-03', 'death', 1);
    await sync(first);
    for (const phone of [a, b]) await phone.run(settleNotice, (await phone.list(readDoubles))[0]);
    await sync(first);
    expect([await b.list(readDoubles), await b.list(readConflicts), b.head()]).toEqual([
      [],
      [],
      14,
    ]);
  });

  test('a weight unit that the other phone has recorded in goes back', async () => {
    const { a, b, sync } = await twoPhones();
    await a.run(editFarm, { weightUnit: 'lb' });
    const weighing = await b.record('2026-04-01', 'weighing', 20, { averageWeightMilli: 60_000 });
    await sync(first);
    expect([a.setup().farm.weightUnit, await a.current(weighing)]).toEqual(['kg', weighing]);
    expect(await a.list(readPutRight)).toMatchObject([
      { detail: expect.stringContaining('stays in kg') },
    ]);
    await expect(a.run(editFarm, { weightUnit: 'lb' })).rejects.toThrow('is fixed');
  });

  test('when both units have been used, weights are converted and the total holds', async () => {
    const { a, b, sync } = await twoPhones();
    await a.run(editFarm, { weightUnit: 'lb' });
    const weighing = await a.record('2026-04-01', 'weighing', 20, { averageWeightMilli: 130_000 });
    const sale = await b.record('2026-04-02', 'sale', 7, {
      averageWeightMilli: 60_000,
      priceMode: 'perKg',
      pricePerWeightE4: 38_500,
    });
    await sync(first);
    expect([b.setup().farm.weightUnit, await b.current(weighing)]).toEqual(['lb', weighing]);
    expect(await a.current(sale)).toMatchObject({
      averageWeightMilli: 132_277,
      priceMode: 'total',
      totalCents: 161_700,
    });
    expect(await a.list(readPutRight)).toMatchObject([{ rowId: sale.id }]);
  });

  test('a price is never counted in another currency', async () => {
    const { a, b, sync, purchase } = await twoPhones();
    await a.run(editRecord, purchase.id, { priceMode: undefined, totalCents: undefined });
    await sync();
    await a.run(editFarm, { currency: 'AUD' });
    const own = await a.record('2026-04-01', 'sale', 1, { priceMode: 'total', totalCents: 9000 });
    const other = await b.record('2026-04-02', 'sale', 5, {
      priceMode: 'perHead',
      pricePerHeadE4: 1_100_000,
    });
    await sync(first);
    expect([b.setup().farm.currency, await b.current(own)]).toEqual(['AUD', own]);
    const { priceMode, notes } = await a.current(other);
    expect([priceMode, notes]).toEqual([undefined, 'Was priced at NZD 550.00.']);
    expect(await a.list(readPutRight)).toMatchObject([{ rowId: other.id }]);
  });

  test('records keep the unit that their stock type had on their own phone', async () => {
    const { a, b, sync, diesel } = await twoPhones();
    const inGallons = await a.run(editNamed, 'stockTypes', diesel, { unit: 'gal' });
    const own = await a.record('2026-04-01', 'purchase', 50, { stockTypeId: inGallons.id });
    const other = await b.record('2026-04-02', 'purchase', 1000, { stockTypeId: diesel });
    await sync(first);
    const unitOf = async (record) =>
      a.setup().stockType((await a.current(record)).stockTypeId).unit;
    expect([await unitOf(own), await unitOf(other)]).toEqual(['gal', 'L']);
    expect(namesakes(b.setup()).map(reasonNotToMerge)).toEqual([
      expect.stringContaining('cannot be merged'),
    ]);
  });

  test('what one deleted and the other used comes back', async () => {
    const { a, b, sync, south, lambs, steers } = await twoPhones();
    const vet = await a.run(addNamed, 'contacts', { name: 'Vet', role: 'vet' });
    await sync();
    for (const row of [
      ['locations', south],
      ['stockTypes', lambs],
      ['stockTypes', steers],
      ['contacts', vet.id],
    ]) {
      await a.run(deleteNamed, ...row);
    }
    await b.record('2026-04-01', 'purchase', 5, {
      stockTypeId: lambs,
      locationId: south,
      contactId: vet.id,
    });
    await sync(first);
    const back = (await a.list(readPutRight)).map(({ row }) => [row.name, row.deletedAt]);
    expect(back.sort()).toEqual([
      ['Lambs', undefined],
      ['South', undefined],
      ['Vet', undefined],
    ]);
    expect(a.setup().stockType(steers).deletedAt).toBeDefined();
  });

  test('two of one name are pointed out, and a merge takes in what arrives after it', async () => {
    const { a, b, sync } = await twoPhones();
    for (const [phone, name, head] of [
      [a, 'Flat', 3],
      [b, 'flat', 4],
    ]) {
      const { id } = await phone.run(addNamed, 'locations', { name });
      await phone.record('2026-04-01', 'transfer', head, { toLocationId: id });
    }
    await sync(first);
    const [pair] = namesakes(a.setup());
    await a.run(mergeNamed, pair);
    await b.record('2026-04-02', 'death', 1, { locationId: pair.from.id });
    await sync(first);
    expect(namesakes(b.setup())).toEqual([]);
    const balances = b.device.workingSet.list(b.setup().farm.id, 'balances');
    expect(
      balances.map((held) => [b.setup().locationName(held.locationId), held.quantityMilli]).sort(),
    ).toEqual([
      ['Flat', 6000],
      ['North', 13_000],
    ]);
  });

  test('two that are each merged into the other end as one, with all the stock', async () => {
    const { a, b, sync, north, south } = await twoPhones();
    await a.record('2026-04-01', 'birth', 5, { locationId: south });
    await sync();
    const [one, other] = [north, south].map((id) => a.setup().location(id));
    await a.run(mergeNamed, { table: 'locations', from: one, into: other });
    await b.run(mergeNamed, { table: 'locations', from: other, into: one });
    await sync(first);
    const [left, ...more] = a.setup().locations;
    expect(more).toEqual([]);
    expect(a.device.workingSet.list(a.setup().farm.id, 'balances')).toMatchObject([
      { locationId: left.id, quantityMilli: 25_000 },
    ]);
  });

  test('several edits to different fields are all kept', async () => {
    const { a, b, sync, purchase } = await twoPhones();
    await a.run(editRecord, purchase.id, { quantityMilli: 22_000 }, asEntered);
    await a.run(editRecord, purchase.id, { reference: 'WB-1' });
    await b.run(editRecord, purchase.id, { notes: 'Two lame' });
    await b.run(editRecord, purchase.id, { date: '2026-02-27' }, asEntered);
    await sync(first);
    await b.run(keepBoth, (await b.list(readConflicts))[0], asEntered);
    await sync();
    expect(await a.current(purchase)).toMatchObject({
      quantityMilli: 22_000,
      reference: 'WB-1',
      notes: 'Two lame',
      date: '2026-02-27',
    });
    expect(await a.list(readConflicts)).toEqual([]);
  });
});

test.each([
  ['one field', { notes: 'Mine' }, { notes: 'Theirs' }],
  ['a weight given two ways', { totalWeightMilli: 1_200_000 }, { averageWeightMilli: 61_000 }],
])('edits to %s cannot both be kept', async (_, own, other) => {
  const { a, b, sync, purchase } = await twoPhones();
  await a.run(editRecord, purchase.id, own, asEntered);
  await b.run(editRecord, purchase.id, other, asEntered);
  await sync();
  const [conflict] = await a.list(readConflicts);
  expect(conflict.both).toBeUndefined();
  await expect(a.run(keepBoth, conflict)).rejects.toThrow('cannot both');
});

test.each([
  [{ notes: 'Two lame' }, true],
  [{ quantityMilli: 22_000 }, false],
])('keeping %j beside a reconciliation: stays reconciled is %s', async (patch, stays) => {
  const { a, b, sync, purchase } = await twoPhones();
  await a.run(reconcileRecord, purchase.id, { totalCents: 210_000 });
  await b.run(editRecord, purchase.id, patch, asEntered);
  await sync();
  const [conflict] = await a.list(readConflicts);
  if (!stays) await expect(a.run(keepBoth, conflict)).rejects.toThrow('reconciled');
  await a.run(keepBoth, conflict, { ...asEntered, unreconcile: !stays });
  const kept = await a.current(purchase);
  expect(kept).toMatchObject({ ...patch, totalCents: 210_000 });
  expect(Boolean(kept.reconciledAt)).toBe(stays);
});

test('an edit made while another phone merged its paddock is kept, and the merge stands', async () => {
  const { a, b, sync, purchase, north, south } = await twoPhones(-60_000);
  await b.run(editRecord, purchase.id, { notes: 'Two lame' });
  await a.run(mergeNamed, {
    table: 'locations',
    from: a.setup().location(north),
    into: a.setup().location(south),
  });
  await sync();
  const [conflict] = await b.list(readConflicts);
  expect(conflict.lost).toMatchObject({ notes: 'Two lame', locationId: south });
});

test('a record that is brought back has its paddock again, and its weight in the farm’s unit', async () => {
  const { a, sync, south } = await twoPhones();
  const birth = await a.record('2026-04-01', 'birth', 5, {
    locationId: south,
    averageWeightMilli: 5000,
  });
  await a.run(deleteRecord, birth.id);
  await a.run(deleteNamed, 'locations', south);
  await a.run(editFarm, { weightUnit: 'lb' });
  await a.run(undoDeleteRecord, birth.id, asEntered);
  await sync();
  expect((await a.current(birth)).averageWeightMilli).toBe(11_023);
  expect(a.setup().location(south).deletedAt).toBeUndefined();
});

test('a restored phone brings back what was left deleted and in use, among many that were not used', async () => {
  const { a, another, backUp, north } = await twoPhones();
  await a.run(changeFarm, async (change) => {
    for (let number = 0; number < 30; number++) {
      await change.remove(
        'locations',
        (await change.add('locations', { name: `No. ${number}` })).id,
      );
    }
    await change.remove('locations', north);
  });
  await backUp();
  const restored = await another();
  await backUp(restored.device);
  expect(restored.setup().locations.map(({ name }) => name)).toEqual(['North', 'South']);
});
