import type { RecordKind } from '../../model/record';
import type { Setup } from '../../model/setup';
import { less, sumIfKnown } from '../../value/values';
import type { DayRange } from '../../values/day';
import { sumOf } from '../../values/decimal';
import type { ReconciliationLine } from '../reconciliation';
import {
  type AccountOfSpecies,
  addAmounts,
  type TradingAccount,
  unvaluedAt,
} from '../trading-account';
import type { ReportLine, RowReader } from './report-line';
import {
  cell,
  type Column,
  type Headline,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Table,
} from './report-view';
import { NO_VALUE } from './stock-value-view';
import { unpricedWarnings } from './trading-view';
import { valueChangeLine, valueChangeTable } from './value-change-view';

const NOT_KNOWN = 'Needs values';

const NAME: Column = { key: 'name', label: 'Item', type: 'text' };
const AMOUNT: Column = { key: 'amount', label: 'Amount', type: 'money' };

const NOTES = [
  'Gross profit is sales, rations and closing value, less opening value and purchases, before tax and fees. Rations are home kills, at the closing value per head.',
  'The change from values is the opening head times the change per head. The rest is from numbers.',
  'Opening value is what the day before closed at, with any opening stock recorded inside the range at its own date’s value. Wool, feed and other people’s stock are left out.',
];

/** The head above the opening stock equals the head from there down. */
function accountTable({ species, name, types, cents }: AccountOfSpecies, range: DayRange): Table {
  const head = (line: ReconciliationLine): number => sumOf(types, ({ milli }) => milli[line]);
  const priced = (
    label: string,
    milli: number | undefined,
    amount: number | undefined,
    kind?: RecordKind,
  ): ReportRow => ({
    name: cell(label),
    head: cell(milli),
    amount: cell(amount ?? NO_VALUE, kind && { ...range, kind }),
  });
  const counted = (label: string, milli: number, kind: RecordKind): ReportRow[] =>
    milli ? [{ name: cell(label), head: cell(milli, { ...range, kind }) }] : [];
  const reclassed = head('reclassedOut') - head('reclassedIn');
  return {
    key: `account ${species}`,
    title: name,
    columns: [NAME, { key: 'head', label: 'Head', type: 'quantity' }, AMOUNT],
    rows: [
      priced('Sales', head('sold'), cents.sales, 'sale'),
      ...(head('used') ? [priced('Rations', head('used'), cents.rations, 'used')] : []),
      ...counted('Deaths', head('died'), 'death'),
      ...counted('Missing', head('missing'), 'count'),
      ...counted('Reclassed to another species', Math.max(0, reclassed), 'reclass'),
      priced('Closing stock', head('closing'), cents.closing),
      priced('Less opening stock', head('opening'), less(cents.opening)),
      priced('Less purchases', head('purchased'), less(cents.purchases), 'purchase'),
      ...counted('Less births', head('born'), 'birth'),
      ...counted('Less found', head('found'), 'count'),
      ...counted('Less reclassed from another species', Math.max(0, -reclassed), 'reclass'),
    ],
    total: { name: cell('Gross profit'), amount: cell(cents.grossProfit ?? NOT_KNOWN) },
  };
}

function feesTable({ species, name, fees }: AccountOfSpecies): Table {
  return {
    key: `fees ${species}`,
    title: `${name}: fees`,
    columns: [{ ...NAME, label: 'Fee' }, AMOUNT],
    rows: fees.map(({ label, cents }) => ({ name: cell(label), amount: cell(cents) })),
    total: { name: cell('All fees'), amount: cell(sumOf(fees, ({ cents }) => cents)) },
  };
}

function valueWarnings(account: TradingAccount, setup: Setup): string[] {
  const warnings = (['opening', 'closing'] as const).flatMap((end) => {
    const names = unvaluedAt(end, account).map((id) => setup.stockTypeName(id));
    return names.length > 0 ? `No ${end} value: ${names.join(', ')}.` : [];
  });
  return warnings.length > 0
    ? [`${warnings.join(' ')} Give them one under Year end in the app.`]
    : [];
}

export function tradingAccountView(
  account: TradingAccount,
  setup: Setup,
  range: DayRange,
): ReportBody {
  const { species } = account;
  if (species.length === 0) return NOTHING;
  const { grossProfit, closing } = addAmounts(species);
  const feesCents = sumOf(
    species.flatMap(({ fees }) => fees),
    ({ cents }) => cents,
  );
  const headline = (label: string, cents: number | undefined): Headline => ({
    label,
    type: 'money',
    value: cents ?? NOT_KNOWN,
  });
  const filled = (tables: Table[]): Table[] => tables.filter(({ rows }) => rows.length > 0);
  const sections = [
    {
      key: 'account',
      label: 'Account',
      tables: filled(species.flatMap((each) => [accountTable(each, range), feesTable(each)])),
    },
    {
      key: 'change',
      label: 'Change in value',
      tables: filled(species.map((each) => valueChangeTable(each, setup))),
    },
  ];
  return {
    ...NOTHING,
    headlines: [
      headline('Gross profit', grossProfit),
      ...(feesCents ? [headline('After fees', sumIfKnown([grossProfit, -feesCents]))] : []),
      headline('Closing value', closing),
    ],
    sections: sections.filter(({ tables }) => tables.length > 0),
    warnings: [
      ...valueWarnings(account, setup),
      ...unpricedWarnings((kind) => sumOf(species, ({ unpriced }) => unpriced[kind])),
    ],
    notes: NOTES,
  };
}

export function tradingAccountLine(row: RowReader): ReportLine {
  if (row.table.key.startsWith('change')) return valueChangeLine(row);
  const [figure, count] = [row.fact('amount'), row.text('head')];
  const head = count && `${count} head`;
  return { title: row.name, ...(figure.text ? { detail: head, figure } : { remark: head }) };
}
