import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps } from '@stockbook/domain/values/steps';
import Papa from 'papaparse';
import { readUtf8 } from '../bytes';
import { cleanText, type Sheet, SHEET_LIMITS } from './sheet';

const NOT_UTF8 =
  'This file is not saved as UTF-8, so names in it could come out garbled. In your spreadsheet ' +
  'choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”, and import that.';

/** The one that most rows agree on. Papa's own guess is thrown by a title above the header. */
function findSeparator(text: string): string {
  const start = text.slice(0, 20_000);
  const score = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: 100 });
    const byWidth = [...groupBy(data, (row) => row.length)];
    return Math.max(0, ...byWidth.map(([width, rows]) => (width - 1) * rows.length));
  };
  return [',', ';', '\t', '|'].reduce((best, each) => (score(each) > score(best) ? each : best));
}

export async function readCsv(bytes: Uint8Array): Promise<Sheet> {
  const text = readUtf8(bytes, NOT_UTF8).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) refuse('', NOT_UTF8);
  const separator = findSeparator(text);
  // Papa takes a quote as text unless it is the first character of its cell.
  const spacedQuote = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(spacedQuote, '$1$2'), {
    delimiter: separator,
    newline: '\n',
    preview: SHEET_LIMITS.rows + 2,
  });
  const [unclosed] = errors;
  if (unclosed) {
    refuse('', `Row ${(unclosed.row ?? 0) + 1} has a quotation mark that is not closed properly.`);
  }
  return { name: '', rows: await mapInSteps(data, (row) => row.map(cleanText)), separator };
}
