import { clearDayOf } from '@stockbook/domain/ledger/entry';
import { MORNING } from '@stockbook/domain/model/alarm';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { addDays, type Day, daysBetween } from '@stockbook/domain/values/day';
import type { FarmChange, Patch } from '../farm-change';
import { readRow } from '../store/rows';

const MOST_PRODUCT_LETTERS = 45;

interface Edit {
  before?: StockRecord;
  patch: Patch<typeof RECORDS>;
}

/** The product that a treatment took from the shed is re-dated, deleted and brought back with it. */
export async function productUseEdits(change: FarmChange, edits: readonly Edit[]): Promise<Edit[]> {
  const edited = new Set(edits.map(({ before }) => before?.id));
  const following: Edit[] = [];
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

function clearingAlarm(treatment: StockRecord): { title: string; dueOn: Day | undefined } {
  const product = Array.from(treatment.product ?? '')
    .slice(0, MOST_PRODUCT_LETTERS)
    .join('');
  const dueOn =
    clearDayOf(treatment) ?? clearDayOf(treatment, 'milk') ?? clearDayOf(treatment, 'esi');
  return { title: `${product} withholding clears`, dueOn };
}

/** Sets or removes the alarm for the day that a treatment clears. It shares the treatment's id. */
export async function setClearingAlarm(
  change: FarmChange,
  treatment: StockRecord,
  wanted: boolean,
): Promise<void> {
  const { id } = treatment;
  const { title, dueOn } = clearingAlarm(treatment);
  const alarm = await readRow(change, 'alarms', id);
  if (alarm && !alarm.deletedAt) {
    if (!wanted) await change.remove('alarms', id);
  } else if (wanted && dueOn) {
    const fields = { title, dueOn, dueTime: MORNING, repeat: 'none', linkedId: id } as const;
    const afresh = { ...fields, deletedAt: undefined, doneOn: undefined, snoozedUntil: undefined };
    await (alarm ? change.edit('alarms', id, afresh) : change.add('alarms', fields, id));
  }
}

/**
 * Keeps treatments' alarms in step with them. A title of the user's own stays, and so does a day
 * that they set some days before or after the clear day.
 */
export async function followClearingAlarms(
  change: FarmChange,
  changes: readonly { before?: StockRecord; after: StockRecord }[],
): Promise<void> {
  for (const { before, after } of changes) {
    const alarm =
      before?.kind === 'treatment' ? await readRow(change, 'alarms', after.id) : undefined;
    if (!before || !alarm || (alarm.deletedAt && alarm.deletedAt !== before.deletedAt)) continue;
    const [was, now] = [clearingAlarm(before), clearingAlarm(after)];
    const days = was.dueOn && now.dueOn ? daysBetween(was.dueOn, now.dueOn) : 0;
    const title = alarm.title === was.title ? now.title : alarm.title;
    const deletedAt = after.deletedAt ?? (now.dueOn ? undefined : change.device.now());
    if (!days && title === alarm.title && deletedAt === alarm.deletedAt) continue;
    const moved = { dueOn: addDays(alarm.dueOn, days), doneOn: undefined, snoozedUntil: undefined };
    await change.edit('alarms', after.id, { title, deletedAt, ...(days !== 0 && moved) });
  }
}
