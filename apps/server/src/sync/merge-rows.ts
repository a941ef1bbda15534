import { SERVER_OWNED_FIELDS } from '@stockbook/domain/model/record';
import type { Revision } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import { RECORDS, type TableName } from '@stockbook/domain/model/tables';
import { isSameVersion, resolve, saysTheSame } from '@stockbook/protocol/sync/conflict';
import type { ServerFields } from '../farms/server-fields';
import { type PastVersion, revisionOf } from './keep-versions';

export interface Merged {
  changes: { before?: Row; after: Row }[];
  conflicts: Revision[];
  /** Versions, stored or sent, that gave way to one which had already accounted for them. */
  outdated: PastVersion[];
}

const SERVER_OWNED: ReadonlySet<string> = new Set(SERVER_OWNED_FIELDS);

/** The sent record with the server's own fields as the server has them. */
function withServerFields(sent: Row & ServerFields, stored?: Row & ServerFields): Row {
  if (SERVER_OWNED_FIELDS.every((field) => sent[field] === stored?.[field])) return sent;
  return Object.fromEntries([
    ...Object.entries(sent).filter(([field]) => !SERVER_OWNED.has(field)),
    ...Object.entries(stored ?? {}).filter(([field]) => SERVER_OWNED.has(field)),
  ]) as Row;
}

/** Whether a row that the server does not have yet needs no change. */
export function isStoredAsSent(table: TableName, row: Row): boolean {
  return table !== RECORDS || withServerFields(row) === row;
}

function conflictOf(rowTable: TableName, loser: Row, winner: Row): Revision {
  return {
    ...revisionOf({ rowTable, version: loser, outcome: 'conflict' }),
    ...(saysTheSame(loser, winner) && { settledAt: loser.updatedAt }),
  };
}

/** What sent rows change in one table, and the versions that lost on the way. */
export function mergeRows(table: TableName, stored: readonly Row[], sent: readonly Row[]): Merged {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  const changed = new Map<string, Row>();
  const conflicts: Revision[] = [];
  const outdated: PastVersion[] = [];
  for (const row of sent) {
    const held = changed.get(row.id) ?? storedById.get(row.id);
    const incoming = table === RECORDS ? withServerFields(row, held) : row;
    const { current, loser } = resolve(held, incoming);
    if (current !== held) changed.set(row.id, current);
    // Versions of a revision differ only in when it was settled.
    if (!held || table === 'revisions' || isSameVersion(held, incoming)) continue;
    const version = isSameVersion(current, held) ? incoming : held;
    if (loser) conflicts.push(conflictOf(table, loser, current));
    else outdated.push({ rowTable: table, version, outcome: 'replaced' });
  }
  const changes = [...changed.values()].map((after) => ({
    before: storedById.get(after.id),
    after,
  }));
  return { changes, conflicts, outdated };
}
