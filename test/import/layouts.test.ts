import { describe, expect, test } from 'vitest';
import { lines, opening } from './farmers-sheets';
import { farmWith, stockOf } from './records-read';

describe('69 cows', () => {
  test.each([
    [
      'other words',
      'Stock tally 2025',
      '',
      'Mob;Deaths;No. sold;Purchases;Date',
      'Cows;-;-;80;14.8.25',
      'Cows;1;10;0;20.9.25',
    ],
    [
      'each month’s opening brought forward',
      'Date,Class,Opening,Births,Sales,Deaths,Closing',
      '31/08/2025,Cows,80,0,0,1,79',
      '30/09/2025,Cows,79,0,10,0,69',
    ],
    [
      'the newest month first',
      'Date,Class,Opening,Sold,Died,Total',
      '30/09/2025,Cows,79,(10),,69',
      '31/08/2025,Cows,80,,(1),79',
    ],
    [
      'On and Off',
      'Date,Class,Details,On,Off',
      '14/08/2025,Cows,Bought,80,',
      '20/09/2025,Cows,Sold,,11',
    ],
    [
      'a tally at the side',
      'Date,Class,Bought,Sold,Tally',
      '14/08/2025,Cows,80,,80',
      ',Cows,,11,69',
    ],
    [
      'a balance brought forward',
      'Date,Stock,Particulars,No. in,No. out,On hand',
      '14/08/2025,Cows,Balance b/f,,,80',
      '20/09/2025,do.,Found dead in the creek,,1,79',
      '20/10/2025,do.,"Sold to Hill, 69 left",,10,69',
    ],
    [
      'one column with signs',
      'Date,Class,Notes,Change',
      '14/08/2025,Cows,Bought at the sale,+80',
      '20/09/2025,Cows,Autumn sale,-11',
    ],
    [
      'dates as headings',
      'Date,Event,Class,Head',
      '14/08/2025',
      ',Bought,Cows,80',
      '20/09/2025',
      ',Sold,Cows,−11',
    ],
    [
      'a total of all stock',
      'Date,Event,Class,Head,Total',
      '14/08/2025,Bought,Cows,69,69',
      '15/08/2025,Bought,Bulls,2,71',
      '16/08/2025,Sold,Bulls,2,69',
    ],
    [
      'a row for each month',
      'Month,Class,Opening,Sales,Killed,Closing',
      'Jul 2025,Cows,80,10,,70',
      'Aug 2025,Cows,70,,1,69',
    ],
    [
      'signs for headings',
      'Date,Mob,Type,+,-,Head',
      '14/08/2025,Cows,Purchase,80,,80',
      '15/08/2025,Cows,Sale,,11,69',
    ],
    [
      'signs and no kind',
      'Date,Description,Head,Notes',
      '14/08/2025,Cows,80,Bought at Hill',
      '15/08/2025,Cows,-11,Sold at Hill',
    ],
    [
      'a total beside a count',
      'Date,Event,Class,Head,Total',
      '14/08/2025,Opening,Cows,80,80',
      '16/08/2025,Counted,Cows,79,79',
      '17/08/2025,Sold,Cows,10,69',
    ],
  ])('are read from a sheet with %s', async (_, ...rows) => {
    const farm = await farmWith([lines(...rows)]);
    expect(await farm.stock()).toEqual({ Cows: 69 });
    expect((await farm.records()).filter(({ priceMode }) => priceMode)).toEqual([]);
  });
});

test.each([
  ['Date,Class,Bought,Missing', 'Cows,80,2', 'What does the column “Missing” hold?'],
  ['Date,Class,Bought,Sold,$/hd', 'Cows,80,2,900', '$/hd could be of more than one number'],
  ['Date,Class,Bought,Sold', 'Cows,-80,', 'Bought cannot be below zero.'],
  [
    'Date,Class,Details,In,Out',
    'Cows,From Hill,80,',
    'What kind of record is “From Hill”, under In?',
  ],
  ['Date,Class,In,Out', 'Cows,80,', 'what kind of record is a number under In?'],
  ['Date,Event,Class,Head,In,Out', 'Bought,Cows,80,,9000', 'What does the column “Out” hold?'],
  [
    'Date,Event,Class,Head,Freight,Total',
    'Bought,Cows,8,200,9000',
    'What does the column “Total” hold?',
  ],
  ['Date,Event,Class,Head,From', 'Bought,Cows,80,Hill', 'what is a name under From'],
  ['Date,Event,Class,Head', 'Sold,Cows,5\n15/08/2025,Sold,Cows,-5', 'Row 3 has a minus'],
])('%s over %s is not guessed at, even with --yes', async (header, cells, message) => {
  const farm = await farmWith();
  await expect(farm.add(lines(header, `14/08/2025,${cells}`), {}, { yes: true })).rejects.toThrow(
    message,
  );
});

test('a balance that does not add up is named once, and can be imported anyway', async () => {
  const farm = await farmWith();
  const sheet = lines(
    'Date,Class,Details,In,Out,Balance',
    '14/08/2025,Cows,Bought,80,,80',
    '20/09/2025,Cows,Died,,1,78',
    '20/10/2025,Cows,Sold,,10,68',
  );
  await expect(farm.add(sheet)).rejects.toThrow(/^Row 3: Balance is 78, but the rows come to 79.$/);
  await farm.add(sheet, {}, { yes: true });
  expect(await farm.stock()).toEqual({ Cows: 69 });
});

test('a lone Total that carries on from the farm’s stock is not money, and any other is', async () => {
  const farm = await farmWith([opening('Cows,80')]);
  await farm.add('Date,Event,Class,Head,Total\n14/08/2025,Sold,Cows,10,70');
  await farm.add('Date,Event,Class,Head,Total\n15/08/2025,Sold,Cows,10,9000');
  expect((await farm.records()).map(({ totalCents }) => totalCents)).toEqual([
    undefined,
    undefined,
    900_000,
  ]);
});

test('a tally’s price goes with the sale, and not the death beside it', async () => {
  const farm = await farmWith([opening('Cows,80')]);
  const { leftOut } = await farm.add('Date,Class,Sold,Died,$/hd\n14/08/2025,Cows,10,1,900');
  expect([leftOut, (await farm.figures()).trading]).toMatchObject([[], [{ total: 9000 }]]);
});

test.each([
  ['sold', '$/hd,Commission,Total', '150,825,14175', {}],
  ['sold', 'Avg kg,$/kg,Commission,Levy,Total price', '40,3.75,5%,75c/hd,14175', {}],
  ['sold', 'Commission,Net', '5.5%,14175', {}],
  ['sold', 'Gross,Net proceeds', '15000,14175', {}],
  ['sold', 'Fees,Total', '825,14175', { 'column:total': 'netPrice' }],
  ['bought', '$/hd,Freight,Total', '150,825,15825', {}],
])(
  '100 lambs %s with %s of %s are 15,000 with fees of 825',
  async (kind, columns, cells, answers) => {
    const farm = await farmWith([opening('Lambs,100')]);
    await farm.add(
      `Date,Event,Class,Head,${columns}\n14/08/2025,${kind},Lambs,100,${cells}`,
      answers,
    );
    expect((await farm.figures()).trading).toMatchObject([{ total: 15_000, fees: 825 }]);
  },
);

test('From is the vendor of a purchase, and To the buyer of a sale', async () => {
  const farm = await farmWith();
  const sheet = lines(
    'Date,Event,Class,Head,From,To',
    '14/08/2025,Bought,Cows,80,Hill Stud,North',
    '15/08/2025,Moved,Cows,20,North,South',
    '16/08/2025,Sold,Cows,10,South,Valley Meats',
  );
  expect(await farm.read(sheet)).toEqual([
    '2025-08-14 · Bought 80 Cows · North · Hill Stud',
    '2025-08-15 · Moved 20 Cows · North to South',
    '2025-08-16 · Sold 10 Cows · South · Valley Meats',
  ]);
  const noPaddocks =
    'Date,Event,Class,Head,From\n14/08/2025,Bought,Cows,80,Hill Stud\n15/08/2025,Died,Cows,1,';
  expect(await stockOf(noPaddocks)).toEqual({ Cows: 79 });
});

describe('a row for each animal', () => {
  test.each([
    ['Tag,Date,Weight,Buyer', '11,14/08/2025,500,Valley Meats'],
    ['Date,Calf,Cow,Sex,Weight', '14/08/2025,11,P4,H,38'],
    ['Tag,Type,Weight', '11,Cow,500'],
    ['Ear tag,Date died,Weight', '11,14/08/2025,500'],
  ])('under %s is not taken for a weighing', async (...rows) => {
    await expect(stockOf(lines(...rows))).rejects.toThrow('What happened to these animals?');
  });

  test('is one count, however a tag is spelt and whatever is noted beside it', async () => {
    const sheet = lines(
      'EID,Notes',
      '982 000124529577,',
      '9.82000124529578E+14,lame',
      '8000F580076C2BA9,',
      '982000124529578,thin',
    );
    expect(
      await stockOf(sheet, {
        'all:kind': 'count',
        'all:stockType': 'Cows',
        'all:date': '2025-08-14',
      }),
    ).toEqual({ Cows: 2 });
  });

  test.each([
    ['no header', '982 000124529577,14/08/2025,10:11:12', '982 000124529578,14/08/2025,10:11:14'],
    ['no tags', 'Date,Sex,Cause of death', '14/08/2025,m,Bloat', '15/08/2025,f,Bloat'],
  ])('is read with %s', async (_, ...rows) => {
    const farm = await farmWith([opening('Cows,10')]);
    await farm.add(lines(...rows), { 'all:kind': 'death', 'all:stockType': 'Cows' });
    expect(await farm.stock()).toEqual({ Cows: 8 });
  });

  test.each([
    ['Tag,Date 1,Weight 1,Date 2,Weight 2', '1,14/03/2025,300,13/04/2025,330'],
    ['Tag,Birth wt,Weaning wt,Yearling wt', '1,40,300,330'],
  ])('under %s is two weighings', async (...rows) => {
    const farm = await farmWith([opening('Steers,1')]);
    await farm.add(lines(...rows), {
      'all:stockType': 'Steers',
      'day:Weaning wt': '2025-03-14',
      'day:Yearling wt': '2025-04-13',
    });
    expect((await farm.figures()).weightGain).toMatchObject([{ gainPerDay: 1 }]);
  });

  test('in a calving book is dated by its birth', async () => {
    const farm = await farmWith();
    const sheet = lines(
      'Cow #,Calf #,Born,Sex,Birth wt',
      'P4,11,14/08/2025,H,38',
      'P5,12,16/08/2025,B,41',
    );
    expect(await farm.read(sheet, { 'all:kind': 'birth' })).toEqual([
      '2025-08-14 · 1 Calf born',
      '2025-08-16 · 1 Calf born',
    ]);
  });

  test('in a herd list leaves out those with a date sold, and asks of a status it does not know', async () => {
    const sheet = lines(
      'Tag,Class,DOB,Date sold,Status',
      '1,Cows,14/08/2020,,Active',
      '2,Cows,15/08/2020,20/01/2025,',
      '3,Cows,16/08/2020,,Open',
    );
    const told = { 'all:date': '2025-07-01' };
    await expect(stockOf(sheet, told)).rejects.toThrow('“Open” under Status');
    expect(await stockOf(sheet, { ...told, 'word:open status': 'here' })).toEqual({ Cows: 2 });
  });

  test('from a scale finds the farm’s named mobs, and a remark does not split a weighing', async () => {
    const farm = await farmWith([
      lines(
        'Date,Kind,Class,Mob,Head,Paddock',
        '2025-01-01,opening,Steers,Tops,2,River',
        '2025-01-01,opening,Steers,Tails,2,Hill',
      ),
    ]);
    const sheet = lines(
      'VID,Weight,Date,Mob,Notes',
      '1,500,14/08/2025,Tops,lame',
      '2,300,14/08/2025,Tails,',
      '3,520,14/08/2025,tops,',
    );
    expect(await farm.read(sheet)).toEqual([
      '2025-08-14 · Weighed 2 Steers · 510.0 kg average · Tops · River',
      '2025-08-14 · Weighed 1 Steer · 300.0 kg average · Tails · Hill',
    ]);
  });

  test('from a scale takes its unit and date order from the field codes', async () => {
    const farm = await farmWith([opening('Steers,1')]);
    const sheet = lines(
      'F01Boucle(16)isID,DW2Poids(lb),C44Jour(M/d/yyyy)notID',
      'A7,1000,3/4/2025',
    );
    expect(await farm.read(sheet, { 'all:stockType': 'Steers' })).toEqual([
      '2025-03-04 · Weighed 1 Steer · 453.6 kg average',
    ]);
  });

  test('asks where stock that is in several places was weighed', async () => {
    const farm = await farmWith([opening('Steers,2,River', 'Steers,2,Hill')]);
    await expect(farm.add('VID,Weight,Date,Mob\n1,500,14/08/2025,Steers')).rejects.toThrow(
      'Where are the Steers kept?',
    );
  });

  test('with a column for each weighing asks the year again where the months turn back', async () => {
    const farm = await farmWith([opening('Lambs,1')]);
    const sheet = lines('Lamb no,20 Nov,15 Jan (kg),Wt 2026-03-20', '7,20,30,40');
    await expect(farm.add(sheet, { year: '2025' })).rejects.toThrow(
      'In which year was “15 Jan (kg)”?',
    );
    const read = await farm.read(sheet, { year: '2025', 'year:15 Jan (kg)': '2026' });
    expect(read.map((words) => words.slice(0, 10))).toEqual([
      '2025-11-20',
      '2026-01-15',
      '2026-03-20',
    ]);
  });
});

test.each(['Jan,Feb', 'Jan-25,Feb-25', 'January 2025 (kg),February 2025 (kg)'])(
  'weighings headed %s are asked their days',
  async (headers) => {
    const farm = await farmWith([opening('Steers,1')]);
    const [sheet, [first, second]] = [`Tag,Mob,${headers}\n1,Steers,300,320`, headers.split(',')];
    await expect(farm.add(sheet)).rejects.toThrow(`On what day was “${first}”?`);
    await farm.add(sheet, { [`day:${first}`]: '2025-01-20', [`day:${second}`]: '2025-02-09' });
    expect((await farm.figures()).weightGain).toMatchObject([{ gainPerDay: 1 }]);
  },
);

test('animals with breeds and dated weights are the herd of a farm with no stock, and else a weighing', async () => {
  const sheet = lines('Tag,Class,Breed,Weight,Date weighed', '1,Cows,Angus,520,14/08/2025');
  expect(await (await farmWith()).read(sheet)).toEqual(['2025-08-14 · Started with 1 Cow']);
  expect(await (await farmWith([opening('Cows,1')])).read(sheet)).toEqual([
    '2025-08-14 · Weighed 1 Cow · 520.0 kg average',
  ]);
});

test('beside hay with no unit, a name that says nothing is asked its unit too', async () => {
  const rows = ['Hay,40', 'Ear tags,500', 'Ewes,5'].map((row) => `20/10/2025,Bought,${row}`);
  await expect(stockOf(lines('Date,Event,Class,Qty', ...rows))).rejects.toThrow(
    /^What is “Hay” counted in\?\nWhat is “Ear tags” counted in\?$/,
  );
});

test('a treatment log may give a clear date, “nil”, several tags, or all the livestock', async () => {
  const farm = await farmWith([opening('Ewes,10')]);
  const { id } = await farm.add(
    lines(
      'Date treated,Mob,Animal ID,Drug,Meat withholding,Withheld until',
      '14/08/2025,Ewes,"12, 13",Penicillin,,24/08/2025',
      '15/08/2025,All livestock,All,Vitamin B12,Nil,',
    ),
  );
  expect(await farm.records(id)).toMatchObject([
    { product: 'Penicillin', meatDays: 10, quantityMilli: 2000 },
    {
      product: 'Vitamin B12',
      meatDays: 0,
      quantityMilli: 0,
      stockTypeId: expect.stringMatching(/^[0-]+$/),
    },
  ]);
});
