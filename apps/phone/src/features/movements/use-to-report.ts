import { readToReport } from '@stockbook/device/animals/movements';
import type { StockRecord } from '@stockbook/domain/model/record';
import { describeAgo } from '@stockbook/domain/values/format';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFormat } from '@/services/device';
import { useFarmQuery } from '@/services/farm-query';
import { useToday } from '@/services/today';
import type { ListItemProps } from '@/ui/list-item';

export function useToReport(): UseQueryResult<StockRecord[]> {
  return useFarmQuery(['to-report'], readToReport);
}

export function useMovementsAttention(): ListItemProps[] {
  const [format, today] = [useFormat(), useToday()];
  const { data: records = [] } = useToReport();
  const [oldest, next] = records;
  if (!oldest) return [];
  return [
    {
      icon: 'truck-outline',
      title: `${format.counted(records.length, 'movement')} to report`,
      detail: `${next ? 'The oldest' : 'It'} was ${describeAgo(oldest.date, today)}`,
      href: '/movements',
    },
  ];
}
