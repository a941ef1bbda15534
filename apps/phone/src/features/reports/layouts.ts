import type { ReportName } from '@stockbook/domain/reports/catalogue';
import type { ComponentType } from 'react';
import type { IconName } from '@/ui/icon';
import { ReconciliationRow } from './rows/reconciliation-row';
import type { ReportRowProps } from './rows/row-reader';
import { StockRow } from './rows/stock-row';
import { TradingRow } from './rows/trading-row';
import { TreatmentRow } from './rows/treatment-row';
import { WeightGainRow } from './rows/weight-gain-row';

interface Layout {
  icon: IconName;
  Item: ComponentType<ReportRowProps>;
  /** What to do when the report is empty. */
  advice: string;
}

export const LAYOUTS: Record<ReportName, Layout> = {
  stock: {
    icon: 'sheep',
    Item: StockRow,
    advice: 'Choose other dates, or record your opening stock.',
  },
  trading: {
    icon: 'cash-multiple',
    Item: TradingRow,
    advice: 'Choose other dates, or record a sale or a purchase.',
  },
  'weight-gain': {
    icon: 'chart-line',
    Item: WeightGainRow,
    advice: 'A gain needs live weights on two days. Choose a longer range, or record a weighing.',
  },
  reconciliation: {
    icon: 'scale-balance',
    Item: ReconciliationRow,
    advice: 'Choose other dates, or record your opening stock.',
  },
  treatments: {
    icon: 'needle',
    Item: TreatmentRow,
    advice: 'Choose other dates, or add a treatment under Health.',
  },
};
