import { restoreFarm, type Unsent } from '@stockbook/device/backup/restore-farm';
import { useState } from 'react';
import { useDevice } from '@/services/device';
import { errorMessage } from '@/ui/error-message';
import { toast } from '@/ui/toast';
import { useApi } from '../account/session-context';
import { useSubscriptionGate } from '../account/subscription-gate';

/** Gives undefined if the user thinks better of it. */
export type ConfirmRestore = () => Promise<{ discard?: Unsent } | undefined>;

interface Restoring {
  /** Set while it is under way. */
  fraction?: number;
  problem?: string;
  /** Gives true once the farm is restored. */
  restore: (confirm?: ConfirmRestore) => Promise<boolean>;
}

export function useRestore({ id, name }: { id: string; name: string }): Restoring {
  const device = useDevice();
  const client = useApi();
  const { whenSubscribed } = useSubscriptionGate();
  const [fraction, setFraction] = useState<number>();
  const [problem, setProblem] = useState<string>();

  async function confirmAndRestore(confirm?: ConfirmRestore): Promise<boolean> {
    const choice = confirm ? await confirm() : {};
    if (!choice) return false;
    setFraction(0);
    await restoreFarm(device, client, id, { ...choice, onProgress: setFraction });
    toast(`${name} restored`);
    return true;
  }

  async function restore(confirm?: ConfirmRestore): Promise<boolean> {
    setProblem(undefined);
    try {
      return (await whenSubscribed(() => confirmAndRestore(confirm))) ?? false;
    } catch (error) {
      setProblem(`${errorMessage(error)} Nothing on this phone was changed.`);
      return false;
    } finally {
      setFraction(undefined);
    }
  }
  return { fraction, problem, restore };
}
