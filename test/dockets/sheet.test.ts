import { farmReport } from '@stockbook/device/reports/farm-report';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { expect, test } from 'vitest';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { figuresOf, importingFarm } from '../import/support';
import { FARM_YEAR } from '../support/farm-year';

const sheet = (columns, ...sales) =>
  [
    `Date,Kind,Stock type,Quantity,Docket,${columns}`,
    ...['Lambs', 'Steers', 'Heifers'].map((stock) => `2026-01-01,opening,${stock},1000`),
    ...sales.map((sale) => `2026-02-10,sale,${sale}`),
  ].join('\n');

const money = async (file) =>
  (await figuresOf(file)).dockets.map(({ docket, gross, fees, tax, payable }) => [
    docket,
    gross,
    fees,
    tax,
    payable,
  ]);

test('rows with the same text are one docket, and its fees and rate may be on any of them', async () => {
  const file = sheet(
    'Total weight,Price per kg,Price per head,Fees,Docket fees,Untaxed docket fees,Tax rate',
    'Lambs,250,AS 5521,,,118.50,0.75/hd,5.5%,,15',
    'Steers,12,E 77,5130,3.852,,,5%,,',
    'Lambs,200,as 5521,,,104,0.75/hd,960,,15',
    'Heifers,8,E 77,,,1150,,250,5/hd,10%',
  );
  expect(await money(file)).toEqual([
    ['AS 5521', 50_425, 4070.88, 6953.11, 53_307.23],
    ['E 77', 28_960.76, 1798.04, 2726.28, 29_889],
  ]);
});

test('a carcass weight prices the sale, beside its live weight', async () => {
  const file = sheet('Average weight,Carcass weight,Price per kg', 'Lambs,412,KS 1,42,7498.4,8.20');
  expect(await money(file)).toEqual([['KS 1', 61_486.88, 0, 0, 61_486.88]]);
});

test('a rate that is filled down counts once, a fee below zero is a premium, and a line at 0% is untaxed', async () => {
  const file = sheet(
    'Total price,Docket fees,Docket fees,Tax rate',
    'Lambs,1,A,100,5%,-20,10',
    'Lambs,1,A,100,5%,,0',
  );
  expect(await money(file)).toEqual([['A', 200, -10, 11, 221]]);
});

test('two firms may use one number', async () => {
  const file = sheet(
    'Total price,Contact',
    'Lambs,1,7,100,Works',
    'Lambs,1,7,110,',
    'Lambs,1,7,120,Yards',
  );
  expect((await money(file)).map(([, gross]) => gross)).toEqual([120, 210]);
});

test.each([
  [
    'Docket fees',
    ['960', '960'],
    'Row 5: Several rows of this docket have the same “Docket fees”.',
  ],
  ['Tax rate', ['15', '10'], 'Row 5: The rows of this docket differ in “Tax rate”.'],
  ['Tax rate', ['0.15', ''], 'Row 5: Tax rate “0.15” could be 15%.'],
  ['Docket fees', ['150%', ''], 'Row 5: Enter a percentage up to 100.'],
  ['Fees,Fees by name', ['10,Freight: 12', ','], 'Row 5: Fees and Fees by name do not agree.'],
  ['Docket fees by name', ['Freight twelve', ''], 'Row 5: “Freight twelve” is no list of fees.'],
  [
    'Reconciled,Docket amount paid',
    ['yes,190', 'yes,'],
    'Row 5: The amount paid is not what the docket comes to.',
  ],
])('%s of %j is refused', async (columns, cells, message) => {
  const file = sheet(`Total price,${columns}`, ...cells.map((cell) => `Lambs,1,A,100,${cell}`));
  await expect(figuresOf(file)).rejects.toThrow(message);
});

test('an exported farm imports to the same figures in every report, fees by name included', async () => {
  const farm = await importingFarm();
  await farm.add(
    sheet(
      'Average weight,Average carcass weight,Priced on,Price per kg,Price per head,Fees by name,Docket fees by name,Tax rate,Prices include tax,Unpaid,Docket line,Docket amount paid',
      'Lambs,412,KS 1,42,18.2,,8.20,,Levy: 0.75/hd; Premium: A; early: -2/hd untaxed,,15,,yes,,',
      'Lambs,10,KS 2,42,18.2,live,3.50,,,,,,,,1470.03',
      'Steers,1,Y 3,,,,,1000,,Freight: 100.01; Commission: 5.5%,15,yes,yes,2,',
      'Heifers,1,Y 3,,,,,1000,Tags: 3,,,,,1,',
      'Heifers,5,,,,,,,Freight: 80,,,,,,',
    ),
  );
  const file = await recordsSheetOf(farm.device, farm.farmId);
  const copy = await importingFarm();
  await copy.add(file);

  const withoutIds = (key, value) => (key === 'records' || key === 'recordId' ? undefined : value);
  const tablesOf = async ({ device, farmId }, name) =>
    JSON.parse(
      JSON.stringify((await farmReport(device, farmId, name, FARM_YEAR)).sections, withoutIds),
    );
  for (const name of REPORT_NAMES)
    expect(await tablesOf(copy, name)).toEqual(await tablesOf(farm, name));
  expect(await copy.figures()).toEqual(await farm.figures());
  expect((await farm.add(file)).recordCount).toBe(0);

  const [fees] = (await tablesOf(copy, 'trading')).find(({ key }) => key === 'fee').tables;
  expect(fees.rows.map(({ name, net }) => [name.value, net.value / 100])).toEqual([
    ['Commission', 95.65],
    ['Freight', 86.97],
    ['Levy', 309],
    ['Premium: A; early', -824],
    ['Tags', 2.61],
  ]);
  const [
    {
      tables: [owed],
    },
  ] = await tablesOf(copy, 'unpaid');
  expect(
    owed.rows.map(({ reference, days, payable }) => [
      reference.value,
      days.value,
      payable.value / 100,
    ]),
  ).toEqual([
    ['KS 1', 140, 71_178.56],
    ['Y 3', 140, 1786.99],
  ]);
});
