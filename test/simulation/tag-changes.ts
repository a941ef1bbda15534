import assert from 'node:assert/strict';
import { mergeAnimals } from '@stockbook/device/animals/merge-animals';
import { editAnimal } from '@stockbook/device/animals/save-animal';
import { finishRun, startRun, takeReading } from '@stockbook/device/animals/yard-run';
import { readingsOf } from '@stockbook/domain/animals/readings';
import { goAhead } from '@stockbook/domain/corrections/question';

/** Few, so that phones that are apart often scan the same new one. */
const EIDS = Array.from({ length: 8 }, (_, at) => `999 00000000010${at}`);

/** A run that was cut short is carried on. */
async function runTheYard({ device, farmId, random, pick, words }) {
  const place = { stockTypeId: pick('stockTypes').id, locationId: pick('locations').id };
  await startRun(device, farmId, { kind: 'weighing', ...place });
  for (let left = random.between(2, 5); left > 0; left--) {
    const weightMilli = random.between(38, 45) * 1000;
    await takeReading(device, farmId, { tag: random.pick(EIDS), weightMilli });
  }
  await finishRun(device, farmId, { fields: { reference: words } }, { answer: goAhead });
}

/** More of `USER_CHANGES`. */
export const TAG_CHANGES = [
  ['scan tags', 3, runTheYard],
  [
    'edit or merge animals',
    1,
    ({ device, farmId, random, pick, words }) =>
      random.chance(0.5)
        ? editAnimal(device, farmId, pick('animals').id, { notes: words })
        : mergeAnimals(device, farmId, pick('animals').id, pick('animals').id),
  ],
];

export function checkAnimals({ animals, transactions, revisions }) {
  const live = animals.filter(({ deletedAt }) => !deletedAt);
  assert.equal(new Set(live.map(({ eid }) => eid)).size, live.length, 'Doubled: an animal');
  for (const record of transactions.filter(({ deletedAt }) => !deletedAt)) {
    for (const { id } of readingsOf(record))
      assert(
        live.some((animal) => animal.id === id),
        `Lost: the animal ${id} of ${record.id}`,
      );
  }
  const scan = revisions.find(
    ({ outcome, version }) => outcome === 'conflict' && !version.updatedAt,
  );
  assert(!scan, `Scanning a tag made a conflict: ${scan?.rowId}`);
}
