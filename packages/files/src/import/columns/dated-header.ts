import { dateReadings } from '../../sheet/dates';
import type { Cell } from '../../sheet/sheet';

const WEIGHT_WORDS =
  /\b(live ?weight|weigh(t|ed)?|l?wg?t|lw|kgs?|lbs?|on|at)(?![a-z])\.?|[()[\]:_]/gi;
/** Any leap year. */
const SOME_YEAR = 2024;

export function isDate(cell: Cell = ''): boolean {
  const { dayFirst, monthFirst } = dateReadings(cell);
  return Boolean(dayFirst ?? monthFirst);
}

export function withYear(date: string, year: number | string): string {
  return `${date}${/[/.-]/.exec(date)?.[0] ?? ' '}${year}`;
}

function withoutWeightWords(header: string): string {
  return header.replace(WEIGHT_WORDS, ' ').replace(/^[\s-]+|[\s-]+$/g, '');
}

/** "Mar wt", "March 2025" and a spreadsheet's "Mar-25" give no day. */
export function namesMonth(header: string): boolean {
  const [, month = ''] =
    /^([a-z]+)(\W+\d{4}|(-| ?['’])\d\d)?$/i.exec(withoutWeightWords(header)) ?? [];
  return isDate(`1 ${month} ${SOME_YEAR}`);
}

/** The date in "wt. 4/14" or "3 May 2026 (kg)". "4/14 gain" has other words, and so has none. */
export function dateInHeader(header: string): { date: string; hasYear: boolean } | undefined {
  if (namesMonth(header)) return undefined;
  const date = withoutWeightWords(header);
  if (isDate(date)) return { date, hasYear: true };
  return isDate(withYear(date, SOME_YEAR)) ? { date, hasYear: false } : undefined;
}
