import { readFarm } from '@stockbook/device/device';
import { readPastImports, undoImport } from '@stockbook/device/import/apply-import';
import { editRecord } from '@stockbook/device/records/save-record';
import { readTable } from '@stockbook/device/store/rows';
import { importTemplate } from '@stockbook/files/records-sheet/template';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateFarm } from '../../bench/farm/generate';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { farmFigures } from '../../dev/replay/figures';
import { importFile } from '../../dev/replay/import-file';
import { farmYearCsv, farmYearExpected } from '../support/farm-year';
import { deviceOnSetDay } from '../support/set-day';
import { figuresOf, importingFarm, sorted } from './support';

const HEAD = 'Date,Kind,Stock type,Quantity,Location,To location';

const recordsOf = ({ device, farmId }) =>
  readFarm(device, farmId, (farm) => readTable(farm, 'transactions'));

test('a farm exported and imported gives the same reports, and adds nothing to itself', async () => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const device = await deviceOnSetDay();
    const farmId = await generateFarm(device, 400, seed);
    const file = await recordsSheetOf(device, farmId);
    const copy = await importingFarm();
    await copy.add(file);
    const range = { from: '2020-01-01', to: device.today() };
    expect(await copy.figures(range)).toEqual(sorted(await farmFigures(device, farmId, range)));
    expect((await importFile(device, farmId, file)).recordCount).toBe(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 5 });
});

test('the same file twice adds nothing, and two identical rows are two records', async () => {
  const farm = await importingFarm();
  const twins = '\n2026-01-05,birth,Lambs,2';
  expect((await farm.add(HEAD + twins.repeat(2))).recordCount).toBe(2);
  expect((await farm.add(HEAD + twins.repeat(2))).recordCount).toBe(0);
  expect((await farm.add(HEAD + twins.repeat(3))).recordCount).toBe(1);
});

test('an exported row keeps its text, takes a new id, and is known again after an edit', async () => {
  const [first, second] = [await importingFarm(), await importingFarm()];
  await first.add(
    'Date,Kind,Class,Head,Notes,Breed (custom)\n2026-01-05,birth,Lambs,2,=twins,Romney',
  );
  const file = await recordsSheetOf(first.device, first.farmId);
  await second.add(file);
  const [[original], [copy]] = [await recordsOf(first), await recordsOf(second)];
  expect(copy.id).not.toBe(original.id);
  expect([copy.notes, Object.values(copy.customValues)]).toEqual(['=twins', ['Romney']]);

  await editRecord(second.device, second.farmId, copy.id, {
    date: '2025-08-01',
    quantityMilli: 3000,
  });
  expect((await second.add(file)).recordCount).toBe(0);
});

test('a day keeps the file’s order, but its arrivals go before a sale that needs them', async () => {
  const day = (...rows) => figuresOf([HEAD, ...rows.map((row) => `2026-01-05,${row}`)].join('\n'));
  const chain = await day(
    'sale,Ewes,4,South',
    'transfer,Ewes,5,North,South',
    'purchase,Ewes,5,North',
  );
  expect(chain.onHand).toMatchObject([{ location: 'South', quantity: 1 }]);
  const counted = await day('count,Ewes,10,North', 'purchase,Ewes,5,North');
  expect(counted.onHand).toMatchObject([{ quantity: 15 }]);
});

test('an import may not take stock that a later record needs', async () => {
  const farm = await importingFarm();
  await farm.add(`${HEAD}\n2026-01-05,purchase,Ewes,100\n2026-06-01,sale,Ewes,90`);
  await expect(farm.add(`${HEAD}\n2026-04-01,death,Ewes,20`)).rejects.toThrow(
    'Row 2: Only 10 on hand for the death of 20 Ewes on 1 Apr 2026: the sale of 90 Ewes',
  );
});

test('an import is undone whole, unless later records rest on it, and can then be made again', async () => {
  const farm = await importingFarm();
  const { device, farmId } = farm;
  const year = await farm.add(farmYearCsv);
  const sale = await farm.add(`${HEAD}\n2026-07-01,sale,Steers,5,River`);
  await expect(undoImport(device, farmId, year.id)).rejects.toThrow('sale of 5 Steers');

  await undoImport(device, farmId, sale.id);
  await undoImport(device, farmId, year.id);
  expect((await farm.figures()).reconciliation).toEqual([]);
  expect(device.workingSet.setup(farmId)).toMatchObject({
    stockTypes: [],
    locations: [],
    contacts: [],
  });
  expect(await readPastImports(device, farmId)).toEqual([]);

  await farm.add(farmYearCsv);
  expect(await farm.figures()).toMatchObject(sorted(farmYearExpected));
});

test('the template imports as it stands', async () => {
  const { trading } = await figuresOf(importTemplate('kg'));
  expect(trading).toMatchObject([{ quantity: 80, total: 11_400, fees: 310 }]);
});
