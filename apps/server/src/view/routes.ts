import { balanceOf } from '@stockbook/domain/ledger/balance';
import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { replayRange } from '@stockbook/domain/reports/replay-range';
import { localDay } from '@stockbook/domain/values/day';
import * as animals from '@stockbook/protocol/animals';
import { ApiError } from '@stockbook/protocol/api-error';
import * as view from '@stockbook/protocol/view';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { readDocket } from '../farms/read-docket';
import { readRows, readRowsById, readSetup, readSetupRows } from '../farms/read-rows';
import type { FeatureParts } from '../feature';
import { job } from '../workers/job';
import type { RunAhead } from '../workers/serve-jobs';
import { dropCheckpoints, lacksCheckpoints, readLedger } from './checkpoints';
import { readDashboard } from './dashboard';
import { noteBackup, readListings } from './farm-listings';
import { readAnimalsPage, readLife, readListed, readToReport } from './read-animals';
import { readRecordsPage } from './read-records';
import { readAllFarms, readReport } from './read-report';
import { readHeadCounts, readStock } from './read-stock';
import { inSnapshot } from './snapshot';

const NOT_DELETED = sql`AND deleted_at IS NULL`;

function readAttachments(
  db: Database,
  farmId: string,
  ...parentIds: string[]
): Promise<Attachment[]> {
  const attached = sql`AND parent_id = ANY(${parentIds}::uuid[]) ${NOT_DELETED} ORDER BY created_at, id`;
  return readRows(db, farmId, 'attachments', attached);
}

async function readDifference(
  db: Database,
  farmId: string,
  { id, kind, date }: StockRecord,
): Promise<number | undefined> {
  if (kind !== 'count') return undefined;
  const found = new Map<string, number>();
  await readLedger(db, farmId, date, (source) =>
    replayRange(
      source,
      { from: date, to: date },
      { counted: (count, milli) => found.set(count.id, milli) },
    ),
  );
  return found.get(id);
}

export const VIEW_JOBS = [
  job(view.viewDashboard, ({ db, farmId, query: { day } }) => readDashboard(db, farmId, day)),
  job(view.viewStock, ({ db, farmId, query: { day } }) => readStock(db, farmId, day)),
  job(view.viewHeadCounts, ({ db, userId, query: { day } }) => readHeadCounts(db, userId, day)),

  job(view.viewMap, ({ db, farmId, query: { day } }) =>
    readLedger(db, farmId, day, async (source, snapshot) => ({
      mapPins: await readRows(snapshot, farmId, 'mapPins', NOT_DELETED),
      farmImages: await readRows(snapshot, farmId, 'farmImages', NOT_DELETED),
      balances: (await ledgerAsAt(source, day, 'everHeld')).everHeld().map(balanceOf),
    })),
  ),

  job(view.viewReport, ({ db, farmId, params, query }) =>
    readReport(db, farmId, params.report, query),
  ),

  job(view.viewAllFarms, ({ db, userId, query }) => readAllFarms(db, userId, query)),

  job(animals.viewAnimals, ({ db, farmId, query }) => readAnimalsPage(db, farmId, query)),
  job(animals.viewAnimal, ({ db, farmId, params, query }) =>
    readLife(db, farmId, params.animalId, query.day),
  ),
  job(animals.viewToReport, ({ db, farmId }) => readToReport(db, farmId)),
  job(
    animals.viewRecordAnimals,
    async ({ db, farmId, params }) => (await readListed(db, farmId, params.recordId)).listed,
  ),

  job(view.viewRecords, ({ db, farmId, query }) =>
    inSnapshot(db, async (snapshot) =>
      readRecordsPage(snapshot, await readSetup(snapshot, farmId), query),
    ),
  ),

  job(view.viewRecord, async ({ db, farmId, params: { recordId } }) => {
    const [record] = await readRowsById(db, farmId, RECORDS, [recordId]);
    if (!record) throw new ApiError('notFound', 'This record has not been backed up.');
    const versions = sql`AND row_id = ${recordId} ${NOT_DELETED}
      ORDER BY version -> 'updatedAt' DESC`;
    const docket =
      record.docketId && !record.deletedAt
        ? await readDocket(db, farmId, record.docketId)
        : undefined;
    const lineIds = docket?.lines.map(({ id }) => id) ?? [];
    return {
      record,
      docket: docket && { lines: docket.lines, state: docket.state },
      attachments: await readAttachments(db, farmId, recordId, ...lineIds),
      history: await readRows(db, farmId, 'revisions', versions),
      differenceMilli: await readDifference(db, farmId, record),
    };
  }),
];

export function serveView({ serve, db, clock, farmHooks }: FeatureParts, runAhead: RunAhead): void {
  farmHooks.ledgerChanged.push(dropCheckpoints);
  farmHooks.backupFinished.push((farmId) => noteBackup(db, farmId, clock()));
  farmHooks.backupFinished.push(async (farmId) => {
    const query = { day: localDay(clock()) };
    if (await lacksCheckpoints(db, farmId)) runAhead(view.viewStock, { farmId, query });
  });

  serve(view.viewFarms, ({ userId }) => readListings(db, 'owner_id', userId));
  serve(view.viewSetup, ({ farmId }) => readSetupRows(db, farmId));
  serve(view.viewAttachments, ({ farmId, params }) => readAttachments(db, farmId, params.parentId));
}
