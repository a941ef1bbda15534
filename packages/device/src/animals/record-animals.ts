import { withReadings } from '@stockbook/domain/animals/readings';
import { animalName } from '@stockbook/domain/animals/tags';
import { byPlace } from '@stockbook/domain/animals/yard-run';
import type { Asking } from '@stockbook/domain/corrections/question';
import { destinationOf, placeKey } from '@stockbook/domain/ledger/placement';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { writeRecords } from '../records/write-records';
import { changeHerd, requireAnimal } from './save-animal';

function goesNowhere(record: RecordInput): boolean {
  const moves = KINDS[record.kind].effect === 'move';
  return moves && !record.toMob && placeKey(destinationOf(record)) === placeKey(record);
}

/** Does one thing to chosen animals, with a record for each place where the book has some. */
export function recordForAnimals(
  device: Device,
  farmId: string,
  ids: readonly string[],
  input: Omit<RecordInput, 'stockTypeId' | 'locationId' | 'quantityMilli'>,
  asking?: Asking,
): Promise<StockRecord[]> {
  return changeHerd(device, farmId, (change, herd) => {
    const chosen = ids.map((id) => requireAnimal(herd, id));
    const absent = chosen.find(({ status }) => status !== 'onHand');
    if (absent) refuse('', `${animalName(absent.animal)} is not on hand.`);
    const lines = byPlace(chosen)
      .map(({ animals, ...place }) => ({
        ...input,
        ...(input.kind === 'reclass' && { toLocationId: input.toLocationId ?? place.locationId }),
        ...place,
        ...withReadings(animals.map(({ animal: { id } }) => ({ id }))),
        averageWeightMilli: input.averageWeightMilli,
      }))
      .flatMap((patch) => (goesNowhere(patch) ? [] : { patch }));
    if (lines.length === 0)
      refuse('', ids.length ? 'They are there already.' : 'Choose an animal.');
    if (lines.length > 1 && input.totalCents)
      refuse('totalCents', 'These are from several places, so give a price per head.');
    return writeRecords(change, lines, asking);
  });
}
