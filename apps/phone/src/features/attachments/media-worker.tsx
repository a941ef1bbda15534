import { keepMediaAtHand } from '@stockbook/device/media/media-upkeep';
import { useEffect } from 'react';
import { useApi } from '@/features/account/session-context';
import { useDevice } from '@/services/device';
import { useServices } from '@/services/services';
import { toastError } from '@/ui/toast';
import { attachInterruptedPhotos } from './interrupted-photo';

export function MediaWorker(): null {
  const device = useDevice();
  const api = useApi();
  const { network } = useServices();
  useEffect(() => keepMediaAtHand(device, api, network), [device, api, network]);
  useEffect(() => void attachInterruptedPhotos(device).catch(toastError), [device]);
  return null;
}
