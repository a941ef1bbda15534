import type { ImportedRow, RowNote } from '@stockbook/domain/import/imported-row';
import { looseKey, nameStem } from '@stockbook/domain/import/name-keys';
import type { RowList } from '@stockbook/domain/import/row-list';
import { balanceEffects } from '@stockbook/domain/ledger/balances';
import { placeKey } from '@stockbook/domain/ledger/placement';
import { MILLI } from '@stockbook/domain/values/decimal';
import { MapOf } from '@stockbook/domain/values/map-of';
import { forEachInSteps, groupInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { toScaled } from '../sheet/numbers';
import { columnOf, type Grid, textIn } from './grid';
import type { Reading } from './reading';
import type { Column, TableRow } from './table';

/** A balance may be of a stock type at one place, of a stock type, or of everything. */
const SCOPES = [
  { byStock: true, byPlace: true },
  { byStock: true, byPlace: false },
  { byStock: false, byPlace: false },
];

/** All of a record that a balance depends on. */
type Movement = Pick<ImportedRow, 'row' | 'stockType' | 'location' | 'toLocation'> &
  Pick<ImportedRow['fields'], 'kind' | 'date' | 'quantityMilli'> & { toStockType: string };

function movementOf(imported: ImportedRow): Movement {
  const { row, stockType, names, location, toLocation = location } = imported;
  const { kind, date, quantityMilli } = imported.fields;
  const toStockType = names.toStockTypeId ?? stockType;
  return { row, kind, date, quantityMilli, stockType, toStockType, location, toLocation };
}

/** The grid's rows come oldest first. */
async function mismatches(
  grid: Grid,
  movementsAt: ReadonlyMap<number, Movement[]>,
  { byStock, byPlace }: (typeof SCOPES)[number],
  { notation, format, setup, balances }: Reading,
): Promise<RowNote[]> {
  const [stock, place] = [columnOf(grid, 'stockType'), columnOf(grid, 'location')];
  const stems = new MapOf(nameStem);
  const typeOf = (name: string): string => (byStock && stock ? stems.at(name) : '');
  const placeOf = (name = ''): string => (byPlace && place ? looseKey(name) : '');
  // Where the farm has such stock already, the file's first balance says what it starts from.
  const carriedOn = new Set(
    balances.map(({ stockTypeId }) => typeOf(setup.stockTypeName(stockTypeId))),
  );
  const running = new Map<string, number>();
  const stated = new Set<string>();
  const notes: RowNote[] = [];

  const compare = (row: TableRow, column: Column | undefined): void => {
    const value = column && notation.numbers.value(row.cell(column.index));
    if (!column || value === undefined) return;
    const stockTypeId = typeOf(textIn(row, stock));
    const key = placeKey({ stockTypeId, locationId: placeOf(textIn(row, place)) });
    const [statedMilli, workedMilli] = [toScaled(value, MILLI), running.get(key) ?? 0];
    if (statedMilli !== workedMilli && (stated.has(key) || !carriedOn.has(stockTypeId))) {
      const message = `${column.header} is ${format.quantity(statedMilli)}, but the rows come to ${format.quantity(workedMilli)}.`;
      notes.push({ row: row.row, message });
    }
    running.set(key, statedMilli);
    stated.add(key);
  };
  const apply = ({ stockType, toStockType, location, toLocation, ...fields }: Movement): void => {
    const effects = balanceEffects({
      stockTypeId: typeOf(stockType),
      ...fields,
      toStockTypeId: typeOf(toStockType),
      locationId: placeOf(location),
      toLocationId: placeOf(toLocation),
    });
    for (const [key, changeMilli] of effects) {
      running.set(key, (fields.kind === 'count' ? 0 : (running.get(key) ?? 0)) + changeMilli);
    }
  };

  const [opening, closing] = [columnOf(grid, 'openingTally'), columnOf(grid, 'balance')];
  await forEachInSteps(grid.rows, (row) => {
    const ofRow = movementsAt.get(row.row) ?? [];
    if (!ofRow.some(({ kind }) => kind === 'opening')) compare(row, opening);
    ofRow.forEach(apply);
    compare(row, closing);
  });
  return notes;
}

/** The rows where a file's own running balance differs from what its records come to. */
export async function checkBalance(
  grid: Grid,
  rows: RowList,
  reading: Reading,
  onProgress: OnProgress,
): Promise<RowNote[]> {
  if (!columnOf(grid, 'balance', 'openingTally')) return [];
  const movementsAt = await groupInSteps(
    await rows.collect(movementOf, onProgress),
    ({ row }) => row,
  );
  const inTimeOrder = { ...grid, rows: rows.oldestFirst(grid.rows) };
  let fewest: RowNote[] | undefined;
  for (const scope of SCOPES) {
    if (fewest?.length === 0) break;
    const notes = await mismatches(inTimeOrder, movementsAt, scope, reading);
    if (!fewest || notes.length < fewest.length) fewest = notes;
  }
  const header = columnOf(grid, 'balance')?.header;
  const result = fewest?.length ? 'was checked' : 'adds up';
  if (header)
    reading.remarks.push(`${header} is a running number. It ${result}, and is not imported.`);
  return fewest?.sort((a, b) => a.row - b.row) ?? [];
}
