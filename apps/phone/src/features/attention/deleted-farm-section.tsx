import { keepDeletedFarm } from '@stockbook/device/backup/delete-farm';
import { removeFarm } from '@stockbook/device/setup/farms';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useApi } from '../account/session-context';
import { useBackups } from '../backup/backups-context';

export function DeletedFarmSection(): ReactElement {
  const device = useDevice();
  const client = useApi();
  const backups = useBackups();
  const { id, name } = useFarm().setup.farm;
  const keep = async (): Promise<void> => {
    await keepDeletedFarm(device, client, id);
    await backups.backUpNow();
  };
  const remove = async (): Promise<void> => {
    const question = {
      title: `Remove ${name}?`,
      message: 'This may be the last copy of its records. It cannot be undone.',
      action: 'Remove',
      destructive: true,
    };
    if (await confirm(question)) await removeFarm(device, id);
  };
  return (
    <Section>
      <ListItem
        icon="cloud-upload-outline"
        title="Keep this farm"
        detail="Back it up again from this device"
        onPress={keep}
      />
      <ListItem
        icon="trash-can-outline"
        colour="red"
        title="Remove it from this device"
        onPress={remove}
      />
    </Section>
  );
}
