import { refuse } from '@stockbook/domain/values/refusal';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { MEGABYTE, startsWith } from '../bytes';
import { isZip } from '../zip';
import { checkLimit } from './limits';
import { readCsv } from './read-csv';
import type { Sheet } from './sheet';
import { readXlsx } from './xlsx/read-xlsx';

const OLD_OFFICE_FILE = [0xd0, 0xcf, 0x11, 0xe0];

/** For use before a file is read into memory. */
export function checkSheetSize(byteCount: number): void {
  checkLimit('megabytes', byteCount / MEGABYTE);
}

/** The sheets of a CSV or xlsx file that have anything in them. */
export async function readSheets(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  checkSheetSize(bytes.length);
  if (startsWith(bytes, OLD_OFFICE_FILE)) {
    refuse('', 'This is an old .xls file, or it has a password. Save it as .xlsx without one.');
  }
  const sheets = isZip(bytes)
    ? await readXlsx(bytes, onProgress)
    : [await readCsv(bytes, onProgress)];
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  return filled.length > 0 ? filled : refuse('', 'This file is empty.');
}
