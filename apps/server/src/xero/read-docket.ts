import { RECORDS } from '@stockbook/domain/model/tables';
import { type Docket, loadDocket } from '@stockbook/protocol/sync/docket';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { readRows } from '../farms/read-rows';

export function readDocket(db: Database, farmId: string, docketId: string): Promise<Docket> {
  return loadDocket(docketId, (id, ids) =>
    readRows(db, farmId, RECORDS, sql`AND (docket_id = ${id} OR id = ANY(${ids}::uuid[]))`),
  );
}
