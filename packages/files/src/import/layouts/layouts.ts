import type { FileQuestion } from '@stockbook/domain/import/file-question';
import { columnOf, type Grid } from '../grid';
import { answerKey } from '../questions';
import type { ImportContext } from '../reading';
import { ANIMAL_LIST, SCALE_FILE } from './animal-list';
import { HERD_LIST } from './herd-list';
import { IN_AND_OUT } from './in-and-out';
import type { Layout } from './layout';
import { STOCK_COLUMNS } from './stock-columns';
import { TALLY } from './tally';
import { TREATMENT_LOG } from './treatment-log';
import { WEIGHING_COLUMNS } from './weighing-columns';

const RECORDS_SHEET: Layout = {
  label: 'A row for each record',
  sentence: 'This is a list of records, with one in each row.',
  needs: ['quantity', 'eid', 'vid', 'product', 'pricePerHead'],
  fits: () => true,
  asWritten: true,
  toRecordsSheet: (grid) => grid,
};

/** A file is taken to be the first that fits. */
const LAYOUTS = Object.entries({
  stockTypes: STOCK_COLUMNS,
  tally: TALLY,
  inAndOut: IN_AND_OUT,
  treatments: TREATMENT_LOG,
  weighings: WEIGHING_COLUMNS,
  herd: HERD_LIST,
  scale: SCALE_FILE,
  animals: ANIMAL_LIST,
  records: RECORDS_SHEET,
});

export function chooseLayout(
  grid: Grid,
  context: ImportContext,
): Layout & { question: FileQuestion } {
  const [assumed = 'records'] =
    LAYOUTS.find(([, { needs, fits }]) => columnOf(grid, ...needs) && fits(grid, context)) ?? [];
  const chosen = context.answers[answerKey.layout] ?? assumed;
  const answer = LAYOUTS.map(([value, { label }]) => ({ value, label }));
  return {
    ...(LAYOUTS.find(([name]) => name === chosen)?.[1] ?? RECORDS_SHEET),
    question: { key: answerKey.layout, text: 'What is this file?', answer, assumed },
  };
}
