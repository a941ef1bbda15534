import { Herd } from '@stockbook/domain/animals/herd';
import type { Animal } from '@stockbook/domain/model/animal';
import { type Device, readFarm } from '../device';
import { readHoldings } from '../ledger/holdings';
import { readHoldingsIfAhead } from '../ledger/today';
import type { FarmCopy } from '../store/farm-copy';
import { readTable } from '../store/rows';

interface Kept {
  /** The copy of the farm, and the day. */
  of: string;
  revision: number;
  herd: Herd;
}

/** Each device keeps the last herd that it read, so that a scan reads nothing. */
const kept = new WeakMap<Device, Kept>();

/** The herd as last committed, so in a change call it before writing anything. */
export async function herdOf(device: Device, farm: FarmCopy): Promise<Herd> {
  const [today, last] = [device.today(), kept.get(device)];
  const [of, revision] = [`${farm.copy} ${today}`, device.workingSet.revision(farm.farmId)];
  if (last?.of === of && last.revision === revision) return last.herd;
  const holdings = (await readHoldingsIfAhead(farm, today)) ?? (await readHoldings(farm));
  const herd = Herd.of(await readTable(farm, 'animals'), holdings);
  kept.set(device, { of, revision, herd });
  return herd;
}

export function readHerd(device: Device, farmId: string): Promise<Herd> {
  return readFarm(device, farmId, (farm) => herdOf(device, farm));
}

/** After one commit that did nothing but add these to `herd`. It saves reading them all again. */
export function noteAdded(device: Device, herd: Herd, animals: readonly Animal[]): void {
  const last = kept.get(device);
  if (last?.herd === herd)
    kept.set(device, { ...last, revision: last.revision + 1, herd: herd.adding(animals) });
}
