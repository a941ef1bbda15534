import type { Device } from '@stockbook/device/device';
import { setting } from '@stockbook/device/store/settings';
import type { Ring } from '@stockbook/domain/alarms/rings';
import { notifier } from '@/platform/notifier';
import type { Permission } from '@/platform/notifier-types';
import { createSignal } from '@/services/signal';

/** Alarms that have rung with the app open, and are not yet answered. */
export const ringing = createSignal<readonly Ring[]>([]);

export function silence(alarmId: string): void {
  ringing.set(ringing.get().filter((ring) => ring.alarmId !== alarmId));
}

/** Undefined until the system has been asked how it stands. */
export const permission = createSignal<Permission | undefined>(undefined);

export async function refreshPermission(): Promise<void> {
  permission.set(await notifier.permission());
}

export function askPermission(): Promise<void> {
  return notifier.askPermission().then(refreshPermission);
}

const hasAsked = setting<true>('askedForNotifications');

/** Android would prompt at every save until refused twice, so the app remembers having asked. */
export async function askPermissionOnce({ store }: Device): Promise<void> {
  if (await store.read((sql) => hasAsked.read(sql))) return;
  await askPermission();
  await store.write((sql) => hasAsked.write(sql, true));
}
