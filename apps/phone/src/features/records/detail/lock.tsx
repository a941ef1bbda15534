import { unreconcileRecord } from '@stockbook/device/records/save-record';
import type { StockRecord } from '@stockbook/domain/model/record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { confirm } from '@/ui/confirm';
import { Empty } from '@/ui/states';

const LOCKED = 'This record is locked';
const WHY = 'It has been reconciled. Unreconcile it to edit or delete it.';

/** A draft that arrived at another total has failed, and is in Xero all the same. */
function xeroWarning({ xeroId, xeroStatus }: StockRecord): string {
  if (xeroId) return ' It has already been sent to Xero, and the copy there will not change.';
  if (xeroStatus !== 'pending') return '';
  return ' It may already have reached Xero, and the copy there will not change.';
}

interface Lock {
  /** Each gives whether the record is now unlocked. */
  unreconcile: () => Promise<boolean>;
  /** For a tap on Edit or Delete: it explains the lock, and offers to lift it. */
  passLock: () => Promise<boolean>;
  /** Opens the record's form, once past the lock. */
  edit: () => Promise<void>;
}

export function useLock(record: StockRecord): Lock {
  const { farmId, device } = useFarm();
  const lift = async (title: string, words: string): Promise<boolean> => {
    const message = words + xeroWarning(record);
    const agreed = await confirm({ title, message, action: 'Unreconcile', cancel: 'Keep locked' });
    if (agreed) await unreconcileRecord(device, farmId, record.id);
    return agreed;
  };
  const passLock = async (): Promise<boolean> => !record.reconciledAt || lift(LOCKED, WHY);
  return {
    unreconcile: () =>
      lift(
        `Unreconcile this ${record.docketId ? 'whole docket' : 'record'}?`,
        'It goes back on the Reconcile list, and can be changed.',
      ),
    passLock,
    async edit() {
      if (await passLock()) router.navigate(`/records/${record.id}/edit`);
    },
  };
}

/** In place of a form, when the record was reconciled elsewhere or the form was opened by a link. */
export function LockNotice({ record }: { record: StockRecord }): ReactElement {
  const action = { label: 'Unreconcile', onPress: useLock(record).unreconcile };
  return <Empty icon="lock-outline" title={LOCKED} message={WHY} action={action} />;
}
