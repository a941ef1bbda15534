import { checkChanges, type Checked } from '@stockbook/domain/corrections/check-changes';
import type { CheckOptions } from '@stockbook/domain/corrections/check';
import { orderAfter, orderFirst } from '@stockbook/domain/ledger/day-order';
import type { RecordChange } from '@stockbook/domain/ledger/record-change';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import { type Problem, Refusal, refuseAny } from '@stockbook/domain/values/refusal';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { changesFigures } from '@stockbook/domain/year-end/closed-figures';
import { deletedAnimalsAmong, keepListed } from '../animals/keep-listed';
import { withBirthDates } from '../animals/listings';
import { withWholeDockets } from '../dockets/whole-dockets';
import type { FarmChange, Patch } from '../farm-change';
import { readLastOrder } from '../ledger/read-records';
import { readRow } from '../store/rows';
import { refuseIfClosed } from '../year-end/refuse-if-closed';
import { openBook, readFirstOrder } from './book';
import { followRecordAlarms } from './record-alarms';

/** One record of a save: a new one, or a patch to `before`. A `dayOrder` in the patch stands. */
export interface Line {
  before?: StockRecord;
  patch: Patch<typeof RECORDS>;
  id?: string;
  /** The version that an edit's form was filled from. */
  opened?: StockRecord;
  unreconcile?: RecordChange['unreconcile'];
}

type Edit = RecordChange & Pick<Line, 'opened'>;

/**
 * A new record goes last in its day. One moved to a later date goes first in that day, and to an
 * earlier date last, so that it keeps its order with that day's records.
 */
async function versionsOf(change: FarmChange, lines: readonly Line[]): Promise<Edit[]> {
  const lastOrders = new Map<Day | undefined, number>();
  const orderFor = async ({
    before,
    patch: { date = before?.date ?? '' },
  }: Line): Promise<number> => {
    if (before?.date === date) return before.dayOrder;
    if (before && before.date < date)
      return orderFirst(await readFirstOrder(change, date), before.dayOrder);
    const last = lastOrders.get(date) ?? (await readLastOrder(change, date));
    const order = orderAfter(last, change.device.now());
    lastOrders.set(date, order);
    return order;
  };

  const edits: Edit[] = [];
  const problems: Problem[] = [];
  for (const [index, line] of lines.entries()) {
    const { before, patch, id, opened, unreconcile } = line;
    const given = patch.dayOrder === before?.dayOrder ? undefined : patch.dayOrder;
    const dayOrder = given ?? (await orderFor(line));
    const dated = await withBirthDates(change, { kind: before?.kind, ...patch });
    try {
      const after = change.version(RECORDS, before, { ...patch, ...dated, dayOrder }, id);
      edits.push({ before, after, opened, unreconcile, placed: given !== undefined });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(...error.problems.map((problem) => ({ ...problem, line: index })));
    }
  }
  refuseAny(problems);
  return edits;
}

/** The product that a treatment took from the shed is re-dated, deleted and brought back with it. */
async function productUseEdits(change: FarmChange, edits: readonly Line[]): Promise<Line[]> {
  const edited = new Set(edits.map(({ before }) => before?.id));
  const following: Line[] = [];
  for (const { before, patch } of edits) {
    if (!before?.productUseId || edited.has(before.productUseId)) continue;
    const { date, deletedAt } = { ...before, ...patch };
    if (date === before.date && deletedAt === before.deletedAt) continue;
    const use = await readRow(change, RECORDS, before.productUseId);
    const inStep = use?.date === before.date && use.deletedAt === before.deletedAt;
    if (inStep) following.push({ before: use, patch: { date, deletedAt } });
  }
  return following;
}

/** A longer text would outlast the quick garbage collections. */
const RECORDS_PER_WRITE = 200;

export interface CheckedSave extends Checked {
  /** Each of its dockets is new, and was bound from the lines as they now are. */
  docketsAreBound?: boolean;
}

/** Gives what it wrote, in the check's order. */
export async function writeChecked(
  change: FarmChange,
  checked: CheckedSave,
  onProgress?: OnProgress,
): Promise<readonly RecordChange[]> {
  const changes = checked.docketsAreBound
    ? checked.changes
    : await withWholeDockets(change, checked.changes);
  // A docket's fees are shared out afresh, and its other lines may be in a closed year.
  for (const line of changes.slice(checked.changes.length).filter(changesFigures))
    await refuseIfClosed(change, line.after.date);
  for (let start = 0; start < changes.length; start += RECORDS_PER_WRITE) {
    onProgress?.(start / changes.length);
    await change.write(RECORDS, changes.slice(start, start + RECORDS_PER_WRITE));
  }
  change.ledger.aftermath = checked.aftermath;
  const notices = checked.accepted.map((each) => ({
    after: change.version('notices', undefined, { ...each, settled: true }),
  }));
  await change.write('notices', notices);
  await followRecordAlarms(change, changes);
  const listings = changes.flatMap(({ after }) => (after.animals && !after.deletedAt ? after : []));
  if (listings.length > 0) await keepListed(change, await deletedAnimalsAmong(change, listings));
  return changes;
}

/** Checks a save's records together, and writes them with any mend. It gives them in their own order. */
export async function writeRecords(
  change: FarmChange,
  lines: readonly Line[],
  options: CheckOptions = {},
): Promise<StockRecord[]> {
  const edits = await versionsOf(change, [...lines, ...(await productUseEdits(change, lines))]);
  const checked = await checkChanges(openBook(change, await change.setup()), edits, options);
  const changes = await writeChecked(change, checked);
  return changes.slice(0, lines.length).map(({ after }) => after);
}
