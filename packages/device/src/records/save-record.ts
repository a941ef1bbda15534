import type { RecordChange } from '@stockbook/domain/ledger/balance-check';
import { placeKey } from '@stockbook/domain/ledger/entry';
import { shortageProblem } from '@stockbook/domain/ledger/shortage-message';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { entryProblems, shapeProblems } from '@stockbook/domain/records/check-record';
import {
  describeWithheldPlace,
  needsWithholdingCheck,
  WithholdingStop,
} from '@stockbook/domain/records/withholding-stop';
import { refuse, refuseAny } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { readRow, requireRow } from '../store/rows';
import { readBalancesBefore } from './balances-before';
import { shortagesAfter } from './check-stock';
import { type CountOrder, dayOrderFor } from './day-order';
import { lastEnteredId } from './recent-records';

export interface WithholdingAnswer {
  /** The user has read the `WithholdingStop` and confirmed that what it names stands. */
  withholdingConfirmed?: boolean;
}

export interface SaveOptions extends WithholdingAnswer {
  /** The user's answer, when the same stock was counted on the same day. */
  countOrder?: CountOrder;
  /** The version that an edit's form was filled from. */
  opened?: StockRecord;
}

async function checkStock(change: FarmChange, edit: RecordChange): Promise<void> {
  const shortages = await shortagesAfter(change, [edit]);
  if (shortages.length === 0) return;
  const setup = await change.setup();
  refuseAny(shortages.map((each) => shortageProblem(each, edit, setup, change.device.format)));
}

async function checkWithholding(
  change: FarmChange,
  { before, after }: RecordChange,
): Promise<void> {
  const setup = await change.setup();
  if (!needsWithholdingCheck(before, after, setup)) return;
  const balances = await readBalancesBefore(change, after, before);
  const held = balances.find(({ id }) => id === placeKey(after));
  const withheld = held && withheldOn(held.withheldParts, after.date);
  if (!withheld) return;
  throw new WithholdingStop(describeWithheldPlace(after, withheld, setup, change.device.format));
}

/** What a version of a record must pass, whether it was typed, undeleted or brought back. */
export async function checkAgainstLedger(
  change: FarmChange,
  edit: RecordChange,
  { withholdingConfirmed }: WithholdingAnswer = {},
): Promise<void> {
  await checkStock(change, edit);
  if (!withholdingConfirmed) await checkWithholding(change, edit);
}

/** Writes a new record or a new version of one, within a larger change, after every check. */
export async function writeRecord(
  change: FarmChange,
  before: StockRecord | undefined,
  input: RecordInput,
  { id, countOrder, withholdingConfirmed, opened }: SaveOptions & { id?: string } = {},
): Promise<StockRecord> {
  const dayOrder = await dayOrderFor(change, input, before, countOrder);
  const after = change.version(RECORDS, before, { ...input, dayOrder }, id);
  // Another device's clock may be ahead of this one's, and its records can still be corrected.
  const latestDay = after.date === before?.date ? after.date : change.device.today();
  refuseAny([...entryProblems(after, await change.setup(), latestDay), ...shapeProblems(after)]);
  await checkAgainstLedger(change, { before, after }, { withholdingConfirmed });
  await change.write(RECORDS, [{ before, after, opened }]);
  return after;
}

/** A form passes the same `id` each time it tries, so that a double tap saves once. */
export function addRecord(
  device: Device,
  farmId: string,
  input: RecordInput,
  options: SaveOptions & { id?: string } = {},
): Promise<StockRecord> {
  return changeFarm(device, farmId, async (change) => {
    const saved = options.id ? await readRow(change, RECORDS, options.id) : undefined;
    if (saved) return saved;
    const record = await writeRecord(change, undefined, input, options);
    await lastEnteredId(farmId).write(change.sql, record.id);
    return record;
  });
}

async function requireUnlocked(change: FarmChange, id: string): Promise<StockRecord> {
  const record = await requireRow(change, RECORDS, id);
  if (record.reconciledAt) refuse('', 'This record is reconciled. Unreconcile it to change it.');
  return record;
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
    const before = await requireUnlocked(change, id);
    if (before.deletedAt) refuse('', 'This record has been deleted.');
    return writeRecord(change, before, { ...before, ...patch }, options);
  });
}

/** Takes the final figures from the docket, and locks the record. */
export function reconcileRecord(
  device: Device,
  farmId: string,
  id: string,
  finalFigures: Partial<RecordInput> = {},
  options?: SaveOptions,
): Promise<StockRecord> {
  return editRecord(device, farmId, id, { ...finalFigures, reconciledAt: device.now() }, options);
}

export function unreconcileRecord(
  device: Device,
  farmId: string,
  id: string,
): Promise<StockRecord> {
  return changeFarm(device, farmId, (change) =>
    change.edit(RECORDS, id, { reconciledAt: undefined }),
  );
}

function setDeleted(
  device: Device,
  farmId: string,
  id: string,
  patch: Patch<typeof RECORDS>,
  answer?: WithholdingAnswer,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const before = await requireUnlocked(change, id);
    const edit = { before, after: change.version(RECORDS, before, patch) };
    await checkAgainstLedger(change, edit, answer);
    await change.write(RECORDS, [edit]);
  });
}

export function deleteRecord(device: Device, farmId: string, id: string): Promise<void> {
  return setDeleted(device, farmId, id, { deletedAt: device.now() });
}

export function undoDeleteRecord(
  device: Device,
  farmId: string,
  id: string,
  answer?: WithholdingAnswer,
): Promise<void> {
  return setDeleted(device, farmId, id, { deletedAt: undefined }, answer);
}
