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

const WORTH_OF_A_HEADER = 5;

/** Rows count for more with a header among them, since commas in long numbers part every row but that. */
function weightOf(rows: readonly string[][]): number {
  const withDigits = rows.filter((row) => /\d/.test(row.join(''))).length;
  return Math.max(rows.length, withDigits < rows.length ? withDigits * WORTH_OF_A_HEADER : 0);
}

/** The one that most rows agree on. Papa's own guess is thrown by a title above the header. */
function findSeparator(text: string): string {
  const start = text.slice(0, 20_000);
  const score = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: 100 });
    const byWidth = [...groupBy(data, (row) => row.length)];
    return Math.max(0, ...byWidth.map(([width, rows]) => (width - 1) * weightOf(rows)));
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

/**
 * Hands on every line of a text but the last, which it gives. One parser does the whole file, since
 * each new one would keep its text from the quick garbage collections.
 */
function lineReader(
  delimiter: string,
  onLine: (line: Line) => void,
): (text: string) => Line | undefined {
  const parser = new Papa.Parser({ delimiter, newline: '\n', step });
  const waiting: Line[] = [];
  let start = 0;
  function step({ data: [cells = []], errors, meta }: Papa.ParseStepResult<string[][]>): void {
    waiting.splice(0, 1, { cells, start, badlyQuoted: errors.length > 0 }).forEach(onLine);
    start = meta.cursor;
  }
  return (text) => {
    start = 0;
    parser.parse(text, 0, false);
    return waiting.pop();
  };
}

function checkQuotes({ badlyQuoted }: Line, row: number): void {
  if (badlyQuoted) refuse('', `Row ${row} has a quotation mark that is not closed properly.`);
}

/** A piece at a time. The last line of each is read again with the next, since it may go on there. */
export async function readCsv(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet> {
  const [pieces, readText, packed] = [piecesOf(bytes), utf8Reader(NOT_UTF8), new PackedCells()];
  const sheet: Sheet = { name: '', rows: [] };
  let [row, unfinished] = [0, ''];
  let readLines: ReturnType<typeof lineReader> | undefined;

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
    // Where two files were joined, the second may start with a byte order mark.
    const text = tidied((unfinished + more).replace(/^\uFEFF+/, ''), sheet.separator, isLast);
    readLines ??= lineReader(sheet.separator, addLine);
    const last = readLines(text);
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
