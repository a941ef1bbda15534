import { buildReport, type ReportName } from '@stockbook/domain/reports/catalogue';
import { requireForwards } from '@stockbook/domain/reports/ranges';
import { tradingReport } from '@stockbook/domain/reports/trading';
import { allFarmsViews, type FarmTrading } from '@stockbook/domain/reports/view/all-farms-view';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import type { DayRange } from '@stockbook/domain/values/day';
import type { Database } from '../db/database';
import { readSetup } from '../farms/read-rows';
import { readLedger } from './checkpoints';
import { readListings } from './farm-listings';
import { ledgerSource } from './ledger-source';
import { inSnapshot } from './snapshot';

export function readReport(
  db: Database,
  farmId: string,
  name: ReportName,
  range: DayRange,
): Promise<ReportView> {
  return readLedger(db, farmId, range.from, async (source, snapshot) =>
    buildReport(name, source, range, await readSetup(snapshot, farmId)),
  );
}

export function readAllFarms(db: Database, userId: string, range: DayRange): Promise<ReportView[]> {
  requireForwards(range);
  return inSnapshot(db, async (snapshot) => {
    const farms: FarmTrading[] = [];
    for (const { farm } of await readListings(snapshot, 'owner_id', userId)) {
      const source = ledgerSource(snapshot, farm.id);
      farms.push({
        farm,
        trading: await tradingReport(source, range, await readSetup(snapshot, farm.id)),
      });
    }
    return allFarmsViews(farms, range);
  });
}
