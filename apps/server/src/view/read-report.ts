import { buildReport, type ReportName } from '@stockbook/domain/reports/catalogue';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import type { DayRange } from '@stockbook/domain/values/day';
import type { Database } from '../db/database';
import { readSetup } from '../farms/read-rows';
import { readLedger } from './checkpoints';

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
