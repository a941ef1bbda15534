import { clearDay } from '@stockbook/domain/ledger/entry';
import { MORNING } from '@stockbook/domain/model/alarm';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { FarmChange } from '../farm-change';
import { readRow } from '../store/rows';

const MOST_PRODUCT_LETTERS = 45;

/**
 * Keeps the alarm for the day that a treatment's withholding clears in step with the treatment,
 * whose id it shares. With `wanted` undefined, it stays as the user last had it.
 */
export async function keepClearanceAlarm(
  change: FarmChange,
  treatment: Attachment,
  wanted?: boolean,
): Promise<void> {
  const { id, health, parentType, parentId } = treatment;
  if (!health) return;
  const before = await readRow(change, 'alarms', id);
  const isSet = before !== undefined && !before.deletedAt;
  if (treatment.deletedAt ?? !(wanted ?? isSet)) {
    if (isSet)
      await change.edit('alarms', id, { deletedAt: treatment.deletedAt ?? change.device.now() });
    return;
  }
  const dueOn = clearDay(health.date, health.withholdDays);
  const fields = {
    title: `${Array.from(health.product).slice(0, MOST_PRODUCT_LETTERS).join('')} withholding clears`,
    dueOn,
    linkedId: parentType === 'transaction' ? parentId : undefined,
  };
  if (!before) await change.add('alarms', { ...fields, dueTime: MORNING, repeat: 'none' }, id);
  else
    await change.edit('alarms', id, {
      ...fields,
      deletedAt: undefined,
      ...(dueOn !== before.dueOn && { doneOn: undefined, snoozedUntil: undefined }),
    });
}

/** Brings back the alarm that went with a treatment, given the treatment as it was when deleted. */
export async function restoreClearanceAlarm(
  change: FarmChange,
  { id, deletedAt }: Attachment,
): Promise<void> {
  const alarm = await readRow(change, 'alarms', id);
  if (deletedAt && alarm?.deletedAt === deletedAt)
    await change.edit('alarms', id, { deletedAt: undefined });
}
