import { type Device, openDevice, openFarm } from '@stockbook/device/device';
import { setting } from '@stockbook/device/store/settings';
import type { Services } from './services';
import { createSignal, type Watched } from './signal';

export interface OpenAccount {
  device: Device;
  farmId: Watched<string | undefined>;
  switchFarm: (farmId: string) => Promise<void>;
}

const lastFarmId = setting<string>('lastFarmId');

/** Opens the account's own database, and the farm that it last had open. */
async function openAccount(services: Services, accountId: string): Promise<OpenAccount> {
  const sqlite = await services.openSqlite(accountId);
  try {
    const mediaFiles = services.openMediaFiles(accountId);
    return await withLastFarm(await openDevice({ ...services, sqlite, mediaFiles }));
  } catch (error) {
    await sqlite.close();
    throw error;
  }
}

interface Opened {
  account: Promise<OpenAccount>;
  holders: number;
}

const openedBy = new WeakMap<Services, Map<string, Opened>>();

/**
 * Keeps an account open until its last holder lets go. The screens and the background task share
 * it, so that they take turns at the database and see each other's changes.
 */
export function holdAccount(
  services: Services,
  accountId: string,
): { account: Promise<OpenAccount>; release: () => Promise<void> } {
  const accounts = openedBy.get(services) ?? new Map<string, Opened>();
  const opened = accounts.get(accountId) ?? {
    account: openAccount(services, accountId),
    holders: 0,
  };
  openedBy.set(services, accounts.set(accountId, opened));
  opened.holders++;

  const release = async (): Promise<void> => {
    if (--opened.holders > 0) return;
    accounts.delete(accountId);
    await (await opened.account.catch(() => undefined))?.device.store.close();
  };
  return { account: opened.account, release };
}

/** Lets each save finish, before the app is started again. */
export async function haltAccounts(services: Services): Promise<void> {
  const opened = [...(openedBy.get(services)?.values() ?? [])];
  await Promise.allSettled(opened.map(async ({ account }) => (await account).device.store.halt()));
}

async function withLastFarm(device: Device): Promise<OpenAccount> {
  const held = device.workingSet.farms().map(({ farm }) => farm.id);
  const last = await device.store.read((sql) => lastFarmId.read(sql));
  const first = held.length === 1 ? held[0] : held.find((id) => id === last);
  if (first) await openFarm(device, first);

  const farmId = createSignal(first);
  const switchFarm = async (id: string): Promise<void> => {
    await openFarm(device, id);
    // A full disk must not stop anyone from looking at a farm.
    await device.store.write((sql) => lastFarmId.write(sql, id)).catch(() => undefined);
    farmId.set(id);
  };
  return { device, farmId, switchFarm };
}
