import type { LedgerSource } from '../ledger/source';
import type { Setup } from '../model/setup';
import type { DayRange } from '../values/day';
import { requireForwards } from './ranges';
import { reconciliationReport } from './reconciliation';
import { stockReport } from './stock';
import { tradingReport } from './trading';
import { treatmentRegister } from './treatments';
import { reconciliationView } from './view/reconciliation-view';
import type { ReportBody, ReportView } from './view/report-view';
import { stockView } from './view/stock-view';
import { tradingView } from './view/trading-view';
import { treatmentsView } from './view/treatments-view';
import { NOT_ENOUGH_WEIGHINGS, weightGainView } from './view/weight-gain-view';
import { weightGainReport } from './weight-gain';

type Compute<Figures> = (source: LedgerSource, range: DayRange, setup: Setup) => Promise<Figures>;

function presented<Figures>(
  compute: Compute<Figures>,
  present: (figures: Figures, setup: Setup, range: DayRange) => ReportBody,
): Compute<ReportBody> {
  return async (source, range, setup) => present(await compute(source, range, setup), setup, range);
}

export const REPORTS = {
  stock: {
    title: 'Stock on hand',
    purpose: 'Each type with its locations, ages and weights',
    whenEmpty: 'No stock on hand',
    build: presented(stockReport, stockView),
  },
  trading: {
    title: 'Sales and purchases',
    purpose: 'Gross, fees, net and averages, by type or contact',
    whenEmpty: 'No sales or purchases',
    build: presented(tradingReport, tradingView),
  },
  'weight-gain': {
    title: 'Weight gain',
    purpose: 'How fast each type is growing',
    whenEmpty: NOT_ENOUGH_WEIGHINGS,
    build: presented(weightGainReport, weightGainView),
  },
  reconciliation: {
    title: 'Stock reconciliation',
    purpose: 'Opening to closing, for the accountant',
    whenEmpty: 'No stock to reconcile',
    build: presented(reconciliationReport, reconciliationView),
  },
  treatments: {
    title: 'Treatment register',
    purpose: 'Products, doses, batches and clear dates',
    whenEmpty: 'No treatments',
    build: presented(treatmentRegister, treatmentsView),
  },
} as const;

export type ReportName = keyof typeof REPORTS;

export const REPORT_NAMES = Object.keys(REPORTS) as ReportName[];

export async function buildReport(
  name: ReportName,
  source: LedgerSource,
  { from, to }: DayRange,
  setup: Setup,
): Promise<ReportView> {
  requireForwards({ from, to });
  const { title, whenEmpty, build } = REPORTS[name];
  const { currency, weightUnit } = setup.farm;
  const farm = { name: setup.farm.name, currency, weightUnit };
  const range = { from, to };
  return { title, farm, range, whenEmpty, ...(await build(source, range, setup)) };
}
