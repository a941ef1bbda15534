import type { Parent } from '@stockbook/device/attachments/save-attachment';
import type { HealthInput } from '@stockbook/device/attachments/save-treatment';
import type { Balance } from '@stockbook/domain/ledger/balance';
import { clearDay, destinationOf, type Place } from '@stockbook/domain/ledger/entry';
import { type Health, MOST_WITHHOLD_DAYS } from '@stockbook/domain/model/attachment';
import type { StockRecord } from '@stockbook/domain/model/record';
import { NONE } from '@stockbook/domain/records/filter';
import { type Day, isDay } from '@stockbook/domain/values/day';
import { ONE_MILLI, sumOf } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import type { Problem } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';

export const ALL = 'all';

/** What was treated, as the two pickers hold it. Each is an id or ALL; NONE is the implicit place. */
export interface Mob {
  stockTypeId: string;
  locationId: string;
}

export interface TreatmentValues extends Mob {
  date: Day;
  product: string;
  treatment: string;
  dose: string;
  batch: string;
  withholdDays: string;
  alarm: boolean;
}

export function mobOf({ parentType, parentId }: Parent, record?: StockRecord): Mob {
  if (parentType === 'location') return { stockTypeId: ALL, locationId: parentId };
  if (!record) return { stockTypeId: parentType === 'stockType' ? parentId : '', locationId: ALL };
  const { stockTypeId, locationId = NONE } = destinationOf(record);
  return { stockTypeId, locationId };
}

export function mobProblems({ stockTypeId, locationId }: Mob): Problem[] {
  if (!stockTypeId)
    return [{ field: 'stockTypeId', message: 'Choose the stock that was treated.' }];
  const needsLocation = stockTypeId === ALL && [ALL, NONE].includes(locationId);
  return needsLocation ? [{ field: 'locationId', message: 'Choose a location.' }] : [];
}

export function treatedOf({ stockTypeId, locationId }: Mob): Parent | Place {
  if (stockTypeId === ALL) return { parentType: 'location', parentId: locationId };
  if (locationId === ALL) return { parentType: 'stockType', parentId: stockTypeId };
  return { stockTypeId, locationId: locationId === NONE ? undefined : locationId };
}

export function headIn(livestock: readonly Balance[], mob: Mob): number {
  const inMob = livestock.filter(
    ({ stockTypeId, locationId = NONE }) =>
      [ALL, stockTypeId].includes(mob.stockTypeId) && [ALL, locationId].includes(mob.locationId),
  );
  return sumOf(inMob, ({ quantityMilli }) => Math.max(0, quantityMilli)) / ONE_MILLI;
}

/** Leaves the batch out: the last drum's number on a new drum would be a false record. */
export function productValues(
  health: Health | undefined,
): Pick<TreatmentValues, 'product' | 'treatment' | 'dose' | 'withholdDays'> {
  const { product = '', treatment = '', dose = '', withholdDays = '' } = health ?? {};
  return { product, treatment, dose, withholdDays: String(withholdDays) };
}

/** Undefined until both the date and the days can be read. */
export function typedClearDay(date: string, typedDays: string, format: Format): Day | undefined {
  const days = readTyped(typedDays, 0, format);
  return days !== undefined && days <= MOST_WITHHOLD_DAYS && isDay(date)
    ? clearDay(date, days)
    : undefined;
}

export function healthOf(values: TreatmentValues, format: Format): HealthInput {
  const { date, product, treatment, dose, batch, alarm } = values;
  // A blank is refused, and never taken as 0, which would clear the stock for sale.
  const withholdDays = readTyped(values.withholdDays, 0, format) ?? -1;
  return { date, product, treatment, dose, batch, withholdDays, alarm };
}
