import { listRecords } from '@stockbook/device/records/list-records';
import type { RecordKind, StockRecord } from '@stockbook/domain/model/record';
import { addMonths } from '@stockbook/domain/values/day';
import { useFarmQuery } from '@/services/farm-query';

/** The past year's latest records of a kind, to offer their fees or causes again. */
export function useLatest(kind: RecordKind): readonly StockRecord[] | undefined {
  const latest = useFarmQuery(['latest', kind], (device, farmId) =>
    listRecords(device, farmId, { kind, from: addMonths(device.today(), -12) }),
  );
  return latest.data?.records;
}
