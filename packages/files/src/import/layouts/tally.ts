import { refuseBelowZero } from '../cell-reader';
import { signOf, TALLIED_KINDS, TALLY_FIELDS } from '../fields';
import { type Count, recordEachCount } from './counts';
import { movementReader } from './in-and-out';
import type { Layout } from './layout';

export const TALLY: Layout = {
  label: 'A column for each kind: Bought, Born, Sold',
  sentence: 'This is a tally with a column for each kind of record. Each number becomes one.',
  needs: ['purchaseTally', ...TALLY_FIELDS],
  fits: () => true,
  toRecordsSheet(grid, reading) {
    const otherMovements = movementReader(grid, reading);
    return recordEachCount(grid, reading, (row, reader) =>
      TALLIED_KINDS.flatMap((kind): Count[] =>
        reader.signedFigures(row, `${kind}Tally`).flatMap((figure) => {
          const { value, column } = figure;
          if (signOf(column.field) >= 0) refuseBelowZero(figure);
          return value === 0 ? [] : [{ kind, cell: row.cell(column.index) }];
        }),
      ).concat(otherMovements(row, reader)),
    );
  },
};
