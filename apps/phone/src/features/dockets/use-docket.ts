import { findDocket } from '@stockbook/device/dockets/read-docket';
import { docketIdOf } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Docket } from '@stockbook/protocol/sync/docket';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFarmQuery } from '@/services/farm-query';

export function useDocket(line: StockRecord): UseQueryResult<Docket> {
  return useFarmQuery(['docket', docketIdOf(line)], (device, farmId) =>
    findDocket(device, farmId, line),
  );
}
