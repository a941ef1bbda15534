import { compareEntries, type Position } from '@stockbook/domain/ledger/entry';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { type Device, farmSetup } from '../device';
import { listRecords } from './list-records';

export interface UnreconciledTrade {
  record: StockRecord;
  /** Its own farm's names, currency and weight unit. */
  setup: Setup;
}

export interface UnreconciledPage {
  trades: UnreconciledTrade[];
  next?: Position;
}

const PAGE_SIZE = 50;

/** Purchases and sales that wait for their dockets, newest first, as one list for all the farms. */
export async function listUnreconciled(
  device: Device,
  farmIds: readonly string[],
  after?: Position,
): Promise<UnreconciledPage> {
  const waiting = device.workingSet
    .farms()
    .filter(({ farm, unreconciled }) => unreconciled > 0 && farmIds.includes(farm.id));
  // Asked for together, or during a backup each farm would queue behind another of its writes.
  const byFarm = await Promise.all(
    waiting.map(async ({ farm }) => {
      const setup = await farmSetup(device, farm.id);
      const paging = { after, size: PAGE_SIZE };
      const page = await listRecords(device, farm.id, { reconciled: false }, paging);
      return page.records.map((record) => ({ record, setup }));
    }),
  );
  const trades = byFarm
    .flat()
    .sort((a, b) => compareEntries(b.record, a.record))
    .slice(0, PAGE_SIZE);
  return { trades, next: trades[PAGE_SIZE - 1]?.record };
}
