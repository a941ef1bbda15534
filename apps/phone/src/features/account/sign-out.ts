import { signOutEverywhere, signOutHere } from '@stockbook/device/account/session';
import { type Device, readFarm } from '@stockbook/device/device';
import { describeWaiting, readWaitingMedia } from '@stockbook/device/media/waiting-media';
import { plural } from '@stockbook/domain/values/format';
import { useDevice } from '@/services/device';
import { cappedCount } from '@/ui/capped-count';
import { confirm } from '@/ui/confirm';
import { useAccount, useSession } from './session-context';

/** What the server lacks, across all the account's farms: "3 changes, 1 photo waiting". */
async function describeUnsent(device: Device): Promise<string> {
  const farms = device.workingSet.farms();
  const changes = farms.reduce((sum, { unsent }) => sum + unsent, 0);
  const media = await Promise.all(
    farms.map(({ farm }) => readFarm(device, farm.id, readWaitingMedia)),
  );
  return [
    changes > 0 && `${cappedCount(changes, device.format)} ${plural(changes, 'change')}`,
    describeWaiting(media.flat()),
  ]
    .filter(Boolean)
    .join(', ');
}

export function useSignOut(): (where: 'here' | 'everywhere') => Promise<void> {
  const { session } = useSession();
  const { id, email } = useAccount();
  const device = useDevice();

  return async (where) => {
    const unsent = await describeUnsent(device);
    const sure = await confirm({
      title: where === 'here' ? 'Sign out?' : 'Sign out on every phone and browser?',
      message: unsent
        ? `Not backed up yet: ${unsent}. That stays on this phone only, until you sign in here again as ${email}.`
        : 'Everything on this phone is backed up, and will be here when you sign in again.',
      action: unsent ? 'Sign out anyway' : 'Sign out',
      destructive: Boolean(unsent),
    });
    if (sure) await (where === 'here' ? signOutHere : signOutEverywhere)(session, id);
  };
}
