import { findUnsent, type Unsent } from '@stockbook/device/backup/restore-farm';
import { describeCounts } from '@stockbook/device/backup/runs';
import { plural } from '@stockbook/domain/values/format';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { ask, confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useApi } from '../account/session-context';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useBackups } from './backups-context';
import { RestoreState } from './restore-state';
import { type ConfirmRestore, useRestore } from './use-restore';

function describeKept({ refused, waitingMedia }: Unsent): string {
  const kept = [
    refused > 0 && `${refused} refused ${plural(refused, 'change')}`,
    waitingMedia,
  ].filter(Boolean);
  return kept.length > 0 ? ` These stay on this device: ${kept.join(' and ')}.` : '';
}

function useConfirmRestore(): ConfirmRestore {
  const { farmId, setup, device } = useFarm();
  const client = useApi();
  const backups = useBackups();
  const title = `Restore ${setup.farm.name}?`;

  return async () => {
    const unsent = await findUnsent(device, client, farmId);
    const lacking = describeCounts(unsent.counts, device.format);
    if (!lacking) {
      const message = `This replaces the farm on this device with its backup.${describeKept(unsent)}`;
      return (await confirm({ title, message, action: 'Restore' })) ? {} : undefined;
    }
    const finding = unsent.uncertain
      ? `The backup has lost some recent changes, which may be among the ${lacking} on this device.`
      : `The backup lacks ${lacking} from this device.`;
    const choice = await ask({
      title,
      message: finding + describeKept(unsent),
      choices: [
        { label: 'Discard and restore', value: 'discard', destructive: true },
        { label: 'Back up, then restore', value: 'send' },
      ],
    });
    if (choice === 'send') await backups.send(farmId);
    return choice ? { discard: choice === 'discard' ? unsent : undefined } : undefined;
  };
}

export function RestoreSection(): ReactElement {
  const { restore, ...state } = useRestore(useFarm().setup.farm);
  const confirmRestore = useConfirmRestore();
  const { unlocked } = useSubscriptionGate();
  const begun = state.problem !== undefined || state.progress !== undefined;
  return (
    <Section
      title="Restore"
      note={unlocked ? undefined : 'Backup is free. Restore needs a subscription.'}
    >
      <ListItem
        icon={unlocked ? 'cloud-download-outline' : 'lock-outline'}
        title="Restore this farm"
        detail="Replace what is on this device with the backup"
        onPress={state.progress ? undefined : () => restore(confirmRestore)}
      >
        {begun && <RestoreState {...state} />}
      </ListItem>
    </Section>
  );
}
