import fc from 'fast-check';
import { expect, test } from 'vitest';
import { day, paperRecords, paperSource } from '../../../../test/support/paper-farm';
import { Ledger } from '../ledger/ledger';
import { toSquareMetres } from '../map/area';
import { createSetup } from '../model/setup';
import { sumOf } from '../values/decimal';
import { buildReport } from './catalogue';
import { grazingReport } from './grazing';
import { tableLines } from './view/table-lines';

const type = (name, species, units?, ownerId?) => ({
  ...{ id: name, name, category: 'livestock', species, ownerId },
  stockUnitsMilli: units && units * 1000,
});
const paddock = (name, acres?, offFarm?) => ({
  ...{ id: name, name, offFarm },
  areaSquareMetres: acres && toSquareMetres(acres, 'acres'),
});
const setup = createSetup({
  farm: { name: 'Test Ranch', currency: 'USD', weightUnit: 'lb' },
  stockTypes: [
    type('Steers', 'beef', 1),
    type('Bulls', 'beef', 1.25),
    type('Ewes', 'sheep', 0.2),
    type('Alpacas', 'Alpacas'),
    type('Heifers', 'dairy', 0.8, 'Smith'),
    { id: 'Hay', name: 'Hay', category: 'other', unit: 'bales' },
  ],
  locations: [
    paddock('North', 3.6),
    paddock('South', 6.4),
    paddock('Barn'),
    paddock('Lease', 50, true),
  ],
  contacts: [{ id: 'Smith', name: 'Smith' }],
});

const [MAY_1, JUNE_1] = [121, 152];
const HEIFERS = { stockTypeId: 'Heifers' };

async function report(name, lines, from, to) {
  const view = await buildReport(name, paperSource(lines), { from: day(from), to: day(to) }, setup);
  const tables = view.sections.flatMap((section) => section.tables);
  const valuesOf = ({ row, title }) =>
    row ? Object.fromEntries(Object.entries(row).map(([key, cell]) => [key, cell?.value])) : title;
  return {
    ...view,
    headlines: Object.fromEntries(view.headlines.map(({ label, value }) => [label, value])),
    ...Object.fromEntries(tables.map((table) => [table.key, tableLines(table).map(valuesOf)])),
    columns: (key) => tables.find((table) => table.key === key).columns.map(({ label }) => label),
  };
}

test('75 AU in 3.6 acres from 1 to 10 June are 9 days, 675 unit-days and 187.5 an acre', async () => {
  const lines = [
    [JUNE_1, 'opening', 75],
    [JUNE_1 + 9, 'transfer', 75, { toLocationId: 'South' }],
  ];
  const { paddocks, headlines, rotation } = await report('grazing', lines, 0, JUNE_1 + 29);
  expect(paddocks).toMatchObject([
    { name: 'North', daysGrazed: 9, daysRested: 21, unitDays: 675, perArea: 187.5 },
    { name: 'South', daysGrazed: 21, daysRested: 9, unitDays: 1575 },
    { name: 'Total', area: 10, unitDays: 2250, perArea: 225 },
  ]);
  expect(headlines).toEqual({ 'Average AU carried': 75, 'Average AU per acre': 7500 });
  expect(rotation.paddocks).toEqual([
    { name: 'North', spells: [{ start: 0, end: 9, by: [0] }] },
    { name: 'South', spells: [{ start: 9, end: 30, by: [0] }] },
  ]);
});

const GRAZERS = [
  [MAY_1, 'arrived', 150, { ...HEIFERS, average: 500 }],
  [MAY_1 + 7, 'death', 1, HEIFERS],
  [MAY_1 + 28, 'left', 149, { ...HEIFERS, average: 542 }],
];

test('150 heifers come on 1 May, 1 dies on the 8th and 149 leave on the 29th: 597 head-weeks', async () => {
  const { owners } = await report('grazing', GRAZERS, MAY_1, MAY_1 + 30);
  expect(owners).toMatchObject([
    {
      name: 'Smith',
      arrived: 150,
      died: 1,
      left: 149,
      onHand: 0,
      headDays: 4179,
      headWeeks: 597_000,
      gained: 149 * 42,
      gain: 1.5,
    },
  ]);
});

test('an owner’s gains add up from one invoice to the next, drafts included', async () => {
  const lines = [
    [0, 'arrived', 10, { ...HEIFERS, average: 200 }],
    [20, 'weighing', 10, { ...HEIFERS, average: 220 }],
    [40, 'left', 4, { ...HEIFERS, average: 250 }],
  ];
  const gained = async (from, to) => (await report('grazing', lines, from, to)).owners[0].gained;
  expect([await gained(0, 29), await gained(30, 59), await gained(0, 59)]).toEqual([200, 120, 320]);
});

test('stock off the farm is on hand, and is not in the stocking rate', async () => {
  const lines = [
    [0, 'opening', 10],
    [0, 'opening', 70, { locationId: 'Lease' }],
  ];
  const grazing = await report('grazing', lines, 0, 9);
  expect(grazing.headlines).toEqual({ 'Average AU carried': 10, 'Average AU per acre': 1000 });
  expect(grazing.offFarm).toMatchObject([{ name: 'Lease', headDays: 700, headWeeks: 100_000 }]);
  const { headlines } = await report('stock', lines, 0, 9);
  expect(headlines).toEqual({ 'Head on hand': 80, 'AU on the farm': 10, 'AU per acre': 1000 });
});

test('feed counts in the paddock fed, and its store is no paddock', async () => {
  const hay = { stockTypeId: 'Hay', locationId: 'Barn' };
  const lines = [
    [0, 'opening', 100, hay],
    [1, 'used', 2.5, { ...hay, fedInId: 'South' }],
    [2, 'used', 4, { ...hay, fedInId: 'South' }],
    [3, 'used', 9, hay],
  ];
  const { paddocks, columns } = await report('grazing', lines, 0, 9);
  expect(paddocks.map((row) => [row.name, row['fed 1']])).toEqual([
    ['North', undefined],
    ['South', 6500],
    ['Total', 6500],
  ]);
  expect(columns('paddocks')).toContain('Hay fed (bales)');
});

test('stock with no units, and a paddock with no area, are named and not guessed at', async () => {
  const lines = [
    [0, 'opening', 5, { stockTypeId: 'Alpacas' }],
    [0, 'opening', 8, { locationId: 'Barn' }],
  ];
  const { paddocks, warnings } = await report('grazing', lines, 0, 9);
  expect(paddocks[1]).toMatchObject({ name: 'North', daysGrazed: 10, unitDays: undefined });
  expect(warnings).toEqual([expect.stringContaining('Alpacas'), expect.stringContaining('Barn')]);
});

test('stock on hand is subtotalled by species, with other people’s apart', async () => {
  const lines = [
    [0, 'opening', 10, { average: 900 }],
    [0, 'opening', 4, { stockTypeId: 'Bulls' }],
    [0, 'opening', 50, { stockTypeId: 'Ewes', average: 140 }],
    [0, 'arrived', 20, HEIFERS],
  ];
  const stock = await report('stock', lines, 0, 9);
  expect(stock.type).toMatchObject([
    ...['Sheep', { name: 'Ewes' }, 'Beef cattle', { name: 'Bulls' }, { name: 'Steers' }],
    { name: 'All beef cattle', quantity: 14_000, stockUnits: 15 },
    ...['Grazing for Smith', { name: 'Heifers', stockUnits: 16 }],
    { name: 'All own livestock', quantity: 64_000, stockUnits: 25 },
  ]);
  expect(stock.headlines).toMatchObject({
    'Head on hand': 64,
    'Grazing for others': 20,
    'AU on the farm': 41,
  });
  expect(stock.charts[0].series[0].values.at(0)).toBe(64);
});

test('each paddock’s figures are those of looking at it as every day ends', async () => {
  const place = fc.constantFrom('North', 'South', 'Lease');
  const line = fc
    .tuple(
      fc.nat(25),
      fc.constantFrom('birth', 'death', 'transfer', 'reclass', 'count'),
      fc.integer({ min: 1, max: 4 }),
      fc.constantFrom('Steers', 'Ewes'),
      place,
      place,
    )
    .map(([on, kind, head, stockTypeId, locationId, toLocationId]) => [
      ...[on, kind, head],
      {
        stockTypeId,
        locationId,
        toLocationId,
        toStockTypeId: kind === 'reclass' ? 'Bulls' : undefined,
      },
    ]);
  const property = fc.asyncProperty(
    fc.array(line, { maxLength: 30, size: 'max' }),
    fc.nat(12),
    async (random, from) => {
      const lines = [[0, 'opening', 3], ...random];
      const { paddocks } = await grazingReport(
        paperSource(lines),
        { from: day(from), to: day(20) },
        setup,
      );
      const evenings = Array.from({ length: 21 - from }, (_, at) =>
        Ledger.replay(paperRecords(lines.filter(([on]) => on <= from + at))).holdings(),
      );
      for (const { locationId, daysGrazed, daysRested, unitDays } of paddocks) {
        const here = evenings.map((all) =>
          all.filter((held) => held.locationId === locationId && held.quantityMilli > 0),
        );
        const micro = sumOf(
          here.flat(),
          (held) => held.quantityMilli * setup.stockType(held.stockTypeId).stockUnitsMilli,
        );
        const grazed = here.filter((stock) => stock.length > 0).length;
        expect([daysGrazed, daysRested, unitDays]).toEqual([
          grazed,
          here.length - grazed,
          micro / 1e6,
        ]);
      }
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 60 });
});

test('trading takes no average across species, and the reconciliation is of own stock alone', async () => {
  const sold = (stockTypeId, dollars) => ({
    stockTypeId,
    contactId: 'Smith',
    priceMode: 'perHead',
    pricePerHeadE4: dollars * 10_000,
  });
  const lines = [
    ...['Steers', 'Bulls', 'Ewes', 'Hay'].map((stockTypeId) => [0, 'opening', 10, { stockTypeId }]),
    [0, 'arrived', 20, HEIFERS],
    [1, 'sale', 3, sold('Steers', 1000)],
    [1, 'sale', 1, sold('Bulls', 3000)],
    [1, 'sale', 10, sold('Ewes', 100)],
  ];
  const trading = await report('trading', lines, 0, 9);
  const averages = (key) =>
    trading[key].map((row) => (row.name ? [row.species ?? row.name, row.perHead] : row));
  expect(averages('sale-type')).toEqual([
    ...['Sheep', ['Ewes', 100_00], 'Beef cattle', ['Bulls', 3000_00], ['Steers', 1000_00]],
    ...[
      ['All beef cattle', 1500_00],
      ['Total', undefined],
    ],
  ]);
  expect(averages('sale-contact')).toEqual([
    ['Sheep', 100_00],
    ['Beef cattle', 1500_00],
    ['Smith, in all', undefined],
    ['Total', undefined],
  ]);

  const { livestock, columns } = await report('reconciliation', lines, 0, 9);
  expect(livestock.slice(-2)).toMatchObject([
    { name: 'All beef cattle', opening: 20_000, sold: 4000, closing: 16_000 },
    { name: 'All livestock', opening: 30_000, sold: 14_000, closing: 16_000 },
  ]);
  expect(columns('livestock')).toContain('Home kill');
  expect(columns('other')).not.toContain('Born');
});
