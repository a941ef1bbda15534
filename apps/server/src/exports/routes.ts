import { PassThrough, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { requireForwards } from '@stockbook/domain/reports/ranges';
import { createFormat } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import {
  END_MARK,
  EXPORT_TYPES,
  exportFile,
  exportFileName,
  type ExportFormat,
  type ExportQuery,
} from '@stockbook/protocol/exports';
import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import type { Database } from '../db/database';
import { farmNotFound, readSetup } from '../farms/read-rows';
import type { FeatureParts } from '../feature';
import { walkRecords } from '../view/read-records';
import { readReport } from '../view/read-report';
import { inSnapshot } from '../view/snapshot';
import { recordsCsv, reportCsv } from './csv';
import { recordsPdf } from './pdf/records-pdf';
import { reportPdf } from './pdf/report-pdf';

const USUAL_LOCALE = 'en-NZ';

/** Each holds a database connection while it is read, so more than this wait their turn. */
const RECORD_EXPORTS_AT_ONCE = 3;
/** A download that takes nothing for this long gives its turn up. */
const STALLED_MS = 60_000;

type Chunk = string | Uint8Array;

async function* withEnd(
  chunks: AsyncIterable<Chunk> | Iterable<Chunk>,
  marked: ExportQuery['marked'],
): AsyncGenerator<Chunk> {
  yield* chunks;
  if (marked) yield END_MARK;
}

function writeRecords(
  db: Database,
  format: ExportFormat,
  { farmId, from, to, locale = USUAL_LOCALE, marked }: ExportQuery,
  file: PassThrough,
): Promise<void> {
  return inSnapshot(db, async (snapshot) => {
    const setup = await readSetup(snapshot, farmId);
    const batches = walkRecords(snapshot, setup, { from, to }, { order: 'asc' });
    const chunks =
      format === 'csv'
        ? recordsCsv(setup, batches, from)
        : recordsPdf(setup, batches, { from, to }, createFormat(locale));
    await pipeline(withEnd(chunks, marked), file);
  });
}

function nameDownload(reply: FastifyReply, fileName: string, format: ExportFormat): void {
  const encodedName = encodeURIComponent(fileName).replaceAll("'", '%27');
  reply
    .type(EXPORT_TYPES[format] + (format === 'csv' ? '; charset=utf-8' : ''))
    .header('content-disposition', `attachment; filename*=UTF-8''${encodedName}`);
}

export function serveExports({ serve, db }: FeatureParts): void {
  const inTurn = pLimit(RECORD_EXPORTS_AT_ONCE);

  serve(exportFile, async ({ farmId, params: { format }, query, reply }) => {
    const { report, from, to, locale = USUAL_LOCALE } = query;
    if (from && to) requireForwards({ from, to });
    const farm = await db
      .selectFrom('farms')
      .select('name')
      .where('id', '=', farmId)
      .executeTakeFirstOrThrow(farmNotFound);
    nameDownload(reply, exportFileName(farm.name, query, format), format);

    if (report === 'records') {
      const file = new PassThrough();
      inTurn(() => {
        reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
        return writeRecords(db, format, query, file);
      }).catch((error: unknown) => file.destroy(error as Error));
      return file;
    }

    if (!from || !to) refuse(from ? 'to' : 'from', 'A report needs its first and last days.');
    const view = await readReport(db, farmId, report, { from, to });
    const chunks = format === 'csv' ? reportCsv(view) : reportPdf(view, createFormat(locale));
    return Readable.from(withEnd(chunks, query.marked), { objectMode: false });
  });
}
