import { readFarm } from '@stockbook/device/device';
import { findSameDayCount } from '@stockbook/device/records/day-order';
import { compareEntries, keepsItsPlace } from '@stockbook/domain/ledger/entry';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Segmented } from '@/ui/segmented';
import { COUNT_ORDERS } from '../form/questions';
import type { FormProps } from '../form/use-record-form';

function SideOfCount({ form, edited }: FormProps & { edited: StockRecord }): ReactElement | null {
  const { data: count } = useFarmQuery(['same-day-count', edited], (device, farmId) =>
    readFarm(device, farmId, async (farm) => (await findSameDayCount(farm, edited)) ?? null),
  );
  if (!count || !keepsItsPlace(edited, form.input)) return null;
  const stored = compareEntries(edited, count) < 0 ? 'before' : 'after';
  return (
    <Segmented
      label="This happened"
      options={COUNT_ORDERS}
      value={form.values.countOrder || stored}
      onChange={(order) =>
        form.fields.setValue('countOrder', order === stored ? '' : order, { shouldDirty: true })
      }
    />
  );
}

/** An edit is not asked again which came first, so this is where a wrong answer is put right. */
export function CountOrderField({ form }: FormProps): ReactElement | undefined {
  return form.edited && <SideOfCount form={form} edited={form.edited} />;
}
