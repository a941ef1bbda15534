import type { FileQuestion } from '@stockbook/domain/import/file-question';
import { describeRows } from '@stockbook/domain/import/imported-row';
import type { Format } from '@stockbook/domain/values/format';
import { DATE_FIELDS, type Field, labelOf } from '../fields';
import { columnOf, rewrite, textIn } from '../grid';
import { KIND_CHOICES } from '../kind-words';
import { ask, type Step } from '../reading';

/** What some rows have in one column, which the user can replace. */
type Fault = [field: Field, written: string, rows: number[]];

const PREFIX = 'correct:';

/** The answer that fills each blank from the row above it. */
export const AS_ABOVE = 'Same as the row above';

function answerFor(field: Field): FileQuestion['answer'] {
  if (field === 'kind') return KIND_CHOICES;
  if (DATE_FIELDS.includes(field)) return 'date';
  if (/stockType$/i.test(field)) return 'stockType';
  return /location$/i.test(field) ? 'location' : 'text';
}

export function correctionOf(fault: Fault, format: Format): FileQuestion {
  const [field, written, rows] = fault;
  const which = describeRows(
    rows.map((row) => ({ row })),
    format,
  ).toLowerCase();
  const answer = answerFor(field);
  return {
    key: PREFIX + JSON.stringify(fault),
    text: `${labelOf(field)} for ${which}${written && `, in place of “${written}”`}`,
    answer,
    offered: written || answer === 'text' || answer === 'date' ? undefined : AS_ABOVE,
  };
}

/** Puts in what the user has corrected. A layout may bring a column, so this runs before and after it. */
export const applyCorrections: Step = async (whole, reading) => {
  let grid = whole;
  for (const key of Object.keys(reading.answers).filter((each) => each.startsWith(PREFIX))) {
    const fault = JSON.parse(key.slice(PREFIX.length)) as Fault;
    const answer = ask(reading, correctionOf(fault, reading.format));
    const [field, written] = fault;
    const [column, rows] = [columnOf(grid, field), new Set(fault[2])];
    if (!column && written) continue;
    let above = '';
    grid = await rewrite(grid, [field], (row) => {
      const text = textIn(row, column);
      if (rows.has(row.row) && text === written)
        return { [field]: answer === AS_ABOVE ? above : answer };
      above = text;
      return {};
    });
  }
  return grid;
};
