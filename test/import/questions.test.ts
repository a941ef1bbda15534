import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { seededRandom } from '../../dev/seeded-random';
import { figuresOf, importingFarm } from './support';

const HEAD = 'Date,Kind,Stock type,Quantity';

test('a date that reads two ways is asked about, unless another row settles it', async () => {
  const file = `${HEAD}\n03/04/2026,birth,Lambs,5`;
  await expect(figuresOf(file)).rejects.toThrow('Is it 3 Apr 2026 or 4 Mar 2026?');

  const bornInMarch = async (text, answers?) => {
    const farm = await importingFarm();
    await farm.add(text, answers);
    return (await farm.figures({ from: '2026-03-01', to: '2026-03-31' })).reconciliation[0]?.born;
  };
  expect(await bornInMarch(file, { dateOrder: 'monthFirst' })).toBe(5);
  expect(await bornInMarch(file, { dateOrder: 'dayFirst' })).toBeUndefined();
  expect(await bornInMarch(`${file}\n04/25/2026,death,Lambs,1`)).toBe(5);
});

test('a number that reads two ways is asked about, unless another cell settles it', async () => {
  const file = 'Date;Kind;Stock type;Quantity;Unit;Total price\n2026-01-05;bought;Diesel;1,250;L;';
  const litres = async (text, answers?) => (await figuresOf(text, answers)).onHand[0].quantity;
  await expect(litres(file)).rejects.toThrow('“1,250” could be read two ways. Is it 1250 or 1.25?');
  expect(await litres(file, { decimalMark: 'point' })).toBe(1250);
  expect(await litres(`${file}2,50`)).toBe(1.25);
  expect(await litres(`${file}2413.47`)).toBe(1250);
});

test('unknown columns and words are mapped, and missing ones set for the whole file', async () => {
  const file =
    'Date,What,Beasts,Price\n2026-01-05,in,10,100\n2026-01-06,out,4,150\n2026-01-07,shorn,6,';
  await expect(figuresOf(file)).rejects.toThrow(/Quantity[^]*“Price”/);
  await expect(figuresOf(file, { 'column:beasts': 'quantity' })).rejects.toThrow(
    /Kind[^]*stock type/,
  );
  const answers = {
    'column:what': 'kind',
    'column:beasts': 'quantity',
    'column:price': 'pricePerHead',
    'all:stockType': 'Ewes',
  };
  await expect(figuresOf(file, answers)).rejects.toThrow('What kind of record is “in”?');
  const words = { 'word:in': 'purchase', 'word:out': 'sale', 'word:shorn': 'leaveOut' };
  expect((await figuresOf(file, { ...answers, ...words })).trading).toMatchObject([
    { stockType: 'Ewes', kind: 'purchase', total: 1000 },
    { stockType: 'Ewes', kind: 'sale', total: 600 },
  ]);
});

test.each([
  ['Average weight,Price per 100 lb', '144,845,248.50', 'lb', 302_374.8, 845],
  ['Average weight (lb),$/cwt', '144,845,248.50', 'kg', 302_374.8, 383.3],
  ['Total weight,Price per kg', '10,1000 lb,4', 'kg', 1814.37, 45.4],
  ['Total weight,Price per kg', '1,1,1.005', 'kg', 1.01, 1],
  ['Total price,Price per head', '347,50000,144.09', 'kg', 50_000, null],
  ['Total price,Price per head', '347,0,144.092219', 'kg', 50_000, null],
])('%s of %s on a farm in %s comes to %d', async (columns, cells, weightUnit, total, weight) => {
  const figures = await figuresOf(
    `${HEAD},${columns}\n2026-01-05,purchase,Steers,${cells}`,
    {},
    { weightUnit },
  );
  expect([figures.trading[0].total, figures.onHand[0].averageWeight]).toEqual([total, weight]);
});

test('every problem is named with its row, and nothing is imported', async () => {
  const farm = await importingFarm();
  const problems = (rows) =>
    farm
      .add([`${HEAD},Total price,Price per head`, ...rows].join('\n'))
      .catch(({ message }) => message.split('\n'));

  expect(
    await problems([
      '2026-01-05,purchase,Ewes,20',
      '2026-02-30,sale,Ewes,1',
      '2026-03-01,sale,Ewes,about 5',
      '2026-03-01,sale,Ewes,5,900,100',
      '2026-03-01,sale,Ewes,5,5k',
      '2026-03-01,purchase,,-5',
      '2026-03-01,sale,Ewes,1,250,250,7',
    ]),
  ).toEqual([
    'Row 3: “2026-02-30” is not a date. Write it like 2026-03-31.',
    'Row 4: Quantity “about 5” is not a number.',
    'Row 5: Total price and Price per head do not agree. Correct or clear one.',
    'Row 6: Total price has “k” after its number. Give the number alone.',
    'Row 7: Quantity cannot be below zero.',
    expect.stringContaining('Row 8: It has more cells than the header.'),
  ]);
  expect(await problems(['2026-01-05,purchase,Ewes,2.5', '2150-01-01,birth,Ewes,1'])).toEqual([
    'Row 2: Enter a whole number of head, from 1 to 100,000.',
    'Row 3: The date cannot be later than today.',
  ]);
  expect(await problems(['2026-01-05,purchase,Ewes,20', '2026-01-06,sale,Ewes,25'])).toEqual([
    'Row 3: Only 20 on hand for the sale of 25 Ewes on 6 Jan 2026.',
  ]);
  expect(farm.device.workingSet.setup(farm.farmId).stockTypes).toEqual([]);
});

test.each([
  [
    'a CSV that is not UTF-8',
    Buffer.from(`${HEAD}\n2026-01-05,birth,Bébés,5`, 'latin1'),
    'CSV UTF-8',
  ],
  ['UTF-16 text', Buffer.from(HEAD, 'utf16le'), 'CSV UTF-8'],
  ['an empty file', '', 'This file is empty.'],
  ['a header alone', HEAD, 'no rows below its header'],
  ['an unclosed quote', `${HEAD}\n2026-01-05,birth,"Lambs,5`, 'Row 2 has a quotation mark'],
  ['too many rows', `${HEAD}${'\n1'.repeat(260_000)}`, 'limit of 250,000 rows'],
  ['too many bytes', new Uint8Array(60_000_001), 'limit of 60 MB'],
  ['a damaged workbook', 'PK\x03\x04 cut short', 'damaged'],
  ['a zip of something else', zipSync({ 'a.xml': Buffer.from('<a/>') }), 'not a workbook'],
])('%s is refused with its cause', async (_, file, message) => {
  await expect(figuresOf(file)).rejects.toThrow(message);
});

test('a workbook that would unpack past the limit is refused before it is unpacked', async () => {
  const zip = Buffer.from(zipSync({ 'sheet.xml': seededRandom(1).bytes(400_000) }));
  const unpackedSizeAt = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(400_000_000, unpackedSizeAt);
  await expect(figuresOf(zip)).rejects.toThrow('limit of 300 MB');
});

test('a row that cannot be read hides no other problem, and blames no later sale', async () => {
  const file = [
    'Date,Kind,Class,Head',
    '2026-02-30,bought,Steers,100',
    '2026-03-01,born,Steers,1.5',
    '2026-06-01,sold,Steers,90',
  ].join('\n');
  const { message } = await figuresOf(file).catch((error) => error);
  expect(message.split('\n')).toEqual([
    expect.stringMatching(/^Row 2: .*not a date/),
    expect.stringMatching(/^Row 3: .*whole number of head/),
  ]);
});
