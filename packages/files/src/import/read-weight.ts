import type { WeightUnit } from '@stockbook/domain/model/farm';
import type { RecordInput } from '@stockbook/domain/model/record';
import { multiplyDivide } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { wordsOf } from '../sheet/sheet';
import { type CellReader, type Figure, onlyWith } from './cell-reader';
import type { TableRow } from './table';
import { type SheetWeightUnit, unitsIn, WEIGHT_SIZES } from './units';

/** A weight in the file's own unit, from which a price is worked out before any converting. */
export interface SheetWeight {
  value: number;
  unit: SheetWeightUnit;
  /** The quantity for an average weight, and 1 for a total. */
  times: number;
  fields: Pick<RecordInput, 'totalWeightMilli' | 'averageWeightMilli' | 'weightBasis'>;
}

export function toWeightMilli(figure: Figure, farmUnit: WeightUnit): number {
  const { value, weight = farmUnit } = onlyWith(figure, /^(weight|per head|average)$/);
  return multiplyDivide(toScaled(value, 6), WEIGHT_SIZES[weight], WEIGHT_SIZES[farmUnit] * 1000);
}

function isCarcass(basis: string): boolean {
  const words = wordsOf(basis);
  const { carcass, rest } = unitsIn(words);
  if (carcass === true || ['cwt', 'dead'].includes(words)) return true;
  return /^(weight)?$/.test(rest)
    ? false
    : refuse('', `Weight basis “${basis}” must be live or carcass.`);
}

export function readWeight(
  reader: CellReader,
  row: TableRow,
  quantity: number,
  farmUnit: WeightUnit,
): SheetWeight | undefined {
  const [total, average] = (['totalWeight', 'averageWeight'] as const).map((field) =>
    reader.figures(row, field).find(({ value }) => value > 0),
  );
  const figure = total ?? average;
  if (!figure) return undefined;
  const milli = toWeightMilli(figure, farmUnit);
  if (total && average) {
    const roundingMilli = Number.isInteger(average.value) ? 500 : 50;
    const gapMilli = Math.abs(toWeightMilli(average, farmUnit) * quantity - milli);
    if (gapMilli > roundingMilli * quantity + 500) {
      refuse(
        '',
        `${total.column.header} and ${average.column.header} do not agree. Correct or clear one.`,
      );
    }
  }
  const basis = reader.text(row, 'weightBasis');
  const carcass = basis ? isCarcass(basis) : figure.carcass;
  return {
    value: figure.value,
    unit: figure.weight ?? farmUnit,
    times: total ? 1 : quantity,
    fields: {
      [total ? 'totalWeightMilli' : 'averageWeightMilli']: milli,
      weightBasis: carcass ? 'carcass' : undefined,
    },
  };
}
