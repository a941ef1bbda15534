import { applyImport, undoImport } from '@stockbook/device/import/apply-import';
import { planImport } from '@stockbook/device/import/plan-import';
import { goAhead } from '@stockbook/domain/corrections/question';
import { describe, expect, test } from 'vitest';
import { choosing } from '../support/choosing';
import { rowListOf } from '../support/row-list';
import { asked, correctedFarm, inShort, TODAY } from './support';

async function openedToday(head, fields = {}) {
  const farm = await correctedFarm();
  await farm.add(TODAY, 'opening', head, fields);
  const asRow = ([date, kind, quantity, location = 'North'], at) => ({
    ...{ row: at + 2, stockType: 'Ewes', location, names: {} },
    fields: { date, kind, quantityMilli: quantity * 1000 },
  });
  const plan = (rows) => planImport(farm.device, farm.farmId, rowListOf(rows.map(asRow)));
  const bringIn = async (rows, answer?) =>
    applyImport(farm.device, await plan(rows), 'last-year.csv', { answer });
  return { ...farm, plan, bringIn };
}

test('yesterday’s death offers to open earlier with 101, and today stays 100', async () => {
  const { add, head, records } = await openedToday(100);
  expect(await asked(add('2026-01-19', 'death', 1))).toMatchInlineSnapshot(`
    {
      "choices": [
        "Yes, open earlier with 101: Today stays 100 Ewes.",
        "No, open earlier with 100: Today becomes 99 Ewes.",
      ],
      "text": "The death of 1 Ewe on 19 Jan 2026 comes before the opening stock of 100 Ewes on 20 Jan 2026. Had they already gone when you gave that number?",
      "title": "Before your opening stock",
    }
  `);
  await add('2026-01-19', 'death', 1, {}, 'open-earlier');
  expect(inShort(await records())).toEqual(['2026-01-19 opening 101', '2026-01-19 death 1']);
  expect(head()).toEqual({ North: 100 });
});

test('last week’s purchase asks whether they are among the 100', async () => {
  const { add, head, records } = await openedToday(100);
  expect(await asked(add('2026-01-13', 'purchase', 20))).toMatchInlineSnapshot(`
    {
      "choices": [
        "Yes, open earlier with 80: Today stays 100 Ewes.",
        "No, these are extra: Today becomes 120 Ewes.",
      ],
      "text": "The purchase of 20 Ewes on 13 Jan 2026 comes before the opening stock of 100 Ewes on 20 Jan 2026. Are these among that opening stock?",
      "title": "Before your opening stock",
    }
  `);
  await add('2026-01-13', 'purchase', 20, {}, 'open-earlier');
  expect(inShort(await records())).toEqual(['2026-01-13 opening 80', '2026-01-13 purchase 20']);
  expect(head()).toEqual({ North: 100 });
});

test('extra stock is added, and is not asked about again', async () => {
  const { add, edit, head } = await openedToday(100);
  await edit(await add('2026-01-13', 'purchase', 20, {}, 'extra'), { quantityMilli: 25_000 });
  expect(head()).toEqual({ North: 125 });
});

test('the purchase of all of them makes the opening a count', async () => {
  const { add, records } = await openedToday(100, { ageMonths: 24 });
  await add('2026-01-13', 'purchase', 100, {}, 'count');
  expect(inShort(await records())).toEqual(['2026-01-13 purchase 100', `${TODAY} count 100`]);
});

test('an earlier treatment opens earlier to cover them, and they keep their age', async () => {
  const { treat, withheld, records } = await openedToday(100, { ageMonths: 24 });
  await treat('2025-11-20', 0, { meatDays: 91 }, 'open-earlier');
  expect(withheld()).toEqual({ North: 100 });
  expect((await records())[0]).toMatchObject({ date: '2025-11-20', ageMonths: 22 });
});

test('a block that opens later is no reason to ask about the first', async () => {
  const { add, south, head } = await correctedFarm();
  await add('2025-07-01', 'opening', 100);
  await add(TODAY, 'opening', 50, { locationId: south });
  await add('2025-09-01', 'death', 1);
  expect(head()).toEqual({ North: 99, South: 50 });
});

test('opening stock entered after the history offers to be a count', async () => {
  const { add, head } = await correctedFarm();
  await add('2025-07-01', 'purchase', 400);
  expect((await asked(add(TODAY, 'opening', 398))).text).toMatch('already has 400 Ewes at North');
  await add(TODAY, 'opening', 398, {}, 'count');
  expect(head()).toEqual({ North: 398 });
});

describe('last year, imported after today’s opening stock', () => {
  const LAST_YEAR = [
    ['2025-03-01', 'purchase', 500],
    ['2025-09-01', 'sale', 100],
  ];

  test('offers to make the opening a count, and today stays 400', async () => {
    const { plan, bringIn, head, records } = await openedToday(400);
    expect((await plan(LAST_YEAR)).onHand).toMatchObject([{ quantityMilli: 400_000 }]);
    expect(await asked(bringIn(LAST_YEAR, goAhead))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Yes, make the opening a count: Today stays 400 Ewes.",
          "No, open earlier with 400: Today becomes 800 Ewes.",
        ],
        "text": "2 records here are dated before the opening stock of 400 Ewes on 20 Jan 2026. Does your opening stock already allow for them?",
        "title": "Before your opening stock",
      }
    `);
    await bringIn(LAST_YEAR, choosing('count'));
    expect(inShort(await records()).at(-1)).toBe(`${TODAY} count 400`);
    expect(head()).toEqual({ North: 400 });
  });

  test('stays 400 when the file has them in another paddock', async () => {
    const { bringIn, head } = await openedToday(400);
    await bringIn(
      LAST_YEAR.map((row) => [...row, 'Old block']),
      choosing('count'),
    );
    expect(head()).toEqual({ North: 400 });
  });

  test.each([
    ['count', LAST_YEAR.map((row) => [...row, 'Old block'])],
    ['open-earlier', LAST_YEAR.slice(1)],
  ])('undoing it also undoes its mend: %s', async (value, rows) => {
    const { device, farmId, bringIn, records } = await openedToday(400);
    await undoImport(device, farmId, (await bringIn(rows, choosing(value))).id);
    expect(inShort(await records())).toEqual([`${TODAY} opening 400`]);
  });
});
