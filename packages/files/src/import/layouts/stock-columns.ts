import { KINDS } from '@stockbook/domain/records/kinds';
import { MapOf } from '@stockbook/domain/values/map-of';
import { refuseBelowZero } from '../cell-reader';
import { readStockHeader } from '../columns/stock-header';
import { columnOf, textIn } from '../grid';
import { kindMeanings, kindOf, kindsIn } from '../kind-words';
import { askKind } from '../steps/whole-file';
import type { TableRow } from '../table';
import { type CountsIn, recordEachCount } from './counts';
import type { Layout } from './layout';

export const STOCK_COLUMNS: Layout = {
  label: 'A column for each stock type: Ewes, Lambs, Rams',
  sentence: 'This is a tally with a column for each stock type. Each number becomes a record.',
  needs: ['stockNumber'],
  fits: () => true,
  toRecordsSheet(grid, reading) {
    const events = columnOf(grid, 'kind');
    const columns = grid.columns
      .filter(({ field }) => field === 'stockNumber')
      .map((column) => ({
        column,
        stockType: column.header,
        ...(!events && readStockHeader(column.header)),
      }));
    const saysKinds = events ?? columns.find(({ kind }) => kind);
    const ofAll = saysKinds
      ? undefined
      : (askKind(reading, 'What are these numbers?', 'count') ?? '');
    const meanings = kindMeanings(reading.answers);
    // Words that name no kind, or several, stay as they are, and are asked about next.
    const said = new MapOf((words: string) => {
      const [kind = words, rival] = meanings.at(words) === 'unknown' ? kindsIn(words) : [];
      return rival ? words : kind;
    });

    const countsIn: CountsIn = (row, reader) =>
      columns.flatMap(({ column, stockType, kind: headed }) => {
        const kind = headed ?? ofAll ?? said.at(events ? textIn(row, events) : column.header);
        const [figure, meant] = [reader.figureIn(row, column), kindOf(meanings.at(kind))];
        if (!figure || (figure.value === 0 && meant !== 'count')) return [];
        if (meant && KINDS[meant].effect !== 'out') refuseBelowZero(figure);
        return { kind: meant, stockType, cell: row.cell(column.index), words: kind };
      });
    const stockTypesIn = (row: TableRow): string[] =>
      columns.flatMap(({ column, stockType }) => (textIn(row, column) ? stockType : []));
    return recordEachCount(grid, reading, countsIn, stockTypesIn);
  },
};
