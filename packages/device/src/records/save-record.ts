import type { Asking } from '@stockbook/domain/corrections/question';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { readLines } from '../dockets/read-docket';
import { changeTerms } from '../dockets/whole-dockets';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { readRow, requireRow } from '../store/rows';
import { refuseIfClosed } from '../year-end/refuse-if-closed';
import { lastEnteredId } from './recent-records';
import { writeRecords } from './write-records';

export interface SaveOptions extends Asking {
  /** The version that an edit's form was filled from. */
  opened?: StockRecord;
}

/** `writeRecords`, for one. */
export async function writeRecord(
  change: FarmChange,
  before: StockRecord | undefined,
  patch: Patch<typeof RECORDS>,
  { id, opened, answer }: SaveOptions & { id?: string } = {},
): Promise<StockRecord> {
  const [saved] = await writeRecords(change, [{ before, patch, id, opened }], { answer });
  return saved as StockRecord;
}

/** A form passes the same `id` each time it tries, so that a double tap saves once. */
export async function saveOnce(
  change: FarmChange,
  id: string | undefined,
  write: () => Promise<StockRecord>,
): Promise<StockRecord> {
  const saved = id ? await readRow(change, RECORDS, id) : undefined;
  if (saved) return saved;
  const record = await write();
  await lastEnteredId(change.farmId).write(change.sql, record.id);
  return record;
}

export function addRecord(
  device: Device,
  farmId: string,
  input: RecordInput,
  options: SaveOptions & { id?: string } = {},
): Promise<StockRecord> {
  return changeFarm(device, farmId, (change) =>
    saveOnce(change, options.id, () => writeRecord(change, undefined, input, options)),
  );
}

/** A field given as undefined is cleared, and one that is left out is kept. */
export function editRecord(
  device: Device,
  farmId: string,
  id: string,
  patch: Partial<RecordInput>,
  options?: SaveOptions,
): Promise<StockRecord> {
  return changeFarm(device, farmId, async (change) => {
    const before = await requireRow(change, RECORDS, id);
    if (before.deletedAt) refuse('', 'This record has been deleted.');
    return writeRecord(change, before, patch, options);
  });
}

export function unreconcileRecord(
  device: Device,
  farmId: string,
  id: string,
): Promise<StockRecord> {
  return changeFarm(device, farmId, async (change) => {
    const record = await requireRow(change, RECORDS, id);
    await refuseIfClosed(change, record.date);
    return changeTerms(change, record, { reconciledAt: undefined });
  });
}

export function deleteRecord(
  device: Device,
  farmId: string,
  id: string,
  asking?: Asking,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    await writeRecord(
      change,
      await requireRow(change, RECORDS, id),
      { deletedAt: device.now() },
      asking,
    );
  });
}

/** A docket that was deleted whole comes back whole. */
export function undoDeleteRecord(
  device: Device,
  farmId: string,
  id: string,
  asking?: Asking,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const record = await requireRow(change, RECORDS, id);
    const records = record.docketId ? await readLines(change, record.docketId) : [record];
    await writeRecords(
      change,
      records.map((before) => ({ before, patch: { deletedAt: undefined } })),
      asking,
    );
  });
}
