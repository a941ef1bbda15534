import type { WeightUnit } from '@stockbook/domain/model/farm';
import type { RecordInput } from '@stockbook/domain/model/record';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { wordsOf } from '../sheet/sheet';
import { type CellReader, type Figure, onlyWith } from './cell-reader';
import { labelOf, WEIGHT_FIELDS } from './fields';
import type { TableRow } from './table';
import { type SheetWeightUnit, WEIGHT_SIZES, type WeightBasis } from './units';

/** A weight in the file's own unit, from which a price is worked out before any converting. */
export interface SheetWeight {
  value: number;
  unit: SheetWeightUnit;
  /** The quantity for an average weight, and 1 for a total. */
  times: number;
  basis: WeightBasis;
  /** Absent where the quantity itself is the weight. */
  fields?: WeightFields;
}

const FIELDS_OF = {
  live: ['totalWeightMilli', 'averageWeightMilli'],
  carcass: ['carcassWeightMilli', 'averageCarcassWeightMilli'],
} as const;

type WeightFields = Pick<RecordInput, (typeof FIELDS_OF)[WeightBasis][number]>;

/** The figure × `times`, in millionths of the farm's unit. */
export function toWeightMicro(figure: Figure, farmUnit: WeightUnit, times = 1): number {
  const { value, weight = farmUnit } = onlyWith(figure, /^(weight|per head|each|average|total)$/);
  if (weight === 'cwt') {
    refuse(
      '',
      `“cwt” in ${figure.column.header} could be 100 lb or carcass weight. Name kg or lb.`,
    );
  }
  return toScaled(value * times * (WEIGHT_SIZES[weight] / WEIGHT_SIZES[farmUnit]), 6);
}

/** Cut and not rounded, since 170.9499 kept as 170.950 would show as 171.0. */
export function cutToMilli(micro: number): number {
  return Math.floor(micro / 1000);
}

export function readBasis(
  reader: CellReader,
  row: TableRow,
  field: 'weightBasis' | 'pricedOn',
): WeightBasis | undefined {
  const written = reader.name(row, field);
  if (!written) return undefined;
  const { basis, rest } = reader.unitsOf.at(written);
  if (basis ? basis === 'carcass' : ['cwt', 'dead'].includes(wordsOf(written))) return 'carcass';
  return /^(weight)?$/.test(rest)
    ? 'live'
    : refuse('', `${labelOf(field)} “${written}” must be live or carcass.`);
}

/** The cell's own words, as in "330 kg avg", count before its column's. */
function isTotal({ rest, column }: Figure): boolean {
  return /^(weight)?$/.test(rest) ? column.field === 'totalWeight' : rest === 'total';
}

/** Several figures must agree within rounding, and then the total wins. */
function agreedWeight(
  figures: readonly Figure[],
  basis: WeightBasis,
  quantity: number,
  farmUnit: WeightUnit,
): SheetWeight | undefined {
  const figure = figures.find(isTotal) ?? figures[0];
  if (!figure) return undefined;
  const timesOf = (each: Figure): number => (isTotal(each) ? 1 : quantity);
  const micro = toWeightMicro(figure, farmUnit, timesOf(figure));
  for (const other of figures) {
    if (other === figure) continue;
    const rounding = { ...other, value: Number.isInteger(other.value) ? 0.5 : 0.05 };
    const gapMicro = Math.abs(toWeightMicro(other, farmUnit, timesOf(other)) - micro);
    if (gapMicro > toWeightMicro(rounding, farmUnit, timesOf(other)) + 500_000) {
      refuse(
        '',
        `${figure.column.header} and ${other.column.header} do not agree. Correct or clear one.`,
      );
    }
  }
  // An average with more decimals than a record holds loses least as a total.
  const averageMilli = toWeightMicro(figure, farmUnit) / 1000;
  const asTotal = isTotal(figure) || !Number.isInteger(averageMilli);
  const [total, average] = FIELDS_OF[basis];
  return {
    value: figure.value,
    unit: figure.weight ?? farmUnit,
    times: timesOf(figure),
    basis,
    fields: asTotal ? { [total]: cutToMilli(micro) } : { [average]: averageMilli },
  };
}

/** A kill sheet has a live and a carcass weight, in that order. */
export function readWeights(
  reader: CellReader,
  row: TableRow,
  quantity: number,
  farmUnit: WeightUnit,
): SheetWeight[] {
  const figures = WEIGHT_FIELDS.flatMap((field) => reader.figures(row, field)).filter(
    ({ value }) => value > 0,
  );
  if (figures.length === 0) return [];
  const rates = reader.figures(row, 'pricePerWeight').filter(({ value }) => value > 0);
  const besideNamed = figures.some(({ basis }) => basis);
  const ofRate = besideNamed ? undefined : rates.find(({ basis }) => basis)?.basis;
  const unnamed = readBasis(reader, row, 'weightBasis') ?? ofRate ?? 'live';
  return (['live', 'carcass'] as const).flatMap((basis) => {
    const ofBasis = figures.filter((figure) => (figure.basis ?? unnamed) === basis);
    return agreedWeight(ofBasis, basis, quantity, farmUnit) ?? [];
  });
}
