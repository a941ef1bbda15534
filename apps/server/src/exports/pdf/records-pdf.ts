import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import {
  carcassWeightMicro,
  roundWeight,
  totalWeightMicro,
  tradeAmounts,
} from '@stockbook/domain/pricing/price';
import { describePlaces, describeQuantity, kindLabel } from '@stockbook/domain/records/describe';
import type { RecordFilter } from '@stockbook/domain/records/filter';
import { describeFilter } from '@stockbook/domain/records/filter-choices';
import { isTrade } from '@stockbook/domain/records/kinds';
import { TradeTally } from '@stockbook/domain/reports/trade-tally';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import type { DayRange } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import { paginate, printPages } from './pages';
import { type Block, Sheet } from './sheet';
import { type PrintColumn, PrintTable } from './table';
import { figuresBlock, gap, keptWithNext, masthead, NOTE, paragraph } from './text-blocks';

function column(label: string, ems: number, alignRight = false): PrintColumn {
  return { label, alignRight, least: ems, whole: ems };
}

/** Fixed, since the first page is sent before the last record is read. */
const COLUMNS = [
  column('Date', 6),
  column('Kind', 6.2),
  column('Stock type', 9),
  column('Quantity', 5.8, true),
  column('Location', 11.5),
  column('Total weight', 5.8, true),
  column('Gross', 6.3, true),
  column('Fees', 5, true),
  column('Net', 6.3, true),
  column('Contact', 9),
  column('Reference', 6),
  column('Reconciled', 5),
];

const NOTES_INDENT = 58;

function priceCells(record: StockRecord, currency: string, format: Format): string[] {
  if (!isTrade(record.kind)) return ['', '', ''];
  const { grossCents, feesCents, netCents } = tradeAmounts(record);
  const money = (cents: number): string => format.money(cents, currency);
  const fees = feesCents ? money(feesCents) : '';
  if (!record.priceMode) return ['No price yet', '', ''];
  return [money(grossCents), fees, money(netCents)];
}

function cellsOf(record: StockRecord, setup: Setup, format: Format): string[] {
  const { kind, stockTypeId, toStockTypeId } = record;
  const stockType = setup.stockType(stockTypeId);
  const weight = (micro: number | undefined, basis = ''): string[] =>
    micro ? [format.weight(roundWeight(micro), setup.farm.weightUnit) + basis] : [];
  const reconciled = record.reconciledAt ? 'Yes' : 'No';
  return [
    format.day(record.date),
    kindLabel(kind, stockType),
    setup.stockTypeName(stockTypeId) +
      (toStockTypeId ? ` to ${setup.stockTypeName(toStockTypeId)}` : ''),
    describeQuantity(record.quantityMilli, stockType, format),
    describePlaces(record, setup),
    [...weight(totalWeightMicro(record)), ...weight(carcassWeightMicro(record), ' carcass')].join(
      ', ',
    ),
    ...priceCells(record, setup.farm.currency, format),
    setup.contact(record.contactId)?.name ?? '',
    record.reference ?? '',
    isTrade(kind) ? reconciled : '',
  ];
}

function notesOf({ cause, notes, customValues, stockTypeId }: StockRecord, setup: Setup): string {
  const custom = (setup.stockType(stockTypeId)?.customFields ?? []).map(({ key, label }) => {
    const value = customValues?.[key];
    return value && `${label}: ${value}`;
  });
  return [cause && `Cause: ${cause}`, ...custom, notes].filter(Boolean).join(' · ');
}

function noteBlocks(sheet: Sheet, table: PrintTable, notes: string): Block[] {
  return paragraph(sheet, notes, { ...NOTE, size: 7.5 }, NOTES_INDENT).map((line) => ({
    ...line,
    header: [table.header],
    draw: (top) => line.draw(top - 3),
  }));
}

function describePeriod({ from, to }: Partial<DayRange>, format: Format): string {
  if (from && to) return showRange(format, { from, to });
  if (from) return `From ${format.day(from)}`;
  return to ? `Up to ${format.day(to)}` : 'All dates';
}

export function recordsPdf(
  setup: Setup,
  batches: AsyncIterable<StockRecord[]>,
  { from, to, ...narrowing }: RecordFilter,
  format: Format,
): AsyncGenerator<Uint8Array> {
  const { name, currency, weightUnit } = setup.farm;
  const period = describePeriod({ from, to }, format);
  const details = [period, ...describeFilter(narrowing, setup, format), `Amounts in ${currency}`];
  const title = `${name} · Records · ${period}`;
  const sheet = new Sheet(title, format.locale);
  sheet.turnSideways();
  const table = new PrintTable(sheet, COLUMNS);
  const trades = { sale: new TradeTally(), purchase: new TradeTally() };
  const net = (tally: TradeTally): string =>
    format.money(tally.figures(weightUnit).netCents, currency);

  async function* blocks(): AsyncGenerator<Block> {
    yield* masthead(sheet, 'Records', name, details.join(' · '));
    yield* [gap(8), table.header];
    let count = 0;
    for await (const records of batches) {
      count += records.length;
      for (const record of records) {
        if (isTrade(record.kind)) trades[record.kind].add(record);
        const row = table.row(cellsOf(record, setup, format));
        const notes = notesOf(record, setup);
        yield* notes ? [...keptWithNext(row), ...noteBlocks(sheet, table, notes)] : row;
      }
    }
    yield gap(8);
    yield figuresBlock(sheet, [
      { label: 'Records', text: format.count(count) },
      { label: 'Net sales', text: net(trades.sale) },
      { label: 'Net purchases', text: net(trades.purchase) },
    ]);
  }
  return printPages(sheet, paginate(sheet, blocks()), title);
}
