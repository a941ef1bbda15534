import { hasCode, isFarmMissing } from '@stockbook/protocol/api-error';
import type { Sender } from '@stockbook/protocol/sync/routes';
import { readFarm } from '../device';
import type { FarmCopy } from '../store/farm-copy';
import { farmSetting, type Setting } from '../store/settings';
import { syncTransaction, type SyncTarget } from './sync-target';
import { queueEverything } from './outbox';

/** Where this device's copy of a farm stands with the server. */
export interface SyncState extends Sender {
  /** The device holds every change up to this number. */
  fetchedTo: number;
  /** It also holds the rows of the next change up to this id. */
  fetchedToId?: string;
  /** Later changes that are its own batches, which it need not fetch. */
  ownChanges: number[];
  /** Rows have gone up since the server was last told that a backup had finished. */
  unfinished?: boolean;
  /** The whole farm was queued again, so the server may have some of what is waiting. */
  resending?: boolean;
}

export function storedSyncState(farmId: string): Setting<SyncState> {
  return farmSetting(farmId, 'sync');
}

export async function readSyncState({ sql, farmId }: FarmCopy): Promise<SyncState> {
  const state = await storedSyncState(farmId).read(sql);
  if (!state) throw new Error('This farm has not been readied for backup.');
  return state;
}

export async function updateSyncState(
  farm: FarmCopy,
  update: (state: SyncState) => Partial<SyncState>,
): Promise<SyncState> {
  const before = await readSyncState(farm);
  const state = { ...before, ...update(before) };
  const own = new Set(state.ownChanges);
  for (; own.has(state.fetchedTo + 1); state.fetchedTo++) state.fetchedToId = undefined;
  state.ownChanges = [...own].filter((change) => change > state.fetchedTo).sort((a, b) => a - b);
  await storedSyncState(farm.farmId).write(farm.sql, state);
  return state;
}

export function senderOf({ deviceId, pass, cursors }: Sender): Sender {
  return { deviceId, pass, cursors };
}

const FROM_THE_START = { cursors: [], fetchedTo: 0, fetchedToId: undefined, ownChanges: [] };

/** The device's id is on disk before the server first hears it, in case the reply is lost. */
async function readyForBackup(target: SyncTarget): Promise<void> {
  const { device, farmId } = target;
  const stored = storedSyncState(farmId);
  if (await readFarm(device, farmId, ({ sql }) => stored.read(sql))) return;
  await syncTransaction(target, ({ sql }) =>
    stored.write(sql, { ...FROM_THE_START, deviceId: device.newId() }),
  );
}

export async function sendEverythingAgain(farm: FarmCopy): Promise<void> {
  await queueEverything(farm);
  await updateSyncState(farm, () => ({ ...FROM_THE_START, resending: true }));
}

/** Runs `work` a second time, with everything queued, if the server has less than it said it had. */
export async function retryIfServerIsBehind<Result>(
  target: SyncTarget,
  work: () => Promise<Result>,
): Promise<Result> {
  await readyForBackup(target);
  try {
    return await work();
  } catch (error) {
    if (!isFarmMissing(error) && !hasCode(error, 'conflict')) throw error;
    await syncTransaction(target, sendEverythingAgain);
    return work();
  }
}
