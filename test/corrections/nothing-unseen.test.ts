import { readMisses, readWithheldSales } from '@stockbook/device/attention/misses';
import { readShortfalls } from '@stockbook/device/attention/shortfalls';
import { readFarm } from '@stockbook/device/device';
import { deleteRecord, editRecord, undoDeleteRecord } from '@stockbook/device/records/save-record';
import { findingsObserver } from '@stockbook/domain/ledger/findings';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { addDays } from '@stockbook/domain/values/day';
import { Refusal } from '@stockbook/domain/values/refusal';
import { expect, test } from 'vitest';
import { seededRandom } from '../../dev/seeded-random';
import { correctedFarm, TODAY } from './support';

const KINDS = [
  'opening',
  'purchase',
  'purchase',
  'sale',
  'death',
  'transfer',
  'transfer',
  'count',
  'weighing',
  'treatment',
];

/** By a plain replay: how much is amiss with each record. */
function amissIn(records) {
  const findings = [];
  const counted = (record, milli) =>
    findings.push({
      topic: milli > 0 ? 'found' : 'missing',
      record,
      quantityMilli: Math.abs(milli),
    });
  Ledger.replay(records, { ...findingsObserver(findings), counted });
  return new Map(findings.map((each) => [`${each.topic} ${each.record.id}`, each.quantityMilli]));
}

test.each([1, 2, 3, 4, 5, 6])(
  'no change makes another record worse unasked: seed %i',
  async (seed) => {
    const farm = await correctedFarm();
    const { device, farmId, north, south } = farm;
    const { pick, between } = seededRandom(seed);
    const someDay = () => addDays(TODAY, -pick([0, 1, 2, 10, 25]));
    const ids = [];
    const add = async (asking) => {
      const [kind, [locationId, other]] = [
        pick(KINDS),
        pick([
          [north, south],
          [south, north],
        ]),
      ];
      const own = {
        transfer: { toLocationId: other },
        weighing: { averageWeightMilli: 60_000 },
        treatment: { product: 'Drench', meatDays: 14, quantityMilli: pick([0, 5000]) },
      };
      const fields = { locationId, mob: pick([undefined, undefined, 'Tops']), ...own[kind] };
      ids.push((await farm.record(someDay(), kind, pick([5, 10, 20]), fields, asking)).id);
    };

    for (let step = 0; step < 60; step++) {
      const [before, id] = [amissIn(await farm.records()), pick([undefined, ...ids])];
      const change = pick(
        id
          ? [
              add,
              add,
              (asking) => editRecord(device, farmId, id, { date: someDay() }, asking),
              (asking) =>
                editRecord(device, farmId, id, { quantityMilli: between(1, 4) * 5000 }, asking),
              (asking) => pick([deleteRecord, undoDeleteRecord])(device, farmId, id, asking),
            ]
          : [add],
      );
      const titles = [];
      await change({
        answer: ({ title, choices }) => titles.push(title) && pick(choices).value,
      }).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });

      const worse = [...amissIn(await farm.records())]
        .filter(([key, milli]) => milli > (before.get(key) ?? 0))
        .map(([key]) => key);
      if (!titles.includes('A later record is short'))
        expect(worse.filter((key) => key.startsWith('shortfall'))).toEqual([]);
      const ownId = change === add ? ids.at(-1) : id;
      if (titles.length === 0) expect(worse.filter((key) => !key.endsWith(ownId))).toEqual([]);
      for (const read of [readMisses, readWithheldSales, readShortfalls])
        expect(await readFarm(device, farmId, (copy) => read(copy, 1))).toEqual([]);
    }
  },
);
