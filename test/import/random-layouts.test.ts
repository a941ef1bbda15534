import { addDays } from '@stockbook/domain/values/day';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { opening } from './farmers-sheets';
import { farmWith } from './records-read';

const TYPES = ['Cows', 'Steers', 'Heifers'];
const WORDS = [
  ['Bought', 'Purchases', 'Purchased'],
  ['Born', 'Births', 'Natural increase'],
  ['Sold', 'Sales', 'Sale'],
  ['Died', 'Deaths', 'Dead'],
];
/** Its first date settles whether day or month comes first. */
const START = '2025-08-14';

const someEvents = fc
  .array(
    fc.record({
      type: fc.constantFrom(...TYPES),
      kind: fc.nat(3),
      head: fc.integer({ min: 1, max: 900 }),
      days: fc.nat(2),
    }),
    { minLength: 3, maxLength: 25 },
  )
  .map((drawn) => {
    const stock = {};
    let date = START;
    return drawn.map(({ type, kind, head, days }, at) => {
      const out = kind > 1 && stock[type] > 1;
      const change = out ? -Math.min(head, stock[type] - 1) : head;
      stock[type] = (stock[type] ?? 0) + change;
      date = addDays(date, at && days * 5);
      return {
        date,
        type,
        kind: out ? kind : kind % 2,
        change,
        head: Math.abs(change),
        balance: stock[type],
      };
    });
  });

const someAnimals = fc
  .array(
    fc.record({
      type: fc.constantFrom(...TYPES),
      kg: fc.integer({ min: 300, max: 500 }),
      marked: fc.boolean(),
    }),
    { minLength: 3, maxLength: 25 },
  )
  .map((drawn) =>
    drawn.map((animal, at) => ({
      ...animal,
      marked: animal.marked || at === 0,
      vid: `A${at}`,
      eid: `982 0001245295${10 + at}`,
    })),
  );

const someHabits = fc.record({
  wording: fc.nat(2),
  dates: fc.nat(2),
  delimiter: fc.constantFrom(',', ';', '\t'),
  turn: fc.nat(7),
  titled: fc.boolean(),
  capitals: fc.boolean(),
});

/** Writes objects as a sheet, by one farmer's habits. */
function keeperWith({ wording, dates, delimiter, turn, titled, capitals }) {
  const pick = (...words) => words[wording];
  return {
    pick,
    stock: pick('Class', 'Mob', 'Stock'),
    day(date) {
      const [year, month, day] = date.split('-');
      return [date, `${day}/${month}/${year}`, `${+month}/${+day}/${year.slice(2)}`][dates];
    },
    sheet(rows) {
      const headers = Object.keys(rows[0]).map((_, at, all) => all[(at + turn) % all.length]);
      const top = [
        ...(titled ? [['Our book'], []] : []),
        headers.map((each) => (capitals && !TYPES.includes(each) ? each.toUpperCase() : each)),
      ];
      return Papa.unparse([...top, ...rows.map((row) => headers.map((each) => row[each]))], {
        delimiter,
      });
    },
  };
}

const EVENT_LAYOUTS = {
  'a column for each kind': ({ kind, head }, { pick }) =>
    Object.fromEntries(
      WORDS.map((words, at) => [pick(...words), at === kind ? head : pick('', 0, '-')]),
    ),
  'a column for each stock type': ({ kind, head, type }, { pick }) => ({
    [pick('Event', 'Details', 'Type')]: pick(...WORDS[kind]),
    ...Object.fromEntries(TYPES.map((each) => [each, each === type ? head : pick('', 0, '-')])),
  }),
  'In, Out and Balance': ({ kind, head, change, balance }, { pick }) => ({
    [pick('Details', 'Event', 'Particulars')]:
      `${pick(...WORDS[kind])}${pick(' this week', '', ', see diary')}`,
    [pick('In', 'No. in', 'Stock in')]: change > 0 ? head : '',
    [pick('Out', 'No. out', 'Stock out')]: change < 0 ? head : '',
    [pick('Balance', 'On hand', 'Total')]: balance,
  }),
  'minuses and a running total': ({ kind, change, balance }, { pick }) => ({
    Event: pick(...WORDS[kind]),
    [pick('Head', 'Qty', 'No. of head')]: change,
    [pick('Total', 'Running total', 'Balance')]: balance,
  }),
};

test.each(Object.entries(EVENT_LAYOUTS))(
  'a random farm written with %s is read back',
  async (_, write) => {
    const property = fc.asyncProperty(someEvents, someHabits, async (events, habits) => {
      const keeper = keeperWith(habits);
      const sheet = keeper.sheet(
        events.map((event, at) => {
          const [above, day] = [events[at - 1], keeper.day(event.date)];
          const cells = write(event, keeper);
          const stock =
            event.type === above?.type ? keeper.pick(event.type, '"', 'ditto') : event.type;
          return {
            Date: event.date === above?.date ? keeper.pick('', '"', day) : day,
            ...(!(event.type in cells) && { [keeper.stock]: stock }),
            ...cells,
          };
        }),
      );
      const farm = await farmWith([sheet]);
      expect(await farm.stock()).toEqual(
        Object.fromEntries(events.map(({ type, balance }) => [type, balance])),
      );
      expect(
        (await farm.records()).map(({ date, kind, quantityMilli, priceMode }) => [
          date,
          kind,
          quantityMilli,
          priceMode,
        ]),
      ).toEqual(
        events.map(({ date, kind, head }) => [
          date,
          ['purchase', 'birth', 'sale', 'death'][kind],
          head * 1000,
          undefined,
        ]),
      );
      expect((await farm.add(sheet)).recordCount).toBe(0);
    });
    await fc.assert(property, { seed: 18, numRuns: 15 });
  },
);

const meanKg = (animals, gain = 0) =>
  expect.closeTo(animals.reduce((sum, { kg }) => sum + kg, 0) / animals.length + gain, 0);
const marked = (animals) => animals.filter((each) => each.marked).length;

/** How each layout writes an animal, and what the animals of one type then come to. */
const ANIMAL_LAYOUTS = {
  'a herd list': {
    write: (animal, { pick, day }) => ({
      [pick('Tag', 'Tag #', 'Animal ID')]: animal.vid,
      [pick('Active', 'Status', 'Alive')]: animal.marked
        ? pick('Yes', 'Active', 'Y')
        : pick('no', 'Sold', 'N'),
      Acquired: day(START),
      Weight: animal.kg,
    }),
    onEmptyFarm: true,
    gives: (animals) => marked(animals) && { quantity: marked(animals) },
  },
  'a list of deaths': {
    write: (animal, { pick, day }) =>
      animal.marked && {
        [pick('Date', 'Died', 'Date of death')]: day(START),
        ID: animal.vid,
        Cause: `Cause ${animal.kg % 2}`,
      },
    answers: { 'all:kind': 'death' },
    gives: (animals) => ({ quantity: 30 - marked(animals) }),
  },
  'a reader’s tags': {
    write: (animal, { pick, day }) =>
      Array(animal.marked ? 2 : 1).fill({
        [pick('EID', 'RFID', 'Tag')]: animal.eid,
        Date: day(START),
      }),
    answers: { 'all:kind': 'count' },
    gives: (animals) => ({ quantity: animals.length }),
  },
  'a scale’s file': {
    write: (animal, { pick, day }) => ({
      EID: animal.marked ? animal.eid : '',
      [pick('Weight', 'Wt (kg)', 'Liveweight')]: animal.kg,
      Date: day(START),
    }),
    gives: (animals) => ({ averageWeight: meanKg(animals) }),
  },
  'a scale’s field codes': {
    write: (animal, { pick }) => ({
      'F01IDE(16)isID': animal.eid,
      [`DW2${pick('Peso', 'Poids', 'Gewicht')}()`]: animal.kg,
      'C44Dato(d/M/yyyy)notID': '3/4/2025',
    }),
    stockHeader: 'F21Mob()notID',
    gives: (animals) => ({ averageWeight: meanKg(animals) }),
  },
  'a column for each weighing': {
    write: (animal, { pick, day }) => ({
      Tag: animal.vid,
      [pick('', 'Wt ', 'Weight on ') + day(START)]: animal.kg,
      [pick('', 'Wt ', 'Weight on ') + day('2025-09-03')]: animal.kg + 20,
    }),
    gives: (animals) => ({ averageWeight: meanKg(animals, 20) }),
  },
  'a treatment log': {
    write: (animal, { pick, day }) =>
      animal.marked && {
        Date: day(START),
        Tag: animal.vid,
        [pick('Product', 'Treatment', 'Drug')]: 'Bolus',
        [pick('WHP', 'Withdrawal (days)', 'Withholding period')]: 900,
      },
    list: 'withheld',
    gives: (animals) => marked(animals) && { quantity: marked(animals) },
  },
};

test.each(Object.entries(ANIMAL_LAYOUTS))(
  'a random herd written as %s is read back',
  async (_, layout) => {
    const { write, gives, answers, onEmptyFarm, stockHeader, list = 'onHand' } = layout;
    const property = fc.asyncProperty(someAnimals, someHabits, async (animals, habits) => {
      const keeper = keeperWith(habits);
      const rows = animals.flatMap((animal) =>
        [write(animal, keeper) || []]
          .flat()
          .map((row) => ({ ...row, [stockHeader ?? keeper.stock]: animal.type })),
      );
      const types = [...new Set(animals.map(({ type }) => type))].sort();
      const farm = await farmWith(
        onEmptyFarm ? [] : [opening(...types.map((type) => `${type},30,${type} block`))],
      );
      await farm.add(keeper.sheet(rows), answers, { yes: true });
      expect((await farm.figures())[list]).toMatchObject(
        types.flatMap((stockType) => {
          const figures = gives(animals.filter(({ type }) => type === stockType));
          return figures ? { stockType, ...figures } : [];
        }),
      );
      expect((await farm.add(keeper.sheet(rows), answers)).recordCount).toBe(0);
    });
    await fc.assert(property, { seed: 18, numRuns: 8 });
  },
);
