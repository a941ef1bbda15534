import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps } from '@stockbook/domain/values/steps';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { unzipWithin } from '../bytes';
import { mendXlsx } from './mend-xlsx';
import { type Cell, cleanText, type Sheet, SHEET_LIMITS } from './sheet';

function toCell(value: unknown): Cell {
  // Excel keeps 15 digits. Past them is the noise of binary fractions, as in 4.1500000000000004.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (typeof value === 'string') return cleanText(value);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (!(value instanceof Date)) return '';
  // A formula's midnight can fall a hair short.
  const moment = new Date(value.getTime() + 1);
  return Number.isNaN(moment.getTime()) ? '#####' : moment.toISOString().slice(0, 10);
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unzipWithin(bytes, SHEET_LIMITS.unpackedMegabytes, (name) =>
    /\.(xml|rels)$/.test(name),
  );
  mendXlsx(parts);
  // Repacked without compression, since the reader would unpack in a Worker, which phones lack.
  const workbook = await readXlsxFile(zipSync(parts, { level: 0 }).buffer).catch(() =>
    refuse('', 'This is not a workbook that can be read. Save it as .xlsx or “CSV UTF-8”.'),
  );
  const sheets: Sheet[] = [];
  for (const { sheet, data } of workbook) {
    sheets.push({ name: sheet, rows: await mapInSteps(data, (row) => row.map(toCell)) });
  }
  return sheets;
}
