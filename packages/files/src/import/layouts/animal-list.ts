import type { RecordKind } from '@stockbook/domain/model/record';
import { hasRowPerAnimal } from '../columns/animal-columns';
import { FEE_FIELDS, PRICE_FIELDS } from '../fields';
import { columnOf, type Grid, remap, rewrite } from '../grid';
import { kindsIn } from '../kind-words';
import { askKind } from '../steps/whole-file';
import type { Layout } from './layout';

/** What the headings suggest has happened to the animals, other than a weighing. */
export function kindSuggested(grid: Grid): RecordKind | undefined {
  const [dated] = kindsIn(columnOf(grid, 'date')?.header ?? '');
  if (dated) return dated === 'weighing' || dated === 'scanning' ? undefined : dated;
  if (columnOf(grid, 'cause')) return 'death';
  if (columnOf(grid, 'toLocation')) return 'transfer';
  if (/vendor|seller|supplier|from/i.test(columnOf(grid, 'contact')?.header ?? ''))
    return 'purchase';
  const traded = grid.columns.some(
    ({ unclear, units }) => Boolean(unclear) || units.basis === 'carcass',
  );
  if (traded || columnOf(grid, 'contact', 'netPrice', ...PRICE_FIELDS, ...FEE_FIELDS))
    return 'sale';
  const ofYoung = /^(calf|lamb|kid|fawn|foal|piglet)\b/.test(
    columnOf(grid, 'vid')?.units.rest ?? '',
  );
  const atBirth = /^b/.test(columnOf(grid, 'averageWeight')?.units.rest.replace('body', '') ?? '');
  return atBirth || (ofYoung && columnOf(grid, 'dam')) ? 'birth' : undefined;
}

export const SCALE_FILE: Layout = {
  label: 'A scale’s readings',
  sentence: 'This is a scale’s file. The readings of each day and mob become one weighing.',
  needs: ['averageWeight'],
  fits(grid) {
    // Undated, a list that says what each animal is may as well be the herd.
    const mayBeHerd = !columnOf(grid, 'date') && columnOf(grid, 'stockType', 'sex');
    return (
      hasRowPerAnimal(grid) && !columnOf(grid, 'kind', 'dam') && !kindSuggested(grid) && !mayBeHerd
    );
  },
  toRecordsSheet: (grid) => rewrite(grid, ['kind', 'vid'], () => ({ kind: 'weighing' })),
};

export const ANIMAL_LIST: Layout = {
  label: 'A row for each animal born, sold, dead or scanned',
  sentence: 'This has a row for each animal, and the same thing happened to all of them.',
  needs: ['vid', 'eid', 'date'],
  fits: (grid) =>
    Boolean(columnOf(grid, 'vid', 'eid', 'cause')) && !columnOf(grid, 'kind', 'quantity'),
  toRecordsSheet(grid, reading) {
    if (columnOf(grid, 'kind')) return rewrite(grid, ['vid'], () => ({}));
    const kind = askKind(reading, 'What happened to these animals?', kindSuggested(grid));
    const byBirthDate = !columnOf(grid, 'date') && (kind ?? kindSuggested(grid)) === 'birth';
    const dated = remap(grid, ({ field }) =>
      byBirthDate && field === 'birthDate' ? 'date' : field,
    );
    return rewrite(dated, ['kind', 'vid'], () => ({ kind }));
  },
};
