import { looseKey } from '@stockbook/domain/import/name-keys';
import { soundsLike } from '@stockbook/domain/import/stock-words';
import type { Setup } from '@stockbook/domain/model/setup';
import { sumOf } from '@stockbook/domain/values/decimal';
import { hasMinus, numberReadings } from '../../sheet/numbers';
import { wordsOf } from '../../sheet/sheet';
import { type Field, TALLY_FIELDS } from '../fields';
import { columnOf, type Grid, textIn } from '../grid';
import { kindOf, kindsIn } from '../kind-words';
import type { Column, TableRow } from '../table';
import { readStockHeader } from './stock-header';

const ROWS_LOOKED_AT = 200;
const MOST_WORDS_IN_A_NAME = 3;
const IN_AND_OUT_PAIRS = [
  [/^(moved |stock )?on$/, /^(moved |stock )?off$/],
  [/^(received|receipts)$/, /^issue[ds]$/],
] as const;

function mostly({ rows }: Grid, column: Column, fits: (text: string) => unknown): boolean {
  const texts = rows.slice(0, ROWS_LOOKED_AT).map((row) => textIn(row, column));
  return texts.filter((text) => text && fits(text)).length * 2 > texts.length;
}

export function isOfTreatments(grid: Pick<Grid, 'columns'>): boolean {
  const named = grid.columns.some(({ units }) => /^treatments?\b/.test(units.rest));
  return named || Boolean(columnOf(grid, 'meatDays', 'clearOn', 'dose', 'esiDays', 'milkDays'));
}

/** With no column of stock types, numbers under "Ewes" and "Lambs" are of those. A total across them is left out. */
function mapStockColumns(grid: Grid, open: readonly Column[], farmTypes: Set<string>): void {
  if (columnOf(grid, 'stockType', 'eid', 'vid', 'in', 'out', ...TALLY_FIELDS)) return;
  const top = grid.rows.slice(0, ROWS_LOOKED_AT);
  const ofStock = open.filter(
    ({ field, header, units, index }) =>
      !(field ?? units.money ?? units.weight) &&
      top.some((row) => numberIn(row, index) !== undefined) &&
      (farmTypes.has(looseKey(header)) || (soundsLike(header) && readStockHeader(header))),
  );
  if (ofStock.length < (columnOf(grid, 'quantity', 'product') ? 2 : 1)) return;
  for (const column of ofStock) column.field = 'stockNumber';
  for (const column of open) {
    const isSum =
      column.units.rest === 'total' &&
      !column.units.money &&
      top.some((row) => addsUp(row, ofStock, column));
    if (isSum || column.field === 'quantity' || column.field === 'balance')
      column.field = undefined;
  }
}

function numberIn(row: TableRow, index: number): number | undefined {
  return numberReadings(row.cell(index)).point;
}

function addsUp(row: TableRow, parts: readonly Column[], total: Column): boolean {
  const sum = sumOf(parts, ({ index }) => numberIn(row, index) ?? 0);
  return sum !== 0 && sum === numberIn(row, total.index);
}

/** Settles the columns whose meaning depends on which others there are, or on their cells. */
export function mapByContent(grid: Grid, open: readonly Column[], setup: Setup): void {
  const give = (field: Field, fits: (column: Column) => boolean): void => {
    const column = columnOf(grid, field) ? undefined : open.find(fits);
    if (column) column.field = field;
  };
  const headed = (words: RegExp) => (column: Column) =>
    !column.field && words.test(column.units.rest);
  const farmTypes = new Set(setup.stockTypes.map(({ name }) => looseKey(name)));
  const isStock = (text: string): boolean =>
    farmTypes.has(looseKey(text)) ||
    (text.split(' ').length <= MOST_WORDS_IN_A_NAME &&
      Boolean(soundsLike(text)) &&
      !wordsOf(text).split(' ').some(kindOf));

  if (isOfTreatments(grid)) {
    const type = open.find(({ units }) => units.rest === 'type');
    if (
      type?.field === 'stockType' &&
      !mostly(grid, type, (text) => soundsLike(text) === 'livestock')
    )
      type.field = undefined;
    give('product', headed(/^treatments?( given| used)?$/));
    give('reason', headed(/^(treatments?( type)?|type|reason\b.*|condition|diagnosis|problem)$/));
    give('quantity', headed(/^(no|number|head|#|qty)( of)?( animals| head)? treated$/));
  } else {
    give('stockType', ({ field }) => field === 'product' && Boolean(columnOf(grid, 'quantity')));
    give('cause', headed(/^reason$/));
  }

  mapStockColumns(grid, open, farmTypes);
  // Each of these alone is more likely money or a date.
  for (const [into, outOf] of columnOf(grid, 'quantity', 'eid', 'vid') ? [] : IN_AND_OUT_PAIRS) {
    if (!open.some(headed(into)) || !open.some(headed(outOf))) continue;
    give('in', headed(into));
    give('out', headed(outOf));
  }

  const mobIsStock = columnOf(grid, 'mob') && !columnOf(grid, 'stockType');
  give('stockType', ({ field }) => field === 'mob');
  if (mobIsStock) give('toStockType', ({ field }) => field === 'toMob');
  const isSpare = ({ field, units }: Column): boolean => !field || units.rest === 'description';
  give('stockType', (column) => isSpare(column) && mostly(grid, column, isStock));
  if (columnOf(grid, 'eid', 'vid')) give('stockType', headed(/^(group|herd|flock|mob name)$/));
  if (!columnOf(grid, 'in', 'out', ...TALLY_FIELDS)) {
    const isRemark = ({ field = 'notes' }: Column): boolean => field === 'notes';
    // "Left" is more likely the way that a scale drafted.
    give(
      'kind',
      (column) =>
        isRemark(column) &&
        mostly(grid, column, (text) => (kindOf(wordsOf(text)) ?? 'left') !== 'left'),
    );
    if (columnOf(grid, 'stockNumber'))
      give(
        'kind',
        (column) => isRemark(column) && mostly(grid, column, (text) => kindsIn(text)[0]),
      );
    const isSigned = (column: Column): boolean =>
      grid.rows.slice(0, ROWS_LOOKED_AT).some((row) => hasMinus(textIn(row, column)));
    if (!columnOf(grid, 'kind'))
      give('change', (column) => column.field === 'quantity' && isSigned(column));
  }
}
