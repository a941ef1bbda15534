import { ledgerAsAt, type LedgerSource } from '@stockbook/domain/ledger/source';
import { type StockOnHand, stockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import type { Day } from '@stockbook/domain/values/day';
import { type Device, farmSetup, readFarm } from '../device';
import { readOwedOn } from '../dockets/owed';
import { readTable } from '../store/rows';
import { readCheckpoint } from './checkpoints';
import { readSpan } from './read-records';
import { readSummaries } from './summaries';
import { readWanted } from './wanted-records';
import { readBreeding, readValuesOn } from './year-records';

/** Each read takes its own turn, so that a save never waits for a long report. */
export function ledgerSource(device: Device, farmId: string): LedgerSource {
  return {
    span: () => readFarm(device, farmId, readSpan),
    checkpoint: (day, extent) =>
      readFarm(device, farmId, (farm) => readCheckpoint(farm, day, undefined, extent)),
    records: (range, wanted) => readFarm(device, farmId, (farm) => readWanted(farm, range, wanted)),
    summaries: (range) => readFarm(device, farmId, (farm) => readSummaries(farm, range)),
    animals: () => readFarm(device, farmId, (farm) => readTable(farm, 'animals')),
    owedOn: (day) => readFarm(device, farmId, (farm) => readOwedOn(farm, day)),
    breeding: (range) => readFarm(device, farmId, (farm) => readBreeding(farm, range)),
    valuesOn: (day) => readFarm(device, farmId, (farm) => readValuesOn(farm, day)),
  };
}

export async function stockAsAt(device: Device, farmId: string, day: Day): Promise<StockOnHand> {
  const ledger = await ledgerAsAt(ledgerSource(device, farmId), day);
  return stockOnHand(ledger.holdings(), day, await farmSetup(device, farmId));
}
