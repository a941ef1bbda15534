import { hasCode } from '@stockbook/protocol/api-error';
import type { Client } from '@stockbook/protocol/client';
import { deleteBackup, forgetDeletion } from '@stockbook/protocol/sync/routes';
import type { Device } from '../device';
import { removeFarm } from '../setup/farms';
import { withFarmLock, syncTransaction, refreshOutboxCounts } from './sync-target';
import { updateBackupHistory } from './runs';
import { sendEverythingAgain, storedSyncState } from './sync-state';

export async function deleteFromServer(client: Client, farmId: string): Promise<void> {
  await client.call(deleteBackup, { params: { farmId } }).catch((error: unknown) => {
    if (!hasCode(error, 'farmDeleted')) throw error;
  });
}

/** Deletes the farm from the server, and only then from this device. */
export function deleteFarm(device: Device, client: Client, farmId: string): Promise<void> {
  return withFarmLock({ device, client, farmId }, async () => {
    // With no sync state, the server has never heard of it.
    if (await device.store.read((sql) => storedSyncState(farmId).read(sql))) {
      await deleteFromServer(client, farmId);
    }
    await removeFarm(device, farmId);
  });
}

/** For a farm that another device deleted: queues all of this device's copy to go up again. */
export function keepDeletedFarm(device: Device, client: Client, farmId: string): Promise<void> {
  const target = { device, client, farmId };
  return withFarmLock(target, async () => {
    await client.call(forgetDeletion, { params: { id: farmId } });
    await syncTransaction(target, async (farm) => {
      await sendEverythingAgain(farm);
      await updateBackupHistory(farm, { deletedOnServer: false });
    });
    await refreshOutboxCounts(target);
  });
}
