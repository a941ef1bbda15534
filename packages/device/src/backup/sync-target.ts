import type { Client } from '@stockbook/protocol/client';
import { type Device, readFarm, readFarmUpdate } from '../device';
import { type FarmCopy, liveCopy } from '../store/farm-copy';

/** One farm on one device, and the way to its server. */
export interface SyncTarget {
  device: Device;
  client: Client;
  farmId: string;
}

const lastTurns = new WeakMap<Device, Map<string, Promise<unknown>>>();

/** A farm's backups and restores take turns, so that no reply is applied after a later one. */
export function withFarmLock<Result>(
  { device, farmId }: SyncTarget,
  work: () => Promise<Result>,
): Promise<Result> {
  const turns = lastTurns.get(device) ?? new Map<string, Promise<unknown>>();
  lastTurns.set(device, turns);
  const turn = (turns.get(farmId) ?? Promise.resolve()).then(work, work);
  turns.set(farmId, turn);
  return turn;
}

/** A transaction for backup's own bookkeeping, which gives screens nothing to redraw. */
export function syncTransaction<Result>(
  { device, farmId }: SyncTarget,
  work: (farm: FarmCopy) => Promise<Result>,
): Promise<Result> {
  return device.store.write(async (sql) => work(await liveCopy(sql, farmId)));
}

/** The same, without waiting for the disk, for what would simply be found out again. */
export function repeatableTransaction<Result>(
  { device, farmId }: SyncTarget,
  work: (farm: FarmCopy) => Promise<Result>,
): Promise<Result> {
  return device.store.writeRepeatable(async (sql) => work(await liveCopy(sql, farmId)));
}

/** Tells screens what the bookkeeping has come to. */
export function refreshOutboxCounts({ device, farmId }: SyncTarget): Promise<void> {
  return readFarm(device, farmId, async (farm) => {
    device.workingSet.show(await readFarmUpdate(farm, device.today(), []));
  });
}
