import { signOutHere } from '@stockbook/device/account/session';
import { signOutOfWebsite } from '@stockbook/device/account/website-session';
import { readLacking } from '@stockbook/device/backup/status';
import type { ReactElement } from 'react';
import { eraseAccountStorage } from '@/platform/browser/account-storage';
import { useDevice, useFarms } from '@/services/device';
import { haltAccounts } from '@/services/open-account';
import { useServices } from '@/services/services';
import { confirm } from '@/ui/confirm';
import { errorMessage } from '@/ui/error-message';
import { ListItem } from '@/ui/list-item';
import { useAccount, useSession } from '../account/session-context';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useBackupStatus } from '../backup/backup-status';

export function RemoveAccount(): ReactElement {
  const [services, device, statusOf] = [useServices(), useDevice(), useBackupStatus()];
  const { session } = useSession();
  const { id, email } = useAccount();
  const { unlocked } = useSubscriptionGate();
  const reassurance = useFarms().every(({ farm }) => statusOf(farm.id).state === 'backedUp')
    ? 'Everything that you saved here is backed up. The backup and your devices keep it.'
    : 'Nothing is waiting to be sent, but the backup could not be checked just now.';

  async function remove(): Promise<void> {
    const lacking = await readLacking(device);
    const standing = lacking
      ? `Not backed up yet: ${lacking}. That will be lost for good.`
      : reassurance;
    const sure = await confirm({
      title: `Remove ${email} from this computer?`,
      message: unlocked ? standing : `${standing} Putting a farm back needs a subscription.`,
      action: lacking ? 'Remove and lose it' : 'Remove',
      destructive: true,
    });
    if (!sure) return;
    await haltAccounts(services);
    try {
      await eraseAccountStorage(id);
      await signOutOfWebsite(session, email);
      await signOutHere(session, id);
    } catch (error) {
      await confirm({ title: 'Not removed', message: errorMessage(error), action: 'OK' });
    }
    location.reload();
  }

  return (
    <ListItem
      icon="laptop-off"
      title="Remove this account from this computer"
      detail="For a shared or borrowed one"
      onPress={remove}
    />
  );
}
