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
import { recentOrBuilt } from './recent-reports';
import { inSnapshot } from './snapshot';

export async function readReport(
  db: Database,
  farmId: string,
  name: ReportName,
  range: DayRange,
): Promise<ReportView> {
  const [view] = await readReports(db, farmId, [name], range);
  return view as ReportView;
}

/** All from one snapshot, so that they agree. */
export function readReports(
  db: Database,
  farmId: string,
  names: readonly ReportName[],
  range: DayRange,
): Promise<ReportView[]> {
  return readLedger(db, farmId, range.to, async (source, snapshot) => {
    const setup = await readSetup(snapshot, farmId);
    const views: ReportView[] = [];
    for (const name of names) {
      const build = (): Promise<ReportView> => buildReport(name, source, range, setup);
      views.push(await recentOrBuilt(snapshot, farmId, [name, range.from, range.to], build));
    }
    return views;
  });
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
