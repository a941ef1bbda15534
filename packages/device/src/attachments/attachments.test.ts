import { addDays, addMonths } from '@stockbook/domain/values/day';
import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { deleteRecord, reconcileRecord } from '../records/save-record';
import { attachmentsOf } from './read-attachments';
import { registerPage, rememberedProducts } from './read-treatments';
import {
  attachContact,
  attachNote,
  deleteAttachment,
  editAttachmentText,
  undoDeleteAttachment,
} from './save-attachment';
import { addTreatment, editTreatment } from './save-treatment';
import { addNamed } from '../setup/named-rows';

const DRENCH = { date: '2026-03-01', product: 'Triple oral', withholdDays: 14 };

async function twoMobs() {
  const farm = await testFarm();
  const { device, farmId, record, ewes, north, south } = farm;
  const price = { priceMode: 'total', totalCents: 100 };
  const purchase = await record('2025-01-01', 'purchase', 20, price);
  await record('2025-01-01', 'purchase', 30, { locationId: south });
  return {
    ...farm,
    purchase,
    atNorth: { stockTypeId: ewes, locationId: north },
    treat: (treated, health = {}, id?) =>
      addTreatment(device, farmId, treated, { ...DRENCH, ...health }, id),
    withheld: async (day, stockTypeId = ewes) =>
      (await farm.stockOf(stockTypeId, day)).withheld?.head,
  };
}

test('one mob treated on 1 March for 14 days is clear on 16 March', async () => {
  const { treat, withheld, atNorth } = await twoMobs();
  await treat(atNorth);
  expect(await withheld('2026-03-15')).toBe(20);
  expect(await withheld('2026-03-16')).toBeUndefined();
});

test('a mob’s treatment goes on the record that brought it there', async () => {
  const { treat, record, purchase, atNorth, lambs, north, south, steers } = await twoMobs();
  await record('2025-01-02', 'purchase', 30, { stockTypeId: lambs });
  const lambsAtNorth = { stockTypeId: lambs, locationId: north };
  const lambsBought = await treat(lambsAtNorth);
  for (let moved = 0; moved < 25; moved++) {
    await record('2025-02-01', 'transfer', 1, { stockTypeId: lambs, toLocationId: south });
  }
  expect((await treat(lambsAtNorth)).parentId).toBe(lambsBought.parentId);

  const intoFlock = { stockTypeId: lambs, toStockTypeId: atNorth.stockTypeId, toLocationId: north };
  const reclass = await record('2025-06-01', 'reclass', 5, intoFlock);
  await record('2025-07-01', 'death', 1);
  expect((await treat(atNorth)).parentId).toBe(reclass.id);
  expect((await treat(atNorth, { date: '2025-05-01' })).parentId).toBe(purchase.id);

  await expect(treat({ stockTypeId: steers })).rejects.toThrow('None of that stock was there');
  const unplaced = await record('2025-01-01', 'opening', 3, {
    stockTypeId: steers,
    locationId: undefined,
  });
  expect((await treat({ stockTypeId: steers })).parentId).toBe(unplaced.id);
});

test('a treatment keeps its place in the day through an edit, a delete and an undo', async () => {
  const { device, farmId, treat, record, withheld, atNorth, south } = await twoMobs();
  const { id } = await treat(atNorth);
  await record(DRENCH.date, 'purchase', 7);

  await editTreatment(device, farmId, id, { ...DRENCH, withholdDays: 21 });
  expect(await withheld('2026-03-20')).toBe(20);
  await deleteAttachment(device, farmId, id);
  expect(await withheld('2026-03-20')).toBeUndefined();
  await undoDeleteAttachment(device, farmId, id);
  expect(await withheld('2026-03-20')).toBe(20);
  await editTreatment(device, farmId, id, DRENCH, { parentType: 'location', parentId: south });
  expect(await withheld('2026-03-02')).toBe(30);
});

test('a bad treatment names its fields, and a double tap saves once', async () => {
  const { device, farmId, treat, atNorth } = await twoMobs();
  const fieldsOf = (health) =>
    treat(atNorth, health).catch(({ problems }) => problems.map(({ field }) => field));
  expect(await fieldsOf({ product: ' ', withholdDays: -1 })).toEqual([
    'health.product',
    'health.withholdDays',
  ]);
  expect(await fieldsOf({ date: addDays(device.today(), 1) })).toEqual(['health.date']);
  expect(await fieldsOf({ date: '' })).toEqual(['health.date']);

  const id = device.newId();
  await Promise.all([treat(atNorth, {}, id), treat(atNorth, {}, id)]);
  expect((await registerPage(device, farmId)).entries).toHaveLength(1);
});

test('the register pages through every treatment, and each product’s last use is remembered', async () => {
  const { device, farmId, treat, atNorth } = await twoMobs();
  const dates = Array.from({ length: 9 }, (_, at) => addMonths('2025-01-31', 2 * at));
  for (const [at, date] of dates.entries()) await treat(atNorth, { date, dose: `${at} mL` });
  await treat(atNorth, { date: '2025-01-05', product: 'TRIPLE  ORAL ', withholdDays: 99 });
  await treat(atNorth, { date: '2025-01-04', product: '5-in-1', withholdDays: 0 });

  const listed = [];
  for (
    let page = await registerPage(device, farmId);
    ;
    page = await registerPage(device, farmId, page.next)
  ) {
    listed.push(...page.entries);
    if (!page.next) break;
  }
  expect(listed.map(({ date }) => date).reverse()).toEqual(['2025-01-04', '2025-01-05', ...dates]);
  expect(listed[0].treated).toEqual([{ ...atNorth, head: 20 }]);
  expect(await rememberedProducts(device, farmId)).toMatchObject([
    { product: 'Triple oral', dose: '8 mL', withholdDays: 14 },
    { product: '5-in-1', withholdDays: 0 },
  ]);
});

test('a reconciled record takes notes and contacts, and a deleted one does not', async () => {
  const { device, farmId, purchase, record } = await twoMobs();
  const on = ({ id }) => ({ parentType: 'transaction', parentId: id });
  await reconcileRecord(device, farmId, purchase.id);
  const vet = await addNamed(device, farmId, 'contacts', { name: 'River Vets', role: 'vet' });
  await attachContact(device, farmId, on(purchase), vet.id);
  await attachContact(device, farmId, on(purchase), vet.id);
  const note = await attachNote(device, farmId, on(purchase), ' Two were lame. ');

  expect(note.text).toBe('Two were lame.');
  expect(await attachmentsOf(device, farmId, purchase.id)).toHaveLength(2);
  await expect(editAttachmentText(device, farmId, note.id, ' ')).rejects.toThrow('Write the note.');
  const death = await record('2025-02-01', 'death', 1);
  await deleteRecord(device, farmId, death.id);
  await expect(attachNote(device, farmId, on(death), 'Cast')).rejects.toThrow('has been deleted');
});
