import { describe, expect, test } from 'vitest';
import { asked, correctedFarm, inShort, TODAY } from './support';

async function boughtAndTreated(others = 0) {
  const farm = await correctedFarm();
  if (others) await farm.add('2026-01-01', 'opening', others);
  const purchase = await farm.add('2026-01-07', 'purchase', 25);
  return { ...farm, purchase, treatment: await farm.treat('2026-01-08') };
}

describe('correcting the purchase of treated stock', () => {
  test('to the day of the treatment saves, and all stay withheld', async () => {
    const { edit, purchase, withheld } = await boughtAndTreated();
    await edit(purchase, { date: '2026-01-08' });
    expect(withheld()).toEqual({ North: 25 });
  });

  test('to the day after asks, and offers to move the treatment too', async () => {
    const { edit, purchase, withheld, records } = await boughtAndTreated();
    expect(await asked(edit(purchase, { date: '2026-01-09' }))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Move the treatment too: To Ewes at North on 9 Jan 2026.",
          "Save anyway: They will show as clear to sell.",
        ],
        "text": "The treatment with Drench on 8 Jan 2026 at North would cover nothing. 25 head would lose their withholding.",
        "title": "The treatment would cover nothing",
      }
    `);
    await edit(purchase, { date: '2026-01-09' }, 'follow');
    expect(inShort(await records())).toEqual(['2026-01-09 purchase 25', '2026-01-09 treatment 0']);
    expect(withheld()).toEqual({ North: 25 });
  });

  test('asks even when the treatment still covers others', async () => {
    const { edit, purchase, withheld } = await boughtAndTreated(50);
    expect((await asked(edit(purchase, { date: '2026-01-09' }))).text).toMatch(
      '25 head would lose',
    );
    await edit(purchase, { date: '2026-01-09' }, 'keep');
    expect(withheld()).toEqual({ North: 50 });
  });

  test('to another paddock takes the treatment along', async () => {
    const { edit, purchase, withheld, south } = await boughtAndTreated();
    await edit(purchase, { locationId: south }, 'follow');
    expect(withheld()).toEqual({ South: 25 });
  });

  test('to fewer head, or by a late death, lifts nothing and asks nothing', async () => {
    const { edit, add, purchase, withheld } = await boughtAndTreated();
    await edit(purchase, { quantityMilli: 20_000 });
    await add('2026-01-07', 'death', 1);
    expect(withheld()).toEqual({ North: 19 });
  });

  test.each([TODAY, '2026-01-15'])(
    'by deleting it and entering it again asks whether these are the ones treated on %s',
    async (date) => {
      const { add, treat, remove, withheld } = await correctedFarm();
      const purchase = await add(date, 'purchase', 10);
      await treat(date);
      expect((await asked(remove(purchase))).title).toBe('The treatment would cover nothing');
      await remove(purchase, 'keep');
      expect((await asked(add(TODAY, 'purchase', 10))).title).toBe('Are these the ones treated?');
      await add(TODAY, 'purchase', 10, {}, 'before');
      expect(withheld()).toEqual({ North: 10 });
    },
  );

  test('entered again on a later day, beside others that were treated, asks too', async () => {
    const { add, remove, purchase, withheld } = await boughtAndTreated(50);
    await remove(purchase);
    expect(await asked(add(TODAY, 'purchase', 25))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Yes, these were treated: Dates the purchase 8 Jan 2026.",
          "Yes, and move the treatment: Dates the treatment 20 Jan 2026.",
          "No, these are others",
        ],
        "text": "The treatment with Drench on 8 Jan 2026 at North is missing stock that it was of.",
        "title": "Are these the ones treated?",
      }
    `);
    await add(TODAY, 'purchase', 25, {}, 'before');
    expect(withheld()).toEqual({ North: 75 });
  });

  test('entered again, it becomes the group that a treatment was of', async () => {
    const { add, treat, remove, withheld } = await correctedFarm();
    await add('2026-01-01', 'opening', 50);
    const purchase = await add('2026-01-07', 'purchase', 10);
    await treat('2026-01-08', 0, { groupId: purchase.id });
    await remove(purchase, 'keep');
    await add('2026-01-07', 'purchase', 10, {}, 'before', 'keep');
    expect(withheld()).toEqual({ North: 10 });
  });
});

describe('a move and a treatment', () => {
  test('treated where they went, and the move entered afterwards', async () => {
    const { add, treat, move, south, withheld } = await correctedFarm();
    await add('2026-01-01', 'opening', 40);
    expect(await asked(treat(TODAY, 0, { locationId: south }))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Save anyway",
        ],
        "text": "The book has no Ewes at South on 20 Jan 2026, so this treatment would cover nothing.",
        "title": "The treatment would cover nothing",
      }
    `);
    await treat(TODAY, 0, { locationId: south }, 'keep');
    expect(await asked(move(TODAY, 40))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Before the treatment: The treatment is of 40 head.",
          "After the treatment: The treatment covers nothing.",
        ],
        "text": "Treated all Ewes at South on the same day. This transfer was:",
        "title": "Which came first at South?",
      }
    `);
    await move(TODAY, 40, {}, 'before');
    expect(withheld()).toEqual({ South: 40 });
  });

  test('treated before they left, and entered after the move', async () => {
    const { add, treat, move, withheld } = await correctedFarm();
    await add('2026-01-01', 'opening', 100);
    await move(TODAY, 30);
    expect(await asked(treat(TODAY))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Before the transfer: The treatment is of 100 head.",
          "After the transfer: The treatment is of 70 head.",
        ],
        "text": "Moved 30 Ewes from North to South on the same day. This treatment was:",
        "title": "Which came first at North?",
      }
    `);
    await treat(TODAY, 0, {}, 'before');
    expect(withheld()).toEqual({ North: 70, South: 30 });
  });

  test('in to the yards, treated and out again, in that order, is asked nothing', async () => {
    const { add, treat, move, north, south, withheld } = await correctedFarm();
    await add('2026-01-01', 'opening', 100);
    await move(TODAY, 100);
    await treat(TODAY, 0, { locationId: south });
    await add(TODAY, 'weighing', 100, { locationId: south, averageWeightMilli: 60_000 });
    await move(TODAY, 100, { locationId: south, toLocationId: north });
    expect(withheld()).toEqual({ North: 100 });
  });

  test('a late move of some of them offers to treat those where they went', async () => {
    const { add, treat, move, withheld } = await correctedFarm();
    await add('2026-01-01', 'opening', 100);
    await treat('2026-01-10', 100);
    expect(await asked(move('2026-01-05', 30))).toMatchInlineSnapshot(`
      {
        "choices": [
          "These were treated too: Adds the treatment for Ewes at South on 10 Jan 2026.",
          "Save anyway: They will show as clear to sell.",
        ],
        "text": "The treatment with Drench on 10 Jan 2026 at North would cover only 70 head. 30 head would lose their withholding.",
        "title": "The treatment would miss some",
      }
    `);
    await move('2026-01-05', 30, {}, 'follow');
    expect(withheld()).toEqual({ North: 70, South: 30 });
  });

  test('undoing a move of treated stock lifts nothing', async () => {
    const { add, treat, move, remove, withheld } = await correctedFarm();
    await add('2026-01-01', 'opening', 550);
    await treat('2026-01-10', 1);
    await remove(await move('2026-01-12', 200));
    expect(withheld()).toEqual({ North: 1 });
  });
});

describe('lifting a withholding', () => {
  test('by deleting or shortening the treatment asks, and by lengthening it does not', async () => {
    const { remove, edit, treatment } = await boughtAndTreated();
    expect(await asked(remove(treatment))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Delete anyway: Only if the book had it wrong.",
        ],
        "text": "The treatment with Drench on 8 Jan 2026 withholds 25 Ewes at North until 6 Feb 2026. They would show as clear now.",
        "title": "This lifts a withholding",
      }
    `);
    expect((await asked(edit(treatment, { meatDays: 14 }))).text).toMatch('clear on 23 Jan 2026');
    await edit(treatment, { meatDays: 35, esiDays: 60 });
    expect((await asked(edit(treatment, { esiDays: 40 }))).text).toMatch('from export');
  });

  test('by re-dating a sale so that only fresh stock is left asks', async () => {
    const { add, edit } = await boughtAndTreated();
    await add('2026-01-12', 'purchase', 25);
    const sale = await add('2026-01-14', 'sale', 25, {}, 'anyway');
    expect((await asked(edit(sale, { date: '2026-01-10' }))).title).toBe(
      'This lifts a withholding',
    );
  });
});
