import { describe, expect, test } from 'vitest';
import { day, paperSetup, paperSource } from '../../../../test/support/paper-farm';
import { weightGainReport } from './weight-gain';

async function gainsOf(lines, from = 0, to = 400, stockTypeId = 'Steers') {
  const range = { from: day(from), to: day(to) };
  const report = await weightGainReport(paperSource(lines), range, paperSetup());
  const row = report.find((each) => each.stockTypeId === stockTypeId);
  return [row.gainPerDay, row.averageChangePerDay];
}

const buy = (on, head, average, fields) => [on, 'purchase', head, { average, ...fields }];
const sell = (on, head, average, fields) => [on, 'sale', head, { average, ...fields }];
const weigh = (on, head, average, fields) => [on, 'weighing', head, { average, ...fields }];
const none = undefined;
const grown = [buy(0, 100, 300), weigh(30, 100, 330)];
const drafted = [buy(0, 100, 300), sell(30, 20, 360)];
const south = { locationId: 'South' };

test.each([
  ['a mob weighed twice', [buy(0, 20), weigh(1, 20, 50), weigh(11, 20, 60)], 1, 1],
  ['weighings with no stock on hand', [weigh(1, 20, 50), weigh(11, 20, 60)], none, 1],
  ['light stock bought in', [...grown, buy(31, 50, 200)], 1, -3.226],
  [
    'light stock bought in, then all weighed',
    [...grown, buy(31, 50, 200), weigh(61, 150, none, { total: 47600 })],
    1,
    0.284,
  ],
  ['a draft sold, then the rest weighed', [...drafted, weigh(60, 80, 352.5)], 1, 0.875],
  ['the tops sold on the day of a weighing', [...grown, sell(30, 20, 360)], 1, 1.167],
  [
    'two drafts weighed first',
    [buy(0, 100), weigh(0, 50, 280), weigh(0, 50, 320), weigh(30, 100, 330)],
    1,
    1,
  ],
  [
    'a sale by carcass weight',
    [buy(0, 10, 30), weigh(30, 10, 36), sell(60, 10, none, { averageCarcassWeightMilli: 18_900 })],
    0.2,
    0.2,
  ],
  [
    'three drafts weighed last',
    [buy(0, 100, 300), weigh(30, 20, 360), weigh(30, 50, 330), weigh(30, 30, 310)],
    1,
    1,
  ],
  ['a draft whose mates are not yet weighed', drafted, none, 2],
  ['a draft whose mates are sold by weight', [...drafted, sell(60, 80, 352.5)], 1, 0.875],
  [
    'a draft whose mates leave unweighed',
    [...drafted, [40, 'transfer', 80, { toLocationId: 'South' }]],
    2,
    2,
  ],
  ['a draft whose mates go missing', [...drafted, [40, 'count', 0]], 2, 2],
  [
    'a draft, and a weighing of another paddock',
    [...drafted, buy(0, 10, 300, south), weigh(60, 10, 330, south)],
    0.5,
    0.5,
  ],
  [
    'two paddocks weighed on different days',
    [...grown, buy(5, 100, 200, south), weigh(35, 100, 230, south)],
    1,
    -2,
  ],
  ['one weighing', [buy(0, 20, 50)], none, none],
  ['two weights on one day', [buy(0, 20, 50), weigh(0, 20, 48)], none, none],
])('%s', async (_, lines, perHead, inAverage) => {
  expect(await gainsOf(lines)).toEqual([perHead, inAverage]);
});

test('both weights must be inside the range', async () => {
  const lines = [...grown, weigh(60, 100, 345)];
  expect(await gainsOf(lines, 1, 59)).toEqual([none, none]);
  expect(await gainsOf(lines, 30, 60)).toEqual([0.5, 0.5]);
});

test('a gain belongs to the stock type on the later record', async () => {
  const lambs = { stockTypeId: 'Lambs' };
  const lines = [
    buy(0, 50, 30, lambs),
    [10, 'reclass', 50, { ...lambs, toStockTypeId: 'Hoggets', toLocationId: 'North' }],
    weigh(40, 50, 40, { stockTypeId: 'Hoggets' }),
  ];
  expect(await gainsOf(lines, 0, 40, 'Hoggets')).toEqual([0.25, none]);
  expect(await gainsOf(lines, 0, 40, 'Lambs')).toEqual([none, none]);
});

const reportOf = async (lines) =>
  (await weightGainReport(paperSource(lines), { from: day(0), to: day(400) }, paperSetup()))[0];

test('light steers moved away from heavy ones are compared with their own weight', async () => {
  const bought = [buy(0, 100, 520, { ageMonths: 22 }), buy(0, 50, 230, { ageMonths: 7 })];
  const moved = [0, 'transfer', 50, { groupId: '1', toLocationId: 'South', toMob: 'Weaners' }];
  expect(await reportOf([...bought, moved, weigh(60, 50, 278, south)])).toMatchObject({
    gainPerDay: 0.8,
    mobs: [{ mob: 'Weaners', gainPerDay: 0.8 }],
  });
});

test('mobs in one paddock are weighed apart, and each has its own gain', async () => {
  const [tops, tail] = [{ mob: 'Tops' }, { mob: 'Tail' }];
  const lines = [
    ...[buy(0, 60, 400, tops), buy(0, 40, 200, tail)],
    ...[weigh(50, 30, 440, tops), weigh(50, 40, 225, { mob: ' TAIL' }), weigh(50, 30, 460, tops)],
  ];
  expect(await reportOf(lines)).toMatchObject({
    gainPerDay: 0.8,
    mobs: [
      { mob: 'Tail', gainPerDay: 0.5, averageChangePerDay: 0.5 },
      { mob: 'Tops', gainPerDay: 1, averageChangePerDay: 1 },
    ],
  });
});

test('a draft counts once the rest are weighed, even as a mob named where it stands', async () => {
  const tops = [30, 'transfer', 20, { average: 370, toLocationId: 'South', toMob: 'Tops' }];
  const rest = [30, 'transfer', 80, { average: 320, toLocationId: 'North', toMob: 'Rest' }];
  expect(await gainsOf([buy(0, 100, 300), tops, rest])).toEqual([1, 1]);
  expect(await gainsOf([buy(0, 100, 300), rest, tops])).toEqual([1, 1]);
});

test.each([
  ['two purchases', [buy(0, 100, 300), buy(30, 50, 200)], true],
  ['a draft alone', drafted, true],
  ['weighings with no stock on hand', [weigh(1, 20, 50), weigh(11, 20, 60)], false],
  ['a mob weighed twice', grown, false],
])('whether no animals were weighed twice, for %s', async (_, lines, noneWeighedTwice) => {
  expect(await reportOf(lines)).toMatchObject({ noneWeighedTwice });
});

// Two groups of 30 calves, in kg: Kenward 1987, doi:10.2307/2347788.
describe("Kenward's calves", () => {
  const days = [0, 14, 28, 42, 56, 70, 84, 98, 112, 126, 133];
  const totals = {
    A: [6786, 6910, 7406, 7969, 8435, 8846, 9142, 9386, 9454, 9722, 9764],
    B: [6738, 6837, 7306, 7875, 8293, 8704, 8977, 9530, 9590, 9808, 9614],
  };
  test.each([
    ['A', 0, 0.746],
    ['B', 0, 0.721],
    ['B', 126, -0.924],
  ])('group %s from day %i gains %f kg a day', async (group, from, gain) => {
    const weighings = days.map((on, at) => weigh(on, 30, none, { total: totals[group][at] }));
    expect(await gainsOf([buy(0, 30), ...weighings], from, 133)).toEqual([gain, gain]);
  });
});
