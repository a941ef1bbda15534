import { describe, expect, test } from 'vitest';
import { day, paperRecords, paperSetup, paperSource } from '../../../../test/support/paper-farm';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { describeMark, describeTreated, treatmentRegister } from '../reports/treatments';
import { createFormat } from '../values/format';
import { describeGroup, groupsDiffer, groupsOf, startingGroup } from './groups';
import { Ledger } from './ledger';
import { stockOnHand } from './stock-on-hand';
import { describeAges } from './stock-words';
import { withheldOn } from './withheld-stock';

const line = (kind, preset?) => (head, fields?) => [0, kind, head, { ...preset, ...fields }];
const [buy, sell, lose, count] = ['purchase', 'sale', 'death', 'count'].map((kind) => line(kind));
const move = line('transfer', { toLocationId: 'South' });
const treat = line('treatment', { product: 'Drench', meatDays: 14 });
const [tops, tail, south] = [{ mob: 'Tops' }, { mob: 'Tail' }, { locationId: 'South' }];
const ALL = 0;

const ledgerOf = (lines) => Ledger.replay(paperRecords(lines));
const stockOf = (lines, on = 0) =>
  stockOnHand(ledgerOf(lines).holdings(), day(on), paperSetup()).stockTypes[0];
const withheldOf = (lines, on = 0, figure = 'withheld') =>
  stockOf(lines, on).locations.map((here) => here[figure]?.head ?? 0);
const groupsAtNorth = (lines) =>
  groupsOf(ledgerOf(lines).holding({ stockTypeId: 'Steers', locationId: 'North' }), day(0));

/** The most withheld head that the last line could take. */
function stopOf(lines) {
  const records = paperRecords(lines);
  const last = records.pop();
  return withheldOn([Ledger.replay(records).withheldFrom(last).going], last.date)?.head ?? 0;
}

describe('which ones', () => {
  const mixed = [
    buy(100, { ageMonths: 22, average: 520 }),
    buy(50, { ageMonths: 7, average: 230 }),
  ];

  test('a move of 50 starts on the group of 50, and takes their age and weight', () => {
    const groups = groupsAtNorth(mixed);
    const young = startingGroup(groups, 50_000);
    expect(groupsDiffer(groups)).toBe(true);
    expect(describeGroup({ ...young, cameBy: 'purchase' }, 'kg', createFormat('en-NZ'))).toEqual({
      label: 'Bought 1 Jan 2024',
      detail: '7 months, 230.0 kg',
    });
    expect(stockOf([...mixed, move(50, young.which)]).locations).toMatchObject([
      { ageMonths: { youngest: 22 }, averageWeight: { weight: 520 } },
      { ageMonths: { oldest: 7 }, averageWeight: { weight: 230 } },
    ]);
  });

  test('lambs of one season are not worth telling apart', () => {
    expect(
      groupsDiffer(
        groupsAtNorth([
          [-40, 'birth', 5],
          [-2, 'birth', 9],
        ]),
      ),
    ).toBe(false);
  });

  test('an even mix of 100 from 300 and 100 is 75 and 25', () => {
    const ledger = ledgerOf([
      buy(300, { ageMonths: 24 }),
      buy(100, { ageMonths: 60 }),
      move(100, { evenMix: true }),
    ]);
    const moved = groupsOf(ledger.holding({ stockTypeId: 'Steers', ...south }), day(0));
    expect(moved.map(({ quantityMilli }) => quantityMilli)).toEqual([25_000, 75_000]);
  });

  test('a name travels with the animals, and a count of the mob counts those alone', () => {
    const lines = [
      buy(20, tops),
      buy(30, tail),
      move(25),
      count(18, { ...south, ...tops }),
      count(27, tail),
    ];
    expect(stockOf(lines).locations).toMatchObject([
      { mobs: [{ ...tail, quantityMilli: 27_000 }] },
      {
        quantityMilli: 23_000,
        mobs: [
          { ...tail, quantityMilli: 5000 },
          { ...tops, quantityMilli: 18_000 },
        ],
      },
    ]);
  });

  test('an age line is in a farmer’s words, and mentions stock of unknown age', () => {
    const aged = (...months) =>
      describeAges(stockOf(months.map((ageMonths) => buy(4, { ageMonths }))));
    expect([aged(7, 14), aged(27, 99), aged(3, 40, undefined)]).toEqual([
      '7–14 months old',
      '2 to 8 years old',
      '3 months to 3 years old, and 4 of unknown age',
    ]);
  });
});

describe('withholding', () => {
  const twoLots = [buy(20), treat(ALL), buy(20)];
  const twoMobs = [buy(100, tops), buy(100, tail)];
  const oneLamb = [buy(550), treat(1)];

  test.each([
    ['oldest-first settles nothing', [...twoLots, sell(20)], [20]],
    ['nor for a death', [...twoLots, lose(20)], [20]],
    ['nor for a short count', [...twoLots, count(20)], [20]],
    ['one of 550', [...oneLamb, sell(412)], [1]],
    ['30 of 100 moved in with 50', [buy(100), buy(50, south), treat(ALL), move(30)], [70, 30]],
    ['an open move counts at both ends', [...twoLots, move(15)], [20, 15]],
    ['the treated ones stayed', [...twoLots, move(15, { treatedOnes: 'stayed' })], [20, 0]],
    ['the treated ones went', [...twoLots, move(25, { treatedOnes: 'went' })], [0, 20]],
    [
      'an answer that the numbers rule out',
      [...twoLots, move(25, { treatedOnes: 'stayed' })],
      [15, 20],
    ],
    [
      'an answer from before more were known',
      [...twoLots, move(15, { treatedOnes: 'stayed', treatedHead: 1 })],
      [20, 15],
    ],
    ['the treated group moved', [...twoLots, move(20, { groupId: '0' })], [0, 20]],
    ['the other group moved', [...twoLots, move(20, { groupId: '2' })], [20, 0]],
    [
      'two products on the same 20',
      [buy(20), treat(ALL), treat(ALL, { product: 'Dip' }), buy(30), sell(10)],
      [20],
    ],
    [
      'one of two treated groups moved',
      [buy(20), ...twoLots, move(20, { groupId: '1' })],
      [20, 20],
    ],
    [
      'one of a mob, and the whole mob moved',
      [...twoMobs, treat(1, tops), move(100, tops)],
      [0, 1],
    ],
    ['two single head', [...oneLamb, treat(1)], [2]],
    [
      'a mob that the book may have wrongly drawn on',
      [...twoMobs, lose(3), treat(ALL, tops)],
      [100],
    ],
    ['a mob that the book does not have', [buy(20), treat(ALL, tops)], [20]],
    ['everywhere', [buy(5), buy(7, south), treat(ALL, { everywhere: true })], [5, 7]],
    [
      'all livestock here',
      [buy(5), buy(7, south), treat(ALL, { stockTypeId: ALL_LIVESTOCK })],
      [5, 0],
    ],
    ['found beside a treated mob', [buy(20), treat(ALL), count(23)], [23]],
    ['found beside one treated lamb', [...oneLamb, count(555)], [1]],
    ['0 days', [buy(20), treat(ALL, { meatDays: 0 })], [0]],
  ])('%s', (_, lines, head) => {
    expect(withheldOf(lines)).toEqual(head);
  });

  test.each([
    ['the other mob', [...twoMobs, treat(ALL, tops), sell(100, tail)], 0],
    [
      'the other mob, after deaths',
      [...twoMobs, lose(2), treat(ALL, tops), lose(1), sell(100, tail)],
      0,
    ],
    [
      'stock that the treated ones were moved in with',
      [
        buy(60),
        buy(40),
        buy(50, south),
        treat(ALL),
        move(30),
        sell(50, { ...south, groupId: '2' }),
      ],
      0,
    ],
    ['some of 550', [...oneLamb, sell(412)], 1],
    [
      'a group that is only the book’s guess',
      [...twoLots, sell(20), buy(10), sell(20, { groupId: '2' })],
      20,
    ],
  ])('the stop on selling %s', (_, lines, head) => {
    expect(stopOf(lines)).toBe(head);
  });

  test('each period runs from the last dose, and stock is clear the day after it', () => {
    const course = [buy(20), treat(ALL, { lastDoseOn: day(2), esiDays: 30, milkDays: 4 })];
    const on = (figure, ...days) => days.flatMap((each) => withheldOf(course, each, figure));
    expect([on('withheld', 16, 17), on('notForExport', 32, 33), on('milkWithheld', 6, 7)]).toEqual([
      [20, 0],
      [20, 0],
      [20, 0],
    ]);
  });

  test('a short product given to all does not stretch a long one given to a few', () => {
    const lines = [buy(550), treat(1, { product: 'Capsule', meatDays: 90 }), treat(ALL)];
    expect([withheldOf(lines, 14), withheldOf(lines, 15)]).toEqual([[550], [1]]);
  });

  test('the register has the head treated, and marks each sale with its answer', async () => {
    const sales = [
      sell(5, { treatedOnes: 'stayed' }),
      sell(412, { treatedOnes: 'anyway' }),
      sell(5),
      [20, 'sale', 5],
      [40, 'sale', 5],
    ];
    const source = paperSource([buy(550), treat(1, { esiDays: 30 }), ...sales]);
    const register = await treatmentRegister(source, { from: day(0), to: day(60) }, paperSetup());
    expect(describeTreated(register.treatments[0], paperSetup()).head).toBe(1);
    expect(register.sales.map(describeMark)).toEqual([
      'The treated ones stayed',
      'Sold anyway',
      'Inside a withholding period',
      'Not for export',
    ]);
  });
});
