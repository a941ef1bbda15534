import type { Setup } from '@stockbook/domain/model/setup';
import { isOwnLivestock } from '@stockbook/domain/model/stock-type';
import { SMALL_TABLES } from '@stockbook/domain/model/tables';
import { type Day, localDay } from '@stockbook/domain/values/day';
import { ONE_MILLI, sumOfQuantities } from '@stockbook/domain/values/decimal';
import { createFormat, type Format } from '@stockbook/domain/values/format';
import { v7 as uuidV7 } from 'uuid';
import { readBalances } from './ledger/holdings';
import { readBalancesIfAhead } from './ledger/today';
import { rebuildOutdatedLedgers } from './ledger/whole-farm';
import type { MediaFiles } from './media/media-files';
import { type FarmCopy, liveCopies, liveCopy } from './store/farm-copy';
import { readFarmSummary } from './store/farm-summary';
import { readSetup, readTable } from './store/rows';
import type { Sqlite } from './store/sqlite';
import { Store } from './store/store';
import { type FarmUpdate, type HeldList, WorkingSet } from './store/working-set';

export interface DeviceParts {
  /** One account's database. Each account has its own, so none can reach another's farms. */
  sqlite: Sqlite;
  mediaFiles: MediaFiles;
  now: () => number;
  randomBytes: (count: number) => Uint8Array;
  locale: string;
}

/** One account's data on one phone. Commands and queries are functions that take this. */
export interface Device {
  store: Store;
  workingSet: WorkingSet;
  mediaFiles: MediaFiles;
  /** Names this run of the app in the stamps of the rows that it writes. */
  writerId: string;
  format: Format;
  now: () => number;
  today: () => Day;
  newId: () => string;
}

/**
 * A writer's edit claims to have seen all of that writer's earlier versions. So the name is never
 * stored: a system backup may put the database back, or copy it to a second phone.
 */
export function newWriterId(newId: () => string): string {
  return newId().slice(-12);
}

export async function openDevice({
  sqlite,
  mediaFiles,
  now,
  randomBytes,
  locale,
}: DeviceParts): Promise<Device> {
  const store = await Store.open(sqlite);
  // Ids that rise with time keep index writes together, here and on the server.
  let seq = randomBytes(3).reduce((start, byte) => start * 256 + byte, 0);
  const newId = (): string => uuidV7({ msecs: now(), seq: seq++, random: randomBytes(16) });

  const writerId = newWriterId(newId);
  await rebuildOutdatedLedgers(store);

  const today = (): Day => localDay(now());
  const workingSet = new WorkingSet();
  const device = {
    store,
    workingSet,
    mediaFiles,
    writerId,
    format: createFormat(locale),
    now,
    today,
    newId,
  };
  await showNewDay(device);
  return device;
}

export async function readFarmUpdate(
  farm: FarmCopy,
  today: Day,
  changed: Iterable<HeldList> = [...SMALL_TABLES, 'balances'],
): Promise<FarmUpdate> {
  const lists: [HeldList, unknown][] = [];
  for (const list of changed) {
    lists.push([list, await (list === 'balances' ? readBalances(farm) : readTable(farm, list))]);
  }
  const summary = await readFarmSummary(farm);
  const held = (await readBalancesIfAhead(farm, today))?.filter((each) => each.quantityMilli !== 0);
  if (held) {
    const setup = await readSetup(farm);
    const livestock = held.filter(({ stockTypeId }) =>
      isOwnLivestock(setup.stockType(stockTypeId)),
    );
    summary.head = sumOfQuantities(livestock) / ONE_MILLI;
    lists.push(['balances', held]);
  }
  return { summary, lists: Object.fromEntries(lists) };
}

/** Runs a query of one farm in its own turn of the store. */
export function readFarm<Result>(
  device: Device,
  farmId: string,
  query: (farm: FarmCopy) => Promise<Result>,
): Promise<Result> {
  return device.store.read(async (sql) => query(await liveCopy(sql, farmId)));
}

/** Brings a farm's small tables and current balances into the working set. */
export function openFarm(device: Device, farmId: string): Promise<void> {
  return readFarm(device, farmId, async (farm) => {
    device.workingSet.show(await readFarmUpdate(farm, device.today()));
  });
}

/** Call it as the day turns, when a record that was dated ahead may come to count. */
export function showNewDay(device: Device): Promise<void> {
  const { store, workingSet, today } = device;
  return store.read(async (sql) => {
    for (const farm of await liveCopies(sql)) {
      workingSet.show(
        await readFarmUpdate(farm, today(), workingSet.isOpen(farm.farmId) ? ['balances'] : []),
      );
    }
  });
}

export async function farmSetup(device: Device, farmId: string): Promise<Setup> {
  return device.workingSet.setup(farmId) ?? readFarm(device, farmId, readSetup);
}
