import { draftByWeight, type WeightDraft, type YardRun } from '@stockbook/domain/animals/yard-run';
import { MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { readTyped } from '@stockbook/domain/values/typed-number';
import { type ListedValues, listedValues } from '../animals/listed-values';
import { locationIdOf } from '../records/form/read-values';
import { idOf } from './race';

/** A lot to draft off by weight, as typed. */
export interface LotValues {
  from: string;
  below: string;
  /** '' is where they are. */
  toLocationId: string;
  toMob: string;
}

export const BLANK_LOT: LotValues = { from: '', below: '', toLocationId: '', toMob: '' };

/** The draft, once it has a weight to go by, and what still stops it from being saved. */
export function readLot(
  lot: LotValues,
  locationId: string | undefined,
  format: Format,
): { draft?: WeightDraft; problem?: string } {
  const typed = [lot.from, lot.below].map((text) => text.trim());
  const weights = typed.map((text) => readTyped(text, MILLI, format));
  const [fromMilli, belowMilli] = weights;
  if (!typed.some(Boolean)) return { problem: 'Enter a weight to draft by.' };
  if (typed.some((text, at) => text && weights[at] === undefined))
    return { problem: 'That cannot be read as a weight.' };
  if ((fromMilli ?? 0) >= (belowMilli ?? Infinity))
    return { problem: 'The second weight must be more than the first.' };
  const toMob = lot.toMob.trim() || undefined;
  const toLocationId = lot.toLocationId ? locationIdOf(lot.toLocationId) : locationId;
  return {
    draft: { fromMilli, belowMilli, toLocationId, toMob },
    problem: lot.toLocationId || toMob ? undefined : 'Choose where they go, or give them a name.',
  };
}

/** The head and weight of the run's own record. A sale or a move is of those not drafted off. */
export function stockValues(
  { kind, readings, locationId }: YardRun,
  lots: readonly LotValues[],
  untagged: string,
  format: Format,
): ListedValues {
  const drafts = lots.flatMap((lot) => readLot(lot, locationId, format).draft ?? []);
  const drafted = new Set(
    kind === 'sale' || kind === 'transfer' ? draftByWeight(readings, drafts).flat() : [],
  );
  const rest = readings.flatMap((each) =>
    drafted.has(each) ? [] : { id: idOf(each), weightMilli: each.weightMilli },
  );
  const values = listedValues(rest, format, Number(untagged));
  return { ...values, quantity: values.quantity || '0' };
}
