import type { Unsent } from '@stockbook/device/backup/restore-farm';
import type { RestoreProgress } from '@stockbook/device/backup/restores';
import { useState } from 'react';
import { useWatched } from '@/services/signal';
import { errorMessage } from '@/ui/error-message';
import { toast } from '@/ui/toast';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useRestores } from './backups-context';

/** Gives undefined if the user thinks better of it. */
export type ConfirmRestore = () => Promise<{ discard?: Unsent } | undefined>;

export interface Restoring {
  /** Set while it is under way or paused. */
  progress?: RestoreProgress;
  problem?: string;
  /** Gives true once the farm is restored. */
  restore: (confirm?: ConfirmRestore) => Promise<boolean>;
  stop: () => Promise<void>;
}

export function useRestore({ id, name }: { id: string; name: string }): Restoring {
  const restores = useRestores();
  const progress = useWatched(restores)[id];
  const { whenSubscribed } = useSubscriptionGate();
  const [problem, setProblem] = useState<string>();

  async function confirmAndRestore(confirm?: ConfirmRestore): Promise<boolean> {
    const choice = confirm ? await confirm() : {};
    if (!choice || !(await restores.restore(id, choice.discard))) return false;
    toast(`${name} restored`);
    return true;
  }

  async function restore(confirm?: ConfirmRestore): Promise<boolean> {
    setProblem(undefined);
    try {
      return (await whenSubscribed(() => confirmAndRestore(confirm))) ?? false;
    } catch (error) {
      setProblem(`${errorMessage(error)} Nothing on this device was changed.`);
      return false;
    }
  }
  return { progress, problem, restore, stop: () => restores.stop(id) };
}
