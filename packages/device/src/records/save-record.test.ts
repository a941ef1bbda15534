import { expect, test } from 'vitest';
import { openNodeDevice } from '../../../../dev/node-device/node-device';
import { choosing } from '../../../../test/support/choosing';
import { reconcileRecord } from '../../../../test/support/reconcile-record';
import { testFarm } from '../../../../test/support/test-farm';
import { readFarm } from '../device';
import { editFarm } from '../setup/farms';
import { readTable } from '../store/rows';
import { deleteRecord, editRecord, unreconcileRecord } from './save-record';

const PRICE = { priceMode: 'total', totalCents: 100_000 };

test('a back-dated record may not take stock that a later one needs, and names that one', async () => {
  const { record } = await testFarm();
  await record('2025-03-01', 'purchase', 100);
  await record('2025-06-01', 'sale', 90);
  await expect(record('2025-04-01', 'death', 20)).rejects.toThrow(
    'Only 10 on hand: the sale of 90 Ewes on 1 Jun 2025 needs the rest.',
  );
  await expect(record('2025-06-02', 'sale', 25)).rejects.toThrow(/^Only 10 on hand$/);
  await expect(record('2025-04-01', 'death', 10)).resolves.toMatchObject({ kind: 'death' });
});

test('a purchase cannot be cut below, moved past or deleted from under a sale', async () => {
  const { record, device, farmId } = await testFarm();
  const { id } = await record('2025-03-01', 'purchase', 10);
  await record('2025-03-05', 'sale', 8);
  const needs = 'The sale of 8 Ewes on 5 Mar 2025 needs at least 8';
  await expect(editRecord(device, farmId, id, { quantityMilli: 7000 })).rejects.toThrow(needs);
  await expect(editRecord(device, farmId, id, { date: '2025-03-06' })).rejects.toThrow(needs);
  await expect(deleteRecord(device, farmId, id)).rejects.toThrow(needs);
  await expect(editRecord(device, farmId, id, { quantityMilli: 8000 })).resolves.toMatchObject({
    id,
  });
});

test('a count holds its balance when earlier records are added', async () => {
  const { record, stockOf, ewes } = await testFarm();
  await record('2025-06-01', 'opening', 100);
  await record('2025-06-30', 'count', 93);
  await record('2025-06-20', 'death', 4);
  await record('2025-06-30', 'death', 1, {}, { answer: choosing('before') });
  expect((await stockOf(ewes)).quantityMilli).toBe(93_000);
  await record('2025-06-30', 'death', 1, {}, { answer: choosing('after') });
  expect((await stockOf(ewes)).quantityMilli).toBe(92_000);
});

test('a move before the count is before the counts of both its places', async () => {
  const { record, stockOf, ewes, south } = await testFarm();
  await record('2025-06-01', 'opening', 100);
  await record('2025-06-30', 'count', 70);
  await record('2025-06-30', 'count', 30, { locationId: south });
  await record(
    '2025-06-30',
    'transfer',
    30,
    { toLocationId: south },
    { answer: choosing('before') },
  );
  expect((await stockOf(ewes)).locations.map((held) => held.quantityMilli)).toEqual([
    70_000, 30_000,
  ]);
});

test('a new record goes after the others of its date, though the clock has been set back', async () => {
  let nowMs = Date.parse('2026-06-01');
  const { record } = await testFarm(await openNodeDevice({ now: () => nowMs }));
  const purchase = await record('2025-03-01', 'purchase', 10);
  nowMs = Date.parse('2025-06-01');
  expect((await record('2025-03-01', 'sale', 10)).dayOrder).toBeGreaterThan(purchase.dayOrder);
});

test('a reconciled record is locked until it is unreconciled', async () => {
  const { record, device, farmId } = await testFarm();
  const { id } = await record('2025-03-01', 'purchase', 10, PRICE);
  await reconcileRecord(device, farmId, id);
  await expect(editRecord(device, farmId, id, { notes: 'late' })).rejects.toThrow('Unreconcile');
  await expect(deleteRecord(device, farmId, id)).rejects.toThrow('Unreconcile');
  await unreconcileRecord(device, farmId, id);
  expect((await editRecord(device, farmId, id, { notes: 'late' })).notes).toBe('late');
});

test.each([
  ['quantityMilli', '2025-03-01', 'birth', 0],
  ['quantityMilli', '2025-03-01', 'birth', 2.5],
  ['quantityMilli', '2025-03-01', 'birth', 100_001],
  ['date', '2150-01-01', 'birth', 1],
  ['date', '2025-02-30', 'birth', 1],
  ['totalWeightMilli', '2025-03-01', 'weighing', 1],
])('a bad %s is refused by name: %s, %s of %d', async (field, date, kind, quantity) => {
  const { record } = await testFarm();
  await expect(record(date, kind, quantity)).rejects.toMatchObject({ problems: [{ field }] });
});

test('the currency is fixed by the first price, and the weight unit is not', async () => {
  const { record, device, farmId } = await testFarm();
  await record('2025-03-01', 'purchase', 10, PRICE);
  await expect(editFarm(device, farmId, { currency: 'AUD' })).rejects.toThrow('currency is fixed');
  expect(await editFarm(device, farmId, { weightUnit: 'lb' })).toMatchObject({ currency: 'NZD' });
});

test('a full disk says so, and leaves neither the record nor its stock behind', async () => {
  const { record, device, farmId } = await testFarm();
  await device.store.read((sql) => sql.exec('PRAGMA max_page_count = 1'));
  const largerThanAPage = { earTags: 'x'.repeat(200_000) };
  await expect(record('2025-03-01', 'birth', 5, largerThanAPage)).rejects.toThrow(
    'storage is full',
  );
  expect(await readFarm(device, farmId, (farm) => readTable(farm, 'transactions'))).toEqual([]);
  expect(device.workingSet.list(farmId, 'balances')).toEqual([]);
});
