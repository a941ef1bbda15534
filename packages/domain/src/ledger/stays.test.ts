import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../values/day';
import { grazingOn, noteStay } from './stays';

const day = (number) => addDays('2026-01-01', number);

/** Each step is [day, stock type, whether it is there afterwards]. */
function grazingAfter(steps, viewedOn) {
  const stays = [[], [], []];
  for (const [on, type, there] of steps) noteStay(stays[type], there, day(on));
  return grazingOn(stays, day(viewedOn));
}

test('grazing runs on while one mob follows another, or lambs become hoggets', () => {
  expect(
    grazingAfter(
      [
        [0, 0, true],
        [10, 0, false],
        [10, 1, true],
      ],
      400,
    ),
  ).toEqual({ state: 'grazed', days: 400 });
});

test('days grazed and rested equal a walk back through every day, or say that they are a floor', () => {
  const moves = fc.array(fc.tuple(fc.nat(3), fc.nat(2), fc.boolean()), {
    maxLength: 80,
    size: 'max',
  });
  const property = fc.property(moves, (played) => {
    let today = 0;
    const there = [false, false, false];
    const stockedOvernight = [];
    let lastSeen;
    const steps = played.map(([wait, type, stocked]) => {
      for (const end = today + wait; today < end; today++)
        stockedOvernight[today] = there.includes(true);
      if (stocked || there.includes(true)) lastSeen = today;
      there[type] = stocked;
      return [today, type, stocked];
    });
    const found = grazingAfter(steps, today);
    const nights = today - 1 - stockedOvernight.lastIndexOf(false);
    if (lastSeen === undefined) expect(found).toBeUndefined();
    else if (!there.includes(true))
      expect(found).toEqual({ state: 'rested', days: today - lastSeen });
    else if (found.orMore) expect(found.days).toBeLessThanOrEqual(nights);
    else expect(found).toEqual({ state: 'grazed', days: nights });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
