import { filterInSteps, mapInSteps } from '@stockbook/domain/values/steps';
import { type Cell, isTextLike, someCell } from '../../sheet/sheet';
import { ChangedRow } from '../changed-row';
import { columnOf, type Grid } from '../grid';
import type { Reading } from '../reading';
import type { TableRow } from '../table';

const DITTO = /^(-?["“”〃]{1,2}-?|''|’’|,,|ditto|do\.|(same )?as above)$/i;

/** A ditto mark means the cell above it, and with `dates` so does a blank date. */
export async function carryDown(grid: Grid, reading: Reading, dates: boolean): Promise<Grid> {
  const dateAt = columnOf(grid, 'date')?.index;
  const read = grid.columns.filter(({ field, custom }) => field ?? custom);
  const nameOf = (index: number): string => `column ${index}`;
  const named = reading.table.headers.map((_, index) => ({ field: nameOf(index), index }));
  const above: Cell[] = [];
  let [dated, dittoed] = [0, 0];
  const filled = await mapInSteps(grid.rows, (source): TableRow => {
    let carried: Record<string, Cell> | undefined;
    for (const { index } of read) {
      const cell = source.cell(index);
      const repeats = cell === '' ? dates && index === dateAt : isTextLike(cell, DITTO);
      if (repeats && above[index] !== undefined) {
        (carried ??= {})[nameOf(index)] = above[index];
        if (index === dateAt) dated++;
        else dittoed++;
      } else if (cell !== '') above[index] = cell;
    }
    return carried ? new ChangedRow(source, named, carried) : source;
  });
  // A date on a line of its own heads the rows below it.
  const rows = await filterInSteps(filled, (row) =>
    someCell(row, (cell, at) => cell !== '' && at !== dateAt),
  );

  const { remarks, format } = reading;
  if (dated > 0) remarks.push(`Dates were carried down into ${format.counted(dated, 'row')}.`);
  if (dittoed > 0) remarks.push('Ditto marks were read as the cell above.');
  return { ...grid, rows };
}
