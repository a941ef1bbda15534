import { expect, test } from 'vitest';
import { seededRandom } from '../../../../dev/seeded-random';
import { day } from '../../../../test/support/paper-farm';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { groupMeant, mobKey } from './cohort';
import { decodeHoldings, encodeHoldings } from './encode-holdings';
import { destinationOf, placeKey } from './placement';
import { Ledger } from './ledger';
import { withheldMilli } from './withheld';
import { withheldOn, withheldParts } from './withheld-stock';

const PLACES = ['Steers', 'Lambs'].flatMap((stockTypeId) =>
  ['North', 'South'].map((locationId) => ({ stockTypeId, locationId })),
);
const MOBS = ['Tops', 'Tail', 'Mids'];
const DAYS = [0, 2, 5, 9, 20, 45];
const PERIODS = ['meat', 'esi'];

/** A farm whose every animal is followed, beside the book that is kept of it. */
class Farm {
  ledger = new Ledger();
  animals = [];
  records = [];
  today = 0;

  constructor(private random) {}

  anyOf(animals, head) {
    const left = [...animals];
    return Array.from(
      { length: head },
      () => left.splice(this.random.between(0, left.length - 1), 1)[0],
    );
  }

  /** A place, and perhaps a mob or a group that the book lists there, with the animals that it truly means. */
  choose() {
    const { pick, chance } = this.random;
    const place = pick(PLACES);
    const listed = pick([...this.ledger.holding(place).cohorts.list(), undefined]);
    let which = listed?.mob ? { mob: listed.mob } : { groupId: listed?.group };
    if (chance(0.45)) which = chance(0.2) ? { mob: pick(MOBS) } : {};
    const group = groupMeant(which);
    const meant = this.animals.filter(
      (each) => each.at === placeKey(place) && (!group || each.group === group),
    );
    return { fields: { ...place, ...which }, meant };
  }

  record(kind, head, fields) {
    const { length } = this.records;
    return {
      id: `r${length}`,
      date: day(this.today),
      dayOrder: length,
      kind,
      quantityMilli: head * 1000,
      ...fields,
    };
  }

  write(record) {
    this.records.push(record);
    this.ledger.apply(record);
    // Nobody can ask for an unnamed group where the book does not list it.
    for (const each of this.animals) {
      const { cohorts } = this.ledger.holding(PLACES.find((place) => placeKey(place) === each.at));
      if (each.group.startsWith('r') && cohorts.sizeOf(each.group) === 0) each.group = 'unlisted';
    }
  }

  arrive() {
    const { pick, chance, between } = this.random;
    const fields = {
      ...pick(PLACES),
      mob: chance(0.4) ? pick(MOBS) : undefined,
      ageMonths: between(0, 30),
    };
    const record = this.record('purchase', between(1, 9), fields);
    for (let milli = 0; milli < record.quantityMilli; milli += 1000) {
      this.animals.push({
        at: placeKey(record),
        group: groupMeant(record) ?? record.id,
        doses: [],
      });
    }
    this.write(record);
  }

  treat() {
    const { pick, chance, between } = this.random;
    let { fields, meant } = this.choose();
    if (chance(0.15)) {
      const { stockTypeId, locationId } = fields;
      fields = chance(0.5)
        ? { stockTypeId, everywhere: true }
        : { stockTypeId: ALL_LIVESTOCK, locationId };
      meant = this.animals.filter(({ at }) => at.includes(fields.locationId ?? stockTypeId));
    }
    const head = meant.length > 0 && chance(0.5) ? between(1, Math.ceil(meant.length / 2)) : 0;
    const dose = { product: pick(['Drench', 'Dip']), meatDays: pick(DAYS), esiDays: pick(DAYS) };
    for (const each of head ? this.anyOf(meant, head) : meant)
      each.doses.push({ ...dose, on: this.today });
    this.write(this.record('treatment', head, { ...fields, ...dose }));
  }

  take() {
    const { pick, chance, between } = this.random;
    const { fields, meant } = this.choose();
    const onHand = this.ledger.meantBy(fields) / 1000;
    const most = Math.min(meant.length, onHand);
    if (most === 0) return;
    const going = this.anyOf(meant, chance(0.3) ? most : between(1, most));
    const kind = pick(['sale', 'death', 'count', 'transfer', 'transfer', 'reclass']);
    const record = this.record(kind, kind === 'count' ? onHand - going.length : going.length, {
      ...fields,
      evenMix: chance(0.2),
      ...(kind === 'reclass' && {
        toStockTypeId: fields.stockTypeId === 'Lambs' ? 'Steers' : 'Lambs',
      }),
      ...(['transfer', 'reclass'].includes(kind) && {
        toLocationId: pick(['North', 'South']),
        toMob: chance(0.2) ? pick(MOBS) : undefined,
      }),
    });
    if (placeKey(destinationOf(record)) === placeKey(record) && record.toLocationId)
      record.toMob = pick(MOBS);
    const treated = meant.filter((each) =>
      PERIODS.some((period) => holding(each, this.today, period).length),
    );
    const gone = treated.filter((each) => going.includes(each)).length;
    if (chance(0.5))
      record.treatedOnes = gone === 0 ? 'stayed' : gone === treated.length ? 'went' : 'anyway';

    const stopped = withheldMilli(this.ledger.withheldFrom(record).going, record.date) / 1000;
    this.require(
      stopped >= going.filter((each) => holding(each, this.today, 'meat').length).length,
      record,
    );
    for (const each of going) {
      each.at = record.toLocationId && placeKey(destinationOf(record));
      if (record.toMob) each.group = mobKey(record.toMob);
    }
    this.animals = this.animals.filter(({ at }) => at);
    this.write(record);
  }

  check() {
    const on = this.today + this.random.pick(DAYS);
    for (const place of PLACES) {
      const here = this.animals.filter(({ at }) => at === placeKey(place));
      for (const period of PERIODS) {
        const truly = here.map((each) => holding(each, on, period)).filter((doses) => doses.length);
        const { head = 0, products = [] } =
          withheldOn(withheldParts(this.ledger.holding(place)), day(on), period) ?? {};
        const named = truly
          .flat()
          .every((dose) => products.some(({ product }) => product === dose.product));
        this.require(named && head >= truly.length && head <= here.length, {
          place,
          on,
          period,
          head,
          truly: truly.length,
        });
      }
    }
  }

  require(holds, about) {
    if (!holds)
      expect.fail([...this.records, about].map((each) => JSON.stringify(each)).join('\n'));
  }
}

/** The doses that still withhold an animal. */
function holding({ doses }, on, period) {
  return doses.filter((dose) => dose[`${period}Days`] > 0 && on <= dose.on + dose[`${period}Days`]);
}

test.each([
  ['a mixed farm', 1200, 40, ['arrive', 'arrive', 'treat', 'take', 'take', 'take', 'take']],
  [
    'a farm of many small groups',
    12,
    400,
    [...Array(30).fill('arrive'), ...Array(9).fill('take'), 'treat'],
  ],
])(
  'on %s, the book never shows fewer withheld than truly are, whichever animals a record took',
  (_, farms, steps, actions) => {
    for (let seed = 1; seed <= farms; seed++) {
      const random = seededRandom(seed);
      const farm = new Farm(random);
      for (let step = 0; step < steps; step++) {
        if (random.chance(16 / steps)) farm.today += random.between(1, 4);
        farm[random.pick(actions)]();
        if (random.chance(0.1))
          farm.ledger = new Ledger(decodeHoldings(encodeHoldings(farm.ledger.everHeld())));
        farm.check();
      }
    }
  },
);
