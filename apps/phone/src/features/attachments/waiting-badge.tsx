import { readFarm } from '@stockbook/device/device';
import { readWaitingMedia } from '@stockbook/device/media/waiting-media';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Badge } from '@/ui/badge';

interface WaitingBadgeProps {
  mediaId: string;
  /** One word, to lie on a thumbnail. */
  brief?: boolean;
}

/** Shows while the server lacks a photo or file, with the reason if an upload has failed. */
export function WaitingBadge({ mediaId, brief }: WaitingBadgeProps): ReactElement | null {
  const { data } = useFarmQuery(['waiting-media'], (device, farmId) =>
    readFarm(device, farmId, readWaitingMedia),
  );
  const waiting = data?.find((each) => each.mediaId === mediaId);
  if (!waiting) return null;
  const words = ['Waiting to be backed up', waiting.problem].filter(Boolean).join('. ');
  return (
    <Badge
      icon="cloud-upload-outline"
      status={waiting.problem ? 'attention' : 'neutral'}
      label={brief ? 'Waiting' : words}
    />
  );
}
