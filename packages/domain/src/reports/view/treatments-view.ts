import { clearDayOf } from '../../ledger/placement';
import type { StockRecord } from '../../model/record';
import type { Setup } from '../../model/setup';
import { groupStock } from '../../species/stock-groups';
import { ONE_MILLI } from '../../values/decimal';
import { plural } from '../../values/format';
import {
  describeMark,
  describeTreated,
  type MarkedSale,
  type Register,
  type RegisterEntry,
} from '../treatments';
import type { ReportLine, RowReader } from './report-line';
import {
  type Cell,
  cell,
  type Column,
  NOTHING,
  type ReportBody,
  type ReportRow,
  withoutBlankColumns,
} from './report-view';
import { rowsBySpecies } from './species-rows';

const STOCK_COLUMNS: Column[] = [
  { key: 'day', label: 'Date', type: 'day' },
  { key: 'stock', label: 'Stock', type: 'text' },
  { key: 'mob', label: 'Mob', type: 'text' },
  { key: 'location', label: 'Location', type: 'text' },
  { key: 'head', label: 'Head', type: 'count' },
];

const TREATMENT_COLUMNS: Column[] = [
  ...STOCK_COLUMNS,
  { key: 'treatment', label: 'Treatment', type: 'text' },
  { key: 'name', label: 'Product', type: 'text' },
  { key: 'dose', label: 'Dose', type: 'text' },
  { key: 'batch', label: 'Batch', type: 'text' },
  { key: 'withholdDays', label: 'Withholding days', type: 'count' },
  { key: 'clearOn', label: 'Clear on', type: 'day' },
  { key: 'exportOn', label: 'Export from', type: 'day' },
  { key: 'milkOn', label: 'Milk clear on', type: 'day' },
  { key: 'lastDoseOn', label: 'Last dose', type: 'day' },
  { key: 'expiresOn', label: 'Expiry', type: 'day' },
  { key: 'givenBy', label: 'Given by', type: 'text' },
];

/** An auditor looks for these, even where they are empty. */
const ALWAYS_SHOWN = ['treatment', 'dose', 'batch', 'clearOn'];

const SALE_COLUMNS: Column[] = [
  ...STOCK_COLUMNS,
  { key: 'withheld', label: 'Most withheld', type: 'count' },
  { key: 'products', label: 'Product', type: 'text' },
  { key: 'clearOn', label: 'Clear on', type: 'day' },
  { key: 'answer', label: 'Answer', type: 'text' },
];

function headCell(head: number, { kind, date }: StockRecord): Cell | undefined {
  return cell(head, { kind, from: date, to: date });
}

function treatmentRow(entry: RegisterEntry, setup: Setup): ReportRow {
  const { stock, location, head } = describeTreated(entry, setup);
  return {
    day: cell(entry.date),
    stock: cell(stock),
    mob: cell(entry.mob),
    location: cell(location),
    head: headCell(head, entry),
    treatment: cell(entry.reason),
    name: cell(entry.product),
    dose: cell(entry.dose),
    batch: cell(entry.batch),
    withholdDays: cell(entry.meatDays),
    clearOn: cell(clearDayOf(entry)),
    exportOn: cell(clearDayOf(entry, 'esi')),
    milkOn: cell(clearDayOf(entry, 'milk')),
    lastDoseOn: cell(entry.lastDoseOn),
    expiresOn: cell(entry.expiresOn),
    givenBy: cell(entry.givenBy),
  };
}

/** A treatment of all livestock goes under the species that it found, if that was only one. */
function listedUnder({ treated, stockTypeId }: RegisterEntry, setup: Setup): string {
  return (groupStock(treated, setup).length === 1 && treated[0]?.stockTypeId) || stockTypeId;
}

function saleRow(sale: MarkedSale, setup: Setup): ReportRow {
  const { head, products } = sale.withheld;
  return {
    day: cell(sale.date),
    stock: cell(setup.stockTypeName(sale.stockTypeId)),
    mob: cell(sale.mob),
    location: cell(setup.locationName(sale.locationId)),
    head: headCell(sale.quantityMilli / ONE_MILLI, sale),
    withheld: cell(sale.stayed ? 0 : head),
    products: cell(products.map(({ product }) => product).join(', ')),
    clearOn: cell(products[0].clearOn),
    answer: cell(describeMark(sale)),
  };
}

export function treatmentsView({ treatments, sales }: Register, setup: Setup): ReportBody {
  const tables = [
    {
      key: 'treatments',
      title: 'Treatments',
      columns: TREATMENT_COLUMNS,
      ...rowsBySpecies(
        treatments.map((entry) => ({ entry, stockTypeId: listedUnder(entry, setup) })),
        setup,
        ({ entry }) => treatmentRow(entry, setup),
      ),
    },
    {
      key: 'sales',
      title: 'Sales and home kills from withheld stock',
      columns: SALE_COLUMNS,
      ...rowsBySpecies(sales, setup, (sale) => saleRow(sale, setup)),
    },
  ].flatMap((table) => (table.rows.length > 0 ? withoutBlankColumns(table, ALWAYS_SHOWN) : []));
  if (tables.length === 0) return NOTHING;
  const inside = sales.filter(({ stayed, period }) => !stayed && period === 'meat').length;
  return {
    ...NOTHING,
    sections: [{ key: 'date', label: 'By date', tables }],
    warnings: inside
      ? [
          `${inside} ${plural(inside, 'sale')} or ${plural(inside, 'home kill')} could have included withheld stock.`,
        ]
      : [],
    notes: [
      'Head is the number treated or, where none was given, all that were there. Stock is clear on the day after its withholding days have passed, counted from the last dose.',
    ],
  };
}

export function treatmentLine(row: RowReader): ReportLine {
  const figure = { ...row.fact('head'), unit: 'head' };
  const answer = row.text('answer');
  if (answer) {
    const facts = row.facts('stock', 'mob', 'location', 'withheld', 'products', 'clearOn');
    return { title: answer, detail: row.text('day'), figure, facts };
  }
  const shownAbove = ['day', 'head', 'treatment', 'name'];
  return {
    title: row.name,
    detail: [row.text('day'), row.text('treatment')].filter(Boolean).join(' · '),
    figure,
    facts: row.facts(
      ...TREATMENT_COLUMNS.map(({ key }) => key).filter((key) => !shownAbove.includes(key)),
    ),
  };
}
