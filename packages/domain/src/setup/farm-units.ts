import { relisted } from '../animals/identity';
import { MOST_WEIGHT_MILLI } from '../animals/readings';
import type { Farm, WeightUnit } from '../model/farm';
import { fieldsWith, type RecordField, type StockRecord } from '../model/record';
import { NOTE_LENGTH } from '../model/fields';
import { tradeAmounts, typedTotalCents } from '../pricing/price';
import { CENTS, E4, multiplyDivide, toNumber } from '../values/decimal';

const WEIGHTS = fieldsWith({ unit: 'weight' });

/** The record fields whose figures are in each of a farm's units. */
export const FIELDS_IN = {
  currency: [
    ...fieldsWith({ unit: 'money' }),
    ...fieldsWith({ unit: 'rate' }),
    'fees',
    'docketFees',
    'docketShare',
  ],
  weightUnit: [...WEIGHTS, 'animals'],
} satisfies Partial<Record<keyof Farm, RecordField[]>>;

export type FarmUnit = keyof typeof FIELDS_IN;

export const FARM_UNITS = Object.keys(FIELDS_IN) as FarmUnit[];

/** In hundred-millionths of a kilogram. */
const SIZE_OF = { kg: 100_000_000, lb: 45_359_237 };

export function convertedWeight(milli: number, from: WeightUnit, to: WeightUnit): number {
  return Math.max(1, multiplyDivide(milli, SIZE_OF[from], SIZE_OF[to]));
}

export function isInOtherUnit(record: StockRecord, farm: Farm, unit: FarmUnit): boolean {
  return !record.deletedAt && (record[unit] ?? farm[unit]) !== farm[unit];
}

/** A price by weight becomes its total, since no rate in the other unit gives the same cents. */
function convertedWeights(record: StockRecord, { weightUnit }: Farm): Partial<StockRecord> {
  const patch: Partial<StockRecord> = {};
  const converted = (weight: number): number =>
    convertedWeight(weight, record.weightUnit ?? weightUnit, weightUnit);
  for (const field of WEIGHTS) {
    const weight = record[field];
    if (weight) patch[field] = converted(weight);
  }
  if (record.animals) {
    patch.animals = relisted(record, ({ weightMilli, ...reading }) => ({
      ...reading,
      weightMilli: weightMilli && Math.min(converted(weightMilli), MOST_WEIGHT_MILLI),
    }));
  }
  if (record.pricePerWeightE4 === undefined) return patch;
  const totalCents = typedTotalCents(record);
  return {
    ...patch,
    priceMode: 'total',
    totalCents,
    pricePerWeightE4: undefined,
    perHundredweight: undefined,
  };
}

/** No rate of exchange is known, so the trade waits for a price, with the old one in its notes. */
function withoutPrice(record: StockRecord): Partial<StockRecord> {
  const { grossCents, feesCents } = tradeAmounts(record);
  const money = (cents: number): string =>
    `${record.currency ?? ''} ${toNumber(cents, CENTS).toFixed(CENTS)}`;
  const note =
    record.valueE4 !== undefined
      ? `Was valued at ${record.currency ?? ''} ${toNumber(record.valueE4, E4)} each.`
      : `Was priced at ${money(grossCents)}${feesCents ? `, with fees of ${money(feesCents)}` : ''}.`;
  return {
    ...Object.fromEntries(FIELDS_IN.currency.map((field) => [field, undefined])),
    priceMode: undefined,
    reconciledAt: undefined,
    notes: [record.notes, note].filter(Boolean).join('\n').slice(0, NOTE_LENGTH),
  };
}

/** What makes a record's figures true in the farm's units, and has it say which those are. */
export function inFarmUnits(record: StockRecord, farm: Farm): Partial<StockRecord> {
  let patch: Partial<StockRecord> = {};
  if (isInOtherUnit(record, farm, 'weightUnit')) patch = convertedWeights(record, farm);
  if (isInOtherUnit(record, farm, 'currency')) patch = { ...patch, ...withoutPrice(record) };
  for (const unit of FARM_UNITS) {
    const used = FIELDS_IN[unit].some(
      (field) => (field in patch ? patch : record)[field] !== undefined,
    );
    const value = used ? farm[unit] : undefined;
    const keepsItsOwn = record.deletedAt && record[unit];
    if (value !== record[unit] && !keepsItsOwn) Object.assign(patch, { [unit]: value });
  }
  return patch;
}
