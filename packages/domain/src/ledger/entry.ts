import type { Attachment, Health } from '../model/attachment';
import { fieldsWith, type StockRecord } from '../model/record';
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

/** A health entry, with its parent resolved to the stock that it covers. */
export interface Treatment extends Position {
  kind: 'treatment';
  covers: 'place' | 'stockType' | 'location';
  stockTypeId?: string;
  locationId?: string;
  product: string;
  clearOn: Day;
  health: Health;
  /** The record that it is attached to, if it is. */
  recordId?: string;
}

export type Entry = StockRecord | Treatment;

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

/** `parent` is the attachment's record, if it has one. Deleting that does not undo a treatment. */
export function treatmentOf(attachment: Attachment, parent?: Movement): Treatment | undefined {
  const { id, health, parentType, parentId } = attachment;
  if (!health || attachment.deletedAt) return undefined;
  const { date, dayOrder, product } = health;
  const clearOn = clearDay(date, health.withholdDays);
  const entry = { kind: 'treatment', id, date, dayOrder, product, clearOn, health } as const;
  if (parentType === 'stockType') return { ...entry, covers: 'stockType', stockTypeId: parentId };
  if (parentType === 'location') return { ...entry, covers: 'location', locationId: parentId };
  return parent && { ...entry, covers: 'place', recordId: parentId, ...destinationOf(parent) };
}

const LEDGER_FIELDS = [...fieldsWith({ ledger: true }), 'deletedAt'] as const;

/** False for an edit that leaves stock alone, such as a new price or a reconciliation. */
export function changesLedger(before: StockRecord | undefined, after: StockRecord): boolean {
  return !before || LEDGER_FIELDS.some((field) => before[field] !== after[field]);
}
