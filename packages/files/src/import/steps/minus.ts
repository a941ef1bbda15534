import { KINDS } from '@stockbook/domain/records/kinds';
import { filterInSteps } from '@stockbook/domain/values/steps';
import { hasMinus, withoutMinus } from '../../sheet/numbers';
import { columnOf, rewrite, textIn } from '../grid';
import { kindMeanings, kindOf } from '../kind-words';
import { ask, type Step } from '../reading';
import type { TableRow } from '../table';

/** A formula carries the quantity's sign into these. */
const SIGNED = ['quantity', 'totalPrice', 'netPrice', 'totalWeight'] as const;

/** Many people put a minus before stock that goes out. Before stock that comes in, it stays a problem. */
export const dropMinus: Step = async (grid, reading) => {
  const [quantity, kindColumn] = [columnOf(grid, 'quantity'), columnOf(grid, 'kind')];
  const meanings = kindMeanings(reading.answers);
  const goingOut = (row: TableRow): string | undefined => {
    const kind = kindOf(meanings.at(textIn(row, kindColumn)));
    return kind && KINDS[kind].effect === 'out' ? kind : undefined;
  };
  const signed = new Set(
    await filterInSteps(grid.rows, (row) => hasMinus(textIn(row, quantity)) && goingOut(row)),
  );
  const [first] = signed;
  if (!first) return grid;

  const kinds = new Set([...signed].map(goingOut));
  const answer = grid.rows.some((row) => !signed.has(row) && kinds.has(goingOut(row)))
    ? ask(reading, {
        key: 'minus',
        text: `Row ${first.row} has a minus, and other rows of its kind have none. What does it mean?`,
        answer: [
          { value: 'out', label: 'Stock went out' },
          { value: 'wrong', label: 'It needs correcting' },
        ],
      })
    : 'out';
  if (answer !== 'out') return grid;
  reading.remarks.push('A minus was read as stock going out.');
  const columns = SIGNED.flatMap((field) => columnOf(grid, field) ?? []);
  return rewrite(grid, [], (row) =>
    Object.fromEntries(
      (signed.has(row) ? columns : []).map(({ field = '', index }) => [
        field,
        withoutMinus(row.cell(index)),
      ]),
    ),
  );
};
