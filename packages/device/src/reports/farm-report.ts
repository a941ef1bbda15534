import { buildReport, type ReportName } from '@stockbook/domain/reports/catalogue';
import { tradingReport } from '@stockbook/domain/reports/trading';
import { allFarmsViews, type FarmTrading } from '@stockbook/domain/reports/view/all-farms-view';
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

export async function allFarmsReport(device: Device, range: DayRange): Promise<ReportView[]> {
  const farms: FarmTrading[] = [];
  for (const { farm } of device.workingSet.farms()) {
    const setup = await farmSetup(device, farm.id);
    farms.push({ farm, trading: await tradingReport(ledgerSource(device, farm.id), range, setup) });
  }
  return allFarmsViews(farms, range);
}
