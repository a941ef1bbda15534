import { firstBirthsAlarm } from '@stockbook/domain/breeding/gestation';
import { clearDayOf } from '@stockbook/domain/ledger/placement';
import { MORNING } from '@stockbook/domain/model/alarm';
import type { RecordKind, StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { addDays, type Day, daysBetween } from '@stockbook/domain/values/day';
import type { FarmChange } from '../farm-change';
import { readRow } from '../store/rows';

const MOST_PRODUCT_LETTERS = 45;

interface Due {
  title: string;
  dueOn: Day | undefined;
}

function clearingAlarm(treatment: StockRecord): Due {
  const product = Array.from(treatment.product ?? '')
    .slice(0, MOST_PRODUCT_LETTERS)
    .join('');
  const dueOn =
    clearDayOf(treatment) ?? clearDayOf(treatment, 'milk') ?? clearDayOf(treatment, 'esi');
  return { title: `${product} withholding clears`, dueOn };
}

/** The kinds that offer an alarm for a day that follows from the record. */
const ALARMS: Partial<Record<RecordKind, (record: StockRecord, setup: Setup) => Due>> = {
  treatment: clearingAlarm,
  mating: firstBirthsAlarm,
};

/** Sets or removes a record's own alarm, which shares its id. */
export async function setRecordAlarm(
  change: FarmChange,
  record: StockRecord,
  wanted: boolean,
): Promise<void> {
  const { id } = record;
  const { title = '', dueOn } = ALARMS[record.kind]?.(record, await change.setup()) ?? {};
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
 * Keeps records' own alarms in step with them. A title of the user's own stays, and so does a day
 * that they set some days before or after the record's.
 */
export async function followRecordAlarms(
  change: FarmChange,
  changes: readonly { before?: StockRecord; after: StockRecord }[],
): Promise<void> {
  for (const { before, after } of changes) {
    const dueOf = before && ALARMS[before.kind];
    const alarm = dueOf && (await readRow(change, 'alarms', after.id));
    if (!before || !dueOf || !alarm || (alarm.deletedAt && alarm.deletedAt !== before.deletedAt))
      continue;
    const setup = await change.setup();
    const [was, now] = [dueOf(before, setup), dueOf(after, setup)];
    const days = was.dueOn && now.dueOn ? daysBetween(was.dueOn, now.dueOn) : 0;
    const title = alarm.title === was.title ? now.title : alarm.title;
    const deletedAt = after.deletedAt ?? (now.dueOn ? undefined : change.device.now());
    if (!days && title === alarm.title && deletedAt === alarm.deletedAt) continue;
    const moved = { dueOn: addDays(alarm.dueOn, days), doneOn: undefined, snoozedUntil: undefined };
    await change.edit('alarms', after.id, { title, deletedAt, ...(days !== 0 && moved) });
  }
}
