import { describe, expect, test } from 'vitest';
import { figuresOf, importingFarm } from './support';

const HEAD = 'Date,Kind,Stock type,Quantity';
const lines = (...rows) => rows.join('\n');

/** A sale of 100 lambs, with these further columns. */
const saleOf = (columns, cells) =>
  figuresOf(
    lines(
      `${HEAD},${columns}`,
      '2026-01-01,opening,Lambs,100',
      `2026-01-05,sale,Lambs,100,${cells}`,
    ),
  );

describe('a sale of 100 lambs', () => {
  test.each([
    ['Price per head,Avg kg', '$4.15/kg,40', 16_600, 0],
    ['Price per kg,Avg kg', '$150/hd,40', 15_000, 0],
    ['Total price', '$150 each', 15_000, 0],
    ['Total weight,$/kg', '40 kg avg,4.15', 16_600, 0],
    ['$ Head', '150', 15_000, 0],
    ['Unit $', '150', 15_000, 0],
    ['Avg LW,p/kg', '40,415', 16_600, 0],
    ['Total (ex GST),GST amount,Net $', '15000,2250,17250', 15_000, 0],
    ['Total price,$/kg', '15000,#DIV/0!', 15_000, 0],
    ['Avg liveweight,Avg carcass weight,c/kg cwt', '42,18.9,735', 13_891.5, 0],
    ['Avg LW,Avg CW,$/kg', '42,18.9,7.35', 13_891.5, 0],
    ['Avg LW,Avg CW,$/kg live', '42,18.9,3.30', 13_860, 0],
    ['Average weight,Weight basis,Carcass weight,Price per kg', '42,live,1890,7.35', 13_891.5, 0],
    ['Avg CW,Avg LW,$/kg,Gross', '18.9,42,7.35,13891.50', 13_891.5, 0],
    ['Gross,Commission,Freight,Total fees', '15000,825,220,1045', 15_000, 1045],
    ['Gross,Commission,Total deductions', '15000,825,1045', 15_000, 1045],
    ['Gross,Commission,Freight,Fees', '15000,825,220,1045', 15_000, 1045],
    ['Gross,Commission,Freight,Fees', '15000,825,220,15', 15_000, 1060],
    ['Gross,Commission %,Levy/hd,Transport cost', '15000,5.5,0.75,220', 15_000, 1120],
    ['Gross,Commission,Levy', '15000,5.5%,75c/hd', 15_000, 900],
    ['Gross,Commission %,Commission', '15000,5.5,825', 15_000, 825],
    ['Gross,Fees', '15000,10.00496', 15_000, 10],
  ])('with %s of %s comes to %d, with fees of %d', async (columns, cells, total, fees) => {
    expect((await saleOf(columns, cells)).trading).toMatchObject([{ quantity: 100, total, fees }]);
  });

  test.each([
    ['Proceeds', '15000', 'What does the column “Proceeds” hold?'],
    ['Price', 'TBC\n2026-01-06,bought,Lambs,5,150', 'What does the column “Price” hold?'],
    ['Rate', '150', 'What does the column “Rate” hold?'],
    ['Gross,Agent fee', '15000,825', 'What does the column “Agent fee” hold?'],
    ['Total,Total', '4000,15000', 'What does the column “Total” hold?'],
    ['Avg liveweight,c/kg cwt', '42,735', 'c/kg cwt needs a carcass weight.'],
    ['Avg cwt', '18.9', '“cwt” in Avg cwt could be 100 lb or carcass weight.'],
    ['Total price,Fees,Notes', '15,250,,', 'Row 3: It has more cells than the header.'],
    ['Buyer', '#N/A', 'Contact shows the spreadsheet error #N/A.'],
  ])('with %s of %s is not guessed at', async (columns, cells, message) => {
    await expect(saleOf(columns, cells)).rejects.toThrow(message);
  });
});

test('each row may use another of the price columns', async () => {
  const file = lines(
    `${HEAD},Average weight,Price per lb,Price per 100 lb`,
    '2026-01-05,purchase,Steers,144,845,,248.50',
    '2026-01-06,purchase,Steers,10,500,3.10,',
  );
  expect((await figuresOf(file, {}, { weightUnit: 'lb' })).trading[0].total).toBe(317_874.8);
});

test('a weight that is priced by the carcass is no live weight', async () => {
  const file = lines(
    `${HEAD},Avg wt,c/kg cwt`,
    '2026-01-01,opening,Lambs,10,40,',
    '2026-01-11,sale,Lambs,10,18.9,735',
  );
  expect((await figuresOf(file)).weightGain[0].gainPerDay).toBeNull();
});

test('a converted weight is rounded once', async () => {
  const file = lines(`${HEAD},Average weight`, '2026-01-05,opening,Ewes,57,376.88 lb');
  expect((await figuresOf(file)).onHand[0].averageWeight).toBe(170.9);
});

test.each([
  [',,,,Weight (kg),,Price,', `${HEAD},Total,Average,Total,Per head`],
  [`${HEAD},Weight (kg),,Price,`, ',,,,Total,Average,Total,Per head'],
])('a header in two rows, under %s, is read as one', async (...header) => {
  const rows = ['2026-01-05,purchase,Ewes,10,600,,1500,', '2026-01-06,purchase,Ewes,10,,70,,160'];
  expect(await figuresOf(lines(...header, ...rows))).toMatchObject({
    onHand: [{ quantity: 20, averageWeight: 65 }],
    trading: [{ total: 3100 }],
  });
});

test('a column that numbers the rows is not taken for the head count', async () => {
  const rows = [1, 2, 3].map((number) => `${number},2026-01-05,born,Lambs,20`);
  const file = lines('No.,Date,Kind,Class,Beasts', ...rows);
  await expect(figuresOf(file)).rejects.toThrow('No column was recognised as Quantity');
  expect((await figuresOf(file, { 'column:beasts': 'quantity' })).onHand[0].quantity).toBe(60);
});

test('wool in kg is priced by its quantity', async () => {
  const file = lines(
    'Date,Kind,Item,Qty (kg),c/kg',
    '2026-01-05,produced,Wool,2400,',
    '2026-01-06,sold,Wool,2000.5,350',
  );
  expect(await figuresOf(file)).toMatchObject({
    onHand: [{ quantity: 399.5, ageBands: null }],
    trading: [{ total: 7001.75 }],
  });
});

test('words and dashes beside a head count leave it livestock', async () => {
  const opening = (cells) =>
    figuresOf(
      lines(`${HEAD},Unit,Paddock,To paddock,Age in months`, `2026-01-05,opening,Ewes,${cells}`),
    );
  expect((await opening('20 ewes,-,n/a,–,2 yrs')).onHand).toMatchObject([
    { location: null, ageBands: [0, 0, 0, 20, 0] },
  ]);
  await expect(opening('20 approx')).rejects.toThrow('Quantity has “approx” after its number');
  await expect(opening('500 kg,t')).rejects.toThrow('Quantity is in kg, and the row’s unit is t.');
});

test('the noise of a spreadsheet’s arithmetic is not a fourth decimal', async () => {
  const file = lines(`${HEAD},Unit`, '2026-01-05,opening,Grain,0.0999999999999943,t');
  expect((await figuresOf(file)).onHand[0].quantity).toBe(0.1);
});

test('Paddock, From and To each give the place in the rows that use them', async () => {
  const file = lines(
    `${HEAD},Paddock,From,To`,
    '2026-01-01,opening,Ewes,50,North,,',
    '2026-01-02,bought,Ewes,10,,,North',
    '2026-01-03,moved,Ewes,25,,North,South',
    '2026-01-04,moved,Ewes,5,South,North,South',
    '2026-01-05,sold,Ewes,2,,South,',
  );
  expect((await figuresOf(file)).onHand).toMatchObject([
    { location: 'North', quantity: 30 },
    { location: 'South', quantity: 28 },
  ]);
});

test('a name takes its usual spelling, whatever its case or apostrophe', async () => {
  const rows = ['EWES.,1,Bob’s', "Ewes,1,Bob's", "Ewes,1,Bob's"].map(
    (row) => `2026-01-05,opening,${row}`,
  );
  expect((await figuresOf(lines(`${HEAD},Paddock`, ...rows))).onHand).toMatchObject([
    { stockType: 'Ewes', location: "Bob's", quantity: 3 },
  ]);
});

test('totals and filled-down formulas are left out, and a seller called Max is not', async () => {
  const file = lines(
    `Seller,${HEAD},Total price,$/hd`,
    'Max Hill,Jan 5 2026,bought,Ewes,10,1500,150',
    ',Jan 31 2026,Subtotal,,10,1500,',
    'Total Ag,Feb 5 2026,bought,Ewes,20,3000,150',
    ',,,,,$0.00,#DIV/0!',
    ',,,,30,4500,',
    'Checked by Sue',
  );
  expect((await figuresOf(file)).trading).toMatchObject([{ quantity: 30, total: 4500 }]);
});

test('a row added above a count that the farm has goes before that count', async () => {
  const farm = await importingFarm();
  const [opening, count] = ['2026-01-01,opening,Ewes,100', '2026-06-30,count,Ewes,93'];
  await farm.add(lines(HEAD, opening, count));
  const amended = lines(HEAD, opening, '2026-06-30,death,Ewes,4', count, '2026-06-30,sale,Ewes,3');
  await farm.add(amended);
  expect((await farm.figures()).reconciliation).toMatchObject([{ missing: 3, closing: 90 }]);
  expect(await farm.figures()).toEqual(await figuresOf(amended));
});
