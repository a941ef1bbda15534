import { looseKey } from '@stockbook/domain/import/name-keys';
import { ONE_MILLI, sumOf } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { numberReadings } from '../../sheet/numbers';
import { FEE_FIELDS, PRICE_FIELDS, signOf, TALLY_FIELDS } from '../fields';
import { columnOf, type Grid, textIn } from '../grid';
import type { ImportContext } from '../reading';
import type { Column, TableRow } from '../table';
import { meaningOf } from './recognise';

const ROWS_LOOKED_AT = 500;
const FEWEST_TO_SEEM_CUMULATIVE = 4;

function numberIn(row: TableRow, column: Column): number {
  const { point, comma } = numberReadings(textIn(row, column));
  return point ?? comma ?? 0;
}

/** The share of rows in which the column moves by just the row's number, of its stock or of all. */
function shareThatRuns(grid: Grid, total: Column, { balances }: ImportContext): number {
  const rows = grid.rows.slice(0, ROWS_LOOKED_AT).filter((row) => textIn(row, total));
  const counts = grid.columns.filter((each) => each !== total && signOf(each.field));
  const byType = [...groupBy(balances, ({ stockTypeId }) => stockTypeId).values(), balances];
  const onHand = byType.map(
    (held) => sumOf(held, ({ quantityMilli }) => quantityMilli) / ONE_MILLI,
  );
  const moved = (row: TableRow): number =>
    Math.abs(sumOf(counts, (each) => signOf(each.field) * Math.abs(numberIn(row, each))));
  const shareBy = (stock: Column | undefined): number => {
    const runs = [...groupBy(rows, (row) => looseKey(textIn(row, stock))).values()];
    const steps = runs.flatMap((run) =>
      run.flatMap((row, at) => {
        const above = run[at - 1];
        const value = numberIn(row, total);
        // An opening or a count starts again from nothing.
        const starts = [0, ...(above ? [numberIn(above, total)] : onHand)];
        const fits = starts.some((from) =>
          [row, above].some(
            (each) => each && Math.abs(moved(each) - Math.abs(value - from)) < 1e-6,
          ),
        );
        // The first may carry on from stock that is not known, and a weighing moves nothing.
        return fits || (above && value !== numberIn(above, total)) ? fits : [];
      }),
    );
    return steps.filter(Boolean).length / (steps.length || 1);
  };
  return Math.max(shareBy(columnOf(grid, 'stockType')), shareBy(undefined));
}

function onlyRises({ rows }: Grid, total: Column): boolean {
  const values = rows.slice(0, ROWS_LOOKED_AT).map((row) => numberIn(row, total));
  return (
    values.length >= FEWEST_TO_SEEM_CUMULATIVE &&
    values.every((value, at) => value > (values[at - 1] ?? 0))
  );
}

/** A bare "Total" may be money, before or after fees, or a running number of head. */
function mapTotal(grid: Grid, total: Column, context: ImportContext): void {
  const answered = context.answers[total.key];
  const share = /[$€£]/.test(String(total.sample)) ? 0 : shareThatRuns(grid, total, context);
  if (share > 0.5 && !answered) total.field = 'balance';
  if (share > 0.5 || columnOf(grid, 'pricePerHead', 'pricePerWeight')) return;
  if (!answered && total.field !== 'totalPrice') return;
  const fee = columnOf(grid, 'fees');
  total.unclear =
    share > 0.2 ||
    onlyRises(grid, total) ||
    Boolean(columnOf(grid, 'in', 'out', ...TALLY_FIELDS) ?? (fee && fee.index < total.index));
}

/** Settles the columns that are worked out from others. */
export function mapTotals(grid: Grid, context: ImportContext): void {
  const { answers } = context;
  const counts = grid.columns.filter(({ field }) => field !== 'quantity' && signOf(field));
  const quantity = columnOf(grid, 'quantity');
  if (quantity && counts.length > 0 && !answers[quantity.key]) {
    const isBalance =
      counts.length > 1 &&
      (/^(tally|count|head count|total head)$/.test(quantity.units.rest) ||
        shareThatRuns(grid, quantity, context) > 0.5);
    if (isBalance) quantity.field = 'balance';
    // Beside a number of head, "In", "Out" and "Sold" are more likely money.
    for (const column of isBalance ? [] : counts.filter(({ key }) => !answers[key])) {
      Object.assign(column, { field: undefined, unclear: true });
    }
  }

  // A balance that never follows the head is of money.
  const balance = columnOf(grid, 'quantity') && columnOf(grid, 'balance');
  if (balance && !answers[balance.key] && shareThatRuns(grid, balance, context) === 0)
    balance.field = undefined;
  const total = grid.columns.find(({ units }) => meaningOf(units) === 'total');
  if (total?.sample !== undefined) mapTotal(grid, total, context);

  const net = columnOf(grid, 'netPrice');
  if (!net || answers[net.key]) return;
  const taxed = grid.columns.some(({ header }) => /\b(gst|vat|tax|docket)\b/i.test(header));
  if (taxed || (columnOf(grid, ...PRICE_FIELDS) && columnOf(grid, 'namedFees', ...FEE_FIELDS))) {
    net.field = undefined;
  }
}
