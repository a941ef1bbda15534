import { mapInSteps } from '@stockbook/domain/values/steps';
import type { Cell } from '../../sheet/sheet';
import { columnOf, type Grid } from '../grid';
import type { Reading } from '../reading';
import type { TableRow } from '../table';

const DITTO = /^(-?["“”〃]{1,2}-?|''|’’|,,|ditto|do\.?|(same )?as above|same)$/i;

/** A ditto mark means the cell above it, and with `dates` so does a blank date. */
export async function carryDown(grid: Grid, reading: Reading, dates: boolean): Promise<Grid> {
  const dateAt = columnOf(grid, 'date')?.index;
  const above: Cell[] = [];
  const rows: TableRow[] = [];
  let [dated, dittoed] = [0, 0];
  await mapInSteps(grid.rows, (source) => {
    let { cells } = source;
    for (const { index } of grid.columns) {
      const cell = cells[index] ?? '';
      const repeats = cell === '' ? dates && index === dateAt : DITTO.test(String(cell));
      if (repeats && above[index] !== undefined) {
        if (cells === source.cells) cells = [...cells];
        cells[index] = above[index];
        if (index === dateAt) dated++;
        else dittoed++;
      } else if (cell !== '') above[index] = cell;
    }
    // A date on a line of its own heads the rows below it.
    if (source.cells.every((cell, at) => cell === '' || at === dateAt)) return;
    rows.push(cells === source.cells ? source : { row: source.row, cells });
  });

  const { remarks, format } = reading;
  if (dated > 0) remarks.push(`Dates were carried down into ${format.counted(dated, 'row')}.`);
  if (dittoed > 0) remarks.push('Ditto marks were read as the cell above.');
  return { ...grid, rows };
}
