import type { Revision } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import { keptVersionId } from '@stockbook/protocol/reshape/kept-version-id';
import { sql } from 'kysely';
import type { FarmWrite } from '../farms/farm-write';
import { readRows } from '../farms/read-rows';

export type PastVersion = Pick<Revision, 'rowTable' | 'version' | 'outcome'>;

function nameOf({ rowTable, version }: PastVersion): string {
  return [rowTable, version.id, version.updatedAt, version.updatedBy].join('/');
}

/** Its id and stamp follow from the version, so keeping that again adds nothing. */
export function revisionOf(past: PastVersion): Revision {
  return {
    ...past,
    id: keptVersionId(past.rowTable, past.version, past.outcome),
    updatedAt: past.version.updatedAt,
    updatedBy: 'server',
    rowId: past.version.id,
  };
}

/**
 * Revisions for those of the versions that no history has. A phone sends a row's history apart
 * from the row, and may be lost in between.
 */
export async function missingHistory(
  { db, farmId }: FarmWrite,
  outdated: readonly PastVersion[],
  arriving: readonly Row[],
): Promise<Revision[]> {
  const kept = new Set((arriving as Revision[]).map(nameOf));
  const isMissing = (past: PastVersion): boolean => !kept.has(nameOf(past));
  const rowIds = outdated.filter(isMissing).map(({ version }) => version.id);
  if (rowIds.length === 0) return [];
  const stored = await readRows(db, farmId, 'revisions', sql`AND row_id = ANY(${rowIds}::uuid[])`);
  for (const revision of stored) kept.add(nameOf(revision));
  return outdated.filter(isMissing).map(revisionOf);
}
