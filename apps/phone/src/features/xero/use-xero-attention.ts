import { useFarm } from '@/services/farm';
import type { ListItemProps } from '@/ui/list-item';
import { useXeroBacklog, useXeroStatus } from './use-xero';

/** Home's row for trades that will not reach Xero until the user steps in. */
export function useXeroAttention(): ListItemProps[] {
  const { farmId, format } = useFarm();
  const { pending, failed } = useXeroBacklog(farmId);
  const expired = useXeroStatus(farmId, pending > 0).data?.state === 'expired';
  const stuck = expired ? pending + failed : failed;
  if (stuck === 0) return [];
  return [
    {
      icon: 'book-arrow-right-outline',
      title: `${format.counted(stuck, 'trade')} not in Xero`,
      detail: expired ? 'Reconnect to carry on sending' : 'See what Xero said',
      href: '/xero',
    },
  ];
}
