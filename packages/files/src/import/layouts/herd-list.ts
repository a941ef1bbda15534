import { wordsOf } from '../../sheet/sheet';
import { hasRowPerAnimal } from '../columns/animal-columns';
import { columnOf, type Grid, remap, rewrite, textIn } from '../grid';
import { answerKey } from '../questions';
import { ask, type Reading } from '../reading';
import type { Column } from '../table';
import { kindSuggested } from './animal-list';
import type { Layout } from './layout';

const HERE =
  /^(yes|y|true|1|x|✓|active|alive|live|current|present|on (farm|hand)|in (herd|flock))$/;
const GONE =
  /^(no|n|false|0|inactive)$|^(sold|dead|died|deceased|culled|gone|killed|butchered|slaughtered|removed|disposed)\b/;
const ACQUIRED = /acqui|since|joined|added/;

function isHere(header: string, entry: string, reading: Reading): boolean {
  const words = wordsOf(entry);
  if (HERE.test(words) || GONE.test(words)) return HERE.test(words);
  const answer = ask(reading, {
    key: answerKey.kindWord(`${words} status`),
    text: `Is an animal with ${entry ? `“${entry}”` : 'nothing'} under ${header} still on the farm?`,
    answer: [
      { value: 'here', label: 'Still here' },
      { value: 'gone', label: 'Gone' },
    ],
  });
  return answer !== 'gone';
}

function datingColumn(grid: Grid, reading: Reading): Column | undefined {
  const date = columnOf(grid, 'date');
  const answer =
    date &&
    ask(reading, {
      key: 'herdDates',
      text: 'When do they enter the book?',
      answer: [
        { value: 'own', label: `By ${date.header}` },
        { value: 'together', label: 'All on one day' },
      ],
      assumed: 'own',
    });
  return answer === 'own' ? date : undefined;
}

export const HERD_LIST: Layout = {
  label: 'A herd list',
  sentence: 'This is a herd list. The animals that are still here become opening stock.',
  needs: ['vid', 'eid'],
  undated: true,
  fits(grid, { balances }) {
    if (!hasRowPerAnimal(grid) || columnOf(grid, 'kind')) return false;
    const date = columnOf(grid, 'date');
    if (columnOf(grid, 'gone') ?? ACQUIRED.test(date?.units.rest ?? '')) return true;
    if (columnOf(grid, 'status')) return !date || !columnOf(grid, 'averageWeight');
    const described = columnOf(grid, 'breed', 'birthDate', 'dam', 'sire', 'oldTags');
    const classed = columnOf(grid, 'stockType', 'sex') && !columnOf(grid, 'averageWeight');
    // A scale's file may describe its animals too, but a farm with no stock has none to weigh.
    const isMovingIn = balances.length === 0 && described && columnOf(grid, 'averageWeight');
    return !kindSuggested(grid) && Boolean(date ? isMovingIn : (described ?? classed));
  },
  toRecordsSheet(grid, reading) {
    const [date, status] = [datingColumn(grid, reading), columnOf(grid, 'status')];
    const departures = grid.columns.filter(({ field }) => field === 'gone');
    const openingDay = (): string | undefined =>
      ask(reading, {
        key: answerKey.wholeFile('date'),
        text: date
          ? `From when should those with no ${date.header} date be in the book?`
          : 'From when should they be in the book?',
        answer: 'date',
        offered: reading.today,
      });
    // What an animal weighed at birth is not what it weighs as opening stock.
    const described = remap(grid, ({ field, units }) =>
      field === 'averageWeight' && /^(birth|bw)\b/.test(units.rest) ? undefined : field,
    );
    return rewrite(described, ['kind', 'date'], (row) => {
      const gone =
        departures.find((column) => !/^(no?|false|0|)$/i.test(textIn(row, column))) ??
        (status && !isHere(status.header, textIn(row, status), reading) ? status : undefined);
      if (!gone) return { kind: 'opening', date: textIn(row, date) || openingDay() };
      const message = `It is no longer on the farm, going by ${gone.header}.`;
      reading.leftOut.push({ row: row.row, message });
      return [];
    });
  },
};
