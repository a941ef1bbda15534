import { type NameOf, setupEntries } from '@stockbook/domain/import/setup-entries';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { StockType } from '@stockbook/domain/model/stock-type';
import { MILLI, toNumber } from '@stockbook/domain/values/decimal';

type Value = string | number | undefined;
type Column = [header: string, value: (record: StockRecord) => Value];

/** Excel cuts a cell off at 32,767. */
const MOST_CHARACTERS = 30_000;

function inCells(entries: readonly object[]): string[] {
  const cells: string[] = [];
  for (const entry of entries.map((each) => JSON.stringify(each))) {
    const last = cells.at(-1);
    if (last && last.length + entry.length < MOST_CHARACTERS)
      cells[cells.length - 1] = `${last},${entry}`;
    else cells.push(entry);
  }
  return cells.map((cell) => `[${cell}]`);
}

/** The setup rides on the records, so that the sheet still has one row to each. */
export function setupColumns(setup: Setup, nameOf: NameOf): Column[] {
  const firstOfType = new Map<string, string>();
  const whenFirstNamed =
    (value: (stockType: StockType) => Value): Column[1] =>
    ({ id, stockTypeId }) => {
      if (!firstOfType.has(stockTypeId)) firstOfType.set(stockTypeId, id);
      const stockType = firstOfType.get(stockTypeId) === id && setup.stockType(stockTypeId);
      return stockType ? value(stockType) : undefined;
    };
  const cells = inCells(setupEntries(setup, nameOf));
  const cellOf = new Map<string, string | undefined>();
  const farmSetup: Column[1] = ({ id }) => {
    if (cells.length > 0 && !cellOf.has(id)) cellOf.set(id, cells.shift());
    return cellOf.get(id);
  };
  const ofType = (header: string, value: (stockType: StockType) => Value): Column[] =>
    setup.stockTypes.some((each) => value(each) !== undefined)
      ? [[header, whenFirstNamed(value)]]
      : [];
  const columns = [
    ...ofType('Species', ({ species }) => species),
    ...ofType('Stock units', ({ stockUnitsMilli: units }) => units && toNumber(units, MILLI)),
    ...ofType('Owner', ({ ownerId }) => nameOf.contacts(ownerId)),
  ];
  return cells.length > 0 ? [...columns, ['Farm setup', farmSetup]] : columns;
}
