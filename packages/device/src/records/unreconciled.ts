import { docketIdOf, type Lines } from '@stockbook/domain/dockets/docket';
import { comparePositions, type Position } from '@stockbook/domain/ledger/placement';
import type { Setup } from '@stockbook/domain/model/setup';
import { type Device, farmSetup, readFarm } from '../device';
import { readDocket } from '../dockets/read-docket';
import { listRecords } from './list-records';

export interface UnreconciledDocket {
  lines: Lines;
  /** Its own farm's names, currency and weight unit. */
  setup: Setup;
}

export interface UnreconciledPage {
  dockets: UnreconciledDocket[];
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
    .sort((a, b) => comparePositions(b.record, a.record))
    .slice(0, PAGE_SIZE);
  const firstLines = trades.filter(({ record }) => docketIdOf(record) === record.id);
  const dockets = firstLines.map(async ({ record, setup }): Promise<UnreconciledDocket> => {
    const docket =
      record.docketId &&
      (await readFarm(device, setup.farm.id, (farm) => readDocket(farm, record.id)));
    return {
      lines: [record, ...(docket ? docket.lines.filter(({ id }) => id !== record.id) : [])],
      setup,
    };
  });
  return { dockets: await Promise.all(dockets), next: trades[PAGE_SIZE - 1]?.record };
}
