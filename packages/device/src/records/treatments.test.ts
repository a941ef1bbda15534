import { goAhead } from '@stockbook/domain/corrections/question';
import { addDays, addMonths } from '@stockbook/domain/values/day';
import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { saveAlarm } from '../alarms/alarms';
import { stillWithheldNotes } from '../alarms/still-withheld';
import { groupsForForm } from './groups';
import { registerPage, rememberedProducts, treatmentsOn } from './read-treatments';
import { deleteRecord, editRecord, undoDeleteRecord } from './save-record';
import { saveTreatment } from './treatments';

const answer = goAhead;

async function twoPaddocks() {
  const farm = await testFarm();
  const { device, farmId, record, ewes, north, south } = farm;
  const purchase = await record('2025-01-01', 'purchase', 20);
  await record('2025-01-01', 'purchase', 30, { locationId: south });
  const drench = {
    date: '2026-03-01',
    stockTypeId: ewes,
    locationId: north,
    quantityMilli: 0,
    product: 'Triple oral',
    meatDays: 14,
  };
  return {
    ...farm,
    purchase,
    treat: (fields = {}, options = {}) =>
      saveTreatment(device, farmId, { ...drench, ...fields }, { answer, ...options }),
    withheld: async (day) => (await farm.stockOf(ewes, day)).withheld?.head,
    alarms: () => device.workingSet.list(farmId, 'alarms').filter(({ deletedAt }) => !deletedAt),
  };
}

test('stock treated on 1 March for 14 days is clear on 16 March', async () => {
  const { treat, withheld } = await twoPaddocks();
  await treat();
  expect([await withheld('2026-03-15'), await withheld('2026-03-16')]).toEqual([20, undefined]);
});

test('a treatment is shown on the record that it was started from, and no edit of that moves it', async () => {
  const { device, farmId, treat, record, withheld, ewes, north, south } = await twoPaddocks();
  const two = await record('2026-02-01', 'purchase', 2);
  const treatment = await treat({ startedFromId: two.id });
  await editRecord(device, farmId, two.id, { locationId: south }, { answer });
  expect(await withheld('2026-03-02')).toBe(20);
  for (const [parentType, parentId] of [
    ['transaction', two.id],
    ['stockType', ewes],
    ['location', north],
  ]) {
    expect(await treatmentsOn(device, farmId, { parentType, parentId }, 5)).toEqual([treatment]);
  }
  expect(
    await treatmentsOn(device, farmId, { parentType: 'location', parentId: south }, 5),
  ).toEqual([]);
});

test('a form is offered each group as it stood on its date, with its withholding', async () => {
  const { device, farmId, treat, record, purchase } = await twoPaddocks();
  await treat();
  await record('2026-03-02', 'purchase', 7, { mob: 'Culls' });
  expect(await groupsForForm(device, farmId, purchase, '2026-02-01')).toHaveLength(1);
  const [bought, culls] = await groupsForForm(device, farmId, purchase, '2026-03-02');
  expect(bought).toMatchObject({
    which: { groupId: purchase.id },
    cameBy: 'purchase',
    withheld: { head: 20 },
  });
  expect([culls.which, culls.withheld]).toEqual([{ mob: 'Culls' }, undefined]);
  await expect(record('2026-03-03', 'sale', 8, culls.which)).rejects.toThrow('Only 7 on hand');
});

test('a bad treatment names its fields, and a double tap saves once', async () => {
  const { device, farmId, treat } = await twoPaddocks();
  const fieldsOf = (fields) =>
    treat(fields).catch(({ problems }) => problems.map(({ field }) => field));
  expect(await fieldsOf({ product: ' ', meatDays: undefined })).toEqual(['product', 'meatDays']);
  expect(await fieldsOf({ date: addDays(device.today(), 1) })).toEqual(['date']);
  expect(await fieldsOf({ lastDoseOn: '2026-02-28' })).toEqual(['lastDoseOn']);

  const id = device.newId();
  await Promise.all([treat({}, { id }), treat({}, { id })]);
  expect((await registerPage(device, farmId)).entries).toHaveLength(1);
});

test('the product leaves the shed in the same save, and follows the treatment', async () => {
  const {
    device,
    farmId,
    treat,
    record,
    stockOf,
    withheld,
    diesel: drum,
    north,
  } = await twoPaddocks();
  await record('2025-01-01', 'opening', 5, { stockTypeId: drum });
  const use = (quantityMilli) => ({
    productUse: { stockTypeId: drum, locationId: north, quantityMilli },
  });
  const inShed = async (day?) => (await stockOf(drum, day)).quantityMilli;

  await expect(treat({}, use(6000))).rejects.toMatchObject({
    problems: [
      { field: 'productUse.quantityMilli', message: expect.stringMatching(/^Only 5 on hand/) },
    ],
  });
  expect(await withheld('2026-03-02')).toBeUndefined();

  const { id } = await treat({}, use(1500));
  const opened = await editRecord(device, farmId, id, { date: '2026-03-05' }, { answer });
  expect([await inShed('2026-03-04'), await inShed()]).toEqual([5000, 3500]);
  await treat({}, { opened, ...use(2000) });
  await deleteRecord(device, farmId, id, { answer });
  expect(await inShed()).toBe(5000);
  await undoDeleteRecord(device, farmId, id, { answer });
  expect(await inShed()).toBe(3000);
  await treat({}, { opened, productUse: null });
  expect(await inShed()).toBe(5000);
});

test('the clearing alarm follows its treatment, and keeps what the user changed', async () => {
  const { device, farmId, treat, alarms } = await twoPaddocks();
  const opened = await treat({}, { alarm: true });
  const { id } = await treat({ product: 'Dip' }, { opened });
  expect(alarms()).toMatchObject([{ title: 'Dip withholding clears', dueOn: '2026-03-16' }]);

  const own = { title: 'Book the truck', dueOn: '2026-03-14', dueTime: '18:00', repeat: 'none' };
  await saveAlarm(device, farmId, own, id);
  await treat({ meatDays: 21 }, { opened, alarm: true });
  await deleteRecord(device, farmId, id, { answer });
  expect(alarms()).toEqual([]);
  await undoDeleteRecord(device, farmId, id, { answer });
  expect(alarms()).toMatchObject([{ ...own, dueOn: '2026-03-21' }]);
});

test('the clearing alarm says when another product still withholds that stock, wherever it has gone', async () => {
  const { device, farmId, treat, record, south } = await twoPaddocks();
  const { id } = await treat();
  const note = async () => (await stillWithheldNotes(device, farmId, [id])).get(id);
  expect(await note()).toBeUndefined();
  await record('2026-03-02', 'transfer', 20, { toLocationId: south });
  await treat({ date: '2026-03-03', locationId: south, product: 'Pour-on', meatDays: 35 });
  expect(await note()).toBe('Still withheld until 8 Apr 2026: Pour-on');
});

test('the register pages through every treatment and marked sale, and each product’s last use is remembered', async () => {
  const { device, farmId, treat, record, ewes, north } = await twoPaddocks();
  const dates = Array.from({ length: 9 }, (_, at) => addMonths('2025-01-31', 2 * at));
  await record('2025-06-04', 'sale', 5);
  for (const [at, date] of dates.entries()) await treat({ date, dose: `${at} mL` });
  await treat({ date: '2025-01-05', product: 'TRIPLE  ORAL', meatDays: 99 });
  await treat({ date: '2025-01-04', product: '5-in-1', meatDays: 0 });

  let page = await registerPage(device, farmId);
  const listed = [...page.entries];
  while (page.next) listed.push(...(page = await registerPage(device, farmId, page.next)).entries);
  expect(listed.map(({ date }) => date).reverse()).toEqual(
    ['2025-01-04', '2025-01-05', '2025-06-04', ...dates].sort(),
  );
  expect(listed[0].treated).toEqual([{ stockTypeId: ewes, locationId: north, head: 15 }]);
  expect(await rememberedProducts(device, farmId)).toMatchObject([
    { product: 'Triple oral', dose: '8 mL', meatDays: 14 },
    { product: '5-in-1', meatDays: 0 },
  ]);
});
