import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import { forEachInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import Papa from 'papaparse';
import { piecesOf, utf8Reader } from '../bytes';
import { checkLimit, SHEET_LIMITS } from './limits';
import { PackedCells } from './packed-cells';
import { cleanText, type Sheet } from './sheet';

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

interface Line {
  cells: string[];
  /** Where it starts in the text. */
  start: number;
  badlyQuoted: boolean;
}

/** Papa takes one sort of line end, and a quote as text unless it is the first character of its cell. */
function tidied(text: string, separator: string, isLast: boolean): string {
  // The next piece may close a quote, or have the second half of a line end.
  const [lineEnd, closing] = isLast ? [/\r\n?/g, '"'] : [/\r\n|\r(?!$)/g, '(?:"|$)'];
  const spacedQuote = new RegExp(`(^|[\n${separator}]) *("[^"]*(?:""[^"]*)*${closing})`, 'g');
  return text.replace(lineEnd, '\n').replace(spacedQuote, '$1$2');
}

/** Hands on every line but the last, which it gives. */
function readLines(
  text: string,
  delimiter: string,
  onLine: (line: Line) => void,
): Line | undefined {
  let last: Line | undefined;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      if (last) onLine(last);
      last = { cells, start, badlyQuoted: errors.length > 0 };
      start = meta.cursor;
    },
  });
  return last;
}

function checkQuotes({ badlyQuoted }: Line, row: number): void {
  if (badlyQuoted) refuse('', `Row ${row} has a quotation mark that is not closed properly.`);
}

/** A piece at a time. The last line of each is read again with the next, since it may go on there. */
export async function readCsv(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet> {
  const [pieces, readText, packed] = [piecesOf(bytes), utf8Reader(NOT_UTF8), new PackedCells()];
  const sheet: Sheet = { name: '', rows: [] };
  let [row, unfinished] = [0, ''];

  const addLine = (line: Line): void => {
    checkQuotes(line, ++row);
    checkLimit('rows', row - 1);
    checkLimit('columns', line.cells.length);
    const cells = line.cells.map(cleanText);
    if (cells.some(Boolean)) sheet.rows.push(packed.add(row, cells));
  };
  const addPiece = (piece: Uint8Array): void => {
    const isLast = piece === pieces.at(-1);
    const more = readText(piece, isLast);
    if (more.includes('\0')) refuse('', NOT_UTF8);
    sheet.separator ??= findSeparator(more);
    // Papa would drop the mark that a second file starts with, and count from after it.
    const text = tidied((unfinished + more).replace(/^\uFEFF+/, ''), sheet.separator, isLast);
    const last = readLines(text, sheet.separator, addLine);
    if (!last) return;
    unfinished = text.slice(last.start);
    if (unfinished.length > SHEET_LIMITS.rowCharacters) checkQuotes(last, row + 1);
    checkLimit('columns', last.cells.length);
    checkLimit('rowCharacters', unfinished.length);
    if (isLast && unfinished) addLine(last);
  };
  await forEachInSteps(pieces, addPiece, onProgress);
  packed.finish();
  return sheet;
}
