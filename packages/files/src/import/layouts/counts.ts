import { runsNewestFirst } from '@stockbook/domain/import/import-order';
import { noteRefusal } from '@stockbook/domain/import/imported-row';
import { looseKey } from '@stockbook/domain/import/name-keys';
import type { RecordKind } from '@stockbook/domain/model/record';
import { isTrade } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import { forEachInSteps, mapInSteps } from '@stockbook/domain/values/steps';
import type { Cell } from '../../sheet/sheet';
import { withoutMinus } from '../../sheet/numbers';
import { CellReader } from '../cell-reader';
import { FEE_FIELDS, type Field, PRICE_FIELDS, WEIGHT_FIELDS } from '../fields';
import { columnOf, type Grid, rewrite, textIn, type Values } from '../grid';
import type { Reading } from '../reading';
import type { TableRow } from '../table';

/** A number of head in a row, and what happened to them. The kind is absent until the user has said. */
export interface Count {
  kind: RecordKind | undefined;
  cell: Cell;
  /** Where its column says which. */
  stockType?: string;
  /** What the file calls its kind, where the user may need to be asked about that. */
  words?: string;
}

export type CountsIn = (row: TableRow, reader: CellReader) => Count[];

const OF_ONE_RECORD: Field[] = [...PRICE_FIELDS, 'netPrice', ...FEE_FIELDS, ...WEIGHT_FIELDS];
const WITHOUT_FIGURES: Values = Object.fromEntries(
  [...OF_ONE_RECORD, 'contact'].map((field) => [field, '']),
);

/** A row's price and weight go with its only record, or else its only trade. */
function toValues(grid: Grid, row: TableRow, counts: readonly Count[]): Values[] {
  const trades = counts.filter(({ kind }) => kind && isTrade(kind));
  const [owner, rival] = trades.length > 0 ? trades : counts;
  const figure =
    rival &&
    grid.columns.find(
      (each) => each.field && OF_ONE_RECORD.includes(each.field) && /[1-9]/.test(textIn(row, each)),
    );
  if (figure) {
    refuse(
      '',
      `${figure.header} could be of more than one number in this row. Give each its own row.`,
    );
  }
  return counts.map((count) => ({
    kind: count.words ?? count.kind,
    quantity: withoutMinus(count.cell),
    stockType: count.stockType,
    ...(count !== owner && columnOf(grid, ...OF_ONE_RECORD, 'contact') && WITHOUT_FIGURES),
  }));
}

/**
 * Makes a record of each number that `countsIn` finds in a row. Only a stock's earliest row can
 * open it, since later ones bring the same animals forward.
 */
export async function recordEachCount(
  grid: Grid,
  reading: Reading,
  countsIn: CountsIn,
  stockTypesIn?: (row: TableRow) => string[],
): Promise<Grid> {
  const reader = new CellReader(grid.columns, reading.notation);
  const [date, ...stock] = (['date', 'stockType', 'location', 'mob'] as const).map((field) =>
    columnOf(grid, field),
  );
  const days = await mapInSteps(
    grid.rows,
    (row) => reading.notation.dates.value(textIn(row, date)) ?? '',
  );
  const inTimeOrder = <Item>(items: readonly Item[]): readonly Item[] =>
    newestFirst ? [...items].reverse() : items;
  const newestFirst = runsNewestFirst(days);
  const earliest = new Map<string, TableRow>();
  const keyOf = (row: TableRow, stockType = ''): string =>
    [stockType, ...stock.map((column) => textIn(row, column))].map(looseKey).join('\n');
  await forEachInSteps(inTimeOrder(grid.rows), (row) => {
    for (const key of (stockTypesIn?.(row) ?? ['']).map((stockType) => keyOf(row, stockType)))
      if (!earliest.has(key)) earliest.set(key, row);
  });

  const valuesOf = (row: TableRow): Values[] => {
    const counts = countsIn(row, reader).filter(
      ({ kind, stockType }) => kind !== 'opening' || earliest.get(keyOf(row, stockType)) === row,
    );
    return toValues(grid, row, inTimeOrder(counts));
  };
  return rewrite(
    grid,
    stockTypesIn ? ['kind', 'quantity', 'stockType'] : ['kind', 'quantity'],
    (row) => noteRefusal(reading.problems, row.row, () => valuesOf(row)) ?? [],
  );
}
