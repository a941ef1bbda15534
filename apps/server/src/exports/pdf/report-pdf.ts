import type { ReportView, ReportRow, Table } from '@stockbook/domain/reports/view/report-view';
import {
  showRange,
  type ShowValue,
  typeInTotal,
  valueShower,
} from '@stockbook/domain/reports/view/show-value';
import { tableLines } from '@stockbook/domain/reports/view/table-lines';
import type { Format } from '@stockbook/domain/values/format';
import { chartBlocks } from './chart';
import { type Page, paginate, printPages } from './pages';
import { rotationBlocks } from './rotation';
import { type Block, Sheet } from './sheet';
import { measureColumn, type PrintColumn, PrintTable, tableWidth } from './table';
import {
  figuresBlock,
  gap,
  HEADING,
  keptWithNext,
  masthead,
  NOTE,
  paragraph,
  STATEMENT,
  WARNING,
} from './text-blocks';

/** A table of up to this many rows moves to the next page sooner than be split. */
const SHORT_TABLE_ROWS = 6;
/** The page is turned sideways sooner than set a table smaller than this. */
const SMALLEST_UPRIGHT_TEXT = 7.5;

type Measured = Table & { printColumns: PrintColumn[] };

function measured(sheet: Sheet, table: Table, show: ShowValue): Measured {
  const rows = [...table.rows, ...(table.groups ?? []).map(({ subtotal = {} }) => subtotal)];
  const printColumns = table.columns.map(({ key, label, type }, index) => {
    const values = new Set(rows.flatMap((row) => row[key]?.value ?? []));
    const cells = [...values].map((value) => show(type, value));
    const total = table.total?.[key];
    if (total) cells.push(show(typeInTotal(type), total.value));
    const column = { label, alignRight: index > 0 && type !== 'text', wraps: type === 'text' };
    return measureColumn(sheet, column, cells);
  });
  return { ...table, printColumns };
}

/** The notes follow the last table, and take its last row with them sooner than stand alone. */
function* tableBlocks(
  sheet: Sheet,
  table: Measured,
  show: ShowValue,
  isLast: boolean,
): Generator<Block> {
  const { columns, rows, total } = table;
  const print = new PrintTable(sheet, table.printColumns);
  const cellsOf = (row: ReportRow): string[] =>
    columns.map(({ key, type }) => {
      const cell = row[key];
      return cell ? show(row === total ? typeInTotal(type) : type, cell.value) : '';
    });

  yield* [gap(18), ...keptWithNext(paragraph(sheet, table.title, HEADING)), print.header];
  const header = [...paragraph(sheet, `${table.title}, continued`, HEADING), print.header];
  const lines = tableLines(table);
  for (const [index, { role, row, title }] of lines.entries()) {
    const drawn = role === 'heading' ? [print.heading(title)] : print.row(cellsOf(row), role);
    const blocks = drawn.map((block) => ({ ...block, header }));
    const following = lines.length - 1 - index;
    const kept = following === 0 ? isLast : following === 1 || rows.length <= SHORT_TABLE_ROWS;
    yield* kept ? keptWithNext(blocks) : blocks;
  }
}

function* reportBlocks(
  sheet: Sheet,
  report: ReportView,
  tables: Measured[],
  format: Format,
): Generator<Block> {
  const { farm, headlines } = report;
  const show = valueShower(format, farm);
  const hasMoney = tables.some(({ columns }) => columns.some(({ type }) => type === 'money'));
  const amounts = hasMoney ? ` · Amounts in ${farm.currency}` : '';
  yield* masthead(sheet, report.title, farm.name, showRange(format, report.range) + amounts);

  const figures = headlines.map(({ label, type, value }) => ({ label, text: show(type, value) }));
  if (figures.length > 0) yield figuresBlock(sheet, figures);
  if (tables.length === 0) yield* [gap(16), ...paragraph(sheet, `${report.whenEmpty}.`, STATEMENT)];
  for (const warning of report.warnings) yield* paragraph(sheet, warning, WARNING);
  const parts: Iterable<Block>[] = tables.map((table, index) =>
    tableBlocks(sheet, table, show, index === tables.length - 1),
  );
  // One chart leads the page. Many would bury the figures, so they follow the first table.
  parts.splice(report.charts.length > 1 ? 1 : 0, 0, chartBlocks(sheet, report.charts, format));
  if (report.rotation) yield* rotationBlocks(sheet, report.rotation, format);
  for (const part of parts) yield* part;
  yield gap(14);
  const notes = report.notes.flatMap((note) => paragraph(sheet, note, NOTE));
  yield* [...keptWithNext(notes.slice(0, -1)), ...notes.slice(-1)];
}

/** Of one farm and range. Each starts a page, which is turned whichever way suits its tables. */
export async function* reportsPdf(
  name: string,
  reports: readonly ReportView[],
  format: Format,
): AsyncGenerator<Uint8Array> {
  const [{ farm, range }] = reports as [ReportView];
  const title = [farm.name, name, showRange(format, range)].join(' · ');
  const sheet = new Sheet(title, format.locale);
  const show = valueShower(format, farm);
  const uprightWidth = sheet.width;
  const tooWide = ({ printColumns }: Measured): boolean =>
    tableWidth(printColumns, 'whole') * SMALLEST_UPRIGHT_TEXT > uprightWidth;

  const isSideways = new Map<Page, boolean>();
  for (const report of reports) {
    const tables = report.sections
      .flatMap((section) => section.tables)
      .map((table) => measured(sheet, table, show));
    const sideways = tables.some(tooWide);
    sheet.turnSideways(sideways);
    for await (const page of paginate(sheet, reportBlocks(sheet, report, tables, format))) {
      isSideways.set(page, sideways);
    }
  }
  yield* printPages(sheet, [...isSideways.keys()], title, (page) => {
    sheet.turnSideways(isSideways.get(page));
  });
}
