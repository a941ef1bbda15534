import { buildReport, type ReportName } from '@stockbook/domain/reports/catalogue';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import type { DayRange } from '@stockbook/domain/values/day';
import { type Device, farmSetup } from '../device';
import { ledgerSource } from '../ledger/source';

export async function farmReport(
  device: Device,
  farmId: string,
  name: ReportName,
  range: DayRange,
): Promise<ReportView> {
  return buildReport(name, ledgerSource(device, farmId), range, await farmSetup(device, farmId));
}
