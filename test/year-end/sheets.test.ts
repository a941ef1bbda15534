import { readHerd } from '@stockbook/device/animals/read-herd';
import { addAnimal } from '@stockbook/device/animals/save-animal';
import { yearProgress } from '@stockbook/device/year-end/progress';
import { ageUp, saveTally, saveValues } from '@stockbook/device/year-end/sheets';
import { withReadings } from '@stockbook/domain/animals/readings';
import { reconciliationReport } from '@stockbook/domain/reports/reconciliation';
import { beforeEach, expect, test } from 'vitest';
import { breedingFarm, YEAR } from './support';

const date = YEAR.to;

let farm, device, farmId, ewes, lambs, hoggets, north, south, becomes;
beforeEach(async () => {
  farm = await breedingFarm();
  ({ device, farmId, ewes, lambs, hoggets, north, south } = farm);
  becomes = { [lambs]: hoggets, [hoggets]: ewes };
  await farm.record('2024-07-01', 'opening', 100, { ageMonths: 40 });
  await farm.record('2024-07-01', 'opening', 30, { stockTypeId: hoggets, mob: 'Red tags' });
  await farm.record('2024-07-01', 'opening', 50, {
    stockTypeId: lambs,
    ageMonths: 9,
    mob: 'Blue tags',
  });
  await farm.record('2024-09-01', 'birth', 20, { stockTypeId: lambs, locationId: south });
});

const head = async (id) => ((await farm.stockOf(id))?.quantityMilli ?? 0) / 1000;
const count = (stockTypeId, locationId, quantity) => ({
  stockTypeId,
  locationId,
  quantityMilli: quantity * 1000,
});

test('a tally counts the whole farm in one save, or none of it', async () => {
  const counts = [count(ewes, north, 97), count(lambs, south, 0), count(lambs, north, 71.5)];
  await expect(saveTally(device, farmId, { date, counts })).rejects.toMatchObject({
    problems: [{ field: `${lambs}/${north}` }],
  });
  expect(await head(ewes)).toBe(100);

  counts[2] = count(lambs, north, 71);
  await saveTally(device, farmId, { date, counts });
  expect([await head(ewes), await head(hoggets), await head(lambs)]).toEqual([97, 30, 71]);
});

test('Age up takes each animal one class on, in its own paddock and mob, and a second tap does nothing', async () => {
  const saving = { id: device.newId() };
  await ageUp(device, farmId, { date, becomes }, saving);
  await ageUp(device, farmId, { date, becomes }, saving);
  expect([await head(ewes), await head(hoggets), await head(lambs)]).toEqual([130, 70, 0]);
  expect((await farm.stockOf(ewes)).locations).toMatchObject([
    { mobs: [{ mob: 'Red tags', quantityMilli: 30_000 }] },
  ]);
  expect((await farm.stockOf(hoggets)).locations).toMatchObject([
    { locationId: north, mobs: [{ mob: 'Blue tags', quantityMilli: 50_000 }] },
    { locationId: south, quantityMilli: 20_000 },
  ]);
});

test('Age up takes tagged animals one class on too', async () => {
  const ids = [];
  for (const stockTypeId of [lambs, hoggets]) {
    const { id } = await addAnimal(device, farmId, { vid: String(ids.length + 1) });
    await farm.record('2025-01-01', 'purchase', 1, { stockTypeId, ...withReadings([{ id }]) });
    ids.push(id);
  }
  await ageUp(device, farmId, { date, becomes });
  const herd = await readHerd(device, farmId);
  expect(ids.map((id) => herd.get(id).stockTypeId)).toEqual([hoggets, ewes]);
});

test('Age up refuses a circle, and names a later sale that it would leave short', async () => {
  await expect(
    ageUp(device, farmId, { date, becomes: { ...becomes, [ewes]: lambs } }),
  ).rejects.toThrow('leads back');
  await farm.record('2025-08-01', 'sale', 50, { stockTypeId: lambs });
  await expect(ageUp(device, farmId, { date, becomes })).rejects.toThrow('1 Aug 2025');
  expect(await head(hoggets)).toBe(30);
});

test('lambs that were not counted do not take over the hoggets’ count as they age up', async () => {
  await saveTally(device, farmId, {
    date,
    counts: [count(ewes, north, 100), count(hoggets, north, 30)],
  });
  await ageUp(device, farmId, { date, becomes });
  expect(await yearProgress(device, farmId, YEAR)).toMatchObject({ places: 3, counted: 1 });
});

test('a tally, Age up and values on the last day ask nothing, and each shows as done', async () => {
  const progress = () => yearProgress(device, farmId, YEAR);
  expect(await progress()).toMatchObject({
    places: 4,
    counted: 0,
    agedUpOn: undefined,
    grossProfitCents: undefined,
  });

  await farm.record(date, 'transfer', 5, { stockTypeId: lambs, toLocationId: south });
  const counts = [
    count(ewes, north, 98),
    count(hoggets, north, 30),
    count(lambs, north, 45),
    count(lambs, south, 24),
  ];
  await saveTally(device, farmId, { date, counts });
  await ageUp(device, farmId, { date, becomes });
  const valuesOf = (valueE4, ...ids) => ids.map((stockTypeId) => ({ stockTypeId, valueE4 }));
  await saveValues(device, farmId, {
    date: '2024-06-30',
    values: valuesOf(1_000_000, ewes, hoggets, lambs),
  });
  expect(await progress()).toMatchObject({
    places: 3,
    counted: 3,
    agedUpOn: date,
    staleValues: [ewes, hoggets],
  });

  await saveValues(device, farmId, { date, values: valuesOf(9_990_000, ewes, hoggets) });
  await saveValues(device, farmId, { date, values: valuesOf(1_100_000, ewes, hoggets) });
  expect(await progress()).toMatchObject({
    staleValues: [],
    closingCents: 197 * 11_000,
    grossProfitCents: 197 * 11_000 - 180 * 10_000,
  });
  const valuations = [];
  await farm.figures((...about) =>
    reconciliationReport(...about, {
      kinds: ['valuation'],
      visit: (entry) => entry.valueE4 && valuations.push(entry),
    }),
  );
  expect(valuations).toHaveLength(2);
});
