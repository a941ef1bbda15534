import { moveWholePaddock } from '@stockbook/device/records/move-all';
import { reorderRecord } from '@stockbook/device/records/reorder';
import { writeRecords } from '@stockbook/device/records/write-records';
import { changeFarm } from '@stockbook/device/farm-change';
import { describe, expect, test } from 'vitest';
import { choosing } from '../support/choosing';
import { asked, correctedFarm, inShort, TODAY } from './support';

async function farmOf(head) {
  const farm = await correctedFarm();
  await farm.add('2025-10-01', 'opening', head);
  return farm;
}

describe('order within a day', () => {
  test.each([
    ['north', 'south'],
    ['south', 'north'],
  ])('98 counted at %s and %s, then that day’s move of 98, leaves 98', async (...places) => {
    const farm = await farmOf(100);
    for (const place of places) await farm.add(TODAY, 'count', 98, { locationId: farm[place] });
    const shown = [];
    const answer = ({ title, choices }) => {
      const value = title.includes('North') ? 'after' : 'before';
      shown.push(`${title} ${choices.find((each) => each.value === value).detail}`);
      return value;
    };
    await farm.record(TODAY, 'transfer', 98, { toLocationId: farm.south }, { answer });
    expect(shown.sort()).toEqual([
      'Which came first at North? The count shows 2 missing.',
      'Which came first at South? The count shows none missing or found.',
    ]);
    expect(farm.head()).toEqual({ South: 98 });
  });

  test('a count entered after the move that it came before is asked too', async () => {
    const { add, move, south, head } = await farmOf(100);
    await move(TODAY, 98);
    await add(TODAY, 'count', 97, { locationId: south });
    expect(await asked(add(TODAY, 'count', 98))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Before the transfer: The count shows 2 missing.",
          "After the transfer: The count shows 96 found.",
        ],
        "text": "Moved 98 Ewes from North to South on the same day. This count was:",
        "title": "Which came first at North?",
      }
    `);
    await add(TODAY, 'count', 98, {}, 'before');
    expect(head()).toEqual({ South: 97 });
  });

  test('a wrong answer can be put right, and an edit is not asked again', async () => {
    const { add, edit, head, device, farmId } = await farmOf(100);
    await add(TODAY, 'count', 93);
    const death = await add(TODAY, 'death', 1, {}, 'after');
    await edit(death, { quantityMilli: 2000 });
    expect(head()).toEqual({ North: 91 });
    await reorderRecord(device, farmId, death.id, { answer: choosing('before') });
    expect(head()).toEqual({ North: 93 });
  });

  test('the lines of one save are asked once, and keep their own order', async () => {
    const { add, device, farmId, ewes, north, south, records } = await farmOf(100);
    await add(TODAY, 'count', 40);
    const move = { kind: 'transfer', date: TODAY, stockTypeId: ewes, locationId: north };
    const lines = [10, 20, 30].map((head) => ({
      patch: { ...move, toLocationId: south, quantityMilli: head * 1000 },
    }));
    const questions = [];
    const answer = (question) => questions.push(question) && 'before';
    await changeFarm(device, farmId, (change) => writeRecords(change, lines, { answer }));
    expect(questions).toHaveLength(1);
    expect((await records()).map((each) => each.quantityMilli / 1000)).toEqual([
      100, 10, 20, 30, 40,
    ]);
  });

  test.each(['sale', 'transfer'])(
    'a purchase can move to the day of its first %s, and that to its day',
    async (kind) => {
      const { add, edit, south, records } = await correctedFarm();
      const purchase = await add('2026-01-05', 'purchase', 10);
      const next = await add(
        '2026-01-09',
        kind,
        10,
        kind === 'sale' ? {} : { toLocationId: south },
      );
      await edit(purchase, { date: '2026-01-09' });
      await edit(purchase, { date: '2026-01-07' });
      await edit(next, { date: '2026-01-07' });
      expect(inShort(await records())).toEqual(['2026-01-07 purchase 10', `2026-01-07 ${kind} 10`]);
    },
  );
});

describe('a later count', () => {
  test('is named when a late move would have it find stock', async () => {
    const { add, move, head } = await farmOf(10);
    await add('2025-11-20', 'count', 10);
    expect(await asked(move('2025-11-10', 10))).toMatchInlineSnapshot(`
      {
        "choices": [
          "It was after that count: Dates this 20 Nov 2025.",
          "Save anyway: The number counted stands.",
        ],
        "text": "The count of 10 Ewes on 20 Nov 2025 at North would show 10 found. It shows none missing or found now.",
        "title": "This changes a later count",
      }
    `);
    expect((await move('2025-11-10', 10, {}, 'after-count')).date).toBe('2025-11-20');
    expect(head()).toEqual({ South: 10 });
  });

  test('asks nothing of a death that explains its missing, and asks when that is deleted', async () => {
    const { add, remove } = await farmOf(100);
    await add('2025-11-30', 'count', 93);
    const death = await add('2025-11-20', 'death', 4);
    expect((await asked(remove(death))).text).toMatch(
      'would show 7 missing. It shows 3 missing now',
    );
  });

  test('is named when a whole paddock is moved late', async () => {
    const { add, device, farmId, north, south } = await farmOf(10);
    await add('2025-11-20', 'count', 10);
    const move = { date: '2025-11-10', locationId: north, toLocationId: south };
    expect((await asked(moveWholePaddock(device, farmId, move))).text).toMatch('10 found');
  });
});

describe('a death before a move of the whole paddock', () => {
  test.each([{}, { mob: 'Tops' }])('comes off that move, and each after it: %o', async (which) => {
    const { add, move, north, south, head, records } = await correctedFarm();
    await add('2025-10-01', 'opening', 100, which);
    await move('2025-11-10', 100, { totalWeightMilli: 6_000_000, ...which });
    await move('2025-11-20', 100, { locationId: south, toLocationId: north, ...which });
    await move('2025-11-30', 100, which);
    expect(await asked(add('2025-11-05', 'death', 1))).toEqual({
      title: 'They all moved later',
      text: 'Only 0 on hand: the transfer of 100 Ewes on 10 Nov 2025 needs the rest.',
      choices: [
        'Take 1 off that move: It becomes 99 head, North to South. Also lowers 2 later moves.',
      ],
    });
    await add('2025-11-05', 'death', 1, {}, 'lower-move');
    expect(head()).toEqual({ South: 99 });
    expect((await records())[2].totalWeightMilli).toBe(5_940_000);
  });

  test('is refused when they were all sold afterwards', async () => {
    const { add, move, south } = await farmOf(100);
    await move('2025-11-10', 100);
    await add('2025-11-20', 'sale', 100, { locationId: south });
    await expect(add('2025-11-05', 'death', 1, {}, 'lower-move')).rejects.toThrow(
      /^Only 0 on hand/,
    );
  });
});

test('"Only N on hand" holds for a mob, now and later', async () => {
  const { add, edit } = await farmOf(100);
  const purchase = await add('2025-11-01', 'purchase', 20, { mob: 'Tops' });
  await expect(add(TODAY, 'sale', 25, { mob: 'Tops' })).rejects.toThrow(/^Only 20 on hand$/);
  await expect(add(TODAY, 'sale', 200, { mob: 'Tops' })).rejects.toThrow(/^Only 20 on hand$/);
  await add(TODAY, 'sale', 15, { mob: 'Tops' });
  await expect(add('2025-12-01', 'death', 6, { mob: 'Tops' })).rejects.toThrow(
    'Only 5 on hand: the sale of 15',
  );
  await expect(edit(purchase, { quantityMilli: 10_000 })).rejects.toThrow('needs at least 15');
  await expect(edit(purchase, { mob: 'Tail' })).rejects.toThrow('needs at least 15 from this');
});
