import type { Attachment } from '../model/attachment';
import { fieldsWith, type StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import { addDays, type Day } from '../values/day';

/** One stock type at one location. An absent location is the implicit place. */
export interface Place {
  stockTypeId: string;
  locationId?: string;
}

/** Where an entry stands in the order that entries apply in. */
export interface Position {
  date: Day;
  dayOrder: number;
  id: string;
}

export type Entry = StockRecord;

export function compareEntries(a: Position, b: Position): number {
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

/** Treated on 1 March for 14 days, stock is clear on 16 March. */
export function clearDay(treatedOn: Day, withholdDays: number): Day {
  return addDays(treatedOn, withholdDays + 1);
}

export const PERIODS = ['meat', 'esi', 'milk'] as const;

export type Period = (typeof PERIODS)[number];

/** Undefined for a period of 0 days or none, which never withholds. */
export function clearDayOf(
  treatment: Pick<StockRecord, 'date' | 'lastDoseOn' | `${Period}Days`>,
  period: Period = 'meat',
): Day | undefined {
  const days = treatment[`${period}Days`];
  return days ? clearDay(treatment.lastDoseOn ?? treatment.date, days) : undefined;
}

/** `parent` is the attachment's record, if it has one. Deleting that does not undo a treatment. */
export function treatmentOf(attachment: Attachment, parent?: Movement): StockRecord | undefined {
  const { id, updatedAt, updatedBy, health, parentType, parentId } = attachment;
  if (!health || attachment.deletedAt) return undefined;
  const { treatment: reason, withholdDays: meatDays, ...same } = health;
  const entry = {
    ...same,
    id,
    updatedAt,
    updatedBy,
    kind: 'treatment',
    quantityMilli: 0,
    reason,
    meatDays,
  } as const;
  if (parentType === 'stockType') return { ...entry, stockTypeId: parentId, everywhere: true };
  if (parentType === 'location')
    return { ...entry, stockTypeId: ALL_LIVESTOCK, locationId: parentId };
  return parent && { ...entry, startedFromId: parentId, ...destinationOf(parent) };
}

const LEDGER_FIELDS = [...fieldsWith({ ledger: true }), 'deletedAt'] as const;

/** False for an edit that leaves stock alone, such as a new price or a reconciliation. */
export function changesLedger(before: StockRecord | undefined, after: StockRecord): boolean {
  return !before || LEDGER_FIELDS.some((field) => before[field] !== after[field]);
}
