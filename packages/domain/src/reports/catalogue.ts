import type { LedgerSource } from '../ledger/source';
import type { Setup } from '../model/setup';
import type { Feature } from '../records/features';
import type { DayRange } from '../values/day';
import { groupBy } from '../values/group-by';
import { animalGains } from './animal-gains';
import { breedingReport } from './breeding';
import { grazingReport } from './grazing';
import { requireForwards } from './ranges';
import { reconciliationReport } from './reconciliation';
import { stockReport } from './stock';
import { stockValueReport } from './stock-value';
import { tradingReport } from './trading';
import { tradingAccount } from './trading-account';
import { treatmentRegister } from './treatments';
import { unpaidReport } from './unpaid';
import { breedingLine, breedingView } from './view/breeding-view';
import { animalsLine, animalsView } from './view/animals-view';
import { grazingLine, grazingView } from './view/grazing-view';
import { reconciliationLine, reconciliationView } from './view/reconciliation-view';
import type { ReportLine, RowReader } from './view/report-line';
import type { ReportBody, ReportView } from './view/report-view';
import { stockValueLine, stockValueView } from './view/stock-value-view';
import { stockLine, stockView } from './view/stock-view';
import { tradingAccountLine, tradingAccountView } from './view/trading-account-view';
import { tradingLine, tradingView } from './view/trading-view';
import { treatmentLine, treatmentsView } from './view/treatments-view';
import { unpaidLine, unpaidView } from './view/unpaid-view';
import { NOT_ENOUGH_WEIGHINGS, weightGainLine, weightGainView } from './view/weight-gain-view';
import { weightGainReport } from './weight-gain';

type Compute<Figures> = (source: LedgerSource, range: DayRange, setup: Setup) => Promise<Figures>;

function presented<Figures>(
  compute: Compute<Figures>,
  present: (figures: Figures, setup: Setup, range: DayRange) => ReportBody,
): Compute<ReportBody> {
  return async (source, range, setup) => present(await compute(source, range, setup), setup, range);
}

interface Report {
  title: string;
  purpose: string;
  /** Its name in Material Community Icons. */
  icon: string;
  /** The heading that it is listed under. */
  group: 'On the farm' | 'The books';
  /** On a farm that does not use this, it waits behind "More reports". */
  feature?: Feature;
  whenEmpty: string;
  /** What to do when it is empty. */
  advice: string;
  build: Compute<ReportBody>;
  line: (row: RowReader) => ReportLine;
}

/** The app, the website, the API, the PDF and the CSV all follow from these entries. */
export const REPORTS = {
  stock: {
    title: 'Stock on hand',
    purpose: 'Head, paddocks, ages and weights',
    icon: 'sheep',
    group: 'On the farm',
    whenEmpty: 'No stock on hand',
    advice: 'Choose other dates, or record your opening stock.',
    build: presented(stockReport, stockView),
    line: stockLine,
  },
  trading: {
    title: 'Sales and purchases',
    purpose: 'Gross, fees, net and average prices',
    icon: 'cash-multiple',
    group: 'The books',
    whenEmpty: 'No sales or purchases',
    advice: 'Choose other dates, or record a sale or a purchase.',
    build: presented(tradingReport, tradingView),
    line: tradingLine,
  },
  unpaid: {
    title: 'Unpaid',
    purpose: 'What is owed to you and by you',
    icon: 'cash-clock',
    group: 'The books',
    whenEmpty: 'Nothing is unpaid',
    advice:
      'Mark a docket as still to be paid when you reconcile it, and it is listed here until it is.',
    build: presented(unpaidReport, unpaidView),
    line: unpaidLine,
  },
  'weight-gain': {
    title: 'Weight gain',
    purpose: 'How fast each type is growing',
    icon: 'chart-line',
    group: 'On the farm',
    whenEmpty: NOT_ENOUGH_WEIGHINGS,
    advice: 'A gain needs live weights on two days. Choose a longer range, or record a weighing.',
    build: presented(weightGainReport, weightGainView),
    line: weightGainLine,
  },
  animals: {
    title: 'Animal weights',
    purpose: 'Each tag’s gain, the best and the worst',
    icon: 'tag-outline',
    group: 'On the farm',
    feature: 'tags',
    whenEmpty: 'No animals weighed by tag',
    advice: 'Choose other dates, or weigh a mob in a yard run.',
    build: presented(animalGains, animalsView),
    line: animalsLine,
  },
  grazing: {
    title: 'Grazing',
    purpose: 'The rotation and the stocking rate',
    icon: 'grass',
    group: 'On the farm',
    feature: 'grazing',
    whenEmpty: 'No grazing',
    advice: 'Choose other dates, or record which paddock your stock is in.',
    build: presented(grazingReport, grazingView),
    line: grazingLine,
  },
  breeding: {
    title: 'Breeding and deaths',
    purpose: 'Seasons side by side, and losses',
    icon: 'gender-male-female',
    group: 'On the farm',
    feature: 'breeding',
    whenEmpty: 'No matings or deaths',
    advice: 'Record a mating, and its scanning, births and weaning are added up here.',
    build: presented(breedingReport, breedingView),
    line: breedingLine,
  },
  reconciliation: {
    title: 'Stock reconciliation',
    purpose: 'From opening head to closing',
    icon: 'scale-balance',
    group: 'The books',
    whenEmpty: 'No stock to reconcile',
    advice: 'Choose other dates, or record your opening stock.',
    build: presented(reconciliationReport, reconciliationView),
    line: reconciliationLine,
  },
  value: {
    title: 'Stock value',
    purpose: 'What your stock is worth',
    icon: 'tag-text-outline',
    group: 'The books',
    feature: 'values',
    whenEmpty: 'No stock to value',
    advice: 'Choose other dates, or record your opening stock.',
    build: presented(stockValueReport, stockValueView),
    line: stockValueLine,
  },
  'trading-account': {
    title: 'Trading account',
    purpose: 'Each species’ gross profit',
    icon: 'calculator-variant-outline',
    group: 'The books',
    feature: 'values',
    whenEmpty: 'No livestock to account for',
    advice: 'Choose other dates, or record your opening stock.',
    build: presented(tradingAccount, tradingAccountView),
    line: tradingAccountLine,
  },
  treatments: {
    title: 'Treatment register',
    purpose: 'Products, doses and clear dates',
    icon: 'needle',
    group: 'On the farm',
    feature: 'treatments',
    whenEmpty: 'No treatments',
    advice: 'Choose other dates, or add a treatment under Health.',
    build: presented(treatmentRegister, treatmentsView),
    line: treatmentLine,
  },
} as const satisfies Record<string, Report>;

export type ReportName = keyof typeof REPORTS;

export const REPORT_NAMES = Object.keys(REPORTS) as ReportName[];

/** Several reports in one file. */
export const PACK = {
  title: 'Accountant’s pack',
  purpose: 'Reconciliation, trading account, sales and purchases',
  reports: ['reconciliation', 'trading-account', 'trading'] satisfies ReportName[],
};

export interface ReportMenu {
  groups: { title: string; reports: ReportName[] }[];
  unused: ReportName[];
}

/** What this farm uses under its headings, and the rest. */
export function reportMenu(uses: (feature: Feature) => boolean): ReportMenu {
  const used = REPORT_NAMES.filter((name) => {
    const { feature }: Report = REPORTS[name];
    return !feature || uses(feature);
  });
  const groups = groupBy(used, (name) => REPORTS[name].group);
  return {
    groups: [...groups].map(([title, reports]) => ({ title, reports })),
    unused: REPORT_NAMES.filter((name) => !used.includes(name)),
  };
}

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
