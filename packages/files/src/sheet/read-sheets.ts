import { refuse } from '@stockbook/domain/values/refusal';
import { isZip, MEGABYTE } from '../bytes';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { type Sheet, SHEET_LIMITS } from './sheet';

const OLD_OFFICE_FILE = [0xd0, 0xcf, 0x11, 0xe0];

function refuseOver(limit: number, what: string): never {
  const most = `${limit.toLocaleString('en')} ${what}`;
  return refuse('', `This file is over the limit of ${most}. Split it, and import each part.`);
}

/** For use before a file is read into memory. */
export function checkSheetSize(byteCount: number): void {
  if (byteCount > SHEET_LIMITS.megabytes * MEGABYTE) refuseOver(SHEET_LIMITS.megabytes, 'MB');
}

/** The sheets of a CSV or xlsx file that have anything in them. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  checkSheetSize(bytes.length);
  if (OLD_OFFICE_FILE.every((byte, at) => bytes[at] === byte)) {
    refuse('', 'This is an old .xls file, or it has a password. Save it as .xlsx without one.');
  }
  const sheets = isZip(bytes) ? await readXlsx(bytes) : [await readCsv(bytes)];
  for (const { rows } of sheets) {
    // The line end after the last row reads as one row more.
    if (rows.length > SHEET_LIMITS.rows + 1) refuseOver(SHEET_LIMITS.rows, 'rows');
    if (rows.some((row) => row.length > SHEET_LIMITS.columns))
      refuseOver(SHEET_LIMITS.columns, 'columns');
  }
  const filled = sheets.filter(({ rows }) => rows.some((row) => row.some((cell) => cell !== '')));
  return filled.length > 0 ? filled : refuse('', 'This file is empty.');
}
