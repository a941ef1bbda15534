import { RECORDS } from '@stockbook/domain/model/tables';
import { type Docket, loadDocket } from '@stockbook/protocol/sync/docket';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { readRows } from './read-rows';

export function readDocket(db: Database, farmId: string, docketId: string): Promise<Docket> {
  return loadDocket(docketId, (_, ids) => {
    const lines = sql`SELECT id FROM transactions WHERE farm_id = ${farmId} AND docket_id = ${docketId}`;
    return readRows(db, farmId, RECORDS, sql`AND id = ANY(${ids}::uuid[] || ARRAY(${lines}))`);
  });
}
