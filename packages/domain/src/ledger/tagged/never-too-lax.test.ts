import { expect, test } from 'vitest';
import { seededRandom } from '../../../../../dev/seeded-random';
import { Herd } from '../../animals/herd';
import { packReadings } from '../../animals/readings';
import { idOfEid } from '../../animals/tags';
import { addDays } from '../../values/day';
import { sumOf } from '../../values/decimal';
import { clearDayOf } from '../placement';
import { Ledger } from '../ledger';
import { NONE_WITHHELD, withheldMilli } from '../withheld';

const PLACES = ['north', 'south', 'east'];

/** Knows the truth of every animal, and writes records that list all, some or none of those concerned. */
function playFarm(seed) {
  const { pick, chance, between } = seededRandom(seed);
  const ledger = new Ledger();
  const animals = [];
  let date = '2026-01-01';
  const withheld = (some) => some.filter(({ clearOn }) => clearOn > date).length * 1000;

  for (let turn = 0; turn < 60; turn++) {
    date = addDays(date, between(0, 3));
    const locationId = pick(PLACES);
    const here = animals.filter(({ at }) => at === locationId);
    const kind = here.length
      ? pick(['purchase', 'transfer', 'transfer', 'treatment', 'sale', 'weighing', 'count'])
      : 'purchase';
    const mob =
      kind === 'purchase' ? pick(['Tops', 'Tail', undefined]) : chance(0.3) && pick(here).mob;
    const meant = here.filter((each) => !mob || each.mob === mob);
    const share = pick([0.3, 0.6, 1]);
    const concerned =
      kind === 'purchase'
        ? Array.from({ length: between(1, 6) }, (_, at) => ({
            id: idOfEid(String(1e14 + turn * 10 + at)),
            mob,
          }))
        : meant.filter(() => chance(share));
    // The user can mean only as many of a mob as the book shows, and a count of one is of its guess.
    const shown = ledger.meantBy({
      kind: 'sale',
      stockTypeId: 'ewes',
      locationId,
      mob: mob || undefined,
    });
    if (concerned.length === 0 || (kind !== 'purchase' && shown !== meant.length * 1000)) continue;
    const listedShare = pick([0, 0, 0.5, 1, 1]);
    const listed = concerned.filter(() => chance(listedShare));
    const isWeighed = kind === 'weighing' || (kind === 'transfer' && chance(0.3));
    const record = {
      ...{ id: `record ${turn}`, date, dayOrder: turn, kind, stockTypeId: 'ewes', locationId },
      mob: mob || undefined,
      quantityMilli: concerned.length * 1000,
      animals: packReadings(
        listed.map(({ id }) => ({
          id,
          weightMilli: isWeighed ? between(30, 60) * 1000 : undefined,
        })),
      ),
      ...(kind === 'weighing' && { averageWeightMilli: 50_000 }),
      ...(kind === 'treatment' && { product: pick(['Dip', 'Drench']), meatDays: between(5, 40) }),
      ...(kind === 'transfer' && {
        toLocationId: pick(PLACES.filter((each) => each !== locationId)),
        toMob: chance(0.2) ? 'Draft' : undefined,
      }),
    };
    const where = `seed ${seed}, ${record.id}`;
    if (kind === 'sale') {
      const going = withheldMilli(ledger.withheldFrom(record).going, date);
      expect(going, where).toBeGreaterThanOrEqual(withheld(concerned));
    }
    ledger.apply(record);

    if (kind === 'purchase') animals.push(...concerned);
    if (kind === 'count') for (const each of meant) each.at = undefined;
    for (const each of concerned) {
      each.at = kind === 'sale' ? undefined : (record.toLocationId ?? locationId);
      each.mob = record.toMob ?? each.mob;
      if (kind === 'treatment') each.clearOn = [each.clearOn ?? '', clearDayOf(record)].sort()[1];
    }

    for (const held of ledger.holdings()) {
      const there = animals.filter(({ at }) => at === held.locationId);
      expect(
        sumOf(held.cohorts.list(), (part) => part.quantityMilli),
        where,
      ).toBe(there.length * 1000);
      const most = withheldMilli(held.withholding?.all ?? NONE_WITHHELD, date);
      expect(most, where).toBeGreaterThanOrEqual(withheld(there));
    }
    const wrong = Herd.of(animals, ledger.everHeld()).all.filter(({ animal, status, ...now }) => {
      if (status === 'unplaced') return false;
      const isMisplaced = !now.lastSeen && animal.at !== (now.goneOn ? undefined : now.locationId);
      return isMisplaced || (animal.at && withheldMilli(now.withheld, date) < withheld([animal]));
    });
    expect(wrong, where).toEqual([]);
  }
}

test('with tags the book is never too lax, and never sure of a wrong place', () => {
  for (let seed = 1; seed <= 150; seed++) playFarm(seed);
});
