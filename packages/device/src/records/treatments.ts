import type { Asking } from '@stockbook/domain/corrections/question';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { RECORDS } from '@stockbook/domain/model/tables';
import { Refusal, refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { readRow } from '../store/rows';
import { setRecordAlarm } from './record-alarms';
import { type Line, writeRecords } from './write-records';

export type ProductUse = Pick<RecordInput, 'stockTypeId' | 'locationId' | 'quantityMilli'>;

/** In an edit, an option that is left out stays as it was. */
export interface TreatmentOptions extends Asking {
  /** A form passes the same one each time it tries, so that a double tap saves once. */
  id?: string;
  /** For an edit, the version that its form was filled from. */
  opened?: StockRecord;
  /** Whether to have an alarm on the day that it clears. */
  alarm?: boolean;
  /** What to take out of the shed's stock, or null for nothing. Its problems' fields start `productUse.`. */
  productUse?: ProductUse | null;
}

async function productUseLine(
  change: FarmChange,
  { date, productUseId = '' }: Pick<RecordInput, 'date' | 'productUseId'>,
  use: ProductUse | null,
): Promise<Line | undefined> {
  const held = await readRow(change, RECORDS, productUseId);
  const before = held?.deletedAt ? undefined : held;
  if (!use) return before && { before, patch: { deletedAt: change.device.now() } };
  if (isLivestock((await change.setup()).stockType(use.stockTypeId))) {
    refuse('productUse.stockTypeId', 'Choose a product, not livestock.');
  }
  const patch = { ...use, locationId: use.locationId, kind: 'used', date } as const;
  return { before, patch, id: before?.id ?? change.device.newId() };
}

function underProductUse(error: unknown): never {
  if (!(error instanceof Refusal) || !error.problems.some(({ line }) => line === 1)) throw error;
  throw new Refusal(
    error.problems.map(({ field, message, line }) => ({
      field: line === 1 && field !== 'date' ? `productUse.${field}` : field,
      message,
    })),
  );
}

/** Adds or edits a treatment, with its alarm and the product that it used: all of them, or none. */
export function saveTreatment(
  device: Device,
  farmId: string,
  input: Omit<RecordInput, 'kind'>,
  {
    opened,
    id = opened?.id ?? device.newId(),
    alarm,
    productUse,
    ...asking
  }: TreatmentOptions = {},
): Promise<StockRecord> {
  return changeFarm(device, farmId, async (change) => {
    const before = await readRow(change, RECORDS, id);
    if (before && !opened) return before;
    if (before?.deletedAt) refuse('', 'This record has been deleted.');
    const patch = { ...input, kind: 'treatment' as const, productUseId: before?.productUseId };
    const use =
      productUse === undefined ? undefined : await productUseLine(change, patch, productUse);
    if (productUse !== undefined) patch.productUseId = use?.id;
    const lines = [{ before, patch, id, opened }, ...(use ? [use] : [])];
    const [saved] = (await writeRecords(change, lines, asking).catch(underProductUse)) as [
      StockRecord,
    ];
    if (alarm !== undefined) await setRecordAlarm(change, saved, alarm);
    return saved;
  });
}
