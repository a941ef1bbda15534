import { daysBetween } from '@stockbook/domain/values/day';
import { dateInHeader, withYear } from '../columns/dated-header';
import { type Grid, remap, rewrite, textIn } from '../grid';
import { ask, type Reading } from '../reading';
import type { Column } from '../table';
import type { Layout } from './layout';

const YEARS_OFFERED = 15;
/** A heading this little before the last is more likely out of order than most of a year on. */
const MOST_DAYS_OUT_OF_ORDER = 90;

/** The year is asked once, and again wherever the headings turn back, as from December to January. */
function datesOf(columns: readonly Column[], reading: Reading): string[] {
  const { dates } = reading.notation;
  const thisYear = Number(reading.today.slice(0, 4));
  const answer = Array.from({ length: YEARS_OFFERED }, (_, ago) => {
    const value = String(thisYear - ago);
    return { value, label: value };
  });
  const headings = columns.map(({ header }) => {
    const question = {
      key: `day:${header}`,
      text: `On what day was “${header}”?`,
      answer: 'date',
    } as const;
    const { date = ask(reading, question) ?? '', hasYear = true } = dateInHeader(header) ?? {};
    const whole = hasYear ? date : withYear(date, reading.answers.year ?? thisYear);
    dates.see(whole);
    return { header, date, hasYear, whole };
  });

  let year: string | undefined;
  let last: string | undefined;
  return headings.map(({ header, date, hasYear, whole }) => {
    if (hasYear) return date;
    const day = dates.value(whole) ?? '';
    if (last === undefined || day < last) {
      const key = last === undefined ? 'year' : `year:${header}`;
      const outOfOrder = last && daysBetween(day, last) < MOST_DAYS_OUT_OF_ORDER;
      const assumed = outOfOrder ? year : undefined;
      year = ask(reading, { key, text: `In which year was “${header}”?`, answer, assumed });
    }
    last = day;
    return withYear(date, year ?? thisYear);
  });
}

export const WEIGHING_COLUMNS: Layout = {
  label: 'A column for each weighing',
  sentence: 'This has a row for each animal, and a column for each weighing.',
  needs: ['datedWeight'],
  fits: () => true,
  toRecordsSheet(grid, reading): Promise<Grid> {
    const columns = grid.columns.filter(({ field }) => field === 'datedWeight');
    const beside = grid.columns.filter(({ field }) => field === 'date');
    const paired =
      beside.length === columns.length && !columns.some(({ header }) => dateInHeader(header));
    const dates = paired ? [] : datesOf(columns, reading);
    const rest = remap(grid, ({ field }) =>
      field === 'datedWeight' || field === 'averageWeight' ? undefined : field,
    );
    return rewrite(rest, ['kind', 'date', 'averageWeight'], (row) => {
      const weighings = columns.flatMap((column, at) => {
        const [text, unit] = [textIn(row, column), column.units.weight];
        const averageWeight = unit && /\d$/.test(text) ? `${text} ${unit}` : row.cell(column.index);
        return text
          ? { kind: 'weighing', date: dates[at] ?? textIn(row, beside[at]), averageWeight }
          : [];
      });
      if (weighings.length === 0)
        reading.leftOut.push({ row: row.row, message: 'There is no weight.' });
      return weighings;
    });
  },
};
