import { ApiError } from '../api-error';
import type { Cursor } from './cursor';

/** The rows of a range of changes. They stay as text from PostgreSQL all the way to SQLite. */
export interface Page {
  /** The farm's latest change. */
  cursor: Cursor;
  /** The last change that this page covers. */
  fetchedTo: number;
  tables: { table: string; json: string }[];
}

type Heading = Omit<Page, 'tables'> & { tables: string[] };

export const PAGE_TYPE = 'application/x-ndjson; charset=utf-8';

/** A heading that names the tables, then a line with an array of rows for each. */
export function writePage({ tables, ...place }: Page): string {
  const heading: Heading = { ...place, tables: tables.map(({ table }) => table) };
  return [JSON.stringify(heading), ...tables.map(({ json }) => json), ''].join('\n');
}

export function readPage(text: string): Page {
  const [first = '', ...lines] = text.split('\n');
  const whole = first.startsWith('{') && lines.pop() === '';
  const heading = whole ? (JSON.parse(first) as Heading) : undefined;
  if (heading?.tables.length !== lines.length) {
    throw new ApiError('unavailable', 'The server’s reply did not arrive whole. Try again.');
  }
  const tables = heading.tables.map((table, index) => ({ table, json: lines[index] ?? '[]' }));
  return { ...heading, tables };
}
