import { signOutEverywhere, signOutHere } from '@stockbook/device/account/session';
import { readLacking } from '@stockbook/device/backup/status';
import { useDevice, useFarms } from '@/services/device';
import { confirm } from '@/ui/confirm';
import { useBackupStatus } from '../backup/backup-status';
import { useAccount, useSession } from './session-context';

export function useSignOut(): (where: 'here' | 'everywhere') => Promise<void> {
  const { session } = useSession();
  const { id, email } = useAccount();
  const device = useDevice();
  const statusOf = useBackupStatus();
  const reassurance = useFarms().every(({ farm }) => statusOf(farm.id).state === 'backedUp')
    ? 'Everything on this device is backed up, and will be here when you sign in again.'
    : 'The backup could not be checked just now. Everything will be here when you sign in again.';

  return async (where) => {
    const lacking = await readLacking(device);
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
