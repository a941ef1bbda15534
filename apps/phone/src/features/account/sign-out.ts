import { signOutEverywhere, signOutHere } from '@stockbook/device/account/session';
import { describeLacking } from '@stockbook/device/backup/status';
import { useFormat } from '@/services/device';
import { confirm } from '@/ui/confirm';
import { useBackupStatus } from '../backup/backup-status';
import { useBackupState } from '../backup/backups-context';
import { useAccount, useSession } from './session-context';

export function useSignOut(): (where: 'here' | 'everywhere') => Promise<void> {
  const { session } = useSession();
  const { id, email } = useAccount();
  const { farms } = useBackupState();
  const statusOf = useBackupStatus();
  const lacking = describeLacking(Object.values(farms), useFormat());
  const reassurance = Object.keys(farms).every((farmId) => statusOf(farmId).state === 'backedUp')
    ? 'Everything on this device is backed up, and will be here when you sign in again.'
    : 'The backup could not be checked just now. Everything will be here when you sign in again.';

  return async (where) => {
    const sure = await confirm({
      title: where === 'here' ? 'Sign out?' : 'Sign out on every phone and browser?',
      message: lacking
        ? `Not backed up yet: ${lacking}. That stays on this device only, until you sign in here again as ${email}.`
        : reassurance,
      action: lacking ? 'Sign out anyway' : 'Sign out',
      destructive: Boolean(lacking),
    });
    if (sure) await (where === 'here' ? signOutHere : signOutEverywhere)(session, id);
  };
}
