import { mdiCashMultiple, mdiChartLine, mdiNeedle, mdiScaleBalance, mdiSheep } from '@mdi/js';
import type { ReportName } from '@stockbook/domain/reports/catalogue';

export const REPORT_ICONS: Record<ReportName, string> = {
  stock: mdiSheep,
  trading: mdiCashMultiple,
  'weight-gain': mdiChartLine,
  reconciliation: mdiScaleBalance,
  treatments: mdiNeedle,
};
