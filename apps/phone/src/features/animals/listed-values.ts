import {
  packReadings,
  type Reading,
  readingsOf,
  withReadings,
} from '@stockbook/domain/animals/readings';
import { MILLI, ONE_MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { readTyped, typedFigure } from '@stockbook/domain/values/typed-number';
import type { RecordValues } from '../records/form/record-values';

export type ListedValues = Pick<
  RecordValues,
  'animals' | 'quantity' | 'totalWeight' | 'averageWeight'
>;

/** A form for these animals. Any with no tag are taken to weigh as they do. */
export function listedValues(
  readings: readonly Reading[],
  format: Format,
  untagged = 0,
): ListedValues {
  const others = Array.from({ length: untagged }, () => ({ id: '' }));
  const { quantityMilli, totalWeightMilli, averageWeightMilli } = withReadings([
    ...readings,
    ...others,
  ]);
  return {
    animals: packReadings(readings) ?? '',
    quantity: typedFigure(quantityMilli || undefined, MILLI, format),
    totalWeight: typedFigure(totalWeightMilli, MILLI, format),
    averageWeight: typedFigure(averageWeightMilli, MILLI, format),
  };
}

/** Head and weight follow the list, unless the user typed their own. Untagged ones make up the rest. */
export function relisted(
  values: ListedValues,
  readings: readonly Reading[],
  format: Format,
): Partial<ListedValues> {
  const [was, now] = [listedValues(readingsOf(values), format), listedValues(readings, format)];
  const typedHead = (readTyped(values.quantity, MILLI, format) ?? 0) / ONE_MILLI;
  const ownHead = values.quantity !== was.quantity && typedHead > readings.length;
  const ownWeight = (['totalWeight', 'averageWeight'] as const).some(
    (name) => values[name] !== '' && values[name] !== was[name],
  );
  const { animals, quantity, ...weights } = now;
  return { animals, ...(!ownHead && { quantity }), ...(!ownHead && !ownWeight && weights) };
}
