import { Backups, type BackupState } from '@stockbook/device/backup/backups';
import { Restores } from '@stockbook/device/backup/restores';
import type { Device } from '@stockbook/device/device';
import type { Client } from '@stockbook/protocol/client';
import { useDevice } from '@/services/device';
import { type Services, useServices } from '@/services/services';
import { useWatched } from '@/services/signal';
import { useApi } from '../account/session-context';

const byDevice = new WeakMap<Device, Backups>();
const restoresByDevice = new WeakMap<Device, Restores>();

/** One for each open account, which the screens and the background task share. */
export function backupsOf(device: Device, client: Client, { network }: Services): Backups {
  const backups = byDevice.get(device) ?? new Backups(device, client, network);
  byDevice.set(device, backups);
  return backups;
}

export function useBackups(): Backups {
  return backupsOf(useDevice(), useApi(), useServices());
}

export function useBackupState(): BackupState {
  return useWatched(useBackups());
}

export function useRestores(): Restores {
  const [device, client, { network }] = [useDevice(), useApi(), useServices()];
  const restores = restoresByDevice.get(device) ?? new Restores(device, client, network);
  restoresByDevice.set(device, restores);
  return restores;
}
