import { openFarm } from '@stockbook/device/device';
import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useDevice, useWorkingSet } from '@/services/device';
import { FarmContext } from '@/services/farm';
import { WaitingScreen } from '@/ui/waiting-screen';

/** Lets one screen work on a client's farm, while the rest of the app stays on the open one. */
export function InFarm({ farmId, children }: PropsWithChildren<{ farmId: string }>): ReactElement {
  const device = useDevice();
  const setup = useWorkingSet((workingSet) => workingSet.setup(farmId));
  const farm = useMemo(() => setup && { farmId, setup }, [farmId, setup]);
  const opening = useQuery({
    queryKey: ['open-farm', farmId],
    queryFn: () => openFarm(device, farmId).then(() => null),
    enabled: !setup,
    gcTime: 0,
  });
  if (farm) return <FarmContext value={farm}>{children}</FarmContext>;
  return <WaitingScreen title="Reconcile" query={opening} />;
}
