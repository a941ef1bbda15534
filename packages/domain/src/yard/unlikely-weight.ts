import { animalName } from '../animals/tags';
import { showWeight } from '../animals/words';
import type { RunReading, YardRun } from '../animals/yard-run';
import { type Asking, Unanswered } from '../corrections/question';
import { usualRange } from '../corrections/usual-range';
import type { Farm } from '../model/farm';
import type { Setup } from '../model/setup';
import type { StockType } from '../model/stock-type';
import { MILLI, toNumber } from '../values/decimal';
import type { Format } from '../values/format';

/** A full or an empty gut changes a weight by this much overnight. */
const GUT_FILL = 0.1;

/** It is more likely a slip than a fact, and worth a look while the animal is still on the scales. */
export function isUnlikelyWeight(
  { now, weightMilli, gainMilli }: RunReading,
  stockType: StockType | undefined,
  farm: Farm,
): boolean {
  if (weightMilli === undefined) return false;
  const {
    weight: [least, most],
    changePerDay,
  } = usualRange(stockType, farm);
  const weight = toNumber(weightMilli, MILLI);
  if (weight < least || weight > most) return true;
  // With no gain, the book's weight is not an earlier one, and may be the slip that this corrects.
  if (gainMilli === undefined) return false;
  const ratio = weightMilli / (now.weightMilli ?? weightMilli);
  const tooQuick =
    Math.abs(ratio - 1) > GUT_FILL && Math.abs(toNumber(gainMilli, MILLI)) > changePerDay;
  return tooQuick || ratio < 1 / 2;
}

/** One slip among many hardly moves the average, which is all that a record's own check sees. */
export function askAboutUnlikelyWeights(
  { id, readings, stockTypeId }: YardRun,
  setup: Setup,
  format: Format,
  { answer }: Asking,
): void {
  const notes = readings
    .filter((reading) => isUnlikelyWeight(reading, setup.stockType(stockTypeId), setup.farm))
    .map(({ now: { animal }, weightMilli }) => ({
      recordId: id,
      text: `Tag ${animalName(animal)} is down as ${showWeight(weightMilli, setup, format) ?? ''}.`,
    }));
  const question = {
    title: notes.length > 1 ? 'Are these weights right?' : 'Is this weight right?',
    notes,
    choices: [{ value: 'keep', label: 'Yes, save the run', goesAhead: true }],
  };
  if (notes.length > 0 && !answer?.(question)) throw new Unanswered(question);
}
