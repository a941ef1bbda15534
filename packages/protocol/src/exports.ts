import { id } from '@stockbook/domain/model/fields';
import { isNarrowed } from '@stockbook/domain/records/filter';
import { PACK, REPORT_NAMES, REPORTS } from '@stockbook/domain/reports/catalogue';
import { type } from 'arktype';
import { ApiError } from './api-error';
import type { Client } from './client';
import { route } from './route';
import { filterQuery } from './view';

export const EXPORT_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;

export type ExportFormat = keyof typeof EXPORT_TYPES;

/** No CSV or PDF holds this, so a reply that ends with it is whole. */
export const END_MARK = '\0End of export\0';

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

/** A report needs both dates, and takes no other filter. With none, `records` is every record. */
const exportQuery = filterQuery.merge({
  farmId: id,
  report: type.enumerated(...REPORT_NAMES, 'pack', 'records'),
  /** How a PDF writes its dates and figures, and which paper it is for. */
  'locale?': type('string <= 60').narrow(
    (tag, context) => isLocale(tag) || context.reject({ message: 'Give a locale such as en-NZ.' }),
  ),
  /** Asks for `END_MARK` after the file. */
  'marked?': "'true'",
});

export type ExportQuery = typeof exportQuery.inferIn;

export const exportFile = route({
  method: 'GET',
  path: '/export/:format',
  summary: 'A report, or the records, as a file',
  access: 'farm',
  needsSubscription: true,
  params: type({ format: "'pdf' | 'csv'" }),
  query: exportQuery,
  reply: 'bytes',
  replyTypes: Object.values(EXPORT_TYPES),
  timeoutMs: 15 * 60_000,
});

export async function downloadExport(
  client: Client,
  format: ExportFormat,
  query: ExportQuery,
): Promise<Uint8Array> {
  const reply = await client.call(exportFile, {
    params: { format },
    query: { ...query, marked: 'true' },
  });
  return wholeFile(reply);
}

/** A file is streamed with no length, and Android or a proxy can end a failed stream as if whole. */
export function wholeFile(reply: Uint8Array): Uint8Array {
  if (String.fromCharCode(...reply.subarray(-END_MARK.length)) !== END_MARK) {
    throw new ApiError('unavailable', 'The file did not arrive whole. Try again.');
  }
  return reply.slice(0, -END_MARK.length);
}

/** "Kōwhai Downs - Weight gain - 2025-07-01 to 2026-06-30.pdf", which every file system takes. */
export function exportFileName(
  farmName: string,
  { report, from, to, ...filter }: Omit<ExportQuery | typeof exportQuery.infer, 'farmId'>,
  format: ExportFormat,
): string {
  const words = farmName.replace(/[^\p{L}\p{M}\p{N}&'’-]+/gu, ' ');
  const parts = [
    Array.from(words).slice(0, 45).join('').trim(),
    { ...REPORTS, pack: PACK, records: { title: isNarrowed(filter) ? 'Some records' : 'Records' } }[
      report
    ].title,
    [from, to && `to ${to}`].filter(Boolean).join(' '),
  ];
  return `${parts.filter(Boolean).join(' - ')}.${format}`;
}

/** A file that the server makes, as a button offers it. */
export interface OfferedFile {
  label: string;
  name: string;
  mimeType: string;
  download: (client: Client) => Promise<Uint8Array>;
}
