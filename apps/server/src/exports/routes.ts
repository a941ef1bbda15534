import { Readable } from 'node:stream';
import { isNarrowed } from '@stockbook/domain/records/filter';
import { PACK, REPORTS } from '@stockbook/domain/reports/catalogue';
import { requireForwards } from '@stockbook/domain/reports/ranges';
import { createFormat } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { END_MARK, EXPORT_TYPES, exportFile, exportFileName } from '@stockbook/protocol/exports';
import { farmNotFound, readRows, readSetup } from '../farms/read-rows';
import { walkRecords } from '../view/read-records';
import { readReports } from '../view/read-report';
import { inSnapshot } from '../view/snapshot';
import { job, type JobCall } from '../workers/job';
import { recordsCsv, reportsCsv } from './csv';
import { MOVEMENT_JOB } from './movement';
import { recordsPdf } from './pdf/records-pdf';
import { reportsPdf } from './pdf/report-pdf';
import { readUsedFields } from './used-fields';

const USUAL_LOCALE = 'en-NZ';

async function writeExport({
  db,
  params: { format },
  query,
  write,
}: JobCall<typeof exportFile>): Promise<void> {
  const { farmId, report, from, to, locale = USUAL_LOCALE } = query;
  if (from && to) requireForwards({ from, to });

  if (report === 'records') {
    return inSnapshot(db, async (snapshot) => {
      const setup = await readSetup(snapshot, farmId);
      // As a stream, the database finds each batch while the one before is being written.
      const batches = Readable.from(walkRecords(snapshot, setup, query, { order: 'asc' }), {
        highWaterMark: 2,
      });
      if (format !== 'csv') return write(recordsPdf(setup, batches, query, createFormat(locale)));
      const animals = await readRows(snapshot, farmId, 'animals');
      const used = await readUsedFields(snapshot, farmId);
      return write(
        recordsCsv(setup, animals, batches, { fromFirstRecord: !from && !isNarrowed(query), used }),
      );
    });
  }

  if (isNarrowed(query)) refuse('report', 'Only the records can be filtered.');
  if (!from || !to) refuse(from ? 'to' : 'from', 'A report needs its first and last days.');
  const { title, reports } = report === 'pack' ? PACK : { ...REPORTS[report], reports: [report] };
  const views = await readReports(db, farmId, reports, { from, to });
  await write(
    format === 'csv' ? reportsCsv(views) : reportsPdf(title, views, createFormat(locale)),
  );
}

export const EXPORT_JOBS = [
  MOVEMENT_JOB,
  job(exportFile, async (call) => {
    const { db, farmId, query, write } = call;
    const { format } = call.params;
    const farm = await db
      .selectFrom('farms')
      .select('name')
      .where('id', '=', farmId)
      .executeTakeFirstOrThrow(farmNotFound);
    await writeExport(call);
    if (query.marked) await write([END_MARK]);
    return {
      name: exportFileName(farm.name, query, format),
      type: EXPORT_TYPES[format] + (format === 'csv' ? '; charset=utf-8' : ''),
    };
  }),
];
