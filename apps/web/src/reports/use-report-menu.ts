import { reportMenu, type ReportMenu } from '@stockbook/domain/reports/catalogue';
import { useFeatures } from '../farms/use-features';

export function useReportMenu(farmId: string): ReportMenu {
  return reportMenu(useFeatures(farmId));
}
