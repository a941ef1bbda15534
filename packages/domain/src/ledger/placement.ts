import { fieldsWith, type StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import { addDays, type Day } from '../values/day';

/** One stock type at one location. An absent location is the implicit place. */
export interface Place {
  stockTypeId: string;
  locationId?: string;
}

/** A place, or all those that a treatment reaches. */
export type Reach = Place & { everywhere?: boolean };

/** Where a record stands in the order that records apply in. */
export interface Position {
  date: Day;
  dayOrder: number;
  id: string;
}

export function comparePositions(a: Position, b: Position): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if (a.dayOrder !== b.dayOrder) return a.dayOrder - b.dayOrder;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

export function placeKey({ stockTypeId, locationId }: Place): string {
  return `${stockTypeId}/${locationId ?? ''}`;
}

type Movement = Pick<
  StockRecord,
  'kind' | 'stockTypeId' | 'locationId' | 'toStockTypeId' | 'toLocationId'
>;

type DatedMovement = Movement & { date: Day };

/** Where a record leaves its stock. */
export function destinationOf(record: Movement): Place {
  const moves = KINDS[record.kind].effect === 'move';
  return {
    stockTypeId: record.toStockTypeId ?? record.stockTypeId,
    locationId: moves ? record.toLocationId : record.locationId,
  };
}

/** True for an edit that leaves a record on its day and at its places, and so among the same counts. */
export function keepsItsPlace(before: DatedMovement, after: DatedMovement): boolean {
  const places = (record: Movement): string => [record, destinationOf(record)].map(placeKey).join();
  return before.date === after.date && places(before) === places(after);
}

export const PERIODS = ['meat', 'esi', 'milk'] as const;

export type Period = (typeof PERIODS)[number];

/** Treated on 1 March for 14 days, stock is clear on 16 March. A period of 0 days has no clear day. */
export function clearDayOf(
  treatment: Pick<StockRecord, 'date' | 'lastDoseOn' | `${Period}Days`>,
  period: Period = 'meat',
): Day | undefined {
  const days = treatment[`${period}Days`];
  return days ? addDays(treatment.lastDoseOn ?? treatment.date, days + 1) : undefined;
}

const LEDGER_FIELDS = [...fieldsWith({ ledger: true }), 'deletedAt'] as const;

/** False for an edit that leaves stock alone, such as a new price or a reconciliation. */
export function changesLedger(before: StockRecord | undefined, after: StockRecord): boolean {
  return !before || LEDGER_FIELDS.some((field) => before[field] !== after[field]);
}
