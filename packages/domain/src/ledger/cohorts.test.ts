import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '../values/decimal';
import { compareDrawOrder, copyOf, mobKey } from './cohort';
import { Cohorts } from './cohorts';

const MOBS = ['Tops', undefined];
const GROUPS = [mobKey('Tops'), 'unnamed'];

/** Tagged animals that came together can each have a birth date. */
const arrival = (madeOrder) =>
  [1, 2, 3, 4].map((bornOn) => ({
    ...{ bornOn, ageKnown: true, madeOn: 10, madeOrder, quantityMilli: 1000, arrivedMilli: 4000 },
    ...{ weight: undefined, group: GROUPS[madeOrder], mob: MOBS[madeOrder] },
  }));

const move = fc.record({
  from: fc.nat(1),
  how: fc.constantFrom('byTag', 'byTag', 'byTag', 'oldest', 'group', 'evenMix'),
  choice: fc.nat(11),
});

test('however stock moves, each animal is at one place, in draw order there and in its group', () => {
  const property = fc.property(fc.array(move, { minLength: 30, maxLength: 60 }), (moves) => {
    const places = [new Cohorts(), new Cohorts()];
    places[0].add({ cohorts: [...arrival(0), ...arrival(1)], guessedMilli: 0 });
    for (const { from, how, choice } of moves) {
      const group = GROUPS[choice % 2];
      const parts = places[from].list(group);
      const part = parts[(choice >> 1) % parts.length];
      if (!part) continue;
      places[1 - from].add(
        how === 'byTag'
          ? places[from].take(1000, undefined, false, [{ part, taken: copyOf(part, 1000) }])
          : places[from].take(2000, how === 'group' ? group : undefined, how === 'evenMix'),
      );
    }
    for (const place of places) {
      const all = place.list();
      expect(all).toEqual(all.toSorted(compareDrawOrder));
      expect(sumOf(all, (part) => part.quantityMilli)).toBe(place.sizeOf());
      for (const group of GROUPS)
        expect(place.list(group)).toEqual(all.filter((part) => part.group === group));
    }
    expect(new Set(places.flatMap((place) => place.list())).size).toBe(8);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
